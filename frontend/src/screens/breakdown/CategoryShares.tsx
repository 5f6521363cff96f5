import type { Flow, Period } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount/Amount';
import { Doughnut, useSliceColour } from '../../components/Doughnut/Doughnut';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { Card, RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { type CategoryShare, useCategoryShares } from '../../hooks/breakdown/useBreakdown';
import { useCategories } from '../../hooks/categories/useCategories';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import { useDayIn } from '../../hooks/usePeriod';
import { space } from '../../styles/tokens';

function Change({
  share: { amountMinor, previousMinor },
  type,
}: {
  share: CategoryShare;
  type: Flow;
}) {
  const { t } = useTranslation();
  const { percent } = useMoney();
  const change = amountMinor - previousMinor;
  if (previousMinor === 0) return <Detail>{t('breakdown.new')}</Detail>;
  if (change === 0) return <Detail>{t('breakdown.same')}</Detail>;
  const welcome = type === 'income' ? change > 0 : change < 0;
  return (
    <Detail colour={welcome ? 'income' : 'expense'}>
      {percent(change, Math.abs(previousMinor), { signed: true })}
    </Detail>
  );
}

export function CategoryShares({ period, type }: { period: Period; type: Flow }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { percent } = useMoney();
  const date = useDayIn(period);
  const colourAt = useSliceColour();
  const { categoryOf } = useCategories();

  return (
    <Loaded live={useCategoryShares(period, type)}>
      {({ shares, totalMinor, wholeMinor, inProgress }) =>
        shares.length === 0 ? (
          <EmptyState
            icon="stats-chart"
            text={t(`breakdown.empty.${type}`)}
            action={{
              label: t(`ledger.addFlow.${type}`),
              icon: 'add',
              onPress: () => navigate('TransactionForm', { type, date }),
            }}
          />
        ) : (
          <>
            <Card>
              <Doughnut
                values={shares.map(share => share.amountMinor).filter(minor => minor > 0)}
                label={t(`figures.${type}.realised`)}
                totalMinor={totalMinor}
              />
            </Card>
            <Section
              title={t('categories.title')}
              aside={
                <Detail>{t(inProgress ? 'breakdown.changeSoFar' : 'breakdown.change')}</Detail>
              }
            >
              <RowsCard>
                {shares.map((share, place) => {
                  const { categoryId, amountMinor } = share;
                  const { name, icon } = categoryOf(categoryId);
                  return (
                    <View key={categoryId}>
                      <ListRow
                        icon={icon}
                        title={name}
                        detail={
                          amountMinor < 0
                            ? t('breakdown.netRefund')
                            : percent(amountMinor, wholeMinor)
                        }
                        value={
                          <>
                            <Amount minor={amountMinor} />
                            <Change share={share} type={type} />
                          </>
                        }
                        onPress={() =>
                          navigate('Rows', {
                            from: period,
                            to: period,
                            type,
                            status: 'realised',
                            categoryId,
                          })
                        }
                      />
                      <View style={styles.bar}>
                        <ProgressBar part={amountMinor} whole={wholeMinor} fill={colourAt(place)} />
                      </View>
                    </View>
                  );
                })}
              </RowsCard>
            </Section>
          </>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.m, paddingBottom: space.m, marginTop: -space.xs },
});
