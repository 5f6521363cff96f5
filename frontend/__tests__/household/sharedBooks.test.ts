import type { Phone } from '@evcek/dev/phone/nodePhone';
import { selectExpected } from '../../src/services/bills/expected';
import type { SharingChoice } from '../../src/services/household/sharing';
import { recordsOf } from '../export/support';
import { allRows, BILL, entry, RENT, TODAY } from '../ledger/support';
import { couple } from './support';

const from = '2027-01';

const expectedOn = (phone: Phone) =>
  phone.database.read(sql => selectExpected(sql, { today: TODAY, through: '2027-01-31' }));

/** Shares, and gives what the partner then holds, which must be the very rows of the preview. */
async function share({ owner, member }: Record<'owner' | 'member', Phone>, choice: SharingChoice) {
  const { rows: listed } = await owner.sharedBooks.page(choice);
  expect((await owner.sharedBooks.preview(choice)).count).toBe(listed.length);
  const totals = await owner.ledger.totals({});
  await owner.sharedBooks.share(choice);
  for (const phone of [owner, member]) await phone.sync.now();

  expect(await owner.ledger.totals({})).toEqual(totals);
  const rows = await allRows(member);
  expect(rows.map(({ id }) => id).sort()).toEqual(listed.map(({ id }) => id).sort());
  return { rows, everything: JSON.stringify(await recordsOf(member)) };
}

async function withPets() {
  const phones = await couple();
  const pets = { type: 'expense', icon: 'paw', archived: false } as const;
  await phones.owner.categories.save({ ...pets, id: 'cat', name: 'Kedi' });
  await phones.owner.categories.save({ ...pets, id: 'dog', name: 'Köpek' });
  await phones.owner.transactions.add([
    entry({ date: '2026-12-31', categoryId: 'dog' }),
    entry({ date: '2027-01-01', categoryId: 'cat' }),
  ]);
  await phones.owner.sync.now();
  return phones;
}

test('the partner sees the chosen months with their categories, and nothing else', async () => {
  const { rows, everything } = await share(await withPets(), { from });
  expect(rows).toMatchObject([{ categoryId: 'cat' }]);
  expect(everything).toContain('Kedi');
  expect(everything).not.toContain('Köpek');
});

test('fault, sharing: undone before it was sent, nothing reaches the household', async () => {
  const { owner, member } = await withPets();
  await owner.reminders.save(BILL);
  const undo = await owner.sharedBooks.share({ from });
  await undo();
  for (const phone of [owner, member]) await phone.sync.now();
  expect(await recordsOf(member)).toEqual([]);
});

test('it can be undone after it has synced', async () => {
  const { owner, member } = await withPets();
  const before = await allRows(owner);
  const undo = await owner.sharedBooks.share({ from });
  await owner.sync.now();
  await undo();
  for (const phone of [owner, member]) await phone.sync.now();
  expect([await allRows(owner), await allRows(member)]).toEqual([before, []]);
});

test('fault, sharing: each bill is named, and one that is left out stays with its payment', async () => {
  const phones = await couple();
  const { owner } = phones;
  await owner.reminders.save({ ...BILL, id: 'therapy', title: 'Terapi' });
  await owner.bills.pay((await expectedOn(owner))[0]);
  await owner.templates.save(RENT);
  await owner.reminders.save({ ...BILL, title: 'Kira', linkedTemplateId: RENT.id });

  const { bills } = await owner.sharedBooks.preview({ from });
  expect(bills.map(({ bill, on }) => [bill.title, on]).sort()).toEqual([
    ['Kira', true],
    ['Terapi', true],
  ]);
  const { rows, everything } = await share(phones, { from, switched: { therapy: false } });
  expect(rows).toEqual([]);
  expect(everything).not.toMatch(/terapi|therapy/i);
  expect(await expectedOn(phones.member)).toMatchObject([{ title: 'Kira' }]);
});

test('a payment that stays personal is not owed again, and one made ahead goes along', async () => {
  const phones = await couple();
  const { owner, member } = phones;
  await owner.reminders.save({ ...BILL, dueDate: '2026-12-05' });
  for (const date of ['2026-12-05', '2026-12-30'])
    await owner.bills.pay((await expectedOn(owner))[0], { date });

  expect((await share(phones, { from })).rows).toMatchObject([{ billPeriod: '2027-01' }]);
  expect([await expectedOn(owner), await expectedOn(member)]).toEqual([[], []]);
});

test('a plan is shared whole or not at all', async () => {
  const phones = await couple();
  for (const note of ['Buzdolabı', 'Hediye'])
    await phones.owner.instalments.add(entry({ note, date: '2026-12-10' }), { count: 3 });
  const { plans } = await phones.owner.sharedBooks.preview({ from });
  const gift = plans.find(({ plan }) => plan.current.note === 'Hediye')!;

  const { rows } = await share(phones, { from, switched: { [gift.id]: false } });
  expect(rows.map(({ note }) => note)).toEqual(Array(3).fill('Buzdolabı'));
});

test("a card's purchases are shared, but not its name or its unentered spending", async () => {
  const phones = await couple();
  const { owner } = phones;
  const card = {
    id: 'card',
    scope: 'personal',
    name: 'Bonus',
    closingDay: 10,
    dueDay: 20,
  } as const;
  await owner.database.write(writer => writer.put('card', card));
  await owner.transactions.add([entry({ cardId: 'card', date: '2027-01-05' })]);
  await owner.statements.correct({ cardId: 'card', period: from }, { bankTotalMinor: 90_000 });
  expect(await allRows(owner)).toHaveLength(2);

  const { rows, everything } = await share(phones, { from });
  expect(rows).toMatchObject([{ amountMinor: 10_000 }]);
  expect(everything).not.toContain('Bonus');
});

test.each([
  ['stays personal by default', {}, []],
  ['is shared when switched on', { flat: true, lease: true }, ['Moda boya', 'Moda kirası']],
])('what belongs to a private property %s', async (_, switched, words) => {
  const phones = await couple();
  const { owner } = phones;
  await owner.holdings.save({
    id: 'flat',
    assetClass: 'property',
    name: 'Moda daire',
    kind: 'field',
    valuations: [{ date: TODAY, valueMinor: 100 }],
  });
  await owner.reminders.save({ ...BILL, id: 'lease', title: 'Moda kirası', propertyId: 'flat' });
  await owner.transactions.add([entry({ note: 'Moda boya', propertyId: 'flat' }), entry()]);

  const { everything } = await share(phones, { from, switched });
  expect((everything.match(/Moda [^"]+/g) ?? []).sort()).toEqual(words);
});

test("budgets move, but never over the household's own", async () => {
  const phones = await couple();
  const { owner, member } = phones;
  const limit = { scope: 'personal', categoryId: 'food', period: from, limitMinor: 1 } as const;
  await member.budgets.save({ ...limit, scope: 'household', limitMinor: 9 });
  await owner.budgets.save(limit);
  await owner.budgets.save({ ...limit, categoryId: 'car' });
  await owner.budgets.save({ ...limit, categoryId: 'car', period: '2026-12' });
  for (const phone of [member, owner]) await phone.sync.now();

  await share(phones, { from });
  expect(await recordsOf(member)).toMatchObject([
    { id: '2027-01:car' },
    { id: '2027-01:food', data: { limitMinor: 9 } },
  ]);
});
