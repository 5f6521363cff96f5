import type { ServerContext } from './context';
import { Refusal } from './refusal';
import { hashOf } from './secrets';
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
      const buyerId = await store.accounts.claimReceipt({ hash: hashOf(receipt), userId });
      if (buyerId !== userId) throw new Refusal('receiptUsed');
      // An older receipt, as from "restore purchases", never shortens what the user already has.
      const held = (await readAccount(store, userId)).premiumUntil;
      if (!held || isRunning(premiumUntil, held))
        await store.accounts.update(userId, { premiumUntil });
      return readUserRecord(store, userId, now());
    },
  };
}

export type AccountService = ReturnType<typeof createAccountService>;
