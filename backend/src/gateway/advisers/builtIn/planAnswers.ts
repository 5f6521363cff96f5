import {
  type AssistantFigures,
  budgetGapOf,
  budgetLevelOf,
  categoryTag,
  type Flow,
  fullestFirst,
  periodOf,
  plannedOf,
  sumOf,
  writeLira,
  writePercent,
} from '@evcek/core';
import { monthIn, monthsOf, wealthOf } from '../figures';
import { type Brief, bullet, linesOf } from './brief';

export function budgetLine({ say }: Brief, budget: AssistantFigures['budgets'][number]) {
  const name = say.budgetName[budget.scope](categoryTag(budget.category));
  const state = say.budgetLevel[budgetLevelOf(budget)];
  return `${name}: ${state(writeLira(budget.limitMinor), writeLira(budgetGapOf(budget)))}`;
}

export const budgetsAtRisk = ({ budgets }: AssistantFigures) =>
  budgets.filter(budget => budgetLevelOf(budget) !== 'within').sort(fullestFirst);

export function budgetsAnswer(brief: Brief) {
  const { figures, say } = brief;
  const [fullest] = [...figures.budgets].sort(fullestFirst);
  if (!fullest) return say.noBudgets;
  const atRisk = budgetsAtRisk(figures);
  const [heading, budgets] =
    atRisk.length > 0 ? [say.budgetsAtRisk, atRisk] : [say.budgetsSafe, [fullest]];
  return linesOf(heading, ...budgets.map(budget => bullet(budgetLine(brief, budget))));
}

/** The average of the full months that have records or, with none, the current month's plan. */
export function usualMonth(figures: AssistantFigures) {
  const full = monthsOf(figures).filter(
    ({ isCurrent, totals }) => !isCurrent && totals.income.realised + totals.expense.realised > 0
  );
  const usual = (type: Flow) =>
    full.length > 0
      ? Math.round(sumOf(full, month => month.totals[type].realised) / full.length)
      : plannedOf(monthIn(figures, periodOf(figures.today)).totals, type);
  return {
    averaged: full.length > 0,
    incomeMinor: usual('income'),
    expenseMinor: usual('expense'),
  };
}

export function savingAnswer({ figures, say }: Brief) {
  const { averaged, incomeMinor, expenseMinor } = usualMonth(figures);
  if (incomeMinor === 0) return say.noIncomeToSave;
  const spareMinor = incomeMinor - expenseMinor;
  return linesOf(
    (averaged ? say.usualMonth : say.plannedMonth)(writeLira(incomeMinor), writeLira(expenseMinor)),
    spareMinor > 0 ? say.canSave(writeLira(spareMinor)) : say.cannotSave
  );
}

export function wealthAnswer({ figures, say }: Brief) {
  const { classes, totalMinor } = wealthOf(figures);
  return linesOf(
    classes.length > 0 ? say.wealth(writeLira(totalMinor)) : say.noWealth,
    ...classes.map(({ assetClass, valueMinor }) =>
      bullet(
        `${say.assetClasses[assetClass]}: ${writeLira(valueMinor)} (${writePercent(valueMinor, totalMinor)})`
      )
    ),
    figures.unpricedHoldings > 0 && say.unpriced
  );
}
