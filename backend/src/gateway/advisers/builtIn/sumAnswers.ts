/** Answers about what was received, paid or left over. Each starts with a line that says which. */
import {
  categoryTag,
  dayOfMonthOf,
  type Flow,
  lastDayOf,
  type Period,
  periodOf,
  remainingOf,
  sumOf,
  writeLira,
} from '@evcek/core';
import { fullMonths, sumsIn, withRecords } from '../figures';
import { type Brief, bullet, linesOf, nameMonths, nameSubject, SHORT_LIST, topOf } from './brief';

export const flowOf = ({ query }: Brief): Flow =>
  query.measure === 'income' ? 'income' : 'expense';

/** The figure that the query measures, over these months. */
export function amountIn(brief: Brief, months: readonly Period[]) {
  const sums = sumsIn(brief.figures, months, brief.query);
  return brief.query.measure === 'remaining' ? remainingOf(sums) : sums[flowOf(brief)].realised;
}

export const subjectOf = (brief: Brief) =>
  nameSubject(
    brief,
    brief.query.measure === 'remaining' ? brief.say.remainingNoun : brief.say[flowOf(brief)].noun
  );

const heading = (brief: Brief, months: readonly Period[], view?: string) =>
  `${nameMonths(brief.say, months)}, ${subjectOf(brief)}${view ? ` (${view})` : ''}`;

const monthLine = (brief: Brief, month: Period) =>
  `${brief.say.month(month)}: ${writeLira(amountIn(brief, [month]))}`;

/** A sum over months that reach back before the records is smaller than its heading suggests. */
export function lateStart({ figures, say }: Brief, months: readonly Period[]) {
  const [first] = withRecords(figures, months);
  return first !== undefined && first !== months[0] && say.firstRecords(say.month(first));
}

function categoryLines(brief: Brief) {
  const { figures, query, say } = brief;
  const sums = [...sumsIn(figures, query.months, query).byCategory(flowOf(brief))];
  const whole = amountIn(brief, query.months);
  const hasShares = sums.every(([, minor]) => minor >= 0);
  const lines = sums.map(
    ([code, minor]) =>
      `${categoryTag(code)}: ${writeLira(minor)}${hasShares ? ` (${say.percent(minor, whole)})` : ''}`
  );
  if (query.only.length === 1) return [];
  return topOf(
    brief,
    query.view === 'smallest' ? lines.reverse() : lines,
    query.view ? undefined : Math.max(SHORT_LIST, query.only.length)
  );
}

export function totalAnswer(brief: Brief) {
  const { figures, query, say } = brief;
  const { months, view } = query;
  const sums = sumsIn(figures, months, query);
  const flow = flowOf(brief);
  const { realised, planned } = sums[flow];
  return linesOf(
    heading(brief, months, view === 'smallest' ? say.views.smallest : undefined),
    sums.byCategory(flow).size > 0 ? say[flow].total(writeLira(realised)) : say[flow].none,
    ...(view === 'share' ? shareLines(brief) : []),
    ...categoryLines(brief),
    [...sums.byCategory(flow).values()].some(minor => minor <= 0) && say.netOfRefunds,
    planned !== 0 && say[flow].planned(writeLira(planned)),
    lateStart(brief, months)
  );
}

function shareLines(brief: Brief) {
  const { figures, query, say } = brief;
  const all = sumsIn(figures, query.months);
  const isPart = query.only.length + query.except.length > 0;
  const shareOf = (flow: Flow) =>
    all[flow].realised > 0 &&
    say[flow].share(say.percent(amountIn(brief, query.months), all[flow].realised));
  return [
    query.measure === 'expense' && isPart && shareOf('expense'),
    (query.measure !== 'income' || isPart) && shareOf('income'),
  ];
}

export function remainingAnswer(brief: Brief) {
  const { figures, query, say } = brief;
  const { income, expense } = sumsIn(figures, query.months);
  return linesOf(
    heading(brief, query.months),
    say.remaining(writeLira(amountIn(brief, query.months))),
    ...(query.view === 'share' ? shareLines(brief) : []),
    bullet(say.income.total(writeLira(income.realised))),
    bullet(say.expense.total(writeLira(expense.realised))),
    income.planned !== 0 && say.income.planned(writeLira(income.planned)),
    expense.planned !== 0 && say.expense.planned(writeLira(expense.planned)),
    lateStart(brief, query.months)
  );
}

export function unpaidAnswer(brief: Brief) {
  const { figures, query, say } = brief;
  const flow = flowOf(brief);
  const sums = sumsIn(figures, query.months, query);
  const { realised, planned } = sums[flow];
  const isNow = query.months.join() === periodOf(figures.today);
  const carried = isNow ? sumsIn(figures, fullMonths(figures), query)[flow].planned : 0;
  const lines = [...sums.byCategory(flow, 'planned')].map(
    ([code, minor]) => `${categoryTag(code)}: ${writeLira(minor)}`
  );
  return linesOf(
    heading(brief, query.months, say[flow].unpaidView),
    lines.length > 0 ? say[flow].planned(writeLira(planned)) : say[flow].nonePlanned,
    ...(query.only.length === 1 ? [] : topOf(brief, lines)),
    carried !== 0 && say.carried(writeLira(carried)),
    realised !== 0 && say[flow].withRealised(writeLira(realised + planned))
  );
}

export function byMonthAnswer(brief: Brief) {
  const { figures, query, say } = brief;
  const months = withRecords(figures, query.months);
  const amounts = months.map(month => amountIn(brief, [month]));
  const [most, least] = [Math.max(...amounts), Math.min(...amounts)];
  const monthsAt = (minor: number) =>
    nameMonths(
      say,
      months.filter((_, index) => amounts[index] === minor)
    );
  return linesOf(
    heading(brief, months, say.views.byMonth),
    ...months.map(month => bullet(monthLine(brief, month))),
    most > least && say.extremes(monthsAt(most), monthsAt(least)),
    months.includes(periodOf(figures.today)) && say.monthNotOver
  );
}

/** By the month or by the day, over the months that have records. */
export function averageAnswer(brief: Brief) {
  const { figures, query, say } = brief;
  const now = periodOf(figures.today);
  const months = withRecords(figures, query.months);
  const total = amountIn(brief, months);
  const days = sumOf(months, month =>
    dayOfMonthOf(month === now ? figures.today : lastDayOf(month))
  );
  const isDaily = query.view === 'daily';
  return linesOf(
    heading(brief, months, isDaily ? say.views.daily : say.views.average),
    say.average(writeLira(Math.round(total / (isDaily ? days : months.length))), writeLira(total)),
    !isDaily &&
      (months.includes(now) ? say.monthNotOver : say.soFar(writeLira(amountIn(brief, [now]))))
  );
}
