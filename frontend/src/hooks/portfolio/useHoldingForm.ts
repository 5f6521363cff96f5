import {
  assetClassSchema,
  LIRA,
  MAX_TITLE_LENGTH,
  parseQuantity,
  parseUnitPrice,
  type PositionClass,
  positionSchema,
  textSchema,
  writeTypedDecimal,
} from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import { orEmpty } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { readField } from './readField';
import type { ShownPosition } from './usePortfolio';

const FIRST_SYMBOL = { fx: 'USD', gold: 'carat24', stock: '', fund: '', crypto: 'BTC' };

const formSchema = z
  .object({
    assetClass: assetClassSchema.exclude(['property']),
    symbol: textSchema(MAX_TITLE_LENGTH),
    quantity: z.string(),
    manualPrice: z.string(),
    avgCost: z.string(),
    currency: z.string(),
    shared: z.boolean(),
  })
  .transform(({ shared, ...typed }, context): unknown => {
    const { assetClass, symbol, currency } = typed;
    const isFund = assetClass === 'fund';
    const parsePrice = (text: string) => parseUnitPrice(text, currency);
    if (symbol === '') {
      const message = isFund ? 'required' : 'holding.symbolMissing';
      context.addIssue({ code: 'custom', path: ['symbol'], message });
    }
    const position = {
      ...typed,
      quantity: readField(context, 'quantity', parseQuantity(typed.quantity, assetClass, symbol)),
      avgCost: readField(context, 'avgCost', orEmpty(parsePrice)(typed.avgCost)),
      manualPrice: isFund && readField(context, 'manualPrice', parsePrice(typed.manualPrice)),
    };
    return { position, shared };
  })
  .pipe(z.object({ position: positionSchema, shared: z.boolean() }));

export function useHoldingForm(held?: ShownPosition) {
  const { t } = useTranslation();
  const { holdings, newId } = useServices();

  const form = useFormScreen({
    schema: formSchema,
    initial: {
      assetClass: held?.assetClass ?? 'fx',
      symbol: held?.symbol ?? FIRST_SYMBOL.fx,
      quantity: writeTypedDecimal(held?.quantity),
      manualPrice: held?.assetClass === 'fund' ? writeTypedDecimal(held.manualPrice) : '',
      avgCost: writeTypedDecimal(held?.avgCost),
      currency: held?.currency ?? LIRA,
      shared: held?.shared ?? false,
    },
    save: ({ position, shared }): Promise<void> =>
      holdings.save(
        { ...position, id: held?.id ?? newId() },
        shared === form.formState.defaultValues?.shared ? undefined : shared
      ),
  });
  const typed = { ...form.getValues(), ...useWatch({ control: form.control }) };

  return {
    form,
    typed,
    /** What would be saved, once the form makes sense. */
    draft: formSchema.safeParse(typed).data?.position,
    resetSymbol(assetClass: PositionClass) {
      form.setValue('symbol', FIRST_SYMBOL[assetClass]);
      form.clearErrors();
    },
    remove: held && (() => form.closeAfter(() => holdings.remove(held.id), t('holding.deleted'))),
  };
}
