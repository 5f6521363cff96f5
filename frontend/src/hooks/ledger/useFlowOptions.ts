import type { TransactionType } from '@evcek/core';
import { useTranslation } from 'react-i18next';

function useOptions<Type extends TransactionType>(types: Type[]) {
  const { t } = useTranslation();
  const labelOf = (type: TransactionType) => t(`flow.${type}`);
  return {
    label: t('ledger.type'),
    options: types.map(value => ({ value, label: labelOf(value) })),
  };
}

/** Gider or Gelir, as the props of a choice. */
export const useFlowOptions = () => useOptions(['expense', 'income']);

/** The same with İade. */
export const useTypeOptions = () => useOptions(['expense', 'income', 'refund']);
