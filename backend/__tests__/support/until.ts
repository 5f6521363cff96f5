import { setTimeout as pause } from 'node:timers/promises';

/** Asks again and again, until the test's own time is up. */
export async function until(holds: () => unknown) {
  while (!(await holds())) await pause(20, undefined, { ref: false });
}
