export const atHand = {
  purpose:
    'Elinizdeki parayı bir kez yazın, maaş gününe kadar günde ne kadar harcayabileceğinizi görün.',
  type: 'Tutarı gir',
  update: 'Tutarı güncelle',
  formText:
    'Cebinizdeki ve hesaplarınızdaki paranın toplamını yazın. Kart borcunu düşmeyin; ekstreler ayrıca hesaplanır.',
  overdrawn: 'Hesabım ekside',
  overdrawnHint: 'Tutar eksi olarak kaydedilir.',
  whose: 'Kimin parası',
  askWhose: 'Artık bir hanedesiniz. Eldeki para sizin mi, hepinizin mi?',
  owner: { mine: 'Benim', ours: 'Bizim' },
  ownerText: {
    mine: 'Yalnızca sizin ödediğiniz ve aldığınız işlemleri izler.',
    ours: 'Kim öderse ödesin, görebildiğiniz tüm işlemleri izler.',
  },
  broughtForward: 'Devreden',
  lines: {
    income: 'Alınan gelir',
    refund: 'Alınan iade',
    expense: 'Nakit veya hesaptan ödenen',
    cardPayment: 'Ekstre ödemeleri',
  },
  meaning:
    'Kartla yapılan harcamalar, ekstre ödenince düşülür. Tutarın son girildiği gün: {{date}}',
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
  shortfall: 'Paranın biteceği gün: {{date}}. Eksik kalan tutar: {{amount}}',
  longOverdue: 'Eski aylardan gecikenler',
  laterDebt: 'Maaştan sonraki kart borcu',
  laterDebtLine: 'Maaştan sonraki kart borcu {{amount}}',
  lines: {
    overdue: 'Geciken ödemeler',
    due: 'Yaklaşan ödemeler',
    statements: 'Kart ekstreleri',
    income: 'Beklenen gelir',
    uncounted: 'Hesaba katılmayanlar',
  },
  uncountedText: 'Geciken gelirler ve tutarı belli olmayan ödemeler.',
  divided: 'Önünüzdeki {{count}} güne bölününce günde {{daily}} eder.',
  heldBack:
    'Paranın bir kısmı sonradan geleceği için günde en fazla {{daily}} harcayabilirsiniz. Sınırı belirleyen gün: {{date}}',
  nothingDaily: 'Ödemeler eldeki parayı aştığı için günlük harcamaya pay kalmıyor.',
  noPay:
    'Beklenen bir maaş olmadığı için ay başına kadar hesaplandı. Maaşınızı şablon olarak ekleyebilirsiniz.',
  dayByDay: 'Gün gün eldeki para',
  dayByDayText: 'Başka harcama yapılmazsa',
  lowest: 'En düşük',
  offer: 'Para maaş gününe yeter mi?',
  offerText: 'Eldeki parayı yazın, günde ne kadar harcayabileceğinizi görün.',
} as const;

export const usualSpending = {
  title: 'Olağan harcamalarla',
  heading: 'Olağan harcamalar da sayılırsa',
  line: 'Olağan harcamalar',
  restOfMonth:
    'Önceki aylarda, ayın bu gününden sonra şu kadar harcadınız (düzenli ödemeler ve taksitler hariç). Ortanca tutar esas alınır.',
  wholeMonth:
    'Önceki aylarda şu kadar harcadınız (düzenli ödemeler ve taksitler hariç). Ortanca tutar esas alınır.',
} as const;
