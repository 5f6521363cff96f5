import type { DatedAmount } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { Detail, Text } from '../../components/ui/Text';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

const HEIGHT = 72;
const THINNEST = 2;

/** The money day by day, as the known payments and income move it. */
export function DayBars({ days }: { days: readonly DatedAmount[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const money = useMoney();
  const amounts = days.map(day => day.amountMinor);
  const [least, most] = [Math.min(...amounts), Math.max(...amounts)];
  const lowest = days[amounts.indexOf(least)];
  const last = days[days.length - 1];
  if (!lowest || !last || least === most) return null;

  const top = Math.max(0, most);
  const points = (minor: number) => (minor * HEIGHT) / (top - Math.min(0, least));
  return (
    <Card>
      <Text look="strong">{t('payday.dayByDay')}</Text>
      <View aria-hidden style={styles.plot}>
        {days.map(({ date, amountMinor }) => (
          <View
            key={date}
            style={[
              styles.bar,
              date === lowest.date && styles.lowest,
              amountMinor < 0 && styles.below,
              {
                marginTop: points(top - Math.max(0, amountMinor)),
                height: Math.max(THINNEST, points(Math.abs(amountMinor))),
              },
            ]}
          />
        ))}
      </View>
      <Row aria-hidden spread>
        <Detail>{dates.relative(dates.today)}</Detail>
        <Detail>{dates.short(last.date)}</Detail>
      </Row>
      <Detail>
        {t('payday.lowest', { date: dates.relative(lowest.date), amount: money.lira(least) })}
      </Detail>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  plot: { flexDirection: 'row', gap: 3, height: HEIGHT + THINNEST },
  bar: { flex: 1, borderRadius: space.xs, backgroundColor: palette.accent },
  lowest: { backgroundColor: palette.gold },
  below: { backgroundColor: palette.expense },
}));
