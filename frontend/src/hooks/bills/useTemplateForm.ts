import { type Bill, dayOfMonthOf, flowOf, nextDueOf, templateSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { isProblem } from '../../services/problem';
import { showToast } from '../../stores/toast';
import { amountText, chosenCategory, typedAmount, typedDayOfMonth } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useToday } from '../useDates';
import { useLive } from '../useLive';
import { useNavigate } from '../useNavigate';
import { useScope } from '../useScope';
import { initialTerms, storedTerms, termsSchema } from './billTerms';

const formSchema = templateSchema.pick({ type: true, title: true }).extend({
  ...termsSchema.shape,
  amountMinor: typedAmount,
  categoryId: chosenCategory,
  dayOfMonth: typedDayOfMonth,
});

export interface TemplateSubject {
  bill?: Bill;
  /** The transaction that a new template is drawn from. */
  row?: LedgerRow;
}

export const useTemplateSubject = (id?: string, transactionId?: string) =>
  useLive(
    ['template', id, transactionId],
    ['template', 'reminder'],
    async ({ bills, transactions }): Promise<TemplateSubject | null> => {
      const bill = (await bills.find({ templateId: id })) ?? undefined;
      const row = transactionId ? await transactions.find(transactionId) : undefined;
      return (id && !bill?.template) || row === null ? null : { bill, row };
    }
  );

export function useTemplateForm(subject: TemplateSubject) {
  const { t } = useTranslation();
  const { templates, newId } = useServices();
  const { formScope } = useScope();
  const navigate = useNavigate();
  const today = useToday();
  const { bill, row } = useOpened(subject);
  const template = bill?.template;
  const source = template ?? row;

  const form = useFormScreen({
    schema: formSchema,
    initial: {
      ...initialTerms(source ?? { scope: formScope }),
      type: flowOf(source?.type ?? 'expense'),
      amountMinor: amountText(source?.amountMinor),
      categoryId: source?.categoryId ?? null,
      title: template?.title ?? row?.note ?? '',
      dayOfMonth: String(bill?.dayOfMonth ?? (row ? dayOfMonthOf(row.date) : 1)),
    },
    async save({ type, amountMinor, categoryId, title, dayOfMonth, ...terms }) {
      const own = { type, amountMinor, categoryId, title, dayOfMonth };
      const values = { ...own, ...storedTerms(terms, today, template) };
      const from = bill && terms.backdated ? nextDueOf(bill, today)?.period : undefined;
      try {
        if (template) await templates.update(template, values, from);
        else await templates.save({ ...values, id: newId() }, row);
      } catch (error) {
        if (!isProblem(error, 'templateLimit')) throw error;
        navigate('Paywall', { reason: 'templateLimit' });
        return false;
      }
      if (row) showToast({ text: t('templates.saved') });
    },
  });

  const remove =
    template &&
    (() =>
      form.closeAfter(
        () => templates.remove(template),
        t('templates.deleted', { name: template.title })
      ));
  return { form, remove };
}
