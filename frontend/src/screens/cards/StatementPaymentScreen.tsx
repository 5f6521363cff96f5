import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';

export const StatementPaymentScreen = () => <Screen title={useTranslation().t('more.Cards')} />;
