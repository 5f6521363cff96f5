import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';

export function ImportScreen() {
  const { t } = useTranslation();
  return <Screen title={t('importing.title')}>{null}</Screen>;
}
