import { accountRoutes } from '@evcek/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ServiceContext } from '../context';
import { defineFact } from '../database/facts';
import type { Billing, Entitlement } from '../ports';
import { isProblem, Problem } from '../problem';
import { keepTrying } from '../session/keepTrying';

/** Set from before the store is asked until the server has heard, so no payment goes unrecorded. */
const purchaseUnderWay = defineFact('purchaseUnderWay', z.boolean(), false);

export function createPremiumService({ database, api, user, ports, device }: ServiceContext) {
  /** `unconfirmed` while the store has been paid and the server has yet to hear of it. */
  const state = createStore(() => ({ unconfirmed: false }));
  const setUnderWay = (value: boolean) => database.write(sql => purchaseUnderWay.write(sql, value));

  async function finish() {
    await setUnderWay(false);
    state.setState({ unconfirmed: false });
  }

  /** Takes the store's receipt to the server. */
  async function redeem(obtain: (billing: Billing) => Promise<Entitlement | null>) {
    if (!ports.billing) throw new Problem('purchasesUnavailable');
    await setUnderWay(true);
    const entitlement = await obtain(ports.billing);
    try {
      if (entitlement) user.setState(await api.call(accountRoutes.purchase, { body: entitlement }));
    } catch (error) {
      if (!isProblem(error, 'receiptRefused', 'receiptUsed')) {
        state.setState({ unconfirmed: true });
        return 'unconfirmed';
      }
      await finish();
      throw error;
    }
    await finish();
    return entitlement ? 'active' : 'nothingToRestore';
  }

  const redeemInterrupted = async () =>
    !(await database.read(purchaseUnderWay.read)) ||
    (await redeem(billing => billing.getEntitlement())) !== 'unconfirmed';

  return {
    state,
    /** `null` in a build that sells nothing. */
    plans: async () => (ports.billing ? ports.billing.getPlans() : null),
    purchase: (planId: string) => redeem(billing => billing.purchase(planId)),
    restore: () => redeem(billing => billing.restore()),

    /** Confirms a purchase that a failing server or a kill left half done. */
    start() {
      const stopper = new AbortController();
      let confirming: Promise<void> | undefined;
      function confirm() {
        confirming ??= keepTrying(redeemInterrupted, device.presence, stopper.signal).then(
          () => (confirming = undefined)
        );
      }
      const unsubscribe = state.subscribe(({ unconfirmed }) => unconfirmed && confirm());
      confirm();
      return () => {
        unsubscribe();
        stopper.abort();
      };
    },
  };
}
