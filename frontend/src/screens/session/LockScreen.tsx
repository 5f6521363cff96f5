import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PinCheck } from '../../components/PinPad/PinCheck';
import { BarePage } from '../../components/Screen/BarePage';
import { Sheet } from '../../components/Sheet/Sheet';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { PartOfLock, useForgottenPin } from '../../hooks/session/useLock';
import { useBackButton } from '../../hooks/useBackButton';
import { useSheet } from '../../hooks/useSheet';

/** Asked with a network too, since that does not mean that the server or the mailbox can be reached. */
function ForgottenPinSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { connected, signOut } = useForgottenPin();
  return (
    <Sheet title={t('lock.forgotTitle')} onClose={onClose}>
      <Text>{t('lock.forgotText')}</Text>
      {!connected && <Notice tone="warning" icon="cloud-offline" text={t('lock.forgotOffline')} />}
      <Button kind="danger" label={t('session.signOut')} onPress={signOut} />
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

export function LockScreen() {
  const { t } = useTranslation();
  const forgotten = useSheet();
  useEffect(() => Keyboard.dismiss(), []);
  // Android's Back would otherwise close the half-filled form behind the lock.
  useBackButton();
  return (
    <PartOfLock value>
      <BarePage title={t('common.appName')}>
        <PinCheck prompt={t('lock.enterPin')} />
        <Button kind="plain" label={t('lock.forgotPin')} onPress={forgotten.open} />
      </BarePage>
      {forgotten.isOpen && <ForgottenPinSheet onClose={forgotten.close} />}
    </PartOfLock>
  );
}
