import { type IndexMonth, indexMonthSchema, periodFrom } from '@evcek/core';
import { z } from 'zod';
import { type Feed, fetchFeed, readDescription, requestSchema } from './feed';
import { at, numberFrom } from './values';

export type IndexFeed = Feed<IndexMonth>;

/** The defaults describe the central bank's EVDS, asked for the series TP.TUKFIY2025.GENEL. */
const descriptionSchema = requestSchema.extend({
  rows: z.string().default('items'),
  month: z.string().default('Tarih'),
  value: z.string().default('TP_TUKFIY2025_GENEL'),
  cacheSeconds: z
    .number()
    .min(10)
    .default(6 * 60 * 60),
});

/** `2026-02`, or `2026-2` as EVDS writes it. A day after the month is ignored. */
export function periodIn(text: unknown) {
  const [, year, month] = /^(\d{4})-(\d\d?)(?:-\d\d)?$/.exec(String(text)) ?? [];
  return year && periodFrom(Number(year), Number(month));
}

/** Nothing for a month that is not published yet, which a feed leaves empty. */
export function indexMonthFrom(month: unknown, value: unknown): IndexMonth | undefined {
  const number = numberFrom(value, '.') ?? numberFrom(value, ',');
  const index = number && String(Number(number.digits));
  return indexMonthSchema.safeParse({ period: periodIn(month), index }).data;
}

/** The feed of the consumer price index that the operator's file describes, if there is one. */
export async function loadIndexFeed(file: string | undefined): Promise<IndexFeed | undefined> {
  if (!file) return undefined;
  const settings = await readDescription('PRICE_INDEX_FEED_FILE', file, descriptionSchema);
  return {
    name: 'price index',
    cacheSeconds: settings.cacheSeconds,
    async read(now) {
      const { body } = await fetchFeed(settings, now);
      const rows = at(JSON.parse(body), settings.rows);
      const months = [rows]
        .flat()
        .flatMap(row => indexMonthFrom(at(row, settings.month), at(row, settings.value)) ?? []);
      if (months.length === 0) throw new Error('Its answer holds no usable month.');
      return months;
    },
  };
}
