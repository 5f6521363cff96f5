import { randomUUID } from 'node:crypto';
import type { ServerContext } from './context';
import { endMembership } from './householdService';
import { NO_INVITE } from './invites';

export function createOperatorService({ store, now }: Pick<ServerContext, 'store' | 'now'>) {
  return {
    /** `null` ends it. */
    async setPremium(email: string, premiumUntil: Date | null) {
      const account = await store.accounts.byEmail(email);
      if (!account) throw new Error(`No account has the address ${email}. It must sign in first.`);
      await store.accounts.update(account.id, { premiumUntil });
    },

    /**
     * A new epoch makes every phone offer its rows again. The backup may hold members, invites and
     * sessions that were ended after it was made, so all of them end.
     */
    afterRestore: () =>
      store.transaction(async repositories => {
        const { credentials, households, spaces } = repositories;
        await spaces.startEpoch({ id: randomUUID(), startedAt: now() });
        await credentials.dropAll();
        for (const { id: householdId, ownerId } of await households.all()) {
          await households.update(householdId, NO_INVITE);
          const members = await households.members(householdId);
          for (const { id: userId } of members.filter(({ id }) => id !== ownerId)) {
            await endMembership(repositories, { householdId, userId }, now());
          }
        }
      }),
  };
}

export type OperatorService = ReturnType<typeof createOperatorService>;
