import { addMonths, type Day, dayIn, periodOf, reminderSchema, scopeSchema } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { MonthTemplate } from '../../services/bills/templateService';
import type { ListedReminder } from '../../services/bills/reminderService';
import { amountText, optionalTypedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useToday } from '../useDates';
import { useLive } from '../useLive';
import { useScope } from '../useScope';

const { categoryId, linkedTemplateId } = reminderSchema.shape;
const formSchema = reminderSchema.omit({ anchorDay: true }).extend({
  amountMinor: optionalTypedAmount,
  categoryId: categoryId.unwrap(),
  linkedTemplateId: linkedTemplateId.unwrap(),
  scope: scopeSchema,
});

export interface ReminderSubject {
  reminder?: ListedReminder;
  /** The template that a new reminder is made for. */
  template?: MonthTemplate;
  /** Expense templates that have no other reminder. */
  linkable: MonthTemplate[];
}

/** By its own id or by its template's, which may have no reminder yet. */
export function useReminderSubject(id?: string, templateId?: string) {
  const period = periodOf(useToday());
  return useLive(
    ['reminder', id, templateId],
    ['template'],
    async (services): Promise<ReminderSubject | null> => {
      const all = await services.reminders.list();
      const reminder = all.find(one => one.id === id || one.linkedTemplateId === templateId);
      const taken = all.filter(other => other !== reminder).map(other => other.linkedTemplateId);
      const linkable = (await services.templates.list(period)).filter(
        one => one.type === 'expense' && !taken.includes(one.id)
      );
      return id && !reminder
        ? null
        : { reminder, linkable, template: linkable.find(one => one.id === templateId) };
    }
  );
}

function valuesFrom(template: MonthTemplate, today: Day) {
  const thisMonth = dayIn(periodOf(today), template.dayOfMonth);
  return {
    title: template.title,
    amountMinor: amountText(template.amountMinor),
    categoryId: template.categoryId,
    dueDate:
      thisMonth >= today ? thisMonth : dayIn(addMonths(periodOf(today), 1), template.dayOfMonth),
    repeat: 'monthly' as const,
    linkedTemplateId: template.id,
  };
}

export function useReminderForm({ reminder, template, linkable }: ReminderSubject) {
  const { t } = useTranslation();
  const { reminders, notices, newId } = useServices();
  const today = useToday();
  const { formScope } = useScope();

  const form = useFormScreen({
    schema: formSchema,
    initial: {
      title: reminder?.title ?? '',
      amountMinor: amountText(reminder?.amountMinor),
      categoryId: reminder?.categoryId ?? null,
      dueDate: reminder?.next?.date ?? reminder?.dueDate ?? today,
      repeat: reminder?.repeat ?? 'monthly',
      leadDays: reminder?.leadDays ?? 1,
      linkedTemplateId: reminder?.linkedTemplateId ?? null,
      scope: reminder?.scope ?? formScope,
      ...(template && !reminder && valuesFrom(template, today)),
    },
    async save(values) {
      await reminders.save({ ...values, id: reminder?.id ?? newId() });
      await notices.askPermission().catch(console.warn);
    },
  });
  const linkedId = useWatch({ control: form.control, name: 'linkedTemplateId' });

  return {
    form,
    linked: linkable.find(({ id }) => id === linkedId),
    link(id: string | null) {
      const chosen = linkable.find(one => one.id === id);
      const values = form.getValues();
      const filled = chosen && values.title === '' ? valuesFrom(chosen, today) : {};
      form.reset({ ...values, ...filled, linkedTemplateId: id }, { keepDefaultValues: true });
    },
    remove:
      reminder && (() => form.closeAfter(() => reminders.remove(reminder), t('reminders.deleted'))),
  };
}
