/** A bill and its payment are separate rows, so no merge notices auto-pay using outdated terms. */
import {
  amountIn,
  type Bill,
  type BillLink,
  type BillRow,
  dayAt,
  dueDateIn,
  fallsIn,
  isAppsAlone,
  isLastWrittenByApp,
} from '@evcek/core';
import { selectPairs } from '../bills/billQueries';
import { clockOffset } from '../database/facts';
import { selectRaw } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';

const AUTO_PAID = `seq IN (SELECT seq FROM ledger WHERE billPeriod IS NOT NULL AND status = 'realised')
  AND data ->> 'autoPay'`;

const asksFor = (bill: Bill, { billPeriod = '', date, amountMinor, partOf }: BillRow) =>
  bill.active &&
  (!!partOf ||
    (fallsIn(bill, billPeriod) &&
      date === dueDateIn(bill, billPeriod) &&
      amountMinor === amountIn(bill, billPeriod)));

const paysItself = ({ active, autoPayFrom }: Bill, { date }: BillRow) =>
  active && !!autoPayFrom && autoPayFrom <= date;

/**
 * Takes back each automatic payment that its bill, as it already stood on that day, would not have
 * made. Auto-pay then looks at the month again.
 */
export async function repairAutoPayments(writer: RecordWriter) {
  const { billsOf } = await selectPairs(writer);
  const offset = await clockOffset.read(writer);
  const halves = await selectRaw(writer, "kind IN ('template', 'reminder') ORDER BY stamp");
  const stamps = new Map<unknown, number>(halves.map(({ id, stamp }) => [id, stamp]));
  const changedAt = ({ templateId, reminderId }: BillLink) =>
    Math.max(stamps.get(templateId) ?? 0, stamps.get(reminderId) ?? 0);
  const live = new Set(halves.flatMap(({ id, data }) => (data ? id : [])));
  // A bill that is gone from the household may live on as a personal one, which only its maker sees.
  const seesBill = ({ templateId, reminderId, realisedBy }: BillRow) =>
    realisedBy === writer.user.id || [templateId, reminderId].every(id => !id || live.has(id));

  for (const record of await selectRaw<'transaction'>(writer, AUTO_PAID)) {
    if (!record.data) continue;
    const row = { ...record.data, id: record.id, scope: record.scope, createdBy: record.createdBy };
    const changed = Math.max(...[row, ...billsOf(row)].map(changedAt));
    const changedBefore = changed > 0 && dayAt(changed - offset) < row.date;
    if (!changedBefore || !seesBill(row) || !isLastWrittenByApp(record, 'status')) continue;

    const isUntouched = isAppsAlone('transaction', record);
    const bills = billsOf(row).filter(bill => !isUntouched || asksFor(bill, row));
    if (isUntouched && bills.length === 0)
      await writer.remove('transaction', row, { automatic: true });
    else if (!bills.some(bill => paysItself(bill, row))) {
      const unpaid = { status: 'planned', autoPay: undefined, partOf: undefined } as const;
      await writer.patch('transaction', row, unpaid, { automatic: true });
    }
  }
}
