import type { PGlite } from '@electric-sql/pglite';
import {
  CHANGES_CHANNEL,
  type ListeningDialect,
} from '@evcek/backend/src/repository/changeNotices';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';

/** PGlite has one connection, so callers take turns with it. */
function pgliteDriver(pglite: PGlite): Driver {
  const connection: DatabaseConnection = {
    executeQuery: <Row>({ sql, parameters }: CompiledQuery) =>
      pglite.query<Row>(sql, [...parameters]),
    streamQuery() {
      throw new Error('PGlite cannot stream.');
    },
  };
  const run = (statement: string) => async () => {
    await connection.executeQuery(CompiledQuery.raw(statement));
  };

  let lastInLine = Promise.resolve();
  const turnEnds: (() => void)[] = [];

  return {
    init: () => pglite.waitReady,
    async acquireConnection() {
      const previous = lastInLine;
      lastInLine = new Promise(endTurn => turnEnds.push(endTurn));
      await previous;
      return connection;
    },
    releaseConnection: () => Promise.resolve(turnEnds.shift()?.()),
    beginTransaction: run('BEGIN'),
    commitTransaction: run('COMMIT'),
    rollbackTransaction: run('ROLLBACK'),
    destroy: () => lastInLine.then(() => pglite.close()),
  };
}

export const pgliteDialect = (pglite: PGlite): ListeningDialect => ({
  listen: onNotice => pglite.listen(CHANGES_CHANNEL, onNotice),
  createDriver: () => pgliteDriver(pglite),
  createAdapter: () => new PostgresAdapter(),
  createIntrospector: db => new PostgresIntrospector(db),
  createQueryCompiler: () => new PostgresQueryCompiler(),
});
