import { contributionSchema } from '@evcek/core';
import { useServices } from '../../context/services';
import { typedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useToday } from '../useDates';

const formSchema = contributionSchema.extend({ amountMinor: typedAmount });

export function useContributionForm(goalId: string) {
  const { goals } = useServices();
  return useFormScreen({
    schema: formSchema,
    initial: { goalId, amountMinor: '', date: useToday() },
    save: goals.contribute,
  });
}
