import {
  type AssistantFigures,
  budgetGapOf,
  budgetLevelOf,
  type BudgetUse,
  categoryTag,
  type Flow,
  fullestFirst,
  periodOf,
  plannedOf,
  sumOf,
  writeLira,
} from '@evcek/core';
import { budgetsIn, estimateOf, fullMonths, sumsIn, wealthOf, withRecords } from '../figures';
import { type Brief, bullet, linesOf, nameMonths, nameSubject, topOf } from './brief';

/** With prices rising fast, older months say little about the next. */
const USUAL_MONTHS = 3;

export function estimateAnswer({ figures, query, say }: Brief) {
  const { remaining, expected, unpaid, total } = estimateOf(figures);
  return linesOf(
    `${nameMonths(say, query.months)}, ${say.estimateNoun}`,
    say.estimate(writeLira(total)),
    bullet(say.remaining(writeLira(remaining))),
    bullet(say.income.planned(writeLira(expected))),
    bullet(say.expense.planned(writeLira(unpaid)))
  );
}

export function budgetsAnswer(brief: Brief) {
  const { figures, query, say } = brief;
  const budgets = budgetsIn(figures, query.months, query).sort(fullestFirst);
  const use = (budget: BudgetUse) =>
    say.budgetUse(
      writeLira(budget.spentMinor),
      writeLira(budget.limitMinor),
      say.percent(budget.spentMinor, budget.limitMinor)
    ) + `, ${say.budgetGap[budgetLevelOf(budget)](writeLira(budgetGapOf(budget)))}`;
  const lines = budgets.map(budget => {
    const month = query.months.length > 1 ? `${say.month(budget.period)}, ` : '';
    return `${month}${categoryTag(budget.category)}${say.budgetScope[budget.scope]}: ${use(budget)}`;
  });
  const total = {
    limitMinor: sumOf(budgets, one => one.limitMinor),
    spentMinor: sumOf(budgets, one => one.spentMinor),
  };
  return linesOf(
    `${nameMonths(say, query.months)}, ${nameSubject(brief, say.budgetNoun(budgets.length))}`,
    say.budgetVerdict[budgetLevelOf(budgets[0] ?? total)],
    ...topOf(brief, lines),
    budgets.length > 1 && say.together(use(total))
  );
}

/** The average of the latest full months that have records or, with none, the current month's plan. */
export function usualMonth(figures: AssistantFigures) {
  const months = withRecords(figures, fullMonths(figures)).slice(-USUAL_MONTHS);
  const usual = (type: Flow) =>
    months.length > 0
      ? Math.round(sumsIn(figures, months)[type].realised / months.length)
      : plannedOf(sumsIn(figures, [periodOf(figures.today)]), type);
  return { months, incomeMinor: usual('income'), expenseMinor: usual('expense') };
}

export function savingAnswer({ figures, query, say }: Brief) {
  const { months, incomeMinor, expenseMinor } = usualMonth(figures);
  const spareMinor = incomeMinor - expenseMinor;
  return linesOf(
    `${nameMonths(say, months.length > 0 ? months : query.months)}, ${say.savingNoun}`,
    (months.length > 0 ? say.usualMonth : say.plannedMonth)(
      writeLira(incomeMinor),
      writeLira(expenseMinor)
    ),
    spareMinor > 0 ? say.canSave(writeLira(spareMinor)) : say.cannotSave
  );
}

export function wealthAnswer({ figures, query, say }: Brief) {
  const { classes, totalMinor } = wealthOf(figures, query);
  const namesOf = (codes: string[]) =>
    Object.entries(say.assetClasses).flatMap(([code, name]) => (codes.includes(code) ? name : []));
  const isPart = query.only.length + query.except.length > 0;
  const kept = query.only.length > 0 ? say.ofClasses(namesOf(query.only)) : say.wealthNoun;
  const lines = classes.map(
    ({ assetClass, valueMinor }) =>
      `${say.assetClasses[assetClass]}: ${writeLira(valueMinor)} (${say.percent(valueMinor, totalMinor)})`
  );
  return linesOf(
    `${say.today}, ${query.except.length > 0 ? say.without(namesOf(query.except), kept) : kept}`,
    classes.length > 0 ? say.wealth(writeLira(totalMinor)) : say.noWealth,
    ...(query.only.length === 1 ? [] : lines.map(bullet)),
    isPart &&
      classes.length > 0 &&
      say.wealthShare(say.percent(totalMinor, wealthOf(figures).totalMinor)),
    figures.unpricedHoldings > 0 && say.unpriced,
    figures.pricesFrom && say.pricesFrom(say.day(figures.pricesFrom))
  );
}
