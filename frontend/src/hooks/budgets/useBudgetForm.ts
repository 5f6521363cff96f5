import { budgetSchema, type Scope, scopeSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { Stored } from '../../services/database/records';
import { confirm } from '../../stores/question';
import { useCategories } from '../categories/useCategories';
import { amountText, chosenCategory, typedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useLive } from '../useLive';
import { usePeriod } from '../usePeriod';
import { useScope } from '../useScope';

const formSchema = budgetSchema.extend({
  limitMinor: typedAmount,
  categoryId: chosenCategory,
  scope: scopeSchema,
});

export interface BudgetSubject {
  budget?: Stored<'budget'>;
}

export const useBudgetSubject = (id?: string, scope?: Scope) =>
  useLive(['budget', id, scope], ['budget'], async ({ budgets }): Promise<BudgetSubject | null> => {
    const budget = id ? await budgets.find(id, scope) : undefined;
    return budget === null ? null : { budget };
  });

export function useBudgetForm(subject: BudgetSubject) {
  const budget = useOpened(subject.budget);
  const { categoryOf } = useCategories();
  const { t } = useTranslation();
  const { budgets } = useServices();
  const { formScope } = useScope();
  const shown = usePeriod();

  const mayReplace = () =>
    confirm({
      title: t('budgets.replaceTitle'),
      text: t('budgets.replaceText'),
      label: t('budgets.replace'),
    });

  const form = useFormScreen({
    schema: formSchema,
    initial: {
      limitMinor: amountText(budget?.limitMinor),
      categoryId: budget?.categoryId ?? null,
      period: budget?.period ?? shown.period,
      scope: budget?.scope ?? formScope,
    },
    async save(values) {
      if ((await budgets.wouldReplace(values, budget)) && !(await mayReplace())) return false;
      await budgets.save(values, budget);
    },
  });

  const remove =
    budget &&
    (() =>
      form.closeAfter(
        () => budgets.remove(budget),
        t('budgets.deleted', categoryOf(budget.categoryId))
      ));
  return { form, remove };
}
