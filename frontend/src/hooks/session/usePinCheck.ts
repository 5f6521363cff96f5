import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../context/services';
import { useEnrolledBiometrics, useLockSettings } from './useLock';

/** Asks for biometrics or the current PIN. A wrong PIN counts the same wherever it is asked. */
export function usePinCheck(onPassed?: () => void) {
  const { t } = useTranslation();
  const { lock } = useAppServices();
  const enrolled = useEnrolledBiometrics();
  const biometrics = useLockSettings().biometric ? enrolled : null;
  const [error, setError] = useState<string>();

  function tryBiometrics() {
    void lock
      .tryBiometrics({ title: t('lock.prompt'), cancel: t('lock.usePin') })
      .catch(() => 'failed')
      .then(outcome => {
        setError(outcome === 'failed' ? t('lock.biometricsFailed') : undefined);
        if (outcome === 'passed') onPassed?.();
      });
  }

  const onBiometricsFound = useEffectEvent(tryBiometrics);
  useEffect(() => {
    if (biometrics) onBiometricsFound();
  }, [biometrics]);

  async function tryPin(pin: string) {
    const { right, triesLeft } = await lock.tryPin(pin);
    if (right) onPassed?.();
    else setError(t('lock.wrongPin', { count: triesLeft }));
  }

  return { biometrics, error, tryPin, tryBiometrics };
}
