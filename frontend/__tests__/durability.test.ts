import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { KINDS } from '@evcek/core';
import { nodeDriver } from '@evcek/dev/phone/nodeDriver';
import Sqlite from 'better-sqlite3';
import { selectRaw } from '../src/services/database/records';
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

test('a 1.0 phone database opens whole', async () => {
  const file = join(folder, 'released.db');
  writeFileSync(file, gunzipSync(readFileSync(join(__dirname, 'fixtures/phone-1.0.db.gz'))));
  const phone = await phoneOn(TODAY, { file, user: { householdId: 'household' } });

  expect(await phone.ledger.totals({})).toEqual({
    income: { planned: 0, realised: 23315000 },
    expense: { planned: 1801596, realised: 14228182 },
    count: 81,
  });
  expect(await allRows(phone)).toHaveLength(81);
  expect((await phone.outlook.estimate('2027-01', 'all'))?.totalMinor).toBe(5151919);
  expect((await phone.portfolio.netWorth()).totalMinor).toBe(363426575n);
  expect(await phone.sync.waiting()).toBe(76);
  const lists = [
    phone.categories.list(),
    phone.templates.list('2027-01'),
    phone.reminders.list(),
    phone.budgets.list('2027-01'),
    phone.goals.list(),
    phone.unsent.list(),
  ];
  expect((await Promise.all(lists)).map(list => list.length)).toEqual([27, 8, 4, 4, 3, 1]);

  const rows = await phone.database.read(sql => selectRaw(sql, 'data IS NOT NULL'));
  expect(new Set(rows.map(({ kind }) => kind)).size).toBe(9);
  expect(rows.filter(({ kind, data }) => KINDS[kind].schema.safeParse(data).success)).toHaveLength(
    175
  );
});
