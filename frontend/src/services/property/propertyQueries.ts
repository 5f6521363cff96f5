import type { MonthEarnings } from '@evcek/core';
import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { allOf, type Condition, where } from '../ledger/ledgerFilter';
import { NET_AMOUNT, type PageCursor, selectPage, selectRows } from '../ledger/ledgerQueries';

/** Oldest first. It reads a line or two for each month, however many rows there are. */
export const selectEarnings = (sql: Sql, propertyId: string) =>
  sql.query<MonthEarnings>(
    `SELECT period, SUM(iif(type = 'income', amountMinor, 0)) AS rentMinor,
       SUM(iif(type = 'income', 0, ${NET_AMOUNT})) AS costsMinor
     FROM propertyTotals WHERE propertyId = ? GROUP BY period ORDER BY period`,
    [propertyId]
  );

const unlinked = (condition: Condition) => allOf(where('propertyId IS NULL'), condition);

export const selectUnlinked = (sql: Sql, condition: Condition, after?: PageCursor) =>
  selectPage(sql, unlinked(condition), { after });

export const selectUnlinkedIds = async (sql: Sql, condition: Condition) =>
  (await selectRows(sql, unlinked(condition))).map(({ id }) => id);

export const selectLinked = (sql: Sql, propertyId: string) =>
  selectRows(sql, where('propertyId = ?', propertyId));

export const selectByIds = (sql: Sql, ids: readonly string[]) =>
  selectLive(sql, 'transaction', 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
