import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinCheck } from '../../components/PinPad/PinCheck';
import { PinSetup } from '../../components/PinPad/PinSetup';
import { Screen } from '../../components/Screen/Screen';
import { useLockSettings } from '../../hooks/session/useLock';
import { useGoBack } from '../../hooks/useNavigate';
import { showToast } from '../../stores/toast';

export function PinChangeScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [allowed, setAllowed] = useState(!useLockSettings().on);

  function finish() {
    showToast({ text: t('lock.pinSaved') });
    goBack();
  }

  return (
    <Screen title={t('lock.title')}>
      {allowed ? (
        <PinSetup onDone={finish} />
      ) : (
        <PinCheck prompt={t('lock.enterCurrentPin')} onPassed={() => setAllowed(true)} />
      )}
    </Screen>
  );
}
