import type { DatedAmount } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount/Amount';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { Detail, Text } from '../../components/ui/Text';
import { useDates } from '../../hooks/useDates';
import { joinDetails } from '../../i18n/joinDetails';
import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

const HEIGHT = 72;
const THINNEST = 2;

/** The money day by day, as the known payments and income move it. */
export function DayBars({ days }: { days: readonly DatedAmount[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const amounts = days.map(day => day.amountMinor);
  const [least, most] = [Math.min(...amounts), Math.max(...amounts)];
  const lowest = days[amounts.indexOf(least)];
  const last = days[days.length - 1];
  if (!lowest || !last || least === most) return null;

  const top = Math.max(0, most);
  const points = (minor: number) => (minor * HEIGHT) / (top - Math.min(0, least));
  return (
    <Card>
      <View>
        <Text look="strong">{t('payday.dayByDay')}</Text>
        <Detail>{t('payday.dayByDayText')}</Detail>
      </View>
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
      <Row accessible spread>
        <Text>{joinDetails(t('payday.lowest'), dates.relative(lowest.date))}</Text>
        <Amount minor={least} colour={least < 0 ? 'expense' : 'text'} />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  plot: { flexDirection: 'row', gap: 3, height: HEIGHT + THINNEST },
  bar: { flex: 1, borderRadius: space.xs, backgroundColor: palette.accent },
  lowest: { backgroundColor: palette.gold },
  below: { backgroundColor: palette.expense },
}));
