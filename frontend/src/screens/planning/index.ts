import { AssistantScreen } from '../assistant/AssistantScreen';
import { BudgetFormScreen } from '../budgets/BudgetFormScreen';
import { BudgetsScreen } from '../budgets/BudgetsScreen';
import { ContributionFormScreen } from '../goals/ContributionFormScreen';
import { GoalFormScreen } from '../goals/GoalFormScreen';
import { GoalScreen } from '../goals/GoalScreen';
import { GoalsScreen } from '../goals/GoalsScreen';

export const planningScreens = {
  Budgets: BudgetsScreen,
  BudgetForm: BudgetFormScreen,
  Goals: GoalsScreen,
  Goal: GoalScreen,
  GoalForm: GoalFormScreen,
  ContributionForm: ContributionFormScreen,
  Assistant: AssistantScreen,
};
