import { PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

export function postgresDialect(connectionString: string) {
  // Stamps and counters stay far below 2^53.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString,
    types: parsers,
    connectionTimeoutMillis: 10_000,
    // A process that hangs or is cut off must not keep a household locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A dropped connection fails the query that uses it and is replaced. Unheard, it ends the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
