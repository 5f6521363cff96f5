import { foldText, type Kind, KIND_NAMES, type KindData, type Scope } from '@evcek/core';
import type { Sql, SqlValue } from './sqlDriver';

/** A live row as features see it. `scope` names its space: the user's own or the household's. */
export type Stored<K extends Kind> = KindData[K] & {
  id: string;
  scope: Scope;
  createdBy: string | null;
};

/** A row as sync sees it. With no `data` it is a tombstone. */
export interface RawRecord<K extends Kind = Kind> {
  kind: K;
  id: string;
  scope: Scope;
  /** When it was written, in milliseconds by the server's clock. */
  stamp: number;
  /** The last stamp that the server is known to hold. */
  confirmedStamp: number | null;
  queued: boolean;
  createdBy: string | null;
  data: KindData[K] | null;
}

export interface StoredColumns {
  id: string;
  scope: Scope;
  createdBy: string | null;
  data: string;
}

export function toStored<K extends Kind>({ id, scope, createdBy, data }: StoredColumns): Stored<K> {
  return Object.assign(JSON.parse(data) as KindData[K], { id, scope, createdBy });
}

/** Live rows of one kind. `condition` is SQL over the `records` table. */
export async function selectLive<K extends Kind>(
  sql: Sql,
  kind: K,
  condition = 'TRUE',
  values: SqlValue[] = []
): Promise<Stored<K>[]> {
  const rows = await sql.query<StoredColumns>(
    `SELECT id, scope, createdBy, data FROM records
     WHERE kind = ? AND data IS NOT NULL AND ${condition}`,
    [kind, ...values]
  );
  return rows.map(toStored<K>);
}

/** The live row with this id. Where both spaces hold one, `scope` chooses, or else the personal. */
export async function findLive<K extends Kind>(sql: Sql, kind: K, id: string, scope?: Scope) {
  const copies = await selectLive(sql, kind, 'id = ? ORDER BY scope DESC', [id]);
  return copies.find(copy => !scope || copy.scope === scope) ?? null;
}

/** Rows and tombstones. `condition` is SQL over the `records` table. */
export async function selectRaw<K extends Kind = Kind>(
  sql: Sql,
  condition: string,
  values: SqlValue[] = []
): Promise<RawRecord<K>[]> {
  type Columns = Omit<RawRecord<K>, 'queued' | 'data'> & { queued: number; data: string | null };
  const rows = await sql.query<Columns>(
    `SELECT kind, id, scope, stamp, confirmedStamp, queued, createdBy, data FROM records
     WHERE ${condition}`,
    values
  );
  return rows.map(row => ({
    ...row,
    queued: row.queued === 1,
    data: row.data === null ? null : (JSON.parse(row.data) as KindData[K]),
  }));
}

/** What the phone holds under these ids, in either space, as a look-up. */
export async function heldCopies<K extends Kind>(sql: Sql, kind: K, ids: readonly string[]) {
  const rows = await selectRaw<K>(sql, 'kind = ? AND id IN (SELECT value FROM json_each(?))', [
    kind,
    JSON.stringify(ids),
  ]);
  const byKey = new Map(rows.map(row => [`${row.scope} ${row.id}`, row]));
  return (id: string, scope: Scope) => byKey.get(`${scope} ${id}`);
}

/** The same for rows of several kinds. */
export async function heldCopiesOf(sql: Sql, rows: readonly Pick<RawRecord, 'kind' | 'id'>[]) {
  const byKind = new Map<Kind, Awaited<ReturnType<typeof heldCopies>>>();
  for (const [kind, ofKind] of groupedByKind(rows)) {
    const ids = ofKind.map(row => row.id);
    byKind.set(kind, await heldCopies(sql, kind, ids));
  }
  return ({ kind, id }: (typeof rows)[number], scope: Scope) => byKind.get(kind)?.(id, scope);
}
export type HeldCopies = Awaited<ReturnType<typeof heldCopiesOf>>;

/** Only the kinds that are present, parents first. */
export const groupedByKind = <Row extends { kind: Kind }>(rows: readonly Row[]) =>
  KIND_NAMES.map(kind => [kind, rows.filter(row => row.kind === kind)] as const).filter(
    ([, ofKind]) => ofKind.length > 0
  );

/** One statement for the whole batch, since each call crosses to native code or to a worker. */
export async function upsertRaw(sql: Sql, records: readonly RawRecord[]): Promise<void> {
  const rows = records.map(
    ({ kind, id, scope, stamp, confirmedStamp, queued, createdBy, data }) => {
      const folded =
        kind === 'transaction' && data ? foldText((data as KindData['transaction']).note) : null;
      return [kind, id, scope, stamp, confirmedStamp, queued, createdBy, data, folded];
    }
  );
  await sql.query(
    `INSERT INTO records (kind, id, scope, stamp, confirmedStamp, queued, createdBy, data, folded)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (kind, id, scope) DO UPDATE SET stamp = excluded.stamp,
       confirmedStamp = excluded.confirmedStamp, queued = excluded.queued,
       createdBy = excluded.createdBy, data = excluded.data, folded = excluded.folded`,
    [JSON.stringify(rows)]
  );
}
