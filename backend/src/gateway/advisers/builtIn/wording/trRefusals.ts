export const trRefusals = {
  cannotAnswer: 'Bu soruyu yanıtlayamıyorum.',
  cannot: {
    unknownWord:
      '“{word}” ile neyi kastettiğinizi anlayamadım. Yalnızca kategorilerin aylık toplamlarını, bütçeleri ve varlık türlerini görüyorum.',
    unclear: 'Tam olarak neyi sorduğunuzdan emin olamadım.',
    ownNumber:
      'Soruda geçen tutar veya günle hesap yapamıyorum; yalnızca aylık toplamları görüyorum.',
    rows: 'İşlemleri tek tek göremiyorum; yalnızca kategori toplamlarını görüyorum. İşlemler ekranında arama yapabilirsiniz.',
    days: 'Günleri ve haftaları değil, yalnızca aylık toplamları görüyorum.',
    future: 'Yalnızca bu ayın sonuna kadar planlananları görüyorum.',
    tooEarly:
      'Yalnızca bu ayı ve önceki on iki ayı görüyorum. Daha eskisi için Raporlar ekranına bakabilirsiniz.',
    cards: 'Kartlarınızı ve ekstrelerinizi göremiyorum. Kartlar ekranına bakabilirsiniz.',
    atHand:
      'Eldeki paranızı, maaş gününüzü ve harcanabilir tutarı göremiyorum. Eldeki para ekranına bakabilirsiniz.',
    debts: 'Kalan borcunuzu ve alacağınızı değil, yalnızca ödemelerin aylık toplamını görüyorum.',
    goals: 'Birikim hedeflerinizi göremiyorum. Birikim hedefleri ekranına bakabilirsiniz.',
    markets: 'Piyasa bilgisi veremem; fiyat tahmini veya alım satım önerisi de yapamam.',
    holdings:
      'Varlıklarınızı tek tek göremiyorum; yalnızca her türün toplam değerini görüyorum. Portföy ekranına bakabilirsiniz.',
    wealthHistory:
      'Varlıklarınızın yalnızca bugünkü değerini görüyorum. Değişimi Portföy ekranında bulabilirsiniz.',
    scope:
      'Kimin harcadığını, kişisel mi ortak mı olduğunu ayıramıyorum. Ana sayfada seçili kapsamın toplamlarını görüyorum.',
    noRecords: 'Bunun için gereken aylarda alınmış gelir veya ödenmiş gider göremiyorum.',
    noBudget:
      'Sorduğunuz dönem için böyle bir bütçe göremiyorum. Bütçeler ekranından aylık limit ekleyebilirsiniz.',
    noIncome: 'Gelir kaydı göremediğim için ne kadar biriktirebileceğinizi hesaplayamıyorum.',
  },

  /** Questions to offer. The adviser must be able to read each of them. */
  ask: {
    thisMonth: 'Bu ay',
    inMonth: (month: string) => `${month} ayında`,
    paidFor: (when: string, category: string) => `${when} ${category} için ne kadar ödedim?`,
    receivedAs: (when: string, category: string) => `${when} ${category} olarak ne kadar aldım?`,
    expense: (when: string) => `${when} ne kadar harcadım?`,
    income: (when: string) => `${when} ne kadar kazandım?`,
    remaining: (when: string) => `${when} ne kadar kaldı?`,
    budget: (when: string) => `${when} bütçemi aştım mı?`,
    estimate: (): string => 'Ay sonunda ne kadar kalır?',
    saving: (): string => 'Ne kadar biriktirebilirim?',
    wealth: (): string => 'Varlıklarım nasıl dağılıyor?',
  },
};
