import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import type { Reach } from '../../services/ledger/transactionService';
import { ask } from '../../stores/question';
import { useAction } from '../useAction';
import { usePayRow } from '../bills/usePayRow';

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

export function useRowActions() {
  const { t } = useTranslation();
  const { transactions } = useServices();
  const { run, offerUndo } = useAction();
  const askReach = useAskReach();

  return {
    tick: usePayRow(),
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
