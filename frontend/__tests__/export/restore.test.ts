import { FORMAT, KIND_NAMES, remainingOf } from '@evcek/core';
import { nodeDriver } from '@evcek/dev/phone/nodeDriver';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import Sqlite from 'better-sqlite3';
import { selectExpected } from '../../src/services/bills/expected';
import { selectLive } from '../../src/services/database/records';
import { allRows, BILL, entry, phoneOn, RENT, TODAY } from '../ledger/support';
import { backupOf, KEPT_BACKUP, opened, previewOf, recordsOf, restore, withRows } from './support';

const IN_HOUSEHOLD = { user: { householdId: 'home' } };
const manyEntries = Array.from({ length: 2500 }, (_, index) => entry({ note: `not ${index}` }));
const amountsOn = async (phone: Phone) => (await allRows(phone)).map(row => row.amountMinor);

test('the backup kept from 1.0 restores whole, and twice is the same as once', async () => {
  const phone = await phoneOn();
  expect((await previewOf(phone, KEPT_BACKUP)).missing.counts).toMatchObject({ transaction: 6 });
  expect(await recordsOf(phone)).toEqual([]);

  expect(await restore(phone, KEPT_BACKUP)).toMatchObject({ added: 21 });
  const records = await recordsOf(phone);
  for (const { kind, id, updatedAt, data } of JSON.parse(KEPT_BACKUP).rows) {
    const expected = { kind, stamp: Date.parse(updatedAt), data, queued: true };
    expect(records.find(record => record.id === id)).toMatchObject(expected);
  }
  const january = await phone.ledger.totals({ from: '2027-01', to: '2027-01' });
  expect(remainingOf(january)).toBe(6_776_544);
  expect((await allRows(phone)).find(row => row.templateId)?.billPeriod).toBe('2027-01');

  expect(await restore(phone, KEPT_BACKUP, true)).toMatchObject({ added: 0 });
  expect(await recordsOf(phone)).toEqual(records);
});

test('a backup carries every kind under its format number, and into another account', async () => {
  const source = await phoneOn(undefined, { user: { id: 'first-user' } });
  await restore(source, KEPT_BACKUP);
  await source.database.write(async writer => {
    const own = { scope: 'personal' } as const;
    await writer.put('card', { ...own, id: 'card', name: 'Bonus', closingDay: 10, dueDay: 20 });
    await writer.put('importLine', { ...own, id: 'l', key: 'k', source: 'account', rowId: 'r' });
  });
  const statement = { cardId: 'card', period: '2027-01' };
  await source.statements.correct(statement, { bankTotalMinor: 90_000 });
  await source.statements.pay(statement);
  await source.atHand.set({ amountMinor: 500 });
  await source.reminders.save(BILL);
  await source.bills.skip({ reminderId: BILL.id }, ['2027-01']);

  const text = await backupOf(source);
  expect(JSON.parse(text).version).toBe(FORMAT);
  const target = await phoneOn(undefined, { user: { id: 'second-user' } });
  await restore(target, text);

  const contentOf = async (phone: Phone) =>
    (await recordsOf(phone)).flatMap(({ kind, id, data }) => (data ? { kind, id, data } : []));
  const restored = await contentOf(target);
  expect(new Set(restored.map(({ kind }) => kind))).toEqual(new Set(KIND_NAMES));
  expect(restored).toEqual(
    JSON.parse(JSON.stringify(await contentOf(source)).replaceAll('first-user', 'second-user'))
  );
});

test('a backup holds the live personal rows, and gives them back in their order', async () => {
  const [source, target] = [await phoneOn(undefined, IN_HOUSEHOLD), await phoneOn()];
  expect(await restore(target, await backupOf(source))).toMatchObject({ added: 0 });
  await source.transactions.add([...manyEntries, entry({ scope: 'household' })]);
  await source.transactions.remove((await allRows(source))[0]);

  const progress = jest.fn();
  await target.backups.restore(await opened(target, await backupOf(source)), {}, progress);
  expect(await allRows(target)).toEqual((await allRows(source)).slice(0, -1));
  expect(progress.mock.calls.flat()).toEqual([1000 / 2499, 2000 / 2499, 1]);
});

test('a disk that fills half-way leaves nothing behind', async () => {
  const source = await phoneOn();
  await source.transactions.add(manyEntries);
  const file = new Sqlite(':memory:');
  const phone = await phoneOn(undefined, { driver: nodeDriver(file) });
  const backup = await opened(phone, await backupOf(source));
  file.pragma(`max_page_count = ${Number(file.pragma('page_count', { simple: true })) + 40}`);

  const progress = jest.fn();
  await expect(phone.backups.restore(backup, {}, progress)).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  expect(progress).toHaveBeenCalled();
  expect(await recordsOf(phone)).toEqual([]);
});

test('keeps an edit, and brings a deleted row back by name and only when asked', async () => {
  const phone = await phoneOn();
  const notes = async () => (await allRows(phone)).map(row => row.note);
  await phone.transactions.add([entry({ note: 'Eski' }), entry({ note: 'Silinen' })]);
  const backup = await backupOf(phone);
  const [edited, deleted] = await allRows(phone);
  await phone.transactions.update(edited, entry({ note: 'Yeni' }));
  await phone.transactions.remove(deleted);

  expect(await previewOf(phone, backup)).toMatchObject({
    missing: { named: [] },
    present: { counts: { transaction: 1 } },
    deleted: { counts: { transaction: 1 }, named: [{ data: { note: 'Silinen' } }] },
  });
  await restore(phone, backup);
  expect(await notes()).toEqual(['Yeni']);
  await restore(phone, backup, true);
  expect(await notes()).toEqual(['Yeni', 'Silinen']);
});

describe('fault, restore: a deleted row does not return beside what took its place', () => {
  const salary = { type: 'income', categoryId: 'salary', amountMinor: 5_000_000 } as const;

  test.each(['2.0', '1.0'])('a salary that %s turned into a template', async version => {
    const phone = await phoneOn();
    const advance = entry({ ...salary, amountMinor: 700_000, date: '2027-01-20' });
    await phone.transactions.add([entry(salary), advance]);
    const backup = await backupOf(phone);
    const [row, other] = await allRows(phone);
    await phone.transactions.remove(other);

    await phone.templates.save({ ...RENT, ...salary }, version === '2.0' ? row : undefined);
    if (version === '1.0')
      await phone.database.write(async writer => {
        const link = { id: 'template:rent:2027-01', templateId: 'rent', billPeriod: '2027-01' };
        await writer.put('transaction', { ...row, ...link });
        await writer.remove('transaction', row);
      });
    const corrected = entry({ ...salary, amountMinor: 5_050_000 });
    await phone.transactions.update((await allRows(phone))[0], corrected);

    await restore(phone, backup, true);
    expect(await amountsOn(phone)).toEqual([5_050_000, 700_000]);
  });

  test("a bill's payment that was deleted and made again", async () => {
    const phone = await phoneOn();
    await phone.transactions.add([entry()]);
    await phone.templates.save(RENT, (await allRows(phone))[0]);
    const backup = await backupOf(phone);
    await phone.transactions.remove((await allRows(phone))[0]);
    const [due] = await phone.database.read(sql =>
      selectExpected(sql, { today: TODAY, through: '2027-01-31' })
    );
    await phone.bills.pay(due);

    await restore(phone, backup, true);
    expect(await amountsOn(phone)).toEqual([RENT.amountMinor]);
  });

  test('the last parts of a plan that was shortened', async () => {
    const phone = await phoneOn();
    await phone.instalments.add(entry({ amountMinor: 120_000 }), { count: 4 });
    const backup = await backupOf(phone);
    const [plan] = await phone.instalments.list();
    await phone.instalments.correct(plan, { totalMinor: 120_000, count: 2 });

    await restore(phone, backup, true);
    expect(await amountsOn(phone)).toEqual([30_000, 90_000]);
  });
});

test('fault, restore: a category made again in a new account is one with the restored', async () => {
  const [source, target] = [await phoneOn(), await phoneOn()];
  for (const [phone, id, amountMinor] of [
    [source, 'old', 40_000],
    [target, 'new', 25_000],
  ] as const) {
    await phone.categories.save({
      id,
      name: 'Kedi',
      type: 'expense',
      icon: 'paw',
      archived: false,
    });
    await phone.transactions.add([entry({ categoryId: id, amountMinor })]);
  }
  await restore(target, await backupOf(source));

  const cats = (await target.categories.list()).filter(({ name }) => name === 'Kedi');
  expect(cats).toHaveLength(1);
  expect(await target.ledger.categorySums({})).toMatchObject([
    { categoryId: cats[0].id, amountMinor: 65_000 },
  ]);
});

test('rows that the phone never had go the way of their goal or category', async () => {
  const phone = await phoneOn(undefined, IN_HOUSEHOLD);
  await restore(
    phone,
    withRows(KEPT_BACKUP, rows => rows.filter(({ kind }) => ['goal', 'category'].includes(kind)))
  );
  await phone.categories.remove(JSON.parse(KEPT_BACKUP).rows[0].id);
  await phone.database.write(async writer => {
    const [goal] = await selectLive(writer, 'goal');
    await writer.patch('goal', goal, { scope: 'household' });
  });

  const childrenFirst = withRows(KEPT_BACKUP, rows => rows.toReversed());
  expect(await previewOf(phone, childrenFirst)).toMatchObject({
    shared: { counts: { goal: 1, contribution: 2 } },
    deleted: { counts: { category: 1, budget: 1, transaction: 1 } },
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

  const result = await restore(phone, await backupOf(source));
  expect(result).toEqual({ added: 7, pausedTemplates: paused });
  const templates = await phone.templates.list('2027-01');
  expect(templates.filter(({ active }) => active)).toHaveLength(8 - paused);
});
