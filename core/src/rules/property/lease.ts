import { addMonths, addMonthsToDay, periodOf, yearOf } from '../../calendar';
import type { Day, Period } from '../../model';
import { averageRateIn, type PriceIndex } from './priceIndex';

/** The categories of a bill that can be a lease: rent received, and rent paid. */
export const isRent = (categoryId: string | null) =>
  categoryId === 'rentalIncome' || categoryId === 'rent';

/** The last anniversary that has passed or is at most a month away, and the one after it. */
export function anniversariesOf(leaseStart: Day, today: Day) {
  const after = (months: number) => addMonthsToDay(leaseStart, months);
  let years = Math.max(0, yearOf(today) - yearOf(leaseStart) + 1);
  while (years > 0 && after(years * 12 - 1) > today) years -= 1;
  return { current: years > 0 ? after(years * 12) : null, next: after((years + 1) * 12) };
}

/** The anniversary to offer a new rent for. The offer stays until the user answers it. */
export function renewalDue(leaseStart: Day, renewed: Period | undefined, today: Day): Day | null {
  const { current } = anniversariesOf(leaseStart, today);
  return current && periodOf(current) > (renewed ?? '') ? current : null;
}

/**
 * The most that a rent renewed in `renewal` may rise: the twelve-month rate of the month before.
 * Where the index lacks that month, it gives the latest rate and is not `exact`.
 */
export function rentCapFor(index: PriceIndex, renewal: Period) {
  const needed = addMonths(renewal, -1);
  const period = needed < index.last ? needed : index.last;
  return { needed, period, exact: period === needed, percent: averageRateIn(index, period) ?? '0' };
}

export type RentCap = ReturnType<typeof rentCapFor>;
