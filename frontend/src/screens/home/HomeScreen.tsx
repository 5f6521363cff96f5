import { useTranslation } from 'react-i18next';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { ScopePicker } from '../../components/ScopePicker/ScopePicker';
import { Screen } from '../../components/Screen/Screen';
import { Downloaded } from '../../components/SyncStrip/Downloaded';
import { SyncStrip } from '../../components/SyncStrip/SyncStrip';
import { RowsCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { MenuRow } from '../../components/ui/ListRow';
import { useAccount } from '../../hooks/session/useAccount';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { useMonthFollowsToday, usePeriod } from '../../hooks/usePeriod';
import { NetWorthCard } from '../portfolio/NetWorthCard';
import { RenewalOffers } from '../property/RenewalOffers';
import { ClashLine } from '../sync/ClashLine';
import { FirstSteps } from './FirstSteps';
import { MonthFigures } from './MonthFigures';
import { ExpectedIncome, NextPayments, TemplateOffer } from '../bills/Upcoming';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const { displayName } = useAccount();
  const shown = usePeriod();
  const { period } = shown;
  useMonthFollowsToday();

  return (
    <Screen
      title={displayName ? t('home.greetingNamed', { name: displayName }) : t('home.greeting')}
      subtitle={dates.withWeekday(dates.today)}
      leading={
        <IconButton icon="person" label={t('home.account')} onPress={() => navigate('Settings')} />
      }
      actions={
        <>
          <PrivacyButton />
          <IconButton
            kind="ringed"
            icon="notifications-outline"
            label={t('reminders.title')}
            onPress={() => navigate('Reminders')}
          />
        </>
      }
    >
      <SyncStrip />
      <ClashLine />
      <Downloaded>
        <MonthPicker {...shown} />
        <ScopePicker />
        <MonthFigures period={period} />
        <TemplateOffer period={period} />
        <RenewalOffers />
        <NextPayments period={period} />
        <ExpectedIncome period={period} />
        <FirstSteps />
        <NetWorthCard />
        <RowsCard>
          <MenuRow
            icon="stats-chart"
            title={t('more.Breakdown')}
            detail={t('home.breakdownHint')}
            onPress={() => navigate('Breakdown')}
          />
        </RowsCard>
      </Downloaded>
    </Screen>
  );
}
