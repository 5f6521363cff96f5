import type { Dialect } from 'kysely';

/** The channel on which the database's triggers name each user or household that has changed. */
export const CHANGES_CHANNEL = 'evcek';

export interface ListeningDialect extends Dialect {
  /** Listens on `CHANGES_CHANNEL`, and gives the way to stop. */
  listen(onNotice: (id: string) => void): Promise<() => Promise<void>>;
}

/** Longer than any request takes between its first read and its wait. */
const REMEMBERED_MS = 30_000;

interface Watcher {
  wake(): void;
  end(): void;
}

/** Lets requests wait for a change. All of them share the process's one listening connection. */
export function createChangeNotices() {
  const watchers = new Map<string, Set<Watcher>>();
  /** When each recent notice came, by `performance.now()`. Oldest first. */
  const heardAt = new Map<string, number>();
  let closed = false;

  function deliver(id: string) {
    const now = performance.now();
    heardAt.delete(id);
    heardAt.set(id, now);
    for (const [oldest, time] of heardAt) {
      if (time > now - REMEMBERED_MS) break;
      heardAt.delete(oldest);
    }
    for (const watcher of watchers.get(id) ?? []) watcher.wake();
  }

  function endWaits() {
    for (const group of watchers.values()) for (const watcher of group) watcher.end();
  }

  /** Hears of changes to these users and households `since` a moment, until `end` or time is up. */
  function watch(ids: readonly string[], since: number, milliseconds: number, signal: AbortSignal) {
    let changed = ids.some(id => (heardAt.get(id) ?? 0) >= since);
    let ended = false;
    let resume: (() => void) | undefined;
    const watcher: Watcher = {
      wake() {
        changed = true;
        resume?.();
      },
      end() {
        ended = true;
        clearTimeout(timer);
        for (const id of ids) {
          const group = watchers.get(id);
          if (group?.delete(watcher) && group.size === 0) watchers.delete(id);
        }
        resume?.();
      },
    };
    const end = () => watcher.end();
    const timer = setTimeout(end, milliseconds);
    for (const id of ids) watchers.set(id, (watchers.get(id) ?? new Set<Watcher>()).add(watcher));
    signal.addEventListener('abort', end);
    if (closed || signal.aborted) end();

    return {
      end,
      /** Waits for a change since the last call. Gives `false` if the watch ends first. */
      async next() {
        if (!changed && !ended) await new Promise<void>(resolve => (resume = resolve));
        changed = false;
        return !ended;
      },
    };
  }

  return {
    watch,
    endWaits,
    deliver,

    /** Ends later waits too, so that none holds up a shutdown. */
    close() {
      closed = true;
      endWaits();
    },
  };
}
