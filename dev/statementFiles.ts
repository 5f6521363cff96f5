import { utils, write } from '@e965/xlsx';
import type { Sheet } from '@evcek/core/src/rules/import';
import escapeHtml from 'escape-html';
import Papa from 'papaparse';

export const CONTAINERS = ['csv', 'html', 'xlsx', 'xls'] as const;
export type Container = (typeof CONTAINERS)[number];

const htmlRow = (cells: Sheet[number]) =>
  `<tr>${cells.map(cell => `<td>${escapeHtml(String(cell))}</td>`).join('')}</tr>`;

/** Writes rows as a bank would hand them over, for tests and benchmarks. */
export function statementBytes(rows: Sheet, container: Container, delimiter = ';') {
  if (container === 'csv') return Buffer.from(`${Papa.unparse(rows, { delimiter })}\r\n`);
  if (container === 'html') return Buffer.from(`<table>${rows.map(htmlRow).join('\n')}</table>`);
  const book = utils.book_new(utils.aoa_to_sheet(rows, { dense: true }));
  return Buffer.from(
    write(book, { type: 'buffer', bookType: container, compression: true }) as Buffer
  );
}
