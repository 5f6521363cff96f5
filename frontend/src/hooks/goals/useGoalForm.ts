import { daySchema, goalSchema, scopeSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import type { TrackedGoal } from '../../services/goals/goalService';
import { amountText, optionalTypedAmount, typedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useAccount } from '../session/useAccount';
import { useScope } from '../useScope';

const formSchema = goalSchema.extend({
  targetMinor: typedAmount,
  openingMinor: optionalTypedAmount,
  deadline: daySchema.nullable(),
  archived: z.boolean(),
  scope: scopeSchema,
});

export function useGoalForm(goal?: TrackedGoal) {
  const opened = useOpened(goal);
  const { t } = useTranslation();
  const { goals, newId } = useServices();
  const { formScope } = useScope();
  const account = useAccount();
  const openedWith = opened?.steps.find(step => step.opening)?.amountMinor ?? null;

  const form = useFormScreen({
    schema: formSchema,
    initial: {
      targetMinor: amountText(goal?.targetMinor),
      title: goal?.title ?? '',
      openingMinor: amountText(openedWith),
      deadline: goal?.deadline ?? null,
      archived: goal?.archived ?? false,
      scope: goal?.scope ?? formScope,
    },
    save: ({ openingMinor, ...values }) =>
      goals.save(
        { ...values, id: goal?.id ?? newId() },
        openingMinor === openedWith ? undefined : openingMinor,
        opened
      ),
  });

  return {
    form,
    remove:
      goal &&
      (() =>
        form.closeAfter(() => goals.remove(goal.id), t('goals.deleted', { title: goal.title }))),
    staysShared:
      account.householdId !== null &&
      goal?.scope === 'household' &&
      goal.steps.some(step => step.createdBy !== account.id),
  };
}
