import { KINDS } from '@evcek/core';
import { heldCopiesOf, type RawRecord } from '../database/records';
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

function merged(theirs: RawRecord, mine: RawRecord | undefined): RawRecord[] {
  if (!mine) return [theirs];
  if (mine.queued && mine.stamp > theirs.stamp && !wasUnshared(theirs, mine)) {
    return [
      { ...mine, confirmedStamp: theirs.stamp, createdBy: theirs.createdBy ?? mine.createdBy },
    ];
  }
  return isEcho(theirs, mine) ? [] : [theirs];
}

/** Stores the server's rows, except over a later edit that is still queued. */
export async function mergeRows(writer: RecordWriter, rows: readonly RawRecord[]) {
  const held = await heldCopiesOf(writer, rows);
  await writer.saveRaw(rows.flatMap(theirs => merged(theirs, held(theirs, theirs.scope))));
}
