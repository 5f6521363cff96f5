import { daysBetween, parseAmount } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { Amount } from '../../components/Amount/Amount';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Detail } from '../../components/ui/Text';
import { useStatement } from '../../hooks/cards/useCards';
import { useStatementPaymentForm } from '../../hooks/cards/useStatementForms';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import type { RouteProps } from '../../navigation/routes';
import type { StatementSheet } from '../../services/cards/statementService';

function Form(sheet: StatementSheet) {
  const { t } = useTranslation();
  const money = useMoney();
  const dates = useDates();
  const form = useStatementPaymentForm(sheet);
  const { control } = form;
  const { period, owedMinor, dueDate } = sheet.statement;
  const paid = parseAmount(useWatch({ control, name: 'amountMinor' })).value ?? owedMinor;
  const amount = money.lira(Math.abs(owedMinor - paid));
  const daysToDue = daysBetween(dates.today, dueDate);

  return (
    <FormScreen title={t('statements.payment')} form={form}>
      <RowsCard>
        <ListRow
          icon="card"
          title={sheet.book.card.name}
          detail={dates.month(period)}
          value={<Amount minor={owedMinor} />}
        />
      </RowsCard>
      <AmountField
        autoFocus
        control={control}
        name="amountMinor"
        label={t('common.amount')}
        onSubmitEditing={form.submit}
      />
      {paid < owedMinor && <Notice icon="arrow-redo" text={t('statements.leaves', { amount })} />}
      {paid > owedMinor && <Notice tone="warning" text={t('statements.exceeds', { amount })} />}
      <DateField
        control={control}
        name="date"
        label={t('common.date')}
        shortcuts={daysToDue < -1 ? [0, -1, daysToDue] : undefined}
        latest={dates.today}
      />
      <Detail>{t('statements.noExpense')}</Detail>
    </FormScreen>
  );
}

export function StatementPaymentScreen({ route }: RouteProps<'StatementPayment'>) {
  const { t } = useTranslation();
  return (
    <LoadedRecord title={t('statements.payment')} live={useStatement(route.params)}>
      {sheet => <Form {...sheet} />}
    </LoadedRecord>
  );
}
