export const household = {
  createTitle: 'Kendi hanenizi kurun',
  whoSeesWhat:
    'Ortak işlemleri, bütçeleri ve hedefleri hanedeki herkes görür. Kişisel kayıtlarınızı yalnızca siz görürsünüz.',
  createNeedsPremium: 'Hane oluşturmak için Premium gerekir. Aboneliğinizden üyeler de yararlanır.',
  create: 'Hane oluştur',
  joinTitle: 'Bir haneye katılın',
  joinHint: 'Kodu hanenin yöneticisinden isteyin.',
  join: 'Katıl',
  inviteCode: 'Davet kodu',
  inviteUntil: 'Son geçerlilik: {{time}}',
  inviteMessage:
    "Evcek'te bütçemizi birlikte yönetelim. Uygulamada Diğer > Hane ekranına şu davet kodunu girin: {{code}}",
  noInvite: 'Geçerli bir davet kodu yok. Yeni kod {{hours}} saat kullanılabilir.',
  share: 'Paylaş',
  copied: 'Davet panoya kopyalandı.',
  renew: 'Yeni kod oluştur',
  members: 'Üyeler',
  owner: 'Yönetici',
  member: 'Üye',
  you: 'Siz',
  formerMember: 'Eski üye',
  remove: 'Çıkar',
  removeTitle: 'Bu üye haneden çıkarılsın mı?',
  removeText:
    '{{name}} ortak kayıtları artık göremez. Eklediği işlemler hanede kalır, davet kodu yenilenir.',
  leave: 'Ayrıl',
  leaveTitle: 'Haneden ayrılmak istiyor musunuz?',
  leaveText:
    'Kişisel kayıtlarınız sizde kalır. Ortak kayıtlar, sizin ekledikleriniz de dahil, hanede kalır ve cihazınızdan kaldırılır.',
  close: 'Haneyi kapat',
  closeTitle: 'Hane kapatılsın mı?',
  closeText: 'Ortak kayıtlar kişisel kayıtlarınıza taşınır.',
  whichBudgets: 'Şu bütçelerin hem ortak hem kişisel limiti var. Hangisinin kalacağını seçin.',
  budgetClash: '{{category}}, {{month}}: ortak {{shared}}, kişisel {{personal}}',
  moreClashes: 'Bunlar gibi {{count}} bütçe daha var.',
  closeKeeping: {
    household: 'Kapat, ortak limitler kalsın',
    personal: 'Kapat, kişisel limitler kalsın',
  },
  onHold:
    'Sunucu yedekten geri yüklendi. Ortak kayıtlarınız bu cihazda bekliyor. Eşitlemek için yeni bir davet koduyla haneye katılın.',
  savesAsPersonal: 'Artık hanenin üyesi değilsiniz. Yazdıklarınız kişisel olarak kaydedilecek.',
  giveUp: 'Beklemeyi bırak',
  giveUpTitle: 'Ortak kayıtlar bu cihazdan kaldırılsın mı?',
  giveUpText: 'Sizin ekledikleriniz, gönderilemeyen kayıtlar listesine taşınır.',
} as const;

export const shareBooks = {
  title: 'Kayıtları ortak yap',
  hint: 'Kişisel kayıtlarınızı haneye taşıyın',
  from: 'Başlangıç ayını seçin',
  text: 'Aşağıdakileri hanedeki herkes görür ve düzenleyebilir. Kapalı olanlar işlemleriyle birlikte kişisel kalır. Kartlarınız, portföyünüz ve birikim hedefleriniz de kişisel kalır.',
  bills: 'Şablonlar ve hatırlatıcılar',
  template: 'Şablon',
  reminder: 'Hatırlatıcı',
  plans: 'Taksitler',
  parts: '{{count}} taksit',
  withEarlierParts: 'Önceki taksitleriyle birlikte',
  properties: 'Kişisel gayrimenkullerin işlemleri',
  limits: 'Aylık limitler',
  rows: 'Ortak olacak {{count}} işlem',
  empty: 'Ortak olacak işlem yok. Daha önceki bir ayı seçebilirsiniz.',
  share: 'Ortak yap',
  done: 'Kayıtlar haneye taşındı.',
} as const;

export const sync = {
  troubles: {
    offline: {
      title: 'Çevrimdışı',
      text: 'Kayıtlarınız bu cihazda duruyor, bağlantı gelince eşitlenecek.',
    },
    notDownloaded: {
      title: 'Kayıtlarınız henüz indirilmedi',
      text: 'Sunucuya ulaşılamıyor. Bağlantı gelince indirilecek; o zamana kadar rakamlar eksik kalır.',
    },
    storage: {
      title: 'Eşitleme durdu',
      text: 'Gelen kayıtlar cihaza yazılamadı. Cihazınızda boş yer olduğunu kontrol edin.',
    },
    updateRequired: {
      title: 'Güncelleme gerekli',
      text: "Eşitlemeyi sürdürmek için Evcek'i güncelleyin. Eklediğiniz kayıtlar bu cihazda bekler.",
    },
    serverOutdated: {
      title: 'Sunucu henüz güncellenmedi',
      text: 'Eklediğiniz kayıtlar bu cihazda bekler, sunucu güncellenince gönderilir.',
    },
    accountFull: {
      title: 'Hesabınızda yer kalmadı',
      text: 'Yeni kayıtlar bu cihazda bekliyor. Yer açmak için yedek oluşturup eski kayıtları silin.',
    },
  },
  awaitingDownload:
    'Kayıtlarınız indirilince burada görünecek. Bu sırada yeni işlem ekleyebilirsiniz.',
  waiting: '{{count}} kayıt bekliyor',
  retry: 'Şimdi eşitle',
  progress: 'Kayıtlarınız eşitleniyor',
  rejoin: 'Haneye yeniden katılın',
  rejoinText: 'Ortak kayıtlarınız eşitlenmeyi bekliyor.',
} as const;

export const news = {
  removed: {
    title: 'Artık hanenin üyesi değilsiniz',
    text: 'Haneden çıkarıldınız veya başka bir cihazdan ayrıldınız. Ortak kayıtlar hanede kaldı ve toplamlarınızdan çıktı. Kişisel kayıtlarınız duruyor.',
  },
  closed: {
    title: 'Haneniz kapatıldı',
    text: 'Ortak kayıtlar kişisel kayıtlarınıza taşındı.',
  },
  owner: {
    title: 'Hanenin yöneticisi artık sizsiniz',
    text: 'Üyeleri ve davetleri Diğer > Hane ekranından yönetebilirsiniz.',
  },
  premiumEnded: {
    title: 'Premium sona erdi',
    text: 'Ücretsiz plana geçtiniz. Şablonlarınız ve diğer kayıtlarınız duruyor.',
  },
  memberDeleted: '{{name}} hesabını sildi',
  someoneDeleted: 'Eski bir üye hesabını sildi',
  erasedTransactions: 'Eklediği {{count}} ortak işlem silindi.',
  erasedHoldings: 'Paylaştığı {{count}} varlık silindi.',
  whatStays: 'Ortak şablonlar, hatırlatıcılar, sizin ödemeleriniz, bütçeler ve hedefler duruyor.',
  dismiss: 'Anladım',
} as const;
