import { type Day, type Flow, type Period, type Sum, totalsOf } from '@evcek/core';
import { selectCategories, selectIdsOf } from '../categories/categoryQueries';
import { type Stored, type StoredColumns, toStored } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import {
  allOf,
  type Condition,
  filterCondition,
  type LedgerFilter,
  needsRows,
  where,
} from './ledgerFilter';

const PAGE_SIZE = 50;

/** `flowOf`, `netAmount` and `signedAmount` as SQL over `ledger` or `monthTotals`. */
export const FLOW = "iif(type = 'refund', 'expense', type)";
export const NET_AMOUNT = "iif(type = 'refund', -amountMinor, amountMinor)";
export const SIGNED_AMOUNT = "iif(type = 'expense', -amountMinor, amountMinor)";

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

/** An expense's amount is net of refunds, so it can be below zero. */
export interface CategorySum extends Sum {
  type: Flow;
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

/** Every row that meets a condition on `ledger`, in no set order. */
export async function selectRows(sql: Sql, condition: Condition): Promise<LedgerRow[]> {
  const found = await sql.query<StoredColumns>(
    `SELECT id, scope, createdBy, data
     FROM (SELECT seq FROM ledger WHERE ${condition.sql}) CROSS JOIN records USING (seq)`,
    condition.values
  );
  return found.map(toStored<'transaction'>);
}

/** The filter as a condition on a table, in which a category stands for all that count as it. */
export async function conditionFor(
  sql: Sql,
  filter: LedgerFilter,
  table: 'ledger' | 'monthTotals'
) {
  const { categoryId } = filter;
  const categoryIds = categoryId ? await selectIdsOf(sql, categoryId) : undefined;
  return filterCondition(filter, table === 'ledger' ? 'date' : 'period', categoryIds);
}

/** The end of a query for sums. It reads the month totals, unless the question is about single rows. */
async function countedFrom(sql: Sql, filter: LedgerFilter, search?: Condition) {
  const byRow = search ?? needsRows(filter);
  const table = byRow ? 'ledger' : 'monthTotals';
  const condition = allOf(await conditionFor(sql, filter, table), search);
  const count = byRow ? 'COUNT(*)' : 'SUM(count)';
  return { ...condition, sql: `${count} AS count FROM ${table} WHERE ${condition.sql}` };
}

/** One line for each month, type, status and category that has rows. */
export async function selectCategorySums(sql: Sql, filter: LedgerFilter) {
  const source = await countedFrom(sql, filter);
  const period = needsRows(filter) ? 'substr(date, 1, 7)' : 'period';
  const renamed = (await selectCategories(sql)).flatMap(({ id, ids }) =>
    ids.slice(1).map(other => [other, id])
  );
  const category =
    renamed.length > 0
      ? `CASE categoryId ${'WHEN ? THEN ? '.repeat(renamed.length)} ELSE categoryId END`
      : 'categoryId';
  return sql.query<CategorySum>(
    `SELECT ${period} AS period, ${FLOW} AS type, status, ${category} AS categoryId,
       SUM(${NET_AMOUNT}) AS amountMinor, ${source.sql} GROUP BY 1, 2, 3, 4`,
    [...renamed.flat(), ...source.values]
  );
}

export async function selectTotals(sql: Sql, filter: LedgerFilter, search?: Condition) {
  const source = await countedFrom(sql, filter, search);
  return totalsOf(
    await sql.query<Sum>(
      `SELECT type, status, SUM(amountMinor) AS amountMinor, ${source.sql} GROUP BY type, status`,
      source.values
    )
  );
}

/** The years that have rows, latest first. */
export async function selectYears(sql: Sql) {
  const found = await sql.query<{ year: string }>(
    'SELECT DISTINCT substr(period, 1, 4) AS year FROM monthTotals ORDER BY year DESC'
  );
  return found.map(({ year }) => Number(year));
}

/** The latest rows of a type in whose note a word starts with this folded text. */
export const selectNotesLike = (sql: Sql, type: Flow, start: string) =>
  selectPage(sql, where("type = ? AND instr(' ' || folded, ?)", type, ` ${start}`));

export type FirstStep = 'income' | 'template' | 'property';

export async function selectUntriedSteps(sql: Sql) {
  const steps = await sql.query<{ step: FirstStep }>(
    `SELECT 'income' AS step WHERE NOT EXISTS (SELECT 1 FROM monthTotals WHERE type = 'income')
           UNION ALL SELECT 'template' WHERE NOT EXISTS (SELECT 1 FROM records WHERE kind = 'template')
           UNION ALL SELECT 'property' WHERE NOT EXISTS
             (SELECT 1 FROM records WHERE kind = 'holding' AND data ->> 'assetClass' = 'property')`
  );
  return steps.map(({ step }) => step);
}
