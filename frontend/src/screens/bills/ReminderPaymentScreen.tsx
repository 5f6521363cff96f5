import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { CategoryField } from '../../components/Form/CategoryField';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { Notice } from '../../components/ui/Notice';
import { useOccurrence, usePaymentForm } from '../../hooks/bills/usePaymentForm';
import type { RouteProps } from '../../navigation/routes';
import type { Occurrence } from '../../services/bills/occurrences';

function Form({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const form = usePaymentForm(occurrence);
  return (
    <FormScreen title={occurrence.reminder.title} form={form}>
      <Notice text={t('reminders.paymentHint')} />
      <AmountField
        control={form.control}
        name="amountMinor"
        label={t('common.amount')}
        autoFocus={occurrence.amountMinor === null}
      />
      <CategoryField control={form.control} name="categoryId" type="expense" />
      <DateField control={form.control} name="date" label={t('common.date')} />
    </FormScreen>
  );
}

/** Asks for what a reminder lacks before it can become an expense. */
export function ReminderPaymentScreen({ route }: RouteProps<'ReminderPayment'>) {
  const { t } = useTranslation();
  const live = useOccurrence(route.params?.id, route.params?.paymentId);
  return (
    <LoadedRecord title={t('ledger.tick.expense')} live={live}>
      {occurrence => <Form occurrence={occurrence} />}
    </LoadedRecord>
  );
}
