import type { MonthEarnings } from '@evcek/core';
import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { where } from '../ledger/ledgerFilter';
import { NET_AMOUNT, selectRows } from '../ledger/ledgerQueries';

/** Oldest first. It reads a line or two for each month, however many rows there are. */
export const selectEarnings = (sql: Sql, propertyId: string) =>
  sql.query<MonthEarnings>(
    `SELECT period, SUM(iif(type = 'income', amountMinor, 0)) AS rentMinor,
       SUM(iif(type = 'income', 0, ${NET_AMOUNT})) AS costsMinor
     FROM propertyTotals WHERE propertyId = ? GROUP BY period ORDER BY period`,
    [propertyId]
  );

export const selectLinkedRows = (sql: Sql, propertyId: string) =>
  selectRows(sql, where('propertyId = ?', propertyId));

/** The templates and reminders that hold a lease, without the cost of reading their history. */
export async function selectLeaseTerms(sql: Sql) {
  const isLease = "data ->> 'leaseStart' IS NOT NULL";
  return [
    ...(await selectLive(sql, 'template', isLease)),
    ...(await selectLive(sql, 'reminder', isLease)),
  ];
}
