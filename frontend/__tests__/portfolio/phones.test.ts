import { newAddress } from '@evcek/backend/__tests__/support/client';
import { FIRST_DAY, householdRoutes } from '@evcek/core';
import { type Phone, type PhoneOptions, signInPhone } from '@evcek/dev/phone/nodePhone';
import { devRoutes } from '@evcek/dev/server/devRoutes';
import { type LocalServer, startLocalServer } from '@evcek/dev/server/localServer';
import { selectLive } from '../../src/services/database/records';
import { flat, money, totalOf, valued } from './support';

let server: LocalServer;
let time = Date.parse('2027-03-01T10:00:00');
let dollar: string;
const now = () => (time += 1);
const skipMinutes = (minutes: number) => (time += minutes * 60_000);

const read = jest.fn((at: Date) => {
  const rate = (symbol: string, priceInQuote: string, quoteCurrency: string) => ({
    symbol,
    priceInQuote,
    quoteCurrency,
    fetchedAt: at.toISOString(),
  });
  return Promise.resolve([
    rate('USD', dollar, 'TRY'),
    rate('EUR', '50', 'TRY'),
    rate('PLN', '0.25', 'EUR'),
  ]);
});

beforeAll(async () => {
  const priceFeeds = [{ name: 'test', cacheSeconds: 0, read }];
  server = await startLocalServer({ quiet: true, now: () => new Date(now()), priceFeeds });
});
beforeEach(() => {
  dollar = '32';
  read.mockClear();
});
afterAll(() => server.close());

const signIn = (email = newAddress('kisi'), options?: PhoneOptions) =>
  signInPhone(server, email, { now, ...options });
const secondPhone = (first: Phone) => signIn(first.user.getState().email);
const snapshotsOf = async (phone: Phone) =>
  (await phone.database.read(sql => selectLive(sql, 'snapshot'))).map(one => [
    one.totalMinor,
    one.unpriced,
  ]);

/** What the background work of each phone does, in turn. */
async function catchUp(...phones: Phone[]) {
  for (const phone of phones) {
    await phone.sync.now();
    await phone.portfolio.keepCurrent();
    await phone.sync.now();
  }
}

async function withDollars() {
  const phone = await signIn();
  await phone.holdings.save(money('USD', '100'));
  await phone.rates.refresh();
  await catchUp(phone);
  return phone;
}

describe('rates', () => {
  test('are asked for once a minute, but a new symbol and its currency at once', async () => {
    const phone = await withDollars();
    dollar = '35';
    expect(await phone.rates.refresh()).toBe(false);
    await phone.holdings.save(money('PLN', '8'));
    await phone.holdings.save(money('XYZ', '1'));
    await Promise.all([phone.rates.refresh(), phone.rates.refresh()]);
    await phone.rates.refresh();
    expect([await totalOf(phone), read.mock.calls.length]).toEqual([3300, 3]);
    skipMinutes(1);
    await phone.rates.refresh();
    expect([await totalOf(phone), read.mock.calls.length]).toEqual([3600, 4]);
  });

  test("change from the last day's price, however often they refresh", async () => {
    const phone = await withDollars();
    for (const [minutes, price] of [
      [24 * 60, '33'],
      [1, '34'],
      [1, '35'],
    ] as const) {
      skipMinutes(minutes);
      dollar = price;
      await phone.rates.refresh();
    }
    expect((await phone.portfolio.overview()).rates.previous.USD?.priceInQuote).toBe('32');
  });

  test('give an entry the lira rate of a currency that is not held', async () => {
    const phone = await signIn();
    expect([await phone.rates.liraRate('PLN'), await phone.rates.liraRate('XYZ')]).toEqual([
      '12.5',
      null,
    ]);
  });

  test('are not seen by another account on the same phone', async () => {
    const { hardware } = await withDollars();
    const other = await signIn(undefined, { hardware });
    expect((await other.portfolio.overview()).rates.latest).toEqual({});
  });
});

describe("today's snapshot", () => {
  test('is not written for an empty account, and follows the last holding out', async () => {
    const empty = await signIn();
    await catchUp(empty);
    expect(await snapshotsOf(empty)).toEqual([]);
    const phone = await withDollars();
    await phone.holdings.remove('USD');
    await catchUp(phone);
    expect(await snapshotsOf(phone)).toEqual([['0', 0]]);
  });

  test('survives a new phone that has neither the holdings nor the rates yet', async () => {
    const phone = await withDollars();
    const fresh = await secondPhone(phone);
    await fresh.portfolio.keepCurrent();
    await catchUp(fresh);
    expect(await snapshotsOf(fresh)).toEqual([['320000', 0]]);

    const hasty = await secondPhone(phone);
    await hasty.holdings.save(money('TRY', '5'));
    await hasty.portfolio.keepCurrent();
    expect(await snapshotsOf(hasty)).toEqual([]);
  });

  test('is marked once a holding with no price is added', async () => {
    const phone = await withDollars();
    await phone.holdings.save(money('XYZ', '1'));
    await catchUp(phone);
    expect(await snapshotsOf(phone)).toEqual([['320000', 1]]);
  });

  test("is written only when it changed, and never in answer to another phone's", async () => {
    const phone = await withDollars();
    const stop = phone.portfolio.start();
    await phone.rates.refresh();
    expect(await phone.sync.waiting()).toBe(0);

    dollar = '33';
    const tablet = await secondPhone(phone);
    await tablet.sync.now();
    await tablet.rates.refresh();
    await catchUp(tablet);
    await phone.sync.now();
    expect(await snapshotsOf(phone)).toEqual([['330000', 0]]);
    stop();
  });
});

describe('two phones that record the same days', () => {
  const DAY = 24 * 60;
  const chartOf = async (phone: Phone) => {
    const range = { from: FIRST_DAY, today: phone.hardware.clock.today(), withProperty: true };
    return (await phone.portfolio.history(range)).map(point => Number(point.valueMinor) / 100);
  };

  async function twoPhones() {
    const phone = await withDollars();
    const tablet = await secondPhone(phone);
    await tablet.sync.now();
    await tablet.rates.refresh();
    await catchUp(tablet);
    skipMinutes(DAY);
    return [phone, tablet] as const;
  }

  test.each(['first', 'last'])(
    'fault, valuation: a day keeps the newer holdings when their phone syncs %s',
    async order => {
      const [phone, tablet] = await twoPhones();
      await phone.holdings.save(money('EUR', '20000'));
      await phone.rates.refresh();
      await phone.portfolio.keepCurrent();
      skipMinutes(60);
      await tablet.portfolio.keepCurrent();
      skipMinutes(DAY);
      await tablet.portfolio.keepCurrent();
      skipMinutes(DAY - 60);

      await catchUp(...(order === 'first' ? [] : [tablet]), phone, tablet);
      await tablet.rates.refresh();
      await catchUp(tablet, phone);
      // The third day is missing: only the tablet recorded it, without the euros.
      for (const one of [phone, tablet])
        expect(await chartOf(one)).toEqual([3200, 1_003_200, 1_003_200]);
    }
  );

  test('a day with the same holdings keeps the newer prices, though they were recorded first', async () => {
    const [phone, tablet] = await twoPhones();
    dollar = '40';
    await phone.rates.refresh();
    await catchUp(phone);
    skipMinutes(60);
    await tablet.portfolio.keepCurrent();
    skipMinutes(DAY - 60);
    await catchUp(tablet, phone);
    for (const one of [phone, tablet]) expect((await chartOf(one))[1]).toBe(4000);
  });
});

describe('a shared holding', () => {
  async function household() {
    const [owner, member] = [await signIn(), await signIn()];
    await owner.api.call(devRoutes.premium, { body: { active: true } });
    const { inviteCode } = await owner.api.call(householdRoutes.create, {});
    await member.api.call(householdRoutes.join, { body: { code: inviteCode! } });
    await owner.holdings.save(flat(valued('2027-01-01', 1000)));
    await owner.holdings.save(money('TRY', '5'));
    await catchUp(owner);

    async function seenByMember() {
      await catchUp(owner, member);
      return (await member.portfolio.overview()).others.map(row => Number(row.valueMinor) / 100);
    }
    return { owner, member, seenByMember };
  }

  test("follows each edit, delete and undo, and counts only in its owner's total", async () => {
    const { owner, member, seenByMember } = await household();
    expect(await seenByMember()).toEqual([]);
    await owner.holdings.editProperty('flat', {}, true);
    await owner.holdings.putValuation('flat', valued('2027-02-01', 1200));
    expect(await seenByMember()).toEqual([1200]);
    expect([await totalOf(owner), await totalOf(member)]).toEqual([1205, 0]);
    await expect(member.holdings.editProperty('flat', { name: 'Benim' })).rejects.toThrow(
      'recordGone'
    );

    const undo = await owner.holdings.remove('flat');
    expect(await seenByMember()).toEqual([]);
    await undo();
    expect(await seenByMember()).toEqual([1200]);
    await owner.holdings.editProperty('flat', {}, false);
    expect(await seenByMember()).toEqual([]);
  });

  test.each([
    [
      'an edit',
      (phone: Phone) => phone.holdings.putValuation('flat', valued('2027-02-01', 1200)),
      [1200],
    ],
    ['a delete', (phone: Phone) => phone.holdings.remove('flat'), []],
  ])('follows %s made on a phone that did not know of the sharing', async (_, change, seen) => {
    const { owner, seenByMember } = await household();
    const tablet = await secondPhone(owner);
    await catchUp(tablet);
    await owner.holdings.editProperty('flat', {}, true);
    expect(await seenByMember()).toEqual([1000]);
    await change(tablet);
    await catchUp(tablet);
    expect(await seenByMember()).toEqual(seen);
  });
});
