import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { CategoryField } from '../../components/Form/CategoryField';
import { ScopeField } from '../../components/Form/ChoiceFields';
import { FormScreen } from '../../components/Form/FormScreen';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { Detail } from '../../components/ui/Text';
import {
  type BudgetSubject,
  useBudgetForm,
  useBudgetSubject,
} from '../../hooks/budgets/useBudgetForm';
import { useDates } from '../../hooks/useDates';
import { useScope } from '../../hooks/useScope';
import type { RouteProps } from '../../navigation/routes';

function Form({ budget }: BudgetSubject) {
  const { t } = useTranslation();
  const dates = useDates();
  const { inHousehold } = useScope();
  const { form, remove } = useBudgetForm({ budget });
  const { control } = form;

  return (
    <FormScreen title={t(budget ? 'budgets.edit' : 'budgets.add')} form={form} onDelete={remove}>
      <AmountField
        control={control}
        name="limitMinor"
        label={t('budgets.monthlyLimit')}
        aside={<Detail>{dates.month(form.getValues('period'))}</Detail>}
        autoFocus={!budget}
      />
      <CategoryField control={control} name="categoryId" type="expense" />
      <ScopeField control={control} name="scope" record={budget} />
      {inHousehold && <Detail>{t('budgets.scopeHint')}</Detail>}
    </FormScreen>
  );
}

export function BudgetFormScreen({ route }: RouteProps<'BudgetForm'>) {
  const { t } = useTranslation();
  const live = useBudgetSubject(route.params?.id, route.params?.scope);
  return (
    <LoadedRecord title={t('more.Budgets')} live={live}>
      {subject => <Form {...subject} />}
    </LoadedRecord>
  );
}
