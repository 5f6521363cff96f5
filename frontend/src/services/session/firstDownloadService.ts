import { createStore } from 'zustand/vanilla';
import type { ServiceContext } from '../context';
import { anyQueued } from '../sync/queue';
import { caughtUp } from '../sync/syncFacts';

interface FirstDownload {
  /** The file holds the whole account. */
  complete: boolean;
  /** Records were entered on this device meanwhile, so there is something to show. */
  entered: boolean;
}

/** Tells an account that is empty from one that has not been downloaded yet. */
export function createFirstDownloadService({ database }: Pick<ServiceContext, 'database'>) {
  const state = createStore<FirstDownload>(() => ({ complete: false, entered: false }));

  async function check() {
    if (state.getState().complete) return;
    state.setState(
      await database.read(async sql => ({
        complete: await caughtUp.read(sql),
        entered: await anyQueued(sql),
      }))
    );
  }

  return {
    state,
    check,
    start: () => database.watch(['facts', 'queue'], () => void check().catch(console.warn)),
  };
}
