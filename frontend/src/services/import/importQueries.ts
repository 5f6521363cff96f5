import type { Day, ImportLine } from '@evcek/core';
import type { Books } from '@evcek/core/src/rules/import';
import { selectLive } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { where } from '../ledger/ledgerFilter';
import { FLOW, selectRows } from '../ledger/ledgerQueries';

const LISTED = 'IN (SELECT value FROM json_each(?))';

/** Categories are learnt from a bounded number of rows, so that a large ledger costs no more. */
const NEWEST_HABIT_ROWS = 2000;
const NEARBY_HABIT_ROWS = 500;
const NEWEST_CARD_ROWS = 200;

export async function selectLines(sql: Sql, field: 'key' | 'rowId', values: readonly string[]) {
  const rows = await sql.query<{ data: string }>(
    `SELECT data FROM records INDEXED BY ${field === 'key' ? 'importLine_key' : 'importLine_row'}
     WHERE kind = 'importLine' AND data ->> '${field}' ${LISTED}`,
    [JSON.stringify(values)]
  );
  return rows.map(({ data }) => JSON.parse(data) as ImportLine);
}

/** A row that went with its line was undone, not deleted, so it may be imported again. */
export const selectRowStates = (sql: Sql, ids: readonly string[]) =>
  sql.query<{ id: string; state: 'live' | 'deleted' }>(
    `SELECT id, iif(max(kind <> 'importLine' AND data IS NOT NULL), 'live', 'deleted') AS state
     FROM records WHERE kind IN ('transaction', 'cardPayment', 'importLine') AND id ${LISTED}
     GROUP BY id HAVING max(data IS NOT NULL) OR NOT max(kind = 'importLine')`,
    [JSON.stringify(ids)]
  );

export const selectTransactions = (sql: Sql, ids: readonly string[]) =>
  selectLive(sql, 'transaction', `id ${LISTED}`, [JSON.stringify(ids)]);

export const selectWithAmounts = (sql: Sql, days: readonly Day[], amounts: readonly number[]) =>
  selectRows(
    sql,
    where(`date ${LISTED} AND amountMinor ${LISTED}`, JSON.stringify(days), JSON.stringify(amounts))
  );

export const selectWithLiras = (sql: Sql, days: readonly Day[], liras: readonly number[]) =>
  selectRows(
    sql,
    where(
      `date ${LISTED} AND amountMinor / 100 ${LISTED}`,
      JSON.stringify(days),
      JSON.stringify(liras)
    )
  );

/** The rows of bills and plans. */
export const selectDueRows = (sql: Sql, days: readonly Day[]) =>
  selectRows(
    sql,
    where(
      `date ${LISTED} AND coalesce(templateId, reminderId, planId) IS NOT NULL`,
      JSON.stringify(days)
    )
  );

/** The plus keeps SQLite on the index of plans, which is far smaller than the dates between. */
export const selectPlanRows = (sql: Sql, from: Day, to: Day) =>
  selectRows(sql, where("planId > '' AND +date BETWEEN ? AND ?", from, to));

const HABIT_COLUMNS = 'SELECT seq, folded, type, categoryId FROM ledger';

/** From the newest rows, and from those up to the file's last day. */
export const selectHabits = (sql: Sql, userId: string, last: Day) =>
  sql.query<Books['habits'][number]>(
    `SELECT habit.folded, flow, categoryId
     FROM (SELECT folded, ${FLOW} AS flow, categoryId, max(seq) AS seq
       FROM (SELECT * FROM (${HABIT_COLUMNS} ORDER BY date DESC LIMIT ${NEWEST_HABIT_ROWS}) UNION ALL
         SELECT * FROM (${HABIT_COLUMNS} WHERE date <= ? ORDER BY date DESC LIMIT ${NEARBY_HABIT_ROWS}))
       WHERE folded <> '' GROUP BY folded, categoryId) AS habit
     CROSS JOIN records USING (seq)
     WHERE scope = 'personal' OR createdBy = ? ORDER BY stamp`,
    [last, userId]
  );

export const selectCardless = (sql: Sql, days: readonly Day[]) =>
  sql.query<Books['cardless'][number]>(
    `SELECT DISTINCT date, line.data ->> 'account' AS account
     FROM ledger CROSS JOIN records AS row USING (seq)
     CROSS JOIN records AS line INDEXED BY importLine_row
     WHERE date ${LISTED} AND cardId IS NULL AND line.kind = 'importLine'
       AND line.data ->> 'rowId' = +row.id AND line.data ->> 'source' = 'card'`,
    [JSON.stringify(days)]
  );

/** The keys of the numbers in the files that a card's newest rows came from. */
export async function selectCardAccounts(sql: Sql, cardId: string) {
  const found = await sql.query<{ account: string | null }>(
    `SELECT DISTINCT line.data ->> 'account' AS account
     FROM (SELECT seq FROM ledger WHERE cardId = ? ORDER BY date DESC LIMIT ${NEWEST_CARD_ROWS})
     CROSS JOIN records AS row USING (seq) CROSS JOIN records AS line INDEXED BY importLine_row
     WHERE line.kind = 'importLine' AND line.data ->> 'rowId' = +row.id
       AND line.data ->> 'source' = 'card'`,
    [cardId]
  );
  return found.flatMap(({ account }) => account ?? []);
}

export interface PastImport {
  id: number;
  fileName: string;
  importedAt: number;
  added: number;
  matched: number;
}

type Changes = ReturnType<RecordWriter['changes']>;

/** Newest first. */
export const selectPastImports = (sql: Sql) =>
  sql.query<PastImport>('SELECT * FROM imports ORDER BY id DESC');

export async function insertPastImport(sql: Sql, past: Omit<PastImport, 'id'>) {
  const [row] = await sql.query<{ id: number }>(
    'INSERT INTO imports (fileName, importedAt, added, matched) VALUES (?, ?, ?, ?) RETURNING id',
    [past.fileName, past.importedAt, past.added, past.matched]
  );
  return row?.id ?? 0;
}

export const insertChanges = (sql: Sql, importId: number, changes: Changes) =>
  sql.query('INSERT INTO importChanges (importId, changes) VALUES (?, ?)', [
    importId,
    JSON.stringify(changes),
  ]);

/** Removes an import from the list, and returns the parts of what it wrote, the last first. */
export async function takePastImport(sql: Sql, id: number) {
  await sql.query('DELETE FROM imports WHERE id = ?', [id]);
  return sql.query<{ part: number }>(
    'SELECT part FROM importChanges WHERE importId = ? ORDER BY part DESC',
    [id]
  );
}

export async function takeChanges(sql: Sql, part: number) {
  const [row] = await sql.query<{ changes: string }>(
    'DELETE FROM importChanges WHERE part = ? RETURNING changes',
    [part]
  );
  return JSON.parse(row?.changes ?? '[]') as Changes;
}
