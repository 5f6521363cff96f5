import { respread } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { Notice } from '../../components/ui/Notice';
import { Detail } from '../../components/ui/Text';
import {
  planFormSchema,
  usePlan,
  usePlanForm,
  useSplitWords,
} from '../../hooks/instalments/useInstalments';
import type { RouteProps } from '../../navigation/routes';
import type { StoredPlan } from '../../services/instalments/instalmentQueries';

function Form({ plan }: { plan: StoredPlan }) {
  const { t } = useTranslation();
  const splitWords = useSplitWords();
  const form = usePlanForm(plan);
  const { control } = form;
  const typed = planFormSchema.safeParse(useWatch({ control })).data;
  const open = typed && respread(plan, typed).value;
  const paidMinor = plan.totalMinor - plan.leftMinor;

  return (
    <FormScreen title={t('plans.correct')} form={form}>
      <AmountField control={control} name="totalMinor" label={t('instalments.total')} />
      <TextField control={control} name="count" label={t('plans.count')} inputMode="numeric" />
      {typed && open && open.length > 0 && (
        <Notice
          icon="layers"
          text={t('plans.rest', { split: splitWords(typed.totalMinor - paidMinor, open.length) })}
        />
      )}
      <Detail>{t('plans.correctHint')}</Detail>
    </FormScreen>
  );
}

export function InstalmentPlanFormScreen({ route }: RouteProps<'InstalmentPlanForm'>) {
  const { t } = useTranslation();
  return (
    <LoadedRecord title={t('plans.correct')} live={usePlan(route.params?.id)}>
      {plan => <Form plan={plan} />}
    </LoadedRecord>
  );
}
