import {
  addMonths,
  averageRateIn,
  changedByPercent,
  firstRentDay,
  indexIn,
  nextTaxDay,
  parseQuantity,
  parseUnitPrice,
  priceIndexWith,
  propertySchema,
  readingsOf,
  realGainOf,
  renewalDue,
  rentCapFor,
} from '../src';

const INDEX = priceIndexWith();

describe('the price index', () => {
  test.each([
    ['2022-12', '64.27', '72.31'],
    ['2024-12', '44.38', '58.51'],
    ['2025-12', '30.89', '34.88'],
    ['2026-01', '30.65', '33.98'],
    ['2026-09', '29.73', '31.49'],
    ['2026-10', '29.77', '31.23'],
  ])("gives TÜİK's rates for %s: %s a year, and %s on the average", (period, yearly, average) => {
    const ratio = indexIn(INDEX, period)!.div(indexIn(INDEX, addMonths(period, -12))!);
    expect(ratio.minus(1).times(100).toFixed(2)).toBe(yearly);
    expect(averageRateIn(INDEX, period)).toBe(average);
  });

  test('takes added months up to the first gap, and a corrected one in place of its own', () => {
    expect([INDEX.values.length, INDEX.last]).toEqual([286, '2026-10']);
    const index = priceIndexWith(
      ['2026-10', '2026-11', '2027-01'].map(period => ({ period, index: '120' }))
    );
    expect([index.last, indexIn(index, '2026-10')?.toFixed(3)]).toEqual(['2026-11', '3819.875']);
  });
});

describe('a lease', () => {
  test('of 25.000 renewed in January 2026 may rise %34,88, to ₺33.720,00', () => {
    const cap = rentCapFor(INDEX, '2026-01');
    expect(cap).toMatchObject({ exact: true, period: '2025-12', percent: '34.88' });
    expect(changedByPercent(25_000_00, cap.percent)).toEqual({ value: 33_720_00 });
  });

  test('renewed past the index names the missing month and the latest rate', () => {
    expect(rentCapFor(INDEX, '2026-11').exact).toBe(true);
    expect(rentCapFor(INDEX, '2026-12')).toEqual({
      exact: false,
      needed: '2026-11',
      period: '2026-10',
      percent: '31.23',
    });
  });

  test.each([
    ['2025-01-15', undefined, '2025-12-14', null],
    ['2025-01-15', undefined, '2025-12-15', '2026-01-15'],
    ['2025-01-15', undefined, '2026-06-01', '2026-01-15'],
    ['2025-01-15', '2026-01', '2026-12-14', null],
    ['2025-01-15', '2026-01', '2026-12-15', '2027-01-15'],
    ['2024-02-29', undefined, '2025-01-29', '2025-02-28'],
    ['2027-06-01', undefined, '2027-05-20', null],
  ])('from %s, renewed in %s, on %s offers %s', (leaseStart, leaseRenewed, today, offered) => {
    expect(renewalDue({ leaseStart, leaseRenewed }, today)).toBe(offered);
  });

  test('expects no rent before its start, nor for the months before it was entered', () => {
    expect(firstRentDay('2021-06-10', 5, '2027-03')).toBe('2027-03-05');
    expect(firstRentDay('2027-03-20', 5, '2027-03')).toBe('2027-04-05');
    expect(firstRentDay('2028-02-01', 31, '2027-03')).toBe('2028-02-29');
  });
});

test('property tax is next due at the end of May or November', () => {
  expect(['2027-05-31', '2027-06-01', '2027-12-01'].map(nextTaxDay)).toEqual([
    '2027-05-31',
    '2027-11-30',
    '2028-05-31',
  ]);
});

describe('the gain after inflation', () => {
  const gainOf = (purchaseDate: string | null, date: string, more = {}) =>
    realGainOf(
      propertySchema.parse({
        assetClass: 'property',
        name: 'Daire',
        kind: 'house',
        purchaseMinor: 1_000_000_00,
        purchaseDate,
        valuations: [{ date, valueMinor: 1_250_000_00 }],
        ...more,
      }),
      INDEX
    );
  const inLira = (minor = NaN) => Math.round(minor / 100);

  test('is a loss where prices rose %30,89 and the value %25', () => {
    const gain = gainOf('2024-12-20', '2025-12-01');
    expect(gain).toMatchObject({ from: '2024-12', to: '2025-12' });
    expect([gain.costMinor, gain.gainMinor].map(inLira)).toEqual([1_308_923, -58_923]);
  });

  test("runs to a sale, across the two bases, and is of the owner's share", () => {
    const sale = { date: '2026-09-03', valueMinor: 2_000_000_00 };
    const gain = gainOf('2025-09-01', '2025-10-01', { sale, share: { owned: 1, of: 10 } });
    expect(gain.gainMinor! / 100).toBeCloseTo(200_000 - 129_731.5, 0);
  });

  test('stops where the index does, and says which month it wanted', () => {
    const gain = gainOf('2025-10-01', '2027-01-05');
    expect(gain).toMatchObject({ to: '2026-10', valuedIn: '2027-01' });
    expect(inLira(gain.costMinor)).toBe(1_297_687);
  });

  test('carries a share bought later from its own month', () => {
    const shares = {
      share: { owned: 1, of: 2 },
      shareChanges: [{ date: '2025-12-15', share: { owned: 1, of: 1 } }],
    };
    expect(gainOf('2024-12-20', '2025-12-01', shares).gainMinor! / 100).toBeCloseTo(-58_923 / 2, 0);
  });

  test.each([
    [null, '2026-01-01', 'purchase'],
    ['2002-12-31', '2026-01-01', 'earlyIndex'],
    ['2003-01-01', '2026-01-01', undefined],
    ['2026-11-01', '2027-01-01', 'lateIndex'],
    ['2026-03-01', '2026-02-01', 'valuation'],
  ])('bought on %s and valued on %s lacks %s', (bought, valued, lacks) => {
    expect(gainOf(bought, valued).lacks).toBe(lacks);
  });
});

test('fault, valuation: coins are counted whole', () => {
  expect(parseQuantity('2,5', 'gold', 'quarter')).toEqual({ problem: 'notWhole' });
  expect(parseQuantity('2,0 adet', 'gold', 'quarter')).toEqual({ value: '2' });
  expect(parseQuantity('2,5', 'gold', 'carat22')).toEqual({ value: '2.5' });
});

test.each([
  ['7.500', '7500', '7.5'],
  ['₺7.000', '7000', '7'],
  [' 120.050 TL', '120050', '120.05'],
])('fault, valuation: a cost of "%s" is offered as %s and as %s', (typed, ...values) => {
  expect(parseUnitPrice(typed, 'TRY').problem).toBe('ambiguous');
  expect(Object.values(readingsOf(typed)).map(text => parseUnitPrice(text, 'TRY').value)).toEqual(
    values
  );
});
