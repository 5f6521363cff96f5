import type { Day, ImportSource, TransactionType } from '../../../model';

/** A date cell arrives as `YYYY-MM-DD`, and an empty one as `''`. */
export type Cell = string | number;
export type Sheet = Cell[][];

export type Role =
  | 'date'
  | 'text'
  | 'amount'
  | 'out'
  | 'in'
  | 'direction'
  | 'balance'
  | 'currency'
  | 'category'
  | 'instalment'
  /** The bank's own word for the kind of row. */
  | 'label'
  | 'account'
  | 'status'
  | 'transfer'
  | 'card'
  | 'property'
  /** The amount in another currency. */
  | 'foreign';

export type DateOrder = 'dayFirst' | 'monthFirst';
export type DecimalMark = ',' | '.';
/** The sign that money going out has. */
export type OutSign = 'negative' | 'positive';

/** How a table is read. */
export interface Format {
  /** One for each column. */
  roles: (Role | null)[];
  source: ImportSource;
  order: DateOrder;
  mark: DecimalMark;
  outSign: OutSign;
}

/** What a table leaves open, with a cell that shows the difference. */
export type Doubt =
  | { about: 'order'; cell: string; readings: Record<DateOrder, Day | null> }
  | { about: 'mark'; cell: string; readings: Record<DecimalMark, number | null> }
  | { about: 'outSign'; text: string; minor: number };

/** What the user has corrected, by the key of each table's layout. */
export type Corrections = Record<string, Partial<Format>>;

export interface Layout extends Format {
  key: string;
  columns: { name: string; example: string }[];
  doubts: Doubt[];
  corrected: boolean;
  guessedSign: OutSign;
  /** The rows at which the running balance does not follow. `null` where there is none. */
  balanceBreaks: number[] | null;
}

/** Lines that are neither income nor expense, or not yet, or not in lira. */
export type LeftOut =
  'cardPayment' | 'transfer' | 'cash' | 'foreign' | 'pending' | 'total' | 'carried' | 'zero';

export const UNREADABLE = ['noDate', 'badDate', 'badAmount', 'outside'] as const;
export type LineKind = TransactionType | LeftOut | (typeof UNREADABLE)[number];

export interface InstalmentMark {
  number: number;
  /** Some banks print only "2. Taksit". */
  count?: number;
}

export interface Line {
  /** The row's number in its sheet, from 1. */
  row: number;
  kind: LineKind;
  date: Day | null;
  /** Never negative, and 0 where it cannot be read. */
  amountMinor: number;
  outflow: boolean;
  text: string;
  folded: string;
  source: ImportSource;
  /** The last four digits of the account or card, or the name that an app gives it. */
  account?: string;
  /** Set where it is not lira. */
  currency?: string;
  instalment?: InstalmentMark;
  /** An app's category, or the bank's label. */
  category?: string;
  /** The cell that could not be read. */
  unread?: string;
  /** What only Evcek's own CSV holds. */
  own?: { planned: boolean; card: string; property: string; foreign: string };
}

export interface Statement {
  layouts: Layout[];
  lines: Line[];
  closingDate?: Day;
  dueDate?: Day;
}
