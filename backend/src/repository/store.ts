import { CamelCasePlugin, type IsolationLevel, Kysely, Migrator } from 'kysely';
import { createAccountRepository } from './accountRepository';
import { createChangeNotices, type ListeningDialect } from './changeNotices';
import { createCounterRepository } from './counterRepository';
import { createCredentialRepository } from './credentialRepository';
import { createDeletionRepository } from './deletionRepository';
import { createHouseholdRepository } from './householdRepository';
import { MIGRATIONS } from './migrations';
import { createOriginRepository } from './originRepository';
import { createOverviewRepository } from './overviewRepository';
import { createPriceIndexRepository } from './priceIndexRepository';
import { createSpaceRepository } from './spaceRepository';
import type { Db, Tables } from './tables';

const repositoriesOn = (db: Db) => ({
  accounts: createAccountRepository(db),
  counters: createCounterRepository(db),
  credentials: createCredentialRepository(db),
  deletions: createDeletionRepository(db),
  households: createHouseholdRepository(db),
  origin: createOriginRepository(db),
  overviews: createOverviewRepository(db),
  priceIndex: createPriceIndexRepository(db),
  spaces: createSpaceRepository(db),
});
export type Repositories = ReturnType<typeof repositoriesOn>;

/** Connects and migrates. Kysely's lock lets several processes start at once. */
export async function openStore(dialect: ListeningDialect) {
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  const db = new Kysely<Tables>({ dialect, plugins });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw new Error('The database could not be opened and migrated.', { cause: error });
  }

  const changes = createChangeNotices();
  const stopListening = await dialect.listen(changes.deliver);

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
    changes,
    close: () => stopListening().then(() => db.destroy()),
  };
}
export type Store = Awaited<ReturnType<typeof openStore>>;
