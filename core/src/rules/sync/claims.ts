/** What each of two phones did to a row since the version that both started from. */
import type { Kind } from '../../model';
import { type Cell, cellNames, cellsOf, cellText, type Spread, spread } from './cells';
import {
  compareStamps,
  originOf,
  OTHER_CELLS,
  ownStampOf,
  PRECEDENCE,
  stampOf,
  timeOf,
  type Version,
} from './stamps';

/** The version that both started from. */
export interface Base extends Version {
  /** A write queued by format 1 knows only its stamp. */
  unknown?: boolean;
  /** The other side may never have seen it, as when a restore took it from the server. */
  inDoubt?: boolean;
}

/** The base of a row that the server was never known to hold. */
export const NO_BASE: Base = { stamp: 0, data: null };

export interface Side extends Spread {
  /** The precedence of its write to a cell since the base, or 0 if it made none. */
  claim: (name: string) => number;
  /** Its weightiest write to the row, and when the last such was made. */
  top: { claim: number; time: number };
}

/** Whether a person wrote this very cell, and not just the whole row around it. */
export function isTyped(version: Version, name: string) {
  const stamp = ownStampOf(version, name);
  return stamp !== undefined && originOf(stamp) === 'person';
}

const isBlank = (cell: Cell = {}) =>
  Object.values(cell).every(value => value === null || value === '' || value === false);

/** Whether a person gave the cell a value that the `other` version's row was not made with. */
export function mayBeUnseen(side: Spread, name: string, other: Version) {
  const stamp = stampOf(side, name);
  if (originOf(stamp) === 'app' || compareStamps(stamp, stampOf(other, OTHER_CELLS)) === 0)
    return false;
  return isTyped(side, name) || !isBlank(side.cells.get(name));
}

export function sideOf(kind: Kind, version: Version, base: Base): Side {
  const side = spread(kind, version);
  const before = cellsOf(kind, base.data);

  function claim(name: string) {
    const stamp = stampOf(side, name);
    const cell = side.cells.get(name);
    const byCell = base.unknown || (base.data && side.data);
    const age = byCell ? timeOf(stamp) - timeOf(stampOf(base, name)) : side.stamp - base.stamp;

    // In a row of format 1 a blank may have been typed, though an absent field cannot have been.
    const saysSomething = base.unknown ? !!cell : !isBlank(cell);
    const differs = base.data
      ? !side.data || cellText(cell) !== cellText(before.get(name))
      : saysSomething;
    // Bookkeeping alone changes a cell without stamping it.
    if (age === 0 && differs && base.data) return PRECEDENCE.app;
    const meant = side.data ? isTyped(side, name) : originOf(stamp) === 'person';
    return age > 0 && (differs || meant) ? PRECEDENCE[originOf(stamp)] : 0;
  }

  const [top = { claim: 0, time: 0 }] = (side.data ? cellNames(side) : [OTHER_CELLS])
    .map(name => ({ claim: claim(name), time: timeOf(stampOf(side, name)) }))
    .sort((a, b) => b.claim - a.claim || b.time - a.time);
  return { ...side, claim, top };
}
