import { type Bill, type Day, isRunning, lastPeriodBy } from '@evcek/core';
import { selectBills } from '../bills/billQueries';
import { changeBill } from '../bills/billWrites';
import type { ServiceContext } from '../context';
import type { RecordWriter } from '../database/recordWriter';
import type { LedgerRow } from '../ledger/ledgerQueries';
import { selectLinkedRows } from './propertyQueries';

const setProperty = (writer: RecordWriter, rows: readonly LedgerRow[], propertyId?: string) =>
  writer.patchMany(
    'transaction',
    rows.map(row => [row, { propertyId }])
  );

/** Links the rows, and the bills that they pay, so that later payments belong to the property too. */
export async function linkRows(
  writer: RecordWriter,
  rows: readonly LedgerRow[],
  propertyId: string,
  context: ServiceContext
) {
  await setProperty(writer, rows, propertyId);
  const paid = new Set(rows.flatMap(row => [row.templateId, row.reminderId]).filter(Boolean));
  const isPaid = (bill: Bill) => paid.has(bill.templateId) || paid.has(bill.reminderId);
  for (const bill of await selectBills(writer)) {
    if (!bill.propertyId && isPaid(bill)) await changeBill(writer, bill, { propertyId }, context);
  }
}

/** Frees a deleted property's rows and bills, so that they can be linked to another. */
export async function unlinkAll(writer: RecordWriter, id: string, context: ServiceContext) {
  await setProperty(writer, await selectLinkedRows(writer, id));
  for (const bill of await selectBills(writer)) {
    if (bill.propertyId === id) await changeBill(writer, bill, { propertyId: undefined }, context);
  }
}

/**
 * Ends a property's bills with what fell due by the day that it left. Those that an earlier
 * leaving day had ended follow the new one, and go on if there is none.
 */
export async function followLeaving(
  writer: RecordWriter,
  id: string,
  [before, after]: readonly (Day | undefined)[],
  context: ServiceContext
) {
  if (before === after) return;
  for (const bill of await selectBills(writer)) {
    const follows = before
      ? bill.lastPeriod === lastPeriodBy(bill, before)
      : after && isRunning(bill, after);
    if (bill.propertyId !== id || !follows) continue;
    await changeBill(writer, bill, { lastPeriod: after && lastPeriodBy(bill, after) }, context);
  }
}
