import type { Flow, Transaction, TransactionStatus } from '../../model';

/** `planned` holds only what is not realised yet. */
export type Totals = Record<Flow, Record<TransactionStatus, number>> & { count: number };

export type Sum = Pick<Transaction, 'type' | 'status' | 'amountMinor'> & { count?: number };

export function totalsOf(sums: readonly Sum[]): Totals {
  const totals = {
    income: { planned: 0, realised: 0 },
    expense: { planned: 0, realised: 0 },
    count: 0,
  };
  for (const { type, status, amountMinor, count = 1 } of sums) {
    totals[type][status] += amountMinor;
    totals.count += count;
  }
  return totals;
}

/** Kalan: received minus paid. Nothing planned enters it, and nothing carries over. */
export const remainingOf = ({ income, expense }: Totals) => income.realised - expense.realised;

/** The month's plan: what is realised plus what is still to come. */
export const plannedOf = (totals: Totals, type: Flow) =>
  totals[type].realised + totals[type].planned;

export const signedAmount = ({ type, amountMinor }: Pick<Transaction, 'type' | 'amountMinor'>) =>
  type === 'income' ? amountMinor : -amountMinor;
