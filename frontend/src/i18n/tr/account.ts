export const signIn = {
  tagline: 'Evin hesabı tek yerde',
  remainingTitle: 'Bu ay ne kaldı?',
  remainingText: 'Gelir ve giderinizi internet olmadan da izleyin.',
  paymentsTitle: 'Sırada hangi ödeme var?',
  paymentsText: 'Kira, fatura ve taksitleri kaçırmayın.',
  wealthTitle: 'Neyimiz var?',
  wealthText: 'Ev, arsa, altın ve dövizi tek toplamda görün.',
  withEmail: 'E-posta ile devam et',
  storage:
    'Kayıtlarınız bu cihazda tutulur ve hesabınıza yedeklenir. Kişisel kayıtlarınızı başka kullanıcılar göremez.',
  emailTitle: 'Adresinizi yazın',
  emailText: 'Size bir doğrulama kodu göndereceğiz. Şifre gerekmez.',
  email: 'E-posta',
  sendCode: 'Kod gönder',
  codeTitle: 'Kodu girin',
  codeText: '8 haneli kodu şu adrese gönderdik: {{email}}',
  code: 'Doğrulama kodu',
  enter: 'Giriş yap',
  sendAgain: 'Yeni kod iste',
  sentAgain: 'Yeni kod gönderildi.',
  changeEmail: 'Adresi değiştir',
  causes: {
    expired: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
    wrongPins: 'PIN 5 kez hatalı girildi. Yeniden giriş yapın; kayıtlarınız yerinde duruyor.',
    forgotPin: 'Yeni bir PIN belirlemek için giriş yapın. Kayıtlarınız yerinde duruyor.',
    deleted: 'Hesabınız ve verileriniz silindi.',
  },
} as const;

export const session = {
  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutText: 'Kayıtlarınız silinmez. Yeniden giriş yapana kadar hatırlatma almazsınız.',
  failedTitle: 'Kayıtlarınız açılamadı',
  failedText: 'Hiçbir kayıt silinmedi. Cihazınızda boş yer olduğunu kontrol edip tekrar deneyin.',
  inheritedTitle: 'Bu cihazda eski kayıtlar var',
  inheritedText:
    'Kayıtlar, aynı adresle daha önce açılmış bir hesaba ait. Kişisel olanları yeni hesabınıza aktarabilirsiniz.',
  keep: 'Kayıtları aktar',
  startEmpty: 'Boş hesapla başla',
  eraseTitle: 'Eski kayıtlar silinsin mi?',
} as const;

export const lock = {
  title: 'Uygulama kilidi',
  choosePin: '6 haneli bir PIN belirleyin',
  repeatPin: "PIN'i tekrar girin",
  mismatch: 'İki PIN aynı değil. Yeniden belirleyin.',
  enterPin: "PIN'inizi girin",
  wrongPin: 'PIN hatalı. {{count}} deneme hakkınız kaldı.',
  digitsEntered: '{{count}} rakam girildi',
  erase: 'Son rakamı sil',
  forgotPin: "PIN'imi unuttum",
  changePin: "PIN'i değiştir",
  pinSaved: 'PIN kaydedildi.',
  biometrics: {
    face: 'Yüz tanıma',
    fingerprint: 'Parmak izi',
  },
  noBiometrics: 'Bu cihazda kayıtlı yüz veya parmak izi yok. Kilidi PIN ile açacaksınız.',
  prompt: "Evcek'in kilidini açın",
  usePin: 'PIN kullan',
  biometricsFailed: 'Kimliğiniz doğrulanamadı. PIN ile devam edin.',
} as const;

export const settings = {
  displayName: 'Görünen ad',
  noName: 'Belirlenmedi',
  nameHint: 'Hane üyeleri eklediğiniz işlemlerde bu adı görür.',
  language: 'Dil',
  languages: {
    tr: 'Türkçe',
    en: 'English',
  },
  privacy: 'Gizlilik ve güvenlik',
  hideOnOpen: 'Her açılışta gizli başlar.',
  account: 'Hesap',
  export: 'Verileri dışa aktar',
  signOutOthers: 'Diğer cihazlardaki oturumları kapat',
  signOutOthersTitle: 'Diğer oturumlar kapatılsın mı?',
  signOutOthersText: 'Bu cihaz dışındaki tüm cihazlarda yeniden giriş yapmanız gerekir.',
  signOutOthersConfirm: 'Oturumları kapat',
  signedOutOthers: 'Diğer cihazlardaki oturumlar kapatıldı.',
  deleteAccount: 'Hesabı sil',
  deleteTitle: 'Hesabınız ve tüm verileriniz silinsin mi?',
  deleteInHousehold:
    'Haneye eklediğiniz işlemler ve paylaştığınız varlıklar da silinir; başkalarının şablon ve hatırlatıcılarına ait ödemeler hanede kalır. Bunu geri alamazsınız.',
} as const;

export const premium = {
  title: 'Evcek Premium',
  upgrade: "Premium'a geç",
  subscription: 'Abonelik',
  restore: 'Satın alımları geri yükle',
  nothingToRestore: 'Geri yüklenecek bir abonelik bulunamadı.',
  active: 'Premium aboneliğiniz aktif.',
  freePlan: 'Ücretsiz planı kullanıyorsunuz.',
  renewal:
    'Abonelik, dönem sonunda kendiliğinden yenilenir. Mağaza hesabınızdan istediğiniz zaman iptal edebilirsiniz.',
  terms: {
    month: 'Aylık',
    year: 'Yıllık',
  },
  benefits: {
    household: 'Tüm hane için tek abonelik ve ortak bütçe',
    templates: 'Sınırsız şablon',
    assistant: 'Asistana sınırsız soru',
    noAds: 'Reklamsız kullanım',
  },
  ad: 'Reklam',
  adText: 'Premium ile bütçeyi ailece tutun.',
} as const;
