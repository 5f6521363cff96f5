import { readFile } from 'node:fs/promises';
import { type Rate, RATE_REFRESH_SECONDS } from '@evcek/core';
import { z } from 'zod';
import { feedLayoutSchema, ratesIn } from './feedLayout';

export interface PriceFeed {
  /** For the log. An address can hold a key, so it is never logged. */
  name: string;
  cacheSeconds: number;
  /** Every usable price that the feed has now. */
  read(now: Date): Promise<Rate[]>;
}
export type PriceFeeds = readonly PriceFeed[];

const feedSchema = feedLayoutSchema.extend({
  name: z.string().min(1),
  url: z
    .url({ protocol: /^https?$/ })
    .refine(url => !/^[^/]*\/\/[^/?#]*@/.test(url), 'Put credentials in "headers"'),
  headers: z.record(z.string(), z.string()).default({}),
  /** The app waits 15 seconds for the server, which must have time left to send its cache. */
  timeoutSeconds: z.number().positive().max(10).default(5),
  cacheSeconds: z.number().min(10).default(RATE_REFRESH_SECONDS),
});

function httpFeed(settings: z.output<typeof feedSchema>): PriceFeed {
  const { name, url, headers, timeoutSeconds, cacheSeconds } = settings;
  return {
    name,
    cacheSeconds,
    async read(now) {
      const signal = AbortSignal.timeout(Math.ceil(timeoutSeconds * 1000));
      const response = await fetch(url, { headers, signal });
      const body = await response.text();
      if (!response.ok) throw new Error(`It answered with status ${response.status}.`);
      const rates = ratesIn(body, settings, now);
      if (rates.length === 0) throw new Error('Its answer holds no usable price.');
      return rates;
    },
  };
}

/** The feeds that the operator's file describes. With no file there are no prices. */
export async function loadPriceFeeds(file: string | undefined): Promise<PriceFeeds> {
  if (!file) return [];
  try {
    const described: unknown = JSON.parse(new TextDecoder().decode(await readFile(file)));
    return z.array(feedSchema).parse(described).map(httpFeed);
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`PRICE_FEEDS_FILE (${file}) cannot be used:\n${reason}`, { cause });
  }
}
