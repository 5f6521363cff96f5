import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { PriceFeeds } from '@evcek/backend/src/gateway/priceFeeds';
import { type Rate, rateSchema } from '@evcek/core';

/** Made-up round figures for every symbol in the picker, by the currency they are quoted in. */
const PRICES = {
  TRY: `USD 42, EUR 49, GBP 56, CHF 52.5, JPY 0.275, SAR 11.2, AED 11.45, AUD 27.5, CAD 30,
    AZN 24.7, CNY 5.9, DKK 6.55, KWD 137, NOK 4.15, RUB 0.52, SEK 4.45,
    AKBNK 64, ARCLK 115, ASELS 205, BIMAS 540, EREGL 27.5, FROTO 96, GARAN 138, ISCTR 13.5,
    KCHOL 172, PGSUS 212, SAHOL 84, SISE 37, TCELL 98, THYAO 295, TUPRS 192, YKBNK 34`,
  USD: `XAU 4000, AAPL 150, AMZN 220, GOOGL 250, MSFT 500, NVDA 180, TSLA 400,
    BTC 90000, ETH 3200, USDT 1, USDC 1, BNB 900, SOL 140, XRP 2.2, ADA 0.45, AVAX 15, DOGE 0.15`,
};

export const sampleRates = (now: Date): Rate[] =>
  Object.entries(PRICES).flatMap(([quoteCurrency, list]) =>
    list.split(',').map(entry => {
      const [symbol, priceInQuote] = entry.trim().split(' ');
      return rateSchema.parse({
        symbol,
        priceInQuote,
        quoteCurrency,
        fetchedAt: now.toISOString(),
      });
    })
  );

/** `prices.json` in the data folder, where there is one, replaces the samples. Edits show at once. */
export function createSamplePrices(dataDir: string | undefined): PriceFeeds {
  const file = dataDir && path.join(dataDir, 'prices.json');

  async function read(now: Date): Promise<Rate[]> {
    const rates =
      file && existsSync(file)
        ? rateSchema.array().parse(JSON.parse(new TextDecoder().decode(await readFile(file))))
        : sampleRates(now);
    return rates.map(rate => ({ ...rate, sample: true }));
  }

  return [{ name: 'prices.json', cacheSeconds: 0, read }];
}
