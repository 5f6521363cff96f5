import { useTranslation } from 'react-i18next';
import { useServices } from '../context/services';
import { showToast } from '../stores/toast';
import { useAction } from './useAction';
import { useLive } from './useLive';

export const usePlans = () => useLive(['plans'], [], ({ premium }) => premium.plans());

export function usePurchase(onPremium?: () => void) {
  const { t } = useTranslation();
  const { premium } = useServices();
  const { run, busy } = useAction();

  function welcome() {
    showToast({ text: t('premium.active') });
    onPremium?.();
  }

  return {
    busy,
    purchase: (planId: string) =>
      run(async () => {
        if (await premium.purchase(planId)) welcome();
      }),
    restore: () =>
      run(async () => {
        if (await premium.restore()) welcome();
        else showToast({ text: t('premium.nothingToRestore') });
      }),
  };
}
