import { useTranslation } from 'react-i18next';

/** Gider or Gelir, as the props of a choice. */
export function useFlowOptions() {
  const { t } = useTranslation();
  return {
    label: t('ledger.type'),
    options: (['expense', 'income'] as const).map(value => ({ value, label: t(`flow.${value}`) })),
  };
}
