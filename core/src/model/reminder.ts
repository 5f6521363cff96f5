import { z } from 'zod';
import { billTermsShape } from './bill';
import {
  amountSchema,
  daySchema,
  flowSchema,
  idSchema,
  MAX_TITLE_LENGTH,
  periodSchema,
  requiredTextSchema,
} from './fields';

export const MAX_LEAD_DAYS = 7;

const dayOfMonthSchema = z.int().min(1).max(31);

export const reminderSchema = z.object({
  /** An expense, unless it says otherwise. */
  type: flowSchema.optional(),
  title: requiredTextSchema(MAX_TITLE_LENGTH),
  amountMinor: amountSchema.nullable().default(null),
  categoryId: idSchema.nullable().default(null),
  /** The first occurrence. Paying never moves it. */
  dueDate: daySchema,
  /** The day of the month it returns to after a short month. `null` means the due date's own. */
  anchorDay: dayOfMonthSchema.nullable().default(null),
  /** The day in its rows' ids. It outlasts a change of day, so two phones' payments still meet. */
  idDay: dayOfMonthSchema.optional(),
  /** The month that a one-off's occurrence keeps when its date moves to another. */
  period: periodSchema.optional(),
  repeat: z.enum(['none', 'monthly', 'quarterly', 'halfYearly', 'yearly']),
  leadDays: z.int().min(0).max(MAX_LEAD_DAYS),
  /** It stays when the template is deleted, since the earlier rows point at it. */
  linkedTemplateId: idSchema.nullable().default(null),
  active: z.boolean().optional(),
  ...billTermsShape,
});
export type Reminder = z.infer<typeof reminderSchema>;
