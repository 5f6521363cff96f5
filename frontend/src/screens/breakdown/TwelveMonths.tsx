import { flowSchema, type Period } from '@evcek/core';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../components/Loaded/Loaded';
import { TotalsStrip } from '../../components/TotalsStrip/TotalsStrip';
import { RowsCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Tap } from '../../components/ui/Tap';
import { Text } from '../../components/ui/Text';
import { useTwelveMonths } from '../../hooks/breakdown/useBreakdown';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';

export function TwelveMonths({ last }: { last: Period }) {
  const navigate = useNavigate();
  const dates = useDates();
  const palette = usePalette();
  return (
    <Loaded live={useTwelveMonths(last)}>
      {months => {
        const largest = Math.max(
          ...months.flatMap(({ totals }) => [totals.income.realised, totals.expense.realised])
        );
        return (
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
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  month: { gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.m },
});
