import fc from 'fast-check';
import {
  aliasCategories,
  consultationSchema,
  maskAmounts,
  MASKED_AMOUNT,
  MAX_QUESTION_LENGTH,
  NUMBER_WRITERS,
  writeLira,
} from '../src';

describe('aliases', () => {
  const own = ['Kedi', 'Kedi maması', "Ayşe'nin okulu", 'Işık & Köpek', 'Ev', 'Birikim', '🎉', 'X'];
  const aliases = aliasCategories(
    [
      { id: 'homeGoods', name: 'Ev eşyası', ownName: false },
      { id: 'groceries', name: 'Market ve pazar', ownName: true },
      ...[...own, 'Altın'].map(name => ({ id: `id ${name}`, name, ownName: true })),
    ].map(category => ({ ...category, ids: [category.id], type: 'expense' }))
  );
  const conceal = (question: string) => aliases.conceal(question, '2027-01-15');

  it.each([
    ['Kediye ne kadar harcadım?', '[custom1] ne kadar harcadım?'],
    ["KEDİ'ye ve kedi mamasina", '[custom1] ve [custom2]'],
    ['aysenin okuluna kaç para gitti', '[custom3] kaç para gitti'],
    ['Ayşe’nin okulu?', '[custom3]?'],
    ['isik kopege ne verdik', '[custom4] ne verdik'],
    ['Evet, evden ne çıktı', 'Evet, [custom5] ne çıktı'],
    ['Ev eşyasına ne harcadım', 'Ev eşyasına ne harcadım'],
    ['Ne kadar birikim yapabilirim', 'Ne kadar birikim yapabilirim'],
    ['Birikime ne kadar ödedim', '[custom6] ne kadar ödedim'],
    ['Birikim şart mı', 'Birikim şart mı'],
    ['Pazara ne verdim', '[groceries] ne verdim'],
    ['Evimin değeri ne kadar?', 'Evimin değeri ne kadar?'],
    ['Eve ne kadar harcadım?', '[custom5] ne kadar harcadım?'],
    ['Ne kadar altınım var', 'Ne kadar altınım var'],
    ['Altına ne verdim', '[custom9] ne verdim'],
  ])('send "%s" as "%s"', (typed, sent) => {
    expect(conceal(typed)).toBe(sent);
  });

  it('never make a question too long to send', () => {
    const sent = conceal('x,'.repeat(MAX_QUESTION_LENGTH / 2));
    expect(consultationSchema.shape.question.safeParse(sent).success).toBe(true);
  });

  it('come back as names, however a model writes them', () => {
    expect(aliases.reveal('[homeGoods], [custom2], Custom1 ve [custom7]; [not] custom99')).toBe(
      'Ev eşyası, Kedi maması, Kedi ve 🎉; [not] custom99'
    );
  });
});

describe('masking free text', () => {
  it.each([
    '₺1.234,56',
    '-₺49.175,87',
    '+₺12,00',
    '₺ 950',
    '1.234,56 TL',
    '1234tl',
    '1 234,56 ₺',
    'TRY 1,234.56',
    '12 bin lira',
    '1,2 milyon Türk lirası',
    '₺3,4 Mr',
    '5k',
    '2027',
    '7',
    '$300',
    'beş bin lira',
    'İki buçuk milyon',
    'ellibin',
    'yüz elli TL',
    'twenty-five thousand liras',
  ])('hides %s', amount => {
    expect(maskAmounts(`Toplam ${amount} oldu.`)).toBe(`Toplam ${MASKED_AMOUNT} oldu.`);
    expect(maskAmounts(`**${amount}**.`)).toBe(`**${MASKED_AMOUNT}**.`);
  });

  it.each([
    '50 ayırın',
    '5000 aylık gelir',
    '₺50 günlük',
    'Market-1500',
    'Ocak 2050 TL',
    'Mart 2025,50',
  ])('leaves no digit in "%s"', text => {
    expect(maskAmounts(text)).not.toMatch(/\d/);
  });

  it.each([
    'Market %12,5 arttı, yüzde 10 azaltın; 12.5% or 10 percent',
    '3 aylık gider, 16 gün, 3-6 ay, 6 months',
    'Kasım 2026 – Ocak 2027, giderler; 8 January 2027',
    '1. Market\n2) Kira',
    'Bir bina, on kalem; someone often will try',
  ])('keeps "%s"', text => {
    expect(maskAmounts(text)).toBe(text);
  });

  it('hides every amount that the app or an English writer makes', () => {
    fc.assert(
      fc.property(fc.maxSafeInteger(), minor => {
        const english = `${(minor / 100).toLocaleString('en')} TL`;
        for (const amount of [writeLira(minor), NUMBER_WRITERS.tr.compact(minor), english])
          expect(maskAmounts(`Kalan: ${amount} (%5)`)).toBe(`Kalan: ${MASKED_AMOUNT} (%5)`);
      }),
      { seed: 1 }
    );
  });
});
