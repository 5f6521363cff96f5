export type SqlValue = string | number | null;

export interface Sql {
  /** Runs one statement and returns its rows, which a plain write has none of. */
  query<Row>(statement: string, values?: readonly SqlValue[]): Promise<Row[]>;
}

/** One open SQLite file. There is a driver for Expo and one for Node. */
export interface SqlDriver extends Sql {
  /** Runs statements that take no values. */
  exec(statements: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqlFiles {
  open(name: string): Promise<SqlDriver>;
  /** The file must be closed first. */
  erase(name: string): Promise<void>;
}

export async function inTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>) {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and the first error is the one to report.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
