import { isUndone, withCells } from '@evcek/core';
import { selectClashes, strikeOffClashes } from '../database/clashes';
import { applyEdits } from '../database/edits';
import { heldCopies, type RawRecord } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';

/** Where the change that beat this phone's has since been undone, this phone's stands after all. */
export async function reviveLosers(writer: RecordWriter, pulled: readonly RawRecord[]) {
  const clashes = await selectClashes(writer, "json_type(clash, '$.base') IS NOT NULL");
  for (const { seq, kind, id, scope, cell, edited = [], data: lost, base = null } of clashes) {
    if (!lost || !pulled.some(row => row.id === id)) continue;
    const now = (await heldCopies(writer, kind, [id]))(id, scope);
    const cells = cell ? [cell] : edited;
    if (!now || !isUndone(kind, now, cells, base)) continue;
    const data = now.data ? withCells(kind, now.data, cells, lost) : lost;
    if (!data) continue;
    await applyEdits(writer, kind, [{ id, scope, data }], { by: 'person', exact: true });
    await strikeOffClashes(writer, [seq]);
  }
}
