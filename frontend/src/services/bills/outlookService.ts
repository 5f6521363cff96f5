import {
  addMonths,
  comparePlain,
  type Day,
  derivedIds,
  isInScope,
  lastDayOf,
  type Period,
  periodOf,
  remainingOf,
  rowFromTemplate,
  type ScopeFilter,
  signedAmount,
  sumOf,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import type { Sql } from '../database/sqlDriver';
import { allUnpaidOccurrences, expenseFor, type Occurrence } from './occurrences';
import { filterCondition, type LedgerFilter } from '../ledger/ledgerFilter';
import { type LedgerRow, selectPage, selectTotals } from '../ledger/ledgerQueries';
import { isWaiting, type MonthTemplate, selectMonthTemplates } from './templateService';

/** A planned expense, or an unpaid reminder that has no row in the ledger yet. */
export type DuePayment = { id: string; date: Day } & (
  { row: LedgerRow; occurrence?: undefined } | { row?: undefined; occurrence: Occurrence }
);

const MOST_AWAITED = 8;

export type AwaitedEntry = Pick<LedgerRow, 'id' | 'scope' | 'type' | 'note' | 'templateId'> & {
  amountMinor: number | null;
};

export interface Estimate {
  /** Signed, and adding up to `totalMinor`. */
  lines: Record<
    | 'remaining'
    | 'expectedIncome'
    | 'plannedExpenses'
    | 'overdueExpenses'
    | 'reminders'
    | 'templates',
    number
  >;
  totalMinor: number;
  reminders: Occurrence[];
  templates: MonthTemplate[];
  uncounted: { overdueIncomeMinor: number; reminders: Occurrence[] };
}

/** What is still to come: due payments, expected income and the month-end estimate. */
export function createOutlookService({ database, clock }: ServiceContext) {
  const isCurrent = (period: Period) => period === periodOf(clock.today());
  /** The current month also carries whatever is overdue from earlier ones. */
  const startOf = (period: Period) => (isCurrent(period) ? undefined : period);

  async function plannedRows(sql: Sql, filter: LedgerFilter, size: number) {
    const planned = filterCondition({ ...filter, status: 'planned' }, 'date');
    return (await selectPage(sql, planned, { size, oldestFirst: true })).rows;
  }

  async function remindersWithNoRow(
    sql: Sql,
    period: Period,
    { scope = 'all', from = '', to }: LedgerFilter
  ) {
    return (await allUnpaidOccurrences(sql, lastDayOf(period)))
      .filter(({ row, reminder }) => !row && isInScope(reminder, scope))
      .filter(({ date }) => date >= from && (!to || periodOf(date) <= to))
      .sort((a, b) => comparePlain(a.date, b.date));
  }

  /** A template whose reminder is among the `unpaid` is that same payment, so it is left out. */
  async function templatesWithNoRow(sql: Sql, period: Period, unpaid: Occurrence[]) {
    const reminded = new Set(unpaid.map(({ paymentId }) => paymentId));
    return (await selectMonthTemplates(sql, period)).filter(
      template => isWaiting(template) && !reminded.has(derivedIds.templateRow(template.id, period))
    );
  }

  return {
    /** By date, so overdue first. From the current month it looks on past the month's end. */
    duePayments: (period: Period, scope: ScopeFilter, limit: number) =>
      database.read(async (sql): Promise<DuePayment[]> => {
        const filter = { scope, from: startOf(period), to: startOf(period) };
        const rows = await plannedRows(sql, { ...filter, type: 'expense' }, limit);
        const reminders = await remindersWithNoRow(sql, period, filter);
        return [
          ...rows.map(row => ({ id: row.id, date: row.date, row })),
          ...reminders.map(occurrence => ({
            id: occurrence.paymentId,
            date: occurrence.date,
            occurrence,
          })),
        ]
          .sort((a, b) => comparePlain(a.date, b.date))
          .slice(0, limit);
      }),

    expectedIncome: (period: Period, scope: ScopeFilter, limit: number) =>
      database.read(sql =>
        plannedRows(sql, { scope, type: 'income', from: startOf(period), to: period }, limit)
      ),

    /** What a month still expects in a category, whether or not it has a row yet. */
    awaited: (period: Period, categoryId: string) =>
      database.read(async (sql): Promise<AwaitedEntry[]> => {
        const month = { from: period, to: period };
        const inCategory = (one: { categoryId: string | null }) => one.categoryId === categoryId;
        const unpaid = (await remindersWithNoRow(sql, period, month)).filter(inCategory);
        const templates = (await templatesWithNoRow(sql, period, unpaid)).filter(inCategory);
        return [
          ...(await plannedRows(sql, { ...month, categoryId }, MOST_AWAITED)),
          ...unpaid.map(one => ({ ...expenseFor(one), amountMinor: one.amountMinor })),
          ...templates.map(one => ({ ...rowFromTemplate(one, period), scope: one.scope })),
        ];
      }),

    /** `null` for a month that is over. */
    estimate: (period: Period, scope: ScopeFilter) =>
      database.read(async (sql): Promise<Estimate | null> => {
        if (period < periodOf(clock.today())) return null;
        const month = await selectTotals(sql, { scope, from: period, to: period });
        const overdue = isCurrent(period)
          ? await selectTotals(sql, { scope, status: 'planned', to: addMonths(period, -1) })
          : null;
        const unpaid = await remindersWithNoRow(sql, period, {
          scope,
          from: startOf(period),
          to: period,
        });
        const templates = (await templatesWithNoRow(sql, period, unpaid)).filter(template =>
          isInScope(template, scope)
        );

        const lines = {
          remaining: remainingOf(month),
          expectedIncome: month.income.planned,
          plannedExpenses: -month.expense.planned,
          overdueExpenses: -(overdue?.expense.planned ?? 0),
          reminders: -sumOf(unpaid, ({ amountMinor }) => amountMinor ?? 0),
          templates: sumOf(templates, signedAmount),
        };
        return {
          lines,
          totalMinor: sumOf(Object.values(lines), line => line),
          reminders: unpaid.filter(({ amountMinor }) => amountMinor !== null),
          templates,
          uncounted: {
            overdueIncomeMinor: overdue?.income.planned ?? 0,
            reminders: unpaid.filter(({ amountMinor }) => amountMinor === null),
          },
        };
      }),
  };
}
