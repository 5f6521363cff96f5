import { useTranslation } from 'react-i18next';
import { PinSetup } from '../../components/PinPad/PinSetup';
import { Screen } from '../../components/Screen/Screen';
import { useGoBack } from '../../hooks/useNavigate';
import { showToast } from '../../stores/toast';

export function PinChangeScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen title={t('lock.title')}>
      <PinSetup
        onDone={() => {
          showToast({ text: t('lock.pinSaved') });
          goBack();
        }}
      />
    </Screen>
  );
}
