import {
  isDefaultCategoryId,
  type Kind,
  type KindData,
  type KindInput,
  KINDS,
  momentAt,
  type Scope,
  type User,
} from '@evcek/core';
import { Problem } from '../problem';
import { batchesOf } from './batches';
import { clockOffset } from './facts';
import { heldCopies, type RawRecord, type Stored, upsertRaw } from './records';
import type { Sql } from './sqlDriver';

/** What a change is announced under: a synced kind, or a table that stays on the phone. */
export type Table = Kind | 'facts' | 'household' | 'queue' | 'unsent' | 'chat';

export interface RecordKey {
  id: string;
  scope: Scope;
}
export type Draft<K extends Kind> = KindInput[K] & RecordKey;

/** A row's next content. With no `data` the row is deleted. */
type Edit<K extends Kind> = RecordKey & { data: KindData[K] | null };

/** What a transaction wrote over, which is kept only where it may be undone. */
export type Replaced = { kind: Kind; edits: Edit<Kind>[] }[];

interface PutOptions {
  /** The app writes it by itself, so it loses to what any person wrote on another phone. */
  automatic?: boolean;
}

/** A row as it was read, and the values wanted. `undefined` clears an optional field. */
export type Patch<K extends Kind> = [opened: Stored<K>, values: Partial<Draft<K>>];

export const otherScope = (scope: Scope): Scope =>
  scope === 'personal' ? 'household' : 'personal';

/** The one way to write inside a transaction: it checks, stamps and queues each row. */
export function createRecordWriter(sql: Sql, user: User, now: number, replaced?: Replaced) {
  const changed = new Set<Table>();

  /** Stores rows exactly as given. Sync and restore use it; features use `put` and `remove`. */
  async function saveRaw(records: readonly RawRecord[]) {
    for (const batch of batchesOf(records)) await upsertRaw(sql, batch);
    for (const { kind, queued } of records) {
      changed.add(kind);
      if (queued) changed.add('queue');
    }
  }

  /** Returns what the edits replaced. */
  async function apply<K extends Kind>(kind: K, edits: Edit<K>[], { automatic }: PutOptions = {}) {
    const held = await heldCopies(
      sql,
      kind,
      edits.map(edit => edit.id)
    );
    const clock = automatic ? 0 : now + (await clockOffset.read(sql));
    const records: RawRecord<K>[] = [];

    const author = { userId: user.id, moment: momentAt(now) };

    for (const { id, scope, data: given } of edits) {
      const own = held(id, scope);
      if (!given && !own?.data) continue;
      const other = held(id, otherScope(scope));
      const data =
        given &&
        (KINDS[kind].completed?.(given, own?.data ?? other?.data ?? null, author) ?? given);
      const left = data && other?.data && KINDS[kind].sharing === 'moved' ? other : undefined;
      if (scope === 'household' && !own && !user.householdId) throw new Problem('noHousehold');
      if (left?.scope === 'household' && left.createdBy !== user.id)
        throw new Problem('notCreator');

      const stamp = Math.max(clock, (own?.stamp ?? 0) + 1, (left?.stamp ?? 0) + 1);
      const confirmedStamp = own?.confirmedStamp ?? null;
      const createdBy = own?.createdBy ?? user.id;
      if (left) records.push({ ...left, stamp, queued: true, data: null });
      records.push({ kind, id, scope, stamp, confirmedStamp, queued: true, createdBy, data });
    }
    await saveRaw(records);
    return records.map(({ id, scope }) => ({ id, scope, data: held(id, scope)?.data ?? null }));
  }

  /** A user's own category is copied to the space of any row that uses it. */
  async function copyCategories<K extends Kind>(kind: K, edits: Edit<K>[]) {
    const used = new Map<string, RecordKey>();
    for (const { scope, data } of edits) {
      const id = data && KINDS[kind].parents?.(data).category;
      if (id && !isDefaultCategoryId(id)) used.set(scope + id, { id, scope });
    }
    if (used.size === 0) return;
    const keys = [...used.values()];
    const held = await heldCopies(
      sql,
      'category',
      keys.map(key => key.id)
    );
    const copies = keys
      .filter(({ id, scope }) => !held(id, scope)?.data)
      .map(({ id, scope }) => ({ id, scope, data: held(id, otherScope(scope))?.data ?? null }));
    if (copies.length > 0) await apply('category', copies, { automatic: true });
  }

  /** Adds or replaces rows. Giving a row another scope moves it, where its kind is moved. */
  async function putMany<K extends Kind>(
    kind: K,
    drafts: readonly Draft<K>[],
    options?: PutOptions
  ) {
    for (const batch of batchesOf(drafts)) {
      const edits = batch.map(draft => ({
        id: draft.id,
        scope: draft.scope,
        data: KINDS[kind].schema.parse(draft),
      }));
      await copyCategories(kind, edits);
      const earlier = await apply(kind, edits, options);
      replaced?.push({ kind, edits: earlier });
    }
  }

  /** Writes only what differs from each row as it was opened, over the row as it is now. */
  async function patchMany<K extends Kind>(
    kind: K,
    patches: readonly Patch<K>[],
    options?: PutOptions
  ) {
    const held = await heldCopies(
      sql,
      kind,
      patches.map(([{ id }]) => id)
    );
    const drafts = patches.flatMap(([opened, values]) => {
      const changes = Object.entries(values).filter(
        ([field, value]) =>
          JSON.stringify(value) !== JSON.stringify(opened[field as keyof Stored<K>])
      );
      const now = [opened.scope, otherScope(opened.scope)]
        .map(scope => held(opened.id, scope))
        .find(copy => copy?.data);
      const current = now ? { ...now.data, id: now.id, scope: now.scope } : opened;
      return changes.length > 0 ? [{ ...current, ...Object.fromEntries(changes) } as Draft<K>] : [];
    });
    await putMany(kind, drafts, options);
  }

  async function removeMany(kind: Kind, keys: readonly RecordKey[]) {
    for (const batch of batchesOf(keys)) {
      const edits = batch.map(({ id, scope }) => ({ id, scope, data: null }));
      const earlier = await apply(kind, edits);
      replaced?.push({ kind, edits: earlier });
    }
  }

  const writer = {
    query: <Row>(...request: Parameters<Sql['query']>) => sql.query<Row>(...request),
    put: <K extends Kind>(kind: K, draft: Draft<K>, options?: PutOptions) =>
      putMany(kind, [draft], options),
    putMany,
    patch: <K extends Kind>(
      kind: K,
      opened: Stored<K>,
      values: Partial<Draft<K>>,
      options?: PutOptions
    ) => patchMany(kind, [[opened, values]], options),
    patchMany,
    remove: (kind: Kind, key: RecordKey) => removeMany(kind, [key]),
    removeMany,
    saveRaw,
    copyCategories,
    /** Announces tables that were changed by plain SQL. */
    touch(...tables: Table[]) {
      for (const table of tables) changed.add(table);
    },
  };

  /** Undo is a later write that puts back what an earlier transaction replaced. */
  async function putBack(earlier: Replaced) {
    for (const { kind, edits } of [...earlier].reverse()) {
      // Live rows go first, so that a move is taken back as a move, with one stamp.
      const [live, absent] = [edits.filter(edit => edit.data), edits.filter(edit => !edit.data)];
      await copyCategories(kind, live);
      await apply(kind, live);
      await apply(kind, absent);
    }
  }

  return { writer, changed, putBack };
}

export type RecordWriter = ReturnType<typeof createRecordWriter>['writer'];
