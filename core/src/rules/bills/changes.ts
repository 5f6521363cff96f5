/** What an edit to a bill means for its stored fields and its rows. */
import { dayIn, dayOfMonthOf, periodOf } from '../../calendar';
import { type Day, MAX_EARLIER_AMOUNTS, type Period, type Reminder } from '../../model';
import { type Bill, type BillRow, dueDateIn, rowOfBill } from './bill';
import { fallsIn, firstPeriodOf, nextDueOf, type Occurrence } from './occurrences';

/** The amounts that the months before `from` keep when a new one starts. */
export function amountsBefore(bill: Bill, from: Period): Bill['earlierAmounts'] {
  const earlier = bill.earlierAmounts ?? [];
  const amountMinor = earlier.find(({ before }) => before >= from)?.amountMinor ?? bill.amountMinor;
  if (amountMinor === null || bill.repeat === 'none') return bill.earlierAmounts;
  const kept = earlier.filter(({ before }) => before < from);
  return [...kept, { before: from, amountMinor }].slice(-MAX_EARLIER_AMOUNTS);
}

/** A reminder's schedule on another day of the month. */
export const onDayOfMonth = (reminder: Reminder, day: number) => ({
  anchorDay: day,
  dueDate: dayIn(periodOf(reminder.dueDate), day),
  idDay: reminder.idDay ?? reminder.anchorDay ?? dayOfMonthOf(reminder.dueDate),
});

/** The date that a reminder's form shows: the next that is unpaid. */
export const shownDueDate = (bill: Bill, reminder: Reminder, today: Day) =>
  dueDateIn(bill, nextDueOf(bill, today)?.period ?? firstPeriodOf(reminder));

/** A reminder's schedule after its next date or its repeat was changed. Paid months stay paid. */
export function rescheduled(
  bill: Bill,
  reminder: Reminder,
  { dueDate, repeat }: Pick<Reminder, 'dueDate' | 'repeat'>,
  today: Day
): Partial<Reminder> {
  const [first, month] = [firstPeriodOf(reminder), periodOf(dueDate)];
  // One for the 31st keeps that day while the form shows 28 February.
  const day = dayIn(month, bill.dayOfMonth) === dueDate ? bill.dayOfMonth : dayOfMonthOf(dueDate);
  const moved = onDayOfMonth(reminder, day);
  if (bill.repeat === 'none' && repeat === 'none') return { ...moved, dueDate, period: first };

  const next = periodOf(shownDueDate(bill, reminder, today));
  const sameRun = repeat === bill.repeat && fallsIn(bill, month) && first <= month && month <= next;
  return sameRun ? moved : { ...moved, dueDate, repeat, period: undefined };
}

const FOLLOWED = ['amountMinor', 'date', 'note', 'categoryId', 'cardId', 'propertyId'] as const;

/** The fields in which a row differs from what its bill would give it. */
export const ownFields = (row: BillRow, bill: Bill, period: Period) =>
  FOLLOWED.filter(field => row[field] !== rowOfBill(bill, period)[field]);

/** What a part payment keeps of the planned row that it replaces. */
export const restOf = ({ date }: BillRow, { bill, period }: Occurrence) =>
  date !== dueDateIn(bill, period) && { restDate: date };

/** What a bill's change brings to an unpaid row: each field that the user has not changed there. */
export function followBill(row: BillRow, period: Period, before: Bill, after: Bill, today: Day) {
  const [old, now] = [rowOfBill(before, period), rowOfBill(after, period)];
  const fields = period < periodOf(today) ? FOLLOWED.slice(0, 2) : FOLLOWED;
  const values: Partial<BillRow> = Object.fromEntries(
    fields
      .filter(field => row[field] === old[field] && now[field] !== null)
      .map(field => [field, now[field]])
  );
  // A category belongs to one type.
  return values.categoryId ? { ...values, type: now.type } : values;
}
