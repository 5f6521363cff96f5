import { useTranslation } from 'react-i18next';
import { BIOMETRIC_ICONS } from '../../components/PinPad/PinSetup';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useEnrolledBiometrics, useLockSettings } from '../../hooks/session/useLock';
import { useAction } from '../../hooks/useAction';
import { useNavigate } from '../../hooks/useNavigate';
import { setPreferences, usePreferences } from '../../stores/preferences';
import { useView } from '../../stores/view';

function setPrivacyDefault(on: boolean) {
  setPreferences({ privacyDefault: on });
  useView.setState({ masked: on });
}

export function PrivacySettings() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { privacyDefault } = usePreferences();
  const lock = useLockSettings();
  const enrolled = useEnrolledBiometrics();
  const { run } = useAction();

  return (
    <Section title={t('settings.privacy')}>
      <RowsCard>
        <SwitchRow
          icon="eye-off"
          title={t('common.hideAmounts')}
          detail={t('settings.hideOnOpen')}
          on={privacyDefault}
          onChange={setPrivacyDefault}
        />
        <SwitchRow
          icon="lock-closed"
          title={t('lock.title')}
          on={lock.on}
          onChange={on => (on ? navigate('PinChange') : run(lock.turnOff))}
        />
        {lock.on && enrolled && (
          <SwitchRow
            icon={BIOMETRIC_ICONS[enrolled]}
            title={t(`lock.biometrics.${enrolled}`)}
            on={lock.biometric}
            onChange={on => run(() => lock.setBiometric(on))}
          />
        )}
        {lock.on && (
          <MenuRow
            icon="keypad"
            title={t('lock.changePin')}
            onPress={() => navigate('PinChange')}
          />
        )}
      </RowsCard>
    </Section>
  );
}
