/** No suffix is attached to a placeholder, since its vowel harmony cannot be known. */
export const tr = {
  beyondMe: 'Bu soruyu elimdeki rakamlarla yanıtlayamıyorum.',
  noForecasts: 'Piyasa bilgisi veremem; fiyat tahmini ya da alım satım önerisi de yapamam.',
  notSent: 'Birikim hedeflerinizi, yaklaşan ödemelerinizi ve borç bakiyenizi göremiyorum.',
  whatToAsk:
    'Paranızın nereye gittiğini, hangi giderlerin arttığını, bütçelerinizin durumunu, ne kadar biriktirebileceğinizi veya varlıklarınızın dağılımını sorabilirsiniz.',
  unseen: {
    span: 'Yalnızca bu ayın ve önceki üç ayın toplamlarını, ay ay görebiliyorum. Sorduğunuz dönem yerine güncel durumu aktarıyorum.',
    subject: 'Tek tek işlemleri değil, yalnızca kategori toplamlarını görebiliyorum.',
  },

  expense: {
    total: (month: string, amount: string) =>
      `${month} ayında toplam ${amount} harcadınız. En büyük kalemler:`,
    none: (month: string) => `${month} ayında ödenmiş bir gider görünmüyor.`,
    inCategory: (month: string, category: string, amount: string) =>
      `${month} ayında ${category} kategorisinde ${amount} harcadınız.`,
    noneInCategory: (month: string, category: string) =>
      `${month} ayında ${category} kategorisinde ödenmiş bir gider görünmüyor.`,
    planned: (amount: string) => `Henüz ödenmemiş gider: ${amount}`,
  },
  income: {
    total: (month: string, amount: string) =>
      `${month} ayında toplam ${amount} gelir elde ettiniz. Kaynakları:`,
    none: (month: string) => `${month} ayında alınmış bir gelir görünmüyor.`,
    inCategory: (month: string, category: string, amount: string) =>
      `${month} ayında ${category} olarak ${amount} aldınız.`,
    noneInCategory: (month: string, category: string) =>
      `${month} ayında ${category} kategorisinde alınmış bir gelir görünmüyor.`,
    planned: (amount: string) => `Beklenen gelir: ${amount}`,
  },
  balance: (month: string, received: string, paid: string, remaining: string) =>
    `${month} ayında aldığınız gelir ${received}, ödediğiniz gider ${paid}.\nKalan: ${remaining}`,
  monthBefore: (month: string, amount: string) => `${month} ayındaki toplam: ${amount}`,

  rises: (month: string, before: string) =>
    `${month} ayında, ${before} ayına göre en çok artan giderler:`,
  noRises: (month: string, before: string) =>
    `${month} ayında hiçbir gider kalemi ${before} ayındaki tutarı geçmedi.`,
  nothingToCompare: (before: string) =>
    `${before} ayına ait gider göremediğim için o ayla karşılaştırma yapamıyorum.`,
  newExpense: 'önceki ay yoktu',
  monthNotOver: 'Ay henüz bitmediği için tablo değişebilir.',

  noBudgets: 'Bu ay için bütçe belirlemediniz. Bütçeler ekranından aylık limit ekleyebilirsiniz.',
  budgetsAtRisk: 'Bu ay dikkat isteyen bütçeler:',
  budgetsSafe: 'Bu ay bütçelerinizin hiçbiri riskte değil. Limitine en yakın olan:',
  budgetName: {
    personal: (category: string) => `${category} bütçesi`,
    household: (category: string) => `${category} bütçesi (ortak)`,
  },
  budgetLevel: {
    within: (limit: string, gap: string) => `limit ${limit}, kalan ${gap}`,
    near: (limit: string, gap: string) => `limit ${limit}, yalnızca ${gap} kaldı`,
    full: (limit: string) => `${limit} tutarındaki limit doldu`,
    over: (limit: string, gap: string) => `${limit} tutarındaki limit ${gap} aşıldı`,
  },

  noIncomeToSave: 'Gelir kaydı göremediğim için ne kadar biriktirebileceğinizi hesaplayamıyorum.',
  usualMonth: (income: string, expense: string) =>
    `Son aylarda ortalama aylık geliriniz ${income}, gideriniz ${expense} oldu.`,
  plannedMonth: (income: string, expense: string) =>
    `Bu ay, planlananlarla birlikte geliriniz ${income}, gideriniz ${expense} görünüyor.`,
  canSave: (amount: string) => `Böyle giderse ayda yaklaşık ${amount} biriktirebilirsiniz.`,
  cannotSave: 'Giderler gelirin tamamını götürdüğü için şimdilik birikime pay kalmıyor.',

  wealth: (amount: string) => `Toplam varlığınız ${amount} (borçlar düşülmemiştir). Dağılımı:`,
  noWealth: 'Portföyünüzde değeri hesaplanabilen bir varlık görünmüyor.',
  unpriced: 'Fiyatı alınamayan varlıklar toplama dahil edilmedi.',
  assetClasses: {
    property: 'Gayrimenkul',
    gold: 'Altın',
    fx: 'Döviz',
    stock: 'Hisse senedi',
    fund: 'Fon',
    crypto: 'Kripto para',
    deposit: 'Mevduat',
    other: 'Diğer varlık',
  },

  suggest: {
    pause: (category: string) =>
      `Öneri: ${category} bütçenizde pay kalmadı. Bu kategoride acil olmayan harcamaları gelecek aya bırakabilirsiniz.`,
    pace: (category: string, amount: string) =>
      `Öneri: ${category} bütçenizi aşmamak için ay sonuna kadar bu kategoride günde en fazla ${amount} harcayın.`,
    trim: (category: string, month: string, percent: number, amount: string) =>
      `Öneri: ${category} kategorisindeki harcamanızı ${month} ayına göre %${percent} azaltırsanız ayda ${amount} cebinizde kalır.`,
    buildReserve: (months: number, amount: string) =>
      `Öneri: Beklenmedik durumlar için ${months} aylık gideriniz kadar, yani ${amount} tutarında bir birikim hedefi oluşturabilirsiniz.`,
    keepReserve: (months: number, amount: string) =>
      `Öneri: Gayrimenkul dışındaki varlıklarınız ${months} aylık giderinizi (${amount}) karşılıyor. Bu kadarını kolay ulaşabileceğiniz bir yerde tutabilirsiniz.`,
    keepRecords:
      'Öneri: Bu ayın gelir ve giderlerini ekleyin; böylece rakamlarınıza göre öneri sunabilirim.',
  },
};
