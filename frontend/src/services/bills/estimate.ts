import {
  addMonths,
  type Day,
  type Flow,
  isInScope,
  lastDayOf,
  type Period,
  periodOf,
  remainingOf,
  type ScopeFilter,
  signedAmount,
  sumOf,
  totalsOf,
} from '@evcek/core';
import type { Sql } from '../database/sqlDriver';
import { selectTotals } from '../ledger/ledgerQueries';
import { type DueLine, foldArrears } from './arrears';
import { type BillsOutlook, type Expected, matches } from './expected';

/** The lines that hold what has no row in the ledger. */
type BillLine = 'reminders' | 'otherBills' | 'templates';
type RowLine = 'remaining' | 'expectedIncome' | 'plannedExpenses' | 'overdueExpenses';

export interface Estimate extends Record<BillLine, DueLine[]> {
  /** Signed, and adding up to `totalMinor`. */
  lines: Record<RowLine | BillLine, number>;
  totalMinor: number;
  /** What the month's part-paid bills still owe. It has no row, and belongs to Planlanan too. */
  restMinor: Record<Flow, number>;
  uncounted: { overdueIncomeMinor: number; reminders: DueLine[] };
}

function lineOf({ amountMinor, type, date, occurrence }: Expected, period: Period) {
  if (amountMinor === null) return 'noAmount';
  if (occurrence?.notAdded) return 'templates';
  if (type === 'income') return date < period ? 'overdueIncome' : 'expectedIncome';
  return occurrence?.bill.reminder ? 'reminders' : 'otherBills';
}

export async function selectEstimate(
  sql: Sql,
  { withNoRow, dormant }: BillsOutlook,
  { period, scope, today }: { period: Period; scope: ScopeFilter; today: Day }
): Promise<Estimate> {
  /** The current month also carries whatever is overdue from earlier ones. */
  const isCurrent = period === periodOf(today);
  const month = await selectTotals(sql, { scope, from: period, to: period });
  const earlier = isCurrent
    ? await selectTotals(sql, { scope, status: 'planned', to: addMonths(period, -1) })
    : totalsOf([]);
  const unowed = [...dormant.values()].filter(row => isInScope(row, scope));
  const unowedNow = totalsOf(unowed.filter(({ date }) => periodOf(date) === period));
  const unowedEarlier = totalsOf(unowed.filter(({ date }) => isCurrent && date < period));

  const filter = { scope, from: isCurrent ? undefined : period, through: lastDayOf(period) };
  const items = withNoRow.filter(item => matches(item, filter));
  const on = (line: ReturnType<typeof lineOf>) =>
    items.filter(item => lineOf(item, period) === line);
  const sum = (line: ReturnType<typeof lineOf>) =>
    sumOf(on(line), ({ type, amountMinor }) =>
      signedAmount({ type, amountMinor: amountMinor ?? 0 })
    );

  const partPaid = items.filter(
    item => item.occurrence?.state === 'partPaid' && item.date >= period
  );
  const rest = (flow: Flow) =>
    sumOf(partPaid, ({ type, amountMinor }) => (type === flow ? (amountMinor ?? 0) : 0));

  const lines = {
    remaining: remainingOf(month),
    expectedIncome: month.income.planned - unowedNow.income.planned + sum('expectedIncome'),
    plannedExpenses: unowedNow.expense.planned - month.expense.planned,
    overdueExpenses: unowedEarlier.expense.planned - earlier.expense.planned,
    reminders: sum('reminders'),
    otherBills: sum('otherBills'),
    templates: sum('templates'),
  };
  return {
    lines,
    totalMinor: sumOf(Object.values(lines), line => line),
    restMinor: { income: rest('income'), expense: rest('expense') },
    reminders: foldArrears(on('reminders'), today),
    otherBills: foldArrears(on('otherBills'), today),
    templates: on('templates'),
    uncounted: {
      overdueIncomeMinor:
        earlier.income.planned - unowedEarlier.income.planned + sum('overdueIncome'),
      reminders: foldArrears(on('noAmount'), today),
    },
  };
}
