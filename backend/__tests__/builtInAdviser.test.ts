import {
  adviceSchema,
  aliasCategories,
  type AssistantFigures,
  consultationSchema,
  DEFAULT_CATEGORIES,
  DEFAULT_CATEGORY_IDS,
  type Locale,
  maskAmounts,
} from '@evcek/core';
import { questionSet } from '@evcek/core/__tests__/support/readings';
import { catalogues } from '@evcek/frontend/src/i18n';
import fc from 'fast-check';
import { adviseByRules } from '../src/gateway/advisers/builtIn/adviseByRules';
import worked from './fixtures/questions.json';
import { FIGURES, NO_FIGURES } from './support/figures';

const advise = (question: string, changes: Partial<AssistantFigures> = {}, locale: Locale = 'tr') =>
  adviseByRules({ question, locale, figures: { ...FIGURES, ...changes } });
const ask = (...asked: Parameters<typeof advise>) => advise(...asked).text;

const REFUNDED = {
  period: '2027-01',
  type: 'expense',
  status: 'realised',
  category: 'clothing',
  amountMinor: -50_000,
} as const;

describe('the built-in adviser', () => {
  it.each(worked.cases)(
    'answers or declines "$question", sent as 1.0 sends it',
    ({ question, says }) => {
      const { text, offers } = adviseByRules(
        consultationSchema.parse({ question, locale: 'tr', figures: worked.figures })
      );
      expect(text.match(/₺[\d.]+,\d\d/g)).toEqual(says && expect.arrayContaining(says));
      expect(offers?.length).toBe(says ? undefined : 3);
    }
  );

  it('says what it answers, lists where the money went, and ends with a suggestion', () => {
    expect(ask('kira hariç param nereye gitti').split('\n')).toEqual([
      'Ocak 2027, [rent] hariç giderler',
      'Ödenen gider: ₺12.000,00',
      '• [groceries]: ₺8.300,00 (%69,2)',
      '• [food]: ₺3.000,00 (%25,0)',
      '• [custom1]: ₺700,00 (%5,8)',
      'Henüz ödenmemiş gider: ₺2.800,00',
      '',
      expect.stringMatching(/^Öneri: Bu ay \[food\] bütçenizde pay kalmadı/),
    ]);
  });

  it.each([
    [
      'ne arttı',
      '(artanlar)\n• [food]: ₺1.000,00 arttı\n   ₺2.000,00 → ₺3.000,00\n• [custom1]: ₺700,00 arttı',
    ],
    ['ne azaldı', '(azalanlar)\nBu yönde değişen bir kategori yok.'],
    [
      'bütçelerim',
      'Limit aşımı var.\n• [food]: limit ₺2.500,00, harcanan ₺3.000,00 (%120,0), ₺500,00 aşıldı',
    ],
    ['market bütçem', 'günde en fazla ₺100,00'],
    ['ne kadar biriktirebilirim', 'ayda yaklaşık ₺34.000,00 biriktirebilirsiniz'],
    ['varlıklarım', '• Gayrimenkul: ₺3.200.000,00 (%80,0)\n• Altın: ₺800.000,00 (%20,0)'],
    ['varlıklarım', '3 aylık giderinizi (₺108.000,00) karşılıyor'],
    ['ev hariç varlıklarım', 'Bugün, Gayrimenkul hariç varlıklar\nToplam değer: ₺800.000,00'],
    ['ne kaldı', 'Kalan: ₺41.000,00'],
    ['daha ne ödeyeceğim', 'Henüz ödenmemiş gider: ₺2.800,00\n• [bills]: ₺2.800,00'],
    [
      'ayda ortalama markete ne gidiyor',
      'Kasım 2026 – Aralık 2026, [groceries] kategorisindeki giderler (aylık ortalama)\nOrtalama: ₺7.000,00',
    ],
    ['yemeğe günde ne harcıyorum', 'Ortalama: ₺200,00'],
    [
      'en çok hangi ay harcadım',
      '• Ocak 2027: ₺40.000,00\nEn yüksek: Ocak 2027\nEn düşük: Kasım 2026',
    ],
    ['gelirimin yüzde kaçı kiraya gidiyor', 'payı: %70,0\nAlınan gelirin tamamına oranı: %34,6'],
    ['2026 yılında ne harcadım', 'ilk kayıtlar Kasım 2026 ayına ait'],
    ['martta ne harcadım', 'gereken aylarda alınmış gelir veya ödenmiş gider göremiyorum'],
    ["Migros'a ne verdim", "“Migros'a” ile neyi kastettiğinizi anlayamadım"],
  ])('answers "%s" with "%s"', (question, part) => {
    expect(ask(question)).toContain(part);
  });

  it('takes refunds off the total, and gives no shares of a sum that has a part below zero', () => {
    expect(ask('nereye harcadım', { totals: [...FIGURES.totals, REFUNDED] })).toMatch(
      /₺39.500,00\n• \[rent\]: ₺28.000,00\n[^%]*\[clothing\]: -₺500,00\nİadeler/
    );
  });

  it('says when holdings are left out or prices are old, and keeps a vast total exact', () => {
    const wealth = [{ assetClass: 'crypto', valueMinor: '9007199254740993' } as const];
    expect(ask('servetim', { wealth, unpricedHoldings: 1, pricesFrom: '2027-01-12' })).toMatch(
      /₺90.071.992.547.409,93[^]*Fiyatı alınamayan[^]*12 Ocak 2027/
    );
  });

  it("fault, language: writes its percents in the app's language", () => {
    const reply = ask('param nereye gitti', { budgets: [] }, 'en');
    expect(reply).toMatch(/^January 2027, expenses[^]*\(70\.0%\)[^]*spending 10% less/);
    expect(reply).not.toMatch(/%\d/);
  });

  it.each(['tr', 'en'] as const)(
    'can answer each question that it offers in %s, as the app shows it',
    locale => {
      const names = catalogues[locale].defaultCategories;
      const { reveal } = aliasCategories(
        DEFAULT_CATEGORY_IDS.map(id => ({
          ...DEFAULT_CATEGORIES[id],
          id,
          ids: [id],
          name: names[id],
          ownName: false,
        }))
      );
      for (const id of DEFAULT_CATEGORY_IDS) {
        const [offer = ''] = advise(`geçen ay [${id}] zırt`, {}, locale).offers ?? [];
        expect([reveal(offer), ask(reveal(offer), {}, locale)]).toEqual([
          expect.stringContaining(names[id]),
          expect.stringMatching(new RegExp(`^\\S+ 2026, [^[]*\\[${id}\\][^[\n]*\n`)),
        ]);
      }
    }
  );

  it('writes a whole reply to any words from any figures, which privacy mode masks', () => {
    const questions = ['first', 'second', 'sixth']
      .flatMap(questionSet)
      .map(({ question }) => question);
    const shuffled = fc.array(
      fc.constantFrom(...questions.flatMap(question => question.split(' '))),
      { maxLength: 6 }
    );
    const figures = fc.record({
      totals: fc.subarray([...FIGURES.totals, REFUNDED]),
      budgets: fc.subarray(FIGURES.budgets),
      wealth: fc.subarray(FIGURES.wealth),
      pricesFrom: fc.constantFrom(undefined, '2027-01-02'),
    });
    fc.assert(
      fc.property(
        fc.oneof(
          fc.constantFrom(...questions),
          shuffled.map(words => words.join(' '))
        ),
        fc.oneof(figures, fc.constant(NO_FIGURES)),
        fc.constantFrom('tr', 'en'),
        (question, changes, locale) => {
          const advice = adviceSchema.parse(advise(question, changes, locale));
          const text = advice.text.replaceAll('[custom1]', 'Kedi');
          expect(text).not.toMatch(/undefined|NaN|false|Invalid|:\n\n|:$/);
          expect(maskAmounts(text)).toBe(
            advice.offers ? text : text.replace(/[-+]?₺[\d.]+,\d\d/g, '•••• ₺')
          );
        }
      ),
      { seed: 1, numRuns: 300 }
    );
  });
});
