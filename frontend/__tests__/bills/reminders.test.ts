import { BILL, RENT } from '../ledger/support';
import { billsPhone } from './support';

async function datesAfterPaying(phone: Awaited<ReturnType<typeof billsPhone>>, times: number) {
  const dates = [];
  for (let time = 0; time < times; time += 1) {
    await phone.payNext();
    dates.push((await phone.next())?.date);
  }
  return dates;
}

test('fault, date: a reminder for the 31st returns to the 31st, even after an edit', async () => {
  const phone = await billsPhone('2027-01-15');
  await phone.reminders.save(BILL);
  expect(await datesAfterPaying(phone, 1)).toEqual(['2027-02-28']);
  await phone.editReminder({ title: 'İSKİ', dueDate: '2027-02-28' });
  expect(await datesAfterPaying(phone, 2)).toEqual(['2027-03-31', '2027-04-30']);
});

test.each([
  ['none', [undefined]],
  ['quarterly', ['2027-04-30', '2027-07-31', '2027-10-31', '2028-01-31', undefined]],
  ['halfYearly', ['2027-07-31', '2028-01-31', undefined]],
  ['yearly', ['2028-01-31', undefined]],
] as const)('the repeat %s runs to its last month', async (repeat, dates) => {
  const phone = await billsPhone('2027-01-15');
  await phone.reminders.save({ ...BILL, repeat, lastPeriod: '2028-02' });
  expect(await datesAfterPaying(phone, dates.length)).toEqual(dates);
});

test('a new repeat starts at the next unpaid date', async () => {
  const phone = await billsPhone();
  await phone.reminders.save({ ...BILL, dueDate: '2026-03-15', repeat: 'yearly' });
  await phone.payNext();
  await phone.editReminder({ repeat: 'monthly' });
  expect(await phone.due()).toEqual(['2027-03-15 85000']);
});

test('arrears keep their amount, and a rise can start in a later month', async () => {
  const phone = await billsPhone();
  await phone.reminders.save({ ...BILL, dueDate: '2027-02-15' });
  await phone.editReminder({ amountMinor: 90_000 });
  await phone.reminders.update((await phone.find()).reminder!, { amountMinor: 99_000 }, '2027-04');
  expect(await phone.due()).toEqual(['2027-02-15 85000', '2027-03-15 90000']);
  expect(await phone.estimate('2027-04')).toBe(-99_000);
});

test('unlinking reopens no paid month, and leaves the reminder the current amount', async () => {
  const phone = await billsPhone();
  await phone.templates.save(RENT);
  await phone.templates.addToMonth('2027-03');
  await phone.reminders.save({ ...BILL, dueDate: '2027-03-31', linkedTemplateId: RENT.id });
  await phone.payNext();
  await phone.editReminder({ linkedTemplateId: null });
  expect(await phone.estimate()).toBe(-RENT.amountMinor);
  expect(await phone.due()).toEqual(['2027-04-30 1500000']);
});

test('two reminders on one template are one bill', async () => {
  const phone = await billsPhone();
  await phone.templates.save(RENT);
  for (const id of ['mine', 'theirs'])
    await phone.reminders.save({ ...BILL, id, dueDate: '2027-03-31', linkedTemplateId: RENT.id });
  expect(await phone.due()).toEqual(['2027-03-31 1500000']);
});
