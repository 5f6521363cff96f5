import { type Day, type Period, type Sum, totalsOf } from '@evcek/core';
import { selectLive, type Stored, type StoredColumns, toStored } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { allOf, type Condition, filterCondition, type LedgerFilter, where } from './ledgerFilter';

const PAGE_SIZE = 50;

export type LedgerRow = Stored<'transaction'>;

export interface PageCursor {
  date: Day;
  seq: number;
}

export interface PageRequest {
  after?: PageCursor;
  size?: number;
  oldestFirst?: boolean;
}

export interface LedgerPage {
  rows: LedgerRow[];
  /** Where the following page starts, if there may be one. */
  next?: PageCursor;
}

export interface CategorySum extends Sum {
  period: Period;
  categoryId: string;
  count: number;
}

export async function selectPage(
  sql: Sql,
  condition: Condition,
  { after, size = PAGE_SIZE, oldestFirst }: PageRequest = {}
): Promise<LedgerPage> {
  const order = oldestFirst ? 'date, seq' : 'date DESC, seq DESC';
  const onPage = allOf(
    condition,
    after && where(`(date, seq) ${oldestFirst ? '>' : '<'} (?, ?)`, after.date, after.seq)
  );
  const found = await sql.query<StoredColumns & { seq: number }>(
    `SELECT seq, id, scope, createdBy, data
     FROM (SELECT date, seq FROM ledger WHERE ${onPage.sql} ORDER BY ${order} LIMIT ${size})
     CROSS JOIN records USING (seq) ORDER BY ${order}`,
    onPage.values
  );
  const rows = found.map(toStored<'transaction'>);
  const [date, seq] = [rows[size - 1]?.date, found[size - 1]?.seq];
  return { rows, next: date && seq ? { date, seq } : undefined };
}

/** One line for each month, type, status and category that has rows. */
export function selectCategorySums(sql: Sql, filter: LedgerFilter) {
  const condition = filterCondition(filter, 'period');
  return sql.query<CategorySum>(
    `SELECT period, type, status, categoryId, SUM(amountMinor) AS amountMinor, SUM(count) AS count
     FROM monthTotals WHERE ${condition.sql} GROUP BY period, type, status, categoryId`,
    condition.values
  );
}

/** From the month totals, unless `search` makes it a question about single rows. */
export async function selectTotals(sql: Sql, filter: LedgerFilter, search?: Condition) {
  const condition = allOf(filterCondition(filter, search ? 'date' : 'period'), search);
  const source = search ? 'COUNT(*) AS count FROM ledger' : 'SUM(count) AS count FROM monthTotals';
  return totalsOf(
    await sql.query<Sum>(
      `SELECT type, status, SUM(amountMinor) AS amountMinor, ${source}
       WHERE ${condition.sql} GROUP BY type, status`,
      condition.values
    )
  );
}

/** A row and the later ones of its series: their ids differ only after the last ":". */
export const selectSeries = (sql: Sql, firstId: string) =>
  // ";" is the character after ":".
  selectLive(sql, 'transaction', 'id >= ? AND id < ?', [firstId, firstId.replace(/:[^:]*$/, ';')]);
