import { type Kind, skipMeantBy, stampsOfNewRow, upgraded } from '@evcek/core';
import { batchesOf } from './batches';
import { type RawRecord, selectRaw, upsertRaw } from './records';
import type { Sql } from './sqlDriver';

/** Leaves out the transactions with a random id, which are most of a file and need nothing. */
const MAY_CHANGE = "(kind <> 'transaction' OR instr(id, ':'))";

/** The skips that format 1 tombstones stand for and the phone lacks. A moved row was not skipped. */
export async function missingSkips(sql: Sql): Promise<RawRecord[]> {
  const tombstones = await selectRaw(
    sql,
    `kind = 'transaction' AND ${MAY_CHANGE} AND data IS NULL AND stamps IS NULL AND NOT EXISTS (
       SELECT 1 FROM records AS other WHERE other.kind IN ('skip', 'transaction')
         AND other.id = records.id AND (other.kind = 'skip' OR other.data IS NOT NULL))`
  );
  return tombstones.flatMap(row => {
    const data = skipMeantBy(row);
    const stamps = stampsOfNewRow({ by: 'app', clock: 0 });
    return data
      ? [{ ...row, ...stamps, kind: 'skip', confirmedStamp: null, queued: true, data }]
      : [];
  });
}

/** Brings the rows of a format 1 file up to date. They keep their stamps and their place in the queue. */
export async function upgradeRows(sql: Sql) {
  const rows = await selectRaw(sql, `${MAY_CHANGE} AND data IS NOT NULL`);
  const changed = rows.map(upgraded).filter((row, place) => row !== rows[place]);
  for (const batch of batchesOf([...changed, ...(await missingSkips(sql))])) {
    await upsertRaw(sql, batch);
  }

  const unsent = await sql.query<{ seq: number; kind: Kind; id: string; data: string }>(
    `SELECT * FROM unsent WHERE ${MAY_CHANGE}`
  );
  for (const entry of unsent) {
    const { data } = upgraded({ ...entry, data: JSON.parse(entry.data) as unknown });
    await sql.query('UPDATE unsent SET data = ? WHERE seq = ?', [JSON.stringify(data), entry.seq]);
  }
}
