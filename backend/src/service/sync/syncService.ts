import type { ChangeRange, PushedRow, SyncPage } from '@evcek/core';
import type { Caller, ServerContext } from '../context';
import { decodeCursor } from './cursor';
import { readAccountAgain, readPage } from './page';
import { storePush } from './push';

interface PullQuery {
  since?: string;
  skip?: ChangeRange[];
  /** In seconds. */
  wait?: number;
}

export function createSyncService(context: ServerContext, erase: (userId: string) => unknown) {
  const { store, now } = context;

  return {
    async push(caller: Caller, rows: (PushedRow | null)[]) {
      const { deletedCreators, ...answer } = await storePush(context, caller, rows);
      for (const userId of deletedCreators) erase(userId);
      return { ...answer, serverTime: now().toISOString() };
    },

    async pull(
      caller: Caller,
      { since, skip = [], wait }: PullQuery,
      signal: AbortSignal
    ): Promise<SyncPage> {
      const reader = { caller, skip, since: since ? decodeCursor(since) : undefined };
      const spaces = caller.account.heads.map(head => head.id);
      const changes = wait
        ? store.changes.watch(spaces, caller.foundAt, wait * 1000, signal)
        : undefined;
      try {
        let page = await readPage(store, caller.account, reader, now());
        while (page.cursor === since && (await changes?.next())) {
          page = await readPage(store, await readAccountAgain(store, caller), reader, now());
        }
        return { ...page, serverTime: now().toISOString() };
      } finally {
        changes?.end();
      }
    },
  };
}

export type SyncService = ReturnType<typeof createSyncService>;
