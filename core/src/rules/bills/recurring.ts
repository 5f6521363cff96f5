import { addMonthsToDay, dayIn, periodOf } from '../../calendar';
import {
  type Day,
  derivedIds,
  LAST_DAY,
  type Period,
  type Reminder,
  type Template,
  type Transaction,
} from '../../model';

const MONTHS_APART = { monthly: 1, yearly: 12 };

/** A reminder's due dates in order, from the earliest that may be unpaid. */
export function* dueDatesOf({ dueDate, repeat, anchorDay }: Reminder): Generator<Day> {
  for (let date = dueDate; date <= LAST_DAY;) {
    yield date;
    if (repeat === 'none') return;
    date = addMonthsToDay(date, MONTHS_APART[repeat], anchorDay ?? undefined);
  }
}

export const previousDueDate = ({ dueDate, repeat, anchorDay }: Reminder) =>
  repeat === 'none' ? null : addMonthsToDay(dueDate, -MONTHS_APART[repeat], anchorDay ?? undefined);

/** The id of the expense that pays an occurrence. A linked reminder shares its template's row. */
export const paymentIdOf = (reminder: Reminder & { id: string }, dueDate: Day) =>
  reminder.linkedTemplateId
    ? derivedIds.templateRow(reminder.linkedTemplateId, periodOf(dueDate))
    : derivedIds.reminderRow(reminder.id, dueDate);

/** The planned row that a template makes. Its id remembers the month, whatever its date becomes. */
export const rowFromTemplate = (
  template: Template & { id: string },
  period: Period
): Transaction & { id: string } => ({
  id: derivedIds.templateRow(template.id, period),
  type: template.type,
  amountMinor: template.amountMinor,
  categoryId: template.categoryId,
  date: dayIn(period, template.dayOfMonth),
  status: 'planned',
  note: template.title,
  templateId: template.id,
  instalment: null,
});
