import type { Period } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { useAction } from '../useAction';
import { useLive } from '../useLive';

export function useBudgets(period: Period) {
  const { t } = useTranslation();
  const { budgets } = useServices();
  const { run, offerUndo } = useAction();
  return {
    live: useLive(['budgets', period], ['budget', 'transaction', 'category'], async () => ({
      budgets: await budgets.list(period),
      carriable: await budgets.carriable(period),
    })),
    carryOver: () =>
      run(async () => offerUndo(t('budgets.carried'), await budgets.carryOver(period))),
  };
}
