import { addCard, atHandOf, enter, lira, phoneFrom, rowsOf, spent } from '../cards/support';

async function withTenThousand(before?: (phone: Awaited<ReturnType<typeof phoneFrom>>) => unknown) {
  const phone = await phoneFrom('2027-03-10');
  await before?.(phone);
  await phone.atHand.set({ amountMinor: lira(10_000) });
  return phone;
}

test('the amount includes all that was realised when it was typed, even at the same instant', async () => {
  const phone = await withTenThousand(async phone => {
    await enter(phone, 300, '2027-03-10');
    await enter(phone, 200, '2027-03-25');
  });
  expect(await atHandOf(phone)).toBe(10_000);
  await enter(phone, 450, '2027-03-10');
  await enter(phone, 100, '2027-03-10', { type: 'refund' });
  await enter(phone, 700, '2027-03-09');
  expect(await atHandOf(phone)).toBe(9650);
  await phone.transactions.remove((await rowsOf(phone)).find(row => row.amountMinor === 30_000)!);
  expect(await atHandOf(phone)).toBe(9650);
  expect(await phone.atHand.entries()).toHaveLength(2);
});

test('ticking a row that was overdue moves it whatever the date, unless it was paid earlier', async () => {
  const phone = await withTenThousand(async phone => {
    await enter(phone, 800, '2027-03-03', { status: 'planned' });
    await enter(phone, 500, '2027-02-20', { status: 'planned' });
  });
  const [water, power] = await rowsOf(phone);
  expect(await phone.atHand.wasOverdueWhenTyped(water)).toBe(true);
  await phone.bills.pay(water, { date: water.date });
  await phone.bills.pay(power, { date: power.date, realisedAt: power.date });
  expect(await atHandOf(phone)).toBe(9200);
  await phone.atHand.setWhose('ours');
  expect(await atHandOf(phone)).toBe(9200);
});

test('only paying a statement moves it, and its sheet adds up from Devreden', async () => {
  const phone = await withTenThousand();
  const cardId = await addCard(phone);
  await enter(phone, 2000, '2027-03-10', { cardId });
  await enter(phone, 500, '2027-03-10', { cardId, type: 'refund' });
  await enter(phone, 400, '2027-03-10');
  expect(await phone.atHand.sheet()).toMatchObject({
    since: '2027-03-10',
    lines: { broughtForward: lira(10_000), expense: lira(-400), refund: 0 },
  });

  phone.goTo('2027-04-02');
  await phone.statements.pay({ cardId, period: '2027-03' });
  await enter(phone, 3000, '2027-04-01', { type: 'income' });
  await enter(phone, 100, '2027-03-30');
  expect(await phone.atHand.sheet()).toMatchObject({
    since: '2027-04-01',
    lines: { broughtForward: lira(9500), income: lira(3000), expense: 0, cardPayment: lira(-1500) },
    totalMinor: lira(11_000),
  });
});

test('typing it again corrects it, and the difference is entered without moving it twice', async () => {
  const phone = await withTenThousand();
  await phone.atHand.set({ amountMinor: lira(9400), enterDifference: true });
  expect([await atHandOf(phone), await spent(phone)]).toEqual([9400, 600]);
  await phone.atHand.set({ amountMinor: lira(-250) });
  expect([await atHandOf(phone), await spent(phone)]).toEqual([-250, 600]);
  await phone.atHand.set({ amountMinor: 0, enterDifference: true });
  expect((await phone.ledger.totals({})).income.realised).toBe(lira(250));
  expect(await atHandOf(phone)).toBe(0);
});

test('switching it off can be undone, with what moved it since', async () => {
  const phone = await withTenThousand();
  await enter(phone, 400, '2027-03-10');
  const undo = await phone.atHand.remove();
  expect(await phone.atHand.sheet()).toBeNull();
  await enter(phone, 100, '2027-03-10');
  await undo();
  expect(await atHandOf(phone)).toBe(9500);
});
