import type { Period } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { PremiumBanner } from '../../components/PremiumBanner/PremiumBanner';
import { Downloaded } from '../../components/SyncStrip/Downloaded';
import { SyncStrip } from '../../components/SyncStrip/SyncStrip';
import { TotalsStrip } from '../../components/TotalsStrip/TotalsStrip';
import { Card, RowsCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { useMonthFilter, useTotals } from '../../hooks/ledger/useLedger';
import { useFirstSteps } from '../../hooks/ledger/useFirstSteps';
import { useUpcoming } from '../../hooks/ledger/useUpcoming';
import { useFigureId } from '../../hooks/useFigureId';
import { useNavigate } from '../../hooks/useNavigate';
import { useDayIn, usePeriod } from '../../hooks/usePeriod';
import { FilterBar, type Narrowing } from './FilterBar';
import { LedgerScreen } from './LedgerScreen';
import { MatchSummary } from './MatchSummary';

function EmptyMonth({ period }: { period: Period }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const date = useDayIn(period);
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
  const upcoming = useUpcoming(month, narrowed ? 0 : totals?.count);

  return (
    <LedgerScreen
      title={t('tabs.Transactions')}
      actions={
        <IconButton
          icon="search-outline"
          label={t('common.search')}
          onPress={() => navigate('Search')}
        />
      }
      filter={upcoming.folded ? { ...filter, to: upcoming.today } : filter}
      top={
        <>
          <SyncStrip />
          <MonthPicker {...shown} />
          <Downloaded quiet>
            <Card>
              <TotalsStrip totals={totals} testID={remainingId} />
            </Card>
          </Downloaded>
          <FilterBar value={narrowing} onChange={setNarrowing} />
          {narrowed && <MatchSummary filter={filter} />}
          <PremiumBanner />
          {upcoming.count > 0 && (
            <RowsCard>
              <ListRow
                icon="calendar"
                title={t('ledger.upcoming', { count: upcoming.count })}
                aria-expanded={!upcoming.folded}
                mark={
                  <Icon
                    name={upcoming.folded ? 'chevron-down' : 'chevron-up'}
                    colour="muted"
                    size={18}
                  />
                }
                onPress={upcoming.toggle}
              />
            </RowsCard>
          )}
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
          <Downloaded>
            <EmptyMonth period={shown.period} />
          </Downloaded>
        )
      }
    />
  );
}
