import { type Period } from '@evcek/core';
import { selectLive, type Stored } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { advanced } from '../bills/dueDates';
import type { SyncContext } from '../sync/syncContext';

export interface SharingChoice {
  from: Period;
  /** Templates and reminders go together, since a linked pair is one payment. */
  recurring: boolean;
  budgets: boolean;
}

const PERSONAL = "scope = 'personal'";

const asShared = <Row>(rows: Row[]) => rows.map(row => ({ ...row, scope: 'household' as const }));

/** A limit that the household has already set is never replaced. */
const shareableBudgets = (sql: Sql, from: Period) =>
  selectLive(
    sql,
    'budget',
    `${PERSONAL} AND data ->> 'period' >= ? AND id NOT IN (
       SELECT id FROM records WHERE kind = 'budget' AND scope = 'household' AND data IS NOT NULL)`,
    [from]
  );

/** Each starts at its next unpaid date, since the household may not see its earlier payments. */
async function shareableReminders(sql: Sql) {
  const reminders: Stored<'reminder'>[] = [];
  for (const reminder of await selectLive(sql, 'reminder', PERSONAL)) {
    const next = await advanced(sql, reminder);
    if (next) reminders.push(next);
  }
  return reminders;
}

/** Template rows for the shared months that were paid before the first of them. */
const paidAhead = (sql: Sql, from: Period) =>
  selectLive(
    sql,
    'transaction',
    `${PERSONAL} AND id GLOB 'template:*' AND substr(id, -7) >= ? AND data ->> 'date' < ?`,
    [from, from]
  );

/** Moves books that were kept alone into the household. Goals and the portfolio stay personal. */
export function createSharedBooksService({ database }: SyncContext) {
  return {
    /** How many rows each of the choices would move. */
    preview: (from: Period) =>
      database.read(async sql => {
        const templates = await selectLive(sql, 'template', PERSONAL);
        const reminders = await shareableReminders(sql);
        return {
          recurring: templates.length + reminders.length + (await paidAhead(sql, from)).length,
          budgets: (await shareableBudgets(sql, from)).length,
        };
      }),

    share: ({ from, recurring, budgets }: SharingChoice) =>
      database.writeUndoable(async writer => {
        if (recurring) {
          await writer.putMany(
            'template',
            asShared(await selectLive(writer, 'template', PERSONAL))
          );
          await writer.putMany('reminder', asShared(await shareableReminders(writer)));
          await writer.putMany('transaction', asShared(await paidAhead(writer, from)));
        }
        if (budgets) {
          const limits = await shareableBudgets(writer, from);
          await writer.putMany('budget', asShared(limits));
          await writer.removeMany('budget', limits);
        }
        const since = `${PERSONAL} AND data ->> 'date' >= ? ORDER BY seq`;
        const rows = await selectLive(writer, 'transaction', since, [from]);
        await writer.putMany('transaction', asShared(rows));
      }),
  };
}
