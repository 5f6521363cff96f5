import type { User } from '@evcek/core';
import type { Clock } from '../clock';
import { createQueue } from '../taskQueue';
import { createRecordWriter, type RecordWriter } from './recordWriter';
import { inTransaction, type Sql, type SqlDriver } from './sqlDriver';
import { type Change, openWriteSession, type Table } from './writeSession';

export type Undo = () => Promise<void>;
type ChangeListener = (changed: ReadonlySet<Table>) => void;
type Upkeep = (writer: RecordWriter, changed: ReadonlySet<Table>) => Promise<void>;

/**
 * An account's migrated file. All work passes through one queue, so a read never sees half a
 * write. Work must use the handle it is given: calling `read` or `write` inside would wait forever.
 */
export function createDatabase(driver: SqlDriver, clock: Clock, user: () => User) {
  const listeners = new Set<ChangeListener>();
  const upkeeps: Upkeep[] = [];
  const enqueue = createQueue();

  const transact = <Result>(work: (writer: RecordWriter) => Promise<Result>, log?: Change[]) =>
    enqueue(async () => {
      const session = openWriteSession(driver, user(), clock.now());
      const result = await inTransaction(driver, async () => {
        const done = await work(createRecordWriter({ ...session, log }));
        for (const upkeep of upkeeps) await upkeep(createRecordWriter(session), session.changed);
        return done;
      });
      for (const listener of listeners) listener(session.changed);
      return result;
    });

  function subscribe(listener: ChangeListener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    read: <Result>(work: (sql: Sql) => Promise<Result>) => enqueue(() => work(driver)),

    write: <Result>(work: (writer: RecordWriter) => Promise<Result>) => transact(work),

    /** Writes, and returns the way to take back every `put`, `patch` and `remove` that it made. */
    async writeUndoable(work: (writer: RecordWriter) => Promise<unknown>): Promise<Undo> {
      const changes: Change[] = [];
      await transact(work, changes);
      return () => transact(writer => writer.takeBack(changes));
    },

    /** Adds work to the end of every transaction, for rows that follow from others. Undo skips it. */
    beforeCommit: (upkeep: Upkeep) => void upkeeps.push(upkeep),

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
