import { addCard, addTemplate, enter, lira, phoneFrom, rowOf } from '../cards/support';

const PLANNED = { status: 'planned' } as const;
const BILL = { type: 'expense', categoryId: 'bills', title: 'İnternet' } as const;

async function fourthOfMarch(atHand = 29_800) {
  const phone = await phoneFrom('2027-03-04');
  await addTemplate(phone, 60_000, 15);
  await enter(phone, 9500, '2027-03-05', PLANNED);
  await enter(phone, 2400, '2027-03-10', PLANNED);
  await phone.atHand.set({ amountMinor: lira(atHand) });
  return phone;
}

test.each([
  [6000, 23_900, 2172.72, undefined],
  [18_000, 35_900, 2237.5, '2027-03-11'],
])('with %d of rent on the 12th', async (rent, spendable, daily, tightestDate) => {
  const phone = await fourthOfMarch();
  await addTemplate(phone, rent, 12, { title: 'Kira', categoryId: 'rentalIncome' });
  expect(await phone.payday.outlook()).toMatchObject({
    payday: '2027-03-15',
    spendableMinor: lira(spendable),
    dailyMinor: lira(daily),
    tightestDate,
    shortfall: undefined,
  });
});

test('it names the day that the money runs out, even if income comes later', async () => {
  const phone = await fourthOfMarch(10_000);
  await enter(phone, 6000, '2027-03-12', { ...PLANNED, type: 'income' });
  expect(await phone.payday.outlook()).toMatchObject({
    spendableMinor: lira(4100),
    dailyMinor: 0,
    shortfall: { date: '2027-03-10', amountMinor: lira(1900) },
  });
});

test('overdue payments count, and overdue income does not', async () => {
  const phone = await fourthOfMarch();
  await enter(phone, 900, '2027-02-20', PLANNED);
  await enter(phone, 5000, '2027-03-01', { ...PLANNED, type: 'income' });
  await enter(phone, 700, '2027-03-15', PLANNED);
  await enter(phone, 1000, '2025-06-01', PLANNED);
  const opening = { amountMinor: 0, date: '2027-01-01' };
  await enter(phone, 300, '2025-06-01', { ...PLANNED, cardId: await addCard(phone, { opening }) });
  expect((await phone.payday.outlook())!.spendableMinor).toBe(lira(16_000));
});

test('fault, payday: a salary ticked a day early moves payday to next month', async () => {
  const phone = await phoneFrom('2027-05-14');
  await addTemplate(phone, 64_000, 15);
  await phone.atHand.set({ amountMinor: 0 });
  const before = (await phone.payday.outlook())!;
  expect(before.payday).toBe('2027-05-15');
  await phone.bills.pay(before.pay!);
  const after = (await phone.payday.outlook())!;
  expect(after).toMatchObject({ payday: '2027-06-15', dailyMinor: lira(2000) });
  expect(after.days).toHaveLength(32);
});

test("payday is the largest pay's next date, or else the 1st", async () => {
  const phone = await phoneFrom('2027-03-10');
  const payday = async () => (await phone.payday.outlook())!.payday;
  const pay = { ...PLANNED, type: 'income', categoryId: 'salary' } as const;
  await phone.atHand.set({ amountMinor: 0 });
  await enter(phone, 90_000, '2027-04-20', pay);
  expect(await payday()).toBe('2027-04-01');
  await addTemplate(phone, 20_000, 12, { categoryId: 'pension' });
  expect(await payday()).toBe('2027-03-12');
  await enter(phone, 60_000, '2027-03-15', pay);
  await enter(phone, 70_000, '2027-04-15', pay);
  expect(await payday()).toBe('2027-03-15');
});

test("a card's rows and bills count only through their statement", async () => {
  const phone = await phoneFrom('2027-03-16');
  await addTemplate(phone, 60_000, 15);
  await phone.atHand.set({ amountMinor: lira(30_000) });
  const cardId = await addCard(phone);
  const later = await addCard(phone, { name: 'World', closingDay: 5, dueDay: 15 });
  await enter(phone, 2000, '2027-03-16', { cardId });
  await addTemplate(phone, 700, 18, { ...BILL, cardId });
  await addTemplate(phone, 400, 25, { ...BILL, cardId });
  await phone.instalments.add(rowOf(900, '2027-03-16', { cardId }), { count: 3 });
  await enter(phone, 1250, '2027-03-16', { cardId: later });
  expect(await phone.payday.outlook()).toMatchObject({
    payday: '2027-04-15',
    spendableMinor: lira(30_000 - 2000 - 700 - 300),
    laterDebtMinor: lira(1250),
  });
});

test('it is offered once, when Kalan is below zero and pay is coming', async () => {
  const phone = await phoneFrom('2027-03-04');
  await enter(phone, 9500, '2027-03-03');
  expect(await phone.payday.isOffered()).toBe(false);
  await addTemplate(phone, 60_000, 15);
  expect(await phone.payday.isOffered()).toBe(true);
  await phone.payday.declineOffer();
  expect(await phone.payday.isOffered()).toBe(false);
});

test('usual spending is the median of what three months paid after this day', async () => {
  const phone = await phoneFrom('2027-03-10');
  const usual = async (period = '2027-03') =>
    (await phone.usualSpending.ahead(period, 'all'))?.amountMinor;
  await enter(phone, 999, '2027-03-09');
  expect(await usual()).toBeUndefined();

  await enter(phone, 17_000, '2027-02-11');
  await enter(phone, 500, '2027-02-28', { type: 'refund' });
  await enter(phone, 4000, '2027-02-10');
  await enter(phone, 8000, '2027-02-20', PLANNED);
  await phone.instalments.add(rowOf(6000, '2027-02-12'), { count: 2 });
  await addTemplate(phone, 700, 18, { ...BILL, id: 'net' });
  await phone.bills.pay(
    { id: '', templateId: 'net', billPeriod: '2027-02' },
    { date: '2027-02-18' }
  );
  expect(await usual()).toBe(lira(16_500));

  await enter(phone, 31_000, '2026-12-31');
  expect(await usual()).toBe(lira(23_750));
  await enter(phone, 14_000, '2026-11-15');
  await enter(phone, 90_000, '2026-10-15');
  expect(await usual()).toBe(lira(16_500));
  expect(await usual('2027-04')).toBe(lira(20_500));
  expect(await usual('2027-02')).toBeUndefined();
});
