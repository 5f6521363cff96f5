export interface BudgetUse {
  limitMinor: number;
  spentMinor: number;
}

/** The bar is amber when `near`, and red when `full` or `over`. */
export type BudgetLevel = 'within' | 'near' | 'full' | 'over';

/** Compares integers, so that one kuruş under 80% is still within the limit. */
export function budgetLevelOf({ limitMinor, spentMinor }: BudgetUse): BudgetLevel {
  if (spentMinor > limitMinor) return 'over';
  if (spentMinor === limitMinor) return 'full';
  return spentMinor * 5 >= limitMinor * 4 ? 'near' : 'within';
}

/** How far the spending is from the limit, on either side of it. */
export const budgetGapOf = ({ limitMinor, spentMinor }: BudgetUse) =>
  Math.abs(limitMinor - spentMinor);

export const fullestFirst = (a: BudgetUse, b: BudgetUse) =>
  b.spentMinor / b.limitMinor - a.spentMinor / a.limitMinor;
