import {
  changedByPercent,
  type Day,
  daySchema,
  MAX_VALUATIONS,
  parseAmount,
  parsePercent,
  priceToCompare,
  type Property,
  valuationSchema,
} from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { amountText } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { readField } from './readField';
import { useCorrection } from './useCorrection';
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
      const compared = priceToCompare(property, date, correcting);
      if (!compared) return readField(context, 'percent', { problem: 'noEarlier' }, 'valuation');
      const change = readField(context, 'percent', parsePercent(percent, mode));
      return change && withValue('percent', changedByPercent(compared.valueMinor, change));
    })
    .pipe(valuationSchema);

/** Adds a valuation, or corrects the one dated `day`. */
export function useValuationForm(shown: ShownProperty, day?: Day) {
  const { t } = useTranslation();
  const { run, offerUndo } = useAction();
  const attempt = useCorrection();
  const checkValue = useValueCheck();
  const today = useToday();
  // As it was on opening, so that a percent is taken of the figure that the user saw.
  const property = useOpened(shown);
  const { id, valuations } = property;
  const corrected = valuations.find(({ date }) => date === day);
  const others = valuations.filter(valuation => valuation !== corrected);
  const schema = formSchemaFor(property, corrected?.date);
  const comparedOn = (date: Day) => priceToCompare(property, date, corrected?.date);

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
      const compared = valueMinor !== corrected?.valueMinor && comparedOn(date);
      if (compared && !(await checkValue(valueMinor, compared.valueMinor))) return false;
      return attempt(async writes =>
        offerUndo(t('valuation.saved'), await writes.putValuation(id, valuation, corrected?.date))
      );
    },
  });
  const typed = { ...form.getValues(), ...useWatch({ control: form.control }) };
  const date = typed.date ?? today;

  async function remove(removed: Day) {
    const done = await attempt(async writes =>
      offerUndo(t('valuation.deleted'), await writes.removeValuation(id, removed))
    );
    if (done) form.close();
  }

  return {
    form,
    corrected,
    byPercent: typed.mode !== 'amount',
    percentProblem: parsePercent(typed.percent, 'rise').problem,
    compared: comparedOn(date),
    valueMinor: schema.safeParse(typed).data?.valueMinor,
    replaces: others.some(other => other.date === date),
    backdated: !corrected && others.some(other => other.date > date),
    /** A property always keeps one valuation. */
    remove: corrected && others.length > 0 ? () => run(() => remove(corrected.date)) : undefined,
  };
}
