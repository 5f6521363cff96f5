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
    unauthorised: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
    sessionLapsed:
      'Oturumunuz uzun süre kullanılmadığı için sona erdi. Yeniden giriş yapın; kayıtlarınız yerinde duruyor.',
    accountDeleted: 'Hesabınız silindiği için bu cihazdaki kayıtlar da silindi.',
    reinstalled: 'Evcek bu cihaza yeniden kuruldu. Kayıtlarınızı indirmek için giriş yapın.',
    wrongPins: 'PIN 5 kez hatalı girildi. Yeniden giriş yapın; kayıtlarınız yerinde duruyor.',
    forgotPin: 'Yeni bir PIN belirlemek için giriş yapın. Kayıtlarınız yerinde duruyor.',
    deleted: 'Hesabınız ve verileriniz silindi.',
  },
} as const;

export const session = {
  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutText: 'Kayıtlarınız silinmez. Yeniden giriş yapana kadar hatırlatma almazsınız.',
  unsent:
    '{{count}} kayıt henüz gönderilemedi ve yalnızca bu cihazda duruyor. Burada yeniden giriş yaptığınızda gönderilecek.',
  erasedTitle: 'Eski kayıtlar silindi',
  erasedText: 'Bu adresle açılmış önceki hesap silindiği için bu cihazdaki kayıtları da silindi.',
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
  enterCurrentPin: "Şu anki PIN'inizi girin",
  turnOff: 'Kilidi kapat',
  wrongPin: 'PIN hatalı. {{count}} deneme hakkınız kaldı.',
  digitsEntered: '{{count}} rakam girildi',
  erase: 'Son rakamı sil',
  forgotPin: "PIN'imi unuttum",
  forgotTitle: 'Yeni PIN için çıkış yapılsın mı?',
  forgotText:
    'Yeniden giriş yapmak için internet bağlantısı ve e-postanıza gelecek kod gerekir. Kayıtlarınız silinmez.',
  forgotOffline: 'Şu an çevrimdışısınız. Bağlantı gelene kadar uygulamayı açamazsınız.',
  changePin: "PIN'i değiştir",
  pinSaved: 'PIN kaydedildi.',
  biometrics: {
    face: 'Yüz tanıma',
    fingerprint: 'Parmak izi',
  },
  noBiometrics:
    'Bu cihazda yeterince güvenli bir yüz tanıma veya parmak izi kaydı yok. Kilidi PIN ile açacaksınız.',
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
  hideAtStart: 'Açılışta tutarları gizle',
  hideAtStartText: 'Göz simgesiyle her an gösterip gizleyebilirsiniz.',
  account: 'Hesap',
  export: 'Verileri dışa aktar',
  signOutOthers: 'Diğer cihazlardaki oturumları kapat',
  signOutOthersTitle: 'Diğer oturumlar kapatılsın mı?',
  signOutOthersText: 'Bu cihaz dışındaki tüm cihazlarda yeniden giriş yapmanız gerekir.',
  signOutOthersConfirm: 'Oturumları kapat',
  signedOutOthers: 'Diğer cihazlardaki oturumlar kapatıldı.',
  deleteAccount: 'Hesabı sil',
} as const;

export const deletion = {
  question: 'Hesabınız ve tüm verileriniz silinsin mi?',
  working: 'Hesabınız siliniyor',
  stalled:
    'Sunucudan henüz yanıt gelmedi, denemeyi sürdürüyoruz. Beklemeyi bırakırsanız hesabınız silinmemiş olabilir.',
  stop: 'Beklemeyi bırak',
  pageTitle: 'Evcek hesabınızı silin',
  pageText: 'Uygulama gerekmez. Adresinizi bir kodla doğrulayıp silmeyi onaylarsınız.',
  effects: {
    erased: {
      title: 'Neler silinir?',
      text: 'E-posta adresiniz, adınız ve tüm kişisel kayıtlarınız kalıcı olarak silinir.',
    },
    household: {
      title: 'Hanede ne olur?',
      text: 'Haneye eklediğiniz işlemler ve paylaştığınız varlıklar da silinir. Ortak şablonlar, hatırlatıcılar, bunların ödemeleri, bütçeler ve hedefler hanede kalır.',
    },
    subscription: {
      title: 'Abonelik ne olur?',
      text: 'Aboneliğiniz varsa mağaza hesabınızdan ayrıca iptal edin.',
    },
  },
  next: 'Devam et',
  doneText: 'Oturumu açık cihazlarınız kendi kopyasını ilk bağlantıda silecek.',
} as const;

export const premium = {
  title: 'Evcek Premium',
  upgrade: "Premium'a geç",
  subscription: 'Abonelik',
  restore: 'Satın alımları geri yükle',
  nothingToRestore: 'Geri yüklenecek bir abonelik bulunamadı.',
  active: 'Premium aboneliğiniz aktif.',
  unconfirmed: 'Ödemeniz alındı. Sunucuya ulaşılınca Premium kendiliğinden açılacak.',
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
