import {
  followEdit,
  type Scope,
  splitPurchase,
  type Transaction,
  transactionSchema,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { batchesOf } from '../database/batches';
import { findLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import { reopenReminders } from '../bills/dueDates';
import { type LedgerRow, selectSeries } from './ledgerQueries';
import type { AwaitedEntry } from '../bills/outlookService';

/** What a person types about one transaction. */
export type Entry = Omit<Transaction, 'templateId' | 'instalment'> & { scope: Scope };

/** How far a change to an instalment goes: that row, or that row and the later ones. */
export type Reach = 'one' | 'later';

async function laterInstalments(sql: Sql, { instalment }: LedgerRow, reach: Reach) {
  if (!instalment || reach === 'one') return [];
  const plan = await selectSeries(sql, `${instalment.planId}:`);
  return plan.filter(row => row.instalment && row.instalment.number > instalment.number);
}

/** Writes the ledger. */
export function createTransactionService({ database, clock, newId }: ServiceContext) {
  return {
    find: (id: string) => database.read(sql => findLive(sql, 'transaction', id)),

    add: (entries: readonly Entry[]) =>
      database.write(async writer => {
        for (const batch of batchesOf(entries))
          await writer.putMany(
            'transaction',
            batch.map(entry => ({ id: newId(), ...entry }))
          );
      }),

    addInInstalments: (purchase: Entry, count: number) =>
      database.write(writer => {
        const planId = newId();
        const rows = splitPurchase(
          transactionSchema.parse(purchase),
          { planId, count },
          clock.today()
        );
        return writer.putMany(
          'transaction',
          rows.map(row => ({
            ...row,
            id: `${planId}:${row.instalment.number}`,
            scope: purchase.scope,
          }))
        );
      }),

    /** Writes only what differs from the row as it was `opened`, since a sync may have changed it. */
    update: (opened: LedgerRow, entry: Entry, reach: Reach = 'one') =>
      database.write(async writer => {
        const before = (await findLive(writer, 'transaction', opened.id)) ?? opened;
        const changes = Object.entries(entry).filter(
          ([field, value]) => value !== opened[field as keyof Entry]
        );
        const after: LedgerRow = { ...before, ...Object.fromEntries(changes) };
        const later = (await laterInstalments(writer, before, reach)).map(row => ({
          ...followEdit(row, before, after),
          id: row.id,
          scope: before.scope === after.scope ? row.scope : after.scope,
        }));
        await writer.putMany('transaction', [after, ...later]);
        if (before.status === 'realised' && after.status === 'planned')
          await reopenReminders(writer, after.id);
      }),

    /** Marks a planned row as received or paid, with whatever turned out differently. */
    pay: (id: string, actual: Partial<Pick<Entry, 'date' | 'amountMinor'>>) =>
      database.writeUndoable(async writer => {
        const row = await findLive(writer, 'transaction', id);
        if (!row) throw new Problem('recordGone');
        await writer.put('transaction', { ...row, ...actual, status: 'realised' });
      }),

    /** Enters a new entry as what the month was expecting, so that it counts once. */
    enterAs: (awaited: AwaitedEntry, { scope, note, ...entry }: Entry) =>
      database.writeUndoable(async writer => {
        const row = (await findLive(writer, 'transaction', awaited.id)) ?? awaited;
        // A note that was typed as personal must not reach the household.
        const keepsNote = note === '' || (scope === 'personal' && row.scope === 'household');
        await writer.put('transaction', { ...row, ...entry, note: keepsNote ? row.note : note });
      }),

    remove: (row: LedgerRow, reach: Reach = 'one') =>
      database.writeUndoable(async writer => {
        await writer.removeMany('transaction', [
          row,
          ...(await laterInstalments(writer, row, reach)),
        ]);
        if (row.status === 'realised') await reopenReminders(writer, row.id);
      }),
  };
}
