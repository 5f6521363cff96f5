import { CamelCasePlugin, type Dialect, Kysely, Migrator, sql } from 'kysely';
import { createAccountRepository } from './accountRepository';
import { createCounterRepository } from './counterRepository';
import { createCredentialRepository } from './credentialRepository';
import { accounts } from './migrations/001-accounts';
import { spaces } from './migrations/002-spaces';
import type { Db, Tables } from './tables';

/** A released migration never changes. */
const MIGRATIONS = { '001-accounts': accounts, '002-spaces': spaces };

const repositoriesOn = (db: Db) => ({
  accounts: createAccountRepository(db),
  counters: createCounterRepository(db),
  credentials: createCredentialRepository(db),
});
export type Repositories = ReturnType<typeof repositoriesOn>;

/** Connects and migrates. Kysely's lock lets several processes start at once. */
export async function openStore(dialect: Dialect) {
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  const db = new Kysely<Tables>({ dialect, plugins });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw new Error('The database could not be opened and migrated.', { cause: error });
  }

  return {
    ...repositoriesOn(db),
    /** The work must use the repositories that it is given, never the store's own. */
    transaction: <Result>(work: (repositories: Repositories) => Promise<Result>) =>
      db.transaction().execute(transaction => work(repositoriesOn(transaction))),
    ping: () => sql`SELECT 1`.execute(db),
    close: () => db.destroy(),
  };
}
export type Store = Awaited<ReturnType<typeof openStore>>;
