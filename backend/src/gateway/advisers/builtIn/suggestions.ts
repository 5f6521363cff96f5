import {
  budgetGapOf,
  budgetLevelOf,
  categoryTag,
  daysBetween,
  type DefaultCategoryId,
  lastDayOf,
  periodOf,
  writeLira,
} from '@evcek/core';
import { monthsOf, wealthOf } from '../figures';
import type { Brief } from './brief';
import { budgetsAtRisk, usualMonth } from './planAnswers';

/** Spending that a household cannot simply trim. */
const FIXED: readonly string[] = [
  'rent',
  'dues',
  'debt',
  'tax',
  'health',
  'education',
] satisfies DefaultCategoryId[];
const TRIM_PERCENT = 10;
const RESERVE_MONTHS = 3;

type CategoryTest = (category: string) => boolean;

function mindBudget({ figures, say }: Brief, applies: CategoryTest) {
  const budget = budgetsAtRisk(figures).find(({ category }) => applies(category));
  if (!budget) return undefined;
  const tag = categoryTag(budget.category);
  if (budgetLevelOf(budget) !== 'near') return say.suggest.pause(tag);
  const daysLeft = daysBetween(figures.today, lastDayOf(periodOf(figures.today))) + 1;
  return say.suggest.pace(tag, writeLira(Math.floor(budgetGapOf(budget) / daysLeft)));
}

/** Measured on the latest full month that has such spending, or else on the current one. */
function trimLargest({ figures, say, nameOf }: Brief, applies: CategoryTest) {
  const months = monthsOf(figures).sort((a, b) => Number(a.isCurrent) - Number(b.isCurrent));
  for (const month of months) {
    const line = month.realised('expense').find(({ category }) => applies(category));
    if (!line) continue;
    const saved = writeLira(Math.round((line.amountMinor * TRIM_PERCENT) / 100));
    return say.suggest.trim(categoryTag(line.category), nameOf(month), TRIM_PERCENT, saved);
  }
  return undefined;
}

function keepReserve({ figures, say }: Brief) {
  const reserveMinor = usualMonth(figures).expenseMinor * RESERVE_MONTHS;
  if (reserveMinor === 0) return say.suggest.keepRecords;
  const { classes, totalMinor } = wealthOf(figures);
  const propertyMinor = classes.find(one => one.assetClass === 'property')?.valueMinor ?? 0n;
  const advise =
    totalMinor - propertyMinor >= reserveMinor ? say.suggest.keepReserve : say.suggest.buildReserve;
  return advise(RESERVE_MONTHS, writeLira(reserveMinor));
}

const isFlexible: CategoryTest = category => !FIXED.includes(category);

/** The one step that an answer ends with. */
export const suggestions = {
  onWealth: keepReserve,

  onSaving: (brief: Brief) => trimLargest(brief, isFlexible) ?? keepReserve(brief),

  /** About the categories that were asked about, where there is something to say of them. */
  onSpending(brief: Brief, asked: readonly string[] = []) {
    const about = (applies: CategoryTest) =>
      mindBudget(brief, applies) ?? trimLargest(brief, applies);
    return (
      about(category => asked.includes(category) && isFlexible(category)) ??
      about(isFlexible) ??
      keepReserve(brief)
    );
  },
};
