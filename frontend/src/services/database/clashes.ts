import { type Kind, type Loss, rulesOf, type Scope } from '@evcek/core';
import type { Sql, SqlValue } from './sqlDriver';
import type { WriteSession } from './writeSession';

/** A value that lost, kept until the user takes it back or lets it go. */
export interface Clash extends Loss {
  kind: Kind;
  id: string;
  scope: Scope;
  /** The stamp of this phone's write, if that is what won. Undoing it gives the loser back. */
  wonAt?: number;
  /** The row before either write, if this phone's is the one that lost. */
  base?: object | null;
  /** Nothing has lost yet: this payment and others together exceed their bill. */
  overpaid?: boolean;
}
export type ListedClash = Clash & { seq: number };

type Writer = Pick<WriteSession, 'query' | 'touch'>;

/** The household's copy of a published row only repeats its original. */
const concernsUser = ({ kind, scope, data }: Clash) =>
  !(rulesOf(kind).sharing === 'published' && scope === 'household') &&
  !(data && rulesOf(kind).isComputed?.(data));

export async function listClashes(writer: Writer, clashes: readonly Clash[]) {
  const listed = clashes.filter(concernsUser);
  if (listed.length === 0) return;
  await writer.query(
    `INSERT OR IGNORE INTO clashes (kind, id, clash)
     SELECT value ->> 'kind', value ->> 'id', value FROM json_each(?)`,
    [JSON.stringify(listed)]
  );
  writer.touch('clashes');
}

/** Newest first. `condition` is SQL over the `clashes` table. */
export async function selectClashes(sql: Sql, condition = 'TRUE', values: SqlValue[] = []) {
  const rows = await sql.query<{ seq: number; clash: string }>(
    `SELECT seq, clash FROM clashes WHERE ${condition} ORDER BY seq DESC`,
    values
  );
  return rows.map(({ seq, clash }): ListedClash => ({ ...(JSON.parse(clash) as Clash), seq }));
}

export async function strikeOffClashes(writer: Writer, seqs: readonly number[]) {
  if (seqs.length === 0) return;
  await writer.query('DELETE FROM clashes WHERE seq IN (SELECT value FROM json_each(?))', [
    JSON.stringify(seqs),
  ]);
  writer.touch('clashes');
}
