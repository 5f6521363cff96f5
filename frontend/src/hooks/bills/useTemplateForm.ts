import { dayOfMonthOf, flowOf, scopeSchema, templateSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import type { Stored } from '../../services/database/records';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { isProblem } from '../../services/problem';
import { showToast } from '../../stores/toast';
import { amountText, chosenCategory, typedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useLive } from '../useLive';
import { useNavigate } from '../useNavigate';
import { useScope } from '../useScope';

const formSchema = templateSchema.extend({
  amountMinor: typedAmount,
  categoryId: chosenCategory,
  dayOfMonth: z
    .string()
    .transform(Number)
    .refine(day => templateSchema.shape.dayOfMonth.safeParse(day).success, 'dayOfMonth'),
  active: z.boolean(),
  scope: scopeSchema,
});

export interface TemplateSubject {
  template?: Stored<'template'>;
  /** The transaction that a new template is drawn from. */
  row?: LedgerRow;
}

export const useTemplateSubject = (id?: string, transactionId?: string) =>
  useLive(
    ['template', id, transactionId],
    ['template'],
    async (services): Promise<TemplateSubject | null> => {
      const template = id ? await services.templates.find(id) : undefined;
      const row = transactionId ? await services.transactions.find(transactionId) : undefined;
      return template === null || row === null ? null : { template, row };
    }
  );

export function useTemplateForm({ template, row }: TemplateSubject) {
  const { t } = useTranslation();
  const { templates, newId } = useServices();
  const { formScope } = useScope();
  const navigate = useNavigate();
  const source = template ?? row;

  const form = useFormScreen({
    schema: formSchema,
    initial: {
      type: flowOf(source?.type ?? 'expense'),
      amountMinor: amountText(source?.amountMinor),
      categoryId: source?.categoryId ?? null,
      scope: source?.scope ?? formScope,
      title: template?.title ?? row?.note ?? '',
      dayOfMonth: String(template?.dayOfMonth ?? (row ? dayOfMonthOf(row.date) : 1)),
      active: template?.active ?? true,
    },
    async save(values) {
      try {
        await templates.save({ ...values, id: template?.id ?? newId() }, row);
      } catch (error) {
        if (!isProblem(error, 'templateLimit')) throw error;
        navigate('Paywall', { reason: 'templateLimit' });
        return false;
      }
      if (row) showToast({ text: t('templates.saved') });
    },
  });

  const remove =
    template && (() => form.closeAfter(() => templates.remove(template), t('templates.deleted')));
  return { form, remove };
}
