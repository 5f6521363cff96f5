import { z } from 'zod';
import { Refusal } from '../refusal';

const cursorSchema = z.object({
  epoch: z.string(),
  /**
   * The last change read in each space. The user's own is under their id. The household's is under
   * the membership's id, so that a rejoin starts that space again.
   */
  read: z.record(z.string(), z.int().min(0)),
  /** A digest of the user and household records in the page, so that a change to them is news. */
  seen: z.string().optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const encodeCursor = (cursor: Cursor) =>
  Buffer.from(JSON.stringify(cursor)).toString('base64url');

export function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch (cause) {
    throw new Refusal('badRequest', { cause });
  }
}
