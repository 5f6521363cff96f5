import type { Kind } from '../../model';
import {
  cellNames,
  cellsOf,
  cellText,
  differingCells,
  looksSame,
  spread,
  withCells,
} from './cells';
import type { Loss } from './reconcile';
import { originOf, OTHER_CELLS, stampOf, timeOf, type Version } from './stamps';

/**
 * Puts what a form changed between `opened` and `wanted` on the row as it is now. Where sync has
 * brought another person's value meanwhile, the form's is the later one, and theirs is a loss.
 */
export function patched(kind: Kind, opened: object, wanted: object, current?: Version) {
  const isPersons = (name: string) => !!current && originOf(stampOf(current, name)) !== 'app';
  const whole = { data: wanted, losses: [{ cell: null, data: current?.data ?? null }] as Loss[] };
  if (!current?.data) return isPersons(OTHER_CELLS) ? whole : { ...whole, losses: [] };

  const [was, asked] = [cellsOf(kind, opened), cellsOf(kind, wanted)];
  const held = cellsOf(kind, current.data);
  const arrived = (name: string) => !looksSame(kind, was.get(name), held.get(name));
  const names = differingCells(was, asked).filter(
    name => !arrived(name) || !looksSame(kind, asked.get(name), held.get(name))
  );
  const data = withCells(kind, current.data, names, wanted);
  const lost = names.filter(name => arrived(name) && isPersons(name));
  return data ? { data, losses: lost.map((cell): Loss => ({ cell, data: current.data })) } : whole;
}

/** The cells that are no longer as an action `wrote` them, and those of them that a person wrote. */
export function changedSince(kind: Kind, wrote: Version, current: Version) {
  const [then, now] = [spread(kind, wrote), spread(kind, current)];
  const originAt = (name: string) => originOf(stampOf(now, name));
  const all = cellNames(then, now).filter(
    name =>
      cellText(then.cells.get(name)) !== cellText(now.cells.get(name)) ||
      (originAt(name) === 'person' && timeOf(stampOf(now, name)) > timeOf(stampOf(then, name)))
  );
  return { all, byPeople: all.filter(name => originAt(name) !== 'app') };
}

/** Whether an undo has brought these cells back to what they were in `base`. */
export function isUndone(kind: Kind, row: Version, names: readonly string[], base: object | null) {
  const [now, then] = [cellsOf(kind, row.data), cellsOf(kind, base)];
  return (
    names.every(
      name =>
        originOf(stampOf(row, name)) === 'undo' && looksSame(kind, now.get(name), then.get(name))
    ) && names.length > 0
  );
}
