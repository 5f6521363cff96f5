import type { Billing, PortNeeds } from '@evcek/frontend/src/services/ports';

const BOUGHT = 'local-billing:bought';
/** Store any value under this key to play a buyer who backs out. */
const DECLINES = 'local-billing:declines';

/** Grants or denies the entitlement from a stored flag. Nobody is charged. */
export function createLocalBilling({ storage }: Pick<PortNeeds, 'storage'>): Billing {
  async function getEntitlement() {
    const order = await storage.getItem(BOUGHT);
    return order ? { receipt: `local:${order}` } : null;
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getPlans: () =>
      Promise.resolve([
        { id: 'yearly', term: 'year', price: '₺599,99' },
        { id: 'monthly', term: 'month', price: '₺69,99' },
      ]),
    async purchase(planId) {
      if (await storage.getItem(DECLINES)) return null;
      await storage.setItem(BOUGHT, `${planId}:${Math.random().toString(36).slice(2)}`);
      return getEntitlement();
    },
  };
}
