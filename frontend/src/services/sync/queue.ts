import { KIND_NAMES, kindsShared, MAX_PUSH_ROWS } from '@evcek/core';
import { type RawRecord, selectRaw } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { heldHousehold } from './syncFacts';

export interface Batch {
  rows: RawRecord[];
  householdId: string;
}

/** The household that shared rows can be sent to, and SQL for the queued rows that can go. */
async function sendable(sql: Sql) {
  const household = await heldHousehold.read(sql);
  return household && !household.onHold
    ? { householdId: household.id, condition: 'queued' }
    : { householdId: '', condition: "queued AND scope = 'personal'" };
}

export async function countWaiting(sql: Sql): Promise<number> {
  const { condition } = await sendable(sql);
  const [row] = await sql.query<{ count: number }>(
    `SELECT count(*) AS count FROM records WHERE ${condition}`
  );
  return row?.count ?? 0;
}

export async function anyQueued(sql: Sql, condition = 'TRUE'): Promise<boolean> {
  const rows = await sql.query(`SELECT 1 FROM records WHERE queued AND ${condition} LIMIT 1`);
  return rows.length > 0;
}

/**
 * The oldest queued rows, parents first. Each brings its copy in the other space, so that the two
 * halves of a move travel together. While rows are `inFlight`, only others of their one kind may
 * follow, since a later kind could overtake its parents.
 */
export async function nextBatch(
  sql: Sql,
  size: number,
  inFlight: readonly RawRecord[]
): Promise<Batch> {
  const { householdId, condition } = await sendable(sql);
  const taken = JSON.stringify(inFlight.map(row => row.id));
  const rows: RawRecord[] = [];
  for (const kind of KIND_NAMES) {
    if (rows.length >= size) break;
    const oldest = `SELECT id FROM records WHERE kind = ? AND ${condition}
      AND id NOT IN (SELECT value FROM json_each(?)) ORDER BY seq LIMIT ?`;
    // The plus keeps SQLite from walking the whole queue only to save a sort.
    const withTwins = `kind = ? AND id IN (${oldest}) AND ${condition} ORDER BY +seq`;
    rows.push(...(await selectRaw(sql, withTwins, [kind, kind, taken, size - rows.length])));
  }
  const kinds = new Set([...inFlight, ...rows].map(row => row.kind));
  if (inFlight.length > 0 && kinds.size > 1) return { rows: [], householdId };
  return rows.length > MAX_PUSH_ROWS
    ? nextBatch(sql, MAX_PUSH_ROWS / 2, inFlight)
    : { rows, householdId };
}

/** `assignments` is SQL over each row as it is now (`records`) and its stamp when `sent`. */
async function updateSent(sql: Sql, sent: readonly RawRecord[], assignments: string) {
  if (sent.length === 0) return;
  await sql.query(
    `WITH sent AS MATERIALIZED (
       SELECT value ->> 3 AS stamp, (
         SELECT seq FROM records WHERE kind = value ->> 0 AND id = value ->> 1 AND scope = value ->> 2
       ) AS seq FROM json_each(?)
     )
     UPDATE records SET ${assignments} FROM sent WHERE records.seq = sent.seq`,
    [JSON.stringify(sent.map(({ kind, id, scope, stamp }) => [kind, id, scope, stamp]))]
  );
}

/** From here on the server may hold these versions, even if no answer ever says so. */
export const noteOffered = (sql: Sql, rows: readonly RawRecord[]) =>
  updateSent(sql, rows, 'offeredStamp = sent.stamp');

export const noteNotTaken = (sql: Sql, rows: readonly RawRecord[]) =>
  updateSent(sql, rows, 'offeredStamp = NULL');

/** A row that was edited while it was in flight has a later stamp, and so stays queued. */
export const confirm = (sql: Sql, rows: readonly RawRecord[]) =>
  updateSent(
    sql,
    rows,
    `confirmedStamp = sent.stamp, offeredStamp = NULL, queued = records.stamp <> sent.stamp,
     reoffered = NULL, earlier = iif(records.stamp = sent.stamp, NULL, earlier)`
  );

/** Offers every row and tombstone again, with its stamp unchanged. */
export async function requeueAll(writer: RecordWriter, userId: string) {
  // A copy that another member published is theirs alone to offer.
  for (const kind of kindsShared('published')) {
    await writer.query(
      "DELETE FROM records WHERE kind = ? AND scope = 'household' AND createdBy IS NOT ?",
      [kind, userId]
    );
    writer.touch(kind);
  }
  await writer.query('UPDATE records SET queued = TRUE, reoffered = confirmedStamp IS NOT NULL');
  writer.touch('queue');
}
