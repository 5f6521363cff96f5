import { MAX_TITLE_LENGTH } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { ScopeField, SwitchField } from '../../components/Form/ChoiceFields';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { Detail } from '../../components/ui/Text';
import { useGoalForm } from '../../hooks/goals/useGoalForm';
import { useGoal } from '../../hooks/goals/useGoals';
import type { RouteProps } from '../../navigation/routes';
import type { TrackedGoal } from '../../services/goals/goalService';

function Form({ goal }: { goal?: TrackedGoal }) {
  const { t } = useTranslation();
  const { form, remove, staysShared } = useGoalForm(goal);
  const { control } = form;

  return (
    <FormScreen title={t(goal ? 'goals.edit' : 'goals.add')} form={form} onDelete={remove}>
      <AmountField
        control={control}
        name="targetMinor"
        label={t('goals.targetAmount')}
        autoFocus={!goal}
      />
      <TextField
        control={control}
        name="title"
        label={t('common.name')}
        placeholder={t('goals.titleExample')}
        limit={MAX_TITLE_LENGTH}
      />
      <AmountField small control={control} name="openingMinor" label={t('goals.openingField')} />
      <DateField control={control} name="deadline" label={t('goals.deadline')} shortcuts={[null]} />
      {staysShared ? (
        <Detail>{t('goals.staysShared')}</Detail>
      ) : (
        <ScopeField control={control} name="scope" record={goal} />
      )}
      {goal && (
        <SwitchField
          control={control}
          name="archived"
          title={t('goals.archive')}
          detail={t('goals.archiveHint')}
        />
      )}
    </FormScreen>
  );
}

export function GoalFormScreen({ route }: RouteProps<'GoalForm'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const live = useGoal(id);
  if (!id) return <Form />;
  return (
    <LoadedRecord title={t('goals.edit')} live={live}>
      {goal => <Form goal={goal} />}
    </LoadedRecord>
  );
}
