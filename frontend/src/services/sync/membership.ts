import { KIND_NAMES, KINDS, placedOver, type SyncPage, type User } from '@evcek/core';
import { keepSharedCharges } from '../cards/leftCharges';
import { copyParents, queuedOver } from '../database/edits';
import { groupedByKind, heldCopiesOf, type RawRecord, selectRaw } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import { carryPastHousehold } from '../payday/atHand';
import { isEdited } from './merge';
import { anyQueued } from './queue';
import { heldHousehold, writeIfChanged } from './syncFacts';
import { listAsUnsent } from './unsent';

const isLeftBy = (moved: RawRecord, origin: RawRecord | undefined): origin is RawRecord =>
  KINDS[moved.kind].sharing === 'moved' &&
  origin?.data === null &&
  isEdited(origin) &&
  origin.stamp <= moved.stamp;

/**
 * Takes the household's rows off the phone. Of the user's writes that never reached it, a row on
 * its way in from the personal space stays personal, and the rest are listed as not sent.
 */
export async function dropHousehold(
  writer: RecordWriter,
  userId: string,
  arriving: SyncPage['rows'] = []
) {
  await carryPastHousehold(writer, userId);
  await keepSharedCharges(writer, arriving);
  const queued = await selectRaw(writer, "queued AND scope = 'household' AND data IS NOT NULL");
  const stranded = queued
    .filter(row => KINDS[row.kind].sharing !== 'published')
    .filter(row => isEdited(row) || row.createdBy === userId);

  const held = await heldCopiesOf(writer, stranded);
  const staying: RawRecord[] = [];
  const unsent: RawRecord[] = [];
  for (const row of stranded) {
    const origin = held(row, 'personal');
    // Above the move's tombstone, which may have reached the server on its own.
    if (isLeftBy(row, origin)) staying.push(queuedOver(origin, placedOver(row, origin)));
    else unsent.push(row);
  }
  for (const [kind, rows] of groupedByKind(staying)) await copyParents(writer, kind, rows);
  await writer.saveRaw(staying);
  await listAsUnsent(writer, unsent, 'noHousehold');

  await writer.query("DELETE FROM records WHERE scope = 'household'");
  await writer.query("DELETE FROM clashes WHERE clash ->> 'scope' = 'household'");
  await heldHousehold.write(writer, null);
  writer.touch(...KIND_NAMES, 'queue', 'household', 'clashes');
}

/** Brings the file in line with the household that a page names. `user` is from before the page. */
export async function followHousehold(writer: RecordWriter, page: SyncPage, user: User) {
  const held = await heldHousehold.read(writer);
  const waiting = held && (held.onHold || page.reset) ? { ...held, onHold: true } : null;
  const next = page.household ? { ...page.household, onHold: false } : waiting;

  // Rows written before the first pull were meant for the household in the user record.
  const heldId = held?.id ?? user.householdId;
  const gone = heldId ? heldId !== next?.id : await anyQueued(writer, "scope = 'household'");
  if (gone) await dropHousehold(writer, user.id, page.rows);
  if (await writeIfChanged(writer, heldHousehold, next)) writer.touch('household');
}
