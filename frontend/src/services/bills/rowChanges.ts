/** What the ledger calls, inside its own write, when it has changed or deleted rows. */
import {
  type Bill,
  type Occurrence,
  occurrenceIn,
  ownFields,
  restOf,
  rowOfBill,
  skipsIn,
} from '@evcek/core';
import type { RecordWriter } from '../database/recordWriter';
import type { LedgerRow } from '../ledger/ledgerQueries';
import { Problem } from '../problem';
import { findBill } from './billQueries';
import type { BillContext } from './payments';
import { skipOccurrences, skipOf } from './skips';

async function forEachOfABill(
  writer: RecordWriter,
  rows: readonly LedgerRow[],
  work: (row: LedgerRow, occurrence: Occurrence) => Promise<void>
) {
  const bills = new Map<string, Bill | null>();
  for (const row of rows) {
    if (!row.billPeriod) continue;
    const key = `${row.templateId} ${row.reminderId}`;
    if (!bills.has(key)) bills.set(key, await findBill(writer, row));
    const bill = bills.get(key);
    if (bill) await work(row, occurrenceIn(bill, row.billPeriod));
  }
}

/** Notes that a month is due again, where it would otherwise be skipped, paid again or not owed. */
async function reopen(writer: RecordWriter, { scope }: LedgerRow, occurrence: Occurrence) {
  const { bill, period, state, notAdded } = occurrence;
  // In the row's own space, so that the household is not told of a personal payment.
  if (state === 'skipped' || bill.autoPayFrom || (bill.reminder && notAdded))
    await writer.put('skip', { ...skipOf(bill, { period, reopened: true }), scope });
}

/** The household cannot see a personal row, and would pay its month again. A rest is still owed. */
async function followScope(writer: RecordWriter, { bill, period, state }: Occurrence) {
  const isHidden = bill.rows.some(row => row.billPeriod === period && row.scope === 'personal');
  const skips = skipsIn(bill, period).filter(skip => !skip.through && !skip.reopened);
  if (!isHidden) await writer.removeMany('skip', skips);
  else if (state !== 'partPaid') await writer.put('skip', skipOf(bill, { period }));
}

/** Deleting a payment makes its month due again. Deleting an unpaid row skips it. */
export const afterRowsRemoved = (writer: RecordWriter, removed: readonly LedgerRow[]) =>
  forEachOfABill(writer, removed, async (row, occurrence) => {
    if (occurrence.state === 'paid') return;
    if (row.status === 'realised') await reopen(writer, row, occurrence);
    else await skipOccurrences(writer, [occurrence]);
  });

/** Takes the rows as they were before the change. */
export const afterRowsChanged = (
  writer: RecordWriter,
  changed: readonly LedgerRow[],
  { clock, newId }: BillContext
) =>
  forEachOfABill(writer, changed, async (before, occurrence) => {
    const { bill, period } = occurrence;
    // Until repair, a row may be live in both spaces, and only one copy was changed.
    const copies = bill.rows.filter(({ id }) => id === before.id);
    const row = copies.find(({ scope }) => scope === before.scope) ?? copies[0];
    if (!row) return;
    if (bill.scope === 'household' && before.scope !== row.scope)
      await followScope(writer, occurrence);

    if (row.status === 'planned') {
      if (before.status === 'planned') return;
      await reopen(writer, row, occurrence);
      // The rest of a part-paid month has no row.
      if (occurrence.paidMinor > 0) {
        if (row.note && ownFields(row, bill, period).includes('note'))
          throw new Problem('partHasNote');
        return writer.remove('transaction', row);
      }
      const amountMinor = row.partOf ?? row.amountMinor;
      await writer.patch('transaction', row, {
        amountMinor,
        partOf: undefined,
        restDate: undefined,
      });
      return;
    }
    if (row.date > clock.today() && row.date !== before.date) throw new Problem('futurePayment');
    const standsForMonth = before.status === 'planned' || row.id === rowOfBill(bill, period).id;
    if (standsForMonth && occurrence.state === 'partPaid') {
      // A part has an id of its own, so two phones' parts add up.
      const rest = before.status === 'planned' && restOf(before, occurrence);
      await writer.put('transaction', { ...row, ...rest, id: newId() });
      await writer.remove('transaction', row);
    }
  });
