import { firstDayOf, type Period, periodOf } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LedgerList } from '../../components/LedgerList/LedgerList';
import { PremiumBanner } from '../../components/PremiumBanner/PremiumBanner';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { SyncStrip } from '../../components/SyncStrip/SyncStrip';
import { TotalsStrip } from '../../components/TotalsStrip/TotalsStrip';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { useMonthFilter, useTotals } from '../../hooks/ledger/useLedger';
import { useFirstSteps } from '../../hooks/ledger/useFirstSteps';
import { useToday } from '../../hooks/useDates';
import { useFigureId } from '../../hooks/useFigureId';
import { useNavigate } from '../../hooks/useNavigate';
import { usePeriod } from '../../hooks/usePeriod';
import { FilterBar, type Narrowing } from './FilterBar';
import { MatchSummary } from './MatchSummary';

function EmptyMonth({ period }: { period: Period }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const today = useToday();
  const date = period === periodOf(today) ? today : firstDayOf(period);
  const type = useFirstSteps().steps.includes('income') ? 'income' : 'expense';
  return (
    <EmptyState
      icon="receipt"
      text={t(type === 'income' ? 'firstSteps.income.title' : 'ledger.emptyMonth')}
      action={{
        label: t(`ledger.addFlow.${type}`),
        icon: 'add',
        onPress: () => navigate('TransactionForm', { type, date }),
      }}
    />
  );
}

export function TransactionsScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const shown = usePeriod();
  const month = useMonthFilter(shown.period);
  const totals = useTotals(month).data;
  const remainingId = useFigureId('remaining');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const narrowed = Object.values(narrowing).some(Boolean);
  const filter = { ...month, ...narrowing };

  return (
    <Screen
      ownScroll
      title={t('tabs.Transactions')}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('common.search')}
            onPress={() => navigate('Search')}
          />
          <PrivacyButton />
        </>
      }
    >
      <LedgerList
        filter={filter}
        top={
          <>
            <SyncStrip />
            <MonthPicker {...shown} />
            <Card>
              <TotalsStrip totals={totals} testID={remainingId} />
            </Card>
            <FilterBar value={narrowing} onChange={setNarrowing} />
            {narrowed && <MatchSummary filter={filter} />}
            <PremiumBanner />
          </>
        }
        empty={
          narrowed ? (
            <EmptyState
              icon="search"
              text={t('ledger.noMatch')}
              action={{ label: t('ledger.clearFilters'), onPress: () => setNarrowing({}) }}
            />
          ) : (
            <EmptyMonth period={shown.period} />
          )
        }
      />
    </Screen>
  );
}
