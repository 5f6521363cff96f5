import { assetClassSchema, type Day, type Holding, type Snapshot } from '../../model';
import { positionValue, type RateTable } from './position';
import { propertyFigures } from './property';

export interface Valued<Held extends Holding> {
  holding: Held;
  /** `null` where a price or a rate is missing. */
  valueMinor: bigint | null;
}

export const isSold = (holding: Holding) =>
  holding.assetClass === 'property' && holding.sale !== null;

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

/** The one sum behind Home, Portfolio, the chart and the assistant: that of the rows shown. */
export function netWorthOf<Held extends Holding>(holdings: readonly Held[], rates: RateTable) {
  const counted = valueHoldings(
    holdings.filter(holding => !isSold(holding)),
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
  };
}

export type NetWorth = ReturnType<typeof netWorthOf>;

export const snapshotOf = (worth: NetWorth, date: Day): Snapshot => ({
  date,
  totalMinor: String(worth.totalMinor),
  withoutPropertyMinor: String(worth.withoutPropertyMinor),
  unpriced: worth.unpriced,
});
