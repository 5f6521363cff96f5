import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';
import { createBudgetService } from './budgetService';
import { createGoalService } from './goalService';

export function createPlanningServices(context: ServiceContext, books: LedgerServices) {
  return { budgets: createBudgetService(context, books), goals: createGoalService(context) };
}

export type PlanningServices = ReturnType<typeof createPlanningServices>;
