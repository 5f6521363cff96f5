import { addMonths, committedByMonth, isInScope, periodOf, sumOf } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount/Amount';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { PageList } from '../../components/Screen/PageList';
import { Screen } from '../../components/Screen/Screen';
import { RowsCard } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Segments } from '../../components/ui/Segments';
import { usePlans } from '../../hooks/instalments/useInstalments';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { useScope } from '../../hooks/useScope';
import type { StoredPlan } from '../../services/instalments/instalmentQueries';
import { space } from '../../styles/tokens';
import { PlanCard } from './PlanCard';

const VIEWS = ['plans', 'months'] as const;

const renderPlan = ({ item }: { item: StoredPlan }) => (
  <View style={styles.plan}>
    <PlanCard plan={item} />
  </View>
);

/** Every plan, and what they ask of each coming month. */
export function InstalmentsScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const { scope, scopeName } = useScope();
  const [view, setView] = useState<(typeof VIEWS)[number]>('plans');
  const live = usePlans();
  const plans = live.data?.filter(plan => isInScope(plan.current, scope)) ?? [];
  const months = committedByMonth(plans, dates.today);
  const committedIn = (ahead: number) =>
    months.find(({ period }) => period === addMonths(periodOf(dates.today), ahead))?.amountMinor ??
    0;

  const top = () =>
    plans.length === 0 ? (
      <EmptyState
        icon="layers"
        text={t('plans.empty')}
        action={{
          label: t('ledger.addFlow.expense'),
          icon: 'add',
          onPress: () => navigate('TransactionForm'),
        }}
      />
    ) : (
      <Stack gap="m">
        <HeroCard
          main={{ label: t('plans.allLeft'), minor: sumOf(plans, plan => plan.leftMinor) }}
          halves={[
            { label: t('plans.thisMonth'), minor: committedIn(0) },
            { label: t('plans.nextMonth'), minor: committedIn(1) },
          ]}
        />
        {months.length > 0 && (
          <Segments
            label={t('more.Instalments')}
            options={VIEWS.map(value => ({ value, label: t(`plans.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )}
        {view === 'months' && (
          <RowsCard>
            {months.map(({ period, amountMinor }) => (
              <ListRow
                key={period}
                title={dates.month(period)}
                value={<Amount minor={amountMinor} />}
              />
            ))}
          </RowsCard>
        )}
      </Stack>
    );

  return (
    <Screen
      ownScroll
      title={t('more.Instalments')}
      subtitle={scopeName}
      actions={<PrivacyButton />}
    >
      <PageList
        data={view === 'months' && months.length > 0 ? [] : plans}
        renderItem={renderPlan}
        keyExtractor={plan => plan.id}
        ListHeaderComponent={<Loaded live={live}>{top}</Loaded>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ plan: { paddingTop: space.m } });
