import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { joinDetails } from '../../i18n/joinDetails';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import type { Reach } from '../../services/ledger/transactionService';
import { ask } from '../../stores/question';
import { showToast } from '../../stores/toast';
import { useAction } from '../useAction';
import { usePayRow } from '../bills/usePayRow';
import { useMoney } from '../useMoney';
import { useNavigate } from '../useNavigate';
import { useRowTitle } from './useRowTitle';

/** Asks how far a change goes, where the row has instalments after it. */
export function useAskReach() {
  const { t } = useTranslation();
  return async ({ instalment }: LedgerRow, change: 'edit' | 'delete'): Promise<Reach | null> => {
    if (!instalment || instalment.number === instalment.count) return 'one';
    const danger = change === 'delete';
    return ask({
      title: t(`instalments.reach.${change}`),
      text: danger ? t('instalments.paidStay') : undefined,
      answers: [
        { value: 'one', label: t('instalments.onlyThis'), danger },
        { value: 'later', label: t('instalments.thisAndLater'), danger },
      ],
    });
  };
}

export function useRowActions() {
  const { t } = useTranslation();
  const { transactions } = useServices();
  const { run, offerUndo } = useAction();
  const askReach = useAskReach();
  const navigate = useNavigate();
  const money = useMoney();
  const titleOf = useRowTitle();

  return {
    tick: usePayRow(),

    /** The row that a bank's total makes is changed through its statement. */
    open: ({ id, cardId, statementPeriod: period }: LedgerRow) =>
      cardId && period
        ? navigate('Statement', { cardId, period })
        : navigate('TransactionForm', { id }),

    remove: (row: LedgerRow, onRemoved?: () => void) =>
      run(async () => {
        const reach = await askReach(row, 'delete');
        if (!reach) return;
        const undo = await transactions.remove(row, reach);
        const text =
          reach === 'one'
            ? t('ledger.deleted', { what: joinDetails(titleOf(row), money.lira(row.amountMinor)) })
            : t('instalments.deleted', { title: titleOf(row) });
        if (undo) offerUndo(text, undo);
        else showToast({ text: t('ledger.paidSince') });
        onRemoved?.();
      }),
  };
}
