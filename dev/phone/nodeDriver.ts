import type { SqlDriver, SqlValue } from '@evcek/frontend/src/services/database/sqlDriver';
import type Sqlite from 'better-sqlite3';

const promised = <Result>(work: () => Result) => new Promise<Result>(resolve => resolve(work()));

/** Runs the phone's SQL in Node. */
export function nodeDriver(file: Sqlite.Database): SqlDriver {
  const prepared = new Map<string, Sqlite.Statement>();
  return {
    query: <Row>(text: string, values: readonly SqlValue[] = []) =>
      promised(() => {
        const statement = prepared.get(text) ?? file.prepare(text);
        prepared.set(text, statement);
        if (statement.reader) return statement.all(values) as Row[];
        statement.run(values);
        return [];
      }),
    exec: statements => promised(() => void file.exec(statements)),
    close: () => promised(() => void file.close()),
  };
}
