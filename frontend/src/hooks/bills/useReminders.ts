import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Linking } from 'react-native';
import { useAppServices, useServices } from '../../context/services';
import type { Occurrence } from '../../services/bills/occurrences';
import { PAYMENT_TABLES } from './useOutlook';
import { usePaidToast, usePaymentDate } from './usePayRow';
import { useAction } from '../useAction';
import { useLive } from '../useLive';
import { useNavigate } from '../useNavigate';

export const useReminders = () =>
  useLive(['reminders'], PAYMENT_TABLES, ({ reminders }) => reminders.list());

/** Marks an occurrence paid in one tap, or asks for what the expense still lacks. */
export function useMarkPaid() {
  const { reminders } = useServices();
  const navigate = useNavigate();
  const { run } = useAction();
  const announcePaid = usePaidToast();
  const paymentDateOf = usePaymentDate();

  return (occurrence: Occurrence) =>
    run(async () => {
      const { reminder, paymentId, amountMinor, categoryId } = occurrence;
      if (amountMinor && categoryId) {
        const date = await paymentDateOf({
          type: 'expense',
          date: (occurrence.row ?? occurrence).date,
        });
        if (!date) return;
        const undo = await reminders.markPaid(occurrence, { amountMinor, categoryId, date });
        announcePaid({ id: paymentId, type: 'expense', amountMinor }, undo);
      } else {
        navigate('ReminderPayment', { id: reminder.id, paymentId });
      }
    });
}

/** Read again on each return to the app, since it is changed in the phone's settings. */
export function useNoticePermission() {
  const { notices } = useServices();
  const { run, busy } = useAction();
  const inFront = useStore(useAppServices().presence, presence => presence.inFront);
  const { data } = useLive(
    ['noticePermission', inFront, useIsFocused(), busy],
    [],
    notices.permission
  );
  return {
    permission: data,
    ask: () => run(notices.askPermission),
    openSettings: () => run(async () => Linking.openSettings()),
  };
}
