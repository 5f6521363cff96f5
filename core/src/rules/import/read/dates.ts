import { addDays, dayAt, dayFrom } from '../../../calendar';
import { type Day, daySchema } from '../../../model';
import { foldText } from '../../../text';
import { countOf } from '../lists';
import type { Cell, DateOrder } from './types';

/** A date as written. Unless it is `fixed`, its day and month may be the other way round. */
export interface WrittenDate {
  day: number;
  month: number;
  year: number;
  fixed: boolean;
  dotted?: boolean;
}

const LONGEST_DATE = 48;
const MONTHS = (
  'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik ' +
  'january february march april may june july august september october november december'
).split(' ');
const WEEKDAY =
  /\b(pazartesi|sali|carsamba|persembe|cumartesi|cuma|pazar|pzt|sal|car|per|cum|cmt|paz|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)\b[.,]?/;

const TIME = String.raw`\.?(?:[t ,/-]{1,3}\d\d?[:.]\d\d[\d:.,]*(?: ?(?:[ap]m|oo|os))?(?: ?(z|utc|[+-]\d\d:?\d\d))?)?$`;
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})[./-](\d\d?)[./-](\d\d?)${TIME}`);
const YEAR_LAST = new RegExp(String.raw`^(\d\d?)([ ./-]) ?(\d\d?)\2 ?(\d{4}|\d\d)${TIME}`);
const DAY_AND_NAME = new RegExp(String.raw`^(\d\d?)[ ./-]*([a-z]{3,})[ .,/-]*(\d{4}|\d\d)${TIME}`);
const NAME_AND_DAY = /^([a-z]{3,})\.? (\d\d?),?/;

const fullYear = (year = '') => Number(year) + (year.length === 2 ? 2000 : 0);

function fixedDate(parts: readonly (string | undefined)[]): WrittenDate {
  const [year, month, day] = parts;
  return { year: fullYear(year), month: Number(month), day: Number(day), fixed: true };
}

function withMonthName(text: string) {
  const plain = text.replace(/(\d)(st|nd|rd|th)\b/, '$1').replace(NAME_AND_DAY, '$2 $1');
  const [, day, name, year] = DAY_AND_NAME.exec(plain) ?? [];
  const index = name ? MONTHS.findIndex(month => month.startsWith(name)) : -1;
  return index < 0 ? null : fixedDate([year, String((index % 12) + 1), day]);
}

/** `null` unless the whole cell has the shape of a date. The day need not exist. */
export function splitDate(cell: Cell): WrittenDate | null {
  if (typeof cell === 'number' || cell.length > LONGEST_DATE || !/\d\D+\d\d/.test(cell))
    return null;
  const text = foldText(cell).replace(WEEKDAY, '').trim();

  const iso = YEAR_FIRST.exec(text);
  if (iso) {
    // A time in UTC may fall on the next day here. Any other zone is the writer's own.
    const instant = /^(z|\+00:?00)$/.test(iso[4] ?? '') ? Date.parse(cell.toUpperCase()) : NaN;
    return fixedDate(Number.isNaN(instant) ? iso.slice(1) : dayAt(instant).split('-'));
  }
  const [, day, separator, month, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return withMonthName(text);
  return { ...fixedDate([year, month, day]), fixed: false, dotted: separator === '.' };
}

/** In a column of dates a bare number is one too: 20270305, or a spreadsheet's count of days. */
export function splitDateInColumn(cell: Cell): WrittenDate | null {
  const text = String(cell);
  const compact = /^(20\d\d)([01]\d)([0-3]\d)$/.exec(text);
  if (compact) return fixedDate(compact.slice(1));
  const serial = /^([3-6]\d{4})([.,]\d+)?$/.exec(text);
  return serial ? fixedDate(addDays('1899-12-30', Number(serial[1])).split('-')) : splitDate(cell);
}

function inOrder({ day, month, year, fixed }: WrittenDate, order: DateOrder) {
  return fixed || order === 'dayFirst' ? dayFrom(year, month, day) : dayFrom(year, day, month);
}

export function toDay(date: WrittenDate | null, order: DateOrder): Day | null {
  return date && (daySchema.safeParse(inOrder(date, order)).data ?? null);
}

function isSorted(dates: readonly WrittenDate[], order: DateOrder) {
  const days = dates.map(date => inOrder(date, order));
  return (
    days.every((day, index) => day >= (days[index - 1] ?? day)) ||
    days.every((day, index) => day <= (days[index - 1] ?? day))
  );
}

export const readsTwoWays = (date: WrittenDate | null): date is WrittenDate =>
  date !== null && !date.fixed && date.day !== date.month;

/** One order for a whole column. A running balance shows that the rows are in date order. */
export function chooseOrder(
  column: readonly (WrittenDate | null)[],
  hasBalance: boolean
): { order: DateOrder; sure: boolean } {
  const open = column.filter(readsTwoWays);
  const lead = countOf(open, date => date.day > 12) - countOf(open, date => date.month > 12);
  if (lead !== 0) return { order: lead > 0 ? 'dayFirst' : 'monthFirst', sure: true };
  // No country writes the month first with dots.
  if (open.every(date => date.dotted)) return { order: 'dayFirst', sure: true };

  const dates = column.filter(date => date !== null);
  const [byDay, byMonth] = [isSorted(dates, 'dayFirst'), isSorted(dates, 'monthFirst')];
  const sure = hasBalance && byDay !== byMonth;
  return { order: sure && byMonth ? 'monthFirst' : 'dayFirst', sure };
}
