import {
  cellsOf,
  differingCells,
  type Kind,
  type KindInput,
  originOf,
  patched,
  rulesOf,
  type Scope,
  stampOf,
} from '@evcek/core';
import { batchesOf } from './batches';
import { type Clash, listClashes } from './clashes';
import { applyEdits, type Edit, type EditOptions, idsOf } from './edits';
import { heldCopies, otherScope, type RawRecord, type Stored } from './records';
import { type RestoredRow, restoreRows } from './restoreRows';
import { takeBack } from './undo';
import type { Change, WriteSession } from './writeSession';

export type { Change, Table } from './writeSession';

export interface RecordKey {
  id: string;
  scope: Scope;
}
export type Draft<K extends Kind> = KindInput[K] & RecordKey;

/** A row as it was read, and the values wanted. `undefined` clears an optional field. */
export type Patch<K extends Kind> = [opened: Stored<K>, values: Partial<Draft<K>>];

interface WriteOptions {
  /** The app writes it by itself, so it loses to what any person wrote on another phone. */
  automatic?: boolean;
}

interface RemoveOptions extends WriteOptions {
  /** Leaves a tombstone even with no row to delete, which stops one that another phone adds. */
  evenIfAbsent?: boolean;
}

const editOptions = ({ automatic, evenIfAbsent }: RemoveOptions = {}): EditOptions => ({
  by: automatic ? 'app' : 'person',
  evenIfAbsent,
});

/** Whether the row was read as unpaid, and a person has paid it since. */
function isPaidSince(kind: Kind, opened: RecordKey, now: RawRecord | undefined) {
  const { payment } = rulesOf(kind);
  if (!payment || !(payment.status in opened) || payment.isPaid(opened)) return false;
  return (
    !!now?.data && payment.isPaid(now.data) && originOf(stampOf(now, payment.status)) !== 'app'
  );
}

/** The one way for a feature to write inside a transaction. */
export function createRecordWriter(session: WriteSession) {
  /** Adds or replaces rows. Giving a row another scope moves it, where its kind is moved. */
  async function putMany<K extends Kind>(
    kind: K,
    drafts: readonly Draft<K>[],
    options?: WriteOptions
  ) {
    const { schema } = rulesOf(kind);
    for (const batch of batchesOf(drafts)) {
      const edits = batch.map(draft => ({
        id: draft.id,
        scope: draft.scope,
        data: schema.parse(draft),
      }));
      await applyEdits(session, kind, edits, editOptions(options));
    }
  }

  /** Writes only what differs from each row as it was opened, over the row as it is now. */
  async function patchMany<K extends Kind>(
    kind: K,
    patches: readonly Patch<K>[],
    options?: WriteOptions
  ) {
    const { schema, sharing } = rulesOf(kind);
    for (const batch of batchesOf(patches)) {
      const held = await heldCopies(session, kind, idsOf(batch.map(([opened]) => opened)));
      const edits: Edit[] = [];
      const clashes: Clash[] = [];

      for (const [opened, values] of batch) {
        const { id } = opened;
        const [was, wanted] = [schema.parse(opened), schema.parse({ ...opened, ...values })];
        const newScope = values.scope === opened.scope ? undefined : values.scope;
        if (!newScope && differingCells(cellsOf(kind, was), cellsOf(kind, wanted)).length === 0)
          continue;

        const [own, other] = [held(id, opened.scope), held(id, otherScope(opened.scope))];
        const isThere = other?.data && sharing === 'moved' && (newScope ?? !own?.data);
        const now = isThere ? other : own;
        if (options?.automatic && !now?.data) continue;
        const scope: Scope = newScope ?? now?.scope ?? opened.scope;
        const { data, losses } = patched(kind, was, wanted, now);
        edits.push({ id, scope, data });
        clashes.push(...losses.map(loss => ({ kind, id, scope, ...loss })));
      }
      await applyEdits(session, kind, edits, editOptions(options));
      await listClashes(session, clashes);
    }
  }

  /**
   * A payment outranks a delete that did not know of it, and the delete is listed as a clash. Gives
   * the rows that stay for that reason.
   */
  async function removeMany(kind: Kind, keys: readonly RecordKey[], options?: RemoveOptions) {
    const { automatic, evenIfAbsent } = options ?? {};
    const followsMoves = rulesOf(kind).sharing === 'moved' && !automatic && !evenIfAbsent;
    const kept = new Set<RecordKey>();
    for (const batch of batchesOf(keys)) {
      const held = await heldCopies(session, kind, idsOf(batch));
      const [edits, clashes]: [Edit[], Clash[]] = [[], []];
      for (const key of batch) {
        const { id } = key;
        const [own, other] = [held(id, key.scope), held(id, otherScope(key.scope))];
        const now = followsMoves && !own?.data && other?.data ? other : own;
        const deleted = { kind, id, scope: now?.scope ?? key.scope, cell: null, data: null };
        if (isPaidSince(kind, key, now)) kept.add(key);
        (kept.has(key) ? clashes : edits).push(deleted);
      }
      await applyEdits(session, kind, edits, editOptions(options));
      if (!automatic) await listClashes(session, clashes);
    }
    return kept;
  }

  return {
    ...session,
    put: <K extends Kind>(kind: K, draft: Draft<K>, options?: WriteOptions) =>
      putMany(kind, [draft], options),
    putMany,
    patch: <K extends Kind>(
      kind: K,
      opened: Stored<K>,
      values: Partial<Draft<K>>,
      options?: WriteOptions
    ) => patchMany(kind, [[opened, values]], options),
    patchMany,
    async remove(kind: Kind, key: RecordKey, options?: RemoveOptions) {
      await removeMany(kind, [key], options);
    },
    removeMany,
    restore: (rows: readonly RestoredRow[]) => restoreRows(session, rows),
    /** What an undoable write has changed so far. It can be stored as JSON for a later `takeBack`. */
    changes: () => [...(session.log ?? [])],
    takeBack: (changes: readonly Change[]) => takeBack(session, changes),
  };
}

export type RecordWriter = ReturnType<typeof createRecordWriter>;
