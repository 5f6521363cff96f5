import { z } from 'zod';
import { decimalSchema, instantSchema, periodSchema } from '../model/fields';
import { symbolSchema } from '../model/holding';
import { normaliseCode } from '../text';
import type { Route } from './route';

export const RATE_REFRESH_SECONDS = 60;
export const MAX_RATE_SYMBOLS = 250;

/** The classes whose symbols users type freely, so that a stock and a coin can have the same one. */
export const tickerClassSchema = z.enum(['stock', 'crypto']);
export type TickerClass = z.infer<typeof tickerClassSchema>;

const listingSchema = z.object({ symbol: symbolSchema, assetClass: tickerClassSchema.optional() });
/** What a price is asked for: a stock, a coin or, with no class, a currency or gold. */
export type Listing = z.infer<typeof listingSchema>;

/** A listing as a request and a table of rates write it: `USD`, `stock:THYAO`, `crypto:BTC`. */
export const rateKey = ({ symbol, assetClass }: Listing) =>
  assetClass ? `${assetClass}:${symbol}` : symbol;

const WELL_KNOWN_COIN = /^(BTC|ETH|USDT|USDC|BNB|SOL|XRP|ADA|AVAX|DOGE|TRX|DOT|LINK|LTC|BCH|SHIB)$/;
const WELL_KNOWN_MONEY =
  /^(XAU|XAG|TRY|USD|EUR|GBP|CHF|AED|AUD|AZN|CAD|CNY|DKK|JPY|KRW|KWD|NOK|PKR|QAR|RON|RUB|SAR|SEK)$/;

/** Whether a price that came with no class can be this listing's. A bare BTC is never a stock's. */
export const fitsUnclassedPrice = ({ symbol, assetClass }: Listing) =>
  !assetClass ||
  !(WELL_KNOWN_MONEY.test(symbol) || (assetClass === 'stock' && WELL_KNOWN_COIN.test(symbol)));

function listingFrom(key: string) {
  const colon = key.indexOf(':');
  const symbol = key.slice(colon + 1);
  return colon < 0 ? { symbol } : { symbol, assetClass: key.slice(0, colon).toLowerCase() };
}

export const rateSchema = listingSchema.extend({
  /** Of one unit. Gold is `XAU`, by the troy ounce. */
  priceInQuote: decimalSchema,
  quoteCurrency: symbolSchema,
  /** When the price held: the feed's own time or, if it gives none, when the server read it. */
  fetchedAt: instantSchema,
  /** Set on a price that is not the market's, which the app then says. */
  sample: z.literal(true).optional(),
});
export type Rate = z.infer<typeof rateSchema>;

/** The first month that TÜİK published on the base 2025=100. The server holds none before it. */
export const FIRST_SERVED_INDEX_MONTH = '2026-01';

/** One month of the consumer price index (TÜFE), on the base 2025=100. */
export const indexMonthSchema = z.object({ period: periodSchema, index: decimalSchema });
export type IndexMonth = z.infer<typeof indexMonthSchema>;

export const rateRoutes = {
  read: {
    method: 'GET',
    path: '/rates',
    summary: 'Read the last good price of each symbol that has one',
    query: z.object({
      symbols: z
        .string()
        .describe('Such as USD,XAU,stock:THYAO,crypto:BTC. A bare symbol matches any class.')
        .transform((list): unknown =>
          normaliseCode(list).split(',').filter(Boolean).map(listingFrom)
        )
        .pipe(z.array(listingSchema).max(MAX_RATE_SYMBOLS)),
    }),
    answer: z.array(rateSchema),
  },
  priceIndex: {
    method: 'GET',
    path: '/price-index',
    summary: 'Read the months of the consumer price index that the server holds, oldest first',
    answer: z.array(indexMonthSchema),
  },
} satisfies Record<string, Route>;
