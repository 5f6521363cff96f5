import { z } from 'zod';
import { amountSchema, daySchema, idSchema, periodSchema } from './fields';

export const MAX_EARLIER_AMOUNTS = 60;

/** What a template and a reminder can both hold. Where the two are linked, the template's count. */
export const billTermsShape = {
  /** What the bill was before each change of amount, oldest first, so that arrears do not move. */
  earlierAmounts: z
    .array(z.object({ before: periodSchema, amountMinor: amountSchema }))
    .max(MAX_EARLIER_AMOUNTS)
    .optional(),
  pausedOn: daySchema.optional(),
  /** Occurrences dated from this day on become paid on their date. */
  autoPayFrom: daySchema.optional(),
  lastPeriod: periodSchema.optional(),
  cardId: idSchema.optional(),
  propertyId: idSchema.optional(),
  leaseStart: daySchema.optional(),
  /** The last anniversary of the lease that the user has dealt with. */
  leaseRenewed: periodSchema.optional(),
};

/** The fields in which a transaction says which occurrence of a bill it pays. */
export const billLinkShape = {
  templateId: idSchema.nullable().default(null),
  reminderId: idSchema.optional(),
  /** The occurrence's month, whatever the row's date becomes. */
  billPeriod: periodSchema.optional(),
  /** On a part payment: the whole amount that the occurrence's payments must reach. */
  partOf: amountSchema.optional(),
  /** On a part payment: when the rest is due, if the user had moved it from the bill's day. */
  restDate: daySchema.optional(),
};

/** A month, or a run of months, in which a bill is not owed. */
export const skipSchema = z.object({
  templateId: idSchema.optional(),
  reminderId: idSchema.optional(),
  period: periodSchema,
  through: periodSchema.optional(),
  /** The reverse of a skip: the user made the month due again, and auto-pay leaves it to them. */
  reopened: z.boolean().optional(),
  /** From a row deleted in format 1. It may have been a payment, so a reminder still owes it. */
  rowDeleted: z.boolean().optional(),
});
export type Skip = z.infer<typeof skipSchema>;
