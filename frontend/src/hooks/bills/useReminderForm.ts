import {
  type Bill,
  type Day,
  dueDateIn,
  nextDueOf,
  periodOf,
  reminderSchema,
  shownDueDate,
  unpaidOf,
} from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { inheritedTerms } from '../../services/bills/links';
import { amountText, optionalTypedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useToday } from '../useDates';
import { useLive } from '../useLive';
import { useScope } from '../useScope';
import { initialTerms, storedTerms, termsSchema } from './billTerms';

const formSchema = reminderSchema
  .pick({ title: true, dueDate: true, repeat: true, leadDays: true })
  .extend({
    ...termsSchema.shape,
    amountMinor: optionalTypedAmount,
    categoryId: reminderSchema.shape.categoryId.unwrap(),
    templateId: reminderSchema.shape.linkedTemplateId.unwrap(),
  })
  .refine(({ autoPay, amountMinor, templateId }) => !autoPay || amountMinor || templateId, {
    path: ['amountMinor'],
    error: 'bills.autoPayNeedsAmount',
  });

export interface ReminderSubject {
  /** The reminder's bill, or that of the template that a new reminder is made for. */
  bill?: Bill;
  /** Templates of the same type that have no other reminder. */
  linkable: Bill[];
}

/** By its own id or by its template's, which may have no reminder yet. */
export function useReminderSubject(id?: string, templateId?: string) {
  const period = periodOf(useToday());
  return useLive(
    ['reminder', id, templateId],
    ['template'],
    async ({ bills, templates }): Promise<ReminderSubject | null> => {
      const bill = (await bills.find({ reminderId: id, templateId })) ?? undefined;
      const linkable = (await templates.list(period))
        .map(({ occurrence }) => occurrence.bill)
        .filter(({ type }) => type === (bill?.type ?? 'expense'))
        .filter(({ reminderId }) => !reminderId || reminderId === bill?.reminderId);
      return id && !bill ? null : { bill, linkable };
    }
  );
}

/** A new reminder starts at what its template has waiting in the ledger, or else at its next day. */
function valuesFrom(template: Bill, today: Day) {
  const next = unpaidOf(template, today).find(one => !one.notAdded || one.date >= today);
  return { title: template.title, dueDate: dueDateIn(template, next?.period ?? periodOf(today)) };
}

export function useReminderForm({ linkable, ...subject }: ReminderSubject) {
  const { t } = useTranslation();
  const { reminders, notices, newId } = useServices();
  const today = useToday();
  const { formScope } = useScope();
  const bill = useOpened(subject.bill);
  const reminder = bill?.reminder && { ...bill.reminder, ...inheritedTerms(bill) };
  const shownDate = useOpened(reminder && shownDueDate(bill, reminder, today));

  const form = useFormScreen({
    schema: formSchema,
    initial: {
      ...initialTerms(bill ?? { scope: formScope }),
      title: reminder?.title ?? '',
      amountMinor: amountText(bill?.amountMinor),
      categoryId: bill?.categoryId ?? null,
      dueDate: shownDate ?? today,
      repeat: reminder?.repeat ?? 'monthly',
      leadDays: reminder?.leadDays ?? 1,
      templateId: bill?.template?.id ?? null,
      ...(bill && !reminder && valuesFrom(bill, today)),
    },
    async save({
      title,
      dueDate,
      repeat,
      leadDays,
      templateId,
      amountMinor,
      categoryId,
      ...terms
    }) {
      // A linked reminder's terms are its template's.
      const own = !templateId && { amountMinor, categoryId, ...storedTerms(terms, today, bill) };
      const values = { title, repeat, leadDays, ...own };
      if (reminder) {
        const changes = {
          ...values,
          ...(dueDate !== shownDate && { dueDate }),
          ...(templateId !== (bill.template?.id ?? null) && { linkedTemplateId: templateId }),
        };
        const from = terms.backdated ? nextDueOf(bill, today)?.period : undefined;
        await reminders.update(reminder, changes, from);
      } else {
        const { scope, type } = linkable.find(({ id }) => id === templateId) ?? {
          ...bill,
          ...terms,
        };
        await reminders.save({
          id: newId(),
          scope,
          type,
          dueDate,
          linkedTemplateId: templateId,
          ...values,
        });
      }
      await notices.askPermission().catch(console.warn);
    },
  });
  const linkedId = useWatch({ control: form.control, name: 'templateId' });

  return {
    form,
    linked: linkable.find(({ id }) => id === linkedId),
    link(templateId: string | null) {
      const chosen = linkable.find(({ id }) => id === templateId);
      const set = { shouldDirty: true };
      form.setValue('templateId', templateId, set);
      if (!chosen || reminder) return;
      const { title, dueDate } = valuesFrom(chosen, today);
      if (form.getValues('title') === '') form.setValue('title', title, set);
      if (form.getValues('dueDate') === today) form.setValue('dueDate', dueDate, set);
    },
    remove:
      reminder &&
      (() =>
        form.closeAfter(
          () => reminders.remove(reminder),
          t('reminders.deleted', { name: reminder.title })
        )),
  };
}
