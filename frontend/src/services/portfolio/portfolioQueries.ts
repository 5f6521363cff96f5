import { type Day, FIRST_DAY, type Snapshot } from '@evcek/core';
import { selectLive, type Stored } from '../database/records';
import type { Sql } from '../database/sqlDriver';

/** With the `household` scope it is another member's, and can only be read. */
export type ShownHolding = Stored<'holding'> & { shared: boolean };
export type ShownProperty = Extract<ShownHolding, { assetClass: 'property' }>;

/** Folds the user's own published copies into the holdings that they are copies of. */
function toShown(rows: readonly Stored<'holding'>[], userId: string): ShownHolding[] {
  const isOwnCopy = (row: Stored<'holding'>) =>
    row.scope === 'household' && row.createdBy === userId;
  const sharedIds = new Set(rows.filter(isOwnCopy).map(({ id }) => id));
  return rows
    .filter(row => !isOwnCopy(row))
    .map(row => ({ ...row, shared: sharedIds.has(row.id) }));
}

export const selectShown = async (sql: Sql, userId: string) =>
  toShown(await selectLive(sql, 'holding'), userId);

export const selectProperties = async (sql: Sql, userId: string) =>
  (await selectShown(sql, userId)).filter(holding => holding.assetClass === 'property');

export const findShown = async (sql: Sql, id: string, userId: string) =>
  toShown(await selectLive(sql, 'holding', 'id = ? ORDER BY scope DESC', [id]), userId)[0] ?? null;

export const selectOwnHoldings = (sql: Sql) => selectLive(sql, 'holding', "scope = 'personal'");

const oneSnapshot = async (sql: Sql, condition: string, day: Day): Promise<Snapshot | undefined> =>
  (await selectLive(sql, 'snapshot', `${condition} LIMIT 1`, [day]))[0];

export const firstSnapshot = (sql: Sql, from = FIRST_DAY) =>
  oneSnapshot(sql, 'id >= ? ORDER BY id', from);

export const lastSnapshot = (sql: Sql, upTo: Day) =>
  oneSnapshot(sql, 'id <= ? ORDER BY id DESC', upTo);

export const lastSnapshotWithLots = (sql: Sql, before: Day) =>
  oneSnapshot(sql, "id < ? AND data -> 'lots' IS NOT NULL ORDER BY id DESC", before);

/** The day's snapshot as the server has it, unless this phone has written a later one. */
export const syncedSnapshot = (sql: Sql, day: Day) =>
  oneSnapshot(sql, 'id = ? AND NOT queued', day);

/** The last snapshot up to each day. One index seek a day, so ten years cost what two months do. */
export const snapshotsAsOf = (sql: Sql, days: readonly Day[]): Promise<Snapshot[]> =>
  selectLive(
    sql,
    'snapshot',
    `id IN (SELECT (
       SELECT id FROM records WHERE kind = 'snapshot' AND data IS NOT NULL AND id <= day.value
       ORDER BY id DESC LIMIT 1
     ) FROM json_each(?) AS day) ORDER BY id`,
    [JSON.stringify(days)]
  );
