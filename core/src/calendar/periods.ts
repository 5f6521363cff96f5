import type { Day, Period } from '../model/fields';
import { dayFrom, dayOfMonthOf, monthOf, yearOf } from './days';

export const periodOf = (day: Day): Period => day.slice(0, 7);
export const periodFrom = (year: number, month: number): Period =>
  periodOf(dayFrom(year, month, 1));

const monthNumber = (period: Period) => yearOf(period) * 12 + monthOf(period) - 1;

export function addMonths(period: Period, months: number): Period {
  const moved = monthNumber(period) + months;
  return periodFrom(Math.floor(moved / 12), (moved % 12) + 1);
}

/** Negative when `to` is the earlier month. */
export const monthsBetween = (from: Period, to: Period) => monthNumber(to) - monthNumber(from);

/** `count` months in order, starting with `first`. */
export const periodsFrom = (first: Period, count: number): Period[] =>
  Array.from({ length: count }, (_, index) => addMonths(first, index));

/** That day of the month, or the month's last where it is shorter. */
export const dayIn = (period: Period, dayOfMonth: number): Day =>
  dayFrom(
    yearOf(period),
    monthOf(period),
    Math.min(dayOfMonth, new Date(Date.UTC(yearOf(period), monthOf(period), 0)).getUTCDate())
  );

export const firstDayOf = (period: Period): Day => `${period}-01`;
export const lastDayOf = (period: Period): Day => dayIn(period, 31);

/** Months later on the anchor day: the 31st gives 28 February, and 31 March after it. */
export const addMonthsToDay = (day: Day, months: number, anchorDay = dayOfMonthOf(day)): Day =>
  dayIn(addMonths(periodOf(day), months), anchorDay);
