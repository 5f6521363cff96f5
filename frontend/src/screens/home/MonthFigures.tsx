import { type Flow, flowSchema, type Period, plannedOf, remainingOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../components/Amount/Amount';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { LoadFailure } from '../../components/Loaded/Loaded';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Tap } from '../../components/ui/Tap';
import { Detail, Text } from '../../components/ui/Text';
import { useMonthFilter, useTotals } from '../../hooks/ledger/useLedger';
import { useEstimate } from '../../hooks/bills/useOutlook';
import { useFigureId } from '../../hooks/useFigureId';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import type { LedgerFilter } from '../../services/ledger/ledgerFilter';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { PaydayCard } from '../payday/PaydayCard';
import { WithUsualSpending } from '../payday/UsualSpending';

/** Kalan, and the month's plan against what has happened. Every figure opens its rows. */
export function MonthFigures({ period }: { period: Period }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const money = useMoney();
  const palette = usePalette();
  const { scopeName } = useScope();
  const live = useTotals(useMonthFilter(period));
  const estimate = useEstimate(period).data;
  const [remainingId, estimateId] = [useFigureId('remaining'), useFigureId('month-estimate')];
  const totals = live.data;

  /** The rest of a part-paid bill has no row, and is planned all the same. */
  const planned = (type: Flow) =>
    totals ? plannedOf(totals, type) + (estimate?.restMinor[type] ?? 0) : 0;
  const rowsOf = (filter: LedgerFilter) => () =>
    navigate('Rows', { ...filter, from: period, to: period });
  const realised = (type: Flow) => ({
    label: t(`figures.${type}.realised`),
    minor: totals?.[type].realised,
    colour: type,
    onPress: rowsOf({ type, status: 'realised' }),
  });

  return (
    <>
      <HeroCard
        main={{
          label: joinDetails(t('ledger.remaining'), scopeName),
          minor: totals && remainingOf(totals),
          testID: remainingId,
          onPress: rowsOf({ status: 'realised' }),
        }}
        alarm={
          totals && remainingOf(totals) < 0 && !money.masked ? t('ledger.belowZero') : undefined
        }
        note={
          estimate !== null && (
            <>
              <Text colour="onHero">{t('estimate.title')}</Text>
              <Amount colour="onHero" minor={estimate?.totalMinor} testID={estimateId} />
            </>
          )
        }
        underNote={
          estimate && <WithUsualSpending period={period} estimateMinor={estimate.totalMinor} />
        }
        onNotePress={() => navigate('Estimate')}
        halves={[realised('income'), realised('expense')]}
      />
      {live.error && <LoadFailure {...live} />}
      {totals && <PaydayCard period={period} />}
      <Card style={styles.plan}>
        {flowSchema.options.map(type => (
          <Tap key={type} label={null} onPress={rowsOf({ type })} style={styles.line}>
            <Row spread>
              <Text>{t(`flow.${type}`)}</Text>
              {totals && (
                <Detail>{t('home.planned', { amount: money.lira(planned(type)) })}</Detail>
              )}
            </Row>
            <ProgressBar
              part={totals?.[type].realised ?? 0}
              whole={planned(type)}
              fill={palette[type]}
            />
          </Tap>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  plan: { gap: 0, paddingVertical: space.s },
  line: { gap: space.xs },
});
