import type { ServerContext } from './context';
import { Refusal } from './refusal';
import { isRunning } from './time';
import { readUserRecord } from './userRecord';

export function createAccountService({ store, purchaseVerifier, now }: ServerContext) {
  return {
    async rename(userId: string, displayName: string) {
      await store.accounts.update(userId, { displayName });
      return readUserRecord(store, userId, now());
    },

    async recordPurchase(userId: string, receipt: string) {
      const premiumUntil = await purchaseVerifier.paidUntil(receipt, userId);
      if (!isRunning(premiumUntil, now())) throw new Refusal('receiptRefused');
      await store.accounts.update(userId, { premiumUntil });
      return readUserRecord(store, userId, now());
    },
  };
}

export type AccountService = ReturnType<typeof createAccountService>;
