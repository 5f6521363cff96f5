import type { Phone } from '@evcek/dev/phone/nodePhone';
import { phonesOnAServer, spend } from '../planning/support/phones';
import { entry, phoneOn, TODAY } from './support';

const { household } = phonesOnAServer();

describe('categories', () => {
  const HEATING = {
    id: 'heating',
    name: 'Isınma',
    type: 'expense',
    icon: 'flame',
    archived: false,
  } as const;

  test('a default name follows the language until it is changed', async () => {
    const phone = await phoneOn();
    const named = async (id: string) => (await phone.categories.list()).find(one => one.id === id)!;
    await phone.categories.save({ ...(await named('rent')), icon: 'key' });
    await phone.categories.save({ ...(await named('food')), name: 'Lokanta' });
    await phone.hardware.i18n.changeLanguage('en');
    expect([await named('rent'), await named('food')]).toMatchObject([
      { name: 'Rent', icon: 'key' },
      { name: 'Lokanta' },
    ]);
  });

  test('a name is not taken twice, and one in use is not deleted', async () => {
    const phone = await phoneOn();
    await expect(phone.categories.save({ ...HEATING, name: 'SAĞLIK' })).rejects.toThrow(
      'categoryExists'
    );
    await phone.categories.save(HEATING);
    expect(await phone.categories.standing(HEATING.id)).toMatchObject({ canDelete: true });
    await phone.transactions.add([entry({ categoryId: HEATING.id })]);
    await expect(phone.categories.remove(HEATING.id)).rejects.toThrow('categoryInUse');
  });

  test('one used in both spaces is listed once', async () => {
    const phone = await phoneOn(TODAY, { user: { householdId: 'household' } });
    await phone.categories.save(HEATING);
    await phone.transactions.add([entry({ categoryId: HEATING.id, scope: 'household' })]);
    await phone.categories.save({ ...HEATING, name: 'Yakacak' });
    expect((await phone.categories.list()).filter(one => one.id === HEATING.id)).toMatchObject([
      { name: 'Yakacak' },
    ]);
  });
});

const cat = (id: string, name = 'Kedi') =>
  ({ id, name, type: 'expense', icon: 'paw', archived: false }) as const;
const own = async (phone: Phone) =>
  (await phone.categories.list()).filter(({ icon }) => icon === 'paw');
const sums = async (phone: Phone) =>
  (await phone.ledger.categorySums({})).map(sum => [sum.categoryId, sum.amountMinor]);

test('fault, category: the "Kedi" of two partners is one in the picker, totals, rows and budgets', async () => {
  const { owner, member, syncBoth } = await household();
  await owner.categories.save(cat('a'));
  await member.categories.save(cat('b', 'KEDİ'));
  await spend(owner, 40_000, { categoryId: 'a', scope: 'household' });
  await spend(member, 25_000, { categoryId: 'b', scope: 'household' });
  for (const [phone, categoryId] of [
    [owner, 'a'],
    [member, 'b'],
  ] as const)
    await phone.budgets.save({
      categoryId,
      period: '2027-01',
      limitMinor: 90_000,
      scope: 'household',
    });
  await syncBoth();

  for (const phone of [owner, member]) {
    expect(await own(phone)).toMatchObject([{ id: 'a', ids: ['a', 'b'] }]);
    expect(await sums(phone)).toEqual([['a', 65_000]]);
    expect((await phone.ledger.page({ categoryId: 'b' })).rows).toHaveLength(2);
    expect(await phone.budgets.list('2027-01')).toMatchObject([{ spentMinor: 65_000 }]);
  }

  await member.categories.save(cat('a', 'Tekir'));
  await member.budgets.remove((await member.budgets.list('2027-01'))[0]);
  await member.sync.now();
  await syncBoth();
  expect(await own(owner)).toMatchObject([{ name: 'Tekir', ids: ['a', 'b'] }]);
  expect(await owner.budgets.list('2027-01')).toEqual([]);
});

test("a user's own category that a new default has the name of becomes that default", async () => {
  const phone = await phoneOn();
  await phone.database.write(writer =>
    writer.put('category', { ...cat('mine', 'Tamir ve Bakım'), scope: 'personal' })
  );
  await phone.transactions.add([entry({ categoryId: 'mine' }), entry({ categoryId: 'repairs' })]);
  await phone.hardware.i18n.changeLanguage('en');
  expect(await sums(phone)).toEqual([['repairs', 20_000]]);
});

test('a category merged by hand counts under the other, until that is undone', async () => {
  const phone = await phoneOn();
  await phone.categories.save(cat('pets'));
  await phone.transactions.add([entry({ categoryId: 'pets' }), entry({ categoryId: 'children' })]);
  const children = (await phone.categories.list()).find(({ id }) => id === 'children')!;

  const undo = await phone.categories.merge(children, 'pets');
  expect(await sums(phone)).toEqual([['pets', 20_000]]);
  expect((await phone.ledger.totals({ text: 'kedi' })).count).toBe(2);
  await undo();
  expect(await sums(phone)).toEqual([
    ['children', 10_000],
    ['pets', 10_000],
  ]);
});

test('two phones that merge two categories into each other end with one', async () => {
  const { owner, member, syncBoth } = await household();
  for (const category of [cat('a'), cat('b', 'Köpek')]) {
    await owner.categories.save(category);
    await spend(owner, 100, { categoryId: category.id, scope: 'household' });
  }
  await syncBoth();
  await owner.categories.merge(cat('a'), 'b');
  await member.categories.merge(cat('b', 'Köpek'), 'a');
  await syncBoth();
  expect([await sums(owner), await sums(member)]).toEqual([[['a', 200]], [['a', 200]]]);
});

test("fault, category: the form's grid keeps its places, and a new habit takes only one", async () => {
  const phone = await phoneOn();
  const { expense: first } = await phone.categories.grid();
  await phone.transactions.add(
    ['health', 'health', 'rent', 'car'].map(categoryId => entry({ categoryId }))
  );
  expect((await phone.categories.grid()).expense).toEqual(first);
  await phone.transactions.add(['car', 'car'].map(categoryId => entry({ categoryId })));
  expect((await phone.categories.grid()).expense).toEqual([...first.slice(0, -1), 'car']);
});
