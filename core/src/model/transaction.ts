import { z } from 'zod';
import { endOf } from '../calendar/days';
import { billLinkShape } from './bill';
import {
  amountSchema,
  daySchema,
  decimalSchema,
  type Flow,
  flowSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  type Moment,
  momentSchema,
  periodSchema,
  textSchema,
} from './fields';
import { currencySchema } from './holding';

export const MIN_INSTALMENTS = 2;
export const MAX_INSTALMENTS = 36;

export const transactionTypeSchema = z.enum([...flowSchema.options, 'refund']);
export type TransactionType = z.infer<typeof transactionTypeSchema>;

/** A refund has an expense's category, and lowers that category's total. */
export const flowOf = (type: TransactionType): Flow => (type === 'refund' ? 'expense' : type);

export const transactionStatusSchema = z.enum(['planned', 'realised']);
export type TransactionStatus = z.infer<typeof transactionStatusSchema>;

const instalmentSchema = z
  .object({
    planId: idSchema,
    number: z.int().min(1),
    count: z.int().min(MIN_INSTALMENTS).max(MAX_INSTALMENTS),
    /** In a plan that was entered midway, the sum of the parts before its first row. */
    earlierMinor: amountSchema.optional(),
  })
  .refine(({ number, count }) => number <= count);

/** What was typed in another currency, and the lira that one unit cost. */
const foreignSchema = z.object({
  currency: currencySchema,
  amountMinor: amountSchema,
  rate: decimalSchema,
});
export type ForeignAmount = z.infer<typeof foreignSchema>;

/** Always in lira. The period follows from the date, and the scope from the row's space. */
export const transactionSchema = z.object({
  type: transactionTypeSchema,
  amountMinor: amountSchema,
  categoryId: idSchema,
  date: daySchema,
  status: transactionStatusSchema,
  note: textSchema(MAX_NOTE_LENGTH).default(''),
  ...billLinkShape,
  instalment: instalmentSchema.nullable().default(null),
  /** An instalment that becomes paid on its date. */
  autoPay: z.boolean().optional(),
  /** When the money moved. Without it, a realised row moved as its day began. */
  realisedAt: momentSchema.optional(),
  /** Who paid or received it. Without it, the row's creator did. */
  realisedBy: idSchema.optional(),
  cardId: idSchema.optional(),
  /** Marks the spending that this statement's bank total holds beyond the card's rows. */
  statementPeriod: periodSchema.optional(),
  propertyId: idSchema.optional(),
  foreign: foreignSchema.optional(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export interface Author {
  userId: string;
  moment: Moment;
}

/**
 * Notes who realised a row and when, unless the write says so itself. A tick happens now, whatever
 * the row's date. A row entered or redated to an earlier day had moved by the end of that day.
 */
export function withRealisation(
  after: Transaction,
  before: Transaction | null,
  { userId, moment }: Author
): Transaction {
  if (after.status === 'planned') {
    const { realisedAt, realisedBy, ...bare } = after;
    return bare;
  }
  const { realisedAt, realisedBy } = after;
  const ticked = before?.status === 'planned';
  const moved = ticked || (after.date !== before?.date && !realisedAt?.startsWith(after.date));
  if (!moved) return after;

  const implied = ticked || moment < endOf(after.date) ? moment : endOf(after.date);
  return {
    ...after,
    realisedAt: realisedAt === before?.realisedAt ? implied : realisedAt,
    realisedBy: before?.status === 'realised' ? realisedBy : (realisedBy ?? userId),
  };
}
