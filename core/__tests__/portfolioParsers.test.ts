import fc from 'fast-check';
import {
  decimalSchema,
  parseArea,
  parsePercent,
  parseQuantity,
  parseShare,
  parseUnitPrice,
  writeShare,
  writeTypedDecimal,
} from '../src';

fc.configureGlobal({ seed: 1, numRuns: 1000 });

const outcome = ({ value, problem }: { value?: unknown; problem?: string }) => problem ?? value;

test.each([
  ['2.500', 'fx', 'USD', '2500'],
  ['2.500', 'stock', 'THYAO', '2500'],
  ['250.000', 'fund', 'Fon', '250000'],
  ['2.500', 'gold', 'carat22', 'ambiguous'],
  ['2.500', 'crypto', 'BTC', 'ambiguous'],
  ['1,234', 'gold', 'carat24', '1.234'],
  ['0.125', 'crypto', 'BTC', '0.125'],
  [',5', 'gold', 'carat24', '0.5'],
  ['1.234.567,5', 'crypto', 'DOGE', '1234567.5'],
  ['1,234.5', 'fx', 'USD', '1234.5'],
  ['\u00a02\u202f500 ', 'fx', 'USD', '2500'],
  ['12,5 gr', 'gold', 'carat22', '12.5'],
  ['12 ADET', 'gold', 'quarter', '12'],
  ['12 gr', 'gold', 'quarter', 'notANumber'],
  ['$100', 'fx', 'USD', '100'],
  ['100 €', 'fx', 'USD', 'notANumber'],
  ['0,5 btc', 'crypto', 'BTC', '0.5'],
  ['17203', 'stock', '7203', '17203'],
  ['0,000000001', 'crypto', 'BTC', 'tooManyDecimals'],
  ['0,500000000', 'crypto', 'BTC', '0.5'],
  ['10000000000', 'fx', 'USD', 'tooLarge'],
  ['1e5', 'fx', 'USD', 'notANumber'],
  ['-5', 'fx', 'USD', 'notPositive'],
  ['0,0', 'fx', 'USD', 'notPositive'],
  ['1.23.4', 'fx', 'USD', 'badGrouping'],
  [' ', 'fx', 'USD', 'empty'],
] as const)('the quantity "%s" of %s %s is %s', (text, assetClass, symbol, expected) => {
  expect(outcome(parseQuantity(text, assetClass, symbol))).toBe(expected);
});

test.each([
  ['0,124563', '0.124563'],
  ['₺2.850,00', '2850'],
  ['42 TL', '42'],
  ['2.850', 'ambiguous'],
  ['$42', 'notANumber'],
])('the lira price "%s" is %s', (text, expected) => {
  expect(outcome(parseUnitPrice(text, 'TRY'))).toBe(expected);
});

test.each([
  ['1.250', 'm2', { size: '1250', unit: 'm2' }],
  ['14.250,75 m²', 'donum', { size: '14250.75', unit: 'm2' }],
  ['120m2', 'm2', { size: '120', unit: 'm2' }],
  ['2,5 DÖNÜM', 'm2', { size: '2.5', unit: 'donum' }],
  ['2.500', 'donum', 'ambiguous'],
] as const)('the area "%s", with %s chosen', (text, unit, expected) => {
  expect(outcome(parseArea(text, unit))).toEqual(expected);
});

test.each([
  ['%12,5', 'rise', '12.5'],
  ['12.5 %', 'fall', '-12.5'],
  ['-%5', 'rise', '-5'],
  ['%−5', 'fall', '-5'],
  ['+5', 'fall', '5'],
  ['0', 'rise', '0'],
  ['beş', 'rise', 'notANumber'],
] as const)('the percent "%s" as a %s is %s', (text, direction, expected) => {
  expect(outcome(parsePercent(text, direction))).toBe(expected);
});

test.each([
  ['', '1/1'],
  ['TAM', '1/1'],
  [' 3 / 16 ', '3/16'],
  ['½', '1/2'],
  ['1/4 hisse', '1/4'],
  ['125/2.400', '125/2400'],
  ['50', 'notAFraction'],
  ['%50', 'notAFraction'],
  ['1,5/3', 'notAFraction'],
  ['1/', 'notAFraction'],
  ['1/2/3', 'notAFraction'],
  ['0/2', 'outOfRange'],
  ['1/0', 'outOfRange'],
  ['16/3', 'outOfRange'],
  ['1/1000000000000', 'tooLarge'],
])('the share "%s" is %s', (text, expected) => {
  const { value, problem } = parseShare(text);
  expect(problem ?? writeShare(value)).toBe(expected);
});

test('any decimal survives a trip through a form', () => {
  const decimals = fc
    .tuple(fc.bigInt(1n, 10n ** 10n - 1n), fc.integer({ min: 0, max: 8 }))
    .map(([digits, places]) => String(digits * 10n ** BigInt(8 - places)).padStart(9, '0'))
    .map(text => `${text.slice(0, -8)}.${text.slice(-8)}`.replace(/\.?0{0,8}$/, ''));
  fc.assert(
    fc.property(decimals, fc.constantFrom('fx', 'crypto'), (decimal, assetClass) => {
      expect(parseQuantity(writeTypedDecimal(decimal), assetClass, 'X').value).toBe(decimal);
    })
  );
});

test('any text gives a problem, or a value that can be stored', () => {
  const nearlyNumbers = fc.string({
    unit: fc.constantFrom(...'0019., -%/e'.split('')),
    maxLength: 24,
  });
  fc.assert(
    fc.property(fc.oneof(nearlyNumbers, fc.string({ unit: 'binary' })), text => {
      const { owned, of } = parseShare(text).value ?? { owned: 1, of: 1 };
      expect(Number.isSafeInteger(of) && owned >= 1 && owned <= of).toBe(true);
      expect(Number(parsePercent(text, 'fall').value ?? 0)).not.toBeNaN();
      expect(decimalSchema.safeParse(parseQuantity(text, 'fx', 'USD').value ?? '1').success).toBe(
        true
      );
    })
  );
});
