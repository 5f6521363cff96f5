/** Edits made months after a bill or a plan was set up. */
import { allRows, BILL, entry, RENT } from '../ledger/support';
import { billsPhone } from './support';

const AUTOMATIC = { ...RENT, dayOfMonth: 20, autoPayFrom: '2027-03-10' };

describe('auto-pay', () => {
  type BillsPhone = Awaited<ReturnType<typeof billsPhone>>;
  const QUARTERLY = {
    ...BILL,
    dueDate: '2027-03-20',
    repeat: 'quarterly',
    linkedTemplateId: RENT.id,
  } as const;

  /** The months that are paid once `change` has been made on 1 August. */
  async function paidAfter(phone: BillsPhone, change: () => Promise<unknown>) {
    phone.moveTo('2027-08-01');
    await phone.autoPay.run();
    await change();
    phone.moveTo('2027-08-25');
    await phone.autoPay.run();
    return (await allRows(phone)).map(row => Number(row.date.slice(5, 7)));
  }

  it('fault, bill: does not pay the month before it began when the day moves', async () => {
    const phone = await billsPhone();
    await phone.templates.save({ ...AUTOMATIC, dayOfMonth: 5 });
    const change = () => phone.editTemplate({ dayOfMonth: 15 });
    expect(await paidAfter(phone, change)).toEqual([4, 5, 6, 7, 8]);
  });

  it('fault, bill: does not pay the gap when an ended bill is taken up again', async () => {
    const phone = await billsPhone();
    await phone.templates.save({ ...AUTOMATIC, lastPeriod: '2027-04' });
    const change = () => phone.editTemplate({ lastPeriod: undefined });
    expect(await paidAfter(phone, change)).toEqual([3, 4, 8]);
  });

  it('fault, bill: does not pay the months between when a quarterly bill becomes monthly', async () => {
    const phone = await billsPhone();
    await phone.templates.save(AUTOMATIC);
    await phone.reminders.save(QUARTERLY);
    const change = () => phone.editReminder({ repeat: 'monthly', dueDate: '2027-08-20' });
    expect(await paidAfter(phone, change)).toEqual([3, 6, 8]);
  });

  it('fault, bill: does not pay them when the quarterly reminder is deleted', async () => {
    const phone = await billsPhone();
    await phone.templates.save(AUTOMATIC);
    await phone.reminders.save(QUARTERLY);
    expect(await paidAfter(phone, () => phone.reminders.remove(BILL))).toEqual([3, 6, 8]);
  });

  it('fault, bill: does not pay them when the quarterly reminder is unlinked', async () => {
    const phone = await billsPhone();
    await phone.templates.save(AUTOMATIC);
    await phone.reminders.save(QUARTERLY);
    const change = () => phone.editReminder({ linkedTemplateId: null });
    expect(await paidAfter(phone, change)).toEqual([3, 6, 8]);
  });
});

it('fault, taksit: parts that a corrected date makes unpaid still pay themselves', async () => {
  const phone = await billsPhone();
  await phone.instalments.add(entry({ date: '2027-01-10', amountMinor: 40_000 }), { count: 4 });
  const [first] = await allRows(phone);
  await phone.transactions.update(first, { ...first, date: '2027-03-10' }, 'later');
  phone.moveTo('2027-06-10');
  await phone.autoPay.run();
  expect((await allRows(phone)).filter(row => row.status === 'planned')).toEqual([]);
});

it('fault, taksit: later parts follow a first one that is put off as unpaid', async () => {
  const phone = await billsPhone();
  await phone.instalments.add(entry({ date: '2027-03-10', amountMinor: 30_000 }), { count: 3 });
  const [first] = await allRows(phone);
  await phone.transactions.update(
    first,
    { ...first, date: '2027-04-10', status: 'planned' },
    'later'
  );
  expect(await phone.due()).toEqual(['2027-04-10 10000', '2027-05-10 10000', '2027-06-10 10000']);
});

it('fault, bill: the rest of a row that was put off is due on its new date', async () => {
  const phone = await billsPhone();
  await phone.templates.save({ ...RENT, dayOfMonth: 5 });
  await phone.templates.addToMonth('2027-03');
  const [row] = await allRows(phone);
  await phone.transactions.update(row, { ...row, date: '2027-03-25' });
  await phone.bills.pay(row, { amountMinor: 1_000_000, restOwed: true });
  expect(await phone.due()).toEqual(['2027-03-25 500000']);
});

it('fault, bill: a skipped one-off is due again on a new date', async () => {
  const phone = await billsPhone();
  await phone.reminders.save({ ...BILL, dueDate: '2027-03-15', repeat: 'none' });
  await phone.bills.skip({ reminderId: BILL.id }, ['2027-03']);
  await phone.editReminder({ dueDate: '2027-04-15' });
  expect(await phone.due()).toEqual(['2027-04-15 85000']);
});
