import {
  type Bill,
  derivedIds,
  type Occurrence,
  type Period,
  rowOfBill,
  type Skip,
  skipsIn,
} from '@evcek/core';
import type { RecordKey, RecordWriter } from '../database/recordWriter';

export const skipOf = (bill: Bill, fields: Pick<Skip, 'period' | 'through' | 'reopened'>) => ({
  ...fields,
  id: derivedIds.skip(bill.id, fields.period, fields.through),
  scope: bill.scope,
  templateId: bill.templateId,
  reminderId: bill.reminderId,
});

/** Deletes the planned rows, and stops any that another phone adds or pays by itself meanwhile. */
export function withdrawRows(writer: RecordWriter, occurrences: readonly Occurrence[]) {
  const rows = occurrences.flatMap<RecordKey>(({ bill, period, row }) => {
    const derived = rowOfBill(bill, period);
    return row ?? (bill.rows.some(({ id }) => id === derived.id) ? [] : derived);
  });
  return writer.removeMany('transaction', rows, { evenIfAbsent: true });
}

/** Skips unpaid occurrences that follow one another. One record covers them, however many. */
export async function skipOccurrences(writer: RecordWriter, occurrences: readonly Occurrence[]) {
  const [first, ...later] = occurrences;
  if (!first) return;
  const { bill, period } = first;
  const months = new Set(occurrences.map(occurrence => occurrence.period));
  // No phone adds a row by itself to an old month that does not pay itself.
  await withdrawRows(
    writer,
    occurrences.filter(one => one.row ?? (one.paysItself || one === occurrences.at(-1)))
  );
  await writer.removeMany(
    'skip',
    bill.skips.filter(skip => skip.reopened && months.has(skip.period))
  );
  await writer.put('skip', skipOf(bill, { period, through: later.at(-1)?.period }));
}

/** Takes back the skip of one month. */
export async function unskip(writer: RecordWriter, bill: Bill, period: Period) {
  const skips = skipsIn(bill, period);
  if (skips.some(({ through }) => through))
    await writer.put('skip', skipOf(bill, { period, reopened: true }));
  else await writer.removeMany('skip', skips);
}
