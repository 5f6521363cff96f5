import {
  type Day,
  dayOfMonthOf,
  type Locale,
  NUMBER_WRITERS,
  type Period,
  periodOf,
} from '@evcek/core';

export function formatsIn(locale: Locale) {
  const months = new Intl.DateTimeFormat(locale, {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const month = (period: Period) => months.format(new Date(period));
  return {
    percent: NUMBER_WRITERS[locale].percent,
    month,
    day: (day: Day) => `${dayOfMonthOf(day)} ${month(periodOf(day))}`,
  };
}
