import type { Paths } from './paths';

export interface PlanningParams {
  Budgets: undefined;
  Goals: undefined;
  Assistant: undefined;
}

export const planningPaths: Paths<PlanningParams> = {
  Budgets: 'budgets',
  Goals: 'goals',
  Assistant: 'assistant',
};
