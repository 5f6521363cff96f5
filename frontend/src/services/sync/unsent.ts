import { type Kind, type KindData, rulesOf } from '@evcek/core';
import { copyParents } from '../database/edits';
import { groupedByKind, type RawRecord } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql, SqlValue } from '../database/sqlDriver';

/**
 * - `noHousehold`: it was meant for a household that the user is no longer in.
 * - `keptShared`: the household has the same row, and that copy stays.
 * - `parentGone`: its goal or card was deleted, or taken out of the household.
 * - `refused`: the server would not take it.
 */
export type UnsentReason = 'noHousehold' | 'keptShared' | 'parentGone' | 'refused';

export type Unsent = {
  [K in Kind]: { seq: number; kind: K; id: string; data: KindData[K]; reason: UnsentReason };
}[Kind];

/** Puts the live rows among these on the "not sent" list. */
export async function listAsUnsent(
  writer: RecordWriter,
  rows: readonly RawRecord[],
  reason: UnsentReason
) {
  const typed = rows.filter(({ kind, data }) => data && !rulesOf(kind).isComputed?.(data));
  for (const [kind, ofKind] of groupedByKind(typed)) {
    // The household's own categories may be gone by the time the user decides to keep a row.
    const asPersonal = ofKind.map(row => ({ ...row, scope: 'personal' as const }));
    await copyParents(writer, kind, asPersonal);
    await writer.query(
      `INSERT INTO unsent (kind, reason, id, data)
       SELECT ?, ?, value ->> 'id', value ->> 'data' FROM json_each(?)`,
      [kind, reason, JSON.stringify(ofKind)]
    );
    writer.touch('unsent');
  }
}

/** `clause` is the SQL that follows `FROM unsent`. */
export async function selectUnsent(sql: Sql, clause: string, values: SqlValue[]) {
  const rows = await sql.query<{ data: string }>(`SELECT * FROM unsent ${clause}`, values);
  return rows.map(row => ({ ...row, data: JSON.parse(row.data) as unknown }) as Unsent);
}
