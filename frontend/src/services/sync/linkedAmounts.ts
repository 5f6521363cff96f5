/** A linked reminder is paid at its template's amount, so no merge notices one typed unaware of the link. */
import { amountsBefore, dayAt, periodOf } from '@evcek/core';
import { findBill } from '../bills/billQueries';
import { listClashes } from '../database/clashes';
import type { RawRecord } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';

/** Offers the reminder's amount in place of its template's. */
export async function listLinkedAmount(writer: RecordWriter, reminderId: string) {
  const bill = await findBill(writer, { reminderId });
  const amountMinor = bill?.reminder?.amountMinor;
  if (!bill?.template || !amountMinor) return;
  const { id, scope } = bill.template;
  const from = bill.reminder?.earlierAmounts?.at(-1)?.before ?? periodOf(dayAt(writer.now));
  const data = { ...bill.template, amountMinor, earlierAmounts: amountsBefore(bill, from) };
  await listClashes(writer, [{ kind: 'template', id, scope, cell: 'amountMinor', data }]);
}

/** Takes a reminder's versions from before and after a merge. */
export function linkMeetsAmount(versions: readonly (RawRecord | undefined)[]) {
  const amounts = versions.flatMap(row =>
    row?.data && 'linkedTemplateId' in row.data && row.data.linkedTemplateId
      ? [row.data.amountMinor]
      : []
  );
  return new Set(amounts).size > 1;
}
