import {
  type Bill,
  type Occurrence,
  occurrencesOf,
  type Period,
  periodOf,
  unpaidOf,
  yearOf,
} from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { joinDetails } from '../../i18n/joinDetails';
import { foldArrears } from '../../services/bills/arrears';
import { BILL_TABLES } from '../../services/bills/billQueries';
import { expectedOccurrence } from '../../services/bills/expected';
import { useAction } from '../useAction';
import { useDates, useToday } from '../useDates';
import { useLive } from '../useLive';

/** By the id of either half. */
export const useBill = (id?: string) =>
  useLive(['bill', id], BILL_TABLES, ({ bills }) => bills.find({ templateId: id, reminderId: id }));

/** What a bill's page lists: what is owed now or next, and every month, the latest first. */
export function useBillMonths(bill: Bill) {
  const today = useToday();
  const owed = unpaidOf(bill, today).filter(
    ({ row, period }, place) => place === 0 || row || period <= periodOf(today)
  );
  return {
    lines: foldArrears(owed.map(expectedOccurrence), today),
    months: occurrencesOf(bill, today).reverse(),
  };
}

/** The buttons that skip a bill's months and take a skip back. */
export function useSkipActions(shown?: Period) {
  const { t } = useTranslation();
  const { bills } = useServices();
  const dates = useDates();
  const { run, offerUndo } = useAction();

  const skipMonths = (bill: Bill, periods: Period[], months: string) => () =>
    run(async () => {
      const undo = await bills.skip(bill, periods);
      offerUndo(`${t('bills.skipped')}: ${joinDetails(bill.title, months)}`, undo);
    });

  function skipLabel(period: Period) {
    if (period === (shown ?? periodOf(dates.today))) return t('bills.skip');
    const name = yearOf(period) === yearOf(dates.today) ? dates.monthName : dates.month;
    return t('bills.skipMonth', { month: name(period) });
  }

  return {
    skip: ({ bill, period, state }: Occurrence) => ({
      label: state === 'partPaid' ? t('bills.skipRest') : skipLabel(period),
      onPress: skipMonths(bill, [period], dates.month(period)),
    }),

    skipAll: (bill: Bill, periods: Period[]) => ({
      label: t('bills.skipAll'),
      onPress: skipMonths(bill, periods, t('bills.months', { count: periods.length })),
    }),

    unskip: ({ bill, period }: Occurrence) => ({
      label: t('bills.unskip'),
      onPress: () =>
        run(async () => {
          const name = joinDetails(bill.title, dates.month(period));
          offerUndo(t('bills.dueAgain', { name }), await bills.unskip(bill, period));
        }),
    }),
  };
}
