import { foldText } from '../../../text';
import { CURRENCY, currencyCode } from './currencies';
import type { Cell, DecimalMark } from './types';

/** An amount as written, before its column's decimal mark is known. */
export interface WrittenAmount {
  /** Kuruş without a sign under each mark, or `null` where that mark cannot be meant. */
  ',': number | null;
  '.': number | null;
  sign: '-' | '+' | '';
  currency?: string;
}

const LONGEST_AMOUNT = 40;
/** As Java prints a large number, and a spreadsheet one in a narrow column. */
const EXPONENT = /^-?\d\.\d+e[+-]?\d\d?$/i;
const PARTS = /^([^\d.,]*)(\d[\d.,' ]*\d|\d|[.,]\d+)(\D*)$/;
const AROUND = new RegExp(`^[-+() ]*(${CURRENCY})?[-+(). ]*(b|a|dr|cr)?\\)?$`);
const SPELLINGS = {
  ',': /^([1-9]\d{0,2}(?:[.' ]\d{3})+|\d*)(?:,(\d+))?$/,
  '.': /^([1-9]\d{0,2}(?:[,' ]\d{3})+|\d*)(?:\.(\d+))?$/,
};

function minorOf(digits: string, mark: DecimalMark) {
  const [, whole, fraction = ''] = SPELLINGS[mark].exec(digits) ?? [];
  if (whole === undefined) return null;
  const thousandths = Number(whole.replace(/\D/g, '') + fraction.padEnd(3, '0').slice(0, 3));
  return Math.round(thousandths / 10);
}

/** `null` unless the whole cell is an amount. A letter after it says debit (B) or credit (A). */
export function splitAmount(given: Cell): WrittenAmount | null {
  const cell = typeof given === 'string' && EXPONENT.test(given) ? Number(given) : given;
  if (typeof cell === 'number') {
    const minor = minorOf(Math.abs(cell).toFixed(3), '.');
    return { ',': minor, '.': minor, sign: cell < 0 ? '-' : '' };
  }
  if (cell.length > LONGEST_AMOUNT || !/\d/.test(cell)) return null;
  const [, before, digits, after] = PARTS.exec(foldText(cell).replace(/[‐-―−]/g, '-')) ?? [];
  const [around, currency, side] = (digits && AROUND.exec(`${before} ${after}`.trim())) || [];
  if (!digits || around === undefined) return null;

  const [comma, dot] = [minorOf(digits, ','), minorOf(digits, '.')];
  if (comma === null && dot === null) return null;
  const negative = side
    ? side === 'b' || side === 'dr'
    : /-|^\(.*\)/.test(around) && !/^\(\S+\)$/.test(around);
  return {
    ',': comma,
    '.': dot,
    sign: negative ? '-' : side || around.includes('+') ? '+' : '',
    currency: currency && currencyCode(currency),
  };
}

/** Signed kuruş. */
export function toMinor(amount: WrittenAmount | null | undefined, mark: DecimalMark) {
  const minor = amount?.[mark] ?? null;
  return minor && amount?.sign === '-' ? -minor : minor;
}

export const dependsOnMark = (amount: WrittenAmount | null) => amount?.[','] !== amount?.['.'];

/** The mark that most of a column's values need, if any needs one. */
export function markOf(column: readonly (WrittenAmount | null)[]): DecimalMark | undefined {
  let lead = 0;
  for (const amount of column)
    lead += Number(amount?.['.'] === null) - Number(amount?.[','] === null);
  return lead === 0 ? undefined : lead > 0 ? ',' : '.';
}

/** Money has two decimals, so 1.250 is more likely a thousand and more than one and a quarter. */
export const likelierMark = (amount: WrittenAmount | null | undefined): DecimalMark =>
  (amount?.['.'] ?? 0) > (amount?.[','] ?? 0) ? '.' : ',';
