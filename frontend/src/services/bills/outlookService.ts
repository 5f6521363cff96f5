import {
  type Bill,
  firstPeriodOf,
  type Flow,
  isInScope,
  LAST_DAY,
  lastDayOf,
  monthsBetween,
  type Period,
  periodOf,
  type ScopeFilter,
} from '@evcek/core';
import { CARD_TABLES, selectDueStatements } from '../cards/statements';
import { selectMainIds } from '../categories/categoryQueries';
import type { ServiceContext } from '../context';
import type { Sql } from '../database/sqlDriver';
import { foldArrears } from './arrears';
import { BILL_TABLES } from './billQueries';
import { selectEstimate } from './estimate';
import { billsOutlook, byDate, expectedOccurrence, matches, selectPlanned } from './expected';
import { lacksRow } from './templateService';
import type { CachedBills } from './watchBills';

/** The tables that the due payments are read from. */
export const DUE_TABLES = [...BILL_TABLES, ...CARD_TABLES];

/** What is still to come: due payments, expected income and the month-end estimate. */
export function createOutlookService({ database, clock }: ServiceContext, bills: CachedBills) {
  const outlookOf = async (sql: Sql, period: Period) =>
    billsOutlook(await bills(sql), clock.today(), period);

  /**
   * By date, so overdue first. The current month also has what is overdue from earlier ones, and
   * its payments run on into later ones.
   */
  async function dueLines(sql: Sql, type: Flow, period: Period, scope: ScopeFilter, limit: number) {
    const isCurrent = period === periodOf(clock.today());
    const monthEnd = lastDayOf(period);
    const through = isCurrent && type === 'expense' ? LAST_DAY : monthEnd;
    const filter = { scope, type, through, from: isCurrent ? undefined : period };
    const outlook = await outlookOf(sql, period);

    // A bill with no row shows beyond the month only if its reminder owes nothing sooner.
    const nextDue = new Map<Bill | undefined, Period>();
    for (const { bill, notAdded, period: month } of outlook.unpaid) {
      const isOwn = !notAdded && month >= (bill.reminder ? firstPeriodOf(bill.reminder) : '');
      if (isOwn && !nextDue.has(bill)) nextDue.set(bill, month);
    }
    const withNoRow = outlook.withNoRow.filter(
      item =>
        !item.occurrence?.notAdded &&
        matches(item, filter) &&
        (item.date <= monthEnd || nextDue.get(item.occurrence?.bill) === item.billPeriod)
    );
    const rows = await selectPlanned(sql, outlook, filter, limit);
    return foldArrears([...rows, ...withNoRow].sort(byDate), clock.today()).slice(0, limit);
  }

  return {
    /** Card statements are among them, though they never enter the estimate. */
    duePayments: (period: Period, scope: ScopeFilter, limit: number) =>
      database.read(async sql => {
        const today = clock.today();
        const ahead = monthsBetween(periodOf(today), period);
        const statements = (await selectDueStatements(sql, today, Math.max(0, ahead))).filter(
          one => isInScope(one, scope) && (ahead === 0 || periodOf(one.date) === period)
        );
        const lines = await dueLines(sql, 'expense', period, scope, limit);
        return [...lines, ...statements].sort(byDate).slice(0, limit);
      }),

    expectedIncome: (period: Period, scope: ScopeFilter, limit: number) =>
      database.read(sql => dueLines(sql, 'income', period, scope, limit)),

    /** The ids of the templates that a month expects and has no row for. */
    waitingTemplates: (period: Period, scope: ScopeFilter) =>
      database.read(async sql => {
        if (period < periodOf(clock.today())) return [];
        return (await outlookOf(sql, period)).unpaid
          .filter(one => one.period === period && lacksRow(one) && !one.paysItself)
          .flatMap(({ bill }) => (bill.template && isInScope(bill, scope) ? bill.id : []));
      }),

    /** What a new entry may be: what its month expects in its category, or a bill's oldest arrear. */
    awaited: (period: Period, categoryId: string) =>
      database.read(async sql => {
        const outlook = await outlookOf(sql, period);
        const mainIdOf = await selectMainIds(sql);
        const month = { from: period, through: lastDayOf(period) };
        const oldest = outlook.unpaid.filter(
          (one, index, all) => one.date < period && one.bill !== all[index - 1]?.bill
        );
        return [
          ...oldest.map(expectedOccurrence),
          ...(await selectPlanned(sql, outlook, month)),
          ...outlook.withNoRow.filter(item => matches(item, month)),
        ]
          .filter(item => item.categoryId && mainIdOf(item.categoryId) === mainIdOf(categoryId))
          .sort(byDate);
      }),

    /** `null` for a month that is over. */
    estimate: (period: Period, scope: ScopeFilter) =>
      database.read(async sql => {
        const today = clock.today();
        if (period < periodOf(today)) return null;
        return selectEstimate(sql, await outlookOf(sql, period), { period, scope, today });
      }),
  };
}
