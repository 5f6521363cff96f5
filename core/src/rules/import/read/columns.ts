import { countOf } from '../lists';
import { likelierMark, markOf, splitAmount, toMinor } from './amounts';
import { followBalance } from './balance';
import { isMoney, meaningOf, plainName } from './columnNames';
import { currencyIn, LIRA } from './currencies';
import { splitDate, splitDateInColumn } from './dates';
import type { Table } from './tables';
import type { Cell, Role } from './types';
import { directionOf } from './wording';

const SAMPLE_ROWS = 200;
const LONGEST_CODE = 2;

/** A dash stands for nothing. */
export const isBlank = (cell: Cell | undefined) =>
  cell === undefined || cell === '' || cell === '-';

const isText = (cell: Cell) => !isBlank(cell) && !splitDate(cell) && !splitAmount(cell);

const fitsRole = (role: Role | null | undefined, cell: Cell) =>
  role === 'date'
    ? splitDateInColumn(cell)
    : isMoney(role) || role === 'balance'
      ? splitAmount(cell)
      : role === 'text' && isText(cell);

/**
 * Merged cells leave values beside their header. A column with no name is moved under the nearest
 * name on either side, if its values suit that name and no row fills both.
 */
export function alignColumns({ names, rows }: Table) {
  const named = names.flatMap((name, index) => (name === '' ? [] : [index]));
  const width = rows.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
  for (let from = 0; from < width; from++) {
    if (named.includes(from)) continue;
    const filled = rows.filter(row => !isBlank(row.cells[from]));
    const dated = filled.filter(row => row.hasDate);
    const to = [named.filter(index => index < from).at(-1), named.find(index => index > from)]
      .filter(index => index !== undefined)
      .find(
        index =>
          fitsRole(
            meaningOf(names[index] ?? '')?.role,
            (dated[0] ?? filled[0])?.cells[from] ?? ''
          ) && dated.every(row => isBlank(row.cells[index]))
      );
    if (to === undefined) continue;
    for (const { cells } of filled.filter(row => isBlank(row.cells[to])))
      [cells[to], cells[from]] = [cells[from] ?? '', ''];
  }
}

export interface Column {
  index: number;
  name: string;
  /** Its cells in the first rows, and those of them that hold something. */
  cells: Cell[];
  values: Cell[];
}

export function sampleColumns({ names, rows }: Table): Column[] {
  const dated = rows.filter(row => row.hasDate && row.hasAmount);
  const sample = (dated.length > 0 ? dated : rows).slice(0, SAMPLE_ROWS);
  const length = Math.max(names.length, ...sample.map(row => row.cells.length));
  return Array.from({ length }, (_, index) => {
    const cells = sample.map(row => row.cells[index] ?? '');
    const values = cells.filter(cell => !isBlank(cell));
    return { index, name: String(names[index] ?? ''), cells, values };
  });
}

const shareOf = ({ values }: Column, test: (cell: Cell) => unknown) =>
  countOf(values, test) / Math.max(values.length, 1);

const lengthOf = ({ values }: Column) => [...new Set(values)].join('').length;

/** The role that a column's name suggests, unless its contents say otherwise. */
function roleOf(column: Column): Role | null | undefined {
  const role = meaningOf(column.name)?.role;
  if (role !== 'text' && role !== 'category' && shareOf(column, directionOf) > 0.8)
    return 'direction';
  if (column.values.length === 0) return role === 'amount' || role === 'date' ? null : role;
  // Evcek's own CSV gives a foreign amount with its rate.
  if (role !== 'text' && shareOf(column, cell => /\d [A-Z]{3} \S \d/i.test(String(cell))) > 0.5)
    return 'foreign';
  if (role === 'date' || role === 'balance' || isMoney(role))
    return shareOf(column, cell => fitsRole(role, cell)) > 0.3 ? role : undefined;
  const hasDecimals = column.values.some(cell => /\d[.,]\d/.test(String(cell)));
  if (role === 'currency' && hasDecimals) return 'foreign';
  if (role === 'account' && shareOf(column, splitAmount) > 0.5) return null;
  if (/^(islem|harcama)$/.test(plainName(column.name))) {
    if (shareOf(column, splitAmount) > 0.5) return undefined;
    if (column.values.every(cell => plainName(cell).length <= LONGEST_CODE)) return null;
  }
  return role;
}

function minorsIn({ cells }: Column) {
  const amounts = cells.map(splitAmount);
  const mark = markOf(amounts) ?? likelierMark(amounts[0]);
  return amounts.map(amount => toMinor(amount, mark));
}

const currencyOf = ({ name }: Column) => currencyIn(plainName(name));

/** A column in lira comes before any other, and one in another currency after. */
function rankOf(column: Column) {
  const currency = currencyOf(column);
  return (meaningOf(column.name)?.rank ?? 0) + (currency ? (currency === LIRA ? -1.5 : 5) : 0);
}

/** Knows columns by their names, and what is still missing by their contents. */
export function chooseRoles(columns: readonly Column[]): (Role | null)[] {
  const roles = columns.map(roleOf);
  const having = (role: Role | undefined) => columns.filter(({ index }) => roles[index] === role);
  const unknown = (test: (cell: Cell) => unknown) =>
    having(undefined).filter(column => shareOf(column, test) > 0.7);
  function give(role: Role | null, column: Column | undefined) {
    if (column) roles[column.index] = role;
  }

  for (const role of new Set(roles)) {
    if (!role || role === 'text' || role === 'label' || role === 'currency') continue;
    for (const other of having(role)
      .sort((a, b) => rankOf(a) - rankOf(b))
      .slice(1))
      give(role === 'amount' && rankOf(other) >= 4 ? 'foreign' : null, other);
  }
  if (roles.includes('out') && roles.includes('in')) give(null, having('amount')[0]);
  else if (roles.includes('amount')) give(null, having('out')[0] ?? having('in')[0]);

  if (!roles.includes('date')) give('date', unknown(splitDate)[0]);
  if (!roles.some(isMoney)) {
    const numbers = unknown(splitAmount).map(column => ({ ...column, minors: minorsIn(column) }));
    const balanceOf = (amounts: (typeof numbers)[number]) =>
      numbers.find(other => other !== amounts && followBalance(amounts.minors, other.minors));
    const amounts =
      numbers.find(balanceOf) ??
      numbers.find(({ values }) => values.some(cell => /[-.,]/.test(String(cell)))) ??
      numbers.at(-1);
    give('amount', amounts);
    if (amounts && !roles.includes('balance')) give('balance', balanceOf(amounts));
  }
  if (!roles.includes('text')) {
    const candidates = [...unknown(isText), ...having('label')];
    give('text', candidates.sort((a, b) => lengthOf(b) - lengthOf(a))[0]);
  }

  // An amount and its conversion each have a currency, which follows them.
  const distance = ({ index }: Column) => Math.abs(index - roles.findIndex(isMoney) - 0.5);
  for (const other of having('currency')
    .sort((a, b) => distance(a) - distance(b))
    .slice(1))
    give(null, other);
  return roles.map(role => role ?? null);
}
