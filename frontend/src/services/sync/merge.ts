import { KINDS } from '@evcek/core';
import { type HeldCopies, heldCopiesOf, type RawRecord } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';

/** An edit made without knowing that a holding was unshared must not publish it again. */
const wasUnshared = (theirs: RawRecord, mine: RawRecord) =>
  KINDS[theirs.kind].sharing === 'published' &&
  theirs.scope === 'household' &&
  !theirs.data &&
  theirs.stamp > (mine.confirmedStamp ?? Infinity);

const isEcho = (theirs: RawRecord, mine: RawRecord) =>
  !mine.queued &&
  mine.stamp === theirs.stamp &&
  mine.createdBy === theirs.createdBy &&
  JSON.stringify(mine.data) === JSON.stringify(theirs.data);

/** What to store, if anything, when the server's copy meets the phone's. */
export function merged(theirs: RawRecord, mine: RawRecord | undefined): RawRecord[] {
  if (!mine) return [theirs];
  // Two phones can each stamp just above the same copy. Such a tie must never delete an edit.
  const tiesWithDelete = mine.stamp === theirs.stamp && mine.data && !theirs.data;
  const stamp = tiesWithDelete ? mine.stamp + 1 : mine.stamp;
  if (mine.queued && stamp > theirs.stamp && !wasUnshared(theirs, mine)) {
    const createdBy = theirs.createdBy ?? mine.createdBy;
    return [{ ...mine, stamp, confirmedStamp: theirs.stamp, createdBy }];
  }
  return isEcho(theirs, mine) ? [] : [theirs];
}

/** A phone deletes only a category that it sees no use of. If this one knows of a use, it stays. */
async function keepIfInUse(writer: RecordWriter, tombstone: RawRecord, mine?: RawRecord) {
  if (!mine?.data) return;
  const uses = await writer.query(
    "SELECT 1 FROM records WHERE scope = ? AND data ->> 'categoryId' = ? LIMIT 1",
    [mine.scope, mine.id]
  );
  const revived = { ...tombstone, stamp: tombstone.stamp + 1, queued: true, data: mine.data };
  if (uses.length > 0) await writer.saveRaw([revived]);
}

/** Stores rows in place of the copies that the phone `held`. */
export async function replaceHeld(writer: RecordWriter, rows: RawRecord[], held: HeldCopies) {
  await writer.saveRaw(rows);
  for (const row of rows.filter(({ kind, data }) => kind === 'category' && !data)) {
    await keepIfInUse(writer, row, held(row, row.scope));
  }
}

/** Stores the server's rows, except over a later edit that is still queued. */
export async function mergeRows(writer: RecordWriter, rows: readonly RawRecord[]) {
  const held = await heldCopiesOf(writer, rows);
  const changes = rows.flatMap(theirs => merged(theirs, held(theirs, theirs.scope)));
  await replaceHeld(writer, changes, held);
}
