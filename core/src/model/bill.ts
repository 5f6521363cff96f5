import { z } from 'zod';
import { idSchema, periodSchema } from './fields';

/** The fields in which a transaction says which occurrence of a bill it pays. */
export const billLinkShape = {
  templateId: idSchema.nullable().default(null),
  reminderId: idSchema.optional(),
  /** The occurrence's month, whatever the row's date becomes. */
  billPeriod: periodSchema.optional(),
  /** A part payment: the rest of the occurrence is still owed. */
  restOwed: z.boolean().optional(),
};

/** A month in which a bill is not owed. */
export const skipSchema = z.object({
  templateId: idSchema.optional(),
  reminderId: idSchema.optional(),
  period: periodSchema,
});
export type Skip = z.infer<typeof skipSchema>;
