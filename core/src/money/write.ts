import Big from 'big.js';
import type { Decimal, Locale } from '../model/fields';

/** Integer kuruş. A total that may pass 2^53 is a bigint. */
export type Minor = number | bigint;

export const MASKED_AMOUNT = '•••• ₺';
export const MASKED_QUANTITY = '••••';

const TURKISH = {
  grouping: '.',
  decimalMark: ',',
  compactUnits: ['', ' bin', ' Mn', ' Mr', ' Tn'],
  percent: (figure: string) => `%${figure}`,
};
type NumberStyle = typeof TURKISH;

const ENGLISH: NumberStyle = {
  grouping: ',',
  decimalMark: '.',
  compactUnits: ['', 'K', 'M', 'B', 'T'],
  percent: figure => `${figure}%`,
};

interface SignOption {
  /** Puts a plus before a figure above zero. */
  signed?: boolean;
}

const lira = (minor: Minor) => new Big(String(minor)).div(100);
const signOf = (value: Big, signed = false) =>
  value.lt(0) ? '-' : signed && value.gt(0) ? '+' : '';

/** With no sign. With no `places`, it keeps those that the value has. */
function digits(value: Big, places?: number, { grouping, decimalMark } = TURKISH): string {
  const [whole = '', decimals] = value.abs().toFixed(places).split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, grouping) + (decimals ? decimalMark + decimals : '');
}

/** ₺1.234,56 and -₺1.234,56; never -₺0,00. In English too, so that it reads as it is typed. */
export function writeLira(minor: Minor, { signed }: SignOption = {}): string {
  const value = lira(minor);
  return `${signOf(value, signed)}₺${digits(value, 2)}`;
}

/** An amount as a form's field holds it, which `parseAmount` reads back: 1.250 or 1.019,99. */
export const writeTypedAmount = (minor: number) => digits(lira(minor), minor % 100 === 0 ? 0 : 2);

/** A quantity or a unit price with all its places, and at least `minPlaces`: 12,5 or 42,00. */
export function writeDecimal(decimal: Decimal, minPlaces = 0): string {
  const value = new Big(decimal);
  return signOf(value) + digits(value, value.round(minPlaces).eq(value) ? minPlaces : undefined);
}

const writersIn = (style: NumberStyle) => ({
  /** 1.134, or 1,134. */
  count: (count: number) => signOf(new Big(count)) + digits(new Big(count), undefined, style),

  /** `part` as a percent of `whole`: %12,5 and -%0,8, or 12.5%. Any part of nothing is %0. */
  percent: (
    part: Minor | Decimal,
    whole: Minor | Decimal,
    { signed, places = 1 }: SignOption & { places?: number } = {}
  ) => {
    const divisor = new Big(String(whole));
    const percent = divisor.eq(0)
      ? divisor
      : new Big(String(part)).times(100).div(divisor).round(places);
    return signOf(percent, signed) + style.percent(digits(percent, places, style));
  },

  /** For chart axes: ₺12,5 bin, ₺1,2 Mn and ₺3,4 Mr, or ₺12.5K, ₺1.2M and ₺3.4B. */
  compact: (minor: Minor, places = 1) => {
    const { compactUnits } = style;
    let value = lira(minor);
    let unit = 0;
    for (; value.round(places).abs().gte(1000) && unit < compactUnits.length - 1; unit += 1) {
      value = value.div(1000);
    }
    const rounded = value.round(places);
    return `${signOf(rounded)}₺${digits(rounded, undefined, style)}${compactUnits[unit] ?? ''}`;
  },
});

/** The numbers whose form follows the language. */
export const NUMBER_WRITERS = { tr: writersIn(TURKISH), en: writersIn(ENGLISH) } satisfies Record<
  Locale,
  unknown
>;
