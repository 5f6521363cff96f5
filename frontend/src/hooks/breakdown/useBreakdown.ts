import {
  addMonths,
  addMonthsToDay,
  type Flow,
  lastDayOf,
  type Period,
  periodOf,
  periodsFrom,
  sumOf,
  totalsOf,
} from '@evcek/core';
import { useToday } from '../useDates';
import { useLive } from '../useLive';
import { useScope } from '../useScope';

export interface CategoryShare {
  categoryId: string;
  /** Below zero where refunds exceed spending. */
  amountMinor: number;
  /** The month before, or its same days while this one is in progress. */
  previousMinor: number;
}

/** A month's realised sums by category, largest first. */
export function useCategoryShares(period: Period, type: Flow) {
  const today = useToday();
  const filter = { scope: useScope().scope, type, status: 'realised' } as const;
  const inProgress = period === periodOf(today) && today < lastDayOf(period);
  const from = addMonths(period, -1);
  const to = inProgress ? addMonthsToDay(today, -1) : from;

  return useLive(['shares', filter, to], ['transaction', 'category'], async ({ ledger }) => {
    const sums = await ledger.categorySums({ ...filter, from: period, to: period });
    const before = await ledger.categorySums({ ...filter, from, to });
    const shares = sums
      .map(({ categoryId, amountMinor }): CategoryShare => {
        const previous = before.find(sum => sum.categoryId === categoryId);
        return { categoryId, amountMinor, previousMinor: previous?.amountMinor ?? 0 };
      })
      .sort((a, b) => b.amountMinor - a.amountMinor);
    return {
      shares,
      inProgress,
      totalMinor: sumOf(shares, share => share.amountMinor),
      /** What the shares are parts of. */
      wholeMinor: sumOf(shares, share => Math.max(0, share.amountMinor)),
    };
  });
}

/** The twelve months that end with `last`, newest first, with their total and their average. */
export function useTwelveMonths(last: Period) {
  const filter = {
    scope: useScope().scope,
    status: 'realised',
    from: addMonths(last, -11),
    to: last,
  } as const;
  return useLive(['twelveMonths', filter], ['transaction'], async ({ ledger }) => {
    const sums = await ledger.categorySums(filter);
    const months = periodsFrom(filter.from, 12)
      .reverse()
      .map(period => ({ period, totals: totalsOf(sums.filter(sum => sum.period === period)) }));
    const total = totalsOf(sums);
    const recorded = months.filter(({ totals }) => totals.count > 0).length;
    const perMonth = (type: Flow) => ({
      planned: 0,
      realised: Math.round(total[type].realised / recorded),
    });
    return {
      months,
      total,
      recorded,
      average: { ...total, income: perMonth('income'), expense: perMonth('expense') },
    };
  });
}
