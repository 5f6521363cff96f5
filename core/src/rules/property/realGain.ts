import Big from 'big.js';
import { periodOf } from '../../calendar';
import type { Day, Property } from '../../model';
import { latestValuation, outlaysOf, propertyFigures } from '../portfolio/property';
import { FIRST_INDEX_MONTH, indexIn, type PriceIndex } from './priceIndex';

/** The day the lira dropped six zeros. An earlier price is typed without them. */
export const NEW_LIRA_DAY = '2005-01-01';

/**
 * The value of the owner's share against what it cost, carried forward by the index from the month
 * of purchase to that of the valuation or sale. Without a figure, `lacks` says why.
 */
export function realGainOf(property: Property, index: PriceIndex) {
  const { purchaseMinor, purchaseDate, sale } = property;
  if (!purchaseMinor || !purchaseDate) return { lacks: 'purchase' } as const;
  const from = periodOf(purchaseDate);
  const valuedIn = periodOf((sale ?? latestValuation(property)).date);
  if (from < FIRST_INDEX_MONTH) return { lacks: 'earlyIndex' } as const;
  if (from > index.last) return { lacks: 'lateIndex' } as const;
  if (valuedIn < from) return { lacks: 'valuation' } as const;

  const to = valuedIn < index.last ? valuedIn : index.last;
  const end = indexIn(index, to) ?? new Big(1);
  const start = (day: Day) => (periodOf(day) < to && indexIn(index, periodOf(day))) || end;
  const costMinor = outlaysOf(property)
    .reduce(
      (sum, { date, valueMinor }) => sum.plus(end.times(valueMinor).div(start(date))),
      new Big(0)
    )
    .round()
    .toNumber();
  const gainMinor = propertyFigures(property).shareMinor - costMinor;
  return { from, to, valuedIn, costMinor, gainMinor };
}
