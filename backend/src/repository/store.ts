import { CamelCasePlugin, type Dialect, type IsolationLevel, Kysely, Migrator, sql } from 'kysely';
import { createAccountRepository } from './accountRepository';
import { createCounterRepository } from './counterRepository';
import { createCredentialRepository } from './credentialRepository';
import { createHouseholdRepository } from './householdRepository';
import { accounts } from './migrations/001-accounts';
import { spaces } from './migrations/002-spaces';
import { format2 } from './migrations/003-format-2';
import { priceIndex } from './migrations/004-price-index';
import { createSpaceRepository } from './spaceRepository';
import type { Db, Tables } from './tables';

/** A released migration never changes. */
const MIGRATIONS = {
  '001-accounts': accounts,
  '002-spaces': spaces,
  '003-format-2': format2,
  '004-price-index': priceIndex,
};

const repositoriesOn = (db: Db) => ({
  accounts: createAccountRepository(db),
  counters: createCounterRepository(db),
  credentials: createCredentialRepository(db),
  households: createHouseholdRepository(db),
  spaces: createSpaceRepository(db),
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

  const isolated =
    (level: IsolationLevel) =>
    <Result>(work: (repositories: Repositories) => Promise<Result>) =>
      db
        .transaction()
        .setIsolationLevel(level)
        .execute(transaction => work(repositoriesOn(transaction)));

  return {
    ...repositoriesOn(db),
    /** The work must use the repositories that it is given, never the store's own. */
    transaction: isolated('read committed'),
    /** A transaction whose reads all see one moment. */
    snapshot: isolated('repeatable read'),
    ping: () => sql`SELECT 1`.execute(db),
    close: () => db.destroy(),
  };
}
export type Store = Awaited<ReturnType<typeof openStore>>;
