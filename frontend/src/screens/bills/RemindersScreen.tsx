import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import { Amount } from '../../components/Amount/Amount';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { DuePill } from '../../components/PaymentRow/PaymentRow';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { Detail } from '../../components/ui/Text';
import { useCategories } from '../../hooks/categories/useCategories';
import { useMarkPaid, useNoticePermission, useReminders } from '../../hooks/bills/useReminders';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { ListedReminder } from '../../services/bills/reminderService';
import { usePaymentPause } from '../../stores/paymentPause';

function PermissionBanner() {
  const { t } = useTranslation();
  const { permission, ask, openSettings } = useNoticePermission();
  if (!permission || permission === 'granted') return null;
  if (permission === 'unsupported')
    return <Notice icon="notifications-off" text={t('reminders.noNotices')} />;
  const action =
    permission === 'denied'
      ? { label: t('reminders.openSettings'), onPress: openSettings }
      : { label: t('reminders.allow'), onPress: ask };
  return (
    <Notice tone="warning" icon="notifications-off" text={t('reminders.denied')} action={action} />
  );
}

function ReminderCard({ reminder }: { reminder: ListedReminder }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const markPaid = useMarkPaid();
  const { paused } = usePaymentPause();
  const { categoryOf } = useCategories();
  const { id, title, repeat, next } = reminder;
  const { amountMinor, categoryId } = next ?? reminder;

  return (
    <ActionCard
      icon={categoryId ? categoryOf(categoryId).icon : 'notifications'}
      title={title}
      detail={joinDetails(
        repeat !== 'none' && t(`reminders.repeats.${repeat}`),
        reminder.scope === 'household' && t('scope.household')
      )}
      value={
        <>
          {amountMinor !== null && <Amount minor={amountMinor} />}
          {next ? (
            <DuePill type="expense" date={next.date} />
          ) : (
            <Pill tone="income" label={t('status.expense.realised')} />
          )}
        </>
      }
      onPress={() => navigate('ReminderForm', { id })}
      action={
        next
          ? {
              label: t('ledger.tick.expense'),
              icon: 'checkmark',
              disabled: paused,
              onPress: () => markPaid(next),
            }
          : undefined
      }
    >
      <Detail>
        {joinDetails(
          t('reminders.dueOn', { date: dates.long(next?.date ?? reminder.dueDate) }),
          next && dates.distance(next.date)
        )}
      </Detail>
    </ActionCard>
  );
}

export function RemindersScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const live = useReminders();
  const add = {
    label: t('reminders.add'),
    icon: 'add',
    onPress: () => navigate('ReminderForm'),
  } as const;
  const any = Boolean(live.data?.length);
  return (
    <Screen
      title={t('reminders.title')}
      actions={<PrivacyButton />}
      footer={any && <Button {...add} />}
    >
      <PermissionBanner />
      <Loaded live={live}>
        {reminders =>
          any ? (
            reminders.map(reminder => <ReminderCard key={reminder.id} reminder={reminder} />)
          ) : (
            <EmptyState icon="notifications" text={t('reminders.empty')} action={add} />
          )
        }
      </Loaded>
    </Screen>
  );
}
