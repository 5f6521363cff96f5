import { useTranslation } from 'react-i18next';
import { PinSetup } from '../../components/PinPad/PinSetup';
import { BarePage } from '../../components/Screen/BarePage';
import { Button } from '../../components/ui/Button';
import { useLockSettings } from '../../hooks/session/useLock';
import { useAction } from '../../hooks/useAction';

export function LockSetupScreen() {
  const { t } = useTranslation();
  const { turnOff } = useLockSettings();
  const { run } = useAction();
  return (
    <BarePage title={t('lock.title')}>
      <PinSetup />
      <Button kind="plain" label={t('common.notNow')} onPress={() => run(turnOff)} />
    </BarePage>
  );
}
