import { liveAtRandom } from './everyLira';
import { householdsOnAServer } from './household';
import {
  addCard,
  addTemplate,
  atHandOf,
  dueOn,
  enter,
  lira,
  rowsOf,
  spent,
  unentered,
} from './support';

const newHousehold = householdsOnAServer();
const SHARED = { scope: 'household' } as const;

async function withSharedCard() {
  const household = await newHousehold();
  const cardId = await addCard(household.owner, SHARED);
  await enter(household.owner, 2750, '2027-03-10', { cardId, ...SHARED });
  await household.syncBoth();
  return { ...household, cardId, key: { cardId, period: '2027-03' } };
}

test('two phones that each type the total and enter a forgotten row end with one unentered row', async () => {
  const { owner, member, syncBoth, cardId, key } = await withSharedCard();
  for (const phone of [owner, member])
    await phone.statements.correct(key, { bankTotalMinor: lira(3400) });
  await enter(owner, 400, '2027-03-12', { cardId, ...SHARED });
  await enter(member, 100, '2027-03-13', { cardId, ...SHARED });
  const seen: Promise<number>[] = [];
  for (const phone of [owner, member]) phone.onChange(() => seen.push(spent(phone)));
  await syncBoth();
  expect(new Set(await Promise.all(seen))).toEqual(new Set([3400]));
  for (const phone of [owner, member]) {
    expect(await unentered(phone)).toEqual([['2027-03-20', 150]]);
    const left = 'SELECT kind FROM records WHERE queued UNION ALL SELECT kind FROM unsent';
    expect(await phone.database.read(sql => sql.query(left))).toEqual([]);
  }
});

test('both marking a statement paid is one payment, and two parts are two', async () => {
  const whole = await withSharedCard();
  for (const phone of [whole.owner, whole.member]) await phone.statements.pay(whole.key);
  await whole.syncBoth();
  expect(await whole.member.statements.accounts()).toMatchObject([{ debtMinor: 0 }]);

  const parts = await withSharedCard();
  for (const phone of [parts.owner, parts.member])
    await phone.statements.pay(parts.key, { amountMinor: lira(1000) });
  await parts.syncBoth();
  expect(await dueOn(parts.owner)).toEqual([['2027-03-30', 750]]);
});

test('a shared row on a personal card is paid on its date for the partner, who never sees the card', async () => {
  const { owner, member, syncBoth } = await newHousehold();
  for (const phone of [owner, member])
    await phone.atHand.set({ amountMinor: lira(10_000), whose: 'ours' });
  await enter(owner, 600, '2027-03-22', { cardId: await addCard(owner), ...SHARED });
  await enter(owner, 50, '2027-03-22', SHARED);
  await syncBoth();
  expect([await atHandOf(owner), await atHandOf(member)]).toEqual([9950, 9350]);
  const held = await member.database.read(sql => sql.query('SELECT data FROM records'));
  expect(JSON.stringify(held)).not.toContain('Bonus');
  await member.atHand.setWhose('mine');
  expect(await atHandOf(member)).toBe(10_000);
});

test("with Benim, the partner's salary is not my payday", async () => {
  const { owner, member, syncBoth } = await newHousehold();
  await addTemplate(owner, 72_000, 1, SHARED);
  await addTemplate(member, 46_000, 15, SHARED);
  await syncBoth();
  await member.atHand.set({ amountMinor: 0, whose: 'mine' });
  expect(await member.payday.outlook()).toMatchObject({ payday: '2027-04-15', spendableMinor: 0 });
  await member.atHand.setWhose('ours');
  expect(await member.payday.outlook()).toMatchObject({ payday: '2027-04-01' });
});

test('sharing a card takes its rows, totals and payments along, and it can be taken back', async () => {
  const { owner, member, syncBoth } = await newHousehold();
  const cardId = await addCard(owner);
  const key = { cardId, period: '2027-03' };
  await enter(owner, 2750, '2027-03-10', { cardId });
  await owner.statements.correct(key, { bankTotalMinor: lira(3400) });
  await owner.statements.pay(key, { amountMinor: lira(3000) });
  async function move(scope: 'personal' | 'household') {
    const { card } = (await owner.cards.use(cardId))!;
    await owner.cards.update(card, { ...card, scope });
    await syncBoth();
  }
  await move('household');
  expect([await spent(member), await dueOn(member)]).toEqual([3400, [['2027-03-30', 400]]]);
  await move('personal');
  expect([await spent(member), await dueOn(member)]).toEqual([2750, []]);
  expect([await spent(owner), await dueOn(owner)]).toEqual([3400, [['2027-03-30', 400]]]);
});

test("a user's second phone gives the same figures", async () => {
  const { owner, member, syncBoth, key, signInAgain } = await withSharedCard();
  await enter(owner, 800, '2027-02-01', { status: 'planned' });
  await owner.atHand.set({ amountMinor: lira(10_000), whose: 'mine' });
  await owner.bills.pay(
    (await rowsOf(owner)).find(row => row.status === 'planned')!,
    { date: '2027-02-01' }
  );
  await member.statements.correct(key, { bankTotalMinor: lira(3400) });
  await owner.statements.pay(key, { amountMinor: lira(3000) });
  await syncBoth();

  const second = await signInAgain(owner);
  await second.sync.now();
  for (const phone of [owner, second])
    expect([await atHandOf(phone), await unentered(phone), await dueOn(phone)]).toEqual([
      6200,
      [['2027-03-20', 650]],
      [['2027-03-30', 400]],
    ]);
});

// Last, since these move the clock on by months.
const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 3) }, (_, index) => index + 1);

test.each(SEEDS)(
  'every lira leaves Eldeki para once and enters expenses once (seed %d)',
  async seed => liveAtRandom(await newHousehold(), seed, 80),
  60_000
);
