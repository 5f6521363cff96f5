import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { openStore, type Store } from '@evcek/backend/src/repository/store';
import { lock } from 'proper-lockfile';
import { emptyPglite } from './emptyPglite';
import { pgliteDialect } from './pgliteDialect';

/** A running server renews its lock each second, so one left by a killed process soon lapses. */
const LOCK = {
  realpath: false,
  stale: 5000,
  update: 1000,
  retries: { retries: 28, factor: 1, minTimeout: 250 },
};

/** Made aside and then moved into place, so that a kill on first start leaves no half a database. */
async function createDatabaseAt(folder: string) {
  const draft = `${folder}.new`;
  await rm(draft, { recursive: true, force: true });
  await (await PGlite.create(draft)).close();
  await rename(draft, folder);
}

/** PGlite under `dataDir`, or in memory. Two processes on one folder would corrupt it. */
export async function openLocalStore(dataDir?: string): Promise<Store> {
  if (!dataDir) return openStore(pgliteDialect(await emptyPglite()));

  const folder = join(dataDir, 'database');
  await mkdir(dataDir, { recursive: true });
  const unlock = await lock(folder, LOCK).catch((cause: unknown) => {
    throw new Error(`Another Evcek server is using ${dataDir}. Stop it first.`, { cause });
  });
  try {
    if (!existsSync(folder)) await createDatabaseAt(folder);
    const pglite = await PGlite.create(folder);
    // PGlite has no autovacuum.
    await pglite.exec('VACUUM');
    const store = await openStore(pgliteDialect(pglite));
    return { ...store, close: () => store.close().then(() => unlock()) };
  } catch (error) {
    await unlock();
    throw error;
  }
}
