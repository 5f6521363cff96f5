import { flowOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { CategoryField } from '../../components/Form/CategoryField';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { Notice } from '../../components/ui/Notice';
import { usePaymentForm, usePaymentSubject } from '../../hooks/bills/usePaymentForm';
import { useDates } from '../../hooks/useDates';
import { joinDetails } from '../../i18n/joinDetails';
import type { RouteProps } from '../../navigation/routes';
import type { Expected } from '../../services/bills/expected';

function Form({ item }: { item: Expected }) {
  const { t } = useTranslation();
  const dates = useDates();
  const type = flowOf(item.type);
  const form = usePaymentForm(item);
  return (
    <FormScreen title={item.title} form={form}>
      <Notice
        text={joinDetails(
          item.billPeriod && dates.month(item.billPeriod),
          t(`bills.paymentHint.${type}`)
        )}
      />
      <AmountField
        control={form.control}
        name="amountMinor"
        label={t('common.amount')}
        autoFocus={item.amountMinor === null}
      />
      <CategoryField control={form.control} name="categoryId" type={type} />
      <DateField control={form.control} name="date" label={t('common.date')} latest={dates.today} />
    </FormScreen>
  );
}

/** Pays one month of a bill with an amount, a category or a date of the user's own. */
export function ReminderPaymentScreen({ route }: RouteProps<'ReminderPayment'>) {
  const { t } = useTranslation();
  const live = usePaymentSubject(route.params?.id, route.params?.period);
  return (
    <LoadedRecord title={t('ledger.tick.expense')} live={live}>
      {item => <Form item={item} />}
    </LoadedRecord>
  );
}
