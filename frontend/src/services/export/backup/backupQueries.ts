import { type BillLink, KIND_NAMES, type Transaction } from '@evcek/core';
import type { Sql } from '../../database/sqlDriver';
import { type OnProgress, pace, ROWS_PER_STEP } from '../steps';
import type { BackupRow } from './backupFormat';

type Work = (step: BackupRow[]) => unknown;

async function inSteps(sql: Sql, source: string, onProgress: OnProgress | undefined, work: Work) {
  const [all] = await sql.query<{ count: number }>(`SELECT count(*) AS count FROM ${source}`);
  const stepDone = pace(all?.count ?? 0, onProgress);
  for (let after = 0; ;) {
    const found = await sql.query<Omit<BackupRow, 'data'> & { seq: number; data: string }>(
      `SELECT seq, kind, id, stamp, data FROM ${source} AND seq > ? ORDER BY seq LIMIT ?`,
      [after, ROWS_PER_STEP]
    );
    const last = found.at(-1);
    if (!last) return;
    await work(found.map(row => ({ ...row, data: JSON.parse(row.data) as BackupRow['data'] })));
    await stepDone(found.length);
    after = last.seq;
  }
}

/** In the order they were entered, which is the order of a day's rows after a restore. */
export const personalRowsInSteps = (sql: Sql, onProgress: OnProgress | undefined, work: Work) =>
  inSteps(sql, "records WHERE scope = 'personal' AND data IS NOT NULL", onProgress, work);

/** Parents first, and each kind in the file's order. */
export const stagedRowsInSteps = (sql: Sql, onProgress: OnProgress | undefined, work: Work) =>
  inSteps(sql, 'staged WHERE TRUE', onProgress, work);

export const dropStaged = (sql: Sql) => sql.query('DROP TABLE IF EXISTS staged');

/** A file's checked rows wait in this table for the user's answer, since memory may be too small. */
export async function createStaged(sql: Sql) {
  await dropStaged(sql);
  await sql.query(
    `CREATE TABLE staged (
       seq INTEGER PRIMARY KEY, kind TEXT, id TEXT, stamp INTEGER, data TEXT)`
  );
}

/** Each kind has its own range of `seq`, so that reading in that order puts parents first. */
const SEQS_PER_KIND = 100_000_000;

/** `earlier` counts the rows of the file before these. */
export function stageRows(sql: Sql, rows: readonly BackupRow[], earlier: number) {
  const values = rows.map(({ kind, id, stamp, data }, index) => {
    const seq = KIND_NAMES.indexOf(kind) * SEQS_PER_KIND + earlier + index + 1;
    return [seq, kind, id, stamp, data];
  });
  return sql.query(
    `INSERT INTO staged
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [JSON.stringify(values)]
  );
}

/** Its number in the file. One sort at the end costs far less than keeping a unique index. */
export async function findRepeatedRow(sql: Sql) {
  const [repeated] = await sql.query<{ place: number }>(
    `SELECT max(seq) % ${SEQS_PER_KIND} AS place FROM staged
     GROUP BY id, kind HAVING count(*) > 1 ORDER BY place LIMIT 1`
  );
  return repeated?.place;
}

export type LiveBillRow = BillLink &
  Pick<Transaction, 'date' | 'status' | 'categoryId' | 'amountMinor' | 'billPeriod' | 'partOf'> & {
    folded: string;
    /** 1 if the staged file has neither the row nor its template. */
    isNew: number;
  };

export const selectLiveBillRows = (sql: Sql) =>
  sql.query<LiveBillRow>(
    `WITH live AS (
       SELECT id, date, status, categoryId, amountMinor, ledger.folded, templateId, reminderId,
         billPeriod, partOf
       FROM ledger CROSS JOIN records USING (seq) WHERE billPeriod IS NOT NULL
     ), known AS MATERIALIZED (
       SELECT id FROM staged WHERE kind = 'template' OR id IN (SELECT id FROM live)
     )
     SELECT *, templateId IS NOT NULL AND templateId NOT IN known AND id NOT IN known AS isNew
     FROM live`
  );

export async function selectPlanLengths(sql: Sql) {
  const plans = await sql.query<{ planId: string; count: number }>(
    `SELECT planId, max(data ->> '$.instalment.count') AS count
     FROM ledger CROSS JOIN records USING (seq) WHERE planId IS NOT NULL GROUP BY planId`
  );
  return new Map(plans.map(({ planId, count }) => [planId, count]));
}
