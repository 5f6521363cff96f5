import { assetClassSchema, type Holding } from '../../model';
import { positionValue, ratesBehind, type RateTable } from './position';
import { leavingDay, propertyFigures } from './property';

export interface Valued<Held extends Holding> {
  holding: Held;
  /** `null` where a price or a rate is missing. */
  valueMinor: bigint | null;
}

/** Sold or put away. */
export const isGone = (holding: Holding) =>
  holding.assetClass === 'property' && leavingDay(holding) !== undefined;

const valueOf = (holding: Holding, rates: RateTable) =>
  holding.assetClass === 'property'
    ? BigInt(propertyFigures(holding).shareMinor)
    : positionValue(holding, rates);

/** Largest first, and those with no price last. A sold property is given what it fetched. */
export const valueHoldings = <Held extends Holding>(holdings: readonly Held[], rates: RateTable) =>
  holdings
    .map((holding): Valued<Held> => ({ holding, valueMinor: valueOf(holding, rates) }))
    .sort((a, b) => Number((b.valueMinor ?? -1n) - (a.valueMinor ?? -1n)));

const totalOf = (rows: readonly Valued<Holding>[]) =>
  rows.reduce((total, { valueMinor }) => total + (valueMinor ?? 0n), 0n);

/** The time of the oldest market price that the holdings' values rest on. */
export function oldestPriceTime(holdings: readonly Holding[], rates: RateTable) {
  const positions = holdings.filter(holding => holding.assetClass !== 'property');
  const times = ratesBehind(positions, rates).map(rate => Date.parse(rate.fetchedAt));
  return times.length > 0 ? Math.min(...times) : null;
}

/** The one sum behind Home, Portfolio, the chart and the assistant: that of the rows shown. */
export function netWorthOf<Held extends Holding>(holdings: readonly Held[], rates: RateTable) {
  const counted = valueHoldings(
    holdings.filter(holding => !isGone(holding)),
    rates
  );
  const classes = assetClassSchema.options.flatMap(assetClass => {
    const rows = counted.filter(({ holding }) => holding.assetClass === assetClass);
    return rows.length > 0 ? [{ assetClass, rows, valueMinor: totalOf(rows) }] : [];
  });
  const totalMinor = totalOf(counted);
  const propertyMinor = classes.find(one => one.assetClass === 'property')?.valueMinor ?? 0n;
  return {
    classes,
    totalMinor,
    propertyMinor,
    withoutPropertyMinor: totalMinor - propertyMinor,
    unpriced: counted.filter(({ valueMinor }) => valueMinor === null).length,
    pricedAt: oldestPriceTime(holdings, rates),
  };
}

export type NetWorth = ReturnType<typeof netWorthOf>;
