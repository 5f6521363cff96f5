import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../context/services';
import type { RouteParams } from '../navigation/routes';
import { showToast } from '../stores/toast';
import { useAccount } from './session/useAccount';
import { useAction } from './useAction';
import { useLeaveWhen } from './useLeaveWhen';
import { useLive } from './useLive';
import { useNavigate } from './useNavigate';

type Reason = NonNullable<RouteParams['Paywall']>['reason'];

export const usePlans = () => useLive(['premiumPlans'], [], ({ premium }) => premium.plans());

export function usePurchase() {
  const { t } = useTranslation();
  const { premium } = useServices();
  const { run, busy } = useAction();

  return {
    ...useStore(premium.state),
    busy,
    purchase: (planId: string) => run(() => premium.purchase(planId)),
    restore: () =>
      run(async () => {
        const outcome = await premium.restore();
        showToast({ text: t(`premium.${outcome}`) });
      }),
  };
}

/** Closes the paywall when premium arrives, which can be long after the purchase. */
export function useLeaveOnPremium() {
  const { t } = useTranslation();
  const { isPremium } = useAccount();
  const [wasPremium] = useState(isPremium);
  const arrived = isPremium && !wasPremium;
  useEffect(() => {
    if (arrived) showToast({ text: t('premium.active') });
  }, [arrived, t]);
  useLeaveWhen(arrived);
}

/** Opens the paywall, and goes on with `next` if the user comes back with premium. */
export function usePremiumGate() {
  const { user } = useServices();
  const navigate = useNavigate();
  const waiting = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const next = waiting.current;
      waiting.current = undefined;
      if (user.getState().isPremium) next?.();
    }, [user])
  );

  return (reason: Reason, next: () => void) => {
    waiting.current = next;
    navigate('Paywall', { reason });
  };
}
