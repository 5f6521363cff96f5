export const reports = {
  kind: 'Rapor türü',
  kinds: {
    monthly: 'Aylık rapor',
    yearly: 'Yıllık rapor',
  },
  contents: {
    monthly: 'Raporda ayın toplamları, kategori dağılımı ve tüm işlemler yer alır.',
    yearly: 'Raporda 12 ayın dökümü, yılın toplamları ve kategori dağılımı yer alır.',
  },
  generate: 'PDF oluştur',
  empty: 'Bu dönemde işlem yok.',
  neverMasked: 'Tutarlar PDF dosyasında gizlenmez.',
  account: 'Hesap',
  period: 'Dönem',
  madeOn: 'Rapor tarihi',
  basis:
    'Kalan, alınan gelir ile ödenen giderin farkıdır. Bekleyen işlemler toplamlara dahil değildir.',
  months: 'Aylara göre döküm',
  month: 'Ay',
  total: 'Toplam',
  categories: {
    income: 'Kategorilere göre gelir',
    expense: 'Kategorilere göre gider',
  },
  share: 'Pay',
  count: 'İşlem',
} as const;

export const dataExport = {
  csvTitle: 'İşlem tablosu',
  csvText: 'Bütün ayların işlemleri, Excel ile açılan bir CSV dosyasında.',
  csv: 'CSV oluştur',
  unencrypted: 'Bu dosyalar şifrelenmez. Yalnızca güvendiğiniz bir yerde saklayın.',
  working: {
    report: 'Rapor hazırlanıyor',
    csv: 'Tablo hazırlanıyor',
    backup: 'Yedek hazırlanıyor',
    check: 'Yedek inceleniyor',
    restore: 'Geri yükleniyor',
  },
} as const;

export const backup = {
  title: 'Yedek',
  createTitle: 'Kişisel yedek',
  createText: 'İşlemlerden portföye, tüm kayıtlarınız tek bir JSON dosyasında.',
  createTextInHousehold:
    'Tüm kişisel kayıtlarınız tek bir JSON dosyasında. Ortak kayıtlar yedeğe girmez.',
  create: 'Yedek oluştur',
  restoreTitle: 'Yedekten geri yükle',
  restoreText: 'Eksik kayıtlar siz onaylayınca eklenir. Var olan kayıtlarınız değişmez.',
  pick: 'Dosya seç',
  otherAccount: 'Bu yedek başka bir hesaba ait. Kayıtlar sizin kişisel kayıtlarınıza eklenir.',
  toAdd: 'Eklenecek kayıtlar',
  nothingNew: 'Eklenecek yeni kayıt yok.',
  kinds: {
    transaction: 'İşlemler',
    category: 'Kategoriler',
    template: 'Şablonlar',
    reminder: 'Hatırlatıcılar',
    budget: 'Bütçeler',
    goal: 'Birikim hedefleri',
    contribution: 'Birikim kayıtları',
    holding: 'Varlıklar',
    snapshot: 'Varlık geçmişi',
  },
  skipped: {
    present: 'Zaten var, değişmeyecek',
    shared: 'Artık ortak, eklenmeyecek',
  },
  withDeleted: 'Silinenleri de geri getir',
  deleted: 'Yedekteki {{count}} kayıt sonradan silinmiş.',
  restore: 'Geri yükle',
  restored: '{{count}} kayıt geri yüklendi.',
  paused: 'Ücretsiz plan sınırını aşan {{count}} şablon duraklatılmış olarak eklendi.',
  refusals: {
    tooLarge: 'Dosya çok büyük. En fazla {{limit}} MB olan bir yedek seçin.',
    foreign:
      'Bu dosya bir Evcek yedeği değil veya UTF-8 olarak kaydedilmemiş. Uygulamanın oluşturduğu JSON dosyasını seçin.',
    newer: "Bu yedek Evcek'in daha yeni bir sürümüyle oluşturulmuş. Uygulamayı güncelleyin.",
    damaged: 'Yedek dosyası eksik veya bozuk. Başka bir kopyasını deneyin.',
    encoding:
      'Dosya başka bir kodlamayla kaydedildiği için Türkçe harfleri bozulmuş. Yedeğin ilk kopyasını seçin.',
    badRow: 'Yedekteki {{row}}. kayıt bozuk. Yedeğin başka bir kopyasını deneyin.',
  },
  unchanged: 'Kayıtlarınız değişmedi.',
} as const;
