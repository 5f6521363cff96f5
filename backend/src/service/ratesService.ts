import {
  comparePlain,
  fitsUnclassedPrice,
  type Listing,
  type Rate,
  rateKey,
  tickerClassSchema,
} from '@evcek/core';
import type { Feed } from '../gateway/feeds/feed';
import type { ServerContext } from './context';
import { pacedFeed } from './pacedFeed';

/** A feed's prices by key: those of its latest reading, and the last good one of each. */
function cached(feed: Feed<Rate>, now: () => Date) {
  const lastGood = new Map<string, Rate>();
  return pacedFeed(feed, now, rates => {
    const current = new Map(rates.map(rate => [rateKey(rate), rate]));
    for (const [key, rate] of current) lastGood.set(key, rate);
    return { current, lastGood };
  });
}

/** A listing's own key, and then those that can stand in where the feed or the request names no class. */
function keysFor(listing: Listing) {
  const { symbol } = listing;
  if (listing.assetClass)
    return [rateKey(listing), ...(fitsUnclassedPrice(listing) ? [symbol] : [])];
  const classed = tickerClassSchema.options.map(assetClass => ({ symbol, assetClass }));
  return [symbol, ...classed.filter(fitsUnclassedPrice).map(rateKey)];
}

export function createRatesService({ priceFeeds, now }: ServerContext) {
  const readers = priceFeeds.map(feed => cached(feed, now));

  return {
    /** Each price carries the class that it was asked with. */
    async read(listings: readonly Listing[]): Promise<Rate[]> {
      const feeds = await Promise.all(readers.map(read => read()));

      /** From the first feed that has it now, or else the newest that any of them had. */
      function bestUnder(key: string) {
        const fresh = feeds.flatMap(({ current }) => current.get(key) ?? []);
        const older = feeds
          .flatMap(({ lastGood }) => lastGood.get(key) ?? [])
          .sort((a, b) => comparePlain(b.fetchedAt, a.fetchedAt));
        return fresh[0] ?? older[0] ?? [];
      }

      const unique = new Map(listings.map(listing => [rateKey(listing), listing]));
      return [...unique.values()].flatMap(listing => {
        const [rate] = keysFor(listing).flatMap(bestUnder);
        return rate ? { ...rate, assetClass: listing.assetClass } : [];
      });
    },
  };
}

export type RatesService = ReturnType<typeof createRatesService>;
