import type { Minor } from '@evcek/core';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { FitText } from '../ui/FitText';
import type { TextProps } from '../ui/Text';

/** Stands where a figure is loading or cannot be read. A zero would be a wrong answer. */
const UNKNOWN = '—';

export interface AmountProps extends Omit<TextProps, 'children'> {
  minor: Minor | undefined;
  /** Puts a plus before an amount above zero. */
  signed?: boolean;
}

/** The one way to show money: written the Turkish way, masked in privacy mode and never cut. */
export function Amount({ minor, signed, look = 'strong', ...props }: AmountProps) {
  const money = useMoney();
  return (
    <FitText {...props} look={look} style={styles.figures}>
      {minor === undefined ? UNKNOWN : money.lira(minor, { signed })}
    </FitText>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'], flexShrink: 1 } });
