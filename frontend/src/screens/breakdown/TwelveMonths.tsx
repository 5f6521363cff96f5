import { flowSchema, type Period } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../components/Loaded/Loaded';
import { TotalsStrip } from '../../components/TotalsStrip/TotalsStrip';
import { Card, RowsCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Tap } from '../../components/ui/Tap';
import { Detail, Text } from '../../components/ui/Text';
import { useTwelveMonths } from '../../hooks/breakdown/useBreakdown';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';

export function TwelveMonths({ last }: { last: Period }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const palette = usePalette();
  return (
    <Loaded live={useTwelveMonths(last)}>
      {({ months, total, average, recorded }) => {
        const largest = Math.max(
          ...months.flatMap(({ totals }) => [totals.income.realised, totals.expense.realised])
        );
        return (
          <>
            {recorded > 0 && (
              <Card>
                <Text look="strong">{t('breakdown.total')}</Text>
                <TotalsStrip totals={total} netLabel={t('ledger.difference')} />
                <Row spread style={styles.average}>
                  <Text look="strong">{t('breakdown.average')}</Text>
                  <Detail>{t('breakdown.averageOf', { count: recorded })}</Detail>
                </Row>
                <TotalsStrip totals={average} netLabel={t('ledger.difference')} />
              </Card>
            )}
            <RowsCard>
              {months.map(({ period, totals }) => (
                <Tap
                  key={period}
                  label={null}
                  onPress={() => navigate('Rows', { from: period, to: period, status: 'realised' })}
                  style={styles.month}
                >
                  <Row spread>
                    <Text look="strong">{dates.month(period)}</Text>
                    <Icon name="chevron-forward" colour="muted" size={18} />
                  </Row>
                  {flowSchema.options.map(type => (
                    <ProgressBar
                      key={type}
                      part={totals[type].realised}
                      whole={largest}
                      fill={palette[type]}
                    />
                  ))}
                  <TotalsStrip totals={totals} />
                </Tap>
              ))}
            </RowsCard>
          </>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  average: { paddingTop: space.s },
  month: { gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.m },
});
