import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinCheck } from '../../components/PinPad/PinCheck';
import { BIOMETRIC_ICONS } from '../../components/PinPad/PinSetup';
import { Sheet } from '../../components/Sheet/Sheet';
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
  /** A change that would let someone else in waits for the current PIN or biometrics. */
  const [guarded, setGuarded] = useState<{ title: string; change: () => Promise<void> }>();

  return (
    <Section title={t('settings.privacy')}>
      <RowsCard>
        <SwitchRow
          icon="eye-off"
          title={t('settings.hideAtStart')}
          detail={t('settings.hideAtStartText')}
          on={privacyDefault}
          onChange={setPrivacyDefault}
        />
        <SwitchRow
          icon="lock-closed"
          title={t('lock.title')}
          on={lock.on}
          onChange={on =>
            on
              ? navigate('PinChange')
              : setGuarded({ title: t('lock.turnOff'), change: lock.turnOff })
          }
        />
        {lock.on && enrolled && (
          <SwitchRow
            icon={BIOMETRIC_ICONS[enrolled]}
            title={t(`lock.biometrics.${enrolled}`)}
            on={lock.biometric}
            onChange={on => {
              const change = () => lock.setBiometric(on);
              if (on) setGuarded({ title: t(`lock.biometrics.${enrolled}`), change });
              else run(change);
            }}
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
      {guarded && (
        <Sheet title={guarded.title} onClose={() => setGuarded(undefined)}>
          <PinCheck
            prompt={t('lock.enterCurrentPin')}
            onPassed={() => {
              setGuarded(undefined);
              run(guarded.change);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}
