import type { StoreContext } from './context';
import { deleteById } from './deletion/deletionService';
import { runErasures } from './deletion/eraser';
import { createPriceIndexService } from './priceIndexService';
import { afterMove, afterRestore } from './restores';

export function createOperatorService(context: StoreContext) {
  const { accounts } = context.store;

  async function idOf(email: string) {
    const account = await accounts.byEmail(email);
    if (!account) throw new Error(`No account has the address ${email}. Signing in makes one.`);
    return account.id;
  }

  return {
    /** `null` ends it. */
    setPremium: async (email: string, premiumUntil: Date | null) =>
      accounts.update(await idOf(email), { premiumUntil }),

    async deleteAccount(email: string) {
      const userId = await idOf(email);
      await deleteById(context, userId);
      await runErasures(context, { userId });
    },

    priceIndex: createPriceIndexService(context),
    afterRestore: (options?: { deletionsLost: boolean }) => afterRestore(context, options),
    afterMove: () => afterMove(context),
  };
}

export type OperatorService = ReturnType<typeof createOperatorService>;
