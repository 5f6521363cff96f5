import { daySchema, indexMonthSchema, priceIndexWith, rateRoutes } from '@evcek/core';
import { z } from 'zod';
import type { ServiceContext } from '../context';
import { defineFact } from '../database/facts';

const addedMonths = defineFact(
  'indexMonths',
  z.object({ months: z.array(indexMonthSchema), fetchedOn: daySchema.nullable() }),
  { months: [], fetchedOn: null }
);

/** The consumer price index: the months that ship, and a cache of those that the server adds. */
export function createIndexService({ database, api, clock, device }: ServiceContext) {
  /** The answer replaces the cache, since the operator can correct or withdraw a month. */
  async function refresh(signal?: AbortSignal) {
    const months = await api.call(rateRoutes.priceIndex, { signal });
    await database.write(async writer => {
      const held = await addedMonths.read(writer);
      await addedMonths.write(writer, { months, fetchedOn: clock.today() });
      if (JSON.stringify(held.months) !== JSON.stringify(months)) writer.touch('facts');
    });
  }

  async function refreshDaily(signal: AbortSignal) {
    const { fetchedOn } = await database.read(sql => addedMonths.read(sql));
    if (fetchedOn !== clock.today()) await refresh(signal);
  }

  return {
    refresh,
    read: () => database.read(async sql => priceIndexWith((await addedMonths.read(sql)).months)),

    start() {
      const stopper = new AbortController();
      // Offline the cached months serve, and each figure names the month that the index ends in.
      const follow = () => void refreshDaily(stopper.signal).catch(() => undefined);
      const stop = device.presence.subscribe(({ inFront }) => {
        if (inFront) follow();
      });
      follow();
      return () => {
        stop();
        stopper.abort();
      };
    },
  };
}
