import { z } from 'zod';
import {
  amountSchema,
  daySchema,
  idSchema,
  MAX_NAME_LENGTH,
  periodSchema,
  requiredTextSchema,
} from './fields';

export const cardSchema = z.object({
  name: requiredTextSchema(MAX_NAME_LENGTH),
  closingDay: z.int().min(1).max(31),
  dueDay: z.int().min(1).max(31),
});
export type Card = z.infer<typeof cardSchema>;

/** What the user has corrected in the statement that closes in `period`. */
export const statementSchema = z.object({
  cardId: idSchema,
  period: periodSchema,
  bankTotalMinor: amountSchema.optional(),
});

/** Money paid towards a card's debt. It is no expense. */
export const cardPaymentSchema = z.object({
  cardId: idSchema,
  amountMinor: amountSchema,
  date: daySchema,
});
