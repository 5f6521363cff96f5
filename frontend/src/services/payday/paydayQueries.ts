import {
  type Day,
  type Moment,
  type Period,
  type Scope,
  type ScopeFilter,
  type TransactionType,
  USUAL_SPENDING_MONTHS,
} from '@evcek/core';
import { selectLive, type StoredColumns, toStored } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { filterCondition } from '../ledger/ledgerFilter';
import { NET_AMOUNT } from '../ledger/ledgerQueries';

export interface MovedSum {
  type: TransactionType | 'cardPayment';
  scope: Scope;
  /** Empty for none. */
  cardId: string;
  realisedBy: string;
  earlierMinor: number;
  amountMinor: number;
}

/** What was realised since Eldeki para was typed: before a month, and from that month on. */
export const selectMovedSums = (sql: Sql, month: Period) =>
  sql.query<MovedSum>(
    `SELECT type, scope, cardId, realisedBy, SUM(iif(period < ?, amountMinor, 0)) AS earlierMinor,
       SUM(iif(period < ?, 0, amountMinor)) AS amountMinor
     FROM movedTotals GROUP BY type, scope, cardId, realisedBy`,
    [month, month]
  );

/** The rows realised from a moment on: those dated since, and older ones that were ticked since. */
export async function selectRealisedSince(sql: Sql, since: Moment) {
  const rows = await sql.query<StoredColumns>(
    `SELECT id, scope, createdBy, data FROM records
     WHERE seq IN (
         SELECT seq FROM ledger WHERE date >= substr(?, 1, 10) AND status = 'realised'
         UNION SELECT seq FROM records INDEXED BY records_tickedLate
         WHERE kind = 'transaction' AND substr(data ->> 'realisedAt', 1, 10) > data ->> 'date'
           AND data ->> 'realisedAt' >= ?)
       AND coalesce(data ->> 'realisedAt', data ->> 'date') >= ?`,
    [since, since, since]
  );
  return rows.map(toStored<'transaction'>);
}

export const selectPaymentsSince = (sql: Sql, since: Moment) =>
  selectLive(sql, 'cardPayment', "data ->> 'realisedAt' >= ?", [since]);

/** The planned expenses before a month that name a card. */
export const selectUnpaidOnCards = (sql: Sql, before: Period) =>
  sql.query<{ type: 'expense'; scope: Scope; cardId: string; amountMinor: number }>(
    `SELECT type, scope, cardId, SUM(amountMinor) AS amountMinor FROM cardMonths
     WHERE status = 'planned' AND type = 'expense' AND period < ? GROUP BY cardId, scope`,
    [before]
  );

export async function wasEverTyped(sql: Sql) {
  return (await sql.query("SELECT 1 FROM records WHERE kind = 'atHand'")).length > 0;
}

/** The last months before `month` in which anything was realised, the latest first. */
export async function selectRecordedMonths(sql: Sql, month: Period, scope: ScopeFilter) {
  const realised = filterCondition({ scope, status: 'realised' }, 'period');
  const months = await sql.query<{ period: Period }>(
    `SELECT DISTINCT period FROM monthTotals WHERE period < ? AND ${realised.sql}
     ORDER BY period DESC LIMIT ${USUAL_SPENDING_MONTHS}`,
    [month, ...realised.values]
  );
  return months.map(({ period }) => period);
}

/** What was paid after a day until its month's end, outside bills and instalments. */
export async function selectSpentAfter(sql: Sql, day: Day, month: Period, scope: ScopeFilter) {
  const paid = filterCondition({ scope, to: month, type: 'expense', status: 'realised' }, 'date');
  const [row] = await sql.query<{ amountMinor: number | null }>(
    `SELECT SUM(${NET_AMOUNT}) AS amountMinor FROM ledger
     WHERE date > ? AND ${paid.sql} AND coalesce(templateId, reminderId, planId) IS NULL`,
    [day, ...paid.values]
  );
  return row?.amountMinor ?? 0;
}
