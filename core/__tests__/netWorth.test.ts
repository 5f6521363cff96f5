import fc from 'fast-check';
import {
  changedByPercent,
  holdingSchema,
  isSurprising,
  listingsOf,
  MAX_AMOUNT_MINOR,
  MAX_SHARE_PARTS,
  needsValuation,
  netWorthOf,
  positionGain,
  positionSchema,
  positionValue,
  priceToCompare,
  propertyFigures,
  propertySchema,
  propertyValueOn,
  rateKeysNeeded,
  type RateTable,
  shareOf,
  snapshotOf,
  snapshotSchema,
  withShare,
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
const position = (assetClass: string, symbol: string, quantity: string, more = {}) => ({
  ...positionSchema.parse({ assetClass, symbol, quantity, ...more }),
  id: assetClass,
});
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
        const held = [position('stock', 'ABC', decimal(quantity))];
        expect(snapshotSchema.parse(snapshotOf(held, rates, '2027-01-15')).totalMinor).toBe(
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
    expect(snapshotOf(held, rates, '2027-01-15')).toMatchObject({
      totalMinor: '740',
      unpriced: 2,
    });
    expect(rateKeysNeeded(held.flatMap(listingsOf), rates)).toEqual([
      'stock:AAPL',
      'USD',
      'EUR',
      'GBP',
    ]);
  });

  test("fault, valuation: a gain is in its cost's currency, and in no other", () => {
    const shares = position('stock', 'AAPL', '10', { avgCost: '150', currency: 'USD' });
    expect(positionGain(shares, ratesOf('AAPL 147 USD', 'USD 42 TRY'))).toEqual({
      currency: 'USD',
      costMinor: 1500_00n,
      gainMinor: -30_00n,
    });
  });

  test("fault, valuation: a fund's price has its own currency, and a 1.0 fund keeps its value", () => {
    const stored = position('fund', 'Fon', '100000', { manualPrice: '2.5', currency: 'USD' });
    expect(writeLira(positionValue({ ...stored, priceCurrency: 'TRY' }, RATES)!)).toBe(
      '₺250.000,00'
    );
    expect(writeLira(positionValue(stored, RATES)!)).toBe('₺10.500.000,00');
  });

  test("fault, valuation: a stock named BTC never takes the coin's price", () => {
    const stock = position('stock', 'BTC', '1');
    expect(positionValue(stock, RATES)).toBeNull();
    expect(Number(positionValue(stock, { ...RATES, ...ratesOf('stock:BTC 40 USD') }))).toBe(
      1680_00
    );
  });

  test('takes a typed price until the market has one as new', () => {
    const typedOn = (pricedOn: string) =>
      position('stock', 'ABC', '2', { manualPrice: '7', priceCurrency: 'TRY', pricedOn });
    const quoted = ratesOf('ABC 5 TRY');
    const values = [
      positionValue(typedOn('2027-01-15'), {}),
      positionValue(typedOn('2027-01-15'), quoted),
      positionValue(typedOn('2027-01-16'), quoted),
    ];
    expect(values.map(Number)).toEqual([14_00, 10_00, 14_00]);
  });

  test('needs no rate as lira savings or another asset', () => {
    const held = [
      position('deposit', 'Vadeli', '1250.5'),
      position('other', 'Araba', '1', { manualPrice: '900000' }),
    ];
    expect(writeLira(netWorthOf(held, {}).totalMinor)).toBe('₺901.250,50');
    expect(rateKeysNeeded(held.flatMap(listingsOf), {})).toEqual([]);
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

  test('gains nothing from a share bought, and keeps its rate of gain when one is sold', () => {
    const after = (owned: number) =>
      propertyFigures({ ...FIELD, ...withShare(FIELD, { owned, of: 16 }, '2027-01-01') });
    expect(after(6)).toMatchObject({ shareMinor: 806_250_00, gainMinor: 215_625_00 });
    expect(after(1)).toMatchObject({ basisMinor: 62_500_00, gainMinor: 71_875_00 });
  });

  test('fault, valuation: its oldest valuation is compared with the purchase, or with nothing', () => {
    expect(priceToCompare(FLAT, '2025-09-01', '2025-09-01')?.valueMinor).toBe(4_100_000_00);
    expect(priceToCompare(FIELD, '2024-05-01', '2024-05-01')).toBeUndefined();
    expect(priceToCompare(FLAT, '2027-01-05', '2027-01-05')?.valueMinor).toBe(5_000_000_00);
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
