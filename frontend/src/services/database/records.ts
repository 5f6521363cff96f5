import {
  foldText,
  type Kind,
  KIND_NAMES,
  type KindData,
  type Scope,
  type Version,
} from '@evcek/core';
import type { Sql, SqlValue } from './sqlDriver';

/** A live row as features see it. `scope` names its space: the user's own or the household's. */
export type Stored<K extends Kind> = KindData[K] & {
  id: string;
  scope: Scope;
  createdBy: string | null;
};

/** A row as sync sees it. With no `data` it is a tombstone. */
export interface RawRecord<K extends Kind = Kind> extends Version<KindData[K]> {
  kind: K;
  id: string;
  scope: Scope;
  /** The last stamp that the server is known to hold. */
  confirmedStamp: number | null;
  /** The stamp that was last pushed, until its answer comes. */
  offeredStamp?: number | null;
  /** The versions under those two stamps, once the row has been changed since. */
  earlier?: Version<KindData[K]>[] | null;
  /** The server has gone back to a backup since `confirmedStamp`, and may have lost that version. */
  reoffered?: boolean;
  queued: boolean;
  createdBy: string | null;
}

export const otherScope = (scope: Scope): Scope =>
  scope === 'personal' ? 'household' : 'personal';

export interface StoredColumns {
  id: string;
  scope: Scope;
  createdBy: string | null;
  data: string;
}

export function toStored<K extends Kind>({ id, scope, createdBy, data }: StoredColumns): Stored<K> {
  return Object.assign(JSON.parse(data) as KindData[K], { id, scope, createdBy });
}

/** Some indexes cover one kind, so SQLite would plan a query afresh each time a kind was bound. */
const ofKindSql = (kind: Kind) => `kind = '${kind}'`;

/** Live rows of one kind. `condition` is SQL over the `records` table. */
export async function selectLive<K extends Kind>(
  sql: Sql,
  kind: K,
  condition = 'TRUE',
  values: SqlValue[] = []
): Promise<Stored<K>[]> {
  const rows = await sql.query<StoredColumns>(
    `SELECT id, scope, createdBy, data FROM records
     WHERE ${ofKindSql(kind)} AND data IS NOT NULL AND ${condition}`,
    values
  );
  return rows.map(toStored<K>);
}

/** The live row with this id. Where both spaces hold one, `scope` chooses, or else the personal. */
export async function findLive<K extends Kind>(sql: Sql, kind: K, id: string, scope?: Scope) {
  const copies = await selectLive(sql, kind, 'id = ? ORDER BY scope DESC', [id]);
  return copies.find(copy => !scope || copy.scope === scope) ?? null;
}

const STATE_COLUMNS = [
  'stamp',
  'stamps',
  'confirmedStamp',
  'offeredStamp',
  'earlier',
  'reoffered',
  'queued',
  'createdBy',
  'data',
] as const;

const parsed = (json: SqlValue): unknown => (typeof json === 'string' ? JSON.parse(json) : null);

/** Rows and tombstones. `condition` is SQL over the `records` table. */
export async function selectRaw<K extends Kind = Kind>(
  sql: Sql,
  condition: string,
  values: SqlValue[] = []
): Promise<RawRecord<K>[]> {
  const rows = await sql.query<
    Record<'stamps' | 'earlier' | 'data' | 'queued' | 'reoffered', SqlValue>
  >(`SELECT kind, id, scope, ${STATE_COLUMNS.join()} FROM records WHERE ${condition}`, values);
  return rows.map(
    row =>
      ({
        ...row,
        queued: row.queued === 1,
        reoffered: row.reoffered === 1,
        stamps: parsed(row.stamps),
        earlier: parsed(row.earlier),
        data: parsed(row.data),
      }) as RawRecord<K>
  );
}

/** When a row of the kind was last written or deleted, by the server's clock, or else 0. */
export async function lastChangedAt(sql: Sql, kind: Kind, scope: Scope): Promise<number> {
  const [row] = await sql.query<{ stamp: number | null }>(
    'SELECT max(stamp) AS stamp FROM records WHERE kind = ? AND scope = ?',
    [kind, scope]
  );
  return row?.stamp ?? 0;
}

/** What the phone holds under these ids, in either space, as a look-up. */
export async function heldCopies<K extends Kind>(sql: Sql, kind: K, ids: readonly string[]) {
  const rows = await selectRaw<K>(
    sql,
    `${ofKindSql(kind)} AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)]
  );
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

const WRITTEN_COLUMNS = ['kind', 'id', 'scope', 'folded', ...STATE_COLUMNS];

/** Without MATERIALIZED, SQLite would write each row out as text again for every column. */
const UPSERT = `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
  INSERT INTO records (${WRITTEN_COLUMNS.join()})
  SELECT ${WRITTEN_COLUMNS.map((_, place) => `value ->> ${place}`).join()} FROM batch WHERE TRUE
  ON CONFLICT (kind, id, scope) DO UPDATE
  SET ${['folded', ...STATE_COLUMNS].map(column => `${column} = excluded.${column}`).join()}`;

/** One statement for the whole batch, since each call crosses to native code or to a worker. */
export async function upsertRaw(sql: Sql, records: readonly RawRecord[]): Promise<void> {
  const rows = records.map(record => {
    const { kind, id, scope, data } = record;
    const folded =
      kind === 'transaction' && data ? foldText((data as KindData['transaction']).note) : null;
    return [kind, id, scope, folded, ...STATE_COLUMNS.map(column => record[column])];
  });
  await sql.query(UPSERT, [JSON.stringify(rows)]);
}

/** Leaves no tombstone, so it is only for rows that the server does not hold. */
export async function deleteRaw(sql: Sql, records: readonly RawRecord[]): Promise<void> {
  await sql.query(
    `DELETE FROM records WHERE seq IN (SELECT (
       SELECT seq FROM records WHERE kind = value ->> 0 AND id = value ->> 1 AND scope = value ->> 2
     ) FROM json_each(?))`,
    [JSON.stringify(records.map(({ kind, id, scope }) => [kind, id, scope]))]
  );
}
