import { followEdit, isInstalment, type Scope, type Transaction } from '@evcek/core';
import type { ServiceContext } from '../context';
import { batchesOf } from '../database/batches';
import { findLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { afterRowsChanged, afterRowsRemoved } from '../bills/rowChanges';
import type { Patch, RecordWriter } from '../database/recordWriter';
import { selectPlan } from '../instalments/instalmentQueries';
import type { LedgerRow } from './ledgerQueries';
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
  | 'partOf'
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

/** Counts the rows that went. One that was paid after it was read stays. */
async function removeRows(writer: RecordWriter, rows: readonly LedgerRow[]) {
  const kept = await writer.removeMany('transaction', rows);
  const removed = rows.filter(row => !kept.has(row));
  await afterRowsRemoved(writer, removed);
  return removed.length;
}

/** Writes the ledger. */
export function createTransactionService(context: ServiceContext) {
  const { database, clock, newId, user } = context;

  async function patchRows(writer: RecordWriter, patches: Patch<'transaction'>[]) {
    await writer.patchMany('transaction', patches);
    await afterRowsChanged(
      writer,
      patches.map(([row]) => row),
      context
    );
  }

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
        const statusChanged = entry.status !== opened.status;
        await patchRows(writer, statusChanged ? patches.map(withoutAutoPay) : patches);
      }),

    /** Changes the rows that the change fits, and counts them. */
    async changeMany(rows: readonly LedgerRow[], change: RowChange) {
      let count = 0;
      const undo = await database.writeUndoable(async writer => {
        const fitting = rows.filter(await selectFitTest(writer, change, user.getState().id));
        count = fitting.length;
        await patchRows(
          writer,
          fitting.map(row => [row, change])
        );
      });
      return { count, undo };
    },

    async removeMany(rows: readonly LedgerRow[]) {
      let count = 0;
      const undo = await database.writeUndoable(async writer => {
        count = await removeRows(writer, rows);
      });
      return { count, undo };
    },

    /** Gives the way to undo it, or `null` if nothing went. */
    async remove(row: LedgerRow, reach: Reach = 'one') {
      let count = 0;
      const undo = await database.writeUndoable(async writer => {
        const later = await laterInstalments(writer, row, reach);
        count = await removeRows(writer, [row, ...later.filter(part => part.status === 'planned')]);
      });
      return count > 0 ? undo : null;
    },
  };
}
