import { daySchema, latestValuation, parseAmount } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import { amountText, typedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import type { ShownProperty } from './usePortfolio';
import { useValueCheck } from './useValueCheck';

export function useSaleForm(property: ShownProperty) {
  const { t } = useTranslation();
  const { holdings } = useServices();
  const { offerUndo } = useAction();
  const checkValue = useValueCheck();
  const today = useToday();
  const { id, purchaseDate, valuations } = property;
  const saleDay = daySchema.refine(
    day => day >= (purchaseDate ?? valuations[0].date),
    purchaseDate ? 'sale.beforePurchase' : 'sale.beforeValuation'
  );

  const form = useFormScreen({
    schema: z.object({ valueMinor: typedAmount, date: daySchema.nullable().pipe(saleDay) }),
    initial: {
      valueMinor: amountText(property.sale?.valueMinor),
      date: property.sale?.date ?? today,
    },
    async save(sale) {
      if (!(await checkValue(sale.valueMinor, latestValuation(property).valueMinor))) return false;
      offerUndo(t('sale.saved'), await holdings.editProperty(id, { sale }));
    },
  });

  return {
    form,
    valueMinor: parseAmount(useWatch({ control: form.control, name: 'valueMinor' })).value,
    cancelSale: () =>
      form.closeAfter(() => holdings.editProperty(id, { sale: null }), t('sale.cancelled')),
  };
}
