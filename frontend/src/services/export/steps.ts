import type { Sql } from '../database/sqlDriver';
import { filterCondition, type LedgerFilter } from '../ledger/ledgerFilter';
import { type LedgerRow, type PageCursor, selectPage, selectTotals } from '../ledger/ledgerQueries';

export const ROWS_PER_STEP = 1000;

/** Hears, from 0 to 1, of work that takes more than one step. */
export type OnProgress = (done: number) => void;

export const letScreenDraw = () => new Promise(resolve => setTimeout(resolve));

/** Returns what to await after each step: it reports the rows done, and lets the screen draw. */
export function pace(total: number, onProgress?: OnProgress) {
  let done = 0;
  return async (rows: number) => {
    if (total <= ROWS_PER_STEP) return;
    done += rows;
    onProgress?.(done / total);
    await letScreenDraw();
  };
}

/** Goes through the transactions that the filter admits, oldest first. */
export async function ledgerInSteps(
  sql: Sql,
  filter: LedgerFilter,
  onProgress: OnProgress | undefined,
  work: (step: LedgerRow[]) => unknown
) {
  const stepDone = pace((await selectTotals(sql, filter)).count, onProgress);
  const condition = filterCondition(filter, 'date');
  let after: PageCursor | undefined;
  do {
    const page = await selectPage(sql, condition, {
      after,
      size: ROWS_PER_STEP,
      oldestFirst: true,
    });
    if (page.rows.length === 0) return;
    work(page.rows);
    await stepDone(page.rows.length);
    after = page.next;
  } while (after);
}
