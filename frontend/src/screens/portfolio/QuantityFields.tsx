import { addDays, marketDayOf, parseQuantity, parseUnitPrice, type Position } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentField } from '../../components/Form/ChoiceFields';
import { Stack } from '../../components/ui/Layout';
import { Detail } from '../../components/ui/Text';
import { COST_CURRENCIES, TICKER_NAMES } from '../../constants/symbols';
import type { HoldingForm } from '../../hooks/portfolio/useHoldingForm';
import { useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import { usePortfolio } from '../../hooks/portfolio/usePortfolio';
import { useToday } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { DecimalField } from './DecimalField';
import { PositionPreview } from './PositionPreview';

/** Longer than a market closes for a holiday. */
const DAYS_UNTIL_UNQUOTED = 10;

const PRICES = {
  manualPrice: { currency: 'priceCurrency', priceKey: 'unitPrice', currencyKey: 'priceCurrency' },
  avgCost: { currency: 'currency', priceKey: 'avgCost', currencyKey: 'costCurrency' },
} as const;

type PriceFieldProps = HoldingForm & { name: keyof typeof PRICES; hint: string };

/** A unit price, and the currency that it is in. */
function PriceField({ form: { control }, typed, name, hint }: PriceFieldProps) {
  const { t } = useTranslation();
  const words = useHoldingWords();
  const { currency, priceKey, currencyKey } = PRICES[name];
  const { value, problem } = parseUnitPrice(typed[name], typed[currency]);
  const unit = words.unit(typed.assetClass, typed.symbol);
  return (
    <Stack gap="s">
      <DecimalField
        control={control}
        name={name}
        label={t(`holding.${priceKey}`)}
        hint={value ? `${words.price(value, typed[currency])} / ${unit}` : hint}
        problem={problem}
      />
      <Detail aria-hidden colour="text">
        {t(`holding.${currencyKey}`)}
      </Detail>
      <SegmentField
        control={control}
        name={currency}
        label={t(`holding.${currencyKey}`)}
        options={COST_CURRENCIES.map(code => ({ value: code, label: code }))}
      />
    </Stack>
  );
}

/** The quantity, price and cost of a holding that is counted in units. */
export function QuantityFields({ held, ...entry }: HoldingForm & { held?: Position }) {
  const { t } = useTranslation();
  const money = useMoney();
  const words = useHoldingWords();
  const today = useToday();
  const rates = usePortfolio().data?.rates.latest;
  const { form, typed, draft } = entry;
  const { assetClass, symbol } = typed;
  const unit = words.unit(assetClass, symbol);
  const { value: quantity, problem } = parseQuantity(typed.quantity, assetClass, symbol);

  const isUnlisted =
    (assetClass === 'stock' || assetClass === 'crypto') && !TICKER_NAMES[assetClass][symbol];
  const mayLackPrice = held
    ? rates && (marketDayOf(held, rates) ?? '') < addDays(today, -DAYS_UNTIL_UNQUOTED)
    : isUnlisted && symbol !== '';
  // Once it has held a price the field stays, also while that is being retyped.
  const [hadPrice, setHadPrice] = useState(false);
  if (!hadPrice && typed.manualPrice !== '') setHadPrice(true);
  const isFund = assetClass === 'fund';

  return (
    <>
      <DecimalField
        control={form.control}
        name="quantity"
        label={t('holding.quantity')}
        hint={quantity ? `${money.quantity(quantity)} ${unit}` : t('holding.unit', { unit })}
        problem={problem}
      />
      {(isFund || hadPrice || mayLackPrice) && (
        <PriceField
          {...entry}
          name="manualPrice"
          hint={t(isFund ? 'holding.manualPriceHint' : 'holding.typedPriceHint')}
        />
      )}
      <PriceField {...entry} name="avgCost" hint={t('holding.avgCostHint')} />
      {draft && rates && <PositionPreview position={draft} rates={rates} />}
    </>
  );
}
