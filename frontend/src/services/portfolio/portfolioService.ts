import { isGone, netWorthOf, oldestPriceTime, ratesBehind, valueHoldings } from '@evcek/core';
import type { ServiceContext } from '../context';
import type { Sql } from '../database/sqlDriver';
import { findShown, firstSnapshot, selectOwnHoldings, selectShown } from './portfolioQueries';
import { rateCache, type RateService } from './rateService';
import { type HistoryRange, readHistory, recordSnapshot } from './snapshots';

async function readOverview(sql: Sql, userId: string) {
  const holdings = await selectShown(sql, userId);
  const own = holdings.filter(({ scope }) => scope === 'personal');
  const properties = own.filter(holding => holding.assetClass === 'property');
  const others = holdings.filter(holding => holding.scope === 'household' && !isGone(holding));
  const { latest, previous } = await rateCache.read(sql);
  const used = ratesBehind(
    holdings.filter(holding => holding.assetClass !== 'property'),
    latest
  );
  return {
    ...netWorthOf(own, latest),
    everHadProperty: properties.length > 0,
    sold: valueHoldings(
      properties.filter(({ sale, removedOn }) => sale && !removedOn),
      latest
    ),
    putAway: valueHoldings(
      properties.filter(({ removedOn }) => removedOn),
      latest
    ),
    others: valueHoldings(others, latest),
    rates: {
      latest,
      previous,
      /** What each holding's percent is measured from. */
      earlier: { ...latest, ...previous },
      /** The time of the oldest price on show, other members' holdings included. */
      asOf: oldestPriceTime(holdings, latest),
      sample: used.some(rate => rate.sample),
    },
  };
}

export type Overview = Awaited<ReturnType<typeof readOverview>>;

export function createPortfolioService(
  { database, clock, device, user }: ServiceContext,
  rates: RateService
) {
  /** Brings today's snapshot in line with the holdings and the rates. */
  const keepCurrent = () => database.write(writer => recordSnapshot(writer, clock.today()));

  return {
    keepCurrent,
    /** The user's own, in total and by class. */
    netWorth: () =>
      database.read(async sql =>
        netWorthOf(await selectOwnHoldings(sql), (await rateCache.read(sql)).latest)
      ),
    overview: () => database.read(sql => readOverview(sql, user.getState().id)),
    history: (range: HistoryRange) => database.read(sql => readHistory(sql, range)),
    /** The chart's first day. */
    firstDay: () => database.read(async sql => (await firstSnapshot(sql))?.date ?? null),
    find: (id: string) => database.read(sql => findShown(sql, id, user.getState().id)),

    start() {
      const stopper = new AbortController();
      // A failure shows through `rates.status`.
      const refresh = () => void rates.refresh(stopper.signal).catch(() => undefined);
      const record = () => void keepCurrent().catch(console.warn);
      function follow() {
        record();
        refresh();
      }
      // Snapshots are not watched: two phones with different rates would answer each other forever.
      const stops = [
        database.watch(['holding'], follow),
        database.watch(['facts'], record),
        device.presence.subscribe(({ inFront }) => {
          if (inFront) follow();
        }),
        () => stopper.abort(),
      ];
      follow();
      return () => stops.forEach(stop => stop());
    },
  };
}
