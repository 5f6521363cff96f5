import { comparePlain } from '../../../text';
import { forEachInSteps } from '../steps';
import { dayNumber } from './days';
import type { Candidate, Entry } from './types';

/** A due date on a weekend is met on the Friday. */
const EARLY_DAYS = 2;
/** A line this much above what an older month lacks is not that month's. */
const ABOVE_OWED = 1.25;

export const billOf = (row: Candidate) => row.templateId ?? row.reminderId;

interface Month {
  row: Candidate;
  /** What is still unpaid. */
  rest?: Candidate;
  lines: Entry[];
}

function pay(month: Month, rest: Candidate, entry: Entry) {
  const leftMinor = rest.owedInFull ? (rest.amountMinor ?? 0) - entry.amountMinor : 0;
  [entry.group, entry.match] = ['matched', rest];
  entry.paysPart = leftMinor > 0 || month.lines.length > 0;
  month.rest = leftMinor > 0 ? { ...rest, amountMinor: leftMinor, isRow: false } : undefined;
  month.lines.push(entry);
  for (const line of month.lines) line.reason = month.rest ? 'billPart' : 'bill';
}

/**
 * Follows pairing by date. It moves a rent or an income to its oldest unpaid month, leaves the rest
 * of a part owed, and lets lines that found nothing near them pay what is overdue.
 */
export function* payOldestFirst(
  entries: readonly Entry[],
  candidates: readonly Candidate[],
  isAnswer: (entry: Entry, row: Candidate) => unknown
) {
  const months = candidates
    .filter(row => row.status === 'planned' && billOf(row) && !row.exactOnly && !row.lines)
    .sort((a, b) => comparePlain(a.date, b.date))
    .map((row): Month => ({ row, rest: row, lines: [] }));
  if (months.length === 0) return;
  const byDate = [...entries].sort((a, b) => comparePlain(a.date, b.date));
  const firstDay = byDate[0]?.date ?? '';
  const taken = new Set(entries.map(entry => entry.match));

  function canPay(entry: Entry, { row, rest, lines }: Month) {
    const { match: nearest, date, amountMinor } = entry;
    if (!rest || taken.has(row)) return false;
    const owedMinor = rest.amountMinor ?? 0;
    if (lines[0] && amountMinor > owedMinor) return false;
    if (!nearest)
      return (row.date < date || (lines[0] && lines[0].date <= date)) && isAnswer(entry, rest);
    if (row === nearest) return true;
    // A month before the file's first day may have its payment in a file that is still to come.
    const isOnTime = dayNumber(nearest.date) - dayNumber(date) <= EARLY_DAYS;
    if (isOnTime && row.date < firstDay) return false;
    return (
      billOf(row) === billOf(nearest) && row.date < date && amountMinor <= owedMinor * ABOVE_OWED
    );
  }

  function place(entry: Entry) {
    if (entry.line.own || (entry.match && !entry.match.owedInFull)) return;
    taken.delete(entry.match);
    const month = months.find(one => canPay(entry, one));
    if (month?.rest) pay(month, month.rest, entry);
  }

  yield* forEachInSteps(byDate, place);
  // The smaller part of a month may have come before the one that was paired with it.
  if (months.some(({ rest, lines }) => rest && lines[0]))
    yield* forEachInSteps(
      byDate.filter(entry => !entry.match),
      place
    );
}
