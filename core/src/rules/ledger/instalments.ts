import { addMonthsToDay } from '../../calendar';
import type { Day, Transaction } from '../../model';
import { statusOn } from './status';

/** Equal parts, with the odd kuruş on the first. */
export function instalmentAmounts(totalMinor: number, count: number) {
  const odd = totalMinor % count;
  const each = (totalMinor - odd) / count;
  return { first: each + odd, each };
}

/** One row a month from the purchase's date. After the first, those still ahead are planned. */
export function splitPurchase(
  purchase: Transaction,
  plan: { planId: string; count: number },
  today: Day
) {
  const { first, each } = instalmentAmounts(purchase.amountMinor, plan.count);
  return Array.from({ length: plan.count }, (_, index) => {
    const date = addMonthsToDay(purchase.date, index);
    const keepsStatus = index === 0 || purchase.status === 'planned';
    return {
      ...purchase,
      date,
      amountMinor: index === 0 ? first : each,
      status: keepsStatus ? purchase.status : statusOn(date, today),
      instalment: { ...plan, number: index + 1 },
    };
  });
}

/** Carries over to a later instalment only what the edit changed. Its status stays its own. */
export function followEdit(
  later: Transaction,
  before: Transaction,
  after: Transaction
): Transaction {
  const pick = <Field extends keyof Transaction>(field: Field) =>
    before[field] === after[field] ? later[field] : after[field];
  const monthsLater = (later.instalment?.number ?? 0) - (before.instalment?.number ?? 0);
  return {
    ...later,
    amountMinor: pick('amountMinor'),
    categoryId: pick('categoryId'),
    note: pick('note'),
    date: before.date === after.date ? later.date : addMonthsToDay(after.date, monthsLater),
  };
}
