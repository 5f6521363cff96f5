import { type Day, flowOf, lastDayOf, netAmount, periodOf, type ScopeFilter } from '@evcek/core';
import { selectBills } from '../bills/billQueries';
import { billsOutlook, type Expected, expectedRow, matches } from '../bills/expected';
import type { Sql } from '../database/sqlDriver';
import { selectCategorySums } from '../ledger/ledgerQueries';

/**
 * Lines that add up to everything unpaid up to the month's end. It starts from the ledger's stored
 * sums and corrects them for bills, since listing years of rows that nobody ticked is slow.
 */
export async function selectPlannedSums(sql: Sql, scope: ScopeFilter, today: Day) {
  const to = periodOf(today);
  const { withNoRow, dormant } = billsOutlook(await selectBills(sql), today, to);
  const linesOf = (items: Expected[], sign: 1 | -1) =>
    items
      .filter(item => matches(item, { scope, through: lastDayOf(to) }))
      .map(({ date, type, categoryId, amountMinor }) => ({
        period: periodOf(date),
        type: flowOf(type),
        status: 'planned' as const,
        categoryId,
        amountMinor: sign * netAmount({ type, amountMinor: amountMinor ?? 0 }),
      }));
  const notOwed = [...dormant.values()].flatMap(row =>
    row.status === 'planned' ? expectedRow(row) : []
  );

  return [
    ...(await selectCategorySums(sql, { scope, to, status: 'planned' })),
    ...linesOf(withNoRow, 1),
    ...linesOf(notOwed, -1),
  ];
}
