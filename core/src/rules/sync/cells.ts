/**
 * A cell is what merges as one: a field, fields that change together (named by the first), or one
 * date's entry in a dated list (named like `valuations.2027-03-01`).
 */
import { type Kind, rulesOf } from '../../model';
import { OTHER_CELLS, type Version } from './stamps';

/** The part of a row's data that one cell holds. */
export type Cell = Record<string, unknown>;
export type Cells = Map<string, Cell>;

/** Holds no data. Its stamp says when the row was last shared or made personal. */
export const SCOPE_CELL = 'scope';

export function cellsOf(kind: Kind, data: object | null | undefined): Cells {
  const { together, dated } = rulesOf(kind);
  const cells: Cells = new Map();
  for (const field of Object.keys(data ?? {}).sort()) {
    const value = (data as Cell)[field];
    if (value === undefined) continue;
    if (dated?.includes(field)) {
      for (const entry of value as { date: string }[]) {
        cells.set(`${field}.${entry.date}`, { [field]: entry });
      }
    } else {
      const name = together?.find(fields => fields.includes(field))?.[0] ?? field;
      cells.set(name, { ...cells.get(name), [field]: value });
    }
  }
  return cells;
}

/** The data that these cells make up, or `undefined` if it would break the kind's rules. */
export function dataOf(kind: Kind, cells: Cells): object | undefined {
  const { dated, schema } = rulesOf(kind);
  const fields: Cell = {};
  const lists: Record<string, unknown[]> = {};
  for (const name of [...cells.keys()].sort()) {
    for (const [field, value] of Object.entries(cells.get(name) ?? {})) {
      if (dated?.includes(field)) (lists[field] ??= []).push(value);
      else fields[field] = value;
    }
  }
  return schema.safeParse({ ...fields, ...lists }).data;
}

/** `data` with the named cells as `source` has them, or `undefined` if that breaks the rules. */
export function withCells(kind: Kind, data: object, names: readonly string[], source: object) {
  const [cells, given] = [cellsOf(kind, data), cellsOf(kind, source)];
  for (const name of names) cells.set(name, given.get(name) ?? {});
  return dataOf(kind, cells);
}

export const cellText = (cell: Cell = {}) => JSON.stringify(cell);

/** Whether a person would see the same in both. Bookkeeping fields may differ. */
export function looksSame(kind: Kind, a: Cell = {}, b: Cell = {}) {
  const { bookkeeping } = rulesOf(kind);
  return Object.keys({ ...a, ...b }).every(
    field => bookkeeping?.includes(field) || JSON.stringify(a[field]) === JSON.stringify(b[field])
  );
}

export const differingCells = (a: Cells, b: Cells) =>
  [...new Set([...a.keys(), ...b.keys()])].filter(
    name => cellText(a.get(name)) !== cellText(b.get(name))
  );

/** A version with its data laid out in cells. */
export interface Spread extends Version {
  cells: Cells;
}

export const spread = (kind: Kind, { stamp, stamps, data }: Version): Spread => ({
  stamp,
  stamps,
  data,
  cells: cellsOf(kind, data),
});

/** Every cell that any of them holds, or has a stamp for since it was cleared. */
export function cellNames(...versions: Spread[]) {
  const names = versions.flatMap(({ cells, stamps }) => [
    ...cells.keys(),
    ...Object.keys(stamps ?? {}),
  ]);
  return [...new Set(names)].filter(name => name !== OTHER_CELLS).sort();
}
