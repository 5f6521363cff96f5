import {
  type Bill,
  comparePlain,
  compareTurkish,
  firstPeriodOf,
  isUnpaid,
  LAST_DAY,
  type Occurrence,
  occurrenceIn,
  occurrencesOf,
  type Period,
  periodOf,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import type { Stored } from '../database/records';
import type { Draft, RecordKey } from '../database/recordWriter';
import { type DueLine, foldArrears } from './arrears';
import { findBill, selectBills } from './billQueries';
import { addReminder, changeReminder, type ReminderValues } from './billWrites';
import { expectedOccurrence } from './expected';
import { followChange } from './followChange';
import { shareHistory } from './links';

export interface ListedReminder extends Stored<'reminder'> {
  bill: Bill;
  /** The oldest unpaid occurrence. `null` once the last one is paid or skipped. */
  next: Occurrence | null;
  /** This month's occurrence, or a one-off's only one. */
  current?: Occurrence;
  /** Its overdue months, where they are many. */
  arrears: DueLine['arrears'];
  /** The latest month from this one on that was skipped. */
  skipped?: Occurrence;
}

export function createReminderService(context: ServiceContext) {
  const { database, clock } = context;

  function listed(bill: Bill): ListedReminder[] {
    if (!bill.reminder) return [];
    const month = periodOf(clock.today());
    const owed = occurrencesOf(bill, clock.today()).filter(({ notAdded }) => !notAdded);
    const unpaid = owed.filter(isUnpaid);
    const [next = null] = unpaid;
    const arrears = foldArrears(unpaid.map(expectedOccurrence), clock.today())[0]?.arrears;
    const current =
      bill.repeat === 'none'
        ? occurrenceIn(bill, firstPeriodOf(bill.reminder))
        : owed.find(({ period }) => period === month);
    const skipped = owed.filter(one => one.state === 'skipped' && one.period >= month).at(-1);
    return [{ ...bill.reminder, bill, next, current, arrears, skipped }];
  }

  return {
    /** Soonest first, with the paused and the finished last. */
    list: () =>
      database.read(async sql => {
        const due = ({ bill, next }: ListedReminder) =>
          bill.active && next ? next.date : LAST_DAY;
        return (await selectBills(sql, periodOf(clock.today())))
          .flatMap(listed)
          .sort((a, b) => comparePlain(due(a), due(b)) || compareTurkish(a.title, b.title));
      }),

    save: (draft: Draft<'reminder'>) =>
      database.write(writer => addReminder(writer, draft, context)),

    update: (opened: Stored<'reminder'>, values: ReminderValues, from?: Period) =>
      database.write(writer => changeReminder(writer, opened, values, context, from)),

    remove: (key: RecordKey) =>
      database.writeUndoable(async writer => {
        const bill = await findBill(writer, { reminderId: key.id });
        if (bill) await shareHistory(writer, bill);
        await writer.remove('reminder', bill?.reminder ?? key);
        if (bill) await followChange(writer, { templateId: bill.templateId }, [bill], context);
      }),
  };
}
