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
       seq INTEGER PRIMARY KEY, kind TEXT, id TEXT, stamp INTEGER, data TEXT, UNIQUE (kind, id))`
  );
}

/** Each kind has its own range of `seq`, so that reading in that order puts parents first. */
const SEQS_PER_KIND = 100_000_000;

/** Gives how many rows it took before the first repeated one. `earlier` counts those staged so far. */
export async function stageRows(sql: Sql, rows: readonly BackupRow[], earlier: number) {
  const values = rows.map(({ kind, id, stamp, data }, index) => {
    const seq = KIND_NAMES.indexOf(kind) * SEQS_PER_KIND + earlier + index + 1;
    return [seq, kind, id, stamp, data] as const;
  });
  const taken = await sql.query<{ seq: number }>(
    `INSERT OR IGNORE INTO staged
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)
     RETURNING seq`,
    [JSON.stringify(values)]
  );
  if (taken.length === rows.length) return rows.length;
  return values.findIndex(([seq]) => !taken.some(row => row.seq === seq));
}

export type LiveBillRow = BillLink &
  Pick<Transaction, 'date' | 'status' | 'categoryId' | 'amountMinor' | 'billPeriod' | 'partOf'> & {
    folded: string;
    /** 1 if the staged file has neither the row nor its template. */
    isNew: number;
  };

export const selectLiveBillRows = (sql: Sql) =>
  sql.query<LiveBillRow>(
    `SELECT date, status, categoryId, amountMinor, ledger.folded, templateId, reminderId,
       billPeriod, partOf, templateId IS NOT NULL AND NOT EXISTS (
         SELECT 1 FROM staged WHERE (kind = 'template' AND staged.id = templateId)
           OR (kind = 'transaction' AND staged.id = records.id)) AS isNew
     FROM ledger CROSS JOIN records USING (seq) WHERE billPeriod IS NOT NULL`
  );

export async function selectPlanLengths(sql: Sql) {
  const plans = await sql.query<{ planId: string; count: number }>(
    `SELECT planId, max(data ->> '$.instalment.count') AS count
     FROM ledger CROSS JOIN records USING (seq) WHERE planId IS NOT NULL GROUP BY planId`
  );
  return new Map(plans.map(({ planId, count }) => [planId, count]));
}
