import { useTranslation } from 'react-i18next';
import { PremiumBanner } from '../../components/PremiumBanner/PremiumBanner';
import { Screen } from '../../components/Screen/Screen';

export function PortfolioScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Portfolio')}>
      <PremiumBanner />
    </Screen>
  );
}
