import { mayBeEntry } from '../../src/services/bills/offer';
import { allRows, BILL, entry, RENT } from '../ledger/support';
import { billsPhone, IN_HOUSEHOLD } from './support';

const DUES = { ...RENT, amountMinor: 120_000, dayOfMonth: 20 };
const LINKED = { ...BILL, dueDate: '2027-03-20', linkedTemplateId: RENT.id };
const TEN_THOUSAND = { amountMinor: 1_000_000 };

test("fault, bill: deleting a linked template's unpaid row skips the month", async () => {
  const phone = await billsPhone();
  await phone.templates.save(DUES);
  await phone.templates.addToMonth('2027-03');
  await phone.reminders.save(LINKED);
  const undo = await phone.transactions.remove((await allRows(phone))[0]);
  expect(await phone.estimate()).toBe(0);
  expect(await phone.due()).toEqual(['2027-04-20 120000']);
  await undo();
  expect(await phone.due()).toEqual(['2027-03-20 120000']);
});

test('fault, bill: "Tümünü ekle" respects a skip, and the card takes it back', async () => {
  const phone = await billsPhone();
  await phone.templates.save(DUES);
  await phone.templates.addToMonth('2027-03');
  await phone.transactions.remove((await allRows(phone))[0]);
  await phone.templates.save({ ...DUES, id: 'other', amountMinor: 90_000 });
  expect(await phone.templates.addToMonth('2027-03')).toBe(1);
  expect(await phone.estimate()).toBe(-90_000);
  await phone.bills.unskip({ templateId: RENT.id }, '2027-03');
  expect(await phone.estimate()).toBe(-210_000);
});

test.each(['2027-03-22', '2027-04-02'])(
  'fault, bill: a paid month stays paid when the date becomes %s',
  async dueDate => {
    const phone = await billsPhone('2027-03-15');
    await phone.reminders.save({ ...BILL, dueDate: '2027-03-15' });
    await phone.reminders.save({
      ...BILL,
      id: 'once',
      dueDate: '2027-03-15',
      repeat: 'none',
      amountMinor: 240_000,
    });
    for (const id of [BILL.id, 'once']) {
      await phone.payNext({}, { reminderId: id });
      await phone.editReminder({ dueDate }, id);
    }
    expect(await phone.estimate()).toBe(-325_000);
    expect(await phone.due()).toEqual([`2027-04-${dueDate.slice(8)} 85000`]);
  }
);

test.each([false, true])('fault, bill: pausing stops the whole bill (added: %s)', async added => {
  const phone = await billsPhone();
  await phone.templates.save(DUES);
  await phone.reminders.save(LINKED);
  if (added) await phone.templates.addToMonth('2027-03');
  await phone.editTemplate({ active: false });
  expect([await phone.estimate(), await phone.due(), await phone.scheduled()]).toEqual([0, [], []]);

  phone.moveTo('2027-06-10');
  await phone.editTemplate({ active: true });
  expect(await phone.due()).toEqual(['2027-06-20 120000']);
});

test("fault, bill: a template's new amount and day reach its unpaid row", async () => {
  const phone = await billsPhone();
  await phone.templates.save({ ...RENT, dayOfMonth: 15 });
  await phone.templates.addToMonth('2027-04');
  await phone.editTemplate({ amountMinor: 1_950_000, dayOfMonth: 5 });
  expect(await allRows(phone)).toMatchObject([{ amountMinor: 1_950_000, date: '2027-04-05' }]);
});

test('fault, bill: linking a paid reminder to an added template leaves one rent', async () => {
  const phone = await billsPhone();
  await phone.reminders.save({ ...BILL, ...TEN_THOUSAND, dueDate: '2027-03-10' });
  await phone.payNext();
  await phone.templates.save({ ...RENT, ...TEN_THOUSAND, dayOfMonth: 10 });
  await phone.templates.addToMonth('2027-03');
  await phone.editReminder({ linkedTemplateId: RENT.id });
  expect(await allRows(phone)).toMatchObject([{ status: 'realised' }]);
  expect(await phone.estimate()).toBe(-1_000_000);
});

test("fault, bill: a new reminder's first payment goes to its template's overdue row", async () => {
  const phone = await billsPhone();
  await phone.templates.save({ ...DUES, dayOfMonth: 1 });
  await phone.templates.addToMonth('2027-03');
  await phone.reminders.save({ ...LINKED, dueDate: '2027-04-01' });
  expect((await phone.reminders.list())[0].next?.date).toBe('2027-03-01');
  await phone.payNext();
  expect(await phone.due()).toEqual(['2027-04-01 120000']);
  expect(await phone.estimate()).toBe(-120_000);
});

test("fault, bill: a personal reminder's payment joins the shared template that it is linked to", async () => {
  const phone = await billsPhone('2027-03-10', IN_HOUSEHOLD);
  await phone.reminders.save({ ...BILL, dueDate: '2027-02-20' });
  await phone.payNext({ date: '2027-02-20' });
  await phone.payNext();
  await phone.templates.save({ ...DUES, scope: 'household' });
  await phone.templates.addToMonth('2027-03');
  await phone.editReminder({ linkedTemplateId: RENT.id });
  expect(await allRows(phone)).toMatchObject([
    { scope: 'personal', billPeriod: '2027-02' },
    { scope: 'household', billPeriod: '2027-03', status: 'realised' },
  ]);
  expect(await phone.reminders.list()).toMatchObject([
    { scope: 'household', dueDate: '2027-04-20' },
  ]);
});

test("fault, bill: a reminder keeps its deleted template's amount, and its paid month under a new one", async () => {
  const phone = await billsPhone();
  await phone.templates.save({ ...DUES, ...TEN_THOUSAND });
  await phone.templates.addToMonth('2027-03');
  await phone.reminders.save({ ...LINKED, ...TEN_THOUSAND });
  await phone.editTemplate({ amountMinor: 1_400_000 });
  await phone.payNext();
  await phone.templates.remove(RENT);
  expect(await phone.due()).toEqual(['2027-04-20 1400000']);

  await phone.templates.save({ ...DUES, id: 'new', amountMinor: 1_600_000 });
  await phone.editReminder({ linkedTemplateId: 'new' });
  expect([await phone.estimate(), await phone.due()]).toEqual([-1_400_000, ['2027-04-20 1600000']]);
  await phone.reminders.remove(BILL);
  expect(await phone.estimate()).toBe(-1_400_000);
});

test("fault, bill: the form's offer leaves out new plans, refunds and other plans' parts", async () => {
  const phone = await billsPhone();
  await phone.reminders.save({ ...BILL, dueDate: '2027-03-15' });
  const purchase = entry({
    categoryId: 'bills',
    date: '2027-03-20',
    status: 'planned',
    amountMinor: 9000,
  });
  await phone.instalments.add(purchase, { count: 3 });
  const awaited = await phone.outlook.awaited('2027-03', 'bills');
  const offered = (typed: object) =>
    awaited
      .filter(item => mayBeEntry(item, { ...entry(), instalments: 1, ...typed }))
      .map(item => item.amountMinor);
  expect(offered({})).toEqual([85_000]);
  expect(offered({ amountMinor: 3000 })).toEqual([85_000, 3000]);
  expect([offered({ instalments: 9 }), offered({ type: 'refund' })]).toEqual([[], []]);
});

test("fault, bill: next month's bill saved as paid is dated today, and keeps its month", async () => {
  const phone = await billsPhone();
  await phone.templates.save(DUES);
  await phone.templates.addToMonth('2027-04');
  const [row] = await allRows(phone);
  await phone.transactions.update(row, { ...row, status: 'realised' });
  expect(await phone.remaining()).toBe(-120_000);
  expect(await phone.estimate('2027-04')).toBe(0);
});

test('fault, bill: a part payment is not set back to unpaid at the cost of its note', async () => {
  const phone = await billsPhone();
  await phone.reminders.save({ ...BILL, dueDate: '2027-03-15' });
  for (const amountMinor of [100, 200]) await phone.payNext({ amountMinor, restOwed: true });
  const [noted, plain] = await allRows(phone);
  await expect(
    phone.transactions.update(noted, { ...noted, note: 'Elden', status: 'planned' })
  ).rejects.toThrow('partHasNote');
  await phone.transactions.update(plain, { ...plain, status: 'planned' });
  expect(await allRows(phone)).toMatchObject([{ id: noted.id, status: 'realised' }]);
});

test('fault, bill: no payment is dated in the future', async () => {
  const phone = await billsPhone();
  await phone.reminders.save({ ...BILL, dueDate: '2027-03-15' });
  await expect(phone.payNext({ date: '2027-03-11' })).rejects.toThrow('futurePayment');
  await phone.payNext();
  const [row] = await allRows(phone);
  await expect(phone.transactions.update(row, { ...row, date: '2027-03-11' })).rejects.toThrow(
    'futurePayment'
  );
  expect(await allRows(phone)).toMatchObject([{ date: '2027-03-10' }]);
});
