/** Reads single values out of a feed's answer. */
import { DateTime } from 'luxon';

export const isObject = (node: unknown): node is Record<string, unknown> =>
  typeof node === 'object' && node !== null;

/** Follows a path whose steps are parted by dots. */
export const at = (root: unknown, path: string) =>
  path
    .split('.')
    .filter(Boolean)
    .reduce((node, key) => (isObject(node) ? node[key] : undefined), root);

const NUMBERS = {
  '.': {
    pattern: /^(\d{1,20}|[1-9]\d{0,2}(,\d{3})+(?=\.))(\.\d{1,30})?(e[-+]?\d\d?)?$/i,
    grouping: ',',
  },
  ',': { pattern: /^(\d{1,20}|[1-9]\d{0,2}(\.\d{3})+)(,\d{1,30})?$/, grouping: '.' },
};

const SIGN = /^(?:[$€£₺]|TL)|(?:[$€£₺]|TL)$/;
const SIGNS: Record<string, string> = { $: 'USD', '€': 'EUR', '£': 'GBP', '₺': 'TRY', TL: 'TRY' };

/**
 * A number above zero, with a dot for its decimal mark, and the currency whose sign stood beside
 * it. Anything else gives nothing.
 */
export function numberFrom(value: unknown, decimalMark: keyof typeof NUMBERS) {
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  const { pattern, grouping } = NUMBERS[typeof value === 'number' ? '.' : decimalMark];
  const written = String(value).trim();
  const text = written.replace(SIGN, '').trim();
  const digits = text.replaceAll(grouping, '').replace(',', '.');
  const currency = SIGNS[SIGN.exec(written)?.[0] ?? ''];
  return pattern.test(text) && Number(digits) > 0 ? { digits, currency } : undefined;
}

function parseTime(text: string, zone: string, format?: string) {
  if (format) return DateTime.fromFormat(text, format, { zone });
  if (/^\d{10}$/.test(text)) return DateTime.fromSeconds(Number(text), { zone });
  if (/^\d{13}$/.test(text)) return DateTime.fromMillis(Number(text), { zone });
  return DateTime.fromISO(text.replace(' ', 'T'), { zone });
}

/** When a price held, and never later than `now`. A price dated by the day holds to that day's end. */
export function timeFrom(
  value: unknown,
  { timeZone, timeFormat }: { timeZone: string; timeFormat?: string },
  now: Date
) {
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  const text = String(value).trim();
  const time = parseTime(text, timeZone, timeFormat);
  const until = /:|\d{10}/.test(text) ? time : time.endOf('day');
  return until.isValid ? new Date(Math.min(until.toMillis(), now.getTime())) : undefined;
}
