import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';

export function BillScreen() {
  const { t } = useTranslation();
  return <Screen title={t('reminders.title')} />;
}
