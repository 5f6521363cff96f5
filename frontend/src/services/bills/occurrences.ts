import { type Day, dueDatesOf, paymentIdOf } from '@evcek/core';
import { findLive, selectLive, type Stored } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { type LedgerRow, selectSeries } from '../ledger/ledgerQueries';

/** One due date of a reminder that has not been paid. */
export interface Occurrence {
  reminder: Stored<'reminder'>;
  date: Day;
  paymentId: string;
  /** The planned expense that already stands for it in the ledger, if there is one. */
  row: LedgerRow | null;
  amountMinor: number | null;
  categoryId: string | null;
}

/** The next unpaid occurrence however far off it is, and any more up to `through`. */
export async function unpaidOccurrences(sql: Sql, reminder: Stored<'reminder'>, through: Day = '') {
  const { linkedTemplateId, dueDate } = reminder;
  const template = linkedTemplateId ? await findLive(sql, 'template', linkedTemplateId) : null;
  const payments = await selectSeries(sql, paymentIdOf(reminder, dueDate));

  const unpaid: Occurrence[] = [];
  for (const date of dueDatesOf(reminder)) {
    if (date > through && unpaid.length > 0) break;
    const paymentId = paymentIdOf(reminder, date);
    const row = payments.find(payment => payment.id === paymentId) ?? null;
    if (row?.status === 'realised') continue;
    const amountMinor = row?.amountMinor ?? template?.amountMinor ?? reminder.amountMinor;
    const categoryId = row?.categoryId ?? template?.categoryId ?? reminder.categoryId;
    unpaid.push({ reminder, date, paymentId, row, amountMinor, categoryId });
  }
  return unpaid;
}

/** The same for every reminder. Two reminders linked to one template make one payment. */
export async function allUnpaidOccurrences(sql: Sql, through: Day): Promise<Occurrence[]> {
  const byPayment = new Map<string, Occurrence>();
  for (const reminder of await selectLive(sql, 'reminder')) {
    for (const occurrence of await unpaidOccurrences(sql, reminder, through)) {
      byPayment.set(occurrence.paymentId, occurrence);
    }
  }
  return [...byPayment.values()];
}

/** What the expense that pays an occurrence takes from its reminder. */
export const expenseFor = ({
  reminder,
  paymentId,
}: Pick<Occurrence, 'reminder' | 'paymentId'>) => ({
  id: paymentId,
  type: 'expense' as const,
  scope: reminder.scope,
  note: reminder.title,
  templateId: reminder.linkedTemplateId,
});
