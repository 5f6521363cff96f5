import {
  addDays,
  addMonths,
  type CardStatement,
  carriedInto,
  type Charge,
  closingDateOf,
  correctionOf,
  type Day,
  openingPeriodOf,
  openPeriodOf,
  type Period,
  type Scope,
  statementIds,
  type StatementRun,
  statementsOf,
  type StatementState,
} from '@evcek/core';
import { findLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import {
  selectBook,
  selectBooks,
  selectCards,
  selectCharges,
  selectChargeSum,
  type StoredBook,
} from './cardQueries';

/** What any figure of a card follows. */
export const CARD_TABLES = ['card', 'statement', 'cardPayment', 'transaction'] as const;

export interface StatementKey {
  cardId: string;
  period: Period;
}

export interface DueStatement extends StatementKey {
  id: string;
  /** The card's name. */
  title: string;
  date: Day;
  /** `null` while the card waits for the bank's total. */
  amountMinor: number | null;
  state: StatementState;
  scope: Scope;
  leadDays: number;
}

export async function findBook(sql: Sql, cardId: string) {
  const card = await findLive(sql, 'card', cardId);
  return card && selectBook(sql, card);
}

export async function requireBook(sql: Sql, cardId: string) {
  const book = await findBook(sql, cardId);
  if (!book) throw new Problem('recordGone');
  return book;
}

interface Span {
  from: Period;
  to: Period;
  /** Charges that have no row yet. */
  expected?: readonly Charge[];
}

export async function selectRun(
  sql: Sql,
  book: StoredBook,
  { from, to, expected = [] }: Span
): Promise<StatementRun> {
  const { card } = book;
  const before = carriedInto(book, from);
  const earlier = await selectChargeSum(sql, card, before.from, before.to);
  const stored = await selectCharges(sql, card, addDays(before.to, 1), closingDateOf(book, to));
  return { from, to, carriedMinor: before.knownMinor + earlier, charges: [...stored, ...expected] };
}

export const selectStatements = async (sql: Sql, book: StoredBook, span: Span, today: Day) =>
  statementsOf(book, await selectRun(sql, book, span), today);

export async function selectStatement(sql: Sql, book: StoredBook, period: Period, today: Day) {
  const [statement] = await selectStatements(sql, book, { from: period, to: period }, today);
  if (!statement) throw new Problem('recordGone');
  return statement;
}

/** Someone who types only the bank's totals has no rows to show that a statement is coming. */
function awaitsTotal(book: StoredBook, statement: CardStatement, today: Day) {
  const { period, bankTotalMinor, paidMinor, dueDate } = statement;
  if (book.card.archived || bankTotalMinor !== undefined || paidMinor > 0 || dueDate < today)
    return false;
  const last = addMonths(period, -1);
  const opening = openingPeriodOf(book) === last ? book.card.opening?.amountMinor : 0;
  return Boolean(correctionOf(book, last)?.bankTotalMinor ?? opening);
}

export function dueStatementsOf(book: StoredBook, run: readonly CardStatement[], today: Day) {
  const { id: cardId, name: title, scope, leadDays } = book.card;
  return run
    .filter(statement => statement.dueMinor > 0 || awaitsTotal(book, statement, today))
    .map(({ period, dueDate: date, dueMinor, state }): DueStatement => {
      const id = statementIds.correction(cardId, period);
      const amountMinor = dueMinor > 0 ? dueMinor : null;
      return { id, cardId, period, title, date, amountMinor, state, scope, leadDays };
    });
}

/** Each card's last closed statement and its open one, and `monthsAhead` more, if they ask for money. */
export async function selectDueStatements(sql: Sql, today: Day, monthsAhead = 0) {
  const due: DueStatement[] = [];
  for (const book of await selectBooks(sql, await selectCards(sql))) {
    const open = openPeriodOf(book, today);
    const run = { from: addMonths(open, -1), to: addMonths(open, monthsAhead) };
    due.push(...dueStatementsOf(book, await selectStatements(sql, book, run, today), today));
  }
  // An open statement with nothing on it may need a notification, but no line on Home.
  return due.filter(one => monthsAhead > 0 || one.amountMinor !== null || one.state !== 'open');
}
