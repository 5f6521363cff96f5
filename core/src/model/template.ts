import { z } from 'zod';
import { billTermsShape } from './bill';
import { amountSchema, flowSchema, idSchema, MAX_TITLE_LENGTH, requiredTextSchema } from './fields';

export const FREE_TEMPLATE_LIMIT = 5;

export const templateSchema = z.object({
  type: flowSchema,
  amountMinor: amountSchema,
  categoryId: idSchema,
  dayOfMonth: z.int().min(1).max(31),
  title: requiredTextSchema(MAX_TITLE_LENGTH),
  active: z.boolean().default(true),
  ...billTermsShape,
});
export type Template = z.infer<typeof templateSchema>;
