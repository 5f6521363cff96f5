import Big from 'big.js';
import {
  type Area,
  areaSchema,
  type Decimal,
  MAX_SHARE_PARTS,
  type PositionClass,
  type Share,
  WHOLE_SHARE,
} from '../../model';
import type { AmountProblem } from '../../money';
import { splitTypedNumber } from '../../money/typedNumber';
import type { Reading } from '../../reading';
import { foldText } from '../../text';

type DecimalProblem = Exclude<AmountProblem, 'foreignCurrency'>;
type DecimalReading = Reading<Decimal, DecimalProblem>;

/** Units are matched in folded text. */
const COUNT_UNITS = ['adet', 'tane', 'lot', 'pay'];
const WEIGHT_UNITS = ['gram', 'gr', 'g'];
const AREA_UNITS = { m2: ['m2', 'm²', 'metrekare'], donum: ['donum', 'dekar'] };
const CURRENCY_MARKS: Partial<Record<string, string[]>> = {
  TRY: ['₺', 'tl'],
  USD: ['$'],
  EUR: ['€'],
  GBP: ['£'],
};

const marksOf = (code: string) => [foldText(code), ...(CURRENCY_MARKS[code.toUpperCase()] ?? [])];

function withoutUnit(typed: string, units: readonly string[]) {
  const text = foldText(typed);
  // A ticker may be all digits, and must not be cut off a number.
  for (const unit of units.filter(one => /^\D/.test(one))) {
    if (text.endsWith(unit)) return text.slice(0, -unit.length).trim();
    if (text.startsWith(unit)) return text.slice(unit.length).trim();
  }
  return text;
}

/** Zero or more. A lone comma is the decimal mark, and "2.500" is 2500 only where `dotGroups`. */
function readDecimal(text: string, dotGroups: boolean): DecimalReading {
  if (text === '') return { problem: 'empty' };
  if (/^[-−] ?\d/.test(text)) return { problem: 'notPositive' };
  const { value: number, problem } = splitTypedNumber(text);
  if (problem) return { problem };

  const { whole, decimals, doubtfulMark } = number;
  if (doubtfulMark === '.' && !dotGroups) return { problem: 'ambiguous' };
  const value = new Big(doubtfulMark === '.' ? whole + decimals : `0${whole}.${decimals}0`);
  if (value.gte('1e10')) return { problem: 'tooLarge' };
  return value.round(8).eq(value) ? { value: value.toFixed() } : { problem: 'tooManyDecimals' };
}

function readPositive(text: string, dotGroups: boolean): DecimalReading {
  const reading = readDecimal(text, dotGroups);
  return reading.value === '0' ? { problem: 'notPositive' } : reading;
}

/** Whether a quantity is in grams, rather than a count. */
export const isWeighed = (assetClass: PositionClass, symbol: string) =>
  assetClass === 'gold' && symbol.startsWith('carat');

/** Grams and crypto are often held to three places, so there "2.500" could be either reading. */
export function parseQuantity(
  typed: string,
  assetClass: PositionClass,
  symbol: string
): Reading<Decimal, DecimalProblem | 'notWhole'> {
  if (isWeighed(assetClass, symbol)) return readPositive(withoutUnit(typed, WEIGHT_UNITS), false);
  const units = [...COUNT_UNITS, ...marksOf(symbol)];
  const reading = readPositive(withoutUnit(typed, units), assetClass !== 'crypto');
  return assetClass === 'gold' && reading.value?.includes('.') ? { problem: 'notWhole' } : reading;
}

/** The two things that an ambiguous "7.500" can mean, each written so that it reads one way. */
export const readingsOf = (typed: string) => ({
  grouped: typed.replace(/\.(\d{3})/, '$1').trim(),
  decimal: typed.replace(/\.(\d{3})/, (_, places) => `,${places}`.replace(/,?0+$/, '')).trim(),
});

export const parseUnitPrice = (typed: string, currency: string) =>
  readPositive(withoutUnit(typed, marksOf(currency)), false);

/** A unit written in the text wins over the chosen one. */
export function parseArea(typed: string, chosen: Area['unit']): Reading<Area, DecimalProblem> {
  const isWritten = (unit: Area['unit']) =>
    withoutUnit(typed, AREA_UNITS[unit]) !== foldText(typed);
  const unit = areaSchema.shape.unit.options.find(isWritten) ?? chosen;
  const { value: size, problem } = readPositive(
    withoutUnit(typed, AREA_UNITS[unit]),
    unit === 'm2'
  );
  return problem ? { problem } : { value: { size, unit } };
}

/** A signed percent: "%12,5", "-5" or "-%5". With no sign typed, it goes the chosen way. */
export function parsePercent(typed: string, direction: 'rise' | 'fall'): DecimalReading {
  const [, sign, digits = ''] = /^([-−+]?) ?(.*)$/.exec(withoutUnit(typed, ['%'])) ?? [];
  const { value, problem } = readDecimal(withoutUnit(digits, ['%']), false);
  if (problem) return { problem };
  const falls = sign ? sign !== '+' : direction === 'fall';
  return { value: falls ? `-${value}` : value };
}

function readWhole(text: string) {
  const { value } = readDecimal(text.trim(), true);
  const digits = /^\d+$/.test(text.trim()) ? text : value;
  return Number.isInteger(Number(digits)) ? Number(digits) : undefined;
}

/** "3/16". An empty field, "1" and the title deed's "tam" are the whole property. */
export function parseShare(
  typed: string
): Reading<Share, 'notAFraction' | 'outOfRange' | 'tooLarge'> {
  const text = withoutUnit(typed.normalize('NFKC'), ['hisse']);
  if (['', '1', 'tam'].includes(text)) return { value: WHOLE_SHARE };
  const parts = text.split(/[/⁄]/, 3);
  const [owned, of] = parts.map(readWhole);
  if (parts.length > 2 || owned === undefined || of === undefined)
    return { problem: 'notAFraction' };
  if (owned === 0 || owned > of) return { problem: 'outOfRange' };
  return of > MAX_SHARE_PARTS ? { problem: 'tooLarge' } : { value: { owned, of } };
}

/** A decimal as a form's field holds it. With no grouping, every parser here reads it back. */
export const writeTypedDecimal = (decimal: Decimal | null = null) =>
  decimal?.replace('.', ',') ?? '';
