import { useTranslation } from 'react-i18next';
import { usePinCheck } from '../../hooks/session/usePinCheck';
import { PinPad } from './PinPad';
import { BIOMETRIC_ICONS } from './PinSetup';

export function PinCheck({ prompt, onPassed }: { prompt: string; onPassed?: () => void }) {
  const { t } = useTranslation();
  const { biometrics, error, tryPin, tryBiometrics } = usePinCheck(onPassed);
  const extra = biometrics
    ? {
        label: t(`lock.biometrics.${biometrics}`),
        icon: BIOMETRIC_ICONS[biometrics],
        onPress: tryBiometrics,
      }
    : undefined;
  return <PinPad prompt={prompt} error={error} onEntered={tryPin} extra={extra} />;
}
