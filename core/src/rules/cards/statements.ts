import { addDays, addMonths } from '../../calendar';
import { type Card, type CardPayment, type Day, FIRST_DAY, type Period } from '../../model';
import { sumOf } from '../../money';
import { comparePlain } from '../../text';
import {
  type CardCalendar,
  closingDateOf,
  correctionOf,
  openPeriodOf,
  statementDueDate,
  statementPeriodOn,
} from './cycles';

/** A card with all that is stored about it, apart from its rows. */
export interface CardBook extends CardCalendar {
  card: Pick<Card, 'closingDay' | 'dueDay' | 'opening'>;
  payments: readonly Pick<CardPayment, 'period' | 'date' | 'amountMinor'>[];
}

/** What was put on a card on one day, net of refunds. The unentered rest is never among them. */
export interface Charge {
  date: Day;
  amountMinor: number;
  planned: boolean;
}

export type StatementState = 'future' | 'open' | 'empty' | 'due' | 'partPaid' | 'paid' | 'carried';

export interface CardStatement {
  period: Period;
  /** It holds the rows from this day to `closingDate`, both included. */
  firstDate: Day;
  closingDate: Day;
  dueDate: Day;
  state: StatementState;
  /** The debt, or below zero the credit, left from the statement before. */
  carriedMinor: number;
  openingMinor: number;
  chargesMinor: number;
  /** The part of the charges that is not realised yet. */
  plannedMinor: number;
  /** Paid before it closed, which a bank takes off before it prints the total. */
  prepaidMinor: number;
  bankTotalMinor: number | undefined;
  /** The bank's total less ours. Above zero, it is spending that was not entered. */
  differenceMinor: number;
  totalMinor: number;
  paidMinor: number;
  /** What is left of the total, and so is carried on. */
  owedMinor: number;
  /** What must be paid on its due date. No lira is in this figure on two statements. */
  dueMinor: number;
}

const total = (items: readonly { amountMinor: number }[]) => sumOf(items, item => item.amountMinor);
const startOf = ({ card }: CardBook) => card.opening?.date ?? FIRST_DAY;

export const countedPayments = <Book extends CardBook>(book: Book): Book['payments'][number][] =>
  book.payments.filter(({ date }) => date >= startOf(book));

/** The statement that holds the opening debt. None comes before it. */
export const openingPeriodOf = (book: CardBook) =>
  book.card.opening && statementPeriodOn(book, book.card.opening.date);

/**
 * The statement that a payment on a day goes to: the last to have closed by then, which took on all
 * earlier debt, unless a later one is `chosen`.
 */
export const periodPaidOn = (book: CardBook, date: Day, chosen: Period = '') =>
  [chosen, openingPeriodOf(book) ?? ''].reduce(
    (latest, period) => (period > latest ? period : latest),
    addMonths(statementPeriodOn(book, date), -1)
  );

function bankTotalOf(book: CardBook, period: Period) {
  const typed = correctionOf(book, period)?.bankTotalMinor;
  return typed === undefined || closingDateOf(book, period) < startOf(book) ? undefined : typed;
}

/**
 * What is carried into a statement is `knownMinor` plus the charges from `from` to `to`. A bank's
 * total stands for all before it, so no earlier statement has to be worked out.
 */
export function carriedInto(book: CardBook, period: Period) {
  const to = closingDateOf(book, addMonths(period, -1));
  const billed = book.corrections
    .filter(correction => correction.period < period)
    .sort((a, b) => comparePlain(b.period, a.period))
    .find(correction => bankTotalOf(book, correction.period) !== undefined);
  const opening = startOf(book) <= to ? book.card.opening?.amountMinor : undefined;
  const paid = countedPayments(book).filter(
    payment => payment.period < period && payment.period >= (billed?.period ?? '')
  );
  return {
    knownMinor: (billed?.bankTotalMinor ?? opening ?? 0) - total(paid),
    from: billed ? addDays(closingDateOf(book, billed.period), 1) : startOf(book),
    to,
  };
}

function sumsOf(book: CardBook, period: Period, carriedMinor: number, charges: readonly Charge[]) {
  const afterLast = addDays(closingDateOf(book, addMonths(period, -1)), 1);
  const firstDate = afterLast > startOf(book) ? afterLast : startOf(book);
  const closingDate = closingDateOf(book, period);
  const holds = ({ date }: { date: Day }) => date >= firstDate && date <= closingDate;
  const { opening } = book.card;
  const held = charges.filter(holds);
  const payments = countedPayments(book).filter(payment => payment.period === period);

  const openingMinor = opening && holds(opening) ? opening.amountMinor : 0;
  const prepaidMinor = total(payments.filter(({ date }) => date < closingDate));
  const ours = carriedMinor + openingMinor + total(held) - prepaidMinor;
  const bankTotalMinor = bankTotalOf(book, period);
  const totalMinor = bankTotalMinor ?? ours;
  const paidMinor = total(payments) - prepaidMinor;
  return {
    period,
    firstDate,
    closingDate,
    dueDate: statementDueDate(book, period),
    carriedMinor,
    openingMinor,
    chargesMinor: total(held),
    plannedMinor: total(held.filter(({ planned }) => planned)),
    prepaidMinor,
    bankTotalMinor,
    differenceMinor: totalMinor - ours,
    totalMinor,
    paidMinor,
    owedMinor: totalMinor - paidMinor,
  };
}

function stateOf(sums: ReturnType<typeof sumsOf>, open: Period, today: Day): StatementState {
  if (sums.period >= open) return sums.period === open ? 'open' : 'future';
  if (sums.owedMinor <= 0) return sums.paidMinor + sums.prepaidMinor > 0 ? 'paid' : 'empty';
  if (sums.period < addMonths(open, -1)) return 'carried';
  if (sums.paidMinor === 0) return 'due';
  // Paying a part is a choice that banks allow, so the rest is never overdue.
  return sums.dueDate < today ? 'carried' : 'partPaid';
}

export interface StatementRun {
  from: Period;
  to: Period;
  /** What is carried into the first. */
  carriedMinor: number;
  charges: readonly Charge[];
}

/** A card's statements in order, each taking on what the one before left. */
export function statementsOf(book: CardBook, run: StatementRun, today: Day): CardStatement[] {
  const open = openPeriodOf(book, today);
  const statements: CardStatement[] = [];
  let { carriedMinor } = run;
  let dueEarlier = 0;
  for (let period = run.from; period <= run.to; period = addMonths(period, 1)) {
    const sums = sumsOf(book, period, carriedMinor, run.charges);
    const state = stateOf(sums, open, today);
    const dueMinor = state === 'carried' ? 0 : Math.max(0, sums.owedMinor - dueEarlier);
    statements.push({ ...sums, state, dueMinor });
    carriedMinor = sums.owedMinor;
    dueEarlier += dueMinor;
  }
  return statements;
}

export const hasClosed = ({ state }: Pick<CardStatement, 'state'>) =>
  state !== 'open' && state !== 'future';

/** What is owed today, from a run that starts at or before the last closed statement. */
export function cardDebtOf(statements: readonly CardStatement[]) {
  const ahead = statements.filter(statement => !hasClosed(statement));
  const billed = ahead[0]?.carriedMinor ?? 0;
  const charged = sumOf(ahead, one => one.openingMinor + one.chargesMinor - one.plannedMinor);
  const debtMinor = billed + charged - sumOf(ahead, one => one.prepaidMinor + one.paidMinor);
  const billedMinor = Math.max(0, billed);
  return { debtMinor, billedMinor, unbilledMinor: debtMinor - billedMinor };
}
