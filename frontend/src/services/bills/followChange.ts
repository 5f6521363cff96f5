/** Brings a bill's rows, skips and other half in step after it has changed. */
import {
  addMonths,
  type Bill,
  type BillLink,
  type BillRow,
  type Day,
  dueDateIn,
  fallsIn,
  firstDayOf,
  firstPeriodOf,
  followBill,
  isUnpaid,
  occurrenceIn,
  occurrencesOf,
  type Period,
  periodOf,
  type Scope,
  sumOf,
} from '@evcek/core';
import type { Patch, RecordWriter } from '../database/recordWriter';
import { removeReplacedRows } from '../sync/replacedRows';
import { findBill } from './billQueries';
import type { BillContext } from './payments';
import { skipOccurrences, skipOf } from './skips';

/** The first month that a bill's reminder still owes. */
function firstOwed(bill: Bill, today: Day) {
  const { reminder } = bill;
  return occurrencesOf(bill, today).find(
    one =>
      reminder &&
      isUnpaid(one) &&
      one.period >= firstPeriodOf(reminder) &&
      fallsIn(bill, one.period)
  )?.period;
}

/** What goes with a bill to the other space: its history from `from`, or from an earlier unpaid month. */
export function movingHistory(bill: Bill, today: Day, from = periodOf(today)) {
  const [start = from] = [from, firstOwed(bill, today)].sort();
  return {
    start,
    rows: bill.rows.filter(({ billPeriod = '' }) => billPeriod >= start),
    skips: bill.skips.filter(({ period, through = period }) => through >= start),
  };
}

/** The other space cannot see the earlier payments, so the bill starts at its first unpaid month. */
export async function moveBill(
  writer: RecordWriter,
  bill: Bill,
  scope: Scope,
  { clock }: BillContext,
  from?: Period
) {
  const { template, reminder, autoPayFrom } = bill;
  const { start, rows, skips } = movingHistory(bill, clock.today(), from);
  const earlierAmounts = bill.earlierAmounts?.filter(({ before }) => before > start);
  const terms = {
    scope,
    earlierAmounts,
    ...(autoPayFrom && autoPayFrom < start && { autoPayFrom: firstDayOf(start) }),
  };
  if (template) await writer.patch('template', template, terms);
  if (reminder) await writer.patch('reminder', reminder, template ? { scope } : terms);

  if (reminder && reminder.repeat !== 'none') {
    const first = firstOwed(bill, clock.today()) ?? addMonths(bill.lastPeriod ?? start, 1);
    const schedule = { dueDate: dueDateIn(bill, first), anchorDay: bill.dayOfMonth };
    await writer.patch('reminder', reminder, schedule);
  } else if (reminder && firstPeriodOf(reminder) < start) {
    await writer.put('skip', { ...skipOf(bill, { period: firstPeriodOf(reminder) }), scope });
  }
  // What the household has seen stays with it.
  if (scope === 'personal') return;
  await writer.patchMany(
    'transaction',
    rows.map(row => [row, { scope }])
  );
  await writer.patchMany(
    'skip',
    skips.map(skip => [skip, { scope }])
  );
}

/** A new day, repeat or last month must not make auto-pay pay past months that were never due. */
async function limitAutoPay(writer: RecordWriter, bill: Bill, before: readonly Bill[], today: Day) {
  const autoPayFrom = firstDayOf(periodOf(today));
  const backlog = (one: Bill) =>
    occurrencesOf(one, today)
      .filter(isUnpaid)
      .filter(({ paysItself, date }) => paysItself && date < autoPayFrom).length;
  if (!bill.autoPayFrom || backlog(bill) <= sumOf(before, backlog)) return;
  if (bill.template) await writer.patch('template', bill.template, { autoPayFrom });
  else if (bill.reminder) await writer.patch('reminder', bill.reminder, { autoPayFrom });
}

const holds = ({ rows }: Bill, row: BillRow) => rows.some(({ id }) => id === row.id);

const hasReplaced = (bill: Bill, { id, billPeriod = '' }: BillRow) =>
  occurrenceIn(bill, billPeriod).replaced.some(row => row.id === id);

/** `before` holds the bill as it was, or its two halves where they have just been linked. */
export async function followChange(
  writer: RecordWriter,
  link: BillLink,
  before: readonly Bill[],
  context: BillContext
) {
  const bill = await findBill(writer, link);
  if (!bill) return;
  const { template, dayOfMonth } = bill;
  if (template) await writer.patch('template', template, { dayOfMonth });

  const today = context.clock.today();
  await limitAutoPay(writer, bill, before, today);
  const occurrences = occurrencesOf(bill, today);
  const replaced = occurrences.flatMap(occurrence => occurrence.replaced);
  const leftBySync = replaced.filter(row => before.some(half => hasReplaced(half, row)));
  await removeReplacedRows(writer, leftBySync);
  const gone = replaced.filter(row => !leftBySync.includes(row));
  const patches: Patch<'transaction'>[] = [];

  for (const { row, period } of occurrences) {
    const was = before.find(half => row && holds(half, row));
    if (!row || !was) continue;
    const dropped = period >= periodOf(today) && fallsIn(was, period) && !fallsIn(bill, period);
    if (dropped || (was.active && !bill.active && row.date >= today)) gone.push(row);
    else patches.push([row, followBill(row, period, was, bill, today)]);
  }
  await writer.patchMany('transaction', patches, { automatic: true });
  await writer.removeMany('transaction', gone);

  const paused = bill.active && before.find(({ active }) => !active);
  if (paused) {
    const { pausedOn = '' } = paused;
    const missed = occurrences.filter(
      one => isUnpaid(one) && one.date >= pausedOn && one.date < today
    );
    await skipOccurrences(writer, missed);
  }
  const left = before.find(({ scope }) => scope !== bill.scope);
  const moved = left && (await findBill(writer, link));
  if (!moved) return;
  // A row that the user made personal on the half that was already shared stays so.
  const rows = moved.rows.filter(row => holds(left, row));
  await moveBill(writer, { ...moved, rows }, bill.scope, context);
}
