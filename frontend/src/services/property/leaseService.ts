import {
  type Bill,
  type Day,
  isRunning,
  nextDueOf,
  type Period,
  periodOf,
  dueDateIn,
  renewalDue,
  renewalsPassed,
  type Scope,
} from '@evcek/core';
import { findBill, selectBills } from '../bills/billQueries';
import { addReminder, changeBill } from '../bills/billWrites';
import type { ServiceContext } from '../context';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import { selectLeaseTerms } from './propertyQueries';

/** A reminder owes every month from its first, so rent that has not come shows as overdue. */
const RENT_REMINDER = { type: 'income', repeat: 'monthly', leadDays: 0 } as const;

export interface NewLease {
  propertyId: string;
  title: string;
  scope: Scope;
  amountMinor: number;
  dayOfMonth: number;
  leaseStart: Day;
  /** The first rent to expect. */
  dueDate: Day;
}

async function readRenewals(sql: Sql, today: Day) {
  if (!(await selectLeaseTerms(sql)).some(terms => renewalDue(terms, today))) return [];
  return (await selectBills(sql)).flatMap(bill => {
    const date = renewalDue(bill, today);
    return date && bill.active && isRunning(bill, date > today ? date : today)
      ? { bill, date }
      : [];
  });
}

export type Renewal = Awaited<ReturnType<typeof readRenewals>>[number];

/** A lease is a rent bill with a start date, whether the user receives the rent or pays it. */
export function createLeaseService(context: ServiceContext) {
  const { database, clock, newId } = context;

  const termsFrom = (leaseStart: Day) => ({
    leaseStart,
    leaseRenewed: renewalsPassed(leaseStart, clock.today()),
  });

  const change = (opened: Bill, work: (writer: RecordWriter, bill: Bill) => Promise<void>) =>
    database.writeUndoable(async writer => {
      const bill = await findBill(writer, opened);
      if (!bill) throw new Problem('recordGone');
      await work(writer, bill);
    });

  return {
    renewals: (today: Day) => database.read(sql => readRenewals(sql, today)),
    bills: () => database.read(sql => selectBills(sql)),

    add: ({ dayOfMonth, leaseStart, ...lease }: NewLease) =>
      database.writeUndoable(writer =>
        addReminder(
          writer,
          {
            ...lease,
            ...RENT_REMINDER,
            ...termsFrom(leaseStart),
            id: newId(),
            categoryId: 'rentalIncome',
            anchorDay: dayOfMonth,
          },
          context
        )
      ),

    /** Makes a rent bill a lease, or moves its start. A `propertyId` also links it. */
    setStart: (opened: Bill, leaseStart: Day, propertyId?: string) =>
      change(opened, async (writer, bill) => {
        const terms = leaseStart !== bill.leaseStart && termsFrom(leaseStart);
        await changeBill(writer, bill, { ...terms, ...(propertyId && { propertyId }) }, context);
        if (bill.type !== 'income' || bill.reminder || bill.leaseStart) return;
        const { id: linkedTemplateId, scope, title } = bill;
        const today = clock.today();
        const dueDate = nextDueOf(bill, today)?.date ?? dueDateIn(bill, periodOf(today));
        const reminder = { ...RENT_REMINDER, id: newId(), scope, title, dueDate, linkedTemplateId };
        await addReminder(writer, reminder, context);
      }),

    /** The bill goes on, with no more renewals. */
    clearStart: (opened: Bill) =>
      change(opened, (writer, bill) =>
        changeBill(writer, bill, { leaseStart: undefined, leaseRenewed: undefined }, context)
      ),

    /** Answers a renewal, with a new rent from its month on or with none. */
    renew: (opened: Bill, month: Period, amountMinor?: number) =>
      change(opened, (writer, bill) => {
        const values = { leaseRenewed: month, ...(amountMinor && { amountMinor }) };
        return changeBill(writer, bill, values, context, month);
      }),
  };
}
