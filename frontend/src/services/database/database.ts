import type { User } from '@evcek/core';
import type { Clock } from '../clock';
import { createQueue } from '../taskQueue';
import { createRecordWriter, type RecordWriter, type Replaced, type Table } from './recordWriter';
import { inTransaction, type Sql, type SqlDriver } from './sqlDriver';

export type Undo = () => Promise<void>;
type ChangeListener = (changed: ReadonlySet<Table>) => void;
type WriteSession = ReturnType<typeof createRecordWriter>;

/**
 * An account's migrated file. All work passes through one queue, so a read never sees half a
 * write. Work must use the handle it is given: calling `read` or `write` inside would wait forever.
 */
export function createDatabase(driver: SqlDriver, clock: Clock, user: () => User) {
  const listeners = new Set<ChangeListener>();
  const enqueue = createQueue();

  const transact = <Result>(
    work: (session: WriteSession) => Promise<Result>,
    replaced?: Replaced
  ) =>
    enqueue(async () => {
      const session = createRecordWriter(driver, user(), clock.now(), replaced);
      const result = await inTransaction(driver, () => work(session));
      for (const listener of listeners) listener(session.changed);
      return result;
    });

  function subscribe(listener: ChangeListener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    read: <Result>(work: (sql: Sql) => Promise<Result>) => enqueue(() => work(driver)),

    write: <Result>(work: (writer: RecordWriter) => Promise<Result>) =>
      transact(({ writer }) => work(writer)),

    /** Writes, and returns the way to take back every `put` and `remove` that it made. */
    async writeUndoable(work: (writer: RecordWriter) => Promise<unknown>): Promise<Undo> {
      const replaced: Replaced = [];
      await transact(({ writer }) => work(writer), replaced);
      return () => transact(({ putBack }) => putBack(replaced));
    },

    /** Calls back after each commit that changed one of the tables. Returns the way to stop. */
    watch: (tables: readonly Table[], onChange: () => void) =>
      subscribe(changed => {
        if (tables.some(table => changed.has(table))) onChange();
      }),

    subscribe,

    close: () => enqueue(() => driver.close()),
  };
}

export type Database = ReturnType<typeof createDatabase>;
