import { isRunning } from '@evcek/core';
import { useToday } from '../useDates';
import { useLive } from '../useLive';

export function useRenewals() {
  const today = useToday();
  return useLive(['renewals', today], ['template', 'reminder'], ({ leases }) =>
    leases.renewals(today)
  );
}

/** A renewal that is due, with the index that its cap comes from. */
export function useRenewal(billId = '') {
  const today = useToday();
  return useLive(['renewal', billId, today], ['template', 'reminder', 'facts'], async services => {
    const renewal = (await services.leases.renewals(today)).find(({ bill }) => bill.id === billId);
    return renewal ? { ...renewal, index: await services.priceIndex.read() } : null;
  });
}

/** Rent that is expected already and belongs to no property. Letting again would count it twice. */
export function useUnlinkedRents() {
  const today = useToday();
  return useLive(['unlinkedRents', today], ['template', 'reminder'], async ({ leases }) =>
    (await leases.bills()).filter(
      bill => bill.categoryId === 'rentalIncome' && !bill.propertyId && isRunning(bill, today)
    )
  );
}
