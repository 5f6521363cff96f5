import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';

export const AtHandScreen = () => <Screen title={useTranslation().t('more.AtHand')} />;
