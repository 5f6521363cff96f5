export const inflation = {
  title: 'Enflasyon sonrası',
  carried:
    'TÜFE ile güncellenen maliyet ({{from}} – {{to}}): {{amount}}. Kaynak: TÜİK. Vergi hesabı değildir.',
  endsEarly: 'Endeksin son ayı: {{last}}. Sonraki ayların enflasyonu düşülmedi.',
  lacks: {
    purchase: 'Enflasyon sonrası kazanç için alış fiyatı ve alış tarihi gerekir.',
    earlyIndex:
      'TÜFE 2003 yılında başlar. Daha eski bir alış için enflasyon sonrası kazanç hesaplanamaz.',
    lateIndex: 'Alış ayının TÜFE verisi henüz yok. Endeksin son ayı: {{last}}. Kaynak: TÜİK.',
    valuation: 'Enflasyon sonrası kazanç için alıştan sonraki bir değerleme gerekir.',
  },
  oldLira: '2005 öncesinin fiyatını altı sıfır atarak yazın. Örnek: 85 milyar TL için 85.000',
} as const;

export const earnings = {
  title: 'Kira ve giderler',
  netYield: 'Net getiri',
  lastYear: 'Son 12 tam ay',
  net: 'Net {{amount}}',
  onRecord: '{{count}} aylık kayıt, yıla tamamlanmadı',
  noFullMonth: 'İlk tam ay bitince hesaplanır.',
  rent: 'Alınan kira',
  costs: 'Ödenen giderler',
  overdue: 'Geciken kira',
  overdueCount: '{{count}} ödeme',
  noOverdue: 'Geciken kira yok.',
  years: 'Yıllara göre',
  yearsNote: 'Kira beyanı için',
  yearRent: 'Kira {{amount}}',
  yearCosts: 'Gider {{amount}}',
  visibleOnly: 'Yalnızca sizin görebildiğiniz işlemler sayılır.',
  extent: {
    label: 'Bağlı kira ve giderler',
    question:
      'Bağlanan kira ve giderler yalnızca sizin payınız mı, gayrimenkulün tamamı mı? Getiri buna göre hesaplanır.',
    share: 'Benim payım',
    whole: 'Tamamı',
  },
} as const;

export const links = {
  choose: 'Gayrimenkule bağla',
  none: 'Hiçbiri',
  title: 'Önceki işlemleri bağla',
  hint: 'Kira, aidat, vergi ve tamir kayıtlarınızı seçin',
  anyCategory: 'Tüm kategoriler',
  selectAll: 'Tümünü seç',
  clear: 'Seçimi kaldır',
  empty: 'Burada bağlanmamış işlem yok. Başka bir kategori seçin.',
  save: 'Seçilenleri bağla',
  selected: '{{count}} işlem seçildi. Düzenli ödemeleri de bağlanır.',
  done: '{{count}} işlem bağlandı: {{name}}',
} as const;
