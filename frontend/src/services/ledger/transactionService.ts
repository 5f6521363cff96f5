import { followEdit, isInstalment, type Scope, type Transaction } from '@evcek/core';
import type { ServiceContext } from '../context';
import { batchesOf } from '../database/batches';
import { findLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import { reopenReminders } from '../bills/dueDates';
import type { Patch } from '../database/recordWriter';
import { selectPlan } from '../instalments/instalmentQueries';
import type { LedgerRow } from './ledgerQueries';
import type { AwaitedEntry } from '../bills/outlookService';
import { type RowChange, selectFitTest } from './rowChange';

/** What a person types about one transaction. */
export type Entry = Pick<
  Transaction,
  | 'type'
  | 'amountMinor'
  | 'categoryId'
  | 'date'
  | 'status'
  | 'note'
  | 'cardId'
  | 'propertyId'
  | 'foreign'
  | 'realisedAt'
> & { scope: Scope };

/** How far a change to an instalment goes: that row, or that row and the later ones. */
export type Reach = 'one' | 'later';

async function laterInstalments(sql: Sql, { instalment }: LedgerRow, reach: Reach) {
  if (!instalment || reach === 'one') return [];
  const plan = await selectPlan(sql, instalment.planId);
  return plan?.parts.filter(part => part.instalment.number > instalment.number) ?? [];
}

/** A row that the user sets back to unpaid stays so. */
const withoutAutoPay = ([row, values]: Patch<'transaction'>): Patch<'transaction'> => [
  row,
  row.status === 'realised' && values.status === 'planned'
    ? { ...values, autoPay: undefined }
    : values,
];

/** Writes the ledger. */
export function createTransactionService({ database, clock, newId, user }: ServiceContext) {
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

    update: (opened: LedgerRow, entry: Entry, reach: Reach = 'one') =>
      database.write(async writer => {
        const today = clock.today();
        const paidAhead =
          opened.status === 'planned' && entry.status === 'realised' && entry.date > today;
        const values = paidAhead ? { ...entry, date: today } : entry;
        const patches: Patch<'transaction'>[] = [[opened, values]];
        if (isInstalment(opened)) {
          const moved = opened.scope !== entry.scope && { scope: entry.scope };
          for (const later of await laterInstalments(writer, opened, reach))
            patches.push([
              later,
              { ...followEdit(later, opened, { ...opened, ...values }, today), ...moved },
            ]);
        }
        await writer.patchMany('transaction', patches.map(withoutAutoPay));
        if (opened.status === 'realised' && entry.status === 'planned')
          await reopenReminders(writer, opened.id);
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

    /** Changes the rows that the change fits, and counts them. */
    async changeMany(rows: readonly LedgerRow[], change: RowChange) {
      let count = 0;
      const undo = await database.writeUndoable(async writer => {
        const fitting = rows.filter(await selectFitTest(writer, change, user.getState().id));
        count = fitting.length;
        await writer.patchMany(
          'transaction',
          fitting.map(row => [row, change])
        );
      });
      return { count, undo };
    },

    removeMany: (rows: readonly LedgerRow[]) =>
      database.writeUndoable(writer => writer.removeMany('transaction', rows)),

    remove: (row: LedgerRow, reach: Reach = 'one') =>
      database.writeUndoable(async writer => {
        const later = await laterInstalments(writer, row, reach);
        await writer.removeMany('transaction', [
          row,
          ...later.filter(part => part.status === 'planned'),
        ]);
        if (row.status === 'realised') await reopenReminders(writer, row.id);
      }),
  };
}
