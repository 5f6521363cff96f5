import { firstDayOf, type Period, periodOf } from '@evcek/core';
import { useEffect } from 'react';
import { useAppServices } from '../context/services';
import { useView } from '../stores/view';
import { useToday } from './useDates';
import { useStack } from './useNavigate';

/** The month that all monthly screens show together. Spread it into a `MonthPicker`. */
export function usePeriod() {
  const current = periodOf(useToday());
  return {
    period: useView(view => view.period) ?? current,
    onChange: (period: Period) => useView.setState({ period: period === current ? null : period }),
  };
}

/** The date that a new entry in this month starts with. */
export function useDayIn(period: Period) {
  const today = useToday();
  return period === periodOf(today) ? today : firstDayOf(period);
}

/**
 * Goes back to today's month on a new day, and on any return to the app at this screen. Elsewhere
 * a picked month survives a trip to the share sheet or the bank's app.
 */
export function useMonthFollowsToday() {
  const { presence } = useAppServices();
  const stack = useStack();
  useEffect(
    () =>
      presence.subscribe((now, before) => {
        const returned = now.inFront && !before.inFront && stack.isFocused();
        if (returned || now.today !== before.today) useView.setState({ period: null });
      }),
    [presence, stack]
  );
}
