import { backupOf, restore } from '../export/support';
import {
  addCard,
  atHandOf,
  dueOn,
  enter,
  lira,
  phoneFrom,
  rowOf,
  rowsOf,
  spent,
  unentered,
} from './support';

async function march() {
  const phone = await phoneFrom('2027-03-10');
  const cardId = await addCard(phone);
  await enter(phone, 2000, '2027-03-10', { cardId });
  await enter(phone, 750, '2027-03-10', { cardId });
  const statement = async (period: string) =>
    (await phone.statements.find({ cardId, period }))!.statement;
  return { phone, cardId, key: { cardId, period: '2027-03' }, statement };
}

test("the worked month: purchases, the bank's total, a forgotten row and a part payment", async () => {
  const { phone, cardId, key, statement } = await march();
  expect(await spent(phone, '2027-03')).toBe(2750);
  expect(await dueOn(phone)).toEqual([['2027-03-30', 2750]]);

  phone.goTo('2027-03-22');
  await phone.statements.correct(key, { bankTotalMinor: lira(3400) });
  expect(await spent(phone, '2027-03')).toBe(3400);
  expect(await dueOn(phone)).toEqual([['2027-03-30', 3400]]);
  expect((await rowsOf(phone))[0]).toMatchObject({ note: 'Girilmemiş kart harcaması', cardId });

  await enter(phone, 400, '2027-03-12', { cardId });
  expect(await spent(phone, '2027-03')).toBe(3400);
  expect(await unentered(phone)).toEqual([['2027-03-20', 250]]);

  await phone.statements.pay(key, { amountMinor: lira(3000) });
  expect(await spent(phone, '2027-03')).toBe(3400);
  expect(await statement('2027-03')).toMatchObject({ state: 'partPaid', owedMinor: lira(400) });
  expect(await statement('2027-04')).toMatchObject({ carriedMinor: lira(400) });
  expect(await dueOn(phone)).toEqual([['2027-03-30', 400]]);
  phone.goTo('2027-03-31');
  expect(await dueOn(phone)).toEqual([['2027-04-30', 400]]);
});

test('fault, card: a statement paid in April does not count its purchases again', async () => {
  const { phone, key } = await march();
  phone.goTo('2027-04-02');
  const estimate = async () => (await phone.outlook.estimate('2027-04', 'all'))!.totalMinor;
  expect(await estimate()).toBe(0);
  const undo = await phone.statements.pay(key);
  expect(await spent(phone, '2027-03', '2027-04')).toBe(2750);
  expect(await estimate()).toBe(0);
  expect(await phone.statements.accounts()).toMatchObject([{ debtMinor: 0, due: [] }]);
  await undo();
  expect(await dueOn(phone)).toEqual([['2027-03-30', 2750]]);
});

test('a statement notifies until it is paid', async () => {
  const { phone, key } = await march();
  const schedule = jest.spyOn(phone.hardware.ports.notifier, 'schedule');
  const cancel = jest.spyOn(phone.hardware.ports.notifier, 'cancel');
  await phone.notices.askPermission();
  const notices = schedule.mock.calls.map(([notice]) => notice);
  expect(notices[0]).toMatchObject({ title: 'Bonus', at: new Date('2027-03-28T09:00') });
  phone.goTo('2027-03-25');
  await phone.statements.pay(key);
  await phone.notices.reschedule();
  expect(cancel.mock.calls).toEqual(notices.map(({ id }) => [id]));
});

test('the unentered row follows deletes, undo, refunds and a cleared total', async () => {
  const { phone, cardId, key } = await march();
  phone.goTo('2027-03-22');
  await phone.statements.correct(key, { bankTotalMinor: lira(3400) });
  const undo = await phone.transactions.remove(
    (await rowsOf(phone)).find(row => row.amountMinor === lira(750))!
  );
  expect(await unentered(phone)).toEqual([['2027-03-20', 1400]]);
  await undo();
  expect(await unentered(phone)).toEqual([['2027-03-20', 650]]);
  await enter(phone, 100, '2027-03-15', { cardId, type: 'refund' });
  expect(await unentered(phone)).toEqual([['2027-03-20', 750]]);
  expect(await spent(phone)).toBe(3400);
  await phone.statements.correct(key, { bankTotalMinor: undefined });
  expect(await unentered(phone)).toEqual([]);
});

test('a total below ours makes no row, shows the difference, and is what is owed', async () => {
  const { phone, key, statement } = await march();
  phone.goTo('2027-03-22');
  await phone.statements.correct(key, { bankTotalMinor: lira(2500) });
  expect(await spent(phone)).toBe(2750);
  expect(await statement('2027-03')).toMatchObject({ differenceMinor: lira(-250) });
  await phone.statements.pay(key);
  expect(await phone.statements.accounts()).toMatchObject([{ debtMinor: 0 }]);
});

test("carried debt is no spending, and a payment marked late corrects the next month's", async () => {
  const { phone, cardId, key } = await march();
  phone.goTo('2027-04-22');
  await phone.statements.correct({ cardId, period: '2027-04' }, { bankTotalMinor: lira(5000) });
  expect(await unentered(phone)).toEqual([['2027-04-20', 2250]]);
  await phone.statements.pay(key, { date: '2027-03-30' });
  expect(await unentered(phone)).toEqual([['2027-04-20', 5000]]);
  expect(await dueOn(phone)).toEqual([['2027-04-30', 5000]]);
});

test('someone who types only totals is asked for the next one once it closes', async () => {
  const { phone, key } = await march();
  phone.goTo('2027-03-22');
  await phone.statements.correct(key, { bankTotalMinor: lira(3400) });
  await phone.statements.pay(key);
  expect(await dueOn(phone)).toEqual([]);
  phone.goTo('2027-04-21');
  expect(await dueOn(phone)).toEqual([['2027-04-30', null]]);
});

test('an opening debt stands for the rows before it, and is no expense', async () => {
  const phone = await phoneFrom('2027-03-22');
  const cardId = await addCard(phone, { opening: { amountMinor: lira(5000), date: '2027-03-10' } });
  await enter(phone, 900, '2027-03-09', { cardId });
  await enter(phone, 300, '2027-03-10', { cardId });
  expect(await dueOn(phone)).toEqual([['2027-03-30', 5300]]);
  await phone.statements.correct({ cardId, period: '2027-03' }, { bankTotalMinor: lira(5500) });
  expect(await spent(phone)).toBe(900 + 300 + 200);
});

test('an overpayment is carried as credit, and a payment before closing lowers the total', async () => {
  const { phone, cardId, key, statement } = await march();
  await phone.statements.pay(key, { amountMinor: lira(1000) });
  phone.goTo('2027-03-22');
  await phone.statements.correct(key, { bankTotalMinor: lira(1750) });
  expect(await statement('2027-03')).toMatchObject({ differenceMinor: 0, dueMinor: lira(1750) });
  await phone.statements.pay(key, { amountMinor: lira(2000) });
  await enter(phone, 600, '2027-03-21', { cardId });
  expect(await dueOn(phone)).toEqual([['2027-04-30', 350]]);
});

test('future statements hold the instalments, which are not debt yet', async () => {
  const phone = await phoneFrom('2027-03-25');
  const cardId = await addCard(phone);
  await phone.instalments.add(rowOf(900, '2027-03-25', { cardId }), { count: 3 });
  const [account] = await phone.statements.accounts();
  expect(account).toMatchObject({ billedMinor: 0, unbilledMinor: lira(300) });
  expect(account.due.map(({ date, amountMinor }) => [date, amountMinor])).toEqual([
    ['2027-04-30', lira(300)],
    ['2027-05-30', lira(300)],
    ['2027-06-30', lira(300)],
  ]);
});

test('a corrected closing date moves rows and the unentered row between statements', async () => {
  const { phone, cardId, key } = await march();
  phone.goTo('2027-03-25');
  await enter(phone, 500, '2027-03-21', { cardId });
  await phone.statements.correct(key, { bankTotalMinor: lira(3400) });
  await phone.statements.correct(key, { closingDate: '2027-03-22', dueDate: '2027-04-01' });
  expect(await unentered(phone)).toEqual([['2027-03-22', 150]]);
  expect(await dueOn(phone)).toEqual([['2027-04-01', 3400]]);
});

test('a new closing day leaves billed statements as they were', async () => {
  const { phone, cardId, key } = await march();
  phone.goTo('2027-03-25');
  await phone.statements.correct(key, { bankTotalMinor: lira(3400) });
  await enter(phone, 500, '2027-03-24', { cardId });
  const { card } = (await phone.cards.use(cardId))!;
  await phone.cards.update(card, { ...card, closingDay: 5, dueDay: 15 });
  expect(await unentered(phone)).toEqual([['2027-03-20', 650]]);
  expect(await dueOn(phone)).toEqual([
    ['2027-03-30', 3400],
    ['2027-04-15', 500],
  ]);
});

test('deleting a card keeps its rows, and undo brings everything back', async () => {
  const { phone, cardId, key } = await march();
  phone.goTo('2027-03-25');
  await phone.statements.correct(key, { bankTotalMinor: lira(3400) });
  await phone.statements.pay(key, { amountMinor: lira(3000) });
  const undo = await phone.cards.remove(cardId);
  expect((await rowsOf(phone)).map(row => row.cardId)).toEqual([undefined, undefined]);
  await undo();
  expect(await spent(phone)).toBe(3400);
  expect(await dueOn(phone)).toEqual([['2027-03-30', 400]]);
});

test('a backup restored into another account gives the same debt and money at hand', async () => {
  const { phone, key } = await march();
  await phone.atHand.set({ amountMinor: lira(10_000) });
  phone.goTo('2027-03-25');
  await phone.statements.correct(key, { bankTotalMinor: lira(3400) });
  await phone.statements.pay(key, { amountMinor: lira(3000) });
  const other = await phoneFrom('2027-03-26', { user: { id: 'another-user' } });
  await restore(other, await backupOf(phone));
  expect([await spent(other), await atHandOf(other)]).toEqual([3400, 7000]);
  expect(await dueOn(other)).toEqual([['2027-03-30', 400]]);
});

test('a statement reminder becomes a card that owes the same, and leaves the estimate', async () => {
  const phone = await phoneFrom('2027-03-25');
  await phone.reminders.save({
    id: 'old',
    scope: 'personal',
    title: 'Kredi kartı',
    amountMinor: lira(8000),
    dueDate: '2027-03-30',
    repeat: 'monthly',
    leadDays: 3,
  });
  expect(await phone.cards.statementReminders()).toMatchObject([{ id: 'old' }]);
  const draft = (await phone.cards.draftFrom('old'))!;
  expect(draft).toMatchObject({ name: 'Kredi kartı', closingDay: 20, dueDay: 30, leadDays: 3 });
  await phone.cards.add(draft, 'old');
  expect(await phone.reminders.list()).toEqual([]);
  expect(await dueOn(phone)).toEqual([['2027-03-30', 8000]]);
  expect((await phone.outlook.estimate('2027-03', 'all'))!.totalMinor).toBe(0);
});
