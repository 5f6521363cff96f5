import { type Rate, rateKey } from '@evcek/core';
import { type LocalServer, startLocalServer } from '@evcek/dev/server/localServer';
import { loadPriceFeeds } from '../src/gateway/priceFeeds';
import { newAddress, type Person, refusal, signInAt } from './support/client';
import { type FeedProvider, startFeedProvider } from './support/feedProvider';

/** Each has the layout of a real provider's answer. The figures are made up. */
const LAYOUTS = {
  yahoo: {
    format: 'json',
    assetClass: 'stock',
    rows: 'quoteResponse.result',
    symbol: 'symbol',
    price: 'regularMarketPrice',
    currency: 'currency',
    time: 'regularMarketTime',
    dropSuffixes: ['.IS', '.L'],
  },
  tcmb: {
    format: 'xml',
    rows: 'Tarih_Date.Currency',
    symbol: '@Kod',
    price: 'ForexBuying',
    unit: 'Unit',
    currency: { fixed: 'TRY' },
    time: '$root.Tarih_Date.@Tarih',
    timeFormat: 'dd.MM.yyyy',
  },
  ecb: {
    format: 'xml',
    rows: 'gesmes:Envelope.Cube.Cube.Cube',
    symbol: '@currency',
    price: '@rate',
    currency: { fixed: 'EUR' },
    inverse: true,
    time: '$root.gesmes:Envelope.Cube.Cube.@time',
  },
  truncgil: {
    format: 'json',
    symbol: '$key',
    price: 'Alış',
    currency: { fixed: 'TRY' },
    decimalMark: ',',
    rename: { ons: 'XAU' },
    time: '$root.Update_Date',
  },
  coins: { format: 'json', symbol: 'symbol', price: 'current_price', currency: { fixed: 'USD' } },
  ranked: {
    format: 'json',
    assetClass: 'crypto',
    symbol: 'symbol',
    price: 'current_price',
    currency: { fixed: 'USD' },
    duplicates: 'first',
  },
};

let time = Date.parse('2027-01-15T09:00:00Z');
let provider: FeedProvider;
let server: LocalServer;
let person: Person;
const warn = jest.spyOn(console, 'warn').mockImplementation();

const ratesOf = async (symbols: string): Promise<Rate[]> =>
  (await person.call(`GET /rates?symbols=${symbols}`)).body;
const quotesOf = async (symbols: string) =>
  (await ratesOf(symbols)).map(
    rate => `${rateKey(rate)} ${rate.priceInQuote} ${rate.quoteCurrency}`
  );

function listStocks(...rows: [symbol: string, price: number, currency: string, time?: unknown][]) {
  const result = rows.map(
    ([symbol, regularMarketPrice, currency, regularMarketTime = 1_799_000_000]) => ({
      symbol,
      regularMarketPrice,
      currency,
      regularMarketTime,
    })
  );
  provider.answers.yahoo = { body: { quoteResponse: { result, error: null } } };
}
const coins = (...rows: [string, number][]) => ({
  body: rows.map(([symbol, price]) => ({ symbol, current_price: price })),
});
const ecb = (rates: Record<string, string>) => ({
  body: `<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"><Cube><Cube time='2027-01-14'>
    ${Object.entries(rates)
      .map(([code, rate]) => `<Cube currency='${code}' rate='${rate}'/>`)
      .join('')}
    </Cube></Cube></gesmes:Envelope>`,
});

beforeAll(async () => {
  provider = await startFeedProvider();
  const feeds = Object.entries(LAYOUTS).map(([name, layout]) => ({
    ...layout,
    name,
    url: provider.urlOf(name),
  }));
  const priceFeeds = await loadPriceFeeds(await provider.fileWith(feeds));
  server = await startLocalServer({ quiet: true, priceFeeds, now: () => new Date(time) });
  person = await signInAt(server.url, newAddress('kisi'), server.outbox.lastCode);
});

beforeEach(() => {
  time += 60_000;
  for (const name of Object.keys(LAYOUTS)) provider.answers[name] = { status: 404 };
});

afterAll(() => Promise.all([provider.close(), server.close()]));

test('fault, feed: a price in pence is a hundredth of a pound, and a suffix can be dropped', async () => {
  listStocks(
    ['VOD.L', 7250, 'GBp'],
    ['BP.L', 431.5, 'GBX'],
    ['VUSA.L', 95, 'GBP'],
    ['THYAO.IS', 295.25, 'TRY'],
    ['BRK.B', 500, 'USD']
  );
  expect(await quotesOf('stock:VOD,stock:BP,stock:VUSA,stock:thyao,stock:BRK.B')).toEqual([
    'stock:VOD 72.5 GBP',
    'stock:BP 4.315 GBP',
    'stock:VUSA 95 GBP',
    'stock:THYAO 295.25 TRY',
    'stock:BRK.B 500 USD',
  ]);
});

test('fault, feed: a symbol with two prices has none, and the log names it', async () => {
  provider.answers.coins = coins(['ton', 2.1], ['eth', 3200], ['ton', 0.7], ['eth', 3200]);
  expect(await quotesOf('TON,ETH')).toEqual(['ETH 3200 USD']);
  expect(warn).toHaveBeenCalledWith(expect.stringMatching(/"coins".* for TON,.*"duplicates"/));
});

test('a feed in order of rank can be told to take the first of two prices', async () => {
  provider.answers.ranked = coins(['uni', 7], ['uni', 0.01]);
  expect(await quotesOf('crypto:UNI')).toEqual(['crypto:UNI 7 USD']);
});

test("fault, feed: a price carries the feed's own time, however lately it was read", async () => {
  provider.answers.tcmb = {
    body: '<Tarih_Date Tarih="08.01.2027" Date="01/08/2027"><Currency Kod="CHF"><Unit>1</Unit><ForexBuying>52.5</ForexBuying></Currency></Tarih_Date>',
  };
  listStocks(
    ['AAPL', 150, 'USD'],
    ['MSFT', 500, 'USD', 1_900_000_000],
    ['NVDA', 180, 'USD', 'soon']
  );
  expect((await ratesOf('CHF,AAPL,MSFT,NVDA')).map(({ fetchedAt }) => fetchedAt)).toEqual([
    '2027-01-08T20:59:59.999Z',
    '2027-01-03T18:13:20.000Z',
    new Date(time).toISOString(),
  ]);
});

test('fault, feed: with no time described, a price is as old as the file that holds it', async () => {
  provider.answers.coins = {
    ...coins(['ada', 0.45]),
    headers: { 'last-modified': 'Fri, 08 Jan 2027 12:30:00 GMT' },
  };
  expect(await ratesOf('ADA')).toMatchObject([{ fetchedAt: '2027-01-08T12:30:00.000Z' }]);
});

test('fault, feed: rates quoted per euro are turned round, into lira where the feed has it', async () => {
  provider.answers.ecb = ecb({ USD: '1.25', JPY: '160.00', TRY: '50.0000' });
  expect(await quotesOf('USD,JPY,EUR,TRY')).toEqual(['USD 40 TRY', 'JPY 0.3125 TRY', 'EUR 50 TRY']);
  provider.answers.ecb = ecb({ USD: '1.25' });
  time += 60_000;
  expect(await quotesOf('USD')).toEqual(['USD 0.8 EUR']);
});

test('fault, feed: a price written with a sign is read, in the currency of that sign', async () => {
  provider.answers.truncgil = {
    body: {
      Update_Date: '2027-01-15 11:45:02',
      GBP: { Alış: '56,1284' },
      SAR: { Alış: '11,20 TL' },
      ons: { Alış: '$3.995,89' },
    },
  };
  expect(await quotesOf('GBP,SAR,XAU')).toEqual([
    'GBP 56.1284 TRY',
    'SAR 11.2 TRY',
    'XAU 3995.89 USD',
  ]);
  expect(await ratesOf('XAU')).toMatchObject([{ fetchedAt: '2027-01-15T08:45:02.000Z' }]);
});

test("fault, price: a stock named BTC never has Bitcoin's price, and a request with no class is answered as before", async () => {
  provider.answers.coins = coins(['btc', 90_000]);
  expect(await quotesOf('stock:BTC,crypto:BTC,BTC')).toEqual([
    'crypto:BTC 90000 USD',
    'BTC 90000 USD',
  ]);
  listStocks(['BTC', 40, 'USD']);
  time += 60_000;
  expect(await quotesOf('stock:BTC,crypto:BTC,BTC')).toEqual([
    'stock:BTC 40 USD',
    'crypto:BTC 90000 USD',
    'BTC 90000 USD',
  ]);
  expect(await person.call('GET /rates?symbols=bond:BTC')).toEqual(refusal(400, 'badRequest'));
});

describe('fault, feed: a 429 brings a pause', () => {
  /** The minutes, counted from the first refusal, in which the feed was read. */
  async function minutesRead(headers?: Record<string, string>) {
    provider.answers.coins = { status: 429, headers };
    const minutes: number[] = [];
    for (let minute = 0; minute < 15; minute += 1, time += 60_000) {
      const before = provider.readsOf('coins');
      expect(await quotesOf('SOL')).toEqual(['SOL 140 USD']);
      if (provider.readsOf('coins') > before) minutes.push(minute);
    }
    return minutes;
  }

  beforeEach(async () => {
    time += 3_600_000;
    provider.answers.coins = coins(['sol', 140]);
    await ratesOf('SOL');
    time += 60_000;
  });

  test('for the seconds that it names', async () => {
    expect(await minutesRead({ 'retry-after': '600' })).toEqual([0, 10]);
  });

  test('until the date that it names', async () => {
    expect(await minutesRead({ 'retry-after': new Date(time + 9 * 60_000).toUTCString() })).toEqual(
      [0, 9]
    );
  });

  test('that doubles where it names none', async () => {
    expect(await minutesRead()).toEqual([0, 2, 6, 14]);
  });
});
