import {
  currencySchema,
  idSchema,
  LIRA,
  liraOf,
  MAX_AMOUNT_MINOR,
  parseAmountIn,
  parseUnitPrice,
  scopeSchema,
  transactionSchema,
} from '@evcek/core';
import { z } from 'zod';
import { chosenCategory } from '../form/typedFields';
import { readField } from '../portfolio/readField';

/** The fields that make the amount, which comes out as the whole purchase in lira. */
export const typedMoneySchema = z
  .object({
    amountMinor: z.string(),
    currency: currencySchema,
    rate: z.string(),
    instalments: z.int(),
    /** The typed amount is that of one instalment. */
    perPart: z.boolean(),
  })
  .transform(({ currency, instalments, perPart, ...typed }, context) => {
    const amount = readField(
      context,
      'amountMinor',
      parseAmountIn(typed.amountMinor, currency),
      'validation.amount'
    );
    const rate =
      currency === LIRA ? '1' : readField(context, 'rate', parseUnitPrice(typed.rate, LIRA));
    // With an issue added, zod uses no result.
    if (!amount || !rate) return { amountMinor: 0, instalments, foreign: undefined };

    const foreign = { currency, amountMinor: amount, rate };
    const amountMinor = liraOf(foreign) * (perPart ? instalments : 1);
    const refuse = (message: string) =>
      context.addIssue({ code: 'custom', path: ['amountMinor'], message });
    if (amountMinor > MAX_AMOUNT_MINOR) refuse('validation.amount.tooLarge');
    else if (amountMinor === 0) refuse('validation.amount.notPositive');
    else if (amountMinor < instalments) refuse('instalments.tooSmall');
    return { amountMinor, instalments, foreign: currency === LIRA ? undefined : foreign };
  });

const optionalId = idSchema.nullable().transform(id => id ?? undefined);

/** The transaction form. */
export const entrySchema = transactionSchema
  .pick({ type: true, date: true, status: true })
  .extend({
    note: transactionSchema.shape.note.unwrap(),
    categoryId: chosenCategory,
    scope: scopeSchema,
    cardId: optionalId,
    propertyId: optionalId,
    firstNumber: z.int(),
    autoPay: z.boolean(),
  })
  .transform(entry => (entry.type === 'income' ? { ...entry, cardId: undefined } : entry))
  .and(typedMoneySchema);
