import { accountRoutes } from '@evcek/core';
import { z } from 'zod';
import type { ServiceContext } from '../context';
import { defineFact } from '../database/facts';
import type { Billing, Entitlement } from '../ports';
import { isProblem, Problem } from '../problem';

/** Set from before the store is asked until the server has heard, so no payment goes unrecorded. */
const purchaseUnderWay = defineFact('purchaseUnderWay', z.boolean(), false);

export function createPremiumService({ database, api, user, ports }: ServiceContext) {
  const setUnderWay = (value: boolean) => database.write(sql => purchaseUnderWay.write(sql, value));

  /** Takes the store's receipt to the server. False when the store has none. */
  async function redeem(obtain: (billing: Billing) => Promise<Entitlement | null>) {
    if (!ports.billing) throw new Problem('purchasesUnavailable');
    await setUnderWay(true);
    const entitlement = await obtain(ports.billing);
    try {
      if (entitlement) user.setState(await api.call(accountRoutes.purchase, { body: entitlement }));
    } catch (error) {
      if (isProblem(error, 'receiptRefused')) await setUnderWay(false);
      throw error;
    }
    await setUnderWay(false);
    return entitlement !== null;
  }

  async function finishInterrupted() {
    if (await database.read(purchaseUnderWay.read))
      await redeem(billing => billing.getEntitlement());
  }

  return {
    /** `null` in a build that sells nothing. */
    plans: async () => (ports.billing ? ports.billing.getPlans() : null),
    purchase: (planId: string) => redeem(billing => billing.purchase(planId)),
    restore: () => redeem(billing => billing.restore()),

    start() {
      // If the server is still out of reach, the next start tries again.
      finishInterrupted().catch(() => undefined);
      return () => undefined;
    },
  };
}
