import {
  type Bill,
  comparePlain,
  type Day,
  flowOf,
  isInScope,
  isUnpaid,
  type Occurrence,
  occurrencesOf,
  type Period,
  periodOf,
  rowOfBill,
} from '@evcek/core';
import type { Sql } from '../database/sqlDriver';
import { allOf, filterCondition, type LedgerFilter, where } from '../ledger/ledgerFilter';
import { type LedgerRow, selectPage, selectRows } from '../ledger/ledgerQueries';
import { selectBills } from './billQueries';

type Shared = 'id' | 'scope' | 'createdBy' | 'type' | 'date' | 'cardId' | 'propertyId';

/** Money that has not moved yet: a planned row, or an occurrence of a bill that has none. */
export interface Expected extends Pick<
  LedgerRow,
  Shared | 'templateId' | 'reminderId' | 'billPeriod'
> {
  /** Empty for a row with no note. */
  title: string;
  /** What is still owed. `null` for a reminder with no amount. */
  amountMinor: number | null;
  categoryId: string | null;
  row?: LedgerRow;
  occurrence?: Occurrence;
}

export interface ExpectedFilter extends Pick<
  LedgerFilter,
  'scope' | 'from' | 'type' | 'cardId' | 'propertyId'
> {
  today: Day;
  /** The last day, included. */
  through: Day;
  /** Takes in the bills' unpaid months before `from` too. */
  withArrears?: boolean;
}

export const expectedRow = (row: LedgerRow, occurrence?: Occurrence): Expected => ({
  ...row,
  title: row.note,
  row,
  occurrence,
});

export function expectedOccurrence(occurrence: Occurrence): Expected {
  const { bill, period, row, date, owedMinor: amountMinor } = occurrence;
  if (row) return expectedRow(row, occurrence);
  const { title, createdBy } = bill;
  return { ...rowOfBill(bill, period), title, createdBy, date, amountMinor, occurrence };
}

export const byDate = (a: { date: Day }, b: { date: Day }) => comparePlain(a.date, b.date);

/** What the bills add to the ledger's planned rows, and which of those rows no longer count. */
export function billsOutlook(bills: readonly Bill[], today: Day, through: Period) {
  const unpaid: Occurrence[] = [];
  const replaced: LedgerRow[] = [];
  const paused: LedgerRow[] = [];
  for (const bill of bills)
    for (const occurrence of occurrencesOf(bill, today, through)) {
      replaced.push(...occurrence.replaced);
      if (bill.active && isUnpaid(occurrence)) unpaid.push(occurrence);
      else if (occurrence.row) paused.push(occurrence.row);
    }
  return {
    unpaid,
    replaced,
    /** By date. It holds each bill's first unpaid occurrence after `through` too. */
    withNoRow: unpaid
      .filter(({ row }) => !row)
      .map(expectedOccurrence)
      .sort(byDate),
    /** Rows of a paused bill, and rows that a payment from another phone has replaced. */
    dormant: new Map([...replaced, ...paused].map(row => [row.id, row])),
  };
}

export type BillsOutlook = ReturnType<typeof billsOutlook>;

export const matches = (item: Expected, filter: Omit<ExpectedFilter, 'today'>) =>
  item.date <= filter.through &&
  (item.date >= (filter.from ?? '') || Boolean(filter.withArrears && item.occurrence)) &&
  isInScope(item, filter.scope ?? 'all') &&
  (!filter.type || flowOf(item.type) === filter.type) &&
  (['cardId', 'propertyId'] as const).every(
    field => !filter[field] || item[field] === filter[field]
  );

/** The planned rows that count: all those of bills, and the oldest `limit` or more of the others. */
export async function selectPlanned(
  sql: Sql,
  { unpaid, dormant }: BillsOutlook,
  filter: Omit<ExpectedFilter, 'today'>,
  limit?: number
) {
  const ofBills = new Map(unpaid.flatMap(one => (one.row ? [[one.row.id, one]] : [])));
  const condition = allOf(
    filterCondition({ ...filter, to: filter.through, status: 'planned' }, 'date'),
    // With the types named, SQLite walks the index of planned rows, and not every date.
    where("type IN ('income', 'expense', 'refund')")
  );
  const size = limit && limit + ofBills.size + dormant.size;
  const rows = size
    ? (await selectPage(sql, condition, { size, oldestFirst: true })).rows
    : await selectRows(sql, condition);
  return [
    ...rows.filter(({ id }) => !ofBills.has(id) && !dormant.has(id)).map(row => expectedRow(row)),
    ...[...ofBills.values()].map(expectedOccurrence).filter(item => matches(item, filter)),
  ];
}

/** Everything unpaid up to a day, each once, by date. */
export async function selectExpected(sql: Sql, filter: ExpectedFilter): Promise<Expected[]> {
  const outlook = billsOutlook(await selectBills(sql), filter.today, periodOf(filter.through));
  return [
    ...(await selectPlanned(sql, outlook, filter)),
    ...outlook.withNoRow.filter(item => matches(item, filter)),
  ].sort(byDate);
}
