import { z } from 'zod';
import { idSchema, instantSchema } from '../model/fields';
import { KIND_NAMES } from '../model/kinds';
import { stampsSchema } from '../rules/sync/stamps';

export const syncRowSchema = z.object({
  /** The user's id for a personal row, and the household's for a shared one. */
  space: idSchema,
  kind: z.enum(KIND_NAMES),
  id: idSchema,
  updatedAt: instantSchema,
  /** When single fields were written. Any other has the stamp under `*`, or else `updatedAt`. */
  stamps: stampsSchema.optional(),
  deleted: z.boolean(),
  /** As the kind's schema describes it. A tombstone has none. */
  data: z.unknown().optional(),
  /** `null` on what a deleted account left behind. */
  createdBy: idSchema.nullable().default(null),
  /** The row is as a restore of the server brought it back, so it hides no change from any phone. */
  inBackup: z.boolean().optional(),
});
export type SyncRow = z.infer<typeof syncRowSchema>;

export const pushedRowSchema = syncRowSchema.omit({ inBackup: true }).extend({
  /** The `updatedAt` that the server last confirmed, which tells a row's age after a restore. */
  confirmedAt: instantSchema.optional(),
  /** Asks for `stale`, in place of a merge, if the server holds another copy than that one. */
  ifUnchanged: z.boolean().optional(),
});
export type PushedRow = z.infer<typeof pushedRowSchema>;

export const pushResultSchema = z.object({
  status: z.enum(['ok', 'stale', 'invalid', 'forbidden', 'clock']),
  /** What the server holds in place of a row that it did not take. */
  winner: syncRowSchema.optional(),
});
export type PushResult = z.infer<typeof pushResultSchema>;
