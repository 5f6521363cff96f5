/** Linking and parting a template and a reminder. Neither changes what was paid. */
import {
  type Bill,
  type BillLink,
  billTermsShape,
  dayIn,
  onDayOfMonth,
  periodOf,
  type Reminder,
} from '@evcek/core';
import { selectLive } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import { Problem } from '../problem';
import { findBill } from './billQueries';
import { followChange } from './followChange';
import type { BillContext } from './payments';

const TERMS = Object.keys(billTermsShape) as (keyof typeof billTermsShape)[];
/** What a template takes from its new reminder, where it has none of its own. */
const OFFERED = TERMS.filter(term => term !== 'earlierAmounts' && term !== 'pausedOn');
const INHERITED = [...TERMS, 'type', 'amountMinor', 'categoryId', 'active'] as const;

export async function joinTemplate(
  writer: RecordWriter,
  reminderId: string,
  templateId: string,
  context: BillContext
) {
  const [own, other] = [
    await findBill(writer, { reminderId }),
    await findBill(writer, { templateId }),
  ];
  if (!own?.reminder || !other?.template) throw new Problem('recordGone');
  const { reminder } = own;
  const { template } = other;

  // A template for the 31st keeps that day when its reminder starts on 28 February.
  const sameDay = dayIn(periodOf(reminder.dueDate), template.dayOfMonth) === reminder.dueDate;
  await writer.patch('reminder', reminder, {
    linkedTemplateId: templateId,
    ...(sameDay && onDayOfMonth(reminder, template.dayOfMonth)),
  });
  const taken = OFFERED.map(term => [term, template[term] ?? reminder[term]] as const);
  await writer.patch('template', template, Object.fromEntries(taken));
  await followChange(writer, { templateId }, [own, other], context);
}

/** Points the history at both halves, so that either can go on without the other. */
export async function shareHistory(writer: RecordWriter, bill: Bill) {
  const { templateId, reminderId } = bill;
  if (!templateId || !reminderId) return;
  const halves = [
    ...(await selectLive(writer, 'template')),
    ...(await selectLive(writer, 'reminder')),
  ];
  const live = new Set(halves.map(half => half.id));
  const keptOr = (held: string | null | undefined, id: string) =>
    held && live.has(held) ? held : id;
  const linkOf = (held: BillLink) => ({
    templateId: keptOr(held.templateId, templateId),
    reminderId: keptOr(held.reminderId, reminderId),
  });
  await writer.patchMany(
    'transaction',
    bill.rows.map(row => [row, linkOf(row)]),
    { automatic: true }
  );
  await writer.patchMany(
    'skip',
    bill.skips.map(skip => [skip, linkOf(skip)]),
    { automatic: true }
  );
}

/** What a reminder holds once it is without its template. */
export const inheritedTerms = ({ template }: Bill): Partial<Reminder> | undefined =>
  template && Object.fromEntries(INHERITED.map(term => [term, template[term]]));

/** Lets a reminder go on alone, with the history and with its template's current terms. */
export async function leaveTemplate(
  writer: RecordWriter,
  bill: Bill,
  values: { linkedTemplateId?: null } = {}
) {
  if (!bill.reminder) return;
  await shareHistory(writer, bill);
  await writer.patch('reminder', bill.reminder, { ...inheritedTerms(bill), ...values });
}
