import { remainingOf, type Totals } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, type AmountProps } from '../Amount/Amount';
import { Row } from '../ui/Layout';
import { Detail } from '../ui/Text';

const Figure = ({ label, last, ...amount }: AmountProps & { label: string; last?: boolean }) => (
  <View accessible style={[styles.figure, last && styles.last]}>
    <Detail>{label}</Detail>
    <Amount {...amount} />
  </View>
);

interface TotalsStripProps {
  totals: Totals | undefined;
  /** What to call received minus paid where the rows are not one whole month's. */
  netLabel?: string;
  testID?: string;
}

/** Received, paid and Kalan, side by side. */
export function TotalsStrip({ totals, netLabel, testID }: TotalsStripProps) {
  const { t } = useTranslation();
  return (
    <Row gap="m" style={styles.strip}>
      <Figure label={t('ledger.received')} minor={totals?.income.realised} colour="income" />
      <Figure label={t('ledger.paid')} minor={totals?.expense.realised} colour="expense" />
      <Figure
        last
        label={netLabel ?? t('ledger.remaining')}
        minor={totals && remainingOf(totals)}
        testID={testID}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'space-between' },
  figure: { flexShrink: 1, minWidth: 56 },
  last: { alignItems: 'flex-end' },
});
