import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { Detail } from '../../components/ui/Text';
import { useSkipActions } from '../../hooks/bills/useBill';
import { usePayRow } from '../../hooks/bills/usePayRow';
import { useNoticePermission, useReminders } from '../../hooks/bills/useReminders';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { ListedReminder } from '../../services/bills/reminderService';
import { RenewalOffers } from '../property/RenewalOffers';
import { BillCard } from './BillCard';
import { CardList } from './CardList';
import { StatePill } from './StatePill';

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
  const tick = usePayRow();
  const { skip, skipAll, unskip } = useSkipActions();
  const { id, title, bill, next, current, arrears, skipped } = reminder;
  const shown = next ?? (bill.repeat === 'none' ? current : undefined);
  const amountMinor = next ? next.owedMinor : bill.amountMinor;

  return (
    <BillCard
      bill={bill}
      title={title}
      amount={amountMinor !== null && <Amount minor={amountMinor} />}
      state={
        shown ? <StatePill occurrence={shown} /> : <Pill tone="accent" label={t('bills.ended')} />
      }
      skips={[
        arrears ? skipAll(bill, arrears.periods) : next && skip(next),
        skipped && unskip(skipped),
      ]}
      action={
        next && {
          label: t(`ledger.tick.${bill.type}`),
          icon: 'checkmark',
          onPress: () => tick(next),
        }
      }
      onEdit={() => navigate('ReminderForm', { id })}
    >
      {bill.active && shown && (
        <Detail>
          {joinDetails(
            t(`reminders.dueOn.${bill.type}`, { date: dates.long(shown.date) }),
            arrears
              ? t('bills.monthsLate', { count: arrears.periods.length })
              : next && dates.distance(next.date)
          )}
        </Detail>
      )}
      {bill.active && current && current.period !== shown?.period && (
        <Row>
          <Detail>{dates.month(current.period)}</Detail>
          <StatePill occurrence={current} />
        </Row>
      )}
    </BillCard>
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
  return (
    <Screen
      ownScroll
      title={t('reminders.title')}
      actions={<PrivacyButton />}
      footer={Boolean(live.data?.length) && <Button {...add} />}
    >
      <CardList
        live={live}
        empty={<EmptyState icon="notifications" text={t('reminders.empty')} action={add} />}
        card={reminder => <ReminderCard reminder={reminder} />}
      >
        <PermissionBanner />
        <RenewalOffers />
      </CardList>
    </Screen>
  );
}
