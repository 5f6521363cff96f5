import {
  addMonths,
  monthOf,
  monthsBetween,
  periodFrom,
  periodsFrom,
  yearOf,
} from '../../../calendar';
import type { Period } from '../../../model';
import { Unanswerable } from './query';
import { carries, cueFinder, type Token } from './tokens';
import type { Cue } from './vocabulary';

/** A token that stands for all the words that named some months. */
export interface SpanToken extends Token {
  months?: Period[];
}

const LONGEST_SPAN = 120;

function monthsEnding(last: Period, count: number) {
  if (count > LONGEST_SPAN) throw new Unanswerable('tooEarly');
  // "Son bir ay" is thirty days, and no calendar month.
  if (count < 2) throw new Unanswerable('days');
  return periodsFrom(addMonths(last, 1 - count), count);
}

/** Runs of cues that name months, longest first. `a` and `b` are the numbers in the run. */
function patternsAt(now: Period): [Cue[], (a: number, b: number) => Period[]][] {
  const year = yearOf(now);
  const wholeYear = (number: number) => periodsFrom(periodFrom(number, 1), 12);
  const back = (months: number) => [addMonths(now, -Math.min(months, LONGEST_SPAN))];
  const latest = (month: number, upTo: number) => [
    periodFrom(month <= upTo ? year : year - 1, month),
  ];
  return [
    [['last', 'from', 'previous', 'month'], () => back(2)],
    [['last', 'year', 'this', 'month'], () => back(12)],
    [['last', 'year', 'same', 'month'], () => back(12)],
    [['same', 'month', 'last', 'year'], () => back(12)],
    [['yearNumber', 'year', 'monthName'], (a, b) => [periodFrom(a, b)]],
    [['last', 'year', 'monthName'], a => [periodFrom(year - 1, a)]],
    [['monthName', 'last', 'year'], a => [periodFrom(year - 1, a)]],
    [['this', 'year', 'monthName'], a => [periodFrom(year, a)]],
    [['monthName', 'this', 'year'], a => [periodFrom(year, a)]],
    [['number', 'month', 'ago'], back],
    [['number', 'year', 'ago'], a => back(a * 12)],
    [['recent', 'number', 'month'], a => monthsEnding(now, a)],
    [['last', 'number', 'month'], a => monthsEnding(addMonths(now, -1), a)],
    [['recent', 'number', 'year'], a => monthsEnding(now, a * 12)],
    [['monthName', 'yearNumber'], (a, b) => [periodFrom(b, a)]],
    [['yearNumber', 'monthName'], (a, b) => [periodFrom(a, b)]],
    [['last', 'monthName'], a => latest(a, monthOf(now) - 1)],
    [['number', 'since'], a => monthsEnding(now, a)],
    [['recent', 'months'], () => monthsEnding(now, 3)],
    [['last', 'months'], () => monthsEnding(addMonths(now, -1), 3)],
    [['previous', 'months'], () => monthsEnding(addMonths(now, -1), 3)],
    [['this', 'month'], () => [now]],
    [['last', 'month'], () => back(1)],
    [['previous', 'month'], () => back(1)],
    [['this', 'year'], () => wholeYear(year)],
    [['year', 'since'], () => wholeYear(year)],
    [['last', 'year'], () => wholeYear(year - 1)],
    [['recent', 'year'], () => monthsEnding(now, 12)],
    [['yearNumber', 'year'], wholeYear],
    [['yearNumber'], wholeYear],
    [['monthName'], a => latest(a, monthOf(now))],
  ];
}

/** Puts one token in place of each run of words that names months. */
export function withSpans(tokens: Token[], now: Period): SpanToken[] {
  const patterns = patternsAt(now);
  const result: SpanToken[] = [];
  for (let start = 0, first = tokens[0]; first; first = tokens[start]) {
    const [cues, monthsFrom] =
      patterns.find(([run]) => run.every((cue, place) => carries(tokens[start + place], cue))) ??
      [];
    // "Aralık ayında" says "month" once more.
    const saysMonth = cues?.includes('monthName') && carries(tokens[start + cues.length], 'month');
    const run = tokens.slice(start, start + (cues?.length ?? 1) + Number(saysMonth ?? false));
    const [a = 0, b = 0] = run.flatMap(({ number }) => number ?? []);
    const kept = (['from', 'previous'] as const).filter(cue =>
      carries(cue === 'from' ? run.at(-1) : run[0], cue)
    );
    result.push(monthsFrom ? { ...first, cues: kept, months: monthsFrom(a, b) } : first);
    start += run.length;
  }
  return result;
}

const between = (first: Period, last: Period) =>
  periodsFrom(first, Math.max(monthsBetween(first, last) + 1, 1));

/** The months that a question names when it compares none: a list of them, or a range. */
export function monthsNamed(tokens: SpanToken[], now: Period): Period[] | undefined {
  const spans = tokens.filter(token => token.months);
  const months = [...new Set(spans.flatMap(span => span.months ?? []))].sort();
  const [first, last = now] = [months[0], months.at(-1)];
  const has = cueFinder(tokens);
  const hasRangeWord = tokens.some(
    token => carries(token, 'until', 'between') && !carries(token, 'filler')
  );
  if (spans.length < 2 && hasRangeWord && first) throw new Unanswerable();
  if (!first) return undefined;
  if (spans.length === 1) return has('since') ? between(first, now) : months;

  // "Şubat kirasını martta mı ödedim" names two months, but no list or range of them.
  const gap = tokens.slice(
    tokens.findIndex(({ months }) => months),
    tokens.map(({ months }) => Boolean(months)).lastIndexOf(true)
  );
  if (gap.some(token => !token.months && !carries(token, 'and', 'until', 'filler')))
    throw new Unanswerable();
  const isRange = hasRangeWord || cueFinder(gap)('until');
  if (!isRange && carries(spans[0], 'from')) throw new Unanswerable();
  return isRange ? between(first, last) : months;
}

/** The two sides of a comparison. The base is the one marked by "göre" or "than", or else the earlier. */
export function monthsCompared(tokens: SpanToken[], now: Period, postpositions: boolean) {
  const words = tokens.filter(token => !carries(token, 'filler') || carries(token, 'from'));
  const sides = words.flatMap(({ months, cues }, index) => {
    const marker = words[index + (postpositions ? 1 : -1)];
    const isBase =
      cues.includes('from') ||
      (!marker?.months &&
        carries(marker, 'than', 'since', ...(postpositions ? [] : ['from' as const])));
    return months ? { months, isBase, isRelative: cues.includes('previous') } : [];
  });
  const before = (months: Period[]) => months.map(month => addMonths(month, -months.length));
  const [one, other, third] = sides.sort(
    (a, b) =>
      Number(b.isRelative) - Number(a.isRelative) ||
      Number(b.isBase) - Number(a.isBase) ||
      monthsBetween(b.months[0] ?? now, a.months[0] ?? now)
  );

  if (third) throw new Unanswerable();
  if (one && other)
    return { months: other.months, against: one.isRelative ? before(other.months) : one.months };
  const isOtherSide = one?.isBase || tokens.some(token => carries(token, 'compare'));
  if (one && isOtherSide && !one.months.includes(now))
    return { months: [now], against: one.months };
  const months = one?.months ?? [now];
  return { months, against: before(months) };
}
