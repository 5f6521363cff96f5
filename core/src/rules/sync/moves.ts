/** For a row that changed scope on one phone while another changed it. */
import type { Kind } from '../../model';
import { cellNames, SCOPE_CELL, spread, withCells } from './cells';
import { type Base, sideOf } from './claims';
import { compareCell } from './merge';
import { originOf, stampOf, timeOf, type Version } from './stamps';

export const wasMovedSince = (kind: Kind, version: Version, base: Base) =>
  sideOf(kind, version, base).claim(SCOPE_CELL) > 0;

export const isAppsAlone = (kind: Kind, version: Version) =>
  cellNames(spread(kind, version)).every(name => originOf(stampOf(version, name)) === 'app');

/** The `own` copy, with the household's value wherever its owner has not typed one since parting. */
export function withOwnChanges<Row extends Version>(kind: Kind, shared: Row, own: Row): Row {
  const [theirs, mine] = [spread(kind, shared), spread(kind, own)];
  const partedAt = timeOf(stampOf(own, SCOPE_CELL));
  const untouched = cellNames(theirs, mine).filter(name => {
    const stamp = stampOf(own, name);
    const isOwn = timeOf(stamp) >= partedAt && originOf(stamp) !== 'app';
    return !isOwn && compareCell(theirs, mine, name) > 0;
  });
  const data = own.data && shared.data && withCells(kind, own.data, untouched, shared.data);
  return data ? { ...own, data } : own;
}
