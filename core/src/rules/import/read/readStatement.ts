import { foldText } from '../../../text';
import type { Steps } from '../steps';
import { joinCells } from './headings';
import { readTable } from './readTable';
import { findTables } from './tables';
import type { Corrections, Layout, Line, Sheet, Statement } from './types';

export interface ReadOptions {
  corrections?: Corrections;
  /** The user's name, which shows a transfer to themselves where the file names no holder. */
  userName?: string;
}

/** Reads every table of a file. With no layouts, the file holds none. */
export function* readStatement(
  sheets: readonly Sheet[],
  { corrections = {}, userName = '' }: ReadOptions = {}
): Steps<Statement> {
  const { tables, outside } = yield* findTables(sheets);
  // A first name alone is too common to prove anything.
  const fullName = userName.trim().includes(' ') ? foldText(userName) : undefined;
  const layouts: Layout[] = [];
  const placed: { place: number; line: Line | null }[][] = [];
  const unplaced = [outside];

  for (const table of tables) {
    const read = yield* readTable(table, corrections, fullName);
    // A layout stays whatever its correction has made of it, so that it can be corrected again.
    if (read && (read.layout.corrected || read.lines.some(({ line }) => line))) {
      layouts.push(read.layout);
      placed.push(read.lines);
    } else unplaced.push(table.rows.filter(row => row.hasDate && row.hasAmount));
  }
  const unread = { date: null, amountMinor: 0, outflow: true, text: '', folded: '' };
  const source = layouts[0]?.source ?? 'account';
  placed.push(
    unplaced.flat().map(({ place, number, cells }) => ({
      place,
      line: { ...unread, kind: 'outside', row: number, source, unread: joinCells(cells) },
    }))
  );

  const { closingDate, dueDate } = tables[0]?.rows[0]?.heading ?? {};
  const inOrder = placed.flat().sort((a, b) => a.place - b.place);
  return { layouts, lines: inOrder.flatMap(({ line }) => line ?? []), closingDate, dueDate };
}
