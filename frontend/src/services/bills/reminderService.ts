import {
  comparePlain,
  compareTurkish,
  type Day,
  dayIn,
  dayOfMonthOf,
  LAST_DAY,
  periodOf,
  type Reminder,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { findLive, selectLive, type Stored } from '../database/records';
import type { RecordKey } from '../database/recordWriter';
import { Problem } from '../problem';
import { advanced, handOverPayment } from './dueDates';
import { expenseFor, type Occurrence, unpaidOccurrences } from './occurrences';

export interface ListedReminder extends Stored<'reminder'> {
  /** `null` once a reminder that does not repeat has been paid. */
  next: Occurrence | null;
}

export interface Payment {
  amountMinor: number;
  categoryId: string;
  /** Today, unless given. */
  date?: Day;
}

export function createReminderService({ database, clock }: ServiceContext) {
  return {
    /** Soonest first, with the paid ones last. */
    list: () =>
      database.read(async sql => {
        const listed: ListedReminder[] = [];
        for (const reminder of await selectLive(sql, 'reminder')) {
          const [next = null] = await unpaidOccurrences(sql, reminder);
          listed.push({ ...reminder, next });
        }
        const due = ({ next }: ListedReminder) => next?.date ?? LAST_DAY;
        return listed.sort(
          (a, b) => comparePlain(due(a), due(b)) || compareTurkish(a.title, b.title)
        );
      }),

    save: (draft: Omit<Reminder, 'anchorDay'> & RecordKey) =>
      database.write(async writer => {
        const before = await findLive(writer, 'reminder', draft.id);

        const template = draft.linkedTemplateId
          ? await findLive(writer, 'template', draft.linkedTemplateId)
          : null;
        if (before && template && !before.linkedTemplateId)
          await handOverPayment(writer, before, template.id);
        // A reminder or a template for the 31st keeps that day while the form shows 28 February.
        const anchorDay =
          [before?.anchorDay, template?.dayOfMonth].find(
            day => day && dayIn(periodOf(draft.dueDate), day) === draft.dueDate
          ) ?? dayOfMonthOf(draft.dueDate);
        await writer.put('reminder', {
          ...draft,
          anchorDay,
          scope: template?.scope ?? draft.scope,
        });
      }),

    remove: (key: RecordKey) => database.writeUndoable(writer => writer.remove('reminder', key)),

    /** Enters the expense as paid, and moves the reminder to its next unpaid date. */
    markPaid: (occurrence: Pick<Occurrence, 'reminder' | 'paymentId'>, payment: Payment) =>
      database.writeUndoable(async writer => {
        const reminder = await findLive(writer, 'reminder', occurrence.reminder.id);
        if (!reminder) throw new Problem('recordGone');
        const row = await findLive(writer, 'transaction', occurrence.paymentId);
        if (row?.status === 'realised') return;
        await writer.put('transaction', {
          ...expenseFor({ ...occurrence, reminder }),
          ...row,
          date: clock.today(),
          ...payment,
          status: 'realised',
        });
        const next = await advanced(writer, reminder);
        if (next) await writer.put('reminder', next);
      }),
  };
}
