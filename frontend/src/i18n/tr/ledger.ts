export const flow = {
  income: 'Gelir',
  expense: 'Gider',
  refund: 'İade',
} as const;

export const status = {
  income: {
    planned: 'Bekleniyor',
    realised: 'Alındı',
  },
  expense: {
    planned: 'Ödenecek',
    realised: 'Ödendi',
  },
  refund: {
    planned: 'Bekleniyor',
    realised: 'Alındı',
  },
  either: {
    planned: 'Bekleniyor / Ödenecek',
    realised: 'Alındı / Ödendi',
  },
  overdue: 'Gecikti',
} as const;

export const figures = {
  income: {
    realised: 'Alınan gelir',
    planned: 'Beklenen gelir',
    all: 'Planlanan gelir',
  },
  expense: {
    realised: 'Ödenen gider',
    planned: 'Ödenecek gider',
    all: 'Planlanan gider',
  },
  refund: {
    realised: 'Alınan iade',
    planned: 'Beklenen iade',
    all: 'İadeler',
  },
} as const;

export const home = {
  greeting: 'Merhaba',
  greetingNamed: 'Merhaba, {{name}}',
  account: 'Hesabım',
  planned: 'Planlanan {{amount}}',
  breakdownHint: 'Para nereden geldi, nereye gitti?',
} as const;

export const firstSteps = {
  title: 'İlk adımlar',
  skip: 'Atla',
  income: {
    title: 'İlk gelirinizi ekleyin.',
    text: 'Bu ay ne kaldığını hemen görün.',
  },
  template: {
    title: 'İlk şablonunuzu oluşturun.',
    text: 'Düzenli ödemeleri her ay tek dokunuşla ekleyin.',
  },
  property: {
    title: 'Evinizi veya arsanızı ekleyin.',
    text: 'Hisseniz kadarı varlığınıza eklenir.',
  },
} as const;

export const ledger = {
  remaining: 'Kalan',
  received: 'Alınan',
  paid: 'Ödenen',
  difference: 'Fark',
  add: 'İşlem ekle',
  edit: 'İşlemi düzenle',
  addFlow: {
    income: 'Gelir ekle',
    expense: 'Gider ekle',
  },
  type: 'Tür',
  category: 'Kategori',
  status: 'Durum',
  note: 'Açıklama',
  remainingAfter: 'Yeni kalan: {{amount}}',
  duplicate: 'Kopyasını oluştur',
  saveAsTemplate: 'Şablona dönüştür',
  savedIn: 'İşlem kaydedildi: {{month}}',
  deleted: 'İşlem silindi. {{what}}',
  paidSince: 'İşlem bu arada ödendiği için silinmedi.',
  addRefund: 'İade ekle',
  belowZero: 'Ekside',
  year: 'Yıl',
  upcoming: 'İleri tarihli {{count}} işlem',
  tick: {
    income: 'Alındı olarak işaretle',
    expense: 'Ödendi olarak işaretle',
    refund: 'Alındı olarak işaretle',
  },
  count: '{{count}} işlem',
  emptyMonth: 'Bu ayda işlem yok.',
  noRows: 'Burada gösterilecek işlem yok.',
  noMatch: 'Aramanıza uygun işlem bulunamadı.',
  clearFilters: 'Filtreleri temizle',
  searchTitle: 'İşlem ara',
  searchHint: 'Açıklama, kategori veya tutar',
  searchWords: {
    instalment: 'taksit taksitler taksitli',
    refund: 'iade iadeler',
  },
  allMonths: 'Tüm aylar',
  upTo: '{{month}} ve öncesi',
} as const;

export const breakdown = {
  twelveMonths: '12 ay',
  change: 'Önceki aya göre',
  new: 'Yeni',
  changeSoFar: 'Önceki ayın aynı günlerine göre',
  netRefund: 'İade, harcamadan fazla',
  total: 'Toplam',
  average: 'Aylık ortalama',
  averageOf: 'Kaydı olan {{count}} ay',
  same: 'Değişmedi',
  empty: {
    income: 'Bu ayda alınan gelir yok.',
    expense: 'Bu ayda ödenen gider yok.',
  },
} as const;

export const foreign = {
  currency: 'Para birimi',
  lira: 'Türk lirası',
  liraCode: 'TL',
  column: 'Döviz',
  rate: 'Kur',
  rateHint: '1 {{currency}} kaç lira?',
  inLira: 'Lira karşılığı: {{amount}}',
} as const;

export const selection = {
  start: 'İşlem seç',
  none: 'İşlem seçin',
  count: '{{count}} işlem seçildi',
  all: 'Tümünü seç',
  changeAll: 'Seçilenleri değiştir',
  change: '{{field}} değiştir',
  card: 'Kart',
  property: 'Gayrimenkul',
  changed: '{{count}} işlem değişti. {{what}}',
  someChanged: '{{count}} işlem değişti. {{what}}. Değişiklik {{left}} işleme uygulanamadı.',
  deleted: '{{count}} işlem silindi.',
  someDeleted: '{{count}} işlem silindi. Bu arada ödenen {{left}} işlem silinmedi.',
} as const;
