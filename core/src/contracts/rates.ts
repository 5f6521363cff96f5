import { z } from 'zod';
import { decimalSchema, instantSchema } from '../model/fields';
import { symbolSchema } from '../model/holding';
import { normaliseCode } from '../text';
import type { Route } from './route';

export const RATE_REFRESH_SECONDS = 60;
export const MAX_RATE_SYMBOLS = 250;

export const rateSchema = z.object({
  symbol: symbolSchema,
  /** Of one unit. Gold is `XAU`, by the troy ounce. */
  priceInQuote: decimalSchema,
  quoteCurrency: symbolSchema,
  fetchedAt: instantSchema,
  /** Set on a price that is not the market's, which the app then says. */
  sample: z.literal(true).optional(),
});
export type Rate = z.infer<typeof rateSchema>;

export const rateRoutes = {
  read: {
    method: 'GET',
    path: '/rates',
    summary: 'Read the last good price of each symbol that has one',
    query: z.object({
      symbols: z
        .string()
        .transform(list => normaliseCode(list).split(',').filter(Boolean))
        .pipe(z.array(symbolSchema).max(MAX_RATE_SYMBOLS)),
    }),
    answer: z.array(rateSchema),
  },
} satisfies Record<string, Route>;
