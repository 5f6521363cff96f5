import type { PriceFeeds } from '@evcek/backend/src/gateway/priceFeeds';

export function createSamplePrices(_dataDir: string | undefined): PriceFeeds {
  return {};
}
