import { expectedOccurrence } from '../../src/services/bills/expected';
import { entryAsPayment } from '../../src/services/bills/offer';
import { allRows, BILL, entry, phoneOn, RENT, TODAY } from '../ledger/support';
import { billsPhone } from './support';

test('the estimate counts what is overdue, and lists what it leaves out', async () => {
  const phone = await phoneOn();
  const planned = { status: 'planned' } as const;
  await phone.transactions.add([
    entry({ type: 'income', amountMinor: 9_000_000 }),
    entry({ ...planned, type: 'income', amountMinor: 400_000, date: '2027-01-02' }),
    entry({ ...planned, type: 'income', amountMinor: 77, date: '2026-12-30' }),
    entry({ ...planned, amountMinor: 3000, date: '2027-01-31' }),
    entry({ ...planned, amountMinor: 200, date: '2026-11-01' }),
    entry({ ...planned, amountMinor: 10, date: '2027-02-01' }),
  ]);
  await phone.templates.save(RENT);
  await phone.templates.save({ ...RENT, id: 'paused', active: false });
  await phone.reminders.save({ ...BILL, dueDate: '2026-12-20' });
  await phone.reminders.save({ ...BILL, id: 'open', amountMinor: null });

  expect(await phone.outlook.estimate('2027-01', 'all')).toMatchObject({
    lines: {
      remaining: 9_000_000,
      expectedIncome: 400_000,
      plannedExpenses: -3000,
      overdueExpenses: -200,
      reminders: -170_000,
      templates: -1_500_000,
    },
    totalMinor: 7_726_800,
    uncounted: { overdueIncomeMinor: 77, reminders: [{ reminderId: 'open' }] },
  });
  expect((await phone.outlook.estimate('2027-02', 'all'))?.totalMinor).toBe(-1_585_010);
  expect(await phone.outlook.estimate('2026-12', 'all')).toBeNull();
  expect((await phone.outlook.duePayments('2027-01', 'all', 3)).map(due => due.date)).toEqual([
    '2026-11-01',
    '2026-12-20',
    '2027-01-20',
  ]);
});

test('a reminder and its template are one payment at every step', async () => {
  const phone = await phoneOn();
  await phone.templates.save(RENT);
  await phone.reminders.save({ ...BILL, linkedTemplateId: RENT.id });
  async function expectOnce(nextDue: string) {
    expect((await phone.outlook.estimate('2027-01', 'all'))?.totalMinor).toBe(-RENT.amountMinor);
    expect((await phone.outlook.duePayments('2027-01', 'all', 9)).map(due => due.date)).toEqual([
      nextDue,
    ]);
    expect((await phone.reminders.list())[0].next?.date).toBe(nextDue);
  }

  await expectOnce('2027-01-31');
  expect(await phone.outlook.waitingTemplates('2027-01', 'all')).toEqual([RENT.id]);
  await phone.templates.addToMonth('2027-01');
  expect(await phone.outlook.waitingTemplates('2027-01', 'all')).toEqual([]);
  await expectOnce('2027-01-31');

  const { undo: untick } = await phone.bills.pay((await allRows(phone))[0]);
  await expectOnce('2027-02-28');
  await untick();

  const [{ next }] = await phone.reminders.list();
  const { undo: unpay } = await phone.bills.pay(expectedOccurrence(next!));
  await expectOnce('2027-02-28');
  expect(await allRows(phone)).toMatchObject([{ status: 'realised' }]);
  await unpay();
  await expectOnce('2027-01-31');
  expect(await allRows(phone)).toMatchObject([{ status: 'planned' }]);
});

test('a personal entry that pays a shared bill keeps its note to itself', async () => {
  const phone = await phoneOn(TODAY, { user: { householdId: 'household' } });
  await phone.reminders.save({ ...BILL, scope: 'household' });
  const [awaited] = await phone.outlook.awaited('2027-01', 'bills');
  await phone.bills.pay(awaited, entryAsPayment(entry({ note: 'Özel' }), awaited));
  expect(await allRows(phone)).toMatchObject([{ scope: 'household', note: 'Su' }]);
  expect(await phone.outlook.awaited('2027-01', 'bills')).toEqual([]);
});

test("the form's offer starts with a bill's oldest unpaid month", async () => {
  const phone = await phoneOn();
  await phone.reminders.save({ ...BILL, dueDate: '2026-10-31' });
  const awaited = await phone.outlook.awaited('2027-01', 'bills');
  expect(awaited.map(({ date }) => date)).toEqual(['2026-10-31', '2027-01-31']);
});

test("a paused bill's overdue row leaves the estimate, and is owed again afterwards", async () => {
  const phone = await billsPhone();
  await phone.templates.save({ ...RENT, dayOfMonth: 1 });
  for (const period of ['2027-02', '2027-03']) await phone.templates.addToMonth(period);
  await phone.editTemplate({ active: false });
  expect([await phone.estimate(), await phone.due()]).toEqual([0, []]);
  await phone.editTemplate({ active: true });
  expect(await phone.estimate()).toBe(-3_000_000);
});
