import { type LocalServer, startLocalServer } from '@evcek/dev/server/localServer';
import { loadIndexFeed } from '../src/gateway/feeds/indexFeed';
import { openStore } from '../src/repository/store';
import { createPriceIndexService, type PriceIndexService } from '../src/service/priceIndexService';
import { newAddress, type Person, signInAt } from './support/client';
import { ENGINES, type TestDatabase } from './support/databases';
import { type FeedProvider, startFeedProvider } from './support/feedProvider';

const warn = jest.spyOn(console, 'warn').mockImplementation();

/** The figures after October 2026 are made up. */
describe.each(ENGINES)('the price index on $engine', ({ createDatabase }) => {
  let time = Date.parse('2027-02-10T09:00:00Z');
  let provider: FeedProvider;
  let database: TestDatabase;
  let server: LocalServer;
  let operator: PriceIndexService;
  let person: Person;

  const served = async (): Promise<string[]> =>
    (await person.call('GET /price-index')).body.map((month: object) =>
      Object.values(month).join(' ')
    );

  function publish(months: Record<string, string | null>) {
    const items = Object.entries(months).map(([Tarih, value]) => ({
      Tarih,
      TP_TUKFIY2025_GENEL: value,
      UNIXTIME: { $numberLong: '1' },
    }));
    provider.answers.evds = { body: { totalCount: items.length, items } };
    time += 6 * 3_600_000;
  }

  beforeAll(async () => {
    [provider, database] = await Promise.all([startFeedProvider(), createDatabase()]);
    const context = { store: await openStore(database.dialect()), now: () => new Date(time) };
    const indexFeed = await loadIndexFeed(await provider.fileWith({ url: provider.urlOf('evds') }));
    server = await startLocalServer({ ...context, indexFeed, quiet: true });
    operator = createPriceIndexService(context);
    person = await signInAt(server.url, newAddress('kisi'), server.outbox.lastCode);
  });
  beforeEach(async () => {
    publish({});
    await database.run('TRUNCATE price_index');
  });
  afterAll(async () => {
    await Promise.all([provider.close(), server.close()]);
    await database.drop();
  });

  it("takes an EVDS reply's published months, and keeps them when the feed fails", async () => {
    publish({
      '2025-12': '110.39',
      '2026-9': '137.23000000',
      '2026-11': '142.50000000',
      '2026-12': null,
      '2027-1': '',
    });
    expect(await served()).toEqual(['2026-09 137.23', '2026-11 142.5']);
    publish({});
    expect(await served()).toEqual(['2026-09 137.23', '2026-11 142.5']);
  });

  it('takes nothing from a series on another base, and logs why', async () => {
    publish({ '2026-11': '4536.10' });
    expect(await served()).toEqual([]);
    expect(warn).toHaveBeenLastCalledWith(expect.stringContaining('base 2025=100'));
  });

  it("keeps the operator's month over the feed's, until it is removed", async () => {
    await operator.add('2026-11', '141');
    expect(await operator.add('2026-11', '143,20')).toBe('The index for 2026-11 is 143.2.');
    publish({ '2026-11': '142.5' });
    expect(await served()).toEqual(['2026-11 143.2']);
    await operator.remove('2026-11');
    expect(await served()).toEqual([]);
    await expect(operator.remove('2026-11')).rejects.toThrow('holds no index');
  });

  it.each([
    ['2026-11', '1432.0', 'too far from 140.77 for 2026-10'],
    ['2026-11', '31.07', 'too far'],
    ['2027-02', '150', 'not over yet'],
    ['2025-12', '110.39', 'from 2026-01 on'],
    ['2026-13', '143', 'such as'],
    ['2026-11', 'abc', 'such as'],
  ])('refuses %s %s', async (period, index, reason) => {
    await expect(operator.add(period, index)).rejects.toThrow(reason);
  });
});
