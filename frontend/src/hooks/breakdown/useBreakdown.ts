import { addMonths, type Flow, type Period, periodsFrom, sumOf, totalsOf } from '@evcek/core';
import { useLive } from '../useLive';
import { useScope } from '../useScope';

export interface CategoryShare {
  categoryId: string;
  amountMinor: number;
  /** The month before. */
  previousMinor: number;
}

/** A month's realised sums by category, largest first. */
export function useCategoryShares(period: Period, type: Flow) {
  const filter = {
    scope: useScope().scope,
    type,
    status: 'realised',
    from: addMonths(period, -1),
    to: period,
  } as const;
  return useLive(['shares', filter], ['transaction'], async ({ ledger }) => {
    const sums = await ledger.categorySums(filter);
    const shares = sums
      .filter(sum => sum.period === period)
      .map(({ categoryId, amountMinor }): CategoryShare => {
        const previous = sums.find(sum => sum.period !== period && sum.categoryId === categoryId);
        return { categoryId, amountMinor, previousMinor: previous?.amountMinor ?? 0 };
      })
      .sort((a, b) => b.amountMinor - a.amountMinor);
    return { shares, totalMinor: sumOf(shares, share => share.amountMinor) };
  });
}

/** The twelve months that end with `last`, newest first. */
export function useTwelveMonths(last: Period) {
  const filter = {
    scope: useScope().scope,
    status: 'realised',
    from: addMonths(last, -11),
    to: last,
  } as const;
  return useLive(['twelveMonths', filter], ['transaction'], async ({ ledger }) => {
    const sums = await ledger.categorySums(filter);
    return periodsFrom(filter.from, 12)
      .reverse()
      .map(period => ({ period, totals: totalsOf(sums.filter(sum => sum.period === period)) }));
  });
}
