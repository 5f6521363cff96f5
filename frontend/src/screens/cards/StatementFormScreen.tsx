import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';

export const StatementFormScreen = () => <Screen title={useTranslation().t('more.Cards')} />;
