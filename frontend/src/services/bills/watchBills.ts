import type { Bill } from '@evcek/core';
import type { ServiceContext } from '../context';
import type { Table } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { BILL_TABLES, selectBills } from './billQueries';

/** Long enough for the screens to read first, and for a run of writes to cost one pass. */
const DEBOUNCE_MS = 400;

/** Home's figures and the background jobs all need the bills, so they share one read per change. */
export function cachedBills({ database }: ServiceContext) {
  let bills: Bill[] | undefined;
  database.watch(BILL_TABLES, () => {
    bills = undefined;
  });
  return async (sql: Sql) => (bills ??= await selectBills(sql));
}

/** For use inside `database.read` only: a write may have changed what it holds. */
export type CachedBills = ReturnType<typeof cachedBills>;

/** Runs a job now, on return to the app, at midnight and after a change. Returns the way to stop. */
export function keepRunning(
  { database, device }: ServiceContext,
  tables: readonly Table[],
  job: () => Promise<unknown>
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const run = () => void job().catch(console.warn);

  run();
  const unwatch = database.watch(tables, () => {
    clearTimeout(timer);
    timer = setTimeout(run, DEBOUNCE_MS);
  });
  const unsubscribe = device.presence.subscribe(({ inFront }) => {
    if (inFront) run();
  });
  return () => {
    clearTimeout(timer);
    unwatch();
    unsubscribe();
  };
}
