import { type Kind, rulesOf } from '../../model';
import { comparePlain } from '../../text';
import { cellNames, type Cells, cellText, dataOf, type Spread, spread } from './cells';
import {
  compareStamps,
  latestIn,
  OTHER_CELLS,
  ownStampOf,
  placedOver,
  stampOf,
  stampOver,
  type Stamps,
  type Version,
} from './stamps';

export const versionOf = <Data>({ stamp, stamps, data }: Version<Data>): Version<Data> => ({
  stamp,
  stamps: stamps ?? null,
  data,
});

/** The later write. Its value breaks a tie, so that every phone picks the same one. */
export const compareCell = (a: Spread, b: Spread, name: string) =>
  compareStamps(stampOf(a, name), stampOf(b, name)) ||
  comparePlain(cellText(a.cells.get(name)), cellText(b.cells.get(name)));

const firstDifference = (a: Spread, b: Spread) =>
  Number(!!a.data) - Number(!!b.data) ||
  ([OTHER_CELLS, ...cellNames(a, b)].map(name => compareCell(a, b, name)).find(Boolean) ?? 0);

/** An edit wins a tie with a delete. */
export const laterRow = (a: Spread, b: Spread) =>
  (a.stamp - b.stamp || firstDifference(a, b)) >= 0 ? a : b;

/**
 * Takes each cell from the version that `favour` names, or else from the later write. It gives
 * `undefined` if the result would break the kind's rules.
 */
export function mergeCells(
  kind: Kind,
  [a, b]: [Spread, Spread],
  favour?: (name: string) => Spread | undefined
): Version | undefined {
  const others = stampOf(compareCell(a, b, OTHER_CELLS) >= 0 ? a : b, OTHER_CELLS);
  const stamps: Stamps = { [OTHER_CELLS]: others };
  const cells: Cells = new Map();

  for (const name of cellNames(a, b)) {
    const order = compareCell(a, b, name);
    const later = order > 0 || (order === 0 && ownStampOf(a, name)) ? a : b;
    const winner = (order !== 0 && favour?.(name)) || later;
    const own = stampOf(winner, name);
    const stamp = winner === later ? own : stampOver(own, stampOf(later, name));
    if (ownStampOf(winner, name) || compareStamps(stamp, others) !== 0) stamps[name] = stamp;
    cells.set(name, winner.cells.get(name) ?? {});
  }
  const data = dataOf(kind, cells);
  return data && { stamp: Math.max(a.stamp, b.stamp, latestIn(stamps)), stamps, data };
}

/** One version wins whole, with stamps that keep the other from coming back. */
export function winWhole(kind: Kind, winner: Spread, loser: Spread): Version {
  const byCell = winner.data && loser.data && mergeCells(kind, [winner, loser], () => winner);
  return (
    byCell ?? versionOf(laterRow(winner, loser) === winner ? winner : placedOver(winner, loser))
  );
}

/** Two versions of one row as one. Each cell goes to its later write, whichever is given first. */
export function mergeVersions(kind: Kind, one: Version, other: Version): Version {
  const [a, b] = [spread(kind, one), spread(kind, other)];
  const later = laterRow(a, b);
  if (!a.data || !b.data) return versionOf(later);

  const { compareWhole } = rulesOf(kind);
  if (!compareWhole) return mergeCells(kind, [a, b]) ?? winWhole(kind, later, later === a ? b : a);
  const order = compareWhole(a.data, b.data);
  return versionOf(order === 0 ? later : order > 0 ? a : b);
}

/** Whether both hold the same values under the same cell stamps. */
export const isSameContent = (kind: Kind, a: Version, b: Version) =>
  firstDifference(spread(kind, a), spread(kind, b)) === 0;

/**
 * What is to replace the server's `held` copy once `offered` is merged with it, or `null` if that
 * adds nothing. Content that is new to both gets a `stamp` that is new to both.
 */
export function successorOf(kind: Kind, held: Version, offered: Version, merged: Version) {
  if (isSameContent(kind, merged, held)) return null;
  return isSameContent(kind, merged, offered)
    ? placedOver(versionOf(offered), held)
    : placedOver(versionOf(merged), held, offered);
}
