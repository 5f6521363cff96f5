import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { fileOwner } from '../database/facts';
import { Problem } from '../problem';
import { coalesce, createQueue } from '../taskQueue';
import { dropHousehold } from './membership';
import { awaitPage, pull, pullPast } from './pull';
import { push } from './push';
import { countWaiting, requeueAll } from './queue';
import { schedule } from './schedule';
import type { Round, SyncContext } from './syncContext';
import { pullCursor } from './syncFacts';

/** Refusals that last until someone acts, so the user must hear more than "offline". */
const LASTING_REFUSALS = ['updateRequired', 'serverOutdated', 'accountFull'] as const;

/** Besides a refusal: the server gave no usable answer, or the phone could not save. */
export type SyncTrouble = (typeof LASTING_REFUSALS)[number] | 'offline' | 'storage';

const troubleOf = (error: unknown): SyncTrouble =>
  error instanceof Problem
    ? (LASTING_REFUSALS.find(code => code === error.code) ?? 'offline')
    : 'storage';

interface SyncStatus {
  /** Why the last round failed. */
  trouble: SyncTrouble | null;
  /** From 0 to 1 during the first sync and other long ones. */
  progress: number | null;
}

export function createSyncService(context: SyncContext) {
  const { database, user } = context;
  const status = createStore<SyncStatus>(() => ({ trouble: null, progress: null }));
  const enqueue = createQueue();
  let stopper = new AbortController();
  let interrupter = new AbortController();

  function report(next: SyncStatus) {
    if (!shallow(status.getState(), next)) status.setState(next);
  }

  /**
   * Pulling first means that a push knows of a restore, a removal and a wrong clock. With
   * `interrupted`, the round starts by waiting for news, and says whether it waited in vain.
   */
  async function runRound(signal: AbortSignal, interrupted?: AbortSignal) {
    const round: Round = {
      ...context,
      signal,
      onProgress: progress =>
        report({ trouble: progress > 0 ? null : status.getState().trouble, progress }),
    };
    const awaited = interrupted && (await awaitPage({ ...round, signal: interrupted }));
    if (interrupted?.aborted) return false;
    try {
      await pull(round, awaited);
      for (let own; (own = await push(round));) await pullPast(round, own);
      report({ trouble: null, progress: null });
      return !awaited?.news;
    } catch (error) {
      report({ trouble: troubleOf(error), progress: null });
      throw error;
    }
  }

  /** One full round that begins after this call. Rounds never overlap. */
  const nextRound = coalesce(async (signal: AbortSignal) => {
    stopWaiting();
    await enqueue(() => runRound(signal));
  });
  const now = () => nextRound(stopper.signal);

  function stopWaiting() {
    interrupter.abort();
    interrupter = new AbortController();
  }

  function onNews() {
    const signals = [stopper.signal, interrupter.signal] as const;
    return enqueue(() => runRound(...signals));
  }

  return {
    status,
    now,
    waiting: () => database.read(countWaiting),

    start() {
      const unschedule = schedule(context, { now, onNews, stopWaiting });
      return () => {
        unschedule();
        stopper.abort();
        stopper = new AbortController();
      };
    },

    /** Makes the rows of an earlier account under this address the present account's own. */
    adoptFile: () =>
      database.write(async writer => {
        const { id } = user.getState();
        const formerId = (await fileOwner.read(writer)) ?? id;
        await requeueAll(writer, formerId);
        await dropHousehold(writer, formerId);
        await writer.query('UPDATE records SET createdBy = ?, confirmedStamp = NULL', [id]);
        await pullCursor.write(writer, null);
        await fileOwner.write(writer, id);
      }),
  };
}

export type SyncService = ReturnType<typeof createSyncService>;
