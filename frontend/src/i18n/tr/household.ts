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
  onHold:
    'Sunucu yedekten geri yüklendi. Ortak kayıtlarınız bu cihazda bekliyor. Eşitlemek için yeni bir davet koduyla haneye katılın.',
  giveUp: 'Beklemeyi bırak',
  giveUpTitle: 'Ortak kayıtlar bu cihazdan kaldırılsın mı?',
  giveUpText: 'Sizin ekledikleriniz, gönderilemeyen kayıtlar listesine taşınır.',
} as const;

export const shareBooks = {
  title: 'Kayıtları ortak yap',
  hint: 'Kişisel kayıtlarınızı haneye taşıyın',
  from: 'Başlangıç ayını seçin',
  text: 'Seçtiğiniz aydan itibaren tüm kişisel işlemlerinizi hanedeki herkes görür ve düzenleyebilir. Portföyünüz ve birikim hedefleriniz kişisel kalır.',
  recurring: 'Şablonlar ve hatırlatıcılar',
  budgets: 'Bütçeler',
  count: '{{count}} kayıt',
  empty: 'Seçtiğiniz aydan itibaren kişisel işleminiz yok. Daha önceki bir ayı seçebilirsiniz.',
  share: 'Ortak yap',
  done: 'Kayıtlar haneye taşındı.',
} as const;

export const sync = {
  offline: 'Çevrimdışı',
  offlineText: 'Kayıtlarınız bu cihazda duruyor, bağlantı gelince eşitlenecek.',
  storage: 'Eşitleme durdu',
  storageText: 'Gelen kayıtlar cihaza yazılamadı. Boş alanınızı kontrol edin.',
  waiting: '{{count}} kayıt bekliyor',
  retry: 'Şimdi eşitle',
  progress: 'Kayıtlarınız eşitleniyor',
  rejoin: 'Haneye yeniden katılın',
  rejoinText: 'Ortak kayıtlarınız eşitlenmeyi bekliyor.',
} as const;
