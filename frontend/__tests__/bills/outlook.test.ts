import { allRows, BILL, entry, phoneOn, RENT, TODAY } from '../ledger/support';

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
    uncounted: { overdueIncomeMinor: 77, reminders: [{ reminder: { id: 'open' } }] },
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
  await phone.templates.addToMonth('2027-01');
  await expectOnce('2027-01-31');

  const untick = await phone.transactions.pay((await allRows(phone))[0].id, { date: TODAY });
  await expectOnce('2027-02-28');
  await untick();

  const [{ next }] = await phone.reminders.list();
  const unpay = await phone.reminders.markPaid(next!, {
    amountMinor: RENT.amountMinor,
    categoryId: 'rent',
  });
  await expectOnce('2027-02-28');
  expect(await allRows(phone)).toMatchObject([{ status: 'realised' }]);
  await unpay();
  await expectOnce('2027-01-31');
  expect(await allRows(phone)).toMatchObject([{ status: 'planned' }]);
});

test("a template's row that was deleted is no longer expected", async () => {
  const phone = await phoneOn();
  await phone.templates.save(RENT);
  await phone.templates.addToMonth('2027-01');
  await phone.transactions.remove((await allRows(phone))[0]);
  expect((await phone.outlook.estimate('2027-01', 'all'))?.totalMinor).toBe(0);
});

test('a personal entry that settles a shared bill keeps its note to itself', async () => {
  const phone = await phoneOn(TODAY, { user: { householdId: 'household' } });
  await phone.reminders.save({ ...BILL, scope: 'household' });
  const [awaited] = await phone.outlook.awaited('2027-01', 'bills');
  await phone.transactions.enterAs(awaited, entry({ categoryId: 'bills', note: 'Özel' }));
  expect(await allRows(phone)).toMatchObject([{ scope: 'household', note: 'Su' }]);
  expect(await phone.outlook.awaited('2027-01', 'bills')).toEqual([]);
});

test('rent that was paid before its reminder was linked is not expected again', async () => {
  const phone = await phoneOn();
  await phone.reminders.save(BILL);
  const [{ next }] = await phone.reminders.list();
  await phone.reminders.markPaid(next!, { amountMinor: RENT.amountMinor, categoryId: 'rent' });
  await phone.templates.save(RENT);
  await phone.reminders.save({ ...BILL, dueDate: '2027-02-28', linkedTemplateId: RENT.id });
  expect((await phone.outlook.estimate('2027-01', 'all'))?.totalMinor).toBe(-RENT.amountMinor);
});
