import { countWaiting } from './queue';
import type { SyncContext } from './syncContext';

const AFTER_WRITE_MS = 50;
/** So that a proxy which cuts every wait at once causes no flood of requests. */
const SHORTEST_WAIT_MS = 5000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Doubles with each failure. Chance spreads out the phones that one outage sent away together. */
const retryDelay = (failures: number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - Math.random() / 2);

export interface Rounds {
  now: () => Promise<void>;
  /** A round that first waits for the server to have news. Says whether it waited in vain. */
  onNews: () => Promise<boolean>;
  stopWaiting: () => void;
}

/**
 * Runs a round now, after a write, on return to the app and on reconnecting. In between, it waits
 * for news while the app is in front. Returns the way to stop.
 */
export function schedule({ clock, database, device, user }: SyncContext, rounds: Rounds) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  let failures = 0;

  /** Each step gives the pause that should follow it. */
  const syncNow = () => rounds.now().then(() => 0);
  async function awaitNews() {
    const start = clock.now();
    const cutShort = (await rounds.onNews()) && clock.now() - start < SHORTEST_WAIT_MS;
    return cutShort ? SHORTEST_WAIT_MS : 0;
  }

  /** Replaces whatever was planned, so only the latest step plans the next. */
  function runIn(delay: number, step = syncNow) {
    clearTimeout(timer);
    if (stopped) return;
    const planned = (timer = setTimeout(() => void run(), delay));

    async function run() {
      const pause = await step().catch(() => null);
      failures = pause === null ? failures + 1 : 0;
      if (timer !== planned || !device.presence.getState().inFront) return;
      if (pause === null) runIn(retryDelay(failures));
      else runIn(pause, awaitNews);
    }
  }

  async function afterQueueChange() {
    const waiting = await database.read(countWaiting).catch(() => 0);
    if (waiting > 0) runIn(AFTER_WRITE_MS);
  }

  const subscriptions = [
    database.watch(['queue'], () => void afterQueueChange()),
    device.presence.subscribe(({ inFront, connected }, before) => {
      if (!inFront) rounds.stopWaiting();
      else if (!before.inFront || connected !== before.connected) runIn(0);
    }),
    user.subscribe(({ householdId }, before) => {
      if (householdId !== before.householdId) runIn(AFTER_WRITE_MS);
    }),
  ];
  runIn(0);

  return () => {
    stopped = true;
    clearTimeout(timer);
    rounds.stopWaiting();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
