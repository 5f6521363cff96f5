import { type Day, daySchema, latestValuation, parseAmount, type Property } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { amountText, typedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { useCorrection } from './useCorrection';
import type { ShownProperty } from './usePortfolio';
import { useValueCheck } from './useValueCheck';

export function useSaleForm(shown: ShownProperty) {
  const { t } = useTranslation();
  const { run, offerUndo } = useAction();
  const attempt = useCorrection();
  const checkValue = useValueCheck();
  const today = useToday();
  const property = useOpened(shown);
  const notBefore = (earliest?: Day | null) => (day: Day) =>
    !earliest || day >= earliest || day === property.sale?.date;
  const saleDay = daySchema
    .refine(notBefore(property.purchaseDate), 'sale.beforePurchase')
    .refine(notBefore(latestValuation(property).date), 'sale.beforeValuation')
    .refine(notBefore(property.shareChanges?.at(-1)?.date), 'sale.beforeShareChange');
  const write = (values: Partial<Property>, text: string) =>
    attempt(async writes => offerUndo(text, await writes.edit(property, values)));

  const form = useFormScreen({
    schema: z.object({ valueMinor: typedAmount, date: daySchema.nullable().pipe(saleDay) }),
    initial: {
      valueMinor: amountText(property.sale?.valueMinor),
      date: property.sale?.date ?? today,
    },
    async save(sale) {
      if (!(await checkValue(sale.valueMinor, latestValuation(property).valueMinor))) return false;
      return write({ sale }, t('sale.saved'));
    },
  });

  return {
    form,
    valueMinor: parseAmount(useWatch({ control: form.control, name: 'valueMinor' })).value,
    cancelSale: () =>
      run(async () => {
        if (await write({ sale: null, removedOn: undefined }, t('sale.cancelled'))) form.close();
      }),
  };
}
