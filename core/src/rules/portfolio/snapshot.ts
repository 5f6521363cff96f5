import Big from 'big.js';
import {
  type Day,
  type Holding,
  type Lot,
  type Position,
  positionSchema,
  type Snapshot,
} from '../../model';
import { comparePlain } from '../../text';
import { netWorthOf } from './netWorth';
import { positionValue, type RateTable, usesTypedPrice } from './position';

type Held = Holding & { id: string };

interface Group {
  /** Any of its positions, since they have one price. */
  position: Position;
  quantity: Big;
  valueMinor: bigint;
}

/** The positions that have a price. Those at a market price go by symbol, and the rest by id. */
function groupsOf(holdings: readonly Held[], rates: RateTable) {
  const groups = new Map<string, Group>();
  for (const position of holdings.filter(holding => holding.assetClass !== 'property')) {
    const valueMinor = positionValue(position, rates);
    if (valueMinor === null) continue;
    const { id, assetClass, symbol, quantity } = position;
    const isOwnPrice = assetClass === 'deposit' || usesTypedPrice(position, rates);
    const key = isOwnPrice ? id : `${assetClass}:${symbol}`;
    const group = groups.get(key);
    groups.set(key, {
      position,
      quantity: new Big(quantity).plus(group?.quantity ?? 0),
      valueMinor: valueMinor + (group?.valueMinor ?? 0n),
    });
  }
  return groups;
}

/** What an earlier day's lot would be worth now. With no price now, it keeps its value. */
function repriced([key, quantity, valueMinor]: Lot, group: Group | undefined, rates: RateTable) {
  if (group?.quantity.eq(quantity)) return group.valueMinor;
  const [assetClass, symbol] = key.split(':');
  const position =
    group?.position ?? positionSchema.safeParse({ assetClass, symbol, quantity }).data;
  return (position && positionValue({ ...position, quantity }, rates)) ?? BigInt(valueMinor);
}

/**
 * The day's record of the holdings. What they are worth beyond the lots of the `earlier` snapshot,
 * both at today's prices, is what was added since.
 */
export function snapshotOf(
  holdings: readonly Held[],
  rates: RateTable,
  date: Day,
  earlier?: Snapshot
): Snapshot {
  const { totalMinor, withoutPropertyMinor, unpriced } = netWorthOf(holdings, rates);
  const groups = groupsOf(holdings, rates);
  const addedMinor = earlier?.lots?.reduce(
    (rest, lot) => rest - repriced(lot, groups.get(lot[0]), rates),
    withoutPropertyMinor + BigInt(earlier.addedMinor ?? 0)
  );
  return {
    date,
    totalMinor: String(totalMinor),
    withoutPropertyMinor: String(withoutPropertyMinor),
    unpriced,
    lots: [...groups]
      .map(([key, group]): Lot => [key, group.quantity.toFixed(), String(group.valueMinor)])
      .sort(([a], [b]) => comparePlain(a, b)),
    addedMinor: String(addedMinor ?? 0),
  };
}

const quantitiesOf = ({ lots }: Snapshot) => lots?.map(([key, quantity]) => [key, quantity]).join();

/**
 * Leaves out the days that a phone recorded before it had heard of an earlier day's change to the
 * holdings. `snapshots` is oldest first.
 */
export function withoutOutdated(snapshots: readonly Snapshot[]): Snapshot[] {
  let newest: Snapshot | undefined;
  return snapshots.filter(snapshot => {
    if (snapshot.holdingsAt === undefined) return true;
    if (!newest?.holdingsAt || snapshot.holdingsAt >= newest.holdingsAt) newest = snapshot;
    return snapshot === newest || quantitiesOf(snapshot) === quantitiesOf(newest);
  });
}
