export const MAX_FILE_MEGABYTES = 20;
export const MAX_UNPACKED_MEGABYTES = 50;
export const MAX_ROWS = 50_000;

export type RefusalCause =
  | 'pdf'
  | 'picture'
  | 'locked'
  | 'damaged'
  | 'empty'
  | 'noTable'
  | 'tooLarge'
  | 'tooLargeUnpacked'
  | 'tooManyRows';

/** A file that cannot be imported. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalCause) {
    super(reason);
  }
}

/** Room for a title block and totals around the most rows that a file may have. */
export const MAX_SHEET_ROWS = MAX_ROWS + 100;

export function checkRowCount(rows: number) {
  if (rows > MAX_SHEET_ROWS) throw new Refusal('tooManyRows');
}
