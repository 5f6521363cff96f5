import type { ServerContext } from './context';
import { eraseRowsOf } from './householdRows';
import { NO_INVITE } from './invites';
import { Refusal } from './refusal';
import { withSpacesLocked } from './spaceLocks';
import { isRunning } from './time';
import { readAccount, readUserRecord } from './userRecord';

export function createAccountService({ store, purchaseVerifier, now }: ServerContext) {
  return {
    async rename(userId: string, displayName: string) {
      await store.accounts.update(userId, { displayName });
      return readUserRecord(store, userId, now());
    },

    async recordPurchase(userId: string, receipt: string) {
      const premiumUntil = await purchaseVerifier.paidUntil(receipt, userId);
      if (!isRunning(premiumUntil, now())) throw new Refusal('receiptRefused');
      // An older receipt, as from "restore purchases", never shortens what the user already has.
      const held = (await readAccount(store, userId)).premiumUntil;
      if (!held || isRunning(premiumUntil, held))
        await store.accounts.update(userId, { premiumUntil });
      return readUserRecord(store, userId, now());
    },

    /** The user's own rows in the household go too. What the household owns together stays. */
    erase: (userId: string) =>
      withSpacesLocked(store, userId, async (repositories, account) => {
        const { accounts, credentials, households, spaces } = repositories;
        const { householdId, ownerId } = account;
        if (householdId) {
          await eraseRowsOf(spaces, { householdId, userId }, now());
          const heir = (await households.members(householdId)).find(({ id }) => id !== userId);
          if (!heir) await spaces.drop(householdId);
          else if (ownerId === userId) {
            await households.update(householdId, { ownerId: heir.id, ...NO_INVITE });
          }
        }
        await spaces.drop(userId);
        await credentials.dropMailedTo(account.email);
        await accounts.drop(userId);
      }),
  };
}

export type AccountService = ReturnType<typeof createAccountService>;
