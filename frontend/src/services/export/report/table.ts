import { type Content, type Markup, markup } from './markup';

export interface Column<Row> {
  heading: string;
  /** A class of the style sheet. */
  look: 'wide' | 'name' | 'word' | 'bar' | 'figure';
  cell: (row: Row) => Content;
}

/** A titled table whose head repeats on every page. Its lines can be made a step at a time. */
export function tableOf<Row>(title: string, candidates: (Column<Row> | false)[]) {
  const columns = candidates.filter(column => column !== false);
  const head = columns.map(({ look, heading }) => markup`<th class="${look}">${heading}</th>`);
  const cells = (row: Row) =>
    columns.map(({ look, cell }) => markup`<td class="${look}">${cell(row)}</td>`);

  return {
    lines: (rows: readonly Row[]) => markup`${rows.map(row => markup`<tr>${cells(row)}</tr>`)}`,
    // The total is no `tfoot`, which would be printed at the foot of every page.
    around: (lines: Content, total?: Row): Markup => markup`
      <h2>${title}</h2>
      <table>
        <thead><tr>${head}</tr></thead>
        <tbody>${lines}${total ? markup`<tr class="total">${cells(total)}</tr>` : null}</tbody>
      </table>`,
  };
}
