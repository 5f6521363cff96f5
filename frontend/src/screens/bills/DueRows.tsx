import { useTranslation } from 'react-i18next';
import { useMarkPaid } from '../../hooks/bills/useReminders';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { DuePayment } from '../../services/bills/outlookService';
import type { Occurrence } from '../../services/bills/occurrences';
import { Amount } from '../../components/Amount/Amount';
import { PaymentRow } from '../../components/PaymentRow/PaymentRow';
import { TransactionRow } from '../../components/PaymentRow/TransactionRow';

export function ReminderRow({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const markPaid = useMarkPaid();
  const { reminder, date, amountMinor } = occurrence;
  return (
    <PaymentRow
      due
      type="expense"
      date={date}
      icon="notifications"
      title={reminder.title}
      detail={joinDetails(dates.due(date), reminder.scope === 'household' && t('scope.household'))}
      amount={amountMinor !== null && <Amount minor={amountMinor} />}
      onTick={() => markPaid(occurrence)}
      onPress={() => navigate('ReminderForm', { id: reminder.id })}
    />
  );
}

export const DueRow = ({ payment }: { payment: DuePayment }) =>
  payment.row ? (
    <TransactionRow due row={payment.row} />
  ) : (
    <ReminderRow occurrence={payment.occurrence} />
  );
