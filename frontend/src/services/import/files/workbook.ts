import * as codePages from '@e965/xlsx/dist/cpexcel';
import { type CellObject, read, set_cptable, SSF, type WorkSheet } from '@e965/xlsx';
import type { Cell, Sheet } from '@evcek/core/src/rules/import';
import { MAX_SHEET_ROWS, type RefusalCause } from '../refusal';
import { checkedStream } from './oldWorkbook';
import { uncompressed, unpacksTooLarge } from './unpack';

set_cptable(codePages);

const FIRST_BYTE = { zip: 0x50, oldOffice: 0xd0 };

function checkedContent(bytes: Uint8Array) {
  if (bytes[0] === FIRST_BYTE.oldOffice) return checkedStream(bytes);
  if (bytes[0] !== FIRST_BYTE.zip) return bytes;
  return unpacksTooLarge(bytes) ? 'tooLargeUnpacked' : uncompressed(bytes);
}

/** SheetJS declares this as `any`. */
const formats = SSF as {
  is_date(format: string): boolean;
  format(format: string, value: number, options: { date1904?: boolean }): string;
};

function cellOf(cell: CellObject | undefined, date1904?: boolean): Cell {
  if (cell?.t === 'e') return '#';
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '');
  // Never through `Date`, which would move the day with the phone's time zone.
  return formats.is_date(String(cell.z ?? ''))
    ? formats.format('yyyy-mm-dd', Math.floor(cell.v), { date1904 })
    : cell.v;
}

const rowsOf = (sheet: WorkSheet | undefined) =>
  (sheet?.['!data'] ?? []) as ((CellObject | undefined)[] | undefined)[];

/** Every sheet of an xlsx or xls file. The result is plain data, so that it can leave a worker. */
export function parseWorkbook(bytes: Uint8Array): Sheet[] | RefusalCause {
  try {
    const content = checkedContent(bytes);
    if (typeof content === 'string') return content;
    const { SheetNames, Sheets, Workbook } = read(content, {
      dense: true,
      raw: true,
      // A file may state a smaller range than it fills.
      nodim: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: MAX_SHEET_ROWS + 1,
    });
    // SheetJS leaves out a sheet that it cannot read.
    if (SheetNames.some(name => !Sheets[name])) return 'damaged';
    const sheets = SheetNames.map(name => rowsOf(Sheets[name]));
    if (sheets.reduce((rows, sheet) => rows + sheet.length, 0) > MAX_SHEET_ROWS)
      return 'tooManyRows';
    const date1904 = Workbook?.WBProps?.date1904;
    return sheets.map(rows =>
      Array.from(rows, (row = []) => Array.from(row, cell => cellOf(cell, date1904)))
    );
  } catch (error) {
    const message = String(error);
    if (/password|encrypt/i.test(message)) return 'locked';
    return /unsupported zip file|find workbook|unknown namespace/i.test(message)
      ? 'noTable'
      : 'damaged';
  }
}
