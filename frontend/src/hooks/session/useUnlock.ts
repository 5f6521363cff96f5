import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppServices } from '../../context/services';
import { useBackButton } from '../useBackButton';
import { useEnrolledBiometrics, useLockSettings } from './useLock';

export function useUnlock() {
  const { t } = useTranslation();
  const { lock, session } = useAppServices();
  const enrolled = useEnrolledBiometrics();
  const biometrics = useLockSettings().biometric ? enrolled : null;
  const [error, setError] = useState<string>();

  const tryBiometrics = useCallback(() => {
    void lock
      .tryBiometrics({ title: t('lock.prompt'), cancel: t('lock.usePin') })
      .catch(() => 'failed')
      .then(outcome => setError(outcome === 'failed' ? t('lock.biometricsFailed') : undefined));
  }, [lock, t]);

  useEffect(() => {
    if (biometrics) tryBiometrics();
  }, [biometrics, tryBiometrics]);

  useEffect(() => Keyboard.dismiss(), []);
  // Android's Back would otherwise close the half-filled form behind the lock.
  useBackButton();

  async function tryPin(pin: string) {
    const { right, triesLeft } = await lock.tryPin(pin);
    if (!right) setError(t('lock.wrongPin', { count: triesLeft }));
  }

  return {
    biometrics,
    error,
    tryPin,
    tryBiometrics,
    forgetPin: () => void session.signOut('forgotPin'),
  };
}
