import {
  type Day,
  dayAt,
  dayOfMonthOf,
  daysBetween,
  monthOf,
  type Period,
  timeAt,
  weekdayOf,
  yearOf,
} from '@evcek/core';
import type { TFunction } from 'i18next';
import { catalogues } from '.';

/** A due date further off than this is named by its date alone. */
const NEAR_DAYS = 30;
const NEIGHBOURS = ['calendar.yesterday', 'calendar.today', 'calendar.tomorrow'] as const;

/** A typed date may name its month in either language. */
export const MONTH_NAMES = Object.values(catalogues).flatMap(({ calendar }) =>
  calendar.months.split(' ')
);

/** Dates in words, from the catalogue alone, since Hermes lacks the parts of `Intl` that would do it. */
export function dateWords(t: TFunction, today: Day) {
  const nth = (names: string, number: number) => names.split(' ')[number - 1] ?? '';
  const monthName = (period: Period) => nth(t('calendar.months'), monthOf(period));
  const shortMonthName = (period: Period) => monthName(period).slice(0, 3);
  const otherYear = (day: Day) => (yearOf(day) === yearOf(today) ? '' : ` ${yearOf(day)}`);

  /** 5 Mar, with the year unless it is this one. */
  const short = (day: Day) => `${dayOfMonthOf(day)} ${shortMonthName(day)}${otherYear(day)}`;
  /** 5 Mart, Perşembe */
  const withWeekday = (day: Day) =>
    `${dayOfMonthOf(day)} ${monthName(day)}${otherYear(day)}, ${nth(t('calendar.weekdays'), weekdayOf(day))}`;

  function neighbour(day: Day) {
    const key = NEIGHBOURS[daysBetween(today, day) + 1];
    return key && t(key);
  }

  /** Bugün, Yarın, 5 gün kaldı, 3 gün gecikti. Nothing for a day that is far off. */
  function distance(day: Day): string | undefined {
    const count = daysBetween(today, day);
    if (Math.abs(count) > NEAR_DAYS) return undefined;
    if (count < 0) return t('calendar.daysLate', { count: -count });
    return neighbour(day) ?? t('calendar.daysLeft', { count });
  }

  return {
    monthName,
    short,
    withWeekday,
    distance,
    shortWeekdays: t('calendar.shortWeekdays').split(' '),
    /** Mart 2026 */
    month: (period: Period) => `${monthName(period)} ${yearOf(period)}`,
    /** Mar 2026 */
    shortMonth: (period: Period) => `${shortMonthName(period)} ${yearOf(period)}`,
    /** 5 Mart 2026 */
    long: (day: Day) => `${dayOfMonthOf(day)} ${monthName(day)} ${yearOf(day)}`,
    /** 05.03.2026 */
    numeric: (day: Day) => day.split('-').reverse().join('.'),
    /** Dün, Bugün, Yarın, or else 5 Mar. */
    relative: (day: Day): string => neighbour(day) ?? short(day),
    /** Dün, Bugün, Yarın, or else 5 Mart, Perşembe. */
    heading: (day: Day): string => neighbour(day) ?? withWeekday(day),
    /** 3 gün gecikti, Bugün, Yarın, or else 5 Mar. */
    due: (day: Day) => (day < today ? distance(day) : neighbour(day)) ?? short(day),
    /** 21:05, after the date unless that is today. */
    moment: (instant: number) =>
      dayAt(instant) === today ? timeAt(instant) : `${short(dayAt(instant))} ${timeAt(instant)}`,
  };
}
