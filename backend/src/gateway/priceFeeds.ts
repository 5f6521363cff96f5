import { type Rate, RATE_REFRESH_SECONDS } from '@evcek/core';
import { z } from 'zod';
import { type Feed, fetchFeed, readDescription, requestSchema } from './feeds/feed';
import { priceLayoutSchema, ratesIn } from './feeds/priceLayout';

export type PriceFeeds = readonly Feed<Rate>[];

const feedSchema = priceLayoutSchema.extend({
  ...requestSchema.shape,
  name: z.string().min(1),
  cacheSeconds: z.number().min(10).default(RATE_REFRESH_SECONDS),
});

function httpFeed(settings: z.output<typeof feedSchema>): Feed<Rate> {
  const { name, cacheSeconds } = settings;
  return {
    name,
    cacheSeconds,
    async read(now) {
      const { rates, doubled } = ratesIn(await fetchFeed(settings, now), settings, now);
      if (doubled.size > 0) {
        console.warn(
          `Feed "${name}" has several prices for ${[...doubled].join(', ')}, so none is used. To take the first, set "duplicates": "first".`
        );
      }
      if (rates.length === 0) throw new Error('Its answer holds no usable price.');
      return rates;
    },
  };
}

/** The feeds that the operator's file describes. With no file there are no prices. */
export async function loadPriceFeeds(file: string | undefined): Promise<PriceFeeds> {
  if (!file) return [];
  return (await readDescription('PRICE_FEEDS_FILE', file, z.array(feedSchema))).map(httpFeed);
}
