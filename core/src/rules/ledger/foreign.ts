import Big from 'big.js';
import { type ForeignAmount, LIRA } from '../../model';
import { parseAmount, writeDecimal } from '../../money';

const SIGNS: Partial<Record<string, string>> = { USD: '$', EUR: '€', GBP: '£' };

/** An amount in the chosen currency, which may be typed with that currency's code or sign. */
export function parseAmountIn(typed: string, currency: string): ReturnType<typeof parseAmount> {
  if (currency === LIRA) return parseAmount(typed);
  if (/₺|tl|try/i.test(typed)) return { problem: 'foreignCurrency' };
  return parseAmount(
    typed.replace(new RegExp(currency, 'i'), '').replace(SIGNS[currency] ?? '', '')
  );
}

/** The lira that foreign money came to, in kuruş. Half a kuruş rounds up. */
export const liraOf = ({ amountMinor, rate }: Pick<ForeignAmount, 'amountMinor' | 'rate'>) =>
  new Big(amountMinor).times(rate).round(0, Big.roundHalfUp).toNumber();

/** 1.200,00 USD */
export const writeForeign = (
  { amountMinor, currency }: Omit<ForeignAmount, 'rate'>,
  write = writeDecimal
) => `${write(new Big(amountMinor).div(100).toFixed(), 2)} ${currency}`;
