import { MASKED_AMOUNT } from '../../money';
import { LETTERS } from './mentions';

const WORD_START = `(?<![${LETTERS}])`;
const WORD_END = `(?![${LETTERS}])`;

const SCALE = 'b[iİ]n|m[iİ]lyon|m[iİ]lyar|trilyon|hundred|thousand|million|billion|trillion';
const NUMERAL =
  `${SCALE}|bir|[iİ]ki|[üu][çc]|d[öo]rt|be[şs]|alt[ıi]|yedi|sekiz|dokuz|on|yirmi|otuz|k[ıi]rk|elli|` +
  'altm[ıi][şs]|yetmi[şs]|seksen|doksan|y[üu]z|bu[çc]uk|yar[ıi]m|one|two|three|four|five|six|seven|' +
  'eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|' +
  '(?:twen|thir|for|fif|six|seven|eigh|nine)ty';
const CODE = '[₺$€£]|TL|TRY|USD|EUR';
const CURRENCY = `(?:(?:${CODE})${WORD_END}|(?:t[üu]rk(?:ish)? )?(?:lira|dol+ar|euro|avro|kuru[şs])[${LETTERS}]*)`;
const DIGITS = '\\d+(?:[.,]\\d+|[ \\u00a0\\u202f]\\d{3}(?!\\d))*';
const NUMERALS = `(?:(?:${NUMERAL})[ -]?){0,12}`;

const MONTH =
  'Ocak|Şubat|Mart|Nisan|Mayıs|Haziran|Temmuz|Ağustos|Eylül|Ekim|Kasım|Aralık|' +
  'January|February|March|April|May|June|July|August|September|October|November|December';

/** Numbers that are plainly not money: a date, a percent, a short span of time, a list's numbering. */
const HARMLESS = [
  `(?:[1-3]?\\d )?${WORD_START}(?:${MONTH}) 20[2-9]\\d(?![.,]?\\d|[ \\u00a0\\u202f]?(?:\\d|${CURRENCY}))`,
  `(?:%|y[üu]zde )${DIGITS}`,
  `${DIGITS}(?:%| percent)`,
  `\\d{1,2}(?:[-–]\\d{1,2})?[ -](?:ay(?:[dl][aıi][a-z]*|[aıi]n?)?|(?:g[üu]n|hafta|y[ıi]l)[${LETTERS}]*|(?:day|week|month|year)s?)${WORD_END}`,
  '^\\d[.)] ',
].join('|');

const AMOUNT = [
  `(?:(?<![${LETTERS}\\d])[-−+])?(?:${WORD_START}(?:${CODE})\\s?-?)?${DIGITS}(?:\\s?(?:${SCALE}|mn|mr|tn|bn|k|m)${WORD_END})*(?:\\s?${CURRENCY})?`,
  `${WORD_START}${NUMERALS}(?:(?:${NUMERAL}) ?${CURRENCY}|(?:${SCALE})${WORD_END}(?: (?:${NUMERAL})${WORD_END})*)`,
].join('|');

const NUMBER = new RegExp(`(${HARMLESS})|${AMOUNT}`, 'gim');

/**
 * Masks the amounts in free text. A person or a model may write one in any way, even bare or in
 * words, so every number is taken for an amount unless it plainly is not.
 */
export const maskAmounts = (text: string) =>
  text.replace(NUMBER, (_, harmless?: string) => harmless ?? MASKED_AMOUNT);
