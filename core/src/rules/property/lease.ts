import { addMonths, addMonthsToDay, dayIn, periodOf, yearOf } from '../../calendar';
import type { Day, Period } from '../../model';
import { type Bill, dueDateIn } from '../bills/bill';
import { averageRateIn, type PriceIndex } from './priceIndex';

/** Rent received or paid can have a lease. One that has it keeps it under any category. */
export const canBeLease = ({ categoryId, repeat, leaseStart }: Bill) =>
  leaseStart !== undefined ||
  (repeat !== 'none' && (categoryId === 'rentalIncome' || categoryId === 'rent'));

/** Whether a bill repeats, and will fall due again after a day. */
export const isRunning = (bill: Bill, day: Day) =>
  bill.repeat !== 'none' && (!bill.lastPeriod || dueDateIn(bill, bill.lastPeriod) > day);

/** The last month in which a bill's day is not after `day`. */
export const lastPeriodBy = (bill: Bill, day: Day): Period =>
  addMonths(periodOf(day), dueDateIn(bill, periodOf(day)) <= day ? 0 : -1);

/** The first rent day that is in or after a month, and not before the lease starts. */
export function firstRentDay(leaseStart: Day, dayOfMonth: number, from: Period): Day {
  const month = periodOf(leaseStart) > from ? periodOf(leaseStart) : from;
  const day = dayIn(month, dayOfMonth);
  return day >= leaseStart ? day : dayIn(addMonths(month, 1), dayOfMonth);
}

/** The last anniversary that has passed or is at most a month away, and the one after it. */
export function anniversariesOf(leaseStart: Day, today: Day) {
  const after = (months: number) => addMonthsToDay(leaseStart, months);
  let years = Math.max(0, yearOf(today) - yearOf(leaseStart) + 1);
  while (years > 0 && after(years * 12 - 1) > today) years -= 1;
  return { current: years > 0 ? after(years * 12) : null, next: after((years + 1) * 12) };
}

/** The month of the last renewal that a rent typed today must already include. */
export function renewalsPassed(leaseStart: Day, today: Day): Period | undefined {
  const { current } = anniversariesOf(leaseStart, today);
  return current && periodOf(current) < periodOf(today) ? periodOf(current) : undefined;
}

/** The anniversary to offer a new rent for. The offer stays until the user answers it. */
export function renewalDue(
  { leaseStart, leaseRenewed = '' }: Pick<Bill, 'leaseStart' | 'leaseRenewed'>,
  today: Day
): Day | null {
  const current = leaseStart && anniversariesOf(leaseStart, today).current;
  return current && periodOf(current) > leaseRenewed ? current : null;
}

/**
 * The most that a rent renewed in a month may rise: the twelve-month rate of the month before.
 * Where the index lacks that month, it gives the latest rate and is not `exact`.
 */
export function rentCapFor(index: PriceIndex, renewal: Period) {
  const needed = addMonths(renewal, -1);
  const period = needed < index.last ? needed : index.last;
  return { needed, period, exact: period === needed, percent: averageRateIn(index, period) ?? '0' };
}

export type RentCap = ReturnType<typeof rentCapFor>;

/** Property tax is paid in two halves, by the end of May and of November. */
export const nextTaxDay = (today: Day): Day =>
  [`${yearOf(today)}-05-31`, `${yearOf(today)}-11-30`].find(day => day >= today) ??
  `${yearOf(today) + 1}-05-31`;
