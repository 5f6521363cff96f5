import { foldText } from '../../../text';
import { countOf } from '../lists';
import { forEachInSteps, mapInSteps, type Steps } from '../steps';
import { splitAmount } from './amounts';
import { isMoney, meaningOf, namesColumns, plainName } from './columnNames';
import { withoutCurrency } from './currencies';
import { splitDate, splitDateInColumn } from './dates';
import { type Heading, joinCells, TITLE_WORDS, withHeading } from './headings';
import type { Cell, Sheet } from './types';

interface SheetRow {
  cells: Cell[];
  /** Its number in its sheet, from 1. */
  number: number;
  /** Its place in the whole file. */
  place: number;
  hasDate: boolean;
  hasAmount: boolean;
}

export interface TableRow extends SheetRow {
  heading: Heading;
  /** The header above it. Those of one table differ at most in their currency. */
  names: Cell[];
}

/** All the rows under one header, however often and on whichever sheets it is repeated. */
export interface Table {
  key: string;
  names: Cell[];
  rows: TableRow[];
}

const MAX_COLUMNS = 256;
const LONGEST_CELL = 1000;

/** Drops what is invisible, and the guards that keep a spreadsheet from converting text. */
function tidyCell(cell: Cell): Cell {
  if (typeof cell === 'number' || cell === '') return cell;
  return cell
    .slice(0, LONGEST_CELL)
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ue000-\ufaff]/g, '')
    .replace(/(?:\s|[^ -\uffff])+/g, ' ')
    .replace(/[\uff01-\uff5e]+/g, fullWidth => fullWidth.normalize('NFKC'))
    .trim()
    .replace(/^="(.*)"$|^'(?=[-=+@\d])/, '$1');
}

/** Whether a row has a date and an amount, each in a cell of its own. */
export function holdsTransaction(given: readonly Cell[]) {
  const cells = given.slice(0, MAX_COLUMNS).map(tidyCell);
  const date = cells.findIndex(splitDateInColumn);
  return date >= 0 && cells.some((cell, index) => index !== date && splitAmount(cell));
}

function* tidySheet(sheet: Sheet, firstPlace: number): Steps<SheetRow[]> {
  const rows = yield* mapInSteps(sheet, (given, index) => {
    const cells = given.slice(0, MAX_COLUMNS).map(tidyCell);
    const [hasDate, hasAmount] = [cells.some(splitDate), cells.some(splitAmount)];
    return { cells, number: index + 1, place: firstPlace + index, hasDate, hasAmount };
  });
  return rows.filter(row => filledIn(row) > 0);
}

const filledIn = ({ cells }: SheetRow) => countOf(cells, cell => cell !== '');
const isWordsOnly = (row: SheetRow) => !row.hasDate && !row.hasAmount;

const isTransaction = ({ hasDate, hasAmount, cells }: SheetRow) =>
  hasDate && hasAmount && !TITLE_WORDS.test(foldText(joinCells(cells)));

/** Figures that stand under their labels in a title block. */
const isUnderLabels = (above: SheetRow | undefined) =>
  above && isWordsOnly(above) && /borcu|limit|asgari/.test(foldText(joinCells(above.cells)));

/** "Borç" and "Alacak" under a merged "Tutar". */
const isSecondHeaderRow = (row: SheetRow) =>
  isWordsOnly(row) && countOf(row.cells, cell => isMoney(meaningOf(cell)?.role)) === 2;

/**
 * Splits the sheets into tables. In a file where no row names the columns in words that we know,
 * the table starts at the first transaction. `outside` holds transactions that are under no header.
 */
export function* findTables(sheets: readonly Sheet[]) {
  const tidied: SheetRow[][] = [];
  let places = 0;
  for (const sheet of sheets) {
    tidied.push(yield* tidySheet(sheet, places));
    places += sheet.length;
  }
  const headers = new Set<SheetRow | undefined>();
  yield* forEachInSteps(tidied.flat(), row => {
    if (isWordsOnly(row) && namesColumns(row.cells)) headers.add(row);
  });

  const tables = new Map<string, Table>();
  const outside: SheetRow[] = [];
  let heading: Heading = {};
  let open: { table: Table; names: Cell[] } | undefined;

  function under(names: Cell[]) {
    const key = names.map(name => withoutCurrency(plainName(name))).join('|');
    const table = tables.get(key) ?? { key, names, rows: [] };
    tables.set(key, table);
    return { table, names };
  }

  for (const rows of tidied) {
    // A sheet that starts with a transaction continues the table before it.
    if (rows[0] && !isTransaction(rows[0])) {
      if (open) heading = { holder: heading.holder, source: heading.source };
      open = undefined;
    }
    yield* forEachInSteps(rows, (row, index) => {
      const above = rows[index - 1];
      if (headers.has(row)) {
        open = under(row.cells);
      } else if (above && headers.has(above) && isSecondHeaderRow(row)) {
        const longer = row.cells.length > above.cells.length ? row : above;
        open = under(longer.cells.map((_, at) => row.cells[at] || (above.cells[at] ?? '')));
      } else {
        if (!open && isTransaction(row) && !isUnderLabels(above)) {
          const named = above && isWordsOnly(above) && filledIn(above) >= filledIn(row);
          if (headers.size > 0) return void outside.push(row);
          open = under(named ? above.cells : row.cells.map(() => ''));
        }
        if (!open || isWordsOnly(row) || (filledIn(row) <= 2 && !(row.hasDate && row.hasAmount)))
          heading = withHeading(heading, row.cells);
        if (!isWordsOnly(row)) open?.table.rows.push({ ...row, heading, names: open.names });
      }
    });
  }
  return { tables: [...tables.values()].filter(table => table.rows.length > 0), outside };
}
