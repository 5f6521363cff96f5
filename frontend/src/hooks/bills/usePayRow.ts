import { addMonthsToDay, type Occurrence, paymentDate } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { joinDetails } from '../../i18n/joinDetails';
import { type Expected, expectedOccurrence } from '../../services/bills/expected';
import type { Payable, Payment } from '../../services/bills/payments';
import { ask, confirm } from '../../stores/question';
import { useCategories } from '../categories/useCategories';
import { useAction } from '../useAction';
import { useDates } from '../useDates';
import { useMoney } from '../useMoney';
import { useStack } from '../useNavigate';
import { useAskRest } from './useConfirmPayment';

/** Pays, after asking about a payment far ahead or short of what is due. `false` if the user backs out. */
export function usePay() {
  const { t } = useTranslation();
  const { bills } = useServices();
  const { categoryOf } = useCategories();
  const dates = useDates();
  const money = useMoney();
  const stack = useStack();
  const askRest = useAskRest();
  const { offerUndo } = useAction();

  const confirmAhead = ({ occurrence, date, title, type }: Expected) =>
    !occurrence ||
    date <= addMonthsToDay(dates.today, 1) ||
    confirm({
      title: t('bills.aheadTitle'),
      text: joinDetails(title, dates.long(date)),
      label: t(`ledger.tick.${type}`),
    });

  return async (item: Expected, payment: Payment & { amountMinor: number }) => {
    if (!(await confirmAhead(item))) return false;
    const restOwed = await askRest(item.occurrence?.owedMinor ?? 0, payment.amountMinor);
    if (restOwed === null) return false;

    const { id, undo } = await bills.pay(item, { ...payment, restOwed });
    const state = restOwed ? t(`bills.partPaid.${item.type}`) : t(`status.${item.type}.realised`);
    const name = item.title || categoryOf(item.categoryId ?? '').name;
    // A bill is rarely what was planned, so the toast offers another amount.
    offerUndo(joinDetails(`${state}: ${money.lira(payment.amountMinor)}`, name), undo, [
      { label: t('bills.changeAmount'), onPress: () => stack.push('TransactionForm', { id }) },
    ]);
    return true;
  };
}

/** What a tick does, on a planned row or on a bill that has none. */
export function usePayRow() {
  const { t } = useTranslation();
  const { bills, atHand } = useServices();
  const dates = useDates();
  const stack = useStack();
  const pay = usePay();
  const { run } = useAction();

  /** The user is asked where the day decides which month it counts in, or whether Eldeki para moves. */
  async function whenPaid(item: Expected): Promise<Payment | null> {
    const date = paymentDate(item.date, dates.today);
    if (date && !(await atHand.wasOverdueWhenTyped(item))) return { date };
    return ask<Payment>({
      title: t(`bills.whenPaid.${item.type}`),
      text: t(date ? 'bills.whenPaidAtHand' : 'bills.whenPaidText'),
      answers: [
        { value: { date: dates.today }, label: t('calendar.today') },
        {
          value: { date: item.date, realisedAt: item.date },
          label: t('bills.onPlannedDate', { date: dates.long(item.date) }),
        },
      ],
    });
  }

  return (ticked: Payable | Occurrence) =>
    run(async () => {
      const item = await bills.findExpected('bill' in ticked ? expectedOccurrence(ticked) : ticked);
      if (!item) return;
      const { amountMinor, categoryId, occurrence } = item;
      if (amountMinor && categoryId) {
        const when = await whenPaid(item);
        if (when) await pay(item, { ...when, amountMinor });
      } else if (occurrence) {
        stack.navigate('ReminderPayment', { id: occurrence.bill.id, period: occurrence.period });
      }
    });
}
