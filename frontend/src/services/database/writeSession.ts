import type { Kind, User } from '@evcek/core';
import { batchesOf } from './batches';
import { deleteRaw, type RawRecord, upsertRaw } from './records';
import type { Sql } from './sqlDriver';

/** What a change is announced under: a synced kind, or a table that stays on the phone. */
export type Table = Kind | 'facts' | 'household' | 'queue' | 'unsent' | 'clashes' | 'chat';

/** One write to one row: the copies that it replaced and those that it left, two each for a move. */
export interface Change {
  kind: Kind;
  id: string;
  before: RawRecord[];
  after: RawRecord[];
}

/** What the steps of one writing transaction share. */
export function openWriteSession(sql: Sql, user: User, now: number) {
  const changed = new Set<Table>();

  const inBatches = (store: typeof upsertRaw) => async (records: readonly RawRecord[]) => {
    for (const batch of batchesOf(records)) await store(sql, batch);
    for (const { kind, queued } of records) {
      changed.add(kind);
      if (queued) changed.add('queue');
    }
  };

  return {
    query: <Row>(...request: Parameters<Sql['query']>) => sql.query<Row>(...request),
    user,
    now,
    changed,
    /** Stores rows exactly as given. It is for sync and undo; features use `put` and `patch`. */
    saveRaw: inBatches(upsertRaw),
    deleteRaw: inBatches(deleteRaw),
    /** Announces tables that were changed by plain SQL. */
    touch(...tables: Table[]) {
      for (const table of tables) changed.add(table);
    },
  };
}

/** It keeps a `log` of its changes only where they may be undone. */
export type WriteSession = ReturnType<typeof openWriteSession> & { log?: Change[] };
