import { useTranslation } from 'react-i18next';
import { PinPad } from '../../components/PinPad/PinPad';
import { BIOMETRIC_ICONS } from '../../components/PinPad/PinSetup';
import { BarePage } from '../../components/Screen/BarePage';
import { Button } from '../../components/ui/Button';
import { useUnlock } from '../../hooks/session/useUnlock';

export function LockScreen() {
  const { t } = useTranslation();
  const { biometrics, error, tryPin, tryBiometrics, forgetPin } = useUnlock();
  const extra = biometrics
    ? {
        label: t(`lock.biometrics.${biometrics}`),
        icon: BIOMETRIC_ICONS[biometrics],
        onPress: tryBiometrics,
      }
    : undefined;
  return (
    <BarePage title={t('common.appName')}>
      <PinPad prompt={t('lock.enterPin')} error={error} onEntered={tryPin} extra={extra} />
      <Button kind="plain" label={t('lock.forgotPin')} onPress={forgetPin} />
    </BarePage>
  );
}
