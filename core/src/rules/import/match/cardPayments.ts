import { addDays, addMonths, dayOfMonthOf, periodOf } from '../../../calendar';
import { type Day, freePaymentId, isWholePayment, statementIds } from '../../../model';
import { sumOf } from '../../../money';
import { comparePlain } from '../../../text';
import { correctionOf, periodPaidOn, statementsOf } from '../../cards';
import { lastDigitsIn } from '../read/headings';
import type { Steps } from '../steps';
import { dayNumber, daysApart, TYPED_DAYS } from './days';
import { accountKeyOf, isSameAccount } from './identity';
import type { Books, CardState, Item, KeyedLine, KeyedStatement, RecordedPayment } from './types';

/** Banks give ten days from a statement to its due date. */
const DAYS_TO_PAY = 10;
/** How long before a payment the purchases that it pays for were made. */
export const PURCHASE_DAYS = 45;
/** People round a payment up. */
const ROUNDING = 1.05;

export type Payment = Item & { date: Day };

export const cardDigitsOf = ({ source, account, folded }: KeyedLine) =>
  source === 'card' ? account : lastDigitsIn(folded);

/** The card that a payment would make. Its days come from the file, or else from the payment's. */
export function newCardFor({ line, date }: Payment, file: KeyedStatement): CardState {
  const { closingDate, dueDate } = line.source === 'card' ? file : ({} as Partial<KeyedStatement>);
  const closing = closingDate ?? addDays(dueDate ?? date, -DAYS_TO_PAY);
  const due = dueDate ?? addDays(closing, DAYS_TO_PAY);
  const digits = cardDigitsOf(line);
  const period = periodOf(date);
  return {
    card: {
      id: `card:${line.key}`,
      scope: 'personal',
      closingDay: dayOfMonthOf(closing),
      dueDay: dayOfMonthOf(due),
    },
    corrections: [],
    payments: [],
    run: { from: addMonths(period, -2), to: period, carriedMinor: 0, charges: [] },
    digits,
    accountKeys: digits ? [accountKeyOf(digits)] : [],
    isNew: true,
  };
}

/** An account and a card both list a payment. Two lines of one kind of file are two payments. */
const isSame = (item: Payment, one: RecordedPayment) =>
  one.amountMinor === item.amountMinor &&
  daysApart(item, one) <= TYPED_DAYS &&
  (one.lines ?? []).every(
    stored =>
      stored.source !== item.line.source || (item.date === one.date && isSameAccount(item, stored))
  );

/** A tick has the app's amount and the day of the tap, which may be long after the bank's. */
const isTickOf = (item: Payment, one: RecordedPayment, state: CardState) =>
  !one.lines &&
  isWholePayment(one) &&
  one.period === periodPaidOn(state, item.date) &&
  dayNumber(item.date) - dayNumber(one.date) <= TYPED_DAYS;

/** The statement that a payment on a day pays, and what was charged after it up to that day. */
function debtOn(state: CardState, date: Day, today: Day) {
  const period = periodPaidOn(state, date);
  const statement = statementsOf(state, { ...state.run, to: period }, today).at(-1);
  const since = state.run.charges.filter(
    charge => charge.date > (statement?.closingDate ?? '') && charge.date <= date
  );
  return { period, statement, sinceMinor: sumOf(since, one => one.amountMinor) };
}

/**
 * Decides what each card payment does, oldest first, and enters it in `cards` so that the next one
 * sees it. A payment pays its statement where the books hold that much debt. Where they do not, its
 * purchases are missing, and it is offered as the statement's total.
 */
export function* planPayments(
  payments: Payment[],
  cards: CardState[],
  file: KeyedStatement,
  books: Books,
  knownRows: ReadonlySet<string>
): Steps<void> {
  const recorded = new Set(books.cards.flatMap(state => state.payments));
  const unclaimed = (state: CardState) =>
    state.payments.filter(one => recorded.has(one) && !knownRows.has(one.id));

  function cardOf(item: Payment) {
    const chosen = item.choice.cardId ?? item.cardId;
    if (chosen) return cards.find(({ card }) => card.id === chosen);
    const digits = cardDigitsOf(item.line);
    const isAnother = item.choice.cardId === null || item.line.source === 'card';
    const named = cards
      .filter(state => state.isNew ?? !isAnother)
      .find(state =>
        digits ? state.accountKeys.includes(accountKeyOf(digits)) : state.isNew && !state.digits
      );
    if (named ?? isAnother) return named;
    const possible = cards.filter(state => !state.isNew && !(digits && state.accountKeys[0]));
    if (possible.length === 1) return possible[0];
    return possible.find(
      state =>
        unclaimed(state).some(one => isSame(item, one)) ||
        debtOn(state, item.date, books.today).statement?.owedMinor === item.amountMinor
    );
  }

  function twinOf(item: Payment, state: CardState) {
    const gap = (line: Payment, one: RecordedPayment) =>
      Math.abs(line.amountMinor - one.amountMinor);
    const isNearest = (one: RecordedPayment) =>
      !payments.some(other => isTickOf(other, one, state) && gap(other, one) < gap(item, one));
    const open = unclaimed(state).filter(one => one.lines ?? !item.choice.payment);
    return (
      open.find(one => isSame(item, one)) ??
      open.find(one => isTickOf(item, one, state) && isNearest(one))
    );
  }

  /** Its purchases may have been imported before the user had any card. */
  function isCardless({ line, date }: Payment) {
    const digits = cardDigitsOf(line);
    const key = digits && accountKeyOf(digits);
    return books.cardless.some(({ account, date: bought }) => {
      const age = dayNumber(date) - dayNumber(bought);
      return age >= DAYS_TO_PAY && age <= PURCHASE_DAYS && (!key || !account || account === key);
    });
  }

  payments.sort((a, b) => comparePlain(a.date, b.date));
  for (const item of payments) {
    yield;
    const { date, amountMinor, choice } = item;
    const state = cardOf(item) ?? newCardFor(item, file);
    if (!cards.includes(state)) cards.push(state);
    const twin = twinOf(item, state);
    if (twin) {
      recorded.delete(twin);
      [item.group, item.reason] = ['known', 'paymentRecorded'];
      if (twin.lines) continue;
      item.payment = { card: state, period: twin.period, id: twin.id, typed: twin };
      if (choice.skip) continue;
      item.group = 'matched';
      state.payments = state.payments.map(one => (one === twin ? { ...one, amountMinor } : one));
      continue;
    }
    // A card's opening debt stands for all that came before it.
    if (date < (state.card.opening?.date ?? '')) continue;

    const { period, statement, sinceMinor } = debtOn(state, date, books.today);
    const { owedMinor = 0, paidMinor = 0, bankTotalMinor, closingDate = '' } = statement ?? {};
    const isCovered =
      amountMinor <= owedMinor * ROUNDING ||
      amountMinor === owedMinor + sinceMinor ||
      (owedMinor === 0 && amountMinor <= sinceMinor * ROUNDING) ||
      ((paidMinor > 0 || bankTotalMinor !== undefined) && amountMinor <= owedMinor + sinceMinor);
    const canBeTotal = !isCovered && closingDate < date && !isCardless(item);
    const totalMinor = canBeTotal ? paidMinor + amountMinor : undefined;
    const id = freePaymentId(state.payments, nth =>
      statementIds.importedPayment(state.card.id, period, amountMinor, nth)
    );
    item.payment = { card: state, period, totalMinor, id };
    if (totalMinor && !choice.skip) item.reason = 'purchasesMissing';

    const setsTotal = totalMinor !== undefined && choice.payment === 'total';
    const exists = !state.isNew || state.payments.length > 0;
    if (choice.skip || !(setsTotal || (exists && (isCovered || choice.payment)))) continue;
    [item.group, item.reason] = ['matched', setsTotal ? 'statementTotal' : 'paysStatement'];
    state.payments = [...state.payments, { id, period, date, amountMinor }];
    if (!setsTotal) continue;
    const correction = {
      ...correctionOf(state, period),
      cardId: state.card.id,
      period,
      bankTotalMinor: totalMinor,
    };
    state.corrections = [correction, ...state.corrections];
    if (period > state.run.to) state.run = { ...state.run, to: period };
  }
}
