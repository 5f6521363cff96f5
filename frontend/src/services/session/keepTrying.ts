import type { StoreApi } from 'zustand/vanilla';
import type { Presence } from '../device/types';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 10_000;

/** Ends early on reconnecting, on return to the app and on `signal`. */
const pause = (ms: number, presence: StoreApi<Presence>, signal: AbortSignal) =>
  new Promise<void>(resolve => {
    const timer = setTimeout(end, ms);
    const unsubscribe = presence.subscribe(end);
    signal.addEventListener('abort', end);
    if (signal.aborted) end();

    function end() {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', end);
      resolve();
    }
  });

/** Repeats `attempt` until it gives true, or until `signal` stops it. A failure counts as false. */
export async function keepTrying(
  attempt: () => Promise<boolean>,
  presence: StoreApi<Presence>,
  signal: AbortSignal
) {
  for (let wait = FIRST_WAIT_MS; !signal.aborted; wait = Math.min(wait * 2, LONGEST_WAIT_MS)) {
    if (await attempt().catch(() => false)) return;
    await pause(wait, presence, signal);
  }
}
