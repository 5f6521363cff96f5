import type { Dialect } from 'kysely';

/** The channel on which the database's triggers name each user or household that has changed. */
export const CHANGES_CHANNEL = 'evcek';

export interface ListeningDialect extends Dialect {
  /** Listens on `CHANGES_CHANNEL`, and gives the way to stop. */
  listen(onNotice: (id: string) => void): Promise<() => Promise<void>>;
}

interface Watcher {
  wake(): void;
  end(): void;
}

/** Lets requests wait for a change. All of them share the process's one listening connection. */
export function createChangeNotices() {
  const watchers = new Map<string, Set<Watcher>>();
  let closed = false;

  function endWaits() {
    for (const group of watchers.values()) for (const watcher of group) watcher.end();
  }

  /** Hears of changes to these users and households from now on, until `end` or the time is up. */
  function watch(ids: readonly string[], milliseconds: number, signal: AbortSignal) {
    let [changed, ended] = [false, false];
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

    deliver: (id: string) => watchers.get(id)?.forEach(watcher => watcher.wake()),

    /** Ends later waits too, so that none holds up a shutdown. */
    close() {
      closed = true;
      endWaits();
    },
  };
}
