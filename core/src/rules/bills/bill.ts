import { dayIn, dayOfMonthOf } from '../../calendar';
import {
  derivedIds,
  type Flow,
  type Period,
  type Reminder,
  type Scope,
  type Skip,
  type Template,
  type Transaction,
} from '../../model';

type Saved<Data> = Data & { id: string; scope: Scope; createdBy: string | null };
export type BillRow = Saved<Transaction>;

/** Names a bill by either half. A bill, its rows and its skips all fit. */
export interface BillLink {
  templateId?: string | null;
  reminderId?: string;
}

/** What the template decides, or the reminder where there is none. */
export type BillTerms = Omit<Pick<Reminder, keyof Reminder & keyof Template>, 'type' | 'active'> & {
  type: Flow;
  active: boolean;
  scope: Scope;
};

/** A template, a reminder, or the two linked, with the history of both. */
export interface Bill extends BillTerms {
  /** The id of the half that holds the terms. */
  id: string;
  createdBy: string | null;
  template?: Saved<Template>;
  reminder?: Saved<Reminder>;
  templateId?: string;
  reminderId?: string;
  dayOfMonth: number;
  repeat: Reminder['repeat'];
  rows: BillRow[];
  /** Months paid in full whose rows were left unread, so that a long history costs little. */
  paidMonths: Set<Period>;
  skips: Saved<Skip>[];
}

const dayOf = ({ anchorDay, dueDate }: Reminder) => anchorDay ?? dayOfMonthOf(dueDate);

const noHistory = () => ({ rows: [], paidMonths: new Set<Period>(), skips: [] });

export const templateBill = (template: Saved<Template>): Bill => ({
  ...template,
  ...noHistory(),
  template,
  templateId: template.id,
  repeat: 'monthly',
});

/** The reminder says when, and its template says what. A one-off does not end its template. */
export const reminderBill = (reminder: Saved<Reminder>, template?: Saved<Template>): Bill => ({
  type: 'expense',
  active: true,
  ...(template ?? reminder),
  ...noHistory(),
  template,
  reminder,
  templateId: reminder.linkedTemplateId ?? undefined,
  reminderId: reminder.id,
  dayOfMonth: dayOf(reminder),
  repeat: template && reminder.repeat === 'none' ? 'monthly' : reminder.repeat,
});

export const amountIn = ({ amountMinor, earlierAmounts }: Bill, period: Period) =>
  earlierAmounts?.find(({ before }) => period < before)?.amountMinor ?? amountMinor;

export const dueDateIn = ({ repeat, reminder, dayOfMonth }: Bill, period: Period) =>
  reminder && repeat === 'none' ? reminder.dueDate : dayIn(period, dayOfMonth);

/** What a bill gives its row for a month. Every phone derives the same id. */
export const rowOfBill = (bill: Bill, period: Period) => ({
  id: bill.templateId
    ? derivedIds.templateRow(bill.templateId, period)
    : derivedIds.reminderRow(bill.id, dayIn(period, bill.reminder?.idDay ?? bill.dayOfMonth)),
  scope: bill.scope,
  type: bill.type,
  amountMinor: amountIn(bill, period),
  categoryId: bill.categoryId,
  date: dueDateIn(bill, period),
  note: bill.title,
  cardId: bill.cardId,
  propertyId: bill.propertyId,
  templateId: bill.templateId ?? null,
  reminderId: bill.reminderId,
  billPeriod: period,
});
