import type { Scope } from '@evcek/core';
import type { Paths } from './paths';

export interface PlanningParams {
  Budgets: undefined;
  BudgetForm: { id?: string; scope?: Scope } | undefined;
  Goals: undefined;
  Goal: { id: string } | undefined;
  GoalForm: { id?: string } | undefined;
  ContributionForm: { goalId: string } | undefined;
  Assistant: undefined;
}

export const planningPaths: Paths<PlanningParams> = {
  Budgets: 'budgets',
  BudgetForm: 'budget',
  Goals: 'goals',
  Goal: 'goal',
  GoalForm: 'goal/form',
  ContributionForm: 'goal/contribution',
  Assistant: 'assistant',
};
