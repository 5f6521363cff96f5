import { z } from 'zod';
import { amountSchema, idSchema, periodSchema } from './fields';

export const budgetSchema = z.object({
  categoryId: idSchema,
  period: periodSchema,
  limitMinor: amountSchema,
});
export type Budget = z.infer<typeof budgetSchema>;
