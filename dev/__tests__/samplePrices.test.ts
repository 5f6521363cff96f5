import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CURRENCIES, TICKER_NAMES } from '@evcek/frontend/src/constants/symbols';
import { createSamplePrices } from '../server/samplePrices';

test('the samples price all that the picker offers, until prices.json replaces them', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'evcek-prices-'));
  const read = () => createSamplePrices(folder)[0]!.read(new Date());
  const offered = [...CURRENCIES, ...Object.values(TICKER_NAMES).flatMap(Object.keys)];
  const priced = (await read()).map(rate => rate.symbol);
  expect(offered.filter(symbol => !priced.includes(symbol))).toEqual(['TRY']);

  const dollar = {
    symbol: 'USD',
    priceInQuote: '32.00',
    quoteCurrency: 'TRY',
    fetchedAt: '2025-01-10T09:00:00Z',
  };
  await writeFile(path.join(folder, 'prices.json'), JSON.stringify([dollar]));
  expect(await read()).toEqual([{ ...dollar, sample: true }]);
  await rm(folder, { recursive: true });
});
