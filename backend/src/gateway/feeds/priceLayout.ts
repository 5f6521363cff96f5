/** Finds the prices in a feed's answer, by the operator's description of where things are. */
import {
  LIRA,
  normaliseCode,
  priceOfOne,
  type Rate,
  rateSchema,
  tickerClassSchema,
} from '@evcek/core';
import { XMLParser } from 'fast-xml-parser';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import type { FeedAnswer } from './feed';
import { at, isObject, numberFrom, timeFrom } from './values';

/** A dotted path inside a row, or a value that holds for every row. */
const sourceSchema = z.union([
  z.string(),
  z.strictObject({ fixed: z.union([z.string(), z.number()]) }),
]);
const ROW_KEY = '$key';
const ROOT = '$root.';

export const priceLayoutSchema = z.strictObject({
  format: z.enum(['json', 'xml']),
  rows: z.string().default(''),
  symbol: sourceSchema,
  price: sourceSchema,
  unit: sourceSchema.default({ fixed: 1 }),
  currency: sourceSchema,
  assetClass: tickerClassSchema.optional(),
  time: z.string().optional(),
  timeFormat: z.string().optional(),
  timeZone: z
    .string()
    .refine(zone => IANAZone.isValidZone(zone), 'Name a zone such as Europe/Berlin')
    .default('Europe/Istanbul'),
  decimalMark: z.enum(['.', ',']).default('.'),
  rename: z.record(z.string(), z.string()).default({}),
  dropSuffixes: z.array(z.string().min(1)).default([]),
  inverse: z.boolean().default(false),
  duplicates: z.enum(['skip', 'first']).default('skip'),
});
type PriceLayout = z.output<typeof priceLayoutSchema>;

/** `units` of `symbol` are worth `price` of `currency`. */
interface Quote {
  symbol: string;
  units: string;
  price: string;
  currency: string;
  time: Date;
}

/** Exchanges that quote in hundredths: pence, cents and agorot. Only the case tells GBp from GBP. */
const HUNDREDTHS = new Map(
  Object.entries({ GBp: 'GBP', GBX: 'GBP', ZAc: 'ZAR', ZAC: 'ZAR', ILA: 'ILS' })
);
const WRITTEN_WITH_DOLLAR_SIGN = /^(USD[TC]|AUD|CAD|HKD|NZD|SGD)$/;

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  parseTagValue: false,
  processEntities: false,
});

function rowsIn(answer: unknown, { rows, symbol }: PriceLayout): [string, unknown][] {
  const found = at(answer, rows);
  const isMany = isObject(found) && (Array.isArray(found) || symbol === ROW_KEY);
  return isMany ? Object.entries(found) : [['', found]];
}

/** A sign beside the price wins over the described currency: lira feeds give the ounce as "$…". */
function inWholeUnits(price: { digits: string; currency?: string }, described: string) {
  const agrees = price.currency === 'USD' && WRITTEN_WITH_DOLLAR_SIGN.test(described);
  const currency = agrees ? described : (price.currency ?? described);
  const whole = HUNDREDTHS.get(currency);
  return whole
    ? { price: priceOfOne(price.digits, '100'), currency: whole }
    : { price: price.digits, currency: normaliseCode(currency) };
}

function quotesIn({ body, writtenAt }: FeedAnswer, layout: PriceLayout, now: Date): Quote[] {
  const answer: unknown = layout.format === 'xml' ? xml.parse(body) : JSON.parse(body);
  const renamed = new Map(Object.entries(layout.rename));
  function symbolFrom(text: string) {
    const suffix = layout.dropSuffixes.find(one => text.endsWith(one)) ?? '';
    return normaliseCode(renamed.get(text) ?? text.slice(0, text.length - suffix.length));
  }

  return rowsIn(answer, layout).flatMap(([key, row]) => {
    function pick(source: PriceLayout['symbol']) {
      if (typeof source !== 'string') return source.fixed;
      if (source === ROW_KEY) return key;
      const node = source.startsWith(ROOT)
        ? at(answer, source.slice(ROOT.length))
        : at(row, source);
      return isObject(node) ? node['#text'] : node;
    }
    const symbol = pick(layout.symbol);
    const currency = pick(layout.currency);
    const price = numberFrom(pick(layout.price), layout.decimalMark);
    const units = numberFrom(pick(layout.unit), layout.decimalMark)?.digits;
    const time = layout.time ? timeFrom(pick(layout.time), layout, now) : writtenAt;
    if (typeof symbol !== 'string' || typeof currency !== 'string') return [];
    if (!price || !units || !time) return [];
    const quoted = inWholeUnits(price, renamed.get(currency) ?? currency);
    return { symbol: symbolFrom(symbol), units, time, ...quoted };
  });
}

/**
 * For a feed that says how much of each symbol its base currency buys. If the lira is among them,
 * all are priced in lira, the base too, which saves a step in the chain and its rounding.
 */
function turnedRound(quotes: Quote[]): Quote[] {
  const turned = quotes.map(quote => ({ ...quote, price: quote.units, units: quote.price }));
  const lira = quotes.find(({ symbol }) => symbol === LIRA);
  if (!lira) return turned;

  const base = { ...lira, symbol: lira.currency, currency: LIRA };
  const inLira = (quote: Quote) => ({
    ...quote,
    price: String((Number(quote.price) * Number(base.price)) / Number(base.units)),
    currency: LIRA,
  });
  return [
    base,
    ...turned
      .filter(({ symbol }) => symbol !== LIRA && symbol !== base.symbol)
      .map(quote => (quote.currency === base.symbol ? inLira(quote) : quote)),
  ];
}

/**
 * A row that makes no sense is left out, and the others still count. `doubled` has the symbols
 * that were left out because two rows give them different prices.
 */
export function ratesIn(answer: FeedAnswer, layout: PriceLayout, now: Date) {
  const quotes = quotesIn(answer, layout, now);
  const rates = new Map<string, Rate>();
  const doubled = new Set<string>();
  for (const quote of layout.inverse ? turnedRound(quotes) : quotes) {
    const { data: rate } = rateSchema.safeParse({
      symbol: quote.symbol,
      assetClass: layout.assetClass,
      priceInQuote: priceOfOne(quote.price, quote.units),
      quoteCurrency: quote.currency,
      fetchedAt: quote.time.toISOString(),
    });
    if (!rate) continue;
    const first = rates.get(rate.symbol) ?? rate;
    rates.set(rate.symbol, first);
    const agrees =
      first.priceInQuote === rate.priceInQuote && first.quoteCurrency === rate.quoteCurrency;
    if (!agrees && layout.duplicates === 'skip') doubled.add(rate.symbol);
  }
  return { rates: [...rates.values()].filter(({ symbol }) => !doubled.has(symbol)), doubled };
}
