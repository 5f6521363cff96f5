import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/services';
import type { ShownHolding, ShownProperty } from '../../services/portfolio/portfolioQueries';
import { showToast } from '../../stores/toast';
import { useAction } from '../useAction';
import { useDates } from '../useDates';
import { useLive } from '../useLive';

export type { ShownProperty };
export type ShownPosition = Exclude<ShownHolding, ShownProperty>;

/** Home, Portfolio and Net worth share this one read, so they cannot disagree. */
export const usePortfolio = () =>
  useLive(['portfolio'], ['holding', 'facts'], ({ portfolio }) => portfolio.overview());

/** Forms ask for `own`, since another member's property can only be read. */
export const useProperty = (id = '', whose: 'own' | 'any') =>
  useLive(['property', id, whose], ['holding'], async ({ portfolio }) => {
    const found = await portfolio.find(id);
    const allowed = whose === 'any' || found?.scope === 'personal';
    return allowed && found?.assetClass === 'property' ? found : null;
  });

export const usePosition = (id = '') =>
  useLive(['position', id], ['holding'], async ({ portfolio }) => {
    const found = await portfolio.find(id);
    return found?.scope === 'personal' && found.assetClass !== 'property' ? found : null;
  });

export const useRateStatus = () => useStore(useServices().rates.status);

export function useRateRefresh() {
  const { t } = useTranslation();
  const { rates } = useServices();
  const { run, busy } = useAction();
  const refresh = () =>
    run(async () => {
      if (!(await rates.refresh())) showToast({ text: t('portfolio.refreshedLately') });
    });
  return { refresh, busy };
}

/** "Rates from 09:41", where any rate is in use. */
export function useRatesTime() {
  const { t } = useTranslation();
  const dates = useDates();
  const asOf = usePortfolio().data?.rates.asOf;
  return asOf ? t('portfolio.ratesFrom', { time: dates.moment(asOf) }) : undefined;
}
