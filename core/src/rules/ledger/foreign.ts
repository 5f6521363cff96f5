import Big from 'big.js';
import type { ForeignAmount } from '../../model';

/** The lira that foreign money came to, in kuruş. Half a kuruş rounds up. */
export const liraOf = ({ amountMinor, rate }: Pick<ForeignAmount, 'amountMinor' | 'rate'>) =>
  new Big(amountMinor).times(rate).round(0, Big.roundHalfUp).toNumber();
