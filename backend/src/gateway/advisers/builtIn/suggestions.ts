import {
  budgetGapOf,
  budgetLevelOf,
  categoryTag,
  daysBetween,
  type DefaultCategoryId,
  fullestFirst,
  lastDayOf,
  periodOf,
  writeLira,
} from '@evcek/core';
import { budgetsIn, type Selection, sumsIn, wealthOf } from '../figures';
import type { Brief } from './brief';
import { usualMonth } from './planAnswers';

/** Spending that a household cannot simply trim. */
const FIXED: DefaultCategoryId[] = ['rent', 'dues', 'debt', 'tax', 'health', 'education'];
const TRIM_PERCENT = 10;
const RESERVE_MONTHS = 3;

function mindBudget({ figures, say }: Brief, selection: Selection) {
  const now = periodOf(figures.today);
  const [budget] = budgetsIn(figures, [now], selection).sort(fullestFirst);
  if (!budget || budgetLevelOf(budget) === 'within') return undefined;
  const tag = categoryTag(budget.category);
  if (budgetLevelOf(budget) !== 'near') return say.suggest.pause(tag);
  const daysLeft = daysBetween(figures.today, lastDayOf(now)) + 1;
  return say.suggest.pace(tag, writeLira(Math.floor(budgetGapOf(budget) / daysLeft)));
}

/** Measured on the latest full month that has such spending, or else on the current one. */
function trimLargest({ figures, say }: Brief, selection: Selection) {
  for (const month of [...usualMonth(figures).months.reverse(), periodOf(figures.today)]) {
    const [[category, minor] = ['', 0]] = sumsIn(figures, [month], selection).byCategory('expense');
    if (minor <= 0) continue;
    const saved = writeLira(Math.round((minor * TRIM_PERCENT) / 100));
    return say.suggest.trim(
      categoryTag(category),
      say.month(month),
      say.percent(TRIM_PERCENT, 100, { places: 0 }),
      saved
    );
  }
  return undefined;
}

function keepReserve({ figures, say }: Brief) {
  const reserveMinor = usualMonth(figures).expenseMinor * RESERVE_MONTHS;
  if (reserveMinor <= 0) return say.suggest.keepRecords;
  const { totalMinor } = wealthOf(figures, { only: [], except: ['property'] });
  const advise = totalMinor >= reserveMinor ? say.suggest.keepReserve : say.suggest.buildReserve;
  return advise(RESERVE_MONTHS, writeLira(reserveMinor));
}

/** The one step that an answer ends with: about the categories asked about, where there is one. */
export function suggestionFor(brief: Brief) {
  const { measure, only, except } = brief.query;
  if (measure === 'wealth') return keepReserve(brief);
  function about(categories: string[]) {
    const selection = { only: categories, except: [...except, ...FIXED] };
    return mindBudget(brief, selection) ?? trimLargest(brief, selection);
  }
  return about(only) ?? about([]) ?? keepReserve(brief);
}
