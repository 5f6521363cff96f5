import { randomUUID } from 'node:crypto';
import { emptyPglite } from '@evcek/dev/server/emptyPglite';
import { pgliteDialect } from '@evcek/dev/server/pgliteDialect';
import { Client } from 'pg';
import type { ListeningDialect } from '../../src/repository/changeNotices';
import { postgresDialect } from '../../src/repository/postgres';

/** An empty database that no other test shares. */
export interface TestDatabase {
  dialect(): ListeningDialect;
  /** Runs a script beside the server, and returns its last statement's rows. */
  run(script: string): Promise<unknown[]>;
  drop(): Promise<unknown>;
}

const ADMIN_URL = process.env.TEST_DATABASE_URL ?? '';

async function pgliteDatabase(): Promise<TestDatabase> {
  const pglite = await emptyPglite();
  return {
    dialect: () => pgliteDialect(pglite),
    run: async script => (await pglite.exec(script)).at(-1)?.rows ?? [],
    drop: async () => undefined,
  };
}

async function runOn(url: string, script: string) {
  const client = new Client(url);
  await client.connect();
  try {
    return [await client.query(script)].flat().at(-1)?.rows ?? [];
  } finally {
    await client.end();
  }
}

export async function postgresDatabase(): Promise<TestDatabase & { url: string }> {
  const name = `evcek_test_${randomUUID().replaceAll('-', '')}`;
  await runOn(ADMIN_URL, `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  const url = Object.assign(new URL(ADMIN_URL), { pathname: name }).href;
  return {
    url,
    dialect: () => postgresDialect(url),
    run: script => runOn(url, script),
    drop: () => runOn(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** PGlite always, and PostgreSQL too when `TEST_DATABASE_URL` names a server. */
export const ENGINES = [
  { engine: 'PGlite', createDatabase: pgliteDatabase },
  ...(ADMIN_URL ? [{ engine: 'PostgreSQL', createDatabase: postgresDatabase }] : []),
];

export const describeOnPostgres = (name: string, body: () => void) =>
  (ADMIN_URL ? describe : describe.skip)(name, body);

/** For tests that need only one engine. */
export const anyDatabase = ADMIN_URL ? postgresDatabase : pgliteDatabase;
