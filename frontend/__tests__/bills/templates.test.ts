import { allRows, BILL, entry, phoneOn, RENT, TODAY } from '../ledger/support';

test('fault, date: a day-31 template applied twice gives one clamped row a month', async () => {
  const phone = await phoneOn();
  await phone.templates.save(RENT);
  for (const period of ['2027-02', '2027-04', '2028-02']) {
    expect([
      await phone.templates.addToMonth(period),
      await phone.templates.addToMonth(period, [RENT.id]),
    ]).toEqual([1, 0]);
  }
  expect((await allRows(phone)).map(row => `${row.date} ${row.status}`)).toEqual([
    '2027-02-28 planned',
    '2027-04-30 planned',
    '2028-02-29 planned',
  ]);
});

test('a row remembers its month, and editing the template leaves it alone', async () => {
  const phone = await phoneOn();
  await phone.templates.save(RENT);
  await phone.templates.addToMonth('2027-02');
  await phone.transactions.pay((await allRows(phone))[0].id, { date: TODAY });
  await phone.templates.save({ ...RENT, amountMinor: 1 });
  expect([
    await phone.templates.addToMonth('2027-02'),
    await phone.templates.addToMonth('2027-01'),
  ]).toEqual([0, 1]);
  expect((await allRows(phone)).map(row => row.amountMinor)).toEqual([RENT.amountMinor, 1]);
});

test('a transaction made into a template is not expected again in its month', async () => {
  const phone = await phoneOn();
  await phone.transactions.add([entry({ amountMinor: RENT.amountMinor })]);
  await phone.templates.save(RENT, (await allRows(phone))[0]);
  expect(await phone.templates.addToMonth('2027-01')).toBe(0);
  expect((await phone.outlook.estimate('2027-01', 'all'))?.totalMinor).toBe(-RENT.amountMinor);
});

test('the free limit counts active templates, and the end of premium deletes none', async () => {
  const phone = await phoneOn();
  const save = (id: string, active = true) => phone.templates.save({ ...RENT, id, active });
  for (const id of 'abcde') await save(id);
  await expect(save('f')).rejects.toThrow('templateLimit');
  await save('a', false);
  await save('f');
  await expect(save('a')).rejects.toThrow('templateLimit');

  phone.user.setState({ isPremium: true });
  await save('a');
  phone.user.setState({ isPremium: false });
  await save('b');
  expect(await phone.templates.addToMonth('2027-01')).toBe(6);
});

test("sharing a template takes this month's paid row and its reminder along, but no earlier row", async () => {
  const phone = await phoneOn(TODAY, { user: { householdId: 'household' } });
  await phone.templates.save(RENT);
  await phone.reminders.save({ ...BILL, dueDate: '2026-12-31', linkedTemplateId: RENT.id });
  for (const period of ['2026-12', '2027-01']) await phone.templates.addToMonth(period);
  for (const { id } of await allRows(phone)) await phone.transactions.pay(id, {});

  await phone.templates.save({ ...RENT, scope: 'household' });
  expect(await allRows(phone)).toMatchObject([
    { scope: 'personal' },
    { scope: 'household', status: 'realised' },
  ]);
  expect(await phone.reminders.list()).toMatchObject([
    { scope: 'household', dueDate: '2027-02-28' },
  ]);
});

test("a linked reminder keeps its template's day, and moves with it", async () => {
  const phone = await phoneOn();
  await phone.templates.save(RENT);
  await phone.reminders.save({ ...BILL, dueDate: '2027-02-28', linkedTemplateId: RENT.id });
  expect(await phone.outlook.duePayments('2027-03', 'all', 3)).toMatchObject([
    { date: '2027-03-31' },
  ]);
  await phone.templates.save({ ...RENT, dayOfMonth: 5 });
  expect(await phone.outlook.duePayments('2027-03', 'all', 3)).toMatchObject([
    { date: '2027-03-05' },
  ]);
});
