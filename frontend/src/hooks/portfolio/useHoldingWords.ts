import {
  type Area,
  type Decimal,
  goldFormSchema,
  isWeighed,
  isWhole,
  LIRA,
  MASKED_AMOUNT,
  type Minor,
  type Position,
  type PositionClass,
  positionGain,
  type RateTable,
  type Share,
  shareOf,
  writeDecimal,
  writeShare,
} from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { CURRENCIES, TICKER_NAMES } from '../../constants/symbols';
import { useMoney } from '../useMoney';

/** Picks a property's labels: with a share they must say which is meant, the whole or the share. */
export const extentOf = (share: Share) => (isWhole(share) ? 'whole' : 'part');

/** Holdings in the user's words, with quantities and amounts masked in privacy mode. */
export function useHoldingWords() {
  const { t } = useTranslation();
  const money = useMoney();

  function unit(assetClass: PositionClass, symbol: string): string {
    if (assetClass === 'fx' || assetClass === 'crypto') return symbol || t('holding.pieces');
    return t(isWeighed(assetClass, symbol) ? 'holding.grams' : 'holding.pieces');
  }

  function name(assetClass: PositionClass, symbol: string): string {
    if (assetClass === 'gold') return t(`goldForms.${goldFormSchema.parse(symbol)}`);
    if (assetClass === 'stock' || assetClass === 'crypto') {
      return TICKER_NAMES[assetClass][symbol] ?? symbol;
    }
    const listed = assetClass === 'fx' && CURRENCIES.find(code => code === symbol);
    return listed ? t(`currencies.${listed}`) : symbol;
  }

  /** "Kâr %12,5" or "Değer kaybı %3,0". */
  const gain = (of: 'holding' | 'property', gainMinor: Minor, basisMinor: Minor): string =>
    gainMinor < 0
      ? t(`returns.loss.${of}`, { percent: money.percent(-gainMinor, basisMinor) })
      : t(`returns.gain.${of}`, { percent: money.percent(gainMinor, basisMinor) });

  /** A unit price, which may have more places than an amount. */
  function price(decimal: Decimal, currency = LIRA) {
    if (money.masked) return MASKED_AMOUNT;
    const digits = writeDecimal(decimal, 2);
    return currency === LIRA ? `₺${digits}` : `${digits} ${currency}`;
  }

  return {
    name,
    unit,
    gain,
    price,
    area: (area?: Area | null) =>
      area ? t(`property.areas.${area.unit}`, { size: money.quantity(area.size) }) : undefined,
    share: (share: Share) => !isWhole(share) && t('property.shareIs', { share: writeShare(share) }),

    /** Nothing where there is no amount yet, or no share to take of it. */
    shareValue: (wholeMinor?: number, share?: Share) =>
      wholeMinor && share && !isWhole(share)
        ? t('property.shareValue', { amount: money.lira(shareOf(wholeMinor, share)) })
        : undefined,

    /** In the cost's currency. Nothing where there is no cost or no price. */
    positionGain(position: Position, rates: RateTable) {
      const figures = positionGain(position, rates);
      if (!figures) return undefined;
      const { currency, costMinor, gainMinor: minor } = figures;
      const label = gain('holding', minor, costMinor);
      const amount = money.lira(minor, { signed: true });
      if (currency === LIRA) return { minor, label, amount };
      return {
        minor,
        label: `${label} (${currency})`,
        amount: money.masked ? amount : `${amount.replace('₺', '')} ${currency}`,
      };
    },
  };
}
