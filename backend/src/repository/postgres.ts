import { once } from 'node:events';
import { Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import { Client, type ClientConfig, Pool, TypeOverrides, types } from 'pg';
import { CHANGES_CHANNEL, type ListeningDialect } from './changeNotices';

const STATEMENT_MS = 10_000;
/** Longer than any statement, and shorter than the app's wait for an answer. */
const SILENCE_MS = 12_000;
const HEARTBEAT_MS = 60_000;
const RECONNECT_MS = 1000;

const ignore = () => undefined;

/**
 * A silent connection is closed, which fails its query and frees its place in the pool. pg's own
 * `query_timeout` would fail the query but hand the dead connection to the next request.
 */
const TIME_LIMITS: ClientConfig = {
  statement_timeout: STATEMENT_MS,
  stream() {
    const socket = new Socket();
    return socket.setTimeout(SILENCE_MS, () => socket.destroy());
  },
};

/** Keeps one connection listening, and replaces it whenever it ends or stops answering. */
async function listen(config: ClientConfig, onNotice: (id: string) => void) {
  const stopper = new AbortController();
  const { signal } = stopper;

  async function connect() {
    const client = new Client({ ...config, query_timeout: SILENCE_MS });
    const ended = once(client, 'end', { signal }).catch(ignore);
    const ask = () => client.query(`LISTEN ${CHANGES_CHANNEL}`);
    const close = () => client.end();
    client.on('error', ignore).on('notification', ({ payload = '' }) => onNotice(payload));
    const heartbeat = setInterval(() => void ask().catch(close), HEARTBEAT_MS);
    await client.connect().then(ask).catch(close);
    return { ended: ended.then(() => clearInterval(heartbeat)).then(close) };
  }

  async function reconnectAfter({ ended }: { ended: Promise<void> }): Promise<void> {
    await ended;
    await pause(RECONNECT_MS, undefined, { signal });
    return reconnectAfter(await connect());
  }

  const running = reconnectAfter(await connect()).catch(ignore);
  return () => {
    stopper.abort();
    return running;
  };
}

/**
 * Names the statements that take values, so that a connection keeps their plans: planning costs more
 * than running them. Those on `records` are planned each time, since it can outgrow a plan in seconds.
 */
function preparing(pool: Pool): PostgresPool {
  const names = new Map<string, string>();
  function nameOf(text: string) {
    if (!names.has(text) && !text.includes('records')) names.set(text, `s${names.size}`);
    return names.get(text);
  }
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: values.length > 0 ? nameOf(text) : undefined, text, values });
      return {
        query: query as unknown as PostgresPoolClient['query'],
        release: destroy => client.release(destroy),
      };
    },
  };
}

/** `patient` lifts the time limits, for migrations and the operator's commands. */
export function postgresDialect(connectionString: string, { patient = false } = {}) {
  // Stamps and counters stay far below 2^53.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);

  const config: ClientConfig = {
    connectionString,
    types: parsers,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that hangs or is cut off must not keep a household locked.
    idle_in_transaction_session_timeout: 30_000,
  };
  const pool = new Pool({ ...config, ...(!patient && TIME_LIMITS) });
  // A dropped connection fails the query that uses it and is replaced. Unheard, it ends the process.
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));

  return Object.assign(new PostgresDialect({ pool: preparing(pool) }), {
    listen: (onNotice: (id: string) => void) => listen(config, onNotice),
  }) satisfies ListeningDialect;
}
