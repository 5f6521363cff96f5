import { contributionSchema } from '@evcek/core';
import { useServices } from '../../context/services';
import type { Stored } from '../../services/database/records';
import { amountText, typedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useToday } from '../useDates';

const formSchema = contributionSchema.extend({ amountMinor: typedAmount });

export function useContributionForm(goalId: string, contribution?: Stored<'contribution'>) {
  const { goals } = useServices();
  const today = useToday();
  const opened = useOpened(contribution);
  return useFormScreen({
    schema: formSchema,
    initial: { goalId, amountMinor: amountText(opened?.amountMinor), date: opened?.date ?? today },
    save: values => (opened ? goals.correctContribution(opened, values) : goals.contribute(values)),
  });
}
