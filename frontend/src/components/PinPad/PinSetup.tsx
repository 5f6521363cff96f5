import { useTranslation } from 'react-i18next';
import { usePinSetup } from '../../hooks/session/usePinSetup';
import { RowsCard } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { Detail } from '../ui/Text';
import { PinPad } from './PinPad';

export const BIOMETRIC_ICONS = { face: 'scan', fingerprint: 'finger-print' } as const;

export function PinSetup({ onDone }: { onDone?: () => void }) {
  const { t } = useTranslation();
  const { prompt, error, enter, enrolled, biometric, setBiometric } = usePinSetup(onDone);
  return (
    <>
      <PinPad prompt={prompt} error={error} onEntered={enter} />
      {enrolled ? (
        <RowsCard>
          <SwitchRow
            icon={BIOMETRIC_ICONS[enrolled]}
            title={t(`lock.biometrics.${enrolled}`)}
            on={biometric}
            onChange={setBiometric}
          />
        </RowsCard>
      ) : (
        <Detail align="center">{t('lock.noBiometrics')}</Detail>
      )}
    </>
  );
}
