import fc from 'fast-check';
import {
  MAX_AMOUNT_MINOR,
  parseAmount,
  NUMBER_WRITERS,
  writeDecimal,
  writeLira,
  writeTypedAmount,
} from '../src';
// Model-labelled cases.
import cases from './fixtures/amounts.json';

fc.configureGlobal({ seed: 1, numRuns: 1000 });
const amounts = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });

describe('reading an amount', () => {
  test.each(cases)('"$input"', ({ input, minor, error }) => {
    expect(parseAmount(input)).toEqual({ value: minor, problem: error });
  });

  test('reads back whatever the app writes, and the same in English form', () => {
    fc.assert(
      fc.property(amounts, minor => {
        const english = writeLira(minor).replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));
        for (const text of [writeLira(minor), writeTypedAmount(minor), english]) {
          expect(parseAmount(text)).toEqual({ value: minor });
        }
      })
    );
  });

  test('gives an amount within the limits or a problem, for any text', () => {
    const nearlyNumbers = fc.string({ unit: fc.constantFrom(...'0123456789.,. ₺-+') });
    fc.assert(
      fc.property(fc.oneof(nearlyNumbers, fc.string({ unit: 'binary' })), text => {
        const { value, problem } = parseAmount(text);
        return problem
          ? value === undefined
          : Number.isInteger(value) && value > 0 && value <= MAX_AMOUNT_MINOR;
      })
    );
  });
});

describe('writing', () => {
  test.each([
    [writeLira(123456), '₺1.234,56'],
    [writeLira(-123456), '-₺1.234,56'],
    [writeLira(-0), '₺0,00'],
    [writeLira(5, { signed: true }), '+₺0,05'],
    [writeLira(12345678901234567891n), '₺123.456.789.012.345.678,91'],
    [NUMBER_WRITERS.tr.compact(1_250_000), '₺12,5 bin'],
    [NUMBER_WRITERS.tr.compact(99_999_999), '₺1 Mn'],
    [NUMBER_WRITERS.tr.compact(-340_000_000_000), '-₺3,4 Mr'],
    [NUMBER_WRITERS.tr.percent(1, 8), '%12,5'],
    [NUMBER_WRITERS.tr.percent(-8, 1000), '-%0,8'],
    [NUMBER_WRITERS.tr.percent(-1, 1_000_000), '%0,0'],
    [NUMBER_WRITERS.tr.percent(5, 0), '%0,0'],
    [writeDecimal('0.00123456'), '0,00123456'],
    [writeDecimal('2500', 2), '2.500,00'],
  ])('%s', (written, expected) => expect(written).toBe(expected));
});

test('fault, language: counts, percents and compact amounts follow the language', () => {
  const written = Object.values(NUMBER_WRITERS).map(({ count, percent, compact }) => [
    count(1134),
    percent(576, 1000),
    percent(-1, 10, { places: 0 }),
    compact(65_000_000),
    compact(-125_000_000),
  ]);
  expect(written).toEqual([
    ['1.134', '%57,6', '-%10', '₺650 bin', '-₺1,3 Mn'],
    ['1,134', '57.6%', '-10%', '₺650K', '-₺1.3M'],
  ]);
});
