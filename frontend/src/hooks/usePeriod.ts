import { type Period, periodOf } from '@evcek/core';
import { useView } from '../stores/view';
import { useToday } from './useDates';

/** The month that all monthly screens show together. Spread it into a `MonthPicker`. */
export function usePeriod() {
  const current = periodOf(useToday());
  return {
    period: useView(view => view.period) ?? current,
    onChange: (period: Period) => useView.setState({ period: period === current ? null : period }),
  };
}
