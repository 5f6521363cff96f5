import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';

export const CardFormScreen = () => <Screen title={useTranslation().t('more.Cards')} />;
