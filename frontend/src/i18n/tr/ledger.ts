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
  due: 'Yaklaşan ödemeler',
  nothingDue: 'Bekleyen ödemeniz yok.',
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
  awaitedOne: 'Bu ay bekleyen işlem: {{name}}. Aynı işlemse iki kez sayılmasın.',
  awaitedSeveral: 'Bu kategoride bekleyen işlemler var. Onlardan biriyse iki kez sayılmasın.',
  whichAwaited: 'Hangi işlem?',
  duplicate: 'Kopyasını oluştur',
  saveAsTemplate: 'Şablona dönüştür',
  savedIn: 'İşlem kaydedildi: {{month}}',
  deleted: 'İşlem silindi.',
  tick: {
    income: 'Alındı olarak işaretle',
    expense: 'Ödendi olarak işaretle',
    refund: 'Alındı olarak işaretle',
  },
  changeAmount: 'Tutarı değiştir',
  whenPaid: {
    income: 'Bu geliri ne zaman aldınız?',
    expense: 'Bu ödemeyi ne zaman yaptınız?',
    refund: 'Bu iadeyi ne zaman aldınız?',
  },
  whenPaidText: 'İşlem, seçtiğiniz tarihin ayına yazılır.',
  onPlannedDate: 'Planlanan tarih: {{date}}',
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

export const instalments = {
  label: 'Taksit',
  amount: 'Taksit tutarı',
  single: 'Tek çekim',
  count: '{{count}} taksit',
  position: 'Taksit {{number}}/{{total}}',
  hint: 'Yazdığınız toplam tutar aylara bölünür. İlk taksit, seçtiğiniz tarihe yazılır.',
  tooSmall: 'Bu tutar bu kadar taksite bölünemez. Taksit sayısını azaltın.',
  reach: {
    edit: 'Hangi taksitler değişsin?',
    delete: 'Hangi taksitler silinsin?',
  },
  onlyThis: 'Yalnızca bu taksit',
  thisAndLater: 'Bu ve sonraki taksitler',
  deleted: 'Taksitler silindi.',
} as const;

export const breakdown = {
  twelveMonths: '12 ay',
  change: 'Önceki aya göre',
  new: 'Yeni',
  same: 'Değişmedi',
  empty: {
    income: 'Bu ayda alınan gelir yok.',
    expense: 'Bu ayda ödenen gider yok.',
  },
} as const;
