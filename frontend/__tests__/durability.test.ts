import { copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeDriver } from '@evcek/dev/phone/nodeDriver';
import Sqlite from 'better-sqlite3';
import type { SqlDriver } from '../src/services/database/sqlDriver';
import { allRows, entry, phoneOn, TODAY } from './ledger/support';

const folder = mkdtempSync(join(tmpdir(), 'evcek-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('a kill before any statement of a migration or a save leaves all of it or none', async () => {
  const file = join(folder, 'live.db');
  const real = nodeDriver(new Sqlite(file));
  const leftovers: string[] = [];
  /** What a kill at this moment would leave on disk. */
  function keepFiles() {
    const copy = join(folder, `killed-${leftovers.length}.db`);
    for (const ending of ['', '-wal'])
      if (existsSync(file + ending)) copyFileSync(file + ending, copy + ending);
    leftovers.push(copy);
  }
  const driver: SqlDriver = {
    ...real,
    exec: text => (keepFiles(), real.exec(text)),
    query: (text, values) => (keepFiles(), real.query(text, values)),
  };

  const phone = await phoneOn(TODAY, { driver });
  // With next to no cache, SQLite writes pages to disk before their transaction commits.
  await real.exec('PRAGMA cache_size = 2');
  await phone.transactions.add(Array.from({ length: 2500 }, () => entry()));
  keepFiles();

  const outcomes = new Set<string>();
  for (const leftover of leftovers) {
    const reopened = await phoneOn(TODAY, { file: leftover });
    const [totals, rows] = [await reopened.ledger.totals({}), await allRows(reopened)];
    outcomes.add(
      `${rows.length} rows, ${totals.count} counted, ${await reopened.sync.waiting()} queued`
    );
    await reopened.database.close();
  }
  expect([...outcomes]).toEqual([
    '0 rows, 0 counted, 0 queued',
    '2500 rows, 2500 counted, 2500 queued',
  ]);
});

test('a file from a newer version is refused, and left as it is', async () => {
  const file = join(folder, 'newer.db');
  new Sqlite(file).exec('PRAGMA user_version = 999').close();
  await expect(phoneOn(TODAY, { file })).rejects.toThrow('newerDatabase');
  expect(new Sqlite(file).pragma('user_version', { simple: true })).toBe(999);
});
