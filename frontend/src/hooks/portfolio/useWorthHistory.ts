import { addMonthsToDay, FIRST_DAY } from '@evcek/core';
import { useToday } from '../useDates';
import { useLive } from '../useLive';

export const RANGES = [
  { name: 'month', months: 1 },
  { name: 'halfYear', months: 6 },
  { name: 'year', months: 12 },
  { name: 'fiveYears', months: 60 },
  { name: 'all', months: null },
] as const;

export const useFirstChartDay = () =>
  useLive(['firstChartDay'], ['snapshot'], ({ portfolio }) => portfolio.firstDay()).data;

/** The chart's points for the last `months`, or for all time. */
export function useWorthHistory(months: number | null, withProperty: boolean) {
  const today = useToday();
  const from = months === null ? FIRST_DAY : addMonthsToDay(today, -months);
  const range = { from, today, withProperty };
  return useLive(['worthHistory', range], ['holding', 'snapshot', 'facts'], ({ portfolio }) =>
    portfolio.history(range)
  );
}
