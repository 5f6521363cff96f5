import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Linking } from 'react-native';
import { useAppServices, useServices } from '../../context/services';
import { BILL_TABLES } from '../../services/bills/billQueries';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { useLive } from '../useLive';

export const useReminders = () =>
  useLive(['reminders', useToday()], BILL_TABLES, ({ reminders }) => reminders.list());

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
