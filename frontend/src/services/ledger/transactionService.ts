import {
  followEdit,
  type Scope,
  splitPurchase,
  type Transaction,
  transactionSchema,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { findLive, selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import type { LedgerRow } from './ledgerQueries';

/** What a person types about one transaction. */
export type Entry = Omit<Transaction, 'templateId' | 'instalment'> & { scope: Scope };

/** How far a change to an instalment goes: that row, or that row and the later ones. */
export type Reach = 'one' | 'later';

async function laterInstalments(sql: Sql, { instalment }: LedgerRow, reach: Reach) {
  if (!instalment || reach === 'one') return [];
  // A plan's ids are "<plan>:<number>", and ";" is the character after ":".
  const bounds = [`${instalment.planId}:`, `${instalment.planId};`];
  const plan = await selectLive(sql, 'transaction', 'id > ? AND id < ?', bounds);
  return plan.filter(row => row.instalment && row.instalment.number > instalment.number);
}

/** Writes the ledger. */
export function createTransactionService({ database, clock, newId }: ServiceContext) {
  return {
    find: (id: string) => database.read(sql => findLive(sql, 'transaction', id)),

    add: (entries: readonly Entry[]) =>
      database.write(writer =>
        writer.putMany(
          'transaction',
          entries.map(entry => ({ ...entry, id: newId() }))
        )
      ),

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

    update: (before: LedgerRow, entry: Entry, reach: Reach = 'one') =>
      database.write(async writer => {
        const after = { ...before, ...entry };
        const later = (await laterInstalments(writer, before, reach)).map(row => ({
          ...followEdit(row, before, after),
          id: row.id,
          scope: before.scope === after.scope ? row.scope : after.scope,
        }));
        await writer.putMany('transaction', [after, ...later]);
      }),

    /** Marks a planned row as received or paid, with whatever turned out differently. */
    settle: (id: string, actual: Partial<Pick<Entry, 'date' | 'amountMinor' | 'note'>>) =>
      database.writeUndoable(async writer => {
        const row = await findLive(writer, 'transaction', id);
        if (!row) throw new Problem('recordGone');
        await writer.put('transaction', { ...row, ...actual, status: 'realised' });
      }),

    remove: (row: LedgerRow, reach: Reach = 'one') =>
      database.writeUndoable(async writer =>
        writer.removeMany('transaction', [row, ...(await laterInstalments(writer, row, reach))])
      ),
  };
}
