/** Making, changing and deleting bills, for use inside a write. */
import {
  amountsBefore,
  type Bill,
  type BillTerms,
  firstPeriodOf,
  FREE_TEMPLATE_LIMIT,
  onDayOfMonth,
  type Period,
  periodOf,
  rescheduled,
  shownDueDate,
} from '@evcek/core';
import type { Stored } from '../database/records';
import type { Draft, RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import { listLinkedAmount } from '../sync/linkedAmounts';
import { findBill, selectActiveTemplates } from './billQueries';
import { followChange } from './followChange';
import { joinTemplate, leaveTemplate } from './links';
import type { BillContext } from './payments';
import { unskip } from './skips';

export type TemplateValues = Partial<Draft<'template'>>;
export type ReminderValues = Partial<Draft<'reminder'>>;

/** One that is already active stays so, even above the limit after premium has ended. */
export async function mayBeActive(sql: Sql, { user }: BillContext, id?: string) {
  if (user.getState().isPremium) return true;
  const active = await selectActiveTemplates(sql);
  return active.length < FREE_TEMPLATE_LIMIT || active.some(template => template.id === id);
}

/** What is stored beside a new amount or a pause. A rise that has not begun can be corrected. */
function notedTerms(
  bill: Bill,
  opened: Partial<BillTerms>,
  { amountMinor = opened.amountMinor, active }: Partial<BillTerms>,
  { clock }: BillContext,
  from?: Period
) {
  const thisMonth = periodOf(clock.today());
  const latestRise = bill.earlierAmounts?.at(-1)?.before ?? thisMonth;
  const start = from ?? (latestRise > thisMonth ? latestRise : thisMonth);
  const switched = active !== undefined && active !== (opened.active ?? true);
  return {
    ...(amountMinor !== opened.amountMinor && { earlierAmounts: amountsBefore(bill, start) }),
    ...(switched ? { pausedOn: active ? undefined : clock.today() } : { active: opened.active }),
  };
}

export async function addTemplate(
  writer: RecordWriter,
  draft: Draft<'template'>,
  context: BillContext
) {
  if (draft.active !== false && !(await mayBeActive(writer, context, draft.id)))
    throw new Problem('templateLimit');
  await writer.put('template', draft);
}

export async function changeTemplate(
  writer: RecordWriter,
  opened: Stored<'template'>,
  values: TemplateValues,
  context: BillContext,
  from?: Period
) {
  const before = await findBill(writer, { templateId: opened.id });
  if (values.active && !opened.active && !(await mayBeActive(writer, context, opened.id)))
    throw new Problem('templateLimit');
  if (!before?.template) return writer.patch('template', opened, values);
  const noted = notedTerms(before, opened, values, context, from);
  await writer.patch('template', opened, { ...values, ...noted });

  const { reminder } = before;
  const day =
    values.dayOfMonth === opened.dayOfMonth ? before.template.dayOfMonth : values.dayOfMonth;
  if (reminder && day && day !== before.dayOfMonth)
    await writer.patch('reminder', reminder, onDayOfMonth(reminder, day));
  const madePersonal = values.scope === 'personal' && opened.scope === 'household';
  // Another member's reminder cannot follow its template out of the household.
  if (madePersonal && reminder && reminder.createdBy !== context.user.getState().id)
    await leaveTemplate(writer, before, { linkedTemplateId: null });
  await followChange(writer, { templateId: opened.id }, [before], context);
}

export async function addReminder(
  writer: RecordWriter,
  draft: Draft<'reminder'>,
  context: BillContext
) {
  const { linkedTemplateId, ...own } = draft;
  await writer.put('reminder', own);
  if (linkedTemplateId) await joinTemplate(writer, draft.id, linkedTemplateId, context);
}

/** A `dueDate` among the values is the next date that is unpaid, as the form shows it. */
export async function changeReminder(
  writer: RecordWriter,
  opened: Stored<'reminder'>,
  values: ReminderValues,
  context: BillContext,
  from?: Period
) {
  const link = { reminderId: opened.id };
  const {
    linkedTemplateId = opened.linkedTemplateId,
    dueDate = opened.dueDate,
    repeat = opened.repeat,
    ...own
  } = values;
  const relinked = linkedTemplateId !== opened.linkedTemplateId;
  const linked = relinked && (await findBill(writer, link));
  if (linked) {
    await leaveTemplate(writer, linked, { linkedTemplateId: null });
    await followChange(writer, { templateId: linked.templateId }, [linked], context);
  }

  const before = await findBill(writer, link);
  if (!before?.reminder) return writer.patch('reminder', opened, values);
  const { reminder } = before;
  const today = context.clock.today();
  await writer.patch('reminder', opened, {
    ...own,
    ...notedTerms(before, opened, own, context, from),
  });
  const { amountMinor = opened.amountMinor } = own;
  if (before.template && amountMinor !== opened.amountMinor)
    await listLinkedAmount(writer, opened.id);
  if (dueDate !== opened.dueDate || repeat !== opened.repeat) {
    const wanted = {
      dueDate: dueDate === opened.dueDate ? shownDueDate(before, reminder, today) : dueDate,
      repeat: repeat === opened.repeat ? reminder.repeat : repeat,
    };
    await writer.patch('reminder', reminder, rescheduled(before, reminder, wanted, today));
    // A one-off keeps its month wherever it moves, so its skip would follow it.
    if (before.repeat === 'none') await unskip(writer, before, firstPeriodOf(reminder));
  }
  await followChange(writer, link, [before], context);
  if (relinked && linkedTemplateId)
    await joinTemplate(writer, opened.id, linkedTemplateId, context);
}

/** Changes the half that holds the terms. A new amount starts in `from`, or else this month. */
export async function changeBill(
  writer: RecordWriter,
  { template, reminder }: Bill,
  values: Partial<Pick<Stored<'template'>, keyof BillTerms>>,
  context: BillContext,
  from?: Period
) {
  if (template) await changeTemplate(writer, template, values, context, from);
  else if (reminder) await changeReminder(writer, reminder, values, context, from);
}

/** Deletes both halves and the unpaid rows. What was paid stays. */
export async function removeBill(writer: RecordWriter, { template, reminder, rows }: Bill) {
  await writer.removeMany(
    'transaction',
    rows.filter(row => row.status === 'planned')
  );
  if (template) await writer.remove('template', template);
  if (reminder) await writer.remove('reminder', reminder);
}
