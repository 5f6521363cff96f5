import type { Day } from '../../../model';

const DAY_MS = 86_400_000;

/** A row typed by hand is this many days from the bank's date at most. */
export const TYPED_DAYS = 7;
/** A bill or an instalment may be paid this far from its date. */
export const DUE_DAYS = 20;

/** Plain arithmetic, since matching compares far more days than `daysBetween` is made for. */
export const dayNumber = (day: Day) => Date.parse(day) / DAY_MS;

export const daysApart = (a: { date: Day }, b: { date: Day }) =>
  Math.abs(dayNumber(a.date) - dayNumber(b.date));

/** Every day from `before` days before any of these to `after` days after it. */
export function daysAround(days: Iterable<Day>, before: number, after = before): Day[] {
  const numbers = new Set<number>();
  for (const day of new Set(days))
    for (let offset = -before, at = dayNumber(day); offset <= after; offset++)
      numbers.add(at + offset);
  return Array.from(numbers, number => new Date(number * DAY_MS).toISOString().slice(0, 10));
}
