import type { Sheet, Steps } from '@evcek/core/src/rules/import';
import { Parser } from 'htmlparser2';
import { checkRowCount, Refusal } from '../refusal';

const CHUNK_LENGTH = 16_384;
const WIDEST_SPAN = 64;
const BREAKS = /^(br|p|div|h\d|table|caption)$/;
const UNSEEN = /^(script|style|xml)$/;

const spanOf = (given = '') => Math.min(Math.max(Math.trunc(Number(given)) || 1, 1), WIDEST_SPAN);

/** The page's tables as one sheet. Text between them becomes rows, since it holds the headings. */
export function* readHtmlTables(html: string): Steps<Sheet> {
  if (
    !/<\/(table|html)\s*>/i.test(
      html.slice(Math.max(html.lastIndexOf('<tr'), html.lastIndexOf('<TR')))
    )
  )
    throw new Refusal('damaged');

  const rows: string[][] = [];
  /** For each column, the row up to which a cell from above covers it. */
  const coveredUntil: number[] = [];
  let cell: { columns: number; rows: number } | undefined;
  let text = '';
  let hidden = false;

  function endLooseText() {
    if (text.trim()) checkRowCount(rows.push([text]));
    text = '';
  }

  function endCell() {
    const row = rows.at(-1);
    if (!cell || !row) return;
    while ((coveredUntil[row.length] ?? 0) > rows.length) row.push('');
    for (let column = 0; column < cell.columns; column++) {
      coveredUntil[row.length] = rows.length + cell.rows;
      row.push(column === 0 ? text : '');
    }
    [cell, text] = [undefined, ''];
  }

  const parser = new Parser({
    onopentag(name, { colspan, rowspan }) {
      if (UNSEEN.test(name)) hidden = true;
      if (name === 'tr') {
        endLooseText();
        checkRowCount(rows.push([]));
      } else if (name === 'td' || name === 'th') {
        [cell, text] = [{ columns: spanOf(colspan), rows: spanOf(rowspan) }, ''];
      } else if (BREAKS.test(name)) {
        if (cell) text += ' ';
        else endLooseText();
      }
    },
    ontext(piece) {
      if (!hidden) text += piece;
    },
    onclosetag(name) {
      if (UNSEEN.test(name)) hidden = false;
      if (name === 'td' || name === 'th') endCell();
    },
  });
  for (let start = 0; start < html.length; start += CHUNK_LENGTH) {
    parser.write(html.slice(start, start + CHUNK_LENGTH));
    yield;
  }
  parser.end();
  return rows;
}
