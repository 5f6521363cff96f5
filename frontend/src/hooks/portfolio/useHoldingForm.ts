import {
  assetClassSchema,
  type Day,
  type Decimal,
  LIRA,
  MAX_TITLE_LENGTH,
  parseAmount,
  parseQuantity,
  parseUnitPrice,
  type Position,
  type PositionClass,
  positionSchema,
  priceCurrencyOf,
  textSchema,
  writeTypedDecimal,
} from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import { amountText, orEmpty } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useToday } from '../useDates';
import { readField } from './readField';
import { useHoldingWords } from './useHoldingWords';
import type { ShownPosition } from './usePortfolio';

const FIRST_SYMBOL: Partial<Record<PositionClass, string>> = {
  fx: 'USD',
  gold: 'carat24',
  crypto: 'BTC',
};

const fieldsSchema = z.object({
  assetClass: assetClassSchema.exclude(['property']),
  symbol: textSchema(MAX_TITLE_LENGTH),
  /** A deposit's balance, or another asset's value. */
  amount: z.string(),
  quantity: z.string(),
  manualPrice: z.string(),
  priceCurrency: z.string(),
  avgCost: z.string(),
  currency: z.string(),
  shared: z.boolean(),
});

function readFigures(typed: z.infer<typeof fieldsSchema>, context: z.RefinementCtx) {
  const { assetClass, symbol, currency, priceCurrency } = typed;
  if (assetClass === 'deposit' || assetClass === 'other') {
    const minor = readField(context, 'amount', parseAmount(typed.amount), 'validation.amount');
    const lira = String((minor ?? 0) / 100);
    return assetClass === 'deposit'
      ? { quantity: lira }
      : { quantity: '1', manualPrice: lira, priceCurrency: LIRA };
  }
  const parsePrice = (text: string) => parseUnitPrice(text, priceCurrency);
  const parseCost = (text: string) => parseUnitPrice(text, currency);
  const price = (assetClass === 'fund' ? parsePrice : orEmpty(parsePrice))(typed.manualPrice);
  const manualPrice = readField(context, 'manualPrice', price) ?? undefined;
  return {
    quantity: readField(context, 'quantity', parseQuantity(typed.quantity, assetClass, symbol)),
    manualPrice,
    priceCurrency: manualPrice && priceCurrency,
    avgCost: readField(context, 'avgCost', orEmpty(parseCost)(typed.avgCost)),
    currency,
  };
}

const formSchema = fieldsSchema
  .transform((typed, context): unknown => {
    const { assetClass, symbol, shared } = typed;
    if (symbol === '') {
      const message = assetClass === 'stock' ? 'holding.symbolMissing' : 'required';
      context.addIssue({ code: 'custom', path: ['symbol'], message });
    }
    return { position: { assetClass, symbol, ...readFigures(typed, context) }, shared };
  })
  .pipe(z.object({ position: positionSchema, shared: z.boolean() }));

const typedFigureOf = (position?: Position): Decimal | undefined =>
  position?.assetClass === 'deposit' ? position.quantity : position?.manualPrice;

/** A typed figure keeps its date for as long as it stays the same. */
function dated(position: Position, held: Position | undefined, today: Day): Position {
  const figure = typedFigureOf(position);
  return {
    ...position,
    pricedOn: figure === typedFigureOf(held) ? held?.pricedOn : figure && today,
  };
}

export function useHoldingForm(shown?: ShownPosition) {
  const { t } = useTranslation();
  const { holdings, newId } = useServices();
  const words = useHoldingWords();
  const today = useToday();
  const held = useOpened(shown);

  const form = useFormScreen({
    schema: formSchema,
    initial: {
      assetClass: held?.assetClass ?? 'fx',
      symbol: held?.symbol ?? 'USD',
      amount: amountText(Math.round(Number(typedFigureOf(held) ?? 0) * 100)),
      quantity: writeTypedDecimal(held?.quantity),
      manualPrice: writeTypedDecimal(held?.manualPrice),
      priceCurrency: held?.manualPrice ? priceCurrencyOf(held) : LIRA,
      avgCost: writeTypedDecimal(held?.avgCost),
      currency: held?.currency ?? LIRA,
      shared: held?.shared ?? false,
    },
    save({ position, shared }) {
      const values = dated(position, held, today);
      return held
        ? holdings.edit(held, values, shared === held.shared ? undefined : shared)
        : holdings.save({ ...values, id: newId() }, shared);
    },
  });
  const typed = { ...form.getValues(), ...useWatch({ control: form.control }) };
  const position = formSchema.safeParse(typed).data?.position;

  return {
    form,
    typed,
    /** What would be saved, once the form makes sense. */
    draft: position && dated(position, held, today),
    resetSymbol(assetClass: PositionClass) {
      form.setValue('symbol', FIRST_SYMBOL[assetClass] ?? '');
      form.setValue('manualPrice', '');
      form.clearErrors();
    },
    remove:
      held &&
      (() =>
        form.closeAfter(
          () => holdings.remove(held.id),
          t('holding.deleted', { name: words.name(held.assetClass, held.symbol) })
        )),
  };
}

export type HoldingForm = ReturnType<typeof useHoldingForm>;
