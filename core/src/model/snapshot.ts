import { z } from 'zod';
import { daySchema } from './fields';

/** Kuruş as digits, since a total may pass what a JSON number holds exactly. */
const totalSchema = z.string().regex(/^\d{1,70}$/);

/** What was held, its quantity and its value. A tuple, since every day stores one for each. */
const lotSchema = z.tuple([
  z.string().regex(/^[\w:.-]{1,120}$/),
  z.string().regex(/^\d{1,20}(\.\d{1,8})?$/),
  totalSchema,
]);
export type Lot = z.infer<typeof lotSchema>;

/** The optional fields are those that format 1 did not record. */
export const snapshotSchema = z.object({
  date: daySchema,
  totalMinor: totalSchema,
  withoutPropertyMinor: totalSchema,
  /** How many holdings had no price, and so are missing from both figures. */
  unpriced: z.int().min(0).default(0),
  /** Everything but property that had a price. The next snapshot is compared with it. */
  lots: z.array(lotSchema).optional(),
  /** A running sum of what was added to the lots, less what was taken out. */
  addedMinor: z
    .string()
    .regex(/^-?\d{1,70}$/)
    .optional(),
  /** When the holdings behind it last changed, in milliseconds. */
  holdingsAt: z.int().min(0).optional(),
  /** The time of the newest price that its phone had, in milliseconds. */
  pricesAt: z.int().min(0).optional(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/**
 * Above zero where `a` is the truer of a day's two snapshots: made from newer holdings, or else
 * with newer prices. A missing price is the oldest there is.
 */
export const compareSnapshots = (a: Snapshot, b: Snapshot) =>
  (a.holdingsAt ?? 0) - (b.holdingsAt ?? 0) ||
  b.unpriced - a.unpriced ||
  (a.pricesAt ?? 0) - (b.pricesAt ?? 0);
