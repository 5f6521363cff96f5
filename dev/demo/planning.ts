import {
  addMonths,
  addMonthsToDay,
  type DefaultCategoryId,
  firstDayOf,
  lastDayOf,
  type Period,
  periodOf,
  type Scope,
} from '@evcek/core';
import type { Phone } from '../phone/nodePhone';

const ROUND_MINOR = 5000;

/** How much of each limit is spent, so that red, amber and green all show. */
const BUDGET_USE: [DefaultCategoryId, number][] = [
  ['food', 1.2],
  ['groceries', 0.88],
  ['car', 0.55],
  ['children', 0.3],
];

interface SampleGoal {
  title: string;
  /** In lira, as are the opening amount and the monthly steps. */
  target: number;
  opening?: number;
  /** Oldest first, ending today. */
  steps: number[];
  monthsAhead?: number;
  personal?: boolean;
}

const GOALS: SampleGoal[] = [
  {
    title: 'Yaz tatili',
    target: 90_000,
    opening: 15_000,
    steps: [6000, 6000, 7500, 8000, 7500],
    monthsAhead: 6,
  },
  {
    title: 'Acil durum fonu',
    target: 250_000,
    opening: 60_000,
    steps: [10_000, 12_000, 10_000, 15_000],
  },
  {
    title: 'Dizüstü bilgisayar',
    target: 42_000,
    steps: [10_000, 12_000, 8000, 12_000],
    personal: true,
  },
];

async function seedBudgets(phone: Phone, period: Period, scope: Scope) {
  for (const [categoryId, use] of BUDGET_USE) {
    const totals = await phone.ledger.totals({ scope, categoryId, from: period, to: period });
    const amountMinor = totals.expense.realised || 124_750;
    // Early in a month a category may have no spending yet, and its bar would be empty.
    if (totals.expense.realised === 0) {
      const date = firstDayOf(period);
      await phone.transactions.add([
        { type: 'expense', status: 'realised', scope, categoryId, date, amountMinor, note: '' },
      ]);
    }
    const limitMinor = Math.round(amountMinor / use / ROUND_MINOR) * ROUND_MINOR;
    await phone.budgets.save({ categoryId, period, scope, limitMinor });
  }
}

async function seedGoal(
  phone: Phone,
  { title, target, opening, steps, monthsAhead }: SampleGoal,
  scope: Scope
) {
  const today = phone.hardware.clock.today();
  const id = phone.newId();
  const deadline = monthsAhead ? lastDayOf(addMonths(periodOf(today), monthsAhead)) : null;
  await phone.goals.save(
    { id, scope, title, targetMinor: target * 100, deadline },
    opening && opening * 100
  );
  for (const [index, lira] of steps.entries()) {
    const date = addMonthsToDay(today, index + 1 - steps.length);
    await phone.goals.contribute({ goalId: id, amountMinor: lira * 100, date });
  }
}

/** Budgets for this month and last, sized from the ledger, and goals with their histories. */
export async function seedPlanning(phone: Phone) {
  const scope = phone.user.getState().householdId ? 'household' : 'personal';
  const current = periodOf(phone.hardware.clock.today());
  for (const period of [addMonths(current, -1), current]) await seedBudgets(phone, period, scope);
  for (const goal of GOALS) await seedGoal(phone, goal, goal.personal ? 'personal' : scope);
}
