import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { ErasureNews } from '../../services/household/news';
import { useAccount } from '../session/useAccount';
import { useAction } from '../useAction';
import { useLive } from '../useLive';

export function useHouseholdNews() {
  const { t } = useTranslation();
  const { household } = useServices();
  const { isPremium } = useAccount();
  const { run } = useAction();
  const news = useLive(['householdNews'], ['household'], household.news).data;

  function inWords({ userId, name, transactions, holdings }: ErasureNews) {
    const parts = [
      transactions > 0 && t('news.erasedTransactions', { count: transactions }),
      holdings > 0 && t('news.erasedHoldings', { count: holdings }),
      t('news.whatStays'),
    ];
    return {
      userId,
      title: name ? t('news.memberDeleted', { name }) : t('news.someoneDeleted'),
      detail: parts.filter(Boolean).join(' '),
    };
  }

  return {
    // A purchase is known here before the next pull says so.
    changes: news?.changes.filter(change => change !== 'premiumEnded' || !isPremium) ?? [],
    erasures: news?.erasures.map(inWords) ?? [],
    dismiss: () => run(household.dismissNews),
  };
}
