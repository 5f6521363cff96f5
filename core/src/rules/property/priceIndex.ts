import Big from 'big.js';
import { addMonths, monthsBetween } from '../../calendar';
import { FIRST_SERVED_INDEX_MONTH, type IndexMonth } from '../../contracts/rates';
import type { Decimal, Period } from '../../model';
import { SHIPPED_INDEX } from './tufe';

export const FIRST_INDEX_MONTH = '2003-01';

/** Every month from the first to `last`, on one base. */
export interface PriceIndex {
  values: readonly Big[];
  last: Period;
}

const placeOf = (period: Period) => monthsBetween(FIRST_INDEX_MONTH, period);

const twelveMonthsTo = (values: readonly Big[], place: number) =>
  values.slice(place - 11, place + 1).reduce((sum, value) => sum.plus(value), new Big(0));

/** The shipped months under those that the operator added. It ends before the first missing month. */
export function priceIndexWith(added: readonly IndexMonth[] = []): PriceIndex {
  const published = new Map(
    [...SHIPPED_INDEX, ...added].map(one => [placeOf(one.period), one.index])
  );
  const figures: Big[] = [];
  for (let index = published.get(0); index; index = published.get(figures.length)) {
    figures.push(new Big(index));
  }
  // On the new base, the average of the old base's last twelve months is 100.
  const rebased = placeOf(FIRST_SERVED_INDEX_MONTH);
  const factor = twelveMonthsTo(figures, rebased - 1).div(1200);
  return {
    values: figures.map((figure, place) => (place < rebased ? figure : figure.times(factor))),
    last: addMonths(FIRST_INDEX_MONTH, figures.length - 1),
  };
}

export const indexIn = ({ values }: PriceIndex, period: Period): Big | undefined =>
  values[placeOf(period)];

/** The percent by which the twelve-month average changed, to two places as TÜİK publishes it. */
export function averageRateIn({ values }: PriceIndex, period: Period): Decimal | null {
  const place = placeOf(period);
  if (place < 23 || place >= values.length) return null;
  const ratio = twelveMonthsTo(values, place).div(twelveMonthsTo(values, place - 12));
  return ratio.minus(1).times(100).toFixed(2);
}
