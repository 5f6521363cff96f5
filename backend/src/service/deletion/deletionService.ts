import { setTimeout as pause } from 'node:timers/promises';
import type { StoreContext } from '../context';
import { withSpacesLocked } from '../spaceLocks';
import { addMinutes } from '../time';
import { deleteAccount, logDeletions } from './deleteAccount';
import { runErasures } from './eraser';

/** Enough for all but very large accounts to be wholly gone when the answer comes. */
const ANSWER_WITHIN_MS = 2000;
const SWEEP_MINUTES = 2;

/** The household of an owner passes to its longest-standing member. */
export async function deleteById(context: StoreContext, userId: string) {
  const at = context.now();
  await withSpacesLocked(context.store, userId, async (repositories, account) => {
    const householdId = account.ownerId === userId ? account.householdId : null;
    const members = householdId ? await repositories.households.memberIds(householdId) : [];
    const heirId = members.find(id => id !== userId) ?? null;
    await deleteAccount(repositories, account, { userId, at, householdId, heirId });
  });
  await logDeletions(context, at);
}

/** `onFault` hears of failures in the background, where the next sweep tries again. */
export function createDeletionService(context: StoreContext, onFault: (error: unknown) => void) {
  const { store, now } = context;
  const stopper = new AbortController();
  const erase = (userId?: string) =>
    runErasures(context, { userId, signal: stopper.signal }).catch(onFault);

  /** Finishes what a crash or another process left, and logs the deletions that others made. */
  async function sweep() {
    await logDeletions(context, addMinutes(now(), -24 * 60)).catch(onFault);
    await erase();
  }

  return {
    erase,

    async deleteAccount(userId: string) {
      await deleteById(context, userId);
      await Promise.race([erase(userId), pause(ANSWER_WITHIN_MS, undefined, { ref: false })]);
    },

    read: async (userId: string) => ({ deleted: !!(await store.deletions.of(userId)) }),

    /** Sweeps now and at intervals. Returns the way to stop. */
    start() {
      let sweeping = sweep();
      const timer = setInterval(() => {
        sweeping = sweeping.then(sweep);
      }, SWEEP_MINUTES * 60_000);
      return () => {
        clearInterval(timer);
        stopper.abort();
        return sweeping;
      };
    },
  };
}

export type DeletionService = ReturnType<typeof createDeletionService>;
