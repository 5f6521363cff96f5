export const atHand = {
  purpose:
    'Elinizdeki parayı bir kez yazın, maaş gününe kadar günde ne kadar harcayabileceğinizi görün.',
  type: 'Tutarı gir',
  update: 'Tutarı güncelle',
  formText:
    'Şu an nakit ve hesaplarınızda olan toplamı yazın. Kart borcunu düşmeyin; ekstreler ayrıca hesaba katılır.',
  overdrawn: 'Hesabım ekside',
  overdrawnHint: 'Tutar sıfırın altında sayılır.',
  whose: 'Kimin parası',
  askWhose: 'Artık bir hanedesiniz. Eldeki para sizin mi, hepinizin mi?',
  owner: { mine: 'Benim', ours: 'Bizim' },
  ownerText: {
    mine: 'Yalnızca sizin ödediğiniz ve aldığınız işlemleri izler.',
    ours: 'Kim öderse ödesin, görebildiğiniz bütün işlemleri izler.',
  },
  broughtForward: 'Devreden',
  lines: {
    income: 'Alınan gelir',
    refund: 'Alınan iade',
    expense: 'Nakit veya hesaptan ödenen',
    cardPayment: 'Ekstre ödemeleri',
  },
  meaning: 'Kartla yapılan harcamalar, ekstre ödenince düşer. Tutarın son girildiği gün: {{date}}',
  entries: 'Giren ve çıkanlar',
  differenceTitle: 'Aradaki fark kaydedilsin mi?',
  differenceText: {
    expense: 'Yazdığınız tutar kayıtlarınızdan {{amount}} az. Girmediğiniz bir gider olabilir.',
    income: 'Yazdığınız tutar kayıtlarınızdan {{amount}} fazla. Girmediğiniz bir gelir olabilir.',
  },
  enterAs: { expense: 'Gider olarak ekle', income: 'Gelir olarak ekle' },
  onlyCorrect: 'Yalnızca tutarı düzelt',
  differenceNote: 'Eldeki para farkı',
  removed: 'Eldeki para artık izlenmiyor.',
} as const;

export const payday = {
  title: 'Maaş gününe kadar',
  daily: 'Günlük',
  spendable: 'Harcanabilir',
  days: '{{count}} gün',
  on: 'Maaş günü {{date}}',
  shortfall: 'Paranın biteceği gün: {{date}}. O gün {{amount}} eksik kalıyor.',
  longOverdue: 'Eski aylardan gecikenler',
  laterDebt: 'Sonraki kart borcu',
  laterDebtText: 'Maaş gününde veya sonra ödenecek',
  laterDebtLine: 'Maaştan sonraki kart borcu {{amount}}',
  lines: {
    overdue: 'Geciken ödemeler',
    due: 'Yaklaşan ödemeler',
    statements: 'Kart ekstreleri',
    income: 'Beklenen gelir',
    uncounted: 'Hesaba katılmayanlar',
  },
  uncountedText: 'Geciken gelirler ve tutarı belli olmayan ödemeler.',
  divided: 'Kalan {{count}} güne bölününce günde {{daily}} eder.',
  heldBack:
    'Bir kısmı sonradan geleceği için günde en fazla {{daily}} harcayabilirsiniz. Sınırı belirleyen gün: {{date}}',
  nothingDaily: 'Ödemeler eldeki parayı aştığı için günlük harcamaya pay kalmıyor.',
  noPay:
    'Beklenen bir maaş olmadığı için ay başına kadar hesaplandı. Maaşınızı şablon olarak ekleyebilirsiniz.',
  dayByDay: 'Gün gün eldeki para',
  dayByDayText: 'Başka harcama yapılmazsa',
  lowest: 'En düşük',
  offer: 'Para maaş gününe yeter mi?',
  offerText: 'Eldeki parayı yazın, günlük payınızı görün.',
} as const;

export const usualSpending = {
  title: 'Olağan harcamalarla',
  heading: 'Gündelik harcamalar da sayılırsa',
  line: 'Olağan harcamalar',
  restOfMonth:
    'Geçmiş aylarda, ayın bu gününden sonra düzenli ödemeler ve taksitler dışında harcadığınızın ortancası:',
  wholeMonth: 'Geçmiş aylarda, düzenli ödemeler ve taksitler dışında harcadığınızın ortancası:',
} as const;
