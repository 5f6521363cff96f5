import { isSold, netWorthOf, ratesBehind, valueHoldings } from '@evcek/core';
import type { ServiceContext } from '../context';
import { selectLive, type Stored } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { rateCache, type RateService } from './rateService';
import { alignCopies } from './sharedCopies';
import { type HistoryRange, readHistory, readOwnWorth, recordSnapshot } from './snapshots';

/** With the `household` scope it is another member's, and can only be read. */
export type ShownHolding = Stored<'holding'> & { shared: boolean };

/** Folds the user's own published copies into the holdings that they are copies of. */
function toShown(rows: readonly Stored<'holding'>[], userId: string): ShownHolding[] {
  const isOwnCopy = (row: Stored<'holding'>) =>
    row.scope === 'household' && row.createdBy === userId;
  const sharedIds = new Set(rows.filter(isOwnCopy).map(({ id }) => id));
  return rows
    .filter(row => !isOwnCopy(row))
    .map(row => ({ ...row, shared: sharedIds.has(row.id) }));
}

async function readOverview(sql: Sql, userId: string) {
  const holdings = toShown(await selectLive(sql, 'holding'), userId);
  const own = holdings.filter(({ scope }) => scope === 'personal');
  const others = holdings.filter(holding => holding.scope === 'household' && !isSold(holding));
  const { latest, previous } = await rateCache.read(sql);
  const used = ratesBehind(
    holdings.filter(holding => holding.assetClass !== 'property'),
    latest
  );
  return {
    ...netWorthOf(own, latest),
    sold: valueHoldings(own.filter(isSold), latest),
    others: valueHoldings(others, latest),
    rates: {
      latest,
      /** As they were before the last refresh. */
      earlier: { ...latest, ...previous },
      /** When the oldest price in use was fetched. */
      asOf: used.length > 0 ? Math.min(...used.map(rate => Date.parse(rate.fetchedAt))) : null,
      sample: used.some(rate => rate.sample),
    },
  };
}

export type Overview = Awaited<ReturnType<typeof readOverview>>;

export function createPortfolioService(
  { database, clock, device, user }: ServiceContext,
  rates: RateService
) {
  /** Brings the shared copies and today's snapshot in line with the holdings. */
  const keepCurrent = () =>
    database.write(async writer => {
      await alignCopies(writer, user.getState().id);
      await recordSnapshot(writer, clock.today());
    });

  return {
    keepCurrent,
    /** The user's own, in total and by class. */
    netWorth: () => database.read(async sql => (await readOwnWorth(sql)).worth),
    overview: () => database.read(sql => readOverview(sql, user.getState().id)),
    history: (range: HistoryRange) => database.read(sql => readHistory(sql, range)),

    find: (id: string) =>
      database.read(async sql => {
        const copies = await selectLive(sql, 'holding', 'id = ? ORDER BY scope DESC', [id]);
        return toShown(copies, user.getState().id)[0] ?? null;
      }),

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
