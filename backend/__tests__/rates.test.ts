import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Rate } from '@evcek/core';
import { type LocalServer, startLocalServer } from '@evcek/dev/server/localServer';
import { loadPriceFeeds } from '../src/gateway/priceFeeds';
import { clientOf, newAddress, type Person, refusal, signInAt } from './support/client';

const bankXml = (dollar: string) => `<?xml version="1.0" encoding="UTF-8"?>
  <Rates>
    <Rate code="USD"><Unit>1</Unit><Buying note="cash">${dollar}</Buying></Rate>
    <Rate code="JPY"><Unit>100</Unit><Buying>27.5012</Buying></Rate>
    <Rate code="XDR"><Unit>1</Unit><Buying/></Rate>
  </Rates>`;

const LAYOUTS = {
  bank: {
    format: 'xml',
    rows: 'Rates.Rate',
    symbol: '@code',
    price: 'Buying',
    unit: 'Unit',
    currency: { fixed: 'TRY' },
  },
  coins: {
    format: 'json',
    symbol: '$key',
    price: 'usd',
    currency: { fixed: 'USD' },
    rename: { bitcoin: 'BTC' },
  },
  exchange: {
    format: 'json',
    rows: 'data.list',
    symbol: 'code',
    price: 'last',
    currency: 'in',
    decimalMark: ',',
    rename: { TL: 'TRY' },
  },
  gold: { format: 'json', symbol: { fixed: 'XAU' }, price: 'ounce', currency: { fixed: 'USD' } },
};

/** What each feed answers: a body, a status, or nothing at all. */
let answers: Record<string, string | number | null>;
let reads: string[];
let time = Date.parse('2027-01-15T09:00:00Z');
let folder: string;
let server: LocalServer;
let person: Person;
const warn = jest.spyOn(console, 'warn').mockImplementation();

const feedServer = createServer((request, response) => {
  const name = request.url!.slice(1).split('?')[0]!;
  const answer = request.headers['x-key'] === 'secret' ? answers[name] : 403;
  reads.push(name);
  if (typeof answer === 'number') response.writeHead(answer).end();
  else if (answer !== null) response.end(answer);
});

async function load(description: string) {
  const file = path.join(folder, 'feeds.json');
  await writeFile(file, description);
  return loadPriceFeeds(file);
}

const ratesOf = async (symbols: string): Promise<Rate[]> =>
  (await person.call(`GET /rates?symbols=${symbols}`)).body;
const quotesOf = async (symbols: string) =>
  (await ratesOf(symbols)).map(rate => `${rate.symbol} ${rate.priceInQuote} ${rate.quoteCurrency}`);

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'evcek-feeds-'));
  await once(feedServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = feedServer.address() as AddressInfo;
  const feeds = Object.entries(LAYOUTS).map(([name, layout]) => ({
    ...layout,
    name,
    url: `http://127.0.0.1:${port}/${name}?key=secret`,
    headers: { 'x-key': 'secret' },
    timeoutSeconds: 2,
  }));
  const priceFeeds = await load(`\ufeff${JSON.stringify(feeds)}\r\n`);
  server = await startLocalServer({ quiet: true, priceFeeds, now: () => new Date(time) });
  person = await signInAt(server.url, newAddress('kisi'), server.outbox.lastCode);
});

beforeEach(() => {
  time += 60_000;
  reads = [];
  answers = {
    bank: bankXml('42.1500'),
    coins: '{"bitcoin":{"usd":90000.5},"shib":{"usd":9.1e-7}}',
    exchange: '{"data":{"list":[{"code":"bimas","last":"1.540,25","in":"TL"},null]}}',
    gold: '{"ounce":"4,000.10"}',
  };
});

afterAll(async () => {
  feedServer.close().closeAllConnections();
  await server.close();
  await rm(folder, { recursive: true });
});

test('reads XML and JSON feeds, and divides a price quoted per 100 units', async () => {
  expect(await quotesOf('usd,JPY,XDR,BTC,SHIB,BIMAS,XAU,NONE,USD')).toEqual([
    'USD 42.15 TRY',
    'JPY 0.275012 TRY',
    'BTC 90000.5 USD',
    'SHIB 0.00000091 USD',
    'BIMAS 1540.25 TRY',
    'XAU 4000.1 USD',
  ]);
});

test('reads each feed once a minute, however many ask', async () => {
  await Promise.all(Array.from({ length: 10 }, () => ratesOf('USD')));
  answers.bank = bankXml('43');
  time += 59_000;
  expect(await quotesOf('USD')).toEqual(['USD 42.15 TRY']);
  expect(reads.sort()).toEqual(Object.keys(LAYOUTS));
  time += 1000;
  expect(await quotesOf('USD')).toEqual(['USD 43 TRY']);
});

test.each([
  ['an error', 500],
  ['nothing in time', null],
  ['a web page', '<html><body>Bakımdayız</body></html>'],
  ['half an answer', bankXml('42.15').split('2.15')[0]!],
  ['zero', bankXml('0.0000')],
  ['a negative price', bankXml('-42')],
  ['words', bankXml('NaN')],
  ['another decimal mark', bankXml('42,150')],
  ['an absurd price', bankXml('1e30')],
])('a feed that sends %s leaves the last good price with its true time', async (_, answer) => {
  const fetchedAt = new Date(time).toISOString();
  await ratesOf('USD');
  answers.bank = answer;
  time += 60_000;
  expect(await ratesOf('USD,XAU')).toEqual([
    { symbol: 'USD', priceInQuote: '42.15', quoteCurrency: 'TRY', fetchedAt },
    expect.objectContaining({ fetchedAt: new Date(time).toISOString() }),
  ]);
});

test('a later feed stands in while an earlier one is down, which is logged without its key', async () => {
  answers.exchange = '{"data":{"list":[{"code":"USD","last":"42,3","in":"TL"}]}}';
  expect(await quotesOf('USD')).toEqual(['USD 42.15 TRY']);
  answers.bank = 503;
  time += 60_000;
  expect(await quotesOf('USD')).toEqual(['USD 42.3 TRY']);
  expect(warn).toHaveBeenLastCalledWith(expect.stringMatching(/"bank".*503/));
  expect(JSON.stringify(warn.mock.calls)).not.toContain('secret');
});

test('refuses a caller with no session, and too many symbols', async () => {
  expect(await clientOf(server.url)('GET /rates?symbols=USD')).toEqual(
    refusal(401, 'unauthorised')
  );
  expect(await person.call(`GET /rates?symbols=${'A,'.repeat(251)}`)).toEqual(
    refusal(400, 'badRequest')
  );
});

test('a feeds file that cannot be used says what is wrong', async () => {
  const feed = { ...LAYOUTS.gold, name: 'gold', url: 'http://127.0.0.1/' };
  await expect(load('[{')).rejects.toThrow(/PRICE_FEEDS_FILE.*\n.*JSON/);
  await expect(load(JSON.stringify([{ ...feed, units: 'n' }]))).rejects.toThrow('"units"');
  await expect(load(JSON.stringify([{ ...feed, url: 'feed' }]))).rejects.toThrow('[0].url');
});
