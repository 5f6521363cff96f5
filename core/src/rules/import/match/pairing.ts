import { addMonthsToDay } from '../../../calendar';
import type { Day } from '../../../model';
import { foldText } from '../../../text';
import { addTo } from '../lists';
import { forEachInSteps } from '../steps';
import { billOf, payOldestFirst } from './arrears';
import { dayNumber, daysApart, DUE_DAYS, TYPED_DAYS } from './days';
import { isSameAccount } from './identity';
import { ODD_KURUS, partsIn, wholePriceOf } from './instalments';
import { type Name, nameOf, namesAgree } from './names';
import type { Candidate, Entry, Reason } from './types';

/** Categories whose rows are bills and little else. */
const BILL_CATEGORY = /^(bills|rent|dues|salary|pension|rentalIncome)$/;
const NO_CATEGORY = /^other(Income|Expense)$/;

/** Further off than this, a line is another month's payment, unless the bill is still unpaid. */
const BILL_DAYS = 10;

const isBill = (row: Candidate) => Boolean(billOf(row));

const isWithin = ({ amountMinor }: Entry, row: Candidate, factor: number) =>
  row.amountMinor === null ||
  (amountMinor <= row.amountMinor * factor && row.amountMinor <= amountMinor * factor);

/** The rules of what can be one. Names are worked out once, and only where they are needed. */
function rulesOn(today: Day) {
  const names = new Map<string, Name>();
  function named(text: string) {
    const name = names.get(text) ?? nameOf(foldText(text));
    names.set(text, name);
    return name;
  }
  const agree = (entry: Entry, row: Candidate) =>
    namesAgree(named(entry.line.text), named(row.note));

  /** The same purchase in another file: on the same day, and kept in an app or worded alike. */
  const isInOtherFile = (entry: Entry, row: Candidate) =>
    entry.date === row.date &&
    row.lines?.every(stored =>
      (stored.source === 'app') === (entry.line.source === 'app')
        ? isSameAccount(entry, stored) && agree(entry, row)
        : true
    );

  /** A bill's card only says how it is usually paid. */
  const isPaidFromAccount = (entry: Entry, row: Candidate) =>
    entry.line.source === 'account' &&
    isBill(row) &&
    !row.lines &&
    (agree(entry, row) ?? entry.amountMinor === row.amountMinor);

  function canBe(entry: Entry, row: Candidate) {
    const { source, instalment, own } = entry.line;
    if (row.exactOnly || entry.type !== row.type) return false;
    const isOtherCard = source !== 'app' && row.cardId && row.cardId !== entry.cardId;
    if (isOtherCard && !isPaidFromAccount(entry, row)) return false;
    if (instalment && row.instalment && instalment.number !== row.instalment.number) return false;
    // Nothing is paid in the future.
    if (row.status === 'planned' && entry.date > today && !own?.planned) return false;
    return !row.lines || isInOtherFile(entry, row);
  }

  /** A bill is not paid by a purchase of another kind that happens to cost the same. */
  function isOtherKind(entry: Entry, row: Candidate) {
    if (!isBill(row)) return false;
    const isVague = [entry, row].some(
      ({ categoryId }) => !categoryId || NO_CATEGORY.test(categoryId)
    );
    return !(agree(entry, row) ?? (isVague || entry.categoryId === row.categoryId));
  }

  function answersBill(entry: Entry, row: Candidate) {
    const isLate = row.status === 'planned' && entry.date > row.date;
    if (!isLate && daysApart(entry, row) > BILL_DAYS) return false;
    // A late tenant's transfer often says nothing but their name.
    if (isLate && row.type === 'income' && entry.amountMinor === row.amountMinor)
      return !isOtherKind(entry, row);
    const alike = agree(entry, row);
    if (alike !== undefined)
      return alike && isWithin(entry, row, BILL_CATEGORY.test(entry.categoryId ?? '') ? 3 : 1.5);
    return (
      entry.categoryId === row.categoryId &&
      BILL_CATEGORY.test(row.categoryId) &&
      row.amountMinor !== null &&
      isWithin(entry, row, 1.25) &&
      daysApart(entry, row) <= TYPED_DAYS
    );
  }

  function answersPart(entry: Entry, row: Candidate) {
    const mark = entry.line.instalment;
    const isClose = Math.abs(entry.amountMinor - (row.amountMinor ?? 0)) < ODD_KURUS;
    if (!mark)
      return (
        daysApart(entry, row) <= TYPED_DAYS &&
        (isClose || (agree(entry, row) && isWithin(entry, row, 1.1)))
      );
    if ((mark.count ?? row.instalment?.count) !== row.instalment?.count) return false;
    return isWithin(entry, row, agree(entry, row) ? 1.25 : 1.05);
  }

  return {
    isCopy: ({ line }: Entry, row: Candidate) =>
      line.own !== undefined &&
      line.own.planned === (row.status === 'planned') &&
      foldText(row.note) === line.folded,
    isNamesake: (entry: Entry, row: Candidate) => canBe(entry, row) && agree(entry, row),
    isSameAmount: (entry: Entry, row: Candidate) => canBe(entry, row) && !isOtherKind(entry, row),
    isAnswer: (entry: Entry, row: Candidate) =>
      canBe(entry, row) && (row.instalment ? answersPart(entry, row) : answersBill(entry, row)),
  };
}

const reasonFor = (row: Candidate): Reason =>
  row.lines ? 'otherFile' : row.instalment ? 'instalment' : isBill(row) ? 'bill' : 'typed';

/** Pairs entries with what the books hold, one to one and nearest date first. */
export function* pairUp(entries: readonly Entry[], candidates: readonly Candidate[], today: Day) {
  const rules = rulesOn(today);
  const open = new Set(entries);
  const byAmount = new Map<string, Map<number, Set<Candidate>>>();
  const amountKey = (one: Entry | Candidate) => `${one.type} ${one.amountMinor ?? ''}`;
  const onItsDay = (row: Candidate) => byAmount.get(amountKey(row))?.get(dayNumber(row.date));
  yield* forEachInSteps(candidates, row => {
    const byDay = byAmount.get(amountKey(row)) ?? new Map<number, Set<Candidate>>();
    byAmount.set(
      amountKey(row),
      byDay.set(dayNumber(row.date), (onItsDay(row) ?? new Set()).add(row))
    );
  });

  function pair(entry: Entry, row: Candidate, isCopy = false) {
    open.delete(entry);
    onItsDay(row)?.delete(row);
    entry.group = isCopy ? 'known' : 'matched';
    entry.reason = isCopy ? 'identical' : reasonFor(row);
    entry.match = row;
  }

  const pairAt = (distance: number, fits: (entry: Entry, row: Candidate) => unknown) =>
    forEachInSteps(open, entry => {
      const byDay = byAmount.get(amountKey(entry));
      if (!byDay) return;
      for (const offset of new Set([-distance, distance]))
        for (const row of byDay.get(dayNumber(entry.date) + offset) ?? [])
          if (fits(entry, row)) {
            pair(entry, row, fits === rules.isCopy);
            return;
          }
    });

  yield* pairAt(0, rules.isCopy);
  for (let distance = 0; distance <= TYPED_DAYS && byAmount.size > 0; distance++) {
    yield* pairAt(distance, rules.isNamesake);
    yield* pairAt(distance, rules.isSameAmount);
  }

  // What is left of the bills and instalments may have come to another amount.
  const due = new Map<number, Candidate[]>();
  for (const row of candidates) {
    if (!(row.instalment ?? isBill(row)) || row.lines || !onItsDay(row)?.has(row)) continue;
    for (let offset = -DUE_DAYS; offset <= DUE_DAYS; offset++)
      addTo(due, dayNumber(row.date) + offset, row);
  }
  const answers: { entry: Entry; row: Candidate; cost: number }[] = [];
  yield* forEachInSteps(open, entry => {
    for (const row of due.get(dayNumber(entry.date)) ?? []) {
      if (entry.line.own || !rules.isAnswer(entry, row)) continue;
      const gap = Math.abs(1 - entry.amountMinor / (row.amountMinor ?? entry.amountMinor + 1));
      // The very amount comes first. After that the nearest date does, and then the nearest amount.
      answers.push({ entry, row, cost: daysApart(entry, row) + (gap ? DUE_DAYS + gap / 3 : 0) });
    }
  });
  for (const { entry, row } of answers.sort((a, b) => a.cost - b.cost))
    if (open.has(entry) && onItsDay(row)?.has(row)) pair(entry, row);

  // A purchase that was typed as one sum becomes its parts.
  const { parts, isEarliest } = partsIn(entries, candidates);
  const typed = new Map<number, Candidate[]>();
  for (const row of parts[0] ? candidates : [])
    if (row.type === 'expense' && !row.instalment && !row.lines && !isBill(row))
      addTo(typed, dayNumber(row.date), row);
  for (let distance = 0; distance <= TYPED_DAYS && typed.size > 0; distance++)
    yield* forEachInSteps(parts, entry => {
      const price = open.has(entry) && !entry.line.own && wholePriceOf(entry.line);
      if (!price) return;
      const boughtOn = dayNumber(addMonthsToDay(entry.date, 1 - entry.line.instalment.number));
      const whole = [-distance, distance]
        .flatMap(offset => typed.get(boughtOn + offset) ?? [])
        .filter(({ amountMinor: sum }) => sum && sum >= price.least && sum <= price.most)
        .find(row => onItsDay(row)?.has(row) && rules.isSameAmount(entry, row));
      if (!whole || !isEarliest(entry)) return;
      pair(entry, whole);
      entry.reason = 'wholePurchase';
    });

  yield* payOldestFirst(entries, candidates, rules.isAnswer);
}
