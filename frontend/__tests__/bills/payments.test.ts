import { expectedOccurrence } from '../../src/services/bills/expected';
import { allRows, BILL, RENT } from '../ledger/support';
import { billsPhone } from './support';

const LET = {
  ...RENT,
  type: 'income',
  categoryId: 'rentalIncome',
  amountMinor: 2_500_000,
} as const;
const WATER = { ...BILL, dueDate: '2027-03-15' };

describe('part payments', () => {
  async function partReceived() {
    const phone = await billsPhone();
    await phone.templates.save(LET);
    await phone.templates.addToMonth('2027-03');
    return { phone, ...(await phone.payNext({ amountMinor: 1_500_000, restOwed: true })) };
  }

  test('raise Kalan, leave the rest expected and do not move the estimate', async () => {
    const { phone, undo } = await partReceived();
    expect([await phone.remaining(), await phone.estimate()]).toEqual([1_500_000, 2_500_000]);
    expect(await phone.outlook.expectedIncome('2027-03', 'all', 3)).toMatchObject([
      { amountMinor: 1_000_000 },
    ]);
    expect((await phone.outlook.estimate('2027-03', 'all'))?.restMinor.income).toBe(1_000_000);
    expect(await phone.templates.addToMonth('2027-03')).toBe(0);
    await undo();
    expect(await allRows(phone)).toMatchObject([{ status: 'planned', amountMinor: 2_500_000 }]);
  });

  test('close the month for good, until one of them is deleted', async () => {
    const { phone, id } = await partReceived();
    await phone.payNext();
    await phone.editTemplate({ amountMinor: 3_000_000 });
    expect([await phone.remaining(), await phone.estimate()]).toEqual([2_500_000, 2_500_000]);

    await phone.transactions.remove((await phone.transactions.find(id))!);
    expect(await phone.next()).toMatchObject({ state: 'partPaid', owedMinor: 1_500_000 });
    await phone.payNext();
    expect(await phone.remaining()).toBe(2_500_000);
  });

  test('can have their rest skipped', async () => {
    const { phone } = await partReceived();
    await phone.bills.skip({ templateId: RENT.id }, ['2027-03']);
    expect(await phone.estimate()).toBe(1_500_000);
  });

  test('can be made by lowering a payment in its form', async () => {
    const phone = await billsPhone();
    await phone.reminders.save(WATER);
    await phone.payNext();
    const [row] = await allRows(phone);
    await phone.transactions.update(row, { ...row, amountMinor: 50_000, partOf: 85_000 });
    expect(await phone.due()).toEqual(['2027-03-15 35000']);
    expect((await phone.payNext()).id).toBe(row.id);
    expect(await phone.remaining()).toBe(-85_000);
  });

  test('are not made of less that is all of it', async () => {
    const phone = await billsPhone();
    await phone.reminders.save(WATER);
    await phone.payNext({ amountMinor: 50_000 });
    expect(await phone.estimate()).toBe(-50_000);
  });
});

test('fault, date: paying early, twice at once, makes one expense and moves the due date', async () => {
  const phone = await billsPhone('2027-03-12');
  await phone.reminders.save(WATER);
  const item = expectedOccurrence((await phone.next())!);
  await Promise.allSettled([phone.bills.pay(item), phone.bills.pay(item)]);
  expect(await allRows(phone)).toMatchObject([
    { amountMinor: 85_000, status: 'realised', date: '2027-03-12' },
  ]);
  expect(await phone.due()).toEqual(['2027-04-15 85000']);
});

test('deleting any payment makes its month due again, even one before the first due date', async () => {
  const phone = await billsPhone();
  await phone.reminders.save({ ...WATER, dueDate: '2027-02-15' });
  await phone.payNext({ date: '2027-02-15' });
  await phone.payNext();
  await phone.editReminder({ dueDate: '2027-06-15' });
  await phone.transactions.remove((await allRows(phone))[0]);
  expect(await phone.due()).toEqual(['2027-02-15 85000', '2027-06-15 85000']);
});

test('long arrears are one line, and one skip covers them', async () => {
  const phone = await billsPhone();
  await phone.reminders.save({ ...WATER, dueDate: '1900-01-15' });
  const [folded, ...rest] = (await phone.outlook.estimate('2027-03', 'all'))!.reminders;
  expect([folded.arrears?.periods.length, rest.length]).toEqual([1526, 1]);
  await phone.bills.skip(folded, folded.arrears!.periods);
  expect(await phone.due()).toEqual(['2027-03-15 85000']);
  expect((await phone.find()).skips).toHaveLength(1);

  await phone.bills.unskip(folded, '2020-05');
  expect(await phone.due()).toEqual(['2020-05-15 85000', '2027-03-15 85000']);
  await phone.bills.skip(folded, ['2020-05']);
  expect(await phone.estimate()).toBe(-85_000);
});

describe('auto-pay', () => {
  const paid = async (phone: Awaited<ReturnType<typeof billsPhone>>) => {
    await phone.autoPay.run();
    return (await allRows(phone)).filter(row => row.status === 'realised').map(row => row.date);
  };

  test('pays each date since it was switched on, however long the app was closed', async () => {
    const phone = await billsPhone();
    await phone.templates.save({ ...RENT, dayOfMonth: 5, autoPayFrom: '2027-03-10' });
    await phone.templates.addToMonth('2027-04');
    await phone.bills.skip({ templateId: RENT.id }, ['2027-05']);
    phone.moveTo('2027-07-04');
    expect(await paid(phone)).toEqual(['2027-04-05', '2027-06-05']);
    expect(await phone.due()).toEqual(['2027-07-05 1500000']);
  });

  test('leaves alone what the user set back to unpaid or deleted', async () => {
    const phone = await billsPhone('2027-04-20');
    await phone.reminders.save({ ...WATER, autoPayFrom: '2027-03-10' });
    expect(await paid(phone)).toHaveLength(2);
    const [march, april] = await allRows(phone);
    await phone.transactions.update(march, { ...march, status: 'planned' });
    await phone.transactions.remove(april);
    expect(await paid(phone)).toEqual([]);
    expect(await phone.due()).toEqual(['2027-03-15 85000', '2027-04-15 85000']);
  });

  test('pays the rest of a part paid early, and nothing for a pause', async () => {
    const phone = await billsPhone();
    await phone.reminders.save({ ...WATER, autoPayFrom: '2027-03-10' });
    await phone.payNext({ amountMinor: 5000, restOwed: true });
    phone.moveTo('2027-03-16');
    await phone.autoPay.run();
    expect(await phone.remaining()).toBe(-85_000);
    await phone.editReminder({ active: false });
    phone.moveTo('2027-06-15');
    expect(await paid(phone)).toHaveLength(2);
    await phone.editReminder({ active: true });
    expect((await paid(phone)).slice(2)).toEqual(['2027-06-15']);
  });
});
