import { useTranslation } from 'react-i18next';
import { hideToast } from '../../stores/toast';
import { useView } from '../../stores/view';
import { IconButton } from '../ui/IconButton';

export function PrivacyButton() {
  const { t } = useTranslation();
  const masked = useView(view => view.masked);
  return (
    <IconButton
      icon={masked ? 'eye-off-outline' : 'eye-outline'}
      label={t(masked ? 'common.showAmounts' : 'common.hideAmounts')}
      onPress={() => {
        // A toast on show was worded before this, and may hold an amount.
        hideToast();
        useView.setState({ masked: !masked });
      }}
    />
  );
}
