import { BILL, entry } from '../ledger/support';
import { billsPhone } from './support';

test('they ring at 09:00, the lead time before and on the due day, and carry no amount', async () => {
  const phone = await billsPhone('2027-01-15');
  await phone.reminders.save({ ...BILL, repeat: 'none' });
  const words = { title: 'Su', body: 'Son ödeme: 31 Ocak 2027' };
  expect(await phone.scheduled()).toMatchObject([
    { ...words, at: new Date('2027-01-29T09:00') },
    { ...words, at: new Date('2027-01-31T09:00') },
  ]);
});

test('one entered too late for its lead time rings on the due date', async () => {
  const phone = await billsPhone('2027-01-15');
  await phone.reminders.save({ ...BILL, dueDate: '2027-01-16' });
  expect((await phone.scheduled())[0].at).toEqual(new Date('2027-01-16T09:00'));
});

test('one whose time has just come is neither cancelled nor rung twice', async () => {
  let now = '2027-01-29T08:00';
  const phone = await billsPhone(undefined, { now: () => Date.parse(now) });
  await phone.reminders.save({ ...BILL, repeat: 'none' });
  await phone.scheduled();
  now = '2027-01-29T09:05';
  await phone.scheduled();
  expect(phone.hardware.ports.notifier.fire(new Date(now))).toHaveLength(1);
  expect(await phone.scheduled()).toMatchObject([{ at: new Date('2027-01-31T09:00') }]);
});

test('they follow payments, skips, edits and deletes', async () => {
  const phone = await billsPhone('2027-01-15');
  const first = async () => (await phone.scheduled())[0]?.at;
  await phone.reminders.save(BILL);
  await phone.scheduled();
  await phone.payNext();
  expect(await first()).toEqual(new Date('2027-02-26T09:00'));
  await phone.editReminder({ leadDays: 0 });
  expect(await first()).toEqual(new Date('2027-02-28T09:00'));
  await phone.bills.skip({ reminderId: BILL.id }, ['2027-02']);
  expect(await first()).toEqual(new Date('2027-03-31T09:00'));
  await phone.reminders.remove(BILL);
  expect(await first()).toBeUndefined();
});

test('an ordinary expense schedules nothing again', async () => {
  const phone = await billsPhone('2027-01-15');
  await phone.reminders.save(BILL);
  await phone.scheduled();
  const schedule = jest.spyOn(phone.hardware.ports.notifier, 'schedule');
  await phone.transactions.add([entry()]);
  await phone.scheduled();
  expect(schedule).not.toHaveBeenCalled();
});

test("they stay within iOS's limit of 64, soonest first", async () => {
  const phone = await billsPhone('2027-01-15');
  for (let index = 0; index < 30; index += 1)
    await phone.reminders.save({ ...BILL, id: `bill${index}` });
  const notices = await phone.scheduled();
  expect(notices.length).toBeLessThanOrEqual(64);
  expect(notices.filter(({ at }) => at < new Date('2027-02-01'))).toHaveLength(60);
});
