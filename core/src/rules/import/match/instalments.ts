import { addMonths, addMonthsToDay, periodOf } from '../../../calendar';
import { type Day, MAX_AMOUNT_MINOR } from '../../../model';
import { addTo, twinCounter } from '../lists';
import type { InstalmentMark, Line } from '../read/types';
import { forEachInSteps } from '../steps';
import { dayNumber, TYPED_DAYS } from './days';
import { hashOf } from './identity';
import type { Candidate, Entry } from './types';

/** A statement covers a month, and a purchase can reach it a fortnight late. */
const STATEMENT_DAYS = 45;
const MONTH_DAYS = 31;
/** The parts of one purchase differ by their odd kuruş. */
export const ODD_KURUS = 100;

type Part = Entry & { line: { instalment: InstalmentMark } };
const isPart = (entry: Entry): entry is Part =>
  entry.type === 'expense' && entry.line.instalment !== undefined;

/** What the purchase of a part can have cost, since one of its parts holds the odd kuruş. */
export function wholePriceOf({
  instalment,
  amountMinor,
}: Pick<Line, 'instalment' | 'amountMinor'>) {
  if (!instalment?.count) return undefined;
  const { count } = instalment;
  return { least: (amountMinor - count) * count, most: (amountMinor + count) * count };
}

interface KnownPart extends InstalmentMark {
  date: Day;
  amountMinor: number;
  cardId?: string;
  planId?: string;
}

const firstMonthOf = (date: Day, number: number) => addMonths(periodOf(date), 1 - number);

/** Returns a look-up of the parts that can be of the same purchase as a line. */
function siblingsIn(parts: readonly KnownPart[], keysOf: (part: KnownPart) => string[]) {
  const byKey = new Map<string, KnownPart[]>();
  for (const part of parts) for (const key of keysOf(part)) addTo(byKey, key, part);
  return ({ line, amountMinor, cardId }: Part, key: string) =>
    (byKey.get(key) ?? []).filter(
      part =>
        part.count === (line.instalment.count ?? part.count) &&
        Math.abs(part.amountMinor - amountMinor) < ODD_KURUS &&
        (!part.cardId || part.cardId === cardId)
    );
}

const partsOf = (candidates: readonly Candidate[]): KnownPart[] =>
  candidates.flatMap(({ instalment, date, amountMinor, cardId }) =>
    instalment && amountMinor ? [{ ...instalment, date, amountMinor, cardId }] : []
  );

const asKnown = ({ line, date, amountMinor }: Part) => ({ ...line.instalment, date, amountMinor });

/** A file's parts, and a test that one has no earlier part in the file or in the books. */
export function partsIn(entries: readonly Entry[], candidates: readonly Candidate[]) {
  const parts = entries.filter(isPart);
  const siblingsOf = siblingsIn([...partsOf(candidates), ...parts.map(asKnown)], part => [
    firstMonthOf(part.date, part.number),
  ]);
  return {
    parts,
    isEarliest(part: Part) {
      const { number } = part.line.instalment;
      return siblingsOf(part, firstMonthOf(part.date, number)).every(one => one.number >= number);
    },
  };
}

/**
 * Some banks print every part with the purchase's date. That shows in a part that is too old for
 * its statement, or whose date is that of an earlier part. Then each part moves to its own month.
 */
export function* moveToOwnMonths(
  entries: readonly Entry[],
  candidates: readonly Candidate[],
  closingDate?: Day
) {
  const parts = entries.filter(isPart).filter(({ line }) => line.source !== 'app');
  if (parts.length === 0) return;
  let [first, end] = [Infinity, closingDate ? dayNumber(closingDate) : 0];
  for (const entry of entries) {
    end = Math.max(end, dayNumber(entry.date));
    if (!isPart(entry)) first = Math.min(first, dayNumber(entry.date));
  }

  const inFile = parts.map(asKnown);
  const siblingsOf = siblingsIn([...partsOf(candidates), ...inFile], ({ date, number }) => [
    date,
    firstMonthOf(date, number) + date.slice(7),
    firstMonthOf(date, number),
  ]);
  const ownDate = ({ date, line }: Part) => addMonthsToDay(date, line.instalment.number - 1);
  const fitsFile = (part: Part) => dayNumber(ownDate(part)) <= end + MONTH_DAYS;
  const fitsItsPlan = (part: Part) => {
    const { number } = part.line.instalment;
    return siblingsOf(part, firstMonthOf(part.date, number)).some(one => one.number !== number);
  };
  const isTooOld = (part: Part) =>
    !fitsItsPlan(part) &&
    dayNumber(part.date) < Math.min(end - STATEMENT_DAYS, first - TYPED_DAYS) &&
    fitsFile(part);

  const proven = new Set<Part>();
  yield* forEachInSteps(parts, part => {
    const earlier = siblingsOf(part, part.date).some(
      ({ number }) => number < part.line.instalment.number
    );
    // From an account, two parts of a tax or a loan are often paid on one day.
    if (part.line.source === 'card' && (earlier || isTooOld(part))) proven.add(part);
  });

  yield* forEachInSteps(parts, part => {
    if (part.choice.purchaseDated ?? (proven.has(part) || (proven.size > 0 && fitsFile(part))))
      part.date = ownDate(part);
  });
}

/** Puts each new part in a plan, and offers the parts that neither the file nor the books have. */
export function* joinPlans(added: readonly Entry[], candidates: readonly Candidate[]) {
  const siblingsOf = siblingsIn(partsOf(candidates), part => [
    firstMonthOf(part.date, part.number),
  ]);
  const placeOf = twinCounter();
  const lastParts = new Map<string, Part>();

  yield* forEachInSteps(added.filter(isPart), part => {
    const { line, amountMinor, date } = part;
    const { number, count } = line.instalment;
    if (!count || amountMinor * count > MAX_AMOUNT_MINOR) return;
    const firstMonth = firstMonthOf(date, number);
    const roughAmount = Math.round(amountMinor / 10_000);
    const purchase = [line.account, part.cardId, line.shop, count, firstMonth, roughAmount].join(
      '|'
    );
    const planIds = new Set(siblingsOf(part, firstMonth).map(sibling => sibling.planId));
    for (const sibling of siblingsOf(part, firstMonth))
      if (sibling.number === number) planIds.delete(sibling.planId);
    const place = placeOf(`${purchase}|${number}`);
    const planId = [...planIds][place] ?? `plan:${hashOf(`${purchase}|${place}`)}`;

    const earlierMinor = amountMinor * (number - 1) || undefined;
    part.instalment = { planId, number, count, earlierMinor };
    const hasLater = siblingsOf(part, firstMonth).some(
      one => one.planId === planId && one.number > number
    );
    if (!hasLater && number > (lastParts.get(planId)?.line.instalment.number ?? 0))
      lastParts.set(planId, part);
  });
  for (const part of lastParts.values())
    part.laterParts = (part.line.instalment.count ?? 0) - part.line.instalment.number;
}
