import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Detail } from '../../components/ui/Text';
import { useContributionForm } from '../../hooks/goals/useContributionForm';
import { useGoal } from '../../hooks/goals/useGoals';
import { useToday } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import type { RouteProps } from '../../navigation/routes';
import type { TrackedGoal } from '../../services/goals/goalService';

function Form({ goal, id }: { goal: TrackedGoal; id?: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const amount = useMoney().lira(goal.remainingMinor);
  const form = useContributionForm(
    goal.id,
    goal.steps.find(step => step.id === id)
  );
  const { control, submit } = form;

  return (
    <FormScreen title={t(id ? 'goals.editStep' : 'goals.contribute')} form={form}>
      <AmountField
        autoFocus={!id}
        control={control}
        name="amountMinor"
        label={t('common.amount')}
        onSubmitEditing={submit}
      />
      <RowsCard>
        <ListRow icon="flag" title={goal.title} detail={t('goals.left', { amount })} />
      </RowsCard>
      <DateField control={control} name="date" label={t('common.date')} latest={today} />
      <Detail>{t('goals.contributeHint')}</Detail>
    </FormScreen>
  );
}

export function ContributionFormScreen({ route }: RouteProps<'ContributionForm'>) {
  const { t } = useTranslation();
  return (
    <LoadedRecord title={t('goals.contribute')} live={useGoal(route.params?.goalId)}>
      {goal => <Form goal={goal} id={route.params?.id} />}
    </LoadedRecord>
  );
}
