import { z } from 'zod';
import { idSchema, MAX_AMOUNT_MINOR, momentSchema } from './fields';

/** A user has one, under the same id on all their phones. */
export const AT_HAND_ID = 'atHand';
export const MAX_INCLUDED_IDS = 500;

export const whoseSchema = z.enum(['mine', 'ours']);
export type Whose = z.infer<typeof whoseSchema>;

/** Eldeki para as the user typed it. What is realised from `typedAt` on moves it. */
export const atHandSchema = z.object({
  amountMinor: z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR),
  /** What had moved the amount by `typedAt`, where the end of a household moved that on. */
  carriedMinor: z.int().optional(),
  typedAt: momentSchema,
  /**
   * Rows and card payments that the amount includes although their moment is not earlier, such as
   * those from a phone whose clock is ahead.
   */
  includedIds: z.array(idSchema).max(MAX_INCLUDED_IDS).default([]),
  /** Absent until the user has been asked, which happens in a household. */
  whose: whoseSchema.optional(),
});
export type AtHand = z.infer<typeof atHandSchema>;
