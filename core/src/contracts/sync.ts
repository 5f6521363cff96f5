import { z } from 'zod';
import { idSchema, instantSchema } from '../model/fields';
import { KIND_NAMES } from '../model/kinds';
import { userSchema } from './account';
import { householdSchema } from './household';
import type { Route } from './route';

export const MAX_PUSH_ROWS = 1000;

const syncRowSchema = z.object({
  /** The user's id for a personal row, and the household's for a shared one. */
  space: idSchema,
  kind: z.enum(KIND_NAMES),
  id: idSchema,
  updatedAt: instantSchema,
  /** When single fields were written, in milliseconds. A field that is not here has `updatedAt`. */
  stamps: z.record(z.string().max(80), z.int().min(0)).optional(),
  deleted: z.boolean(),
  /** As the kind's schema describes it. A tombstone has none. */
  data: z.unknown().optional(),
  /** `null` on what a deleted account left behind. */
  createdBy: idSchema.nullable().default(null),
});
export type SyncRow = z.infer<typeof syncRowSchema>;

const pushedRowSchema = syncRowSchema.extend({
  /** The `updatedAt` that the server last confirmed, which tells a row's age after a restore. */
  confirmedAt: instantSchema.optional(),
});
export type PushedRow = z.infer<typeof pushedRowSchema>;

const pushResultSchema = z.object({
  status: z.enum(['ok', 'stale', 'invalid', 'forbidden', 'clock']),
  /** What the server holds in place of a row that it did not take. */
  winner: syncRowSchema.optional(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

const pageSchema = z.object({
  rows: z.array(syncRowSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** At most this many rows follow. */
  remaining: z.int(),
  /** The server went back to a backup, and this page starts from the beginning. */
  reset: z.boolean(),
  user: userSchema,
  household: householdSchema.nullable(),
  serverTime: instantSchema,
});
export type SyncPage = z.infer<typeof pageSchema>;

export const syncRoutes = {
  push: {
    method: 'POST',
    path: '/sync/push',
    summary: 'Offer changed rows; each gets its own result, in order',
    // A malformed row becomes `null`, so that it does not hold up the rest.
    body: z.object({ rows: z.array(pushedRowSchema.nullable().catch(null)).max(MAX_PUSH_ROWS) }),
    answer: z.object({ results: z.array(pushResultSchema), serverTime: instantSchema }),
  },
  pull: {
    method: 'GET',
    path: '/sync/pull',
    summary: 'Read a page of the changes after a cursor',
    query: z.object({ since: z.string().max(400).optional() }),
    answer: pageSchema,
  },
} satisfies Record<string, Route>;
