/** A part payment is a row of its own, so no merge brings it an edit of the planned row. */
import { type BillRow, isAppsAlone, occurrenceIn, ownFields } from '@evcek/core';
import { findBill } from '../bills/billQueries';
import { listClashes } from '../database/clashes';
import { idsOf } from '../database/edits';
import { heldCopies } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';

/** A typed amount and date go on to the rest. Any other typed value is listed as a clash. */
async function keepTypedValues(writer: RecordWriter, row: BillRow) {
  const bill = await findBill(writer, row);
  if (!bill || !row.billPeriod) return;
  const { payments, row: successor = payments[0] } = occurrenceIn(bill, row.billPeriod);
  if (!successor) return;

  const typed = ownFields(row, bill, row.billPeriod);
  const parts = payments.filter(({ partOf, scope }) => partOf && scope === row.scope);
  const rest = {
    ...(typed.includes('amountMinor') && { partOf: row.amountMinor }),
    ...(typed.includes('date') && { restDate: row.date }),
  };
  for (const part of parts) await writer.patch('transaction', part, rest);

  const { id, scope } = successor;
  await listClashes(
    writer,
    typed
      .filter(cell => parts.length === 0 || (cell !== 'amountMinor' && cell !== 'date'))
      .map(cell => ({ kind: 'transaction', id, scope, cell, data: row }))
  );
}

/** Deletes planned rows that another phone's payment has replaced. */
export async function removeReplacedRows(writer: RecordWriter, rows: readonly BillRow[]) {
  const held = await heldCopies(writer, 'transaction', idsOf(rows));
  for (const row of rows) {
    const record = held(row.id, row.scope);
    if (record && !isAppsAlone('transaction', record)) await keepTypedValues(writer, row);
  }
  await writer.removeMany('transaction', rows, { automatic: true });
}
