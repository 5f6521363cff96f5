import { startLocalServer } from '@evcek/dev/server/localServer';
import { PortfolioPage } from '../pages/PortfolioPage';
import { test as base } from './fixtures';

export { expect } from './fixtures';

/** By symbol, as `'32.00 TRY'`. */
type Prices = Record<string, string>;

const FETCHED_AT = '2027-01-15T06:41:00.000Z';

/** The usual fixtures, over a server whose price feed says what the test sets. */
export const test = base.extend<{ portfolio: PortfolioPage }, { market: { prices: Prices } }>({
  market: [({}, use) => use({ prices: {} }), { scope: 'worker' }],
  server: [
    async ({ market }, use) => {
      const read = () =>
        Promise.resolve(
          Object.entries(market.prices).map(([symbol, quote]) => {
            const [priceInQuote = '', quoteCurrency = ''] = quote.split(' ');
            return { symbol, priceInQuote, quoteCurrency, fetchedAt: FETCHED_AT };
          })
        );
      const priceFeeds = [{ name: 'test', cacheSeconds: 0, read }];
      const server = await startLocalServer({ quiet: true, priceFeeds });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  portfolio: ({ app }, use) => use(new PortfolioPage(app)),
});
