import { DateTime } from 'luxon';
import type { Day, Moment } from '../model/fields';

const twoDigits = (value: number) => String(value).padStart(2, '0');

export const dayFrom = (year: number, month: number, dayOfMonth: number): Day =>
  `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;

/** The device's calendar day at an instant. */
export function dayAt(instant: number | Date): Day {
  const local = new Date(instant);
  return dayFrom(local.getFullYear(), local.getMonth() + 1, local.getDate());
}

/** The device's time of day at an instant, on a 24-hour clock: 21:05. */
export function timeAt(instant: number | Date): string {
  const local = new Date(instant);
  return `${twoDigits(local.getHours())}:${twoDigits(local.getMinutes())}`;
}

/** What the device's calendar and clock show at an instant. */
export const momentAt = (instant: number): Moment =>
  new Date(instant - new Date(instant).getTimezoneOffset() * 60_000).toISOString().slice(0, -1);

export const endOf = (day: Day): Moment => `${day}T23:59:59.999`;

export const yearOf = (dayOrPeriod: string) => Number(dayOrPeriod.slice(0, 4));
export const monthOf = (dayOrPeriod: string) => Number(dayOrPeriod.slice(5, 7));
export const dayOfMonthOf = (day: Day) => Number(day.slice(8, 10));

/** The instant at which the device's clock shows `hour` on a day. */
export const localTimeOn = (day: Day, hour: number) =>
  new Date(yearOf(day), monthOf(day) - 1, dayOfMonthOf(day), hour);

/** `Date.parse` reads a day as midnight in UTC, where every day is this long. */
const DAY_MS = 86_400_000;

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Monday is 1 and Sunday is 7. A fixed zone and locale keep luxon away from `Intl`. */
export const weekdayOf = (day: Day): number =>
  DateTime.fromISO(day, { zone: 'utc', locale: 'en-US' }).weekday;
