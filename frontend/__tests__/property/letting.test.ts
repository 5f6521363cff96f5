import {
  dayIn,
  netYieldOf,
  NUMBER_WRITERS,
  periodsFrom,
  type Property,
  rentCapFor,
  yearlyEarnings,
} from '@evcek/core';
import { openPhone, type Phone } from '@evcek/dev/phone/nodePhone';
import type { Api } from '../../src/services/api/api';
import { selectExpected } from '../../src/services/bills/expected';
import type { Draft } from '../../src/services/database/recordWriter';
import { flat, valued } from '../portfolio/support';

let today: string;
let phone: Phone;
const call = jest.fn();

beforeEach(async () => {
  today = '2027-03-10';
  phone = await openPhone({ now: () => Date.parse(`${today}T12:00:00`), api: { call } as Api });
  await phone.holdings.save({
    ...flat(valued('2025-01-01', 6_400_000)),
    share: { owned: 1, of: 2 },
  });
});

type Row = Draft<'transaction'>;
const row = (type: Row['type'], date: string, lira: number, more: Partial<Row> = {}): Row => ({
  id: phone.newId(),
  scope: 'personal',
  status: 'realised',
  categoryId: type === 'income' ? 'rentalIncome' : 'repairs',
  propertyId: 'flat',
  amountMinor: lira * 100,
  type,
  date,
  ...more,
});
const enter = (...rows: Row[]) =>
  phone.database.write(writer => writer.putMany('transaction', rows));
const books = () => phone.properties.books('flat', today);

async function netYield() {
  const figures = netYieldOf(
    (await phone.portfolio.find('flat')) as Property,
    (await books()).months,
    today
  );
  const { netMinor, valueMinor, monthCount } = figures;
  return [netMinor / 100, NUMBER_WRITERS.tr.percent(netMinor, valueMinor), monthCount];
}

const expected = async (through: string) =>
  (await phone.database.read(sql => selectExpected(sql, { today, through }))).map(
    ({ date, amountMinor }) => `${date} ${amountMinor && amountMinor / 100}`
  );

const letIt = (leaseStart: string, dueDate: string) =>
  phone.leases.add({
    propertyId: 'flat',
    title: 'Kira geliri',
    scope: 'personal',
    amountMinor: 25_000_00,
    dayOfMonth: 5,
    leaseStart,
    dueDate,
  });

async function addTemplate(type: 'income' | 'expense') {
  const categoryId = type === 'income' ? 'rentalIncome' : 'rent';
  await phone.templates.save({
    id: 'rent',
    scope: 'personal',
    title: 'Kira',
    amountMinor: 25_000_00,
    dayOfMonth: 5,
    type,
    categoryId,
  });
  return (await phone.leases.bills())[0];
}

describe('the net yield', () => {
  test('of a half share of 6.400.000 that received 180.000 and paid 26.400 is %4,8', async () => {
    await enter(
      ...periodsFrom('2026-02', 14).map(period => row('income', dayIn(period, 31), 15_000)),
      row('expense', '2026-03-01', 27_400),
      row('refund', '2026-04-01', 1000),
      row('expense', '2026-05-01', 9000, { status: 'planned' }),
      row('expense', '2026-05-01', 9000, { propertyId: undefined })
    );
    expect(await netYield()).toEqual([153_600, '%4,8', 12]);
    await phone.holdings.editProperty('flat', { linkedAmounts: 'whole' });
    expect(await netYield()).toEqual([153_600, '%2,4', 12]);
    expect(yearlyEarnings((await books()).months)).toEqual([
      { year: 2027, rentMinor: 45_000_00, costsMinor: 0, netMinor: 45_000_00 },
      { year: 2026, rentMinor: 165_000_00, costsMinor: 26_400_00, netMinor: 138_600_00 },
    ]);
  });

  test('counts a shorter record without scaling it, and follows edits and deletes', async () => {
    const [first, second] = [
      row('income', '2026-12-05', 16_000),
      row('income', '2027-02-05', 16_000),
    ];
    await enter(first, second);
    expect(await netYield()).toEqual([32_000, '%1,0', 3]);
    await enter({ ...first, status: 'planned' });
    expect(await netYield()).toEqual([16_000, '%0,5', 1]);
    await phone.database.write(writer => writer.remove('transaction', second));
    expect((await books()).months).toEqual([]);
  });

  test('orders the properties, and leaves out one that has no rows', async () => {
    await phone.holdings.save({ ...flat(valued('2027-01-01', 100_000)), id: 'shop' });
    await phone.holdings.save({ ...flat(valued('2027-01-01', 100_000)), id: 'field' });
    await enter(
      row('income', '2027-02-05', 16_000),
      row('income', '2027-02-05', 2000, { propertyId: 'shop' })
    );
    expect((await phone.properties.yields(today)).map(({ id }) => id)).toEqual(['shop', 'flat']);
  });
});

describe('a let flat', () => {
  test('owes every month, and a renewal leaves the earlier ones at the old rent', async () => {
    today = '2025-11-01';
    await letIt('2025-01-05', '2025-11-05');
    expect(await phone.leases.renewals(today)).toEqual([]);

    today = '2025-12-06';
    expect((await books()).overdue.map(({ date }) => date)).toEqual(['2025-11-05', '2025-12-05']);
    await phone.bills.pay((await books()).overdue[0]);
    const [{ bill, date }] = await phone.leases.renewals(today);
    expect(date).toBe('2026-01-05');
    const undo = await phone.leases.renew(bill, '2026-01', 33_720_00);
    expect(await expected('2026-02-28')).toEqual([
      '2025-12-05 25000',
      '2026-01-05 33720',
      '2026-02-05 33720',
    ]);
    expect(await phone.leases.renewals(today)).toEqual([]);
    expect((await books()).months).toMatchObject([{ rentMinor: 25_000_00 }]);

    await undo();
    expect(await expected('2026-01-31')).toEqual(['2025-12-05 25000', '2026-01-05 25000']);
    expect(await phone.leases.renewals(today)).toHaveLength(1);
  });

  test('renewed late raises the unpaid months since the anniversary', async () => {
    today = '2025-12-01';
    await letIt('2025-01-05', '2025-12-05');
    today = '2026-02-10';
    await phone.leases.renew((await phone.leases.renewals(today))[0].bill, '2026-01', 30_000_00);
    expect(await expected(today)).toEqual([
      '2025-12-05 25000',
      '2026-01-05 30000',
      '2026-02-05 30000',
    ]);
  });

  test('is not offered a renewal from before it was entered', async () => {
    await letIt('2021-02-05', '2027-03-05');
    expect(await phone.leases.renewals(today)).toEqual([]);
  });

  test('has its tax in May and November, and its bills end for as long as it is sold', async () => {
    await phone.properties.addTaxReminder('flat');
    expect(await expected('2028-06-30')).toEqual([
      '2027-05-31 null',
      '2027-11-30 null',
      '2028-05-31 null',
    ]);
    await letIt('2026-04-01', '2027-03-05');
    await phone.holdings.editProperty('flat', { sale: valued(today, 7_000_000) });
    expect(await expected('2028-06-30')).toEqual(['2027-03-05 25000']);
    expect([(await books()).bills, await phone.leases.renewals(today)]).toEqual([[], []]);
    await phone.holdings.editProperty('flat', { sale: null });
    expect(await expected('2027-05-31')).toHaveLength(4);
  });

  test('can take over an existing template, which is then owed once and can fall behind', async () => {
    await phone.leases.setStart(await addTemplate('income'), '2026-09-01', 'flat');
    today = '2027-04-06';
    expect(await expected(today)).toEqual(['2027-03-05 25000', '2027-04-05 25000']);
    expect((await books()).overdue).toHaveLength(2);
  });
});

test('a tenant is offered a renewal, and may keep the rent', async () => {
  await phone.leases.setStart(await addTemplate('expense'), '2025-04-05');
  const [{ bill, date }] = await phone.leases.renewals(today);
  expect(date).toBe('2027-04-05');
  await phone.leases.renew(bill, '2027-04');
  expect(await phone.leases.renewals(today)).toEqual([]);
  expect(await expected('2027-04-30')).toEqual(['2027-03-05 25000', '2027-04-05 25000']);
});

test('linking rows links their bill, and deleting the property frees both until undone', async () => {
  await addTemplate('income');
  await enter(
    row('income', '2027-02-05', 25_000, {
      propertyId: undefined,
      templateId: 'rent',
      billPeriod: '2027-02',
    })
  );
  const unlinked = () => phone.ledger.all({ withoutProperty: true });
  await phone.properties.link('flat', await unlinked());
  const linked = { months: [{ rentMinor: 25_000_00 }], bills: [{ id: 'rent' }] };
  expect(await books()).toMatchObject(linked);
  expect(await unlinked()).toEqual([]);

  const undo = await phone.holdings.remove('flat');
  expect(await books()).toMatchObject({ months: [], bills: [] });
  expect(await unlinked()).toHaveLength(1);
  await undo();
  expect(await books()).toMatchObject(linked);
});

test("the server's index months are cached, serve offline, and can be withdrawn", async () => {
  const hasCap = async () => rentCapFor(await phone.priceIndex.read(), '2026-12').exact;
  call.mockResolvedValueOnce([{ period: '2026-11', index: '143.2' }]);
  await phone.priceIndex.refresh();
  call.mockRejectedValueOnce(new Error('offline'));
  await expect(phone.priceIndex.refresh()).rejects.toThrow('offline');
  expect(await hasCap()).toBe(true);
  call.mockResolvedValueOnce([]);
  await phone.priceIndex.refresh();
  expect(await hasCap()).toBe(false);
});
