import { Problem } from '../problem';

/** Long enough for the page that a reload replaces to let go, on a busy machine too. */
const WAIT_MS = 6000;

let claimed = false;

/** Only one tab can open the browser's SQLite files. The first holds this lock until it closes. */
export async function claimFiles(): Promise<void> {
  if (claimed) return;
  await new Promise<void>((resolve, reject) => {
    const hold = () => new Promise<never>(() => resolve());
    navigator.locks
      .request('evcek-files', { signal: AbortSignal.timeout(WAIT_MS) }, hold)
      .catch(() => reject(new Problem('openElsewhere')));
  });
  claimed = true;
}
