/** Two phones' part payments are separate rows, so no merge notices when they exceed the bill. */
import { isOverpaid } from '@evcek/core';
import { findBill } from '../bills/billQueries';
import { listClashes } from '../database/clashes';
import type { RawRecord, Stored } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';

type BillRow = Pick<Stored<'transaction'>, 'templateId' | 'reminderId' | 'billPeriod'>;

/** The payments of a row's occurrence if they come to too much, and otherwise none. */
export async function excessPayments(sql: Sql, row: BillRow) {
  const rows = (await findBill(sql, row))?.rows ?? [];
  const payments = rows.filter(
    one => one.billPeriod === row.billPeriod && one.status === 'realised'
  );
  return isOverpaid(payments) ? payments : [];
}

export async function listOverpaid(writer: RecordWriter, pulled: readonly RawRecord[]) {
  const paid = pulled.flatMap(({ data }) =>
    data && 'status' in data && data.billPeriod && data.status === 'realised' ? data : []
  );
  if (paid.length === 0) return;
  const inParts = await writer.query<{ billPeriod: string }>(
    'SELECT DISTINCT billPeriod FROM ledger WHERE billPeriod IS NOT NULL AND partOf IS NOT NULL'
  );
  const periods = new Set<unknown>(inParts.map(row => row.billPeriod));

  for (const row of paid.filter(({ billPeriod }) => periods.has(billPeriod))) {
    const payments = await excessPayments(writer, row);
    // One entry for the occurrence, and only for someone who made one of its payments.
    const own = payments.find(payment => payment.realisedBy === writer.user.id);
    if (!own) continue;
    const { id, scope } = own;
    await listClashes(writer, [
      { kind: 'transaction', id, scope, cell: null, data: null, overpaid: true },
    ]);
  }
}
