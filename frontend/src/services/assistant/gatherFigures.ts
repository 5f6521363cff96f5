import {
  addMonths,
  type AssistantFigures,
  type CategoryAliases,
  dayAt,
  type Flow,
  isInScope,
  monthsSentOn,
  periodOf,
  type ScopeFilter,
} from '@evcek/core';
import type { createBudgetService } from '../budgets/budgetService';
import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';
import type { PortfolioServices } from '../portfolio';
import { selectPlannedSums } from './plannedSums';

export type FigureSources = LedgerServices &
  PortfolioServices & { budgets: ReturnType<typeof createBudgetService> };
type Total = AssistantFigures['totals'][number];

/** Where an amount counts if it has no category, or one that has not synced yet. */
const OTHER = { income: 'otherIncome', expense: 'otherExpense' };

/** One line for each month, direction, status and category, so that no single payment shows. */
function addUp(lines: readonly Total[]) {
  const totals = new Map<string, Total>();
  for (const { period, type, status, category, amountMinor } of lines) {
    const key = [period, type, status, category].join();
    const sum = (totals.get(key)?.amountMinor ?? 0) + amountMinor;
    totals.set(key, { period, type, status, category, amountMinor: sum });
  }
  return [...totals.values()];
}

/** All that the assistant is told: monthly totals by category, budgets and net worth by class. */
export async function gatherFigures(
  { database, clock }: ServiceContext,
  sources: FigureSources,
  { aliases, scope }: { aliases: CategoryAliases; scope: ScopeFilter }
): Promise<AssistantFigures> {
  const today = clock.today();
  const to = periodOf(today);
  const months = monthsSentOn(today);
  const [from = to] = months;
  const [realised, planned, budgets, worth] = await Promise.all([
    sources.ledger.categorySums({ scope, from, to, status: 'realised' }),
    database.read(sql => selectPlannedSums(sql, scope, today)),
    Promise.all(months.map(month => sources.budgets.list(month))),
    sources.portfolio.netWorth(),
  ]);
  const codeOf = (id: string | null, type: Flow) =>
    aliases.codeOf(id ?? OTHER[type]) ?? OTHER[type];
  const pricesFrom = worth.pricedAt === null ? today : dayAt(worth.pricedAt);

  return {
    today,
    totals: addUp(
      [...realised, ...planned].map(sum => ({
        ...sum,
        // The estimate needs older arrears too, so they go together under the month before the first.
        period: sum.period < from ? addMonths(from, -1) : sum.period,
        category: codeOf(sum.categoryId, sum.type),
      }))
    ).filter(({ status, amountMinor }) => status === 'realised' || amountMinor !== 0),
    budgets: budgets
      .flat()
      .filter(budget => isInScope(budget, scope))
      .map(budget => ({
        period: budget.period,
        category: codeOf(budget.categoryId, 'expense'),
        scope: budget.scope,
        limitMinor: budget.limitMinor,
        spentMinor: budget.spentMinor,
      })),
    wealth: worth.classes
      .filter(({ valueMinor }) => valueMinor > 0)
      .map(({ assetClass, valueMinor }) => ({ assetClass, valueMinor: String(valueMinor) })),
    unpricedHoldings: worth.unpriced,
    ...(Object.keys(aliases.merged).length > 0 && { merged: aliases.merged }),
    ...(pricesFrom < today && { pricesFrom }),
  };
}
