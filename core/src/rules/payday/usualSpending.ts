import { sumOf } from '../../money';

export const USUAL_SPENDING_MONTHS = 3;

/** The median of what some months spent, and never below zero. With no month there is none. */
export function usualSpendingOf(monthsMinor: readonly number[]): number | null {
  if (monthsMinor.length === 0) return null;
  const sorted = [...monthsMinor].sort((a, b) => a - b);
  const half = (sorted.length - 1) / 2;
  const middle = sorted.slice(Math.floor(half), Math.ceil(half) + 1);
  return Math.max(0, Math.round(sumOf(middle, minor => minor) / middle.length));
}
