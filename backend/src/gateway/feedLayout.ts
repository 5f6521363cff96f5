/** Finds the prices in a feed's answer, by the operator's description of where things are. */
import { normaliseCode, priceOfOne, type Rate, rateSchema } from '@evcek/core';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

/** A dotted path inside a row, or a value that holds for every row. */
const sourceSchema = z.union([
  z.string(),
  z.strictObject({ fixed: z.union([z.string(), z.number()]) }),
]);
const ROW_KEY = '$key';

export const feedLayoutSchema = z.strictObject({
  format: z.enum(['json', 'xml']),
  rows: z.string().default(''),
  symbol: sourceSchema,
  price: sourceSchema,
  unit: sourceSchema.default({ fixed: 1 }),
  currency: sourceSchema,
  decimalMark: z.enum(['.', ',']).default('.'),
  rename: z.record(z.string(), z.string()).default({}),
});
type FeedLayout = z.output<typeof feedLayoutSchema>;

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  parseTagValue: false,
  processEntities: false,
});

const NUMBERS = {
  '.': {
    pattern: /^(\d{1,20}|[1-9]\d{0,2}(,\d{3})+(?=\.))(\.\d{1,30})?(e[-+]?\d\d?)?$/i,
    grouping: ',',
  },
  ',': { pattern: /^(\d{1,20}|[1-9]\d{0,2}(\.\d{3})+)(,\d{1,30})?$/, grouping: '.' },
};

const isObject = (node: unknown): node is Record<string, unknown> =>
  typeof node === 'object' && node !== null;

const at = (root: unknown, path: string) =>
  path
    .split('.')
    .filter(Boolean)
    .reduce((node, key) => (isObject(node) ? node[key] : undefined), root);

/** With a dot for its decimal mark. Anything but a number above zero gives nothing. */
function numberFrom(value: unknown, decimalMark: FeedLayout['decimalMark']) {
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  const { pattern, grouping } = NUMBERS[typeof value === 'number' ? '.' : decimalMark];
  const text = String(value).trim();
  const number = text.replaceAll(grouping, '').replace(',', '.');
  return pattern.test(text) && Number(number) > 0 ? number : undefined;
}

function rowsIn(body: string, { format, rows, symbol }: FeedLayout): [string, unknown][] {
  const found = at(format === 'xml' ? xml.parse(body) : JSON.parse(body), rows);
  const isMany = isObject(found) && (Array.isArray(found) || symbol === ROW_KEY);
  return isMany ? Object.entries(found) : [['', found]];
}

/** A row that makes no sense is left out, and the others still count. */
export function ratesIn(body: string, layout: FeedLayout, now: Date): Rate[] {
  const renamed = new Map(Object.entries(layout.rename));
  const codeFrom = (value: unknown) =>
    typeof value === 'string' && normaliseCode(renamed.get(value) ?? value);

  return rowsIn(body, layout).flatMap(([key, row]) => {
    function pick(source: FeedLayout['symbol']) {
      if (typeof source !== 'string') return source.fixed;
      const node = source === ROW_KEY ? key : at(row, source);
      return isObject(node) ? node['#text'] : node;
    }
    const price = numberFrom(pick(layout.price), layout.decimalMark);
    const units = numberFrom(pick(layout.unit), layout.decimalMark);
    const rate = rateSchema.safeParse({
      symbol: codeFrom(pick(layout.symbol)),
      priceInQuote: price && units && priceOfOne(price, units),
      quoteCurrency: codeFrom(pick(layout.currency)),
      fetchedAt: now.toISOString(),
    });
    return rate.data ?? [];
  });
}
