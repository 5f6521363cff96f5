import { setTimeout as pause } from 'node:timers/promises';
import type { ErasureKey } from '../../repository/deletionRepository';
import type { Repositories } from '../../repository/store';
import type { StoreContext } from '../context';
import { eraseAmong } from './householdShare';

const BATCH = { rows: 250, bytes: 256 * 1024 };
/** Dropping a row costs far less than deciding on it. */
const DROP_BATCH_ROWS = 2000;

/** Each step takes the next batch under the space's lock, and says whether more is left. */
type Step = (repositories: Repositories) => Promise<boolean>;

const dropping =
  ({ space }: ErasureKey): Step =>
  async ({ spaces }) => {
    if (await spaces.dropOldest(space, DROP_BATCH_ROWS)) return true;
    await spaces.drop(space);
    return false;
  };

const sifting =
  (key: ErasureKey, usedByOthers: Set<string>, now: () => Date): Step =>
  async ({ deletions, spaces }) => {
    const erasure = await deletions.unfinishedErasure(key);
    if (!erasure) return false;
    const { space, userId, counts } = erasure;
    const batch = await spaces.changesAfter(space, erasure.doneSeq, BATCH);
    const own = batch.filter(row => row.createdBy === userId);
    for (const { kind } of await eraseAmong(spaces, own, { ...key, usedByOthers, now: now() })) {
      counts[kind] = (counts[kind] ?? 0) + 1;
    }
    await deletions.updateErasure(key, { counts, doneSeq: batch.at(-1)?.seq ?? null });
    return batch.length > 0;
  };

/**
 * Erases the queued rows of one user, or else of everyone. Each batch is a short transaction with
 * as long a rest after it, so others are not held up. Any process can take the work up again.
 */
export async function runErasures(
  { store, now }: StoreContext,
  { userId, signal }: { userId?: string; signal?: AbortSignal } = {}
) {
  for (const key of await store.deletions.unfinishedErasures(userId)) {
    const step = (await store.households.exists(key.space))
      ? sifting(key, await store.spaces.cardsAndPlansOfOthers(key.space, key.userId), now)
      : dropping(key);

    for (let more = true; more && !signal?.aborted;) {
      const start = performance.now();
      more = await store.transaction(async repositories => {
        await repositories.spaces.lock(key.space);
        return step(repositories);
      });
      if (more) await pause(performance.now() - start);
    }
  }
}
