import { remainingOf, type Totals } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { space } from '../../styles/tokens';
import { Amount, type AmountProps } from '../Amount/Amount';
import { Detail } from '../ui/Text';

/** From ₺10.000.000, three figures side by side would shrink past reading. */
const STACK_FROM_MINOR = 1_000_000_000;

interface TotalsStripProps {
  totals: Totals | undefined;
  /** What to call received minus paid where the rows are not one whole month's. */
  netLabel?: string;
  testID?: string;
}

/** Received, paid and Kalan. */
export function TotalsStrip({ totals, netLabel, testID }: TotalsStripProps) {
  const { t } = useTranslation();
  const [received, paid] = [totals?.income.realised, totals?.expense.realised];
  const net = totals && remainingOf(totals);
  const { masked } = useMoney();
  const stacked = Math.max(received ?? 0, paid ?? 0) >= STACK_FROM_MINOR;

  const figure = (label: string, amount: AmountProps, last = false) => (
    <View accessible style={stacked ? styles.across : [styles.column, last && styles.last]}>
      <Detail>{label}</Detail>
      <Amount {...amount} />
    </View>
  );

  return (
    <View style={!stacked && styles.across}>
      {figure(t('ledger.received'), { minor: received, colour: 'income' })}
      {figure(t('ledger.paid'), { minor: paid, colour: 'expense' })}
      {figure(
        netLabel ?? t('ledger.remaining'),
        { minor: net, testID, colour: !masked && (net ?? 0) < 0 ? 'expense' : undefined },
        true
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  across: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.m,
  },
  column: { flexShrink: 1, minWidth: 56 },
  last: { alignItems: 'flex-end' },
});
