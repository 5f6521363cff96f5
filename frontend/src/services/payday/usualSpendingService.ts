import {
  dayIn,
  dayOfMonthOf,
  lastDayOf,
  type Period,
  periodOf,
  type ScopeFilter,
  usualSpendingOf,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { selectRecordedMonths, selectSpentAfter } from './paydayQueries';

export interface UsualSpending {
  amountMinor: number;
  /** What it is the median of, the latest month first. */
  months: { period: Period; amountMinor: number }[];
}

export function createUsualSpendingService({ database, clock }: ServiceContext) {
  return {
    /** What the rest of a month usually costs. `null` for a past month, or with no full month. */
    ahead: (shown: Period, scope: ScopeFilter) =>
      database.read(async (sql): Promise<UsualSpending | null> => {
        const today = clock.today();
        const current = periodOf(today);
        if (shown < current) return null;
        const day = today === lastDayOf(current) ? 31 : dayOfMonthOf(today);
        const months: UsualSpending['months'] = [];
        for (const period of await selectRecordedMonths(sql, current, scope)) {
          // A month that has not begun has all its days ahead.
          const after = shown === current ? dayIn(period, day) : period;
          months.push({ period, amountMinor: await selectSpentAfter(sql, after, period, scope) });
        }
        const amountMinor = usualSpendingOf(months.map(month => month.amountMinor));
        return amountMinor === null ? null : { amountMinor, months };
      }),
  };
}
