import { Problem } from '../problem';
import { records } from './migrations/001-records';
import { ledger } from './migrations/002-ledger';
import { unsent } from './migrations/003-unsent';
import { chat } from './migrations/004-chat';
import { merge } from './migrations/005-merge';
import { relations } from './migrations/006-relations';
import { cards } from './migrations/007-cards';
import { imports } from './migrations/008-imports';
import { property } from './migrations/009-property';
import { inTransaction, type SqlDriver } from './sqlDriver';
import { upgradeRows } from './upgradeRows';

/** A released migration never changes. `user_version` counts those that a file has had. */
const MIGRATIONS = [records, ledger, unsent, chat, merge, relations, cards, imports, property];

/** A file that has had no more than these holds its rows in format 1. */
const FORMAT_1_MIGRATIONS = 4;

/**
 * Every commit reaches the disk. A browser has no WAL and keeps its rollback journal; it pays by
 * the file access, so large pages speed up its first sync.
 */
const SETTINGS = `
PRAGMA page_size = 16384;
PRAGMA journal_mode = WAL;
PRAGMA synchronous = FULL;
PRAGMA cache_size = -16000;
PRAGMA temp_store = MEMORY`;

/** Brings a file up to date in one transaction, so a kill half-way leaves it as it was. */
export async function migrate(driver: SqlDriver): Promise<void> {
  await driver.exec(SETTINGS);
  const [row] = await driver.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Problem('newerDatabase');
  if (version === MIGRATIONS.length) return;

  await inTransaction(driver, async () => {
    for (const migration of MIGRATIONS.slice(version)) await driver.exec(migration);
    if (version > 0 && version <= FORMAT_1_MIGRATIONS) await upgradeRows(driver);
    await driver.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
