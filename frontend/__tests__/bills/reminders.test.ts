import type { Phone } from '@evcek/dev/phone/nodePhone';
import { allRows, BILL, phoneOn } from '../ledger/support';

const nextDue = async (phone: Phone) => (await phone.reminders.list())[0].next;
const PAYMENT = { amountMinor: BILL.amountMinor, categoryId: BILL.categoryId };

async function pay(phone: Phone) {
  await phone.reminders.markPaid((await nextDue(phone))!, PAYMENT);
  return (await nextDue(phone))?.date;
}

test('fault, date: a reminder for the 31st returns to the 31st, even after an edit', async () => {
  const phone = await phoneOn();
  await phone.reminders.save(BILL);
  expect(await pay(phone)).toBe('2027-02-28');
  await phone.reminders.save({ ...BILL, title: 'İSKİ', dueDate: '2027-02-28' });
  expect([await pay(phone), await pay(phone)]).toEqual(['2027-03-31', '2027-04-30']);
});

test('fault, date: paying early makes one expense and moves the due date', async () => {
  const phone = await phoneOn('2027-03-12');
  await phone.reminders.save({ ...BILL, dueDate: '2027-03-15' });
  const occurrence = (await nextDue(phone))!;
  await Promise.all([
    phone.reminders.markPaid(occurrence, PAYMENT),
    phone.reminders.markPaid(occurrence, PAYMENT),
  ]);
  expect(await allRows(phone)).toMatchObject([
    { amountMinor: 85_000, status: 'realised', date: '2027-03-12' },
  ]);
  expect((await phone.outlook.duePayments('2027-03', 'all', 3)).map(due => due.date)).toEqual([
    '2027-04-15',
  ]);
});

test('one that does not repeat ends as paid, and stays paid when it is renamed', async () => {
  const phone = await phoneOn();
  await phone.reminders.save({ ...BILL, repeat: 'none' });
  expect(await pay(phone)).toBeUndefined();
  await phone.reminders.save({ ...BILL, repeat: 'none', title: 'İSKİ' });
  expect(await nextDue(phone)).toBeNull();
});

test('deleting the latest payment makes that bill due again, and deleting an older one does not', async () => {
  const phone = await phoneOn();
  await phone.reminders.save(BILL);
  await pay(phone);
  await pay(phone);
  const [older, latest] = await allRows(phone);
  await phone.transactions.remove(older);
  expect((await nextDue(phone))?.date).toBe('2027-03-31');
  await phone.transactions.remove(latest);
  expect((await nextDue(phone))?.date).toBe('2027-02-28');
});

describe('notifications', () => {
  async function scheduled(phone: Phone) {
    await phone.notices.reschedule();
    return phone.hardware.ports.notifier.scheduled();
  }

  test('ring at 09:00, the lead time before, and carry no amount', async () => {
    const phone = await phoneOn();
    await phone.reminders.save(BILL);
    await scheduled(phone);
    const { notifier } = phone.hardware.ports;
    expect(notifier.fire(new Date('2027-01-29T08:59'))).toEqual([]);
    expect(notifier.fire(new Date('2027-01-29T09:00'))).toMatchObject([
      { title: 'Su', body: 'Son ödeme: 31 Ocak 2027' },
    ]);
  });

  test('one entered too late for its lead time rings on the due date', async () => {
    const phone = await phoneOn();
    await phone.reminders.save({ ...BILL, dueDate: '2027-01-16' });
    expect((await scheduled(phone))[0].at).toEqual(new Date('2027-01-16T09:00'));
  });

  test('one whose time has just come is neither cancelled nor rung twice', async () => {
    let now = '2027-01-29T08:00';
    const phone = await phoneOn(undefined, { now: () => Date.parse(now) });
    await phone.reminders.save({ ...BILL, repeat: 'none' });
    await scheduled(phone);
    now = '2027-01-29T09:05';
    await scheduled(phone);
    expect(phone.hardware.ports.notifier.fire(new Date(now))).toHaveLength(1);
    expect(await scheduled(phone)).toEqual([]);
  });

  test('follow payments, edits and deletes', async () => {
    const phone = await phoneOn();
    await phone.reminders.save(BILL);
    await scheduled(phone);
    await pay(phone);
    expect((await scheduled(phone))[0].at).toEqual(new Date('2027-02-26T09:00'));
    await phone.reminders.save({ ...BILL, dueDate: '2027-02-28', leadDays: 0 });
    expect((await scheduled(phone))[0].at).toEqual(new Date('2027-02-28T09:00'));
    await phone.reminders.remove(BILL);
    expect(await scheduled(phone)).toEqual([]);
  });

  test("stay within iOS's limit of 64, soonest first", async () => {
    const phone = await phoneOn();
    for (let index = 0; index < 30; index += 1)
      await phone.reminders.save({ ...BILL, id: `bill${index}` });
    const notices = await scheduled(phone);
    expect(notices.length).toBeLessThanOrEqual(64);
    expect(notices.filter(({ at }) => at < new Date('2027-03-01'))).toHaveLength(60);
  });
});
