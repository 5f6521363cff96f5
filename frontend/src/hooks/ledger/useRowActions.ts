import { settlementDate } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import type { Reach } from '../../services/ledger/transactionService';
import type { Undo } from '../../services/database/database';
import { pausePayments } from '../../stores/paymentPause';
import { ask } from '../../stores/question';
import { useAction } from '../useAction';
import { useDates } from '../useDates';
import { useMoney } from '../useMoney';
import { useStack } from '../useNavigate';

/** Asks how far a change goes, where the row has instalments after it. */
export function useAskReach() {
  const { t } = useTranslation();
  return async ({ instalment }: LedgerRow, change: 'edit' | 'delete'): Promise<Reach | null> => {
    if (!instalment || instalment.number === instalment.count) return 'one';
    const danger = change === 'delete';
    return ask({
      title: t(`instalments.reach.${change}`),
      answers: [
        { value: 'one', label: t('instalments.onlyThis'), danger },
        { value: 'later', label: t('instalments.thisAndLater'), danger },
      ],
    });
  };
}

/** The date that a tick gives. For a payment due in an earlier month, the user is asked. */
export function useSettlementDate() {
  const { t } = useTranslation();
  const dates = useDates();
  return async ({ type, date }: Pick<LedgerRow, 'type' | 'date'>) =>
    settlementDate(date, dates.today) ??
    ask({
      title: t(`ledger.whenSettled.${type}`),
      text: t('ledger.whenSettledText'),
      answers: [
        { value: dates.today, label: t('calendar.today') },
        { value: date, label: t('ledger.onPlannedDate', { date: dates.long(date) }) },
      ],
    });
}

/** The toast after a tick. It offers a change of amount, since a bill is rarely what was planned. */
export function useSettledToast() {
  const { t } = useTranslation();
  const money = useMoney();
  const stack = useStack();
  const { offerUndo } = useAction();
  return (
    { id, type, amountMinor }: Pick<LedgerRow, 'id' | 'type' | 'amountMinor'>,
    undo: Undo
  ) => {
    pausePayments();
    offerUndo(`${t(`status.${type}.realised`)}: ${money.lira(amountMinor)}`, undo, [
      { label: t('ledger.changeAmount'), onPress: () => stack.push('TransactionForm', { id }) },
    ]);
  };
}

export function useRowActions() {
  const { t } = useTranslation();
  const { transactions } = useServices();
  const settlementDateOf = useSettlementDate();
  const { run, offerUndo } = useAction();
  const askReach = useAskReach();
  const announceSettled = useSettledToast();

  return {
    tick: (row: LedgerRow) =>
      run(async () => {
        const date = await settlementDateOf(row);
        if (date) announceSettled(row, await transactions.settle(row.id, { date }));
      }),

    remove: (row: LedgerRow, onRemoved?: () => void) =>
      run(async () => {
        const reach = await askReach(row, 'delete');
        if (!reach) return;
        offerUndo(
          t(reach === 'one' ? 'ledger.deleted' : 'instalments.deleted'),
          await transactions.remove(row, reach)
        );
        onRemoved?.();
      }),
  };
}
