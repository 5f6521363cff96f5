import { allRows, BILL, entry, RENT, TODAY } from '../ledger/support';
import { billsPhone, IN_HOUSEHOLD } from './support';

test('fault, date: a day-31 template applied twice gives one clamped row a month', async () => {
  const phone = await billsPhone(TODAY);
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

test('a paid row remembers its month, and editing the template leaves it alone', async () => {
  const phone = await billsPhone(TODAY);
  await phone.templates.save(RENT);
  await phone.templates.addToMonth('2027-02');
  await phone.bills.pay((await allRows(phone))[0]);
  await phone.editTemplate({ amountMinor: 1 });
  expect([
    await phone.templates.addToMonth('2027-02'),
    await phone.templates.addToMonth('2027-01'),
  ]).toEqual([0, 1]);
  expect((await allRows(phone)).map(row => row.amountMinor)).toEqual([RENT.amountMinor, 1]);
});

test('a transaction made into a template keeps its id, and is not expected again in its month', async () => {
  const phone = await billsPhone(TODAY);
  await phone.transactions.add([entry({ amountMinor: RENT.amountMinor })]);
  const [row] = await allRows(phone);
  await phone.templates.save(RENT, row);
  expect(await allRows(phone)).toMatchObject([{ id: row.id }]);
  expect(await phone.templates.addToMonth('2027-01')).toBe(0);
  expect((await phone.outlook.estimate('2027-01', 'all'))?.totalMinor).toBe(-RENT.amountMinor);
});

test('the free limit counts active templates, and the end of premium deletes none', async () => {
  const phone = await billsPhone(TODAY);
  const save = async (id: string, active = true) =>
    (await phone.templates.find(id))
      ? phone.editTemplate({ active }, id)
      : phone.templates.save({ ...RENT, id });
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
  const phone = await billsPhone(TODAY, IN_HOUSEHOLD);
  await phone.templates.save(RENT);
  await phone.reminders.save({ ...BILL, dueDate: '2026-12-31', linkedTemplateId: RENT.id });
  for (const period of ['2026-12', '2027-01']) await phone.templates.addToMonth(period);
  for (const row of await allRows(phone))
    await phone.bills.pay(row, { date: row.date < TODAY ? row.date : TODAY });

  await phone.editTemplate({ scope: 'household' });
  expect(await allRows(phone)).toMatchObject([
    { scope: 'personal' },
    { scope: 'household', status: 'realised' },
  ]);
  expect(await phone.reminders.list()).toMatchObject([
    { scope: 'household', dueDate: '2027-02-28' },
  ]);
});

test("a linked reminder keeps its template's day, and moves with it", async () => {
  const phone = await billsPhone(TODAY);
  await phone.templates.save(RENT);
  await phone.reminders.save({ ...BILL, dueDate: '2027-02-28', linkedTemplateId: RENT.id });
  expect(await phone.outlook.duePayments('2027-03', 'all', 3)).toMatchObject([
    { date: '2027-03-31' },
  ]);
  await phone.editTemplate({ dayOfMonth: 5 });
  expect(await phone.outlook.duePayments('2027-03', 'all', 3)).toMatchObject([
    { date: '2027-03-05' },
  ]);
});

test('a change reaches the fields that the user has not changed on a row, from this month on', async () => {
  const phone = await billsPhone(TODAY);
  await phone.templates.save(RENT);
  for (const period of ['2026-12', '2027-01']) await phone.templates.addToMonth(period);
  const [, row] = await allRows(phone);
  await phone.transactions.update(row, { ...row, amountMinor: 7 });
  await phone.editTemplate({ amountMinor: 9, title: 'Aidat', categoryId: 'dues' });
  expect(await allRows(phone)).toMatchObject([
    { amountMinor: RENT.amountMinor, note: 'Kira', categoryId: 'rent' },
    { amountMinor: 7, note: 'Aidat', categoryId: 'dues' },
  ]);
});

test('a form opened earlier writes only what it changed', async () => {
  const phone = await billsPhone(TODAY);
  await phone.templates.save(RENT);
  const opened = (await phone.templates.find(RENT.id))!;
  await phone.editTemplate({ amountMinor: 2_500_000 });
  await phone.templates.update(opened, { ...RENT, dayOfMonth: 5 });
  expect(await phone.templates.find(RENT.id)).toMatchObject({
    amountMinor: 2_500_000,
    dayOfMonth: 5,
  });
});

test('saving an unchanged form does not bring back a template that was deleted meanwhile', async () => {
  const phone = await billsPhone(TODAY);
  await phone.templates.save(RENT);
  const opened = (await phone.templates.find(RENT.id))!;
  await phone.templates.remove(RENT);
  await phone.templates.update(opened, RENT);
  expect(await phone.templates.list('2027-01')).toEqual([]);
});

test("a shared bill's payment that is made personal stays so, and the household is not asked for it", async () => {
  const phone = await billsPhone(TODAY, IN_HOUSEHOLD);
  await phone.templates.save({ ...RENT, scope: 'household' });
  await phone.templates.addToMonth('2027-01');
  await phone.payNext();
  const [row] = await allRows(phone);
  await phone.transactions.update(row, { ...row, scope: 'personal' });
  await phone.reminders.save({ ...BILL, linkedTemplateId: RENT.id });
  expect(await phone.find()).toMatchObject({
    rows: [{ scope: 'personal' }],
    skips: [{ scope: 'household', period: '2027-01' }],
  });
});
