import { KIND_NAMES, remainingOf } from '@evcek/core';
import { nodeDriver } from '@evcek/dev/phone/nodeDriver';
import Sqlite from 'better-sqlite3';
import { selectLive } from '../../src/services/database/records';
import { allRows, entry, phoneOn, RENT } from '../ledger/support';
import { backupOf, KEPT_BACKUP, opened, recordsOf } from './support';

const IN_HOUSEHOLD = { user: { householdId: 'home' } };
const manyEntries = Array.from({ length: 2500 }, (_, index) => entry({ note: `not ${index}` }));

test('the backup kept from 1.0 restores every kind, and twice is the same as once', async () => {
  const phone = await phoneOn();
  const backup = await opened(KEPT_BACKUP);
  expect(Object.keys((await phone.backups.preview(backup)).missing)).toEqual(KIND_NAMES);
  expect(await recordsOf(phone)).toEqual([]);

  expect(await phone.backups.restore(backup)).toMatchObject({ added: 21 });
  const records = await recordsOf(phone);
  for (const { kind, id, updatedAt, data } of JSON.parse(KEPT_BACKUP).rows) {
    const stamp = Date.parse(updatedAt);
    expect(records.find(record => record.id === id)).toMatchObject({
      kind,
      stamp,
      data,
      queued: true,
    });
  }
  expect(remainingOf(await phone.ledger.totals({ from: '2027-01', to: '2027-01' }))).toBe(
    6_776_544
  );

  expect(await phone.backups.restore(backup, { withDeleted: true })).toMatchObject({ added: 0 });
  expect(await recordsOf(phone)).toEqual(records);
});

test('a backup holds the live personal rows, and gives them back in their order', async () => {
  const [source, target] = [await phoneOn(undefined, IN_HOUSEHOLD), await phoneOn()];
  expect((await backupOf(source)).rows).toEqual([]);
  await source.transactions.add([...manyEntries, entry({ scope: 'household' })]);
  await source.transactions.remove((await allRows(source))[0]);

  const progress = jest.fn();
  await target.backups.restore(await backupOf(source), {}, progress);
  expect(await allRows(target)).toEqual((await allRows(source)).slice(0, -1));
  expect(progress.mock.calls.flat()).toEqual([1000 / 2499, 2000 / 2499, 1]);
});

test('a disk that fills half-way leaves nothing behind', async () => {
  const source = await phoneOn();
  await source.transactions.add(manyEntries);
  const file = new Sqlite(':memory:');
  const phone = await phoneOn(undefined, { driver: nodeDriver(file) });
  file.pragma('max_page_count = 53');

  const progress = jest.fn();
  await expect(phone.backups.restore(await backupOf(source), {}, progress)).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  expect(progress).toHaveBeenCalled();
  expect(await recordsOf(phone)).toEqual([]);
});

test('keeps an edit, and brings a deleted row back only when asked', async () => {
  const phone = await phoneOn();
  const notes = async () => (await allRows(phone)).map(row => row.note);
  await phone.transactions.add([entry({ note: 'Eski' }), entry({ note: 'Silinen' })]);
  const backup = await backupOf(phone);
  const [edited, deleted] = await allRows(phone);
  await phone.transactions.update(edited, entry({ note: 'Yeni' }));
  await phone.transactions.remove(deleted);

  expect(await phone.backups.preview(backup)).toEqual({
    missing: {},
    present: { transaction: 1 },
    shared: {},
    deleted: { transaction: 1 },
  });
  await phone.backups.restore(backup);
  expect(await notes()).toEqual(['Yeni']);
  await phone.backups.restore(backup, { withDeleted: true });
  expect(await notes()).toEqual(['Yeni', 'Silinen']);
});

test('a transaction that became a template does not come back beside itself', async () => {
  const phone = await phoneOn();
  await phone.transactions.add([entry()]);
  const backup = await backupOf(phone);
  await phone.templates.save(RENT, (await allRows(phone))[0]);
  await phone.backups.restore(backup, { withDeleted: true });
  expect(await allRows(phone)).toHaveLength(1);
});

test('rows that the phone never had go the way of their goal or category', async () => {
  const phone = await phoneOn(undefined, IN_HOUSEHOLD);
  const backup = await opened(KEPT_BACKUP);
  const parents = backup.rows.filter(({ kind }) => kind === 'goal' || kind === 'category');
  await phone.backups.restore({ ...backup, rows: parents });
  await phone.categories.remove(parents[0].id);
  await phone.database.write(async writer => {
    const [goal] = await selectLive(writer, 'goal');
    await writer.put('goal', { ...goal, scope: 'household' });
  });

  expect(await phone.backups.preview({ ...backup, rows: backup.rows.toReversed() })).toMatchObject({
    shared: { goal: 1, contribution: 2 },
    deleted: { category: 1, budget: 1, transaction: 1 },
  });
});

test.each([
  ['a free', false, 3],
  ['a premium', true, 0],
])('on %s plan, only the templates above the limit are paused', async (_, isPremium, paused) => {
  const source = await phoneOn(undefined, { user: { isPremium: true } });
  for (const id of 'abcdefg') await source.templates.save({ ...RENT, id });
  const phone = await phoneOn(undefined, { user: { isPremium } });
  await phone.templates.save(RENT);

  expect(await phone.backups.restore(await backupOf(source))).toEqual({
    added: 7,
    pausedTemplates: paused,
  });
  expect((await phone.templates.list('2027-01')).filter(({ active }) => active)).toHaveLength(
    8 - paused
  );
});
