export const inflation = {
  title: 'Enflasyon sonrası',
  carried:
    'TÜFE ile güncellenen maliyet ({{from}} – {{to}}): {{amount}}. Kaynak: TÜİK. Vergi hesabı değildir.',
  endsEarly: 'Son TÜFE verisi: {{last}}. Sonraki ayların enflasyonu düşülmedi.',
  lacks: {
    purchase: 'Enflasyon sonrası kazanç için alış fiyatı ve alış tarihi gerekir.',
    earlyIndex:
      'TÜFE 2003 yılında başlar. Daha eski bir alış için enflasyon sonrası kazanç hesaplanamaz.',
    lateIndex: 'Alış ayının TÜFE verisi henüz yok. Son veri: {{last}}. Kaynak: TÜİK.',
    valuation: 'Enflasyon sonrası kazanç için alıştan sonraki bir değerleme gerekir.',
  },
  oldLira: '2005 öncesinin fiyatını altı sıfır atarak yazın. Örnek: 85 milyar TL için 85.000',
} as const;

export const earnings = {
  title: 'Kira ve giderler',
  netYield: 'Net getiri',
  lastYear: 'Son 12 tam ay',
  net: 'Net {{amount}}',
  onRecord: 'Yıllık değil, {{count}} aylık getiri',
  noFullMonth: 'İlk tam ay bitince hesaplanır.',
  rent: 'Alınan kira',
  costs: 'Ödenen giderler',
  overdue: 'Geciken kira',
  overdueCount: '{{count}} ödeme',
  noOverdue: 'Geciken kira yok.',
  years: 'Yıllara göre',
  allYears: 'Tümü',
  yearRent: 'Kira',
  yearCosts: 'Gider',
  visibleOnly: 'Yalnızca sizin görebildiğiniz işlemler sayılır.',
  extent: {
    label: 'Bağlı kira ve giderler',
    question:
      'Bağlı kira ve giderler yalnızca hissenize mi, gayrimenkulün tamamına mı ait? Getiri buna göre hesaplanır.',
    share: 'Hisseme ait',
    whole: 'Tamamına ait',
  },
} as const;

export const links = {
  choose: 'Gayrimenkule bağla',
  none: 'Hiçbiri',
  title: 'Önceki işlemleri bağla',
  hint: 'Kira, aidat, vergi ve tamir kayıtlarınızı seçin',
  category: 'Kategori',
  anyCategory: 'Tüm kategoriler',
  selectAll: 'Tümünü seç',
  clear: 'Seçimi kaldır',
  empty: 'Bağlanacak işlem bulunamadı. Başka bir kategori seçin.',
  save: 'Seçilenleri bağla',
  selected: '{{count}} işlem seçildi. Varsa şablon ve hatırlatıcıları da bağlanır.',
  done: '{{count}} işlem bağlandı: {{name}}',
} as const;

export const lease = {
  let: 'Kiraya ver',
  letHint: 'Kirayı, gecikmeyi ve artış zamanını izleyin',
  title: 'Kira sözleşmesi',
  offer: 'Başlangıç tarihini girin, yasal artış sınırını zamanında görün',
  why: 'Her yıl dönümünden bir ay önce, ana sayfada yasal artış sınırı ve yeni kira gösterilir.',
  rent: 'Aylık kira',
  start: 'Sözleşme başlangıcı',
  startMissing: 'Sözleşmenin başladığı tarihi seçin.',
  nextRenewal: 'Sıradaki yenileme: {{date}}',
  firstRent: 'Beklenen ilk kira: {{date}}',
  monthEntered: 'Bu ayın kirası zaten kayıtlı',
  monthEnteredHint: 'İlk kira gelecek ay beklenir.',
  defaultTitle: 'Kira geliri',
  existing:
    'Kayıtlı bir kira geliriniz var: {{name}}, {{amount}}. Bu gayrimenkulün kirasıysa yenisini eklemeyin.',
  useExisting: 'Bu kirayı bağla',
  nextDue: 'Sıradaki: {{date}}',
  added: 'Kiraya verildi: {{name}}',
  saved: 'Sözleşme kaydedildi: {{name}}',
  removed: 'Sözleşme tarihi silindi: {{name}}',
} as const;

export const renewal = {
  title: 'Kira yenileme',
  cap: 'Yasal artış sınırı',
  latestRate: 'Son bilinen oran',
  capSource: "TÜFE'nin on iki aylık ortalamalara göre değişimi ({{month}}). Kaynak: TÜİK.",
  capUnknown:
    'Yasal artış sınırı için gereken {{needed}} TÜFE verisi henüz yok. Son bilinen oran ({{month}}): {{percent}}. Kaynak: TÜİK. Oranı kendiniz yazabilirsiniz.',
  modes: { percent: 'Oran', amount: 'Tutar' },
  rise: 'Artış oranı (%)',
  before: 'Şimdiki kira',
  after: 'Yeni kira',
  from: 'İlk ay: {{month}}',
  over: 'Yasal artış sınırının üzerinde. Sınıra göre en fazla: {{amount}}',
  keep: 'Kira bu yıl aynı kalsın',
  notAdvice:
    'Bilgi amaçlıdır, hukuki tavsiye değildir. Sınır konut ve çatılı iş yerleri içindir. Sözleşmede daha düşük bir oran varsa o geçerlidir.',
  saved: 'Kira yenilendi: {{name}}',
  kept: 'Kira değişmedi: {{name}}',
} as const;

export const propertyTax = {
  title: 'Emlak vergisi',
  add: 'Emlak vergisi hatırlatıcısı ekle',
  hint: 'Her yıl Mayıs ve Kasım sonunda',
  added: 'Emlak vergisi hatırlatıcısı eklendi: {{name}}',
} as const;
