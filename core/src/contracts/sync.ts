import { z } from 'zod';
import { idSchema, instantSchema } from '../model/fields';
import { KIND_NAMES } from '../model/kinds';
import { userSchema } from './account';
import { householdSchema } from './household';
import type { Route } from './route';
import { pushedRowSchema, pushResultSchema, syncRowSchema } from './syncRows';

export const MAX_PUSH_ROWS = 1000;
/** Under the minute after which most proxies cut a silent request. */
export const MAX_WAIT_SECONDS = 50;

const cursorSchema = z.string().max(400);

/** Some of a space's numbered changes. */
const changeRangeSchema = z.object({
  space: idSchema,
  after: z.coerce.number().int().min(0),
  upTo: z.coerce.number().int().min(0),
});
export type ChangeRange = z.infer<typeof changeRangeSchema>;

export const writeRanges = (ranges: readonly ChangeRange[]) =>
  ranges.map(({ space, after, upTo }) => `${space}.${after}.${upTo}`).join();

const writtenRangesSchema = z
  .string()
  .transform((text): unknown =>
    text.split(',').map(range => {
      const [space, after, upTo] = range.split('.');
      return { space, after, upTo };
    })
  )
  .pipe(z.array(changeRangeSchema));

/** What the deletion of an account took out of a household. */
const erasureSchema = z.object({
  userId: idSchema,
  at: instantSchema,
  counts: z.partialRecord(z.enum(KIND_NAMES), z.int()),
});
export type Erasure = z.infer<typeof erasureSchema>;

const pageSchema = z.object({
  rows: z.array(syncRowSchema),
  cursor: cursorSchema,
  more: z.boolean(),
  /** At most this many rows follow. */
  remaining: z.int(),
  /** The server went back to a backup, and this page starts from the beginning. */
  reset: z.boolean(),
  user: userSchema,
  household: householdSchema.nullable(),
  /** Those since the caller joined the household. */
  erasures: z.array(erasureSchema).optional(),
  /** The highest format that the server stores whole. A format 1 server names none. */
  format: z.int().optional(),
  serverTime: instantSchema,
});
export type SyncPage = z.infer<typeof pageSchema>;

export const syncRoutes = {
  push: {
    method: 'POST',
    path: '/sync/push',
    summary: 'Offer changed rows; each gets its own result, in order',
    compressed: true,
    // A malformed row becomes `null`, so that it does not hold up the rest.
    body: z.object({ rows: z.array(pushedRowSchema.nullable().catch(null)).max(MAX_PUSH_ROWS) }),
    answer: z.object({
      results: z.array(pushResultSchema),
      /** The changes that hold just what was offered, so that a pull can `skip` them. */
      unaltered: z.array(changeRangeSchema).optional(),
      serverTime: instantSchema,
    }),
  },
  pull: {
    method: 'GET',
    path: '/sync/pull',
    summary: 'Read a page of the changes after a cursor, waiting up to `wait` seconds for one',
    query: z.object({
      since: cursorSchema.optional(),
      skip: writtenRangesSchema.optional(),
      wait: z.coerce.number<number>().min(0).max(MAX_WAIT_SECONDS).optional(),
    }),
    answer: pageSchema,
  },
} satisfies Record<string, Route>;
