import { countWaiting } from './queue';
import type { SyncContext } from './syncContext';

const AFTER_WRITE_MS = 200;
const HOUSEHOLD_POLL_MS = 3000;
const SOLO_POLL_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Doubles with each failure. Chance spreads out the phones that one outage sent away together. */
const retryDelay = (failures: number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - Math.random() / 2);

/**
 * Runs `round` now, after a write, on return to the app, on reconnecting, and at intervals while
 * the app is in front. Returns the way to stop.
 */
export function schedule({ database, device, user }: SyncContext, round: () => Promise<void>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  let failures = 0;

  function runIn(delay: number) {
    clearTimeout(timer);
    timer = stopped ? undefined : setTimeout(() => void run(), delay);
  }

  async function run() {
    timer = undefined;
    failures = await round().then(
      () => 0,
      () => failures + 1
    );
    planNext();
  }

  function planNext() {
    if (timer !== undefined || !device.presence.getState().inFront) return;
    const poll = user.getState().householdId ? HOUSEHOLD_POLL_MS : SOLO_POLL_MS;
    runIn(failures > 0 ? retryDelay(failures) : poll);
  }

  async function afterQueueChange() {
    const waiting = await database.read(countWaiting).catch(() => 0);
    if (waiting > 0) runIn(AFTER_WRITE_MS);
  }

  const subscriptions = [
    database.watch(['queue'], () => void afterQueueChange()),
    device.presence.subscribe(({ inFront, connected }, before) => {
      if (inFront && (!before.inFront || connected !== before.connected)) runIn(0);
    }),
    user.subscribe(({ householdId }, before) => {
      if (householdId !== before.householdId) runIn(AFTER_WRITE_MS);
    }),
  ];
  runIn(0);

  return () => {
    stopped = true;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
