import type { PushedRow, SyncPage, SyncRow } from '@evcek/core';
import type { StoredRow } from '../../repository/spaceRepository';
import type { ServerContext } from '../context';
import { readHouseholdRecord } from '../householdRecord';
import { withSpacesLocked } from '../spaceLocks';
import { readAccount, userRecordOf } from '../userRecord';
import { decodeCursor, encodeCursor } from './cursor';
import { readPage } from './page';
import { judge } from './verdicts';

const syncRowOf = ({ space, kind, id, stamp, stamps, createdBy, data }: StoredRow): SyncRow => ({
  space,
  kind,
  id,
  updatedAt: new Date(stamp).toISOString(),
  stamps: stamps ?? undefined,
  deleted: data === null,
  data,
  createdBy,
});

export function createSyncService({ store, now }: ServerContext) {
  return {
    push: (userId: string, rows: (PushedRow | null)[]) =>
      withSpacesLocked(store, userId, async ({ spaces }, { householdId }) => {
        const ownSpaces = householdId ? [userId, householdId] : [userId];
        const held = await spaces.find(
          rows.filter(row => row !== null).filter(row => ownSpaces.includes(row.space))
        );
        const restoredAt = (await spaces.epoch()).startedAt.getTime();
        const pusher = { userId, householdId, restoredAt, now: now().getTime() };
        const { verdicts, accepted } = judge(rows, held, pusher);

        for (const space of ownSpaces) {
          const changes = accepted.filter(row => row.space === space);
          await spaces.append(space, changes);
        }
        const results = verdicts.map(({ status, winner }) => ({
          status,
          winner: winner && syncRowOf(winner),
        }));
        return { results, serverTime: now().toISOString() };
      }),

    /** Membership and both spaces are read at one moment, so a page never shows half a move. */
    pull: (userId: string, since?: string): Promise<SyncPage> =>
      store.snapshot(async repositories => {
        const account = await readAccount(repositories, userId);
        const cursor = since ? decodeCursor(since) : undefined;
        const page = await readPage(repositories.spaces, account, cursor);
        return {
          ...page,
          rows: page.rows.map(syncRowOf),
          cursor: encodeCursor(page.cursor),
          more: page.remaining > 0,
          user: userRecordOf(account, now()),
          household: account.householdId
            ? await readHouseholdRecord(repositories, account.householdId, account, now())
            : null,
          serverTime: now().toISOString(),
        };
      }),
  };
}

export type SyncService = ReturnType<typeof createSyncService>;
