import type { AssistantFigures } from '@evcek/core';

type Line = AssistantFigures['totals'][number];

const month = (period: string, lira: Record<string, number>, status: Line['status'] = 'realised') =>
  Object.entries(lira).map(([category, amount]): Line => ({
    period,
    status,
    category,
    type: category === 'salary' || category === 'rentalIncome' ? 'income' : 'expense',
    amountMinor: amount * 100,
  }));

export const NO_FIGURES: AssistantFigures = {
  today: '2027-01-15',
  totals: [],
  budgets: [],
  wealth: [],
  unpricedHoldings: 0,
};

export const FIGURES: AssistantFigures = {
  ...NO_FIGURES,
  totals: [
    ...month('2026-11', { salary: 70_000, rent: 28_000, groceries: 6000 }),
    ...month('2026-12', { salary: 70_000, rent: 28_000, groceries: 8000, food: 2000 }),
    ...month('2027-01', { salary: 72_000, rentalIncome: 9000 }),
    ...month('2027-01', { rent: 28_000, groceries: 8300, food: 3000, custom1: 700 }),
    ...month('2027-01', { bills: 2800 }, 'planned'),
  ],
  budgets: [
    { category: 'groceries', scope: 'household', limitMinor: 1_000_000, spentMinor: 830_000 },
    { category: 'food', scope: 'personal', limitMinor: 250_000, spentMinor: 300_000 },
    { category: 'custom1', scope: 'personal', limitMinor: 200_000, spentMinor: 70_000 },
  ],
  wealth: [
    { assetClass: 'gold', valueMinor: '80000000' },
    { assetClass: 'property', valueMinor: '320000000' },
  ],
};
