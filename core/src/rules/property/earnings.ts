import { addMonths, monthsBetween, periodOf, yearOf } from '../../calendar';
import type { Day, Period, Property } from '../../model';
import { sumOf } from '../../money';
import { propertyFigures } from '../portfolio/property';

export const YIELD_MONTHS = 12;

/** The categories whose rows usually belong to a property. */
export const PROPERTY_CATEGORIES = ['rentalIncome', 'dues', 'tax', 'repairs'] as const;

/** What a property's rows received and paid in a month. Costs are net of refunds. */
export interface MonthEarnings {
  period: Period;
  rentMinor: number;
  costsMinor: number;
}

function totalOf(months: readonly MonthEarnings[]) {
  const rentMinor = sumOf(months, month => month.rentMinor);
  const costsMinor = sumOf(months, month => month.costsMinor);
  return { rentMinor, costsMinor, netMinor: rentMinor - costsMinor };
}

/**
 * The last twelve full months, and the value that their net is a yield of. `months` is oldest
 * first. A shorter record is counted and never scaled up.
 */
export function netYieldOf(property: Property, months: readonly MonthEarnings[], today: Day) {
  const current = periodOf(today);
  const [from, to] = [addMonths(current, -YIELD_MONTHS), addMonths(current, -1)];
  const recorded = monthsBetween(months[0]?.period ?? current, current);
  const { wholeMinor, shareMinor } = propertyFigures(property);
  return {
    ...totalOf(months.filter(({ period }) => period >= from && period <= to)),
    from,
    to,
    monthCount: Math.max(0, Math.min(recorded, YIELD_MONTHS)),
    valueMinor: property.linkedAmounts === 'whole' ? wholeMinor : shareMinor,
  };
}

export type NetYield = ReturnType<typeof netYieldOf>;

/** Each calendar year that has a row, newest first. */
export const yearlyEarnings = (months: readonly MonthEarnings[]) =>
  [...new Set(months.map(({ period }) => yearOf(period)))]
    .sort((a, b) => b - a)
    .map(year => ({ year, ...totalOf(months.filter(({ period }) => yearOf(period) === year)) }));

export type YearEarnings = ReturnType<typeof yearlyEarnings>[number];
