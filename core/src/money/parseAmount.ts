import { MAX_AMOUNT_MINOR } from '../model/fields';
import type { Reading } from '../reading';
import { splitTypedNumber } from './typedNumber';

export type AmountProblem =
  | 'empty'
  | 'foreignCurrency'
  | 'notANumber'
  | 'badGrouping'
  | 'ambiguous'
  | 'tooManyDecimals'
  | 'notPositive'
  | 'tooLarge';

/** Unicode's currency signs but ₺ (U+20BA), and the three codes that people type. */
const FOREIGN = /[$¢-¥֏؋৳฿៛\u20a0-\u20b9\u20bb-\u20cf﷼＄￠￡￥￦]|usd|eur|gbp/i;
const LEADING_LIRA = /^([-−+]?) *(?:₺|tl|try) */i;
const TRAILING_LIRA = /(?:₺|tl|try)$/i;
const SIGN = /^[-−+] */;

const withoutLiraMark = (text: string) =>
  LEADING_LIRA.test(text)
    ? text.replace(LEADING_LIRA, '$1')
    : text.replace(TRAILING_LIRA, '').trimEnd();

function readLira(typed: string, leastMinor: number): Reading<number, AmountProblem> {
  const text = withoutLiraMark(typed.replace(/[\u00a0\u202f]/g, ' ').trim());
  if (text === '') return { problem: 'empty' };
  if (FOREIGN.test(text)) return { problem: 'foreignCurrency' };

  const { value: number, problem } = splitTypedNumber(text.replace(SIGN, ''));
  if (problem === 'notANumber') return { problem };
  const negative = /^[-−]/.test(text);
  if (negative && leastMinor >= 0) return { problem: 'notPositive' };
  if (problem) return { problem };

  const { whole, decimals, doubtfulMark } = number;
  if (doubtfulMark === ',') return { problem: 'ambiguous' };
  if (!doubtfulMark && decimals.length > 2) return { problem: 'tooManyDecimals' };

  const minor = Number(doubtfulMark ? `${whole}${decimals}00` : whole + decimals.padEnd(2, '0'));
  if (minor < leastMinor) return { problem: 'notPositive' };
  if (minor > MAX_AMOUNT_MINOR) return { problem: 'tooLarge' };
  return { value: negative && minor > 0 ? -minor : minor };
}

/** Reads a typed or pasted lira amount as kuruş. Nothing is rounded and nothing is guessed. */
export const parseAmount = (typed: string) => readLira(typed, 1);

/** The same for a debt, which may be zero. */
export const parseDebt = (typed: string) => readLira(typed, 0);

/** The same for what someone has, which may also be below zero. */
export const parseSignedAmount = (typed: string) => readLira(typed, -MAX_AMOUNT_MINOR);
