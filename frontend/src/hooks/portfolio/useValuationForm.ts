import {
  changedByPercent,
  type Day,
  daySchema,
  MAX_VALUATIONS,
  parseAmount,
  parsePercent,
  type Property,
  valuationSchema,
  valuationToCompare,
} from '@evcek/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import { amountText } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { readField } from './readField';
import type { ShownProperty } from './usePortfolio';
import { useValueCheck } from './useValueCheck';

export const VALUATION_MODES = ['amount', 'rise', 'fall'] as const;

const fieldsSchema = z.object({
  mode: z.enum(VALUATION_MODES),
  amount: z.string(),
  percent: z.string(),
  date: daySchema.nullable().pipe(daySchema),
});

const formSchemaFor = (property: Property, correcting?: Day) =>
  fieldsSchema
    .refine(({ date }) => !property.sale || date <= property.sale.date || date === correcting, {
      path: ['date'],
      error: 'property.afterSale',
    })
    .refine(() => correcting !== undefined || property.valuations.length < MAX_VALUATIONS, {
      path: ['date'],
      error: 'valuation.tooMany',
    })
    .transform(({ mode, amount, percent, date }, context): unknown => {
      const withValue = (name: string, reading: ReturnType<typeof parseAmount>) => ({
        date,
        valueMinor: readField(context, name, reading, 'validation.amount'),
      });
      if (mode === 'amount') return withValue('amount', parseAmount(amount));
      const change = readField(context, 'percent', parsePercent(percent, mode));
      const { valueMinor } = valuationToCompare(property, date, correcting);
      return change && withValue('percent', changedByPercent(valueMinor, change));
    })
    .pipe(valuationSchema);

/** Adds a valuation, or corrects the one dated `day`. */
export function useValuationForm(shown: ShownProperty, day?: Day) {
  const { t } = useTranslation();
  const { holdings } = useServices();
  const { offerUndo } = useAction();
  const checkValue = useValueCheck();
  const today = useToday();
  // As it was on opening, so that a percent is taken of the figure that the user saw.
  const [property] = useState(shown);
  const { id, valuations } = property;
  const corrected = valuations.find(({ date }) => date === day);
  const others = valuations.filter(valuation => valuation !== corrected);
  const schema = formSchemaFor(property, corrected?.date);
  const comparedOn = (date: Day) => valuationToCompare(property, date, corrected?.date);

  const form = useFormScreen({
    schema,
    initial: {
      mode: 'amount',
      amount: amountText(corrected?.valueMinor),
      percent: '',
      date: corrected?.date ?? today,
    },
    async save(valuation) {
      const { date, valueMinor } = valuation;
      const isNewValue = valueMinor !== corrected?.valueMinor;
      if (isNewValue && !(await checkValue(valueMinor, comparedOn(date).valueMinor))) return false;
      offerUndo(t('valuation.saved'), await holdings.putValuation(id, valuation, corrected?.date));
    },
  });
  const typed = useWatch({ control: form.control });
  const date = typed.date ?? today;

  return {
    form,
    corrected,
    byPercent: typed.mode !== 'amount',
    compared: comparedOn(date),
    valueMinor: schema.safeParse(typed).data?.valueMinor,
    replaces: others.some(other => other.date === date),
    backdated: !corrected && others.some(other => other.date > date),
    /** A property always keeps one valuation. */
    remove:
      corrected && others.length > 0
        ? () =>
            form.closeAfter(
              () => holdings.removeValuation(id, corrected.date),
              t('valuation.deleted')
            )
        : undefined,
  };
}
