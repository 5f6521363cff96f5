import {
  comparePlain,
  FIRST_SERVED_INDEX_MONTH,
  type IndexMonth,
  monthsBetween,
  periodOf,
  SHIPPED_INDEX,
} from '@evcek/core';
import { indexMonthFrom, periodIn } from '../gateway/feeds/indexFeed';
import type { ServerContext } from './context';
import { pacedFeed } from './pacedFeed';

/** No month since 2003 comes near these. A figure outside them is a typing slip, or on another base. */
const MONTHLY_FACTOR = { least: 0.95, most: 1.25 };

const isServed = ({ period }: IndexMonth) => period >= FIRST_SERVED_INDEX_MONTH;

export function createPriceIndexService({
  store,
  now,
  indexFeed,
}: Pick<ServerContext, 'store' | 'now' | 'indexFeed'>) {
  /** A wrong figure would reach every user as a wrong legal cap, so each is checked first. */
  async function checkAndSave(month: IndexMonth, source: { typed: boolean }) {
    const { period, index } = month;
    if (period >= periodOf(now().toISOString())) throw new Error(`${period} is not over yet.`);
    const distance = (other: IndexMonth) => Math.abs(monthsBetween(other.period, period));
    const nearest = [...(await store.priceIndex.all()), ...SHIPPED_INDEX.filter(isServed)]
      .filter(other => other.period !== period)
      .reduce((best, other) => (distance(other) < distance(best) ? other : best));
    const factor =
      (Number(index) / Number(nearest.index)) ** (1 / monthsBetween(nearest.period, period));
    if (factor < MONTHLY_FACTOR.least || factor > MONTHLY_FACTOR.most) {
      throw new Error(
        `${index} for ${period} is too far from ${nearest.index} for ${nearest.period}. Give the general index on the base 2025=100.`
      );
    }
    await store.priceIndex.save(month, source);
  }

  const readFeed =
    indexFeed &&
    pacedFeed(indexFeed, now, async months => {
      const served = months.filter(isServed).sort((a, b) => comparePlain(a.period, b.period));
      for (const month of served) await checkAndSave(month, { typed: false });
    });

  return {
    async read() {
      await readFeed?.();
      return store.priceIndex.all();
    },

    /** For the operator's command, so it takes text and says what was done. */
    async add(period: string, index: string) {
      const month = indexMonthFrom(period, index);
      if (!month || !isServed(month)) {
        throw new Error(
          `Give a month from ${FIRST_SERVED_INDEX_MONTH} on and its index, such as 2026-11 143.20.`
        );
      }
      await checkAndSave(month, { typed: true });
      return `The index for ${month.period} is ${month.index}.`;
    },

    async remove(period: string) {
      if (!(await store.priceIndex.remove(periodIn(period) ?? period))) {
        throw new Error(`The server holds no index for ${period}.`);
      }
      return `The index for ${period} is removed.`;
    },
  };
}

export type PriceIndexService = ReturnType<typeof createPriceIndexService>;
