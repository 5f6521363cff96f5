import { z } from 'zod';
import { amountSchema, daySchema, idSchema, MAX_TITLE_LENGTH, requiredTextSchema } from './fields';

/** What is saved, and so whether the goal is reached, follows from its contributions. */
export const goalSchema = z.object({
  title: requiredTextSchema(MAX_TITLE_LENGTH),
  targetMinor: amountSchema,
  deadline: daySchema.nullable().default(null),
  archived: z.boolean().default(false),
});
export type Goal = z.infer<typeof goalSchema>;

export const contributionSchema = z.object({
  goalId: idSchema,
  amountMinor: amountSchema,
  date: daySchema,
  /** Money already put aside when the goal was made. It says nothing of the pace of saving. */
  opening: z.boolean().default(false),
});
export type Contribution = z.infer<typeof contributionSchema>;
