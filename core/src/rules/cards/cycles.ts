import { addMonths, dayIn, periodOf } from '../../calendar';
import type { Card, Day, Period, Scope, StatementCorrection, TransactionType } from '../../model';

/** All that a card's dates follow from. */
export interface CardCalendar {
  card: Pick<Card, 'closingDay' | 'dueDay'>;
  corrections: readonly StatementCorrection[];
}

export const correctionOf = ({ corrections }: CardCalendar, period: Period) =>
  corrections.find(correction => correction.period === period);

export const closingDateOf = (calendar: CardCalendar, period: Period): Day =>
  correctionOf(calendar, period)?.closingDate ?? dayIn(period, calendar.card.closingDay);

export function firstDueDayAfter(closingDate: Day, dueDay: number): Day {
  const sameMonth = dayIn(periodOf(closingDate), dueDay);
  return sameMonth > closingDate ? sameMonth : dayIn(addMonths(periodOf(closingDate), 1), dueDay);
}

export const statementDueDate = (calendar: CardCalendar, period: Period): Day =>
  correctionOf(calendar, period)?.dueDate ??
  firstDueDayAfter(closingDateOf(calendar, period), calendar.card.dueDay);

/** The statement that holds a row of this day: the first to close on or after it. */
export function statementPeriodOn(calendar: CardCalendar, day: Day): Period {
  // A bank can move a closing into the next month.
  let period = addMonths(periodOf(day), -1);
  while (closingDateOf(calendar, period) < day) period = addMonths(period, 1);
  return period;
}

/** The first statement that has not closed. On its closing day, the bank's total closes one. */
export function openPeriodOf(calendar: CardCalendar, today: Day): Period {
  const period = statementPeriodOn(calendar, today);
  const billed = correctionOf(calendar, period)?.bankTotalMinor !== undefined;
  return billed ? addMonths(period, 1) : period;
}

/** A personal card takes personal and shared rows, and a shared card only shared ones. */
export const cardTakes = (card: { scope: Scope }, scope: Scope) =>
  card.scope === 'personal' || scope === 'household';

/** The card, among those that this phone knows, through whose statement a row or a bill is paid. */
export const cardOf = <Known extends { id: string; scope: Scope }>(
  row: { type: TransactionType; scope: Scope; cardId?: string | null },
  cards: readonly Known[]
) =>
  row.type === 'income'
    ? undefined
    : cards.find(card => card.id === row.cardId && cardTakes(card, row.scope));
