import { z } from 'zod';
import { amountSchema, daySchema, idSchema, MAX_TITLE_LENGTH, requiredTextSchema } from './fields';

export const MAX_LEAD_DAYS = 7;

export const reminderSchema = z.object({
  title: requiredTextSchema(MAX_TITLE_LENGTH),
  amountMinor: amountSchema.nullable().default(null),
  categoryId: idSchema.nullable().default(null),
  /** The earliest occurrence that may still be unpaid. */
  dueDate: daySchema,
  /** The day of the month it returns to after a short month. `null` means the due date's own. */
  anchorDay: z.int().min(1).max(31).nullable().default(null),
  repeat: z.enum(['none', 'monthly', 'yearly']),
  leadDays: z.int().min(0).max(MAX_LEAD_DAYS),
  linkedTemplateId: idSchema.nullable().default(null),
  cardId: idSchema.optional(),
  propertyId: idSchema.optional(),
});
export type Reminder = z.infer<typeof reminderSchema>;
