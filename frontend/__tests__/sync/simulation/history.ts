import type { RawRecord } from '../../../src/services/database/records';
import type { SyncPhone } from '../support/syncPhone';

/** One row or tombstone, as a user's action wrote it. */
export interface Write extends RawRecord {
  /** The action's place in the history. The two halves of a move share one. */
  action: number;
  space: string;
  /** Stamped in the server's future, so that it may have been stamped again since. */
  ahead: boolean;
  /** How many changes of membership its phone had heard of. */
  era: number;
}

/** No two versions are alike, since each write uses an amount of its own. */
export const versionOf = ({ kind, id, data }: { kind: string; id: string; data?: unknown }) =>
  `${kind} ${id} ${JSON.stringify(data)}`;

/** All that the users wrote and were told, kept apart from the code under test. */
export function createHistory(now: () => Date) {
  const writes: Write[] = [];
  const listedAsUnsent = new Set<string>();
  let actions = 0;

  return {
    writes,
    listedAsUnsent,

    async record(phone: SyncPhone, era: number, act: () => Promise<unknown>) {
      const user = phone.user.getState();
      const household = (await phone.household.current())?.id ?? user.householdId ?? '';
      const before = new Set((await phone.rows()).map(row => JSON.stringify(row)));
      await act();
      actions += 1;
      for (const row of await phone.rows('queued')) {
        if (before.has(JSON.stringify(row))) continue;
        const space = row.scope === 'personal' ? user.id : household;
        writes.push({ ...row, action: actions, space, era, ahead: row.stamp > now().getTime() });
      }
    },

    async noteUnsent(phone: SyncPhone) {
      for (const entry of await phone.unsent.list()) listedAsUnsent.add(versionOf(entry));
    },
  };
}
