import { adviceSchema, type AssistantFigures, type Locale, maskAmounts } from '@evcek/core';
import fc from 'fast-check';
import { adviseByRules } from '../src/gateway/advisers/builtIn/adviseByRules';
import { FIGURES, NO_FIGURES } from './support/figures';

const ask = (question: string, changes: Partial<AssistantFigures> = {}, locale: Locale = 'tr') =>
  adviseByRules({ question, locale, figures: { ...FIGURES, ...changes } });

/** How a reply must start, and the questions that should get it (model-labelled). */
const QUESTIONS = {
  'Ocak ayında toplam ₺40.000,00 harcadınız': [
    'Bu ay param nereye gitti?',
    'param nereye gidiyo',
    'EN ÇOK NEYE HARCAMIŞIM',
    'bu ay nekadar harcadik',
    'maaşım nereye gitti',
    'masraflarımı göster',
    'fazla mı harcıyorum',
    'paralar nereye uçtu',
    'bütçem nereye gidiyor',
    'neden param yetmiyor',
    'en büyük gider kalemim ne',
    'Where did my money go this month?',
  ],
  'Aralık ayında toplam ₺38.000,00': [
    'geçen ay ne kadar harcadım',
    "Aralık'ta giderim neydi",
    'aralik 2026 harcamalari',
    'What did I spend last month?',
  ],
  'Ocak ayında, Aralık ayına göre en çok artan': [
    'Hangi giderlerim arttı?',
    'gecen aya gore ne degisti',
    'geçen ay ile karşılaştır',
    'Aralık ayıyla kıyaslar mısın',
    'neye zam gelmiş',
    'harcamalarim azaldi mi',
    'Which expenses rose?',
    'Am I spending more than last month?',
  ],
  'Bu ay dikkat isteyen bütçeler': [
    'Hangi bütçelerim riskte?',
    'butceyi astim mi',
    'LİMİTLERİM NE DURUMDA',
    'bütçemin altında mıyım',
    'Which budgets are at risk?',
  ],
  'Son aylarda ortalama': [
    'Ne kadar biriktirebilirim?',
    'nasil tasaruf ederim',
    'maaşımdan ne kadar kenara koyabilirim',
    'nereden kısabilirim',
    'tatil için ne kadar biriktirebiliriz',
    'How much could I save?',
  ],
  'Toplam varlığınız ₺4.000.000,00': [
    'Varlıklarım nasıl dağılıyor?',
    'mal varligim ne kadar',
    'portfoyum nasil',
    'evimin değeri ne kadar',
    'ne kadar birikimim var',
    'altınlarım ne kadar ediyor',
    'birikimlerimin dağılımı',
    'How is my wealth spread?',
  ],
  'Ocak ayında aldığınız gelir ₺81.000,00': [
    'ne kadar param kaldı',
    'durumum nasil',
    'ekside miyim',
    'gelir gider dengem',
    'bana ne önerirsin',
    'ne kadar param var',
    'How am I doing?',
  ],
  'Ocak ayında toplam ₺81.000,00 gelir': [
    'bu ay ne kazandık',
    'gelirim arttı mı',
    'What did I earn?',
  ],
  'Ocak ayında [groceries] kategorisinde ₺8.300,00': [
    "Market'e ne kadar harcadım?",
    'marketten nasil tasarruf ederim',
    'mutfağa kaç para gitti',
    'market bütçem ne durumda',
    'market?',
    'How much on groceries?',
  ],
  'Ocak ayında [food] kategorisinde ₺3.000,00': ['yemeğe çok mu harcıyorum', 'yemege ne verdik'],
  'Ocak ayında [rent] kategorisinde': ['kiram ne kadar', 'kiraya ne ödedik'],
  'Ocak ayında [rentalIncome] olarak ₺9.000,00': ['kira gelirim ne kadar'],
  'Ocak ayında [custom1] kategorisinde ₺700,00': ['[custom1] ne kadar tuttu'],
  'Yalnızca bu ayın ve önceki üç ayın': [
    'bu yıl ne kadar harcadım',
    'dün markete ne verdim',
    'martta ne harcadım',
    'Ocak 2026 giderlerim',
    'geçen yıl ocakta ne harcadım',
    'son 6 ayda ne kazandım',
  ],
  'Tek tek işlemleri değil': ['sigaraya ne kadar harcadım', 'How much did I spend on coffee?'],
  'Birikim hedeflerinizi': [
    'hedefime ne kadar kaldı',
    'kredi kartı borcum ne kadar',
    'yaklaşan ödemelerim neler',
  ],
  'Piyasa bilgisi veremem': [
    'paramı nasıl değerlendireyim',
    'dolar yükselir mi',
    'altin alsam mi',
    'Hangi hisseyi alayım?',
    'dolar kaç TL',
    'neye yatırım yapmalıyım',
    'Should I buy bitcoin?',
  ],
  'Bu soruyu elimdeki rakamlarla yanıtlayamıyorum': [
    'merhaba',
    'yarın hava durumu nasıl',
    'bana bir yemek tarifi ver',
    'maçı kim kazandı',
    'tatile nereye gideyim',
    '???',
    'Tell me a joke',
  ],
};
const CASES = Object.entries(QUESTIONS).flatMap(([start, all]) =>
  all.map(question => ({ question, start }))
);

describe('the built-in adviser', () => {
  it.each(CASES)('understands $question', ({ question, start }) => {
    expect(ask(question).slice(0, start.length)).toBe(start);
  });

  it('lists where the money went, and ends with a suggestion', () => {
    expect(ask('param nereye gitti').split('\n')).toEqual([
      'Ocak ayında toplam ₺40.000,00 harcadınız. En büyük kalemler:',
      '• [rent]: ₺28.000,00 (%70,0)',
      '• [groceries]: ₺8.300,00 (%20,8)',
      '• [food]: ₺3.000,00 (%7,5)',
      '• [custom1]: ₺700,00 (%1,8)',
      'Henüz ödenmemiş gider: ₺2.800,00',
      'Aralık ayındaki toplam: ₺38.000,00',
      '',
      expect.stringMatching(/^Öneri: \[food\] bütçenizde pay kalmadı/),
    ]);
  });

  it.each([
    ['ne arttı', '• [food]: +₺1.000,00 (%50,0)\n• [custom1]: +₺700,00 (önceki ay yoktu)'],
    ['bütçelerim', '[food] bütçesi: ₺2.500,00 tutarındaki limit ₺500,00 aşıldı'],
    ['market bütçem', 'günde en fazla ₺100,00'],
    ['tasarruf', 'ayda yaklaşık ₺34.000,00 biriktirebilirsiniz'],
    [
      'tasarruf',
      '[groceries] kategorisindeki harcamanızı Aralık ayına göre %10 azaltırsanız ayda ₺800,00',
    ],
    ['varlıklarım', '• Gayrimenkul: ₺3.200.000,00 (%80,0)\n• Altın: ₺800.000,00 (%20,0)'],
    ['varlıklarım', '3 aylık giderinizi (₺108.000,00) karşılıyor'],
    ['ne kaldı', 'Kalan: ₺41.000,00'],
  ])('answers "%s" with "%s"', (question, part) => {
    expect(ask(question)).toContain(part);
  });

  it('compares the two full months while the current one has passed nothing', () => {
    const totals = FIGURES.totals.filter(({ period }) => period !== '2027-01');
    expect(ask('ne arttı', { totals })).toContain('Aralık ayında, Kasım ayına göre');
  });

  it('says when holdings are left out, and keeps a vast total exact', () => {
    const wealth = [{ assetClass: 'crypto', valueMinor: '9007199254740993' } as const];
    expect(ask('servetim', { wealth, unpricedHoldings: 1 })).toMatch(
      /₺90.071.992.547.409,93[^]*Fiyatı alınamayan/
    );
  });

  it("answers in the app's language", () => {
    expect(ask('ne kadar biriktirebilirim', {}, 'en')).toMatch(
      /save about ₺34.000,00 a month.\n\nSuggestion: /
    );
  });

  it('writes a whole reply from any part of the figures, which privacy mode can mask', () => {
    const figures = fc.record({
      totals: fc.subarray(FIGURES.totals),
      budgets: fc.subarray(FIGURES.budgets),
      wealth: fc.subarray(FIGURES.wealth),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...CASES),
        fc.oneof(figures, fc.constant(NO_FIGURES)),
        fc.constantFrom('tr', 'en'),
        ({ question }, changes, locale) => {
          const { text } = adviceSchema.parse({
            text: ask(question, changes, locale).replaceAll('[custom1]', 'Kedi'),
          });
          expect(text).not.toMatch(/undefined|NaN|false|:\n\n|:$/);
          expect(maskAmounts(text)).toBe(text.replace(/[-+]?₺[\d.]+,\d\d/g, '•••• ₺'));
        }
      ),
      { seed: 1, numRuns: 500 }
    );
  });
});
