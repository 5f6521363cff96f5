import {
  type AssistantFigures,
  type AssistantQuery,
  type Flow,
  type Period,
  periodOf,
  remainingOf,
  totalsOf,
  type TransactionStatus,
} from '@evcek/core';

export type Selection = Pick<AssistantQuery, 'only' | 'except'>;
const EVERYTHING: Selection = { only: [], except: [] };

export const isSelected = (code: string, { only, except }: Selection) =>
  (only.length === 0 || only.includes(code)) && !except.includes(code);

/** The sums of some months and categories. */
export function sumsIn(
  figures: AssistantFigures,
  months: readonly Period[],
  selection = EVERYTHING
) {
  const lines = figures.totals.filter(
    line => months.includes(line.period) && isSelected(line.category, selection)
  );
  return {
    ...totalsOf(lines),

    /** Largest first. */
    byCategory(type: Flow, status: TransactionStatus = 'realised') {
      const sums = new Map<string, number>();
      for (const line of lines.filter(one => one.type === type && one.status === status)) {
        sums.set(line.category, (sums.get(line.category) ?? 0) + line.amountMinor);
      }
      return new Map([...sums].sort(([, a], [, b]) => b - a));
    },
  };
}

/** Every month before the current one that has a total, in order. */
export const fullMonths = ({ totals, today }: AssistantFigures) =>
  [...new Set(totals.map(({ period }) => period))]
    .filter(period => period < periodOf(today))
    .sort();

/** Those in which anything was received or paid. The others would pull an average down. */
export function withRecords({ totals }: AssistantFigures, months: readonly Period[]) {
  const recorded = new Set(totals.map(line => line.status === 'realised' && line.period));
  return months.filter(month => recorded.has(month));
}

/** As on Home: what earlier months left unpaid still counts, and their overdue income does not. */
export function estimateOf(figures: AssistantFigures) {
  const month = sumsIn(figures, [periodOf(figures.today)]);
  const parts = {
    remaining: remainingOf(month),
    expected: month.income.planned,
    unpaid: month.expense.planned + sumsIn(figures, fullMonths(figures)).expense.planned,
  };
  return { ...parts, total: parts.remaining + parts.expected - parts.unpaid };
}

export const budgetsIn = (
  figures: AssistantFigures,
  months: readonly Period[],
  selection = EVERYTHING
) =>
  figures.budgets
    .map(budget => ({ ...budget, period: budget.period ?? periodOf(figures.today) }))
    .filter(({ period, category }) => months.includes(period) && isSelected(category, selection));

/** Largest class first. */
export function wealthOf({ wealth }: AssistantFigures, selection = EVERYTHING) {
  const classes = wealth
    .filter(({ assetClass }) => isSelected(assetClass, selection))
    .map(({ assetClass, valueMinor }) => ({ assetClass, valueMinor: BigInt(valueMinor) }))
    .sort((a, b) => Number(b.valueMinor - a.valueMinor));
  return { classes, totalMinor: classes.reduce((total, one) => total + one.valueMinor, 0n) };
}

/** The direction of each category that has a total. */
export const flowsIn = ({ totals }: AssistantFigures) =>
  new Map(totals.map(({ category, type }) => [category, type]));
