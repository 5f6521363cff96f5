import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { Detail } from '../../components/ui/Text';
import { useRateStatus } from '../../hooks/portfolio/usePortfolio';
import type { Overview } from '../../services/portfolio/portfolioService';

/** What must be said wherever the total appears. */
export function PriceNotices({ overview: { unpriced, rates } }: { overview: Overview }) {
  const { t } = useTranslation();
  const { failed } = useRateStatus();
  return (
    <>
      {unpriced > 0 && (
        <Notice tone="warning" text={t('portfolio.unpriced', { count: unpriced })} />
      )}
      {failed && rates.asOf !== null && (
        <Notice icon="cloud-offline" text={t('portfolio.ratesFailed')} />
      )}
      {rates.sample && <Detail align="center">{t('portfolio.samplePrices')}</Detail>}
    </>
  );
}
