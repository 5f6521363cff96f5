/** Keeps a reminder's stored due date in step with its payments and its template. */
import { dayIn, dayOfMonthOf, paymentIdOf, periodOf, previousDueDate } from '@evcek/core';
import { findLive, selectLive, type Stored } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { unpaidOccurrences } from './occurrences';

const anchorOf = (reminder: Stored<'reminder'>) =>
  reminder.anchorDay ?? dayOfMonthOf(reminder.dueDate);

/** The reminder moved on to its next unpaid date, or `null` if nothing is left to pay. */
export async function advanced(sql: Sql, reminder: Stored<'reminder'>) {
  const [next] = await unpaidOccurrences(sql, reminder);
  return next ? { ...reminder, anchorDay: anchorOf(reminder), dueDate: next.date } : null;
}

/** When a reminder's latest payment is deleted or made unpaid, that bill is due again. */
export async function reopenReminders(writer: RecordWriter, paymentId: string) {
  for (const reminder of await selectLive(writer, 'reminder')) {
    const dueDate = previousDueDate(reminder);
    if (dueDate && paymentIdOf(reminder, dueDate) === paymentId) {
      await writer.put('reminder', { ...reminder, anchorDay: anchorOf(reminder), dueDate });
    }
  }
}

/** On linking, the latest payment becomes the template's row, or its month would expect it again. */
export async function handOverPayment(
  writer: RecordWriter,
  reminder: Stored<'reminder'>,
  templateId: string
) {
  const paidFor = previousDueDate(reminder) ?? reminder.dueDate;
  const payment = await findLive(writer, 'transaction', paymentIdOf(reminder, paidFor));
  const id = paymentIdOf({ ...reminder, linkedTemplateId: templateId }, paidFor);
  if (!payment || (await findLive(writer, 'transaction', id))) return;
  await writer.remove('transaction', payment);
  await writer.put('transaction', { ...payment, id, templateId });
}

interface TemplateChange {
  before: Stored<'template'>;
  after: Pick<Stored<'template'>, 'scope' | 'dayOfMonth'>;
  userId: string;
}

/** A template and its reminder are one payment, so they stay in one space and on one day. */
export async function followTemplate(
  writer: RecordWriter,
  { before, after, userId }: TemplateChange
) {
  const { scope, dayOfMonth } = after;
  if (scope === before.scope && dayOfMonth === before.dayOfMonth) return;

  for (const linked of await selectLive(writer, 'reminder', "data ->> 'linkedTemplateId' = ?", [
    before.id,
  ])) {
    // The household cannot see the earlier personal payments that the due date was skipping.
    const reminder = await advanced(writer, linked);
    if (!reminder) continue;
    const onTheDay = reminder.anchorDay === before.dayOfMonth;
    const staysShared =
      scope === 'personal' && linked.scope === 'household' && linked.createdBy !== userId;
    await writer.put('reminder', {
      ...reminder,
      ...(onTheDay && {
        anchorDay: dayOfMonth,
        dueDate: dayIn(periodOf(reminder.dueDate), dayOfMonth),
      }),
      ...(staysShared ? { linkedTemplateId: null } : { scope }),
    });
  }
}
