import { addDays, periodOf } from '@evcek/core';
import { useState } from 'react';
import { useToday } from '../useDates';
import { type useMonthFilter, useTotals } from './useLedger';

/** This many rows above today still leave it in view. */
const MOST_UNFOLDED = 2;

/** Folds the current month's later rows into one line, where they would push today off the screen. */
export function useUpcoming({ scope, to }: ReturnType<typeof useMonthFilter>, rowsInMonth = 0) {
  const today = useToday();
  const [open, setOpen] = useState(false);
  const later = useTotals({ scope, from: addDays(today, 1), to: periodOf(today) }).data?.count ?? 0;
  const foldable = to === periodOf(today) && later > MOST_UNFOLDED && later < rowsInMonth;
  return {
    today,
    count: foldable ? later : 0,
    folded: foldable && !open,
    toggle: () => setOpen(!open),
  };
}
