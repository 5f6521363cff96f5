import { paymentDate } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { Undo } from '../../services/database/database';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { pausePayments } from '../../stores/paymentPause';
import { ask } from '../../stores/question';
import { useAction } from '../useAction';
import { useDates } from '../useDates';
import { useMoney } from '../useMoney';
import { useStack } from '../useNavigate';

/** The date that a tick gives. For a payment due in an earlier month, the user is asked. */
export function usePaymentDate() {
  const { t } = useTranslation();
  const dates = useDates();
  return async ({ type, date }: Pick<LedgerRow, 'type' | 'date'>) =>
    paymentDate(date, dates.today) ??
    ask({
      title: t(`ledger.whenPaid.${type}`),
      text: t('ledger.whenPaidText'),
      answers: [
        { value: dates.today, label: t('calendar.today') },
        { value: date, label: t('ledger.onPlannedDate', { date: dates.long(date) }) },
      ],
    });
}

/** The toast after a tick. It offers a change of amount, since a bill is rarely what was planned. */
export function usePaidToast() {
  const { t } = useTranslation();
  const money = useMoney();
  const stack = useStack();
  const { offerUndo } = useAction();
  return (
    { id, type, amountMinor }: Pick<LedgerRow, 'id' | 'type' | 'amountMinor'>,
    undo: Undo
  ) => {
    pausePayments();
    offerUndo(`${t(`status.${type}.realised`)}: ${money.lira(amountMinor)}`, undo, [
      { label: t('ledger.changeAmount'), onPress: () => stack.push('TransactionForm', { id }) },
    ]);
  };
}

/** What the tick on a planned row does. */
export function usePayRow() {
  const { transactions } = useServices();
  const paymentDateOf = usePaymentDate();
  const { run } = useAction();
  const announcePaid = usePaidToast();
  return (row: LedgerRow) =>
    run(async () => {
      const date = await paymentDateOf(row);
      if (date) announcePaid(row, await transactions.pay(row.id, { date }));
    });
}
