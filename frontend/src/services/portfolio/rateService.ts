import {
  dayAt,
  type Decimal,
  type Listing,
  liraPriceOf,
  listingsOf,
  MAX_RATE_SYMBOLS,
  type Rate,
  RATE_REFRESH_SECONDS,
  rateKey,
  rateKeysNeeded,
  rateRoutes,
  rateSchema,
} from '@evcek/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ServiceContext } from '../context';
import { defineFact } from '../database/facts';
import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { coalesce } from '../taskQueue';

/** Gold and crypto are quoted in it, so asking for it at once saves a second call. */
const DOLLAR = 'USD';

/** How long a form waits for a rate before it offers the cached one. */
const FORM_WAIT_MS = 3000;

/** Waits until the work has ended, well or badly, or the time is up. */
const within = (ms: number, work: Promise<unknown>) =>
  new Promise<void>(resolve => {
    const timer = setTimeout(resolve, ms);
    function end() {
      clearTimeout(timer);
      resolve();
    }
    work.then(end, end);
  });

const tableSchema = z.record(z.string(), rateSchema);

/** In the account's own file, since its symbols tell what the user holds. */
export const rateCache = defineFact(
  'rates',
  z.object({
    latest: tableSchema,
    /** Each symbol's last price of an earlier day or, until it has one, its first price. */
    previous: tableSchema,
    refreshedAt: z.number(),
    /** The symbols asked for since then, whether or not they had a price. */
    asked: z.array(z.string()),
  }),
  { latest: {}, previous: {}, refreshedAt: 0, asked: [] }
);
type RateCache = Awaited<ReturnType<typeof rateCache.read>>;

const dayOf = (rate: Rate) => dayAt(Date.parse(rate.fetchedAt));

/** A symbol that the answer leaves out keeps its last price. */
function withAnswer(cache: RateCache, answer: readonly Rate[]) {
  const latest = { ...cache.latest };
  const previous = { ...cache.previous };
  for (const rate of answer) {
    const key = rateKey(rate);
    const held = latest[key];
    const isBaseline = held && (previous[key] ? dayOf(held) < dayOf(rate) : !shallow(held, rate));
    if (isBaseline) previous[key] = held;
    latest[key] = rate;
  }
  return { latest, previous };
}

export function createRateService({ database, api, clock }: ServiceContext) {
  const status = createStore(() => ({ refreshing: false, failed: false }));
  /** Currencies that an entry was typed in. They are fetched along with the holdings' prices. */
  const wanted = new Map<string, Listing>();

  /** Each symbol is asked for at most once a minute, so a new holding need not wait for its price. */
  async function readDue(sql: Sql) {
    const held = await rateCache.read(sql);
    const isRecent = Math.abs(clock.now() - held.refreshedAt) < RATE_REFRESH_SECONDS * 1000;
    const cache = isRecent ? held : { ...held, asked: [] };
    const positions = (await selectLive(sql, 'holding')).filter(
      one => one.assetClass !== 'property'
    );
    const needed = new Set(
      rateKeysNeeded([...wanted.values(), ...positions.flatMap(listingsOf)], cache.latest)
    );
    if (needed.size > 0) needed.add(DOLLAR);
    for (const symbol of cache.asked) needed.delete(symbol);
    return { cache, symbols: [...needed].slice(0, MAX_RATE_SYMBOLS) };
  }

  async function fetchDue(signal?: AbortSignal): Promise<boolean> {
    const { cache, symbols } = await database.read(readDue);
    if (symbols.length === 0) return false;
    status.setState({ refreshing: true });
    const answer = await api.call(rateRoutes.read, { query: { symbols: symbols.join() }, signal });
    await database.write(async writer => {
      const asked = [...cache.asked, ...symbols];
      await rateCache.write(writer, {
        ...withAnswer(cache, answer),
        asked,
        refreshedAt: clock.now(),
      });
      writer.touch('facts');
    });
    await fetchDue(signal);
    return true;
  }

  async function fetchAndReport(signal?: AbortSignal) {
    try {
      const asked = await fetchDue(signal);
      status.setState({ refreshing: false, failed: false });
      return asked;
    } catch (error) {
      status.setState({ refreshing: false, failed: true });
      throw error;
    }
  }

  const nextFetch = coalesce<AbortSignal | undefined, boolean>(fetchAndReport);

  return {
    status,
    /** Says whether anything was due. Calls that wait behind a slow one share a turn. */
    refresh: (signal?: AbortSignal) => nextFetch(signal),

    /** The lira that one unit costs: today's cached rate, or else the server's, or else the last known. */
    async liraRate(symbol: string): Promise<Decimal | null> {
      const cached = async () => (await database.read(sql => rateCache.read(sql))).latest;
      const held = (await cached())[symbol];
      if (!held || dayOf(held) < clock.today()) {
        wanted.set(symbol, { symbol });
        await within(FORM_WAIT_MS, nextFetch(undefined));
      }
      return (
        liraPriceOf({ symbol }, await cached())
          ?.round(8)
          .toFixed() ?? null
      );
    },
  };
}

export type RateService = ReturnType<typeof createRateService>;
