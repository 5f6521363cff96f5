import { z } from 'zod';
import {
  amountSchema,
  daySchema,
  flowSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  textSchema,
} from './fields';

export const MIN_INSTALMENTS = 2;
export const MAX_INSTALMENTS = 36;

export const transactionStatusSchema = z.enum(['planned', 'realised']);
export type TransactionStatus = z.infer<typeof transactionStatusSchema>;

const instalmentSchema = z
  .object({
    planId: idSchema,
    number: z.int().min(1),
    count: z.int().min(MIN_INSTALMENTS).max(MAX_INSTALMENTS),
  })
  .refine(({ number, count }) => number <= count);

/** Always in lira. The period follows from the date, and the scope from the row's space. */
export const transactionSchema = z.object({
  type: flowSchema,
  amountMinor: amountSchema,
  categoryId: idSchema,
  date: daySchema,
  status: transactionStatusSchema,
  note: textSchema(MAX_NOTE_LENGTH).default(''),
  templateId: idSchema.nullable().default(null),
  instalment: instalmentSchema.nullable().default(null),
});
export type Transaction = z.infer<typeof transactionSchema>;
