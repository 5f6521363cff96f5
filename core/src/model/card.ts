import { z } from 'zod';
import {
  amountSchema,
  daySchema,
  idSchema,
  MAX_AMOUNT_MINOR,
  MAX_NAME_LENGTH,
  momentSchema,
  type Period,
  periodSchema,
  requiredTextSchema,
} from './fields';
import { MAX_LEAD_DAYS } from './reminder';

export const CARD_LEAD_DAYS = 2;

const MAX_LEFT_CHARGES = 20_000;

const debtSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

export const cardSchema = z.object({
  name: requiredTextSchema(MAX_NAME_LENGTH),
  closingDay: z.int().min(1).max(31),
  dueDay: z.int().min(1).max(31),
  /** Stands for all the card's rows and payments before its date. It is no expense. */
  opening: z.object({ amountMinor: debtSchema, date: daySchema }).optional(),
  /** The daily sums of its shared rows that stayed with a household. `rowId` is one of each sum's rows. */
  leftCharges: z
    .array(
      z.object({ date: daySchema, amountMinor: z.int(), planned: z.boolean(), rowId: idSchema })
    )
    .max(MAX_LEFT_CHARGES)
    .optional(),
  leadDays: z.int().min(0).max(MAX_LEAD_DAYS).default(CARD_LEAD_DAYS),
  /** Forms no longer offer it. Its rows and its debt stay. */
  archived: z.boolean().default(false),
});
export type Card = z.infer<typeof cardSchema>;

/** What the user has corrected in the statement that closes in `period`. */
export const statementSchema = z.object({
  cardId: idSchema,
  period: periodSchema,
  closingDate: daySchema.optional(),
  dueDate: daySchema.optional(),
  bankTotalMinor: debtSchema.optional(),
});
export type StatementCorrection = z.infer<typeof statementSchema>;

/** Money paid towards the statement of `period`. It is no expense. */
export const cardPaymentSchema = z.object({
  cardId: idSchema,
  period: periodSchema,
  amountMinor: amountSchema,
  date: daySchema,
  realisedAt: momentSchema,
  realisedBy: idSchema,
});
export type CardPayment = z.infer<typeof cardPaymentSchema>;

/** The same on every phone, so that what two of them write about one statement meets as one row. */
export const statementIds = {
  correction: (cardId: string, period: Period) => `statement:${cardId}:${period}`,
  unentered: (cardId: string, period: Period) => `unentered:${cardId}:${period}`,
  wholePayment: (cardId: string, period: Period, nth: number) => `paid:${cardId}:${period}:${nth}`,
  importedPayment: (cardId: string, period: Period, amountMinor: number, nth: number) =>
    `bank:${cardId}:${period}:${amountMinor}:${nth}`,
};

export const isWholePayment = ({ id }: { id: string }) => id.startsWith('paid:');

export function freePaymentId(payments: readonly { id: string }[], idOf: (nth: number) => string) {
  let nth = 1;
  while (payments.some(({ id }) => id === idOf(nth))) nth += 1;
  return idOf(nth);
}
