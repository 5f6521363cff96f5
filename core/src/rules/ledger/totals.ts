import { type Flow, flowOf, type Transaction, type TransactionStatus } from '../../model';

/** `planned` holds only what is not realised yet. */
export type Totals = Record<Flow, Record<TransactionStatus, number>> & { count: number };

export type Sum = Pick<Transaction, 'type' | 'status' | 'amountMinor'> & { count?: number };

/** What a row adds to its category's total: a refund takes away from it. */
export const netAmount = ({ type, amountMinor }: Pick<Transaction, 'type' | 'amountMinor'>) =>
  type === 'refund' ? -amountMinor : amountMinor;

export function totalsOf(sums: readonly Sum[]): Totals {
  const totals = {
    income: { planned: 0, realised: 0 },
    expense: { planned: 0, realised: 0 },
    count: 0,
  };
  for (const sum of sums) {
    totals[flowOf(sum.type)][sum.status] += netAmount(sum);
    totals.count += sum.count ?? 1;
  }
  return totals;
}

/** Kalan: received minus paid. Nothing planned enters it, and nothing carries over. */
export const remainingOf = ({ income, expense }: Totals) => income.realised - expense.realised;

/** The month's plan: what is realised plus what is still to come. */
export const plannedOf = (totals: Totals, type: Flow) =>
  totals[type].realised + totals[type].planned;

/** What a row does to Kalan. */
export const signedAmount = ({ type, amountMinor }: Pick<Transaction, 'type' | 'amountMinor'>) =>
  type === 'expense' ? -amountMinor : amountMinor;
