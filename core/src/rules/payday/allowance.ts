import { addDays, addMonths, daysBetween, firstDayOf, periodOf } from '../../calendar';
import type { Day, DefaultCategoryId } from '../../model';
import { sumOf } from '../../money';
import { comparePlain } from '../../text';

export const PAYDAY_HORIZON_DAYS = 40;
export const PAY_CATEGORIES: readonly string[] = [
  'salary',
  'pension',
] satisfies DefaultCategoryId[];

export interface ExpectedPay {
  date: Day;
  amountMinor: number;
  /** The same for every month of one salary. */
  series: string;
}

/** The next time that the largest pay comes. A rise next month does not skip this month's. */
export function nextPayOf<Pay extends ExpectedPay>(expected: readonly Pay[], today: Day) {
  const horizon = addDays(today, PAYDAY_HORIZON_DAYS);
  const ahead = expected
    .filter(({ date }) => date > today && date <= horizon)
    .sort((a, b) => comparePlain(a.date, b.date));
  const most = Math.max(...ahead.map(pay => pay.amountMinor));
  const largest = ahead.find(pay => pay.amountMinor === most);
  return ahead.find(pay => pay.series === largest?.series);
}

export const paydayOf = (nextPay: { date: Day } | undefined, today: Day): Day =>
  nextPay?.date ?? firstDayOf(addMonths(periodOf(today), 1));

export interface DatedAmount {
  date: Day;
  amountMinor: number;
}

export interface Allowance {
  /** What is left at the end of each day from today to the eve of payday, with nothing spent. */
  days: DatedAmount[];
  spendableMinor: number;
  dailyMinor: number;
  /** The day that sets the daily sum, if that is not the last. */
  tightestDate: Day | undefined;
  /** The first day below zero, and by how much. */
  shortfall: DatedAmount | undefined;
}

/** `movements` are signed. One dated before today counts from today. */
export function allowanceOf(
  atHandMinor: number,
  movements: readonly DatedAmount[],
  { today, payday }: { today: Day; payday: Day }
): Allowance {
  const days = Array.from({ length: daysBetween(today, payday) }, (_, index) => {
    const date = addDays(today, index);
    const moved = sumOf(movements, one => (one.date <= date ? one.amountMinor : 0));
    return { date, amountMinor: atHandMinor + moved };
  });
  const limits = days.map((day, index) => Math.floor(day.amountMinor / (index + 1)));
  const least = Math.min(...limits);
  const tightest = limits.lastIndexOf(least);
  const short = days.find(day => day.amountMinor < 0);
  return {
    days,
    spendableMinor: days[days.length - 1]?.amountMinor ?? atHandMinor,
    dailyMinor: Math.max(0, least),
    tightestDate: short || tightest === days.length - 1 ? undefined : days[tightest]?.date,
    shortfall: short && { date: short.date, amountMinor: -short.amountMinor },
  };
}
