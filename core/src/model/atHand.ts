import { z } from 'zod';
import { MAX_AMOUNT_MINOR, momentSchema } from './fields';

/** Eldeki para as the user typed it. */
export const atHandSchema = z.object({
  amountMinor: z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR),
  typedAt: momentSchema,
});
