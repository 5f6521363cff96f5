import { parseDebt } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { Notice } from '../../components/ui/Notice';
import { Detail } from '../../components/ui/Text';
import { useStatement } from '../../hooks/cards/useCards';
import { useStatementForm } from '../../hooks/cards/useStatementForms';
import { useToday } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import type { RouteProps } from '../../navigation/routes';
import type { StatementSheet } from '../../services/cards/statementService';
import { UnpaidBefore } from './StatementSummary';

function Form(sheet: StatementSheet) {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const form = useStatementForm(sheet);
  const { control } = form;
  const { statement } = sheet;
  const [text, closingDate] = useWatch({ control, name: ['bankTotalMinor', 'closingDate'] });
  const ours = statement.totalMinor - statement.differenceMinor;
  // Another closing date holds other rows, so the difference is known only after saving.
  const typed = closingDate === statement.closingDate ? parseDebt(text).value : undefined;

  function outcome() {
    if (typed === undefined) return <Notice text={t('statements.totalText')} />;
    if (typed === ours) return <Notice tone="income" text={t('statements.matches')} />;
    const amount = money.lira(Math.abs(typed - ours));
    return typed > ours ? (
      <Notice text={t('statements.above', { amount })} />
    ) : (
      <Notice tone="warning" text={t('statements.below', { amount })} />
    );
  }

  return (
    <FormScreen title={t('statements.edit')} form={form}>
      <AmountField
        control={control}
        name="bankTotalMinor"
        label={t('statements.total')}
        parse={parseDebt}
        autoFocus={statement.closingDate <= today}
        onSubmitEditing={form.submit}
        aside={<Detail>{t('statements.ours', { amount: money.lira(ours) })}</Detail>}
      />
      {outcome()}
      <UnpaidBefore {...sheet} />
      <DateField
        control={control}
        name="closingDate"
        label={t('statements.closingDate')}
        shortcuts={[]}
        onChanged={form.closingChanged}
      />
      <DateField control={control} name="dueDate" label={t('statements.dueDate')} shortcuts={[]} />
    </FormScreen>
  );
}

export function StatementFormScreen({ route }: RouteProps<'StatementForm'>) {
  const { t } = useTranslation();
  return (
    <LoadedRecord title={t('statements.edit')} live={useStatement(route.params)}>
      {sheet => <Form {...sheet} />}
    </LoadedRecord>
  );
}
