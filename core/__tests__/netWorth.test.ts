import fc from 'fast-check';
import {
  changedByPercent,
  holdingSchema,
  isSurprising,
  MAX_AMOUNT_MINOR,
  MAX_SHARE_PARTS,
  needsValuation,
  netWorthOf,
  positionCost,
  positionSchema,
  positionValue,
  propertyFigures,
  propertySchema,
  propertyValueOn,
  type RateTable,
  shareOf,
  snapshotOf,
  snapshotSchema,
  symbolsNeeded,
  writeLira,
} from '../src';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const ratesOf = (...quotes: string[]): RateTable =>
  Object.fromEntries(
    quotes.map(quote => {
      const [symbol, priceInQuote, quoteCurrency] = quote.split(' ');
      return [symbol, { symbol, priceInQuote, quoteCurrency, fetchedAt: '2027-01-15T09:00:00Z' }];
    })
  );
const position = (assetClass: string, symbol: string, quantity: string, more = {}) =>
  positionSchema.parse({ assetClass, symbol, quantity, ...more });
const valued = (date: string, lira: number) => ({ date, valueMinor: lira * 100 });
const property = (details: object) =>
  propertySchema.parse({ assetClass: 'property', name: 'Daire', kind: 'house', ...details });

const RATES = ratesOf('USD 42 TRY', 'XAU 4000 USD', 'BTC 90000 USD');
const FLAT = property({
  share: { owned: 1, of: 2 },
  purchaseMinor: 4_100_000_00,
  valuations: [valued('2027-01-05', 6_400_000), valued('2025-09-01', 5_000_000)],
});
const FIELD = property({
  share: { owned: 3, of: 16 },
  area: { size: '14', unit: 'donum' },
  valuations: [valued('2024-05-01', 1_000_000), valued('2026-08-31', 2_150_000)],
});

test('the worked portfolio', () => {
  const worth = netWorthOf(
    [
      FIELD,
      FLAT,
      position('gold', 'carat22', '60'),
      position('gold', 'quarter', '12'),
      position('fx', 'USD', '2500'),
      position('crypto', 'BTC', '0.0125'),
      position('fund', 'Fon', '250000', { manualPrice: '0.124563' }),
    ],
    RATES
  );
  expect(worth.classes.map(({ rows }) => rows.map(row => writeLira(row.valueMinor ?? 0)))).toEqual([
    ['₺3.200.000,00', '₺403.125,00'],
    ['₺296.856,62', '₺104.137,30'],
    ['₺105.000,00'],
    ['₺31.140,75'],
    ['₺47.250,00'],
  ]);
  expect(writeLira(worth.totalMinor)).toBe('₺4.187.509,67');
  expect(writeLira(worth.withoutPropertyMinor)).toBe('₺584.384,67');
});

describe('a position', () => {
  test('is rounded once, half up, and stays exact however large', () => {
    const scaled = fc.bigInt(1n, 10n ** 18n - 1n);
    const decimal = (units: bigint) =>
      String(units)
        .padStart(9, '0')
        .replace(/\d{8}$/, '.$&');
    fc.assert(
      fc.property(scaled, scaled, scaled, (quantity, price, dollar) => {
        const rates = ratesOf(`ABC ${decimal(price)} USD`, `USD ${decimal(dollar)} TRY`);
        const worth = netWorthOf([position('stock', 'ABC', decimal(quantity))], rates);
        expect(snapshotSchema.parse(snapshotOf(worth, '2027-01-15')).totalMinor).toBe(
          String((quantity * price * dollar + 5n * 10n ** 21n) / 10n ** 22n)
        );
      }),
      { examples: [[10n ** 8n, 100_500_000n, 10n ** 8n]] }
    );
  });

  test('has no value where its quotes never reach lira, and lira needs none', () => {
    const rates = ratesOf('AAPL 150 USD', 'EUR 1.1 GBP', 'GBP 0.9 EUR');
    const held = [
      position('stock', 'AAPL', '1'),
      position('fx', 'EUR', '1'),
      position('fx', 'TRY', '7.4'),
    ];
    expect(snapshotOf(netWorthOf(held, rates), '2027-01-15')).toMatchObject({
      totalMinor: '740',
      unpriced: 2,
    });
    expect(symbolsNeeded(held, rates)).toEqual(['AAPL', 'USD', 'EUR', 'GBP']);
  });

  test("gains in its cost's own currency", () => {
    const coin = position('crypto', 'BTC', '0.5', { avgCost: '60000', currency: 'USD' });
    expect(Number(positionValue(coin, RATES)) / Number(positionCost(coin, RATES))).toBe(1.5);
  });
});

describe('a property', () => {
  test('gains from its purchase, or else from its first valuation', () => {
    expect(propertyFigures(FLAT)).toMatchObject({
      basisMinor: 2_050_000_00,
      gainMinor: 1_150_000_00,
    });
    expect(propertyFigures(FIELD).gainMinor).toBe(215_625_00);
    expect(Number(propertyFigures(FIELD).perSquareMetreMinor)).toBe(153_57);
  });

  test('has an exact share of any fraction', () => {
    const part = fc.integer({ min: 1, max: MAX_SHARE_PARTS });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }), part, part, (whole, a, b) => {
        const [owned, of] = [Math.min(a, b), Math.max(a, b)];
        const exact = (2n * BigInt(whole) * BigInt(owned) + BigInt(of)) / (2n * BigInt(of));
        expect(shareOf(whole, { owned, of })).toBe(Number(exact));
      })
    );
  });

  test('counts from when it is both valued and owned, until its sale', () => {
    const sold = { ...FLAT, purchaseDate: '2025-09-10', sale: valued('2027-02-01', 7_000_000) };
    const days = [
      '2025-09-09',
      '2025-09-10',
      '2027-01-04',
      '2027-01-05',
      '2027-01-31',
      '2027-02-01',
    ];
    expect(days.map(day => propertyValueOn(sold, day) / 100)).toEqual([
      0, 2_500_000, 2_500_000, 3_200_000, 3_200_000, 0,
    ]);
  });

  test('asks for a valuation after six months, unless it is sold', () => {
    expect(needsValuation(FIELD, '2027-02-28')).toBe(false);
    expect(needsValuation(FIELD, '2027-03-01')).toBe(true);
    expect(needsValuation({ ...FIELD, sale: valued('2026-09-01', 1) }, '2027-03-01')).toBe(false);
  });

  test('keeps at least one valuation, and one a day at most', () => {
    for (const valuations of [[], [valued('2027-01-05', 1), valued('2027-01-05', 2)]]) {
      expect(holdingSchema.safeParse({ ...FLAT, valuations }).success).toBe(false);
    }
  });

  test('takes a new value as a percent, within the limits of an amount', () => {
    expect(changedByPercent(333, '50')).toEqual({ value: 500 });
    expect(changedByPercent(100, '-100')).toEqual({ problem: 'notPositive' });
    expect(changedByPercent(MAX_AMOUNT_MINOR, '0.01')).toEqual({ problem: 'tooLarge' });
    expect([100, 101, 9999, 10_000].map(value => isSurprising(value, 1000))).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });
});
