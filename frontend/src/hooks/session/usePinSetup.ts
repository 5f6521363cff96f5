import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../context/services';
import { useEnrolledBiometrics, useLockSettings } from './useLock';

/** A new PIN, entered twice. */
export function usePinSetup(onDone?: () => void) {
  const { t } = useTranslation();
  const { lock } = useAppServices();
  const settings = useLockSettings();
  const enrolled = useEnrolledBiometrics();
  const [biometric, setBiometric] = useState(settings.biometric || !settings.on);
  const [first, setFirst] = useState<string>();
  const [error, setError] = useState<string>();

  async function enter(pin: string) {
    if (pin === first) {
      await lock.setPin(pin, biometric && enrolled !== null);
      onDone?.();
    } else {
      setError(first && t('lock.mismatch'));
      setFirst(first ? undefined : pin);
    }
  }

  return {
    prompt: t(first ? 'lock.repeatPin' : 'lock.choosePin'),
    error,
    enter,
    enrolled,
    biometric,
    setBiometric,
  };
}
