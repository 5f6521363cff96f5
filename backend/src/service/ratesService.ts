import { comparePlain, type Rate } from '@evcek/core';
import type { PriceFeed } from '../gateway/priceFeeds';
import type { ServerContext } from './context';

/** A feed's last good prices. However many ask, the feed itself is read once in its cache time. */
function cached(feed: PriceFeed, now: () => Date) {
  const lastGood = new Map<string, Rate>();
  /** The prices of the latest reading, which is none if that failed. */
  let current = Promise.resolve(new Map<string, Rate>());
  let triedAt = -Infinity;

  async function readAgain() {
    const rates = await feed.read(now()).catch((error: unknown) => {
      console.warn(`Price feed "${feed.name}" failed. ${String(error)}`);
      return [];
    });
    for (const rate of rates) lastGood.set(rate.symbol, rate);
    return new Map(rates.map(rate => [rate.symbol, rate]));
  }

  return async () => {
    if (Math.abs(now().getTime() - triedAt) >= feed.cacheSeconds * 1000) {
      triedAt = now().getTime();
      current = readAgain();
    }
    return { current: await current, lastGood };
  };
}

export function createRatesService({ priceFeeds, now }: ServerContext) {
  const readers = priceFeeds.map(feed => cached(feed, now));

  return {
    /** From the first feed that has the symbol now, or else the newest that any of them had. */
    async read(symbols: readonly string[]): Promise<Rate[]> {
      const feeds = await Promise.all(readers.map(read => read()));
      return [...new Set(symbols)].flatMap(symbol => {
        const fresh = feeds.flatMap(({ current }) => current.get(symbol) ?? []);
        const older = feeds
          .flatMap(({ lastGood }) => lastGood.get(symbol) ?? [])
          .sort((a, b) => comparePlain(b.fetchedAt, a.fetchedAt));
        return fresh[0] ?? older[0] ?? [];
      });
    },
  };
}

export type RatesService = ReturnType<typeof createRatesService>;
