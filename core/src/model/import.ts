import { z } from 'zod';
import { idSchema } from './fields';

/** What a file describes: a bank account, a credit card, or the books of a budget app. */
export const importSourceSchema = z.enum(['account', 'card', 'app']);
export type ImportSource = z.infer<typeof importSourceSchema>;

/** Says that a line of a file has been imported. It outlives its row, so a deleted row stays so. */
export const importLineSchema = z.object({
  /** A hash of the line's date, amount, text, instalment number and place among its twins. */
  key: idSchema,
  source: importSourceSchema,
  /** A hash of the account or card that the file names, if it names one. */
  account: idSchema.optional(),
  cardId: idSchema.optional(),
  /** The transaction or card payment that the line became, or was matched to. */
  rowId: idSchema,
});
export type ImportLine = z.infer<typeof importLineSchema>;
