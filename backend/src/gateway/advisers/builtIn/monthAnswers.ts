import {
  addMonths,
  categoryTag,
  type Flow,
  remainingOf,
  writeLira,
  writePercent,
} from '@evcek/core';
import { monthIn } from '../figures';
import { type Brief, linesOf, topOf } from './brief';
import { budgetLine } from './planAnswers';
import type { AskedCategory } from './readQuestion';

const monthBefore = ({ figures, month }: Brief) => monthIn(figures, addMonths(month.period, -1));

/** Where the money went, or where it came from. */
export function flowAnswer(brief: Brief, type: Flow) {
  const { month, say, nameOf } = brief;
  const before = monthBefore(brief);
  const beforeMinor = before.totals[type].realised;
  const { realised, planned } = month.totals[type];
  return linesOf(
    realised > 0
      ? say[type].total(nameOf(month), writeLira(realised))
      : say[type].none(nameOf(month)),
    ...topOf(
      month.realised(type),
      ({ category, amountMinor }) =>
        `${categoryTag(category)}: ${writeLira(amountMinor)} (${writePercent(amountMinor, realised)})`
    ),
    planned > 0 && say[type].planned(writeLira(planned)),
    beforeMinor > 0 && say.monthBefore(nameOf(before), writeLira(beforeMinor))
  );
}

export function balanceAnswer({ month, say, nameOf }: Brief) {
  const { income, expense } = month.totals;
  return linesOf(
    say.balance(
      nameOf(month),
      writeLira(income.realised),
      writeLira(expense.realised),
      writeLira(remainingOf(month.totals))
    ),
    income.planned > 0 && say.income.planned(writeLira(income.planned)),
    expense.planned > 0 && say.expense.planned(writeLira(expense.planned))
  );
}

/** A month under way seldom passes a whole one, so with no rise yet it also looks a month back. */
export function risesAnswer(brief: Brief): string {
  const { month, say, nameOf } = brief;
  const before = monthBefore(brief);
  if (before.totals.expense.realised === 0) return say.nothingToCompare(nameOf(before));

  const rises = month
    .realised('expense')
    .map(line => ({ ...line, riseMinor: line.amountMinor - before.realisedIn(line.category) }))
    .filter(({ riseMinor }) => riseMinor > 0)
    .sort((a, b) => b.riseMinor - a.riseMinor);
  return linesOf(
    (rises.length > 0 ? say.rises : say.noRises)(nameOf(month), nameOf(before)),
    ...topOf(rises, ({ category, amountMinor, riseMinor }) => {
      const size =
        riseMinor === amountMinor
          ? say.newExpense
          : writePercent(riseMinor, amountMinor - riseMinor);
      return `${categoryTag(category)}: ${writeLira(riseMinor, { signed: true })} (${size})`;
    }),
    month.isCurrent && say.monthNotOver,
    month.isCurrent && rises.length === 0 && risesAnswer({ ...brief, month: before })
  );
}

export function categoryAnswer(brief: Brief, { category, type }: AskedCategory) {
  const { figures, month, say, nameOf } = brief;
  const tag = categoryTag(category);
  const before = monthBefore(brief);
  const [nowMinor, beforeMinor] = [month.realisedIn(category), before.realisedIn(category)];
  const planned = month.lines.find(line => line.category === category && line.status === 'planned');
  const budgets = figures.budgets.filter(budget => month.isCurrent && budget.category === category);
  return linesOf(
    nowMinor > 0
      ? say[type].inCategory(nameOf(month), tag, writeLira(nowMinor))
      : say[type].noneInCategory(nameOf(month), tag),
    planned && say[type].planned(writeLira(planned.amountMinor)),
    beforeMinor > 0 && say.monthBefore(nameOf(before), writeLira(beforeMinor)),
    ...budgets.map(budget => budgetLine(brief, budget))
  );
}
