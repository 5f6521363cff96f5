import {
  addMonths,
  type AssistantFigures,
  type CategoryAliases,
  type Day,
  EARLIER_MONTHS_SENT,
  type Flow,
  isInScope,
  periodOf,
  type ScopeFilter,
} from '@evcek/core';
import type { LedgerServices } from '../ledger';
import type { BillServices } from '../bills';
import type { createBudgetService } from '../budgets/budgetService';
import type { createGoalService } from '../goals/goalService';
import type { PortfolioServices } from '../portfolio';

export type FigureSources = LedgerServices &
  BillServices & {
    budgets: ReturnType<typeof createBudgetService>;
    goals: ReturnType<typeof createGoalService>;
  } & PortfolioServices;

/** Where a row counts while its category has not synced yet. */
const OTHER = { income: 'otherIncome', expense: 'otherExpense' };

/** All that the assistant is told: monthly totals by category, budgets and net worth by class. */
export async function gatherFigures(
  sources: FigureSources,
  aliases: CategoryAliases,
  { today, scope }: { today: Day; scope: ScopeFilter }
): Promise<AssistantFigures> {
  const to = periodOf(today);
  const [sums, budgets, worth] = await Promise.all([
    sources.ledger.categorySums({ scope, from: addMonths(to, -EARLIER_MONTHS_SENT), to }),
    sources.budgets.list(to),
    sources.portfolio.netWorth(),
  ]);
  const codeOf = (id: string, type: Flow) => aliases.codeOf(id) ?? OTHER[type];

  return {
    today,
    totals: sums.map(({ period, type, status, categoryId, amountMinor }) => ({
      period,
      type,
      status,
      category: codeOf(categoryId, type),
      amountMinor,
    })),
    budgets: budgets
      .filter(budget => isInScope(budget, scope))
      .map(budget => ({
        category: codeOf(budget.categoryId, 'expense'),
        scope: budget.scope,
        limitMinor: budget.limitMinor,
        spentMinor: budget.spentMinor,
      })),
    wealth: worth.classes
      .filter(({ valueMinor }) => valueMinor > 0)
      .map(({ assetClass, valueMinor }) => ({ assetClass, valueMinor: String(valueMinor) })),
    unpricedHoldings: worth.unpriced,
  };
}
