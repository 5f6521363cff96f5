/** For a row that changed scope on one phone while another changed it. */
import type { Kind } from '../../model';
import { cellNames, SCOPE_CELL, spread, withCells } from './cells';
import { type Base, sideOf } from './claims';
import { compareStamps, originOf, OTHER_CELLS, stampOf, type Version } from './stamps';

/** Not so for rows that were made apart under one derived id, as when both partners import a file. */
export const wereMadeAsOne = (a: Version, b: Version) =>
  compareStamps(stampOf(a, OTHER_CELLS), stampOf(b, OTHER_CELLS)) === 0;

export const wasMovedSince = (kind: Kind, version: Version, base: Base) =>
  wereMadeAsOne(version, base) && sideOf(kind, version, base).claim(SCOPE_CELL) > 0;

export const isAppsAlone = (kind: Kind, version: Version) =>
  cellNames(spread(kind, version)).every(name => originOf(stampOf(version, name)) === 'app');

/** Whether the app wrote this cell, and no person has written to the row since. */
export function isLastWrittenByApp(version: Version, name: string) {
  const written = stampOf(version, name);
  return [written, ...Object.values(version.stamps ?? {})].every(
    stamp => originOf(stamp) === 'app' || compareStamps(stamp, written) < 0
  );
}

/** The `own` copy, with the household's value in each cell that no one has typed on the own one. */
export function withOwnChanges<Row extends Version>(kind: Kind, shared: Row, own: Row): Row {
  const madeAt = stampOf(shared, OTHER_CELLS);
  const untouched = cellNames(spread(kind, shared), spread(kind, own)).filter(name => {
    const stamp = stampOf(own, name);
    return originOf(stamp) === 'app' || compareStamps(stamp, madeAt) === 0;
  });
  const data = own.data && shared.data && withCells(kind, own.data, untouched, shared.data);
  return data ? { ...own, data } : own;
}
