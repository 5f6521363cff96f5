import type {
  Card,
  Day,
  Flow,
  ImportLine,
  Period,
  Scope,
  Transaction,
  TransactionType,
} from '../../../model';
import type { CardBook, StatementRun } from '../../cards';
import type { Line, LineKind, Statement } from '../read/types';

/** A line with all that follows from the file alone. */
export interface KeyedLine extends Line {
  key: string;
  accountKey?: string;
  note: string;
  shop: string;
}
export type KeyedStatement = Omit<Statement, 'lines'> & { lines: KeyedLine[] };

/** What the user has changed about one line. */
export interface LineChoice {
  skip?: boolean;
  /** Adds it though it matches a row, or was imported before. */
  separate?: boolean;
  type?: TransactionType;
  date?: Day;
  amountMinor?: number;
  restOfPlan?: boolean;
  /** Whether an instalment is printed with its purchase's date. */
  purchaseDated?: boolean;
  /** A card payment pays its statement, and can also be that statement's total. */
  payment?: 'pay' | 'total';
  /** The card that it pays. `null` is one that the user does not have. */
  cardId?: string | null;
}

export interface Choices {
  scope: Scope;
  /** The card that a card's file belongs to. */
  cardId?: string | null;
  /** By the line's index. */
  lines: Record<number, LineChoice>;
  /** Category ids, by `Item.like`. */
  categories: Record<string, string>;
}

type Compared = 'type' | 'date' | 'note' | 'status' | 'instalment' | 'cardId';

/** Something in the books that a line may be: a row, or an occurrence of a bill that has none. */
export interface Candidate extends Pick<Transaction, Compared> {
  id: string;
  scope: Scope;
  amountMinor: number | null;
  categoryId: string | null;
  templateId?: string | null;
  reminderId?: string;
  isRow: boolean;
  /** An unpaid rent or income, of which a smaller line is only a part. */
  owedInFull?: boolean;
  /** It is worked out or set aside by the app, so only its exact copy is the same row. */
  exactOnly?: boolean;
  /** The lines that it was imported from or matched to. */
  lines?: ImportLine[];
}

export interface RecordedPayment extends Pick<Candidate, 'id' | 'date' | 'lines'> {
  period: Period;
  amountMinor: number;
}

export interface CardState extends CardBook {
  card: Pick<Card, 'closingDay' | 'dueDay' | 'opening'> & { id: string; scope: Scope };
  payments: RecordedPayment[];
  /** Its statements around the file's dates. */
  run: StatementRun;
  /** The keys of the numbers that files have given for it, on any phone. */
  accountKeys: string[];
  isNew?: boolean;
  /** A new card is named for its last four. */
  digits?: string;
}

export interface CategoryOption {
  id: string;
  type: Flow;
  /** Folded, in every language. */
  names: string[];
}

/** The part of the books that a file can touch. */
export interface Books {
  today: Day;
  /** Those with the key of one of the file's lines. */
  lines: ImportLine[];
  /** By id, for the rows that the file's lines became or would become. */
  rowStates: Map<string, 'live' | 'deleted'>;
  candidates: Candidate[];
  cards: CardState[];
  categories: CategoryOption[];
  /** The user's recent notes, folded, with the one written last at the end. */
  habits: { folded: string; flow: Flow; categoryId: string }[];
  /** The days of purchases that were imported from a card's file without a card. */
  cardless: { date: Day; account: string | null }[];
}

export type Group = 'new' | 'matched' | 'known' | 'skipped' | 'unreadable';

export type Reason =
  | Exclude<LineKind, TransactionType>
  | 'imported'
  | 'deleted'
  | 'identical'
  | 'typed'
  | 'otherFile'
  | 'bill'
  | 'billPart'
  | 'wholePurchase'
  | 'instalment'
  | 'switchedOff'
  | 'paysStatement'
  | 'statementTotal'
  | 'paymentRecorded'
  | 'purchasesMissing';

export interface PaymentPlan {
  card: CardState;
  period: Period;
  /** What the bank's total would be, where the books hold less than was paid. */
  totalMinor?: number;
  /** Of the payment that the line adds, or of the one entered by hand that it corrects. */
  id: string;
  typed?: RecordedPayment;
}

/** What will become of one line. */
export interface Item {
  index: number;
  line: KeyedLine;
  choice: LineChoice;
  /** Of the line's record, and of the row that it adds. */
  id: string;
  group: Group;
  reason?: Reason;
  date: Day | null;
  amountMinor: number;
  type?: TransactionType;
  cardId?: string;
  /** Lines that share this share a category. */
  like?: string;
  categoryId?: string;
  match?: Candidate;
  /** It pays only a part of its bill's month. */
  paysPart?: boolean;
  /** Its match is dated on the other side of the card's closing. */
  crossesClosing?: boolean;
  instalment?: NonNullable<Transaction['instalment']>;
  /** How many later parts of its plan can be added with it. */
  laterParts?: number;
  payment?: PaymentPlan;
}

/** An item that is a transaction. */
export type Entry = Item & { date: Day; type: TransactionType };

export const isNew = (item: Item): item is Entry => item.group === 'new';
