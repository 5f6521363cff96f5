import {
  cellsOf,
  differingCells,
  type Kind,
  type KindData,
  looksSame,
  rulesOf,
  withCells,
} from '@evcek/core';
import { findBill } from '../bills/billQueries';
import { followChange } from '../bills/followChange';
import {
  listClashes,
  type ListedClash,
  selectClashes,
  strikeOffClashes,
} from '../database/clashes';
import type { Undo } from '../database/database';
import { applyEdits } from '../database/edits';
import {
  heldCopiesOf,
  otherScope,
  type RawRecord,
  selectLive,
  type Stored,
} from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import { parentsInUse } from '../database/relations';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import { excessPayments } from './overpaid';
import type { SyncContext } from './syncContext';

export interface ClashEntry extends Omit<ListedClash, 'data'> {
  /** The row as the loser had it, or `null` if a delete lost. */
  data: KindData[Kind] | null;
  /** The row as it is now, unless it is deleted. */
  current?: RawRecord;
  /** The cells in which the two differ. Beside a delete, those that the other side edited. */
  cells: string[];
  /** The payments to choose from, where a bill is overpaid. */
  payments: Stored<'transaction'>[];
}

async function entriesOf(sql: Sql, clashes: readonly ListedClash[]) {
  const held = await heldCopiesOf(sql, clashes);
  const entries: ClashEntry[] = [];
  for (const clash of clashes) {
    const { kind, scope, cell, overpaid } = clash;
    const data = clash.data as ClashEntry['data'];
    const scopes = rulesOf(kind).sharing === 'moved' ? [scope, otherScope(scope)] : [scope];
    const current = scopes.map(one => held(clash, one)).find(copy => copy?.data);
    const now = current?.data;

    const [lost, kept] = [cellsOf(kind, data), cellsOf(kind, now)];
    const whole = data && now ? differingCells(lost, kept) : (clash.edited ?? []);
    const cells = (cell ? [cell] : whole).filter(
      name => !looksSame(kind, lost.get(name), kept.get(name))
    );
    const payments = overpaid && now && 'status' in now ? await excessPayments(sql, now) : [];
    entries.push({ ...clash, data, current, cells, payments });
  }
  return entries;
}

/** There is nothing left to choose once the row has come to hold what lost. */
const isOpen = ({ overpaid, payments, data, current, cells }: ClashEntry) =>
  overpaid ? payments.length > 0 : cells.length > 0 || !data !== !current;

/** The list of clashes. Its entries are named by their `seq`. */
export function createClashService(context: SyncContext) {
  const { database } = context;

  async function putLoser(
    writer: RecordWriter,
    { kind, id, scope, data, current, cells }: ClashEntry
  ) {
    if (!data && current && (await parentsInUse(writer, [current])).length > 0) {
      throw new Problem('categoryInUse');
    }
    const link =
      kind === 'template' ? { templateId: id } : kind === 'reminder' && { reminderId: id };
    const bill = link && (await findBill(writer, link));
    const next = (data && current?.data && withCells(kind, current.data, cells, data)) ?? data;
    const edit = { id, scope: current?.scope ?? scope, data: next };
    await applyEdits(writer, kind, [edit], { by: 'person', exact: true });
    // A bill's other amount or day reaches its unpaid rows, as it would from the form.
    if (link && bill) await followChange(writer, link, [bill], context);
  }

  /** Takes entries off the list, with the way to put them back. */
  async function resolve(seqs: readonly number[], act?: typeof putLoser): Promise<Undo> {
    let struck: ListedClash[] = [];
    const undo = await database.writeUndoable(async writer => {
      struck = await selectClashes(writer, 'seq IN (SELECT value FROM json_each(?))', [
        JSON.stringify(seqs),
      ]);
      if (act) for (const entry of await entriesOf(writer, struck)) await act(writer, entry);
      await strikeOffClashes(writer, seqs);
    });
    return async () => {
      await undo();
      await database.write(writer =>
        listClashes(writer, struck.map(({ seq, ...clash }) => clash).reverse())
      );
    };
  }

  return {
    /** Newest first. */
    async list(): Promise<ClashEntry[]> {
      const entries = await database.read(async sql => entriesOf(sql, await selectClashes(sql)));
      // Otherwise a closed entry would come back with the row's next change.
      const closed = entries.filter(entry => !isOpen(entry)).map(entry => entry.seq);
      if (closed.length > 0) await database.write(writer => strikeOffClashes(writer, closed));
      return entries.filter(isOpen);
    },

    billTitles: () =>
      database.read(async sql => [
        ...(await selectLive(sql, 'template')),
        ...(await selectLive(sql, 'reminder')),
      ]),

    /** "Bunu kullan": writes the value that lost, as a new change. */
    takeLoser: (seq: number) => resolve([seq], putLoser),

    /** Of an overpaid bill's payments, deletes all but one. */
    keepOnlyPayment: (seq: number, paymentId: string) =>
      resolve([seq], async (writer, { payments }) => {
        const others = payments.filter(({ id }) => id !== paymentId);
        await writer.removeMany('transaction', others);
      }),

    /** Leaves the rows as they are. */
    dismiss: (seqs: readonly number[]) => resolve(seqs),
  };
}
