import { compareTurkish, type Period } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/ui/Icon';
import { joinDetails } from '../../i18n/joinDetails';
import type { SharingPreview } from '../../services/household/sharedBooksService';
import { useCategories } from '../categories/useCategories';
import { useMoney } from '../useMoney';

export interface SharingSwitch {
  id: string;
  on: boolean;
  icon: IconName;
  title: string;
  detail: string;
}

/** Names each thing that can be left out of sharing, under its heading. */
export function useSharingSwitches(preview: SharingPreview | undefined, from: Period) {
  const { t } = useTranslation();
  const { lira } = useMoney();
  const { categoryOf } = useCategories();
  if (!preview) return [];

  const bills = preview.bills.map(({ id, on, bill }): SharingSwitch => ({
    id,
    on,
    icon: bill.template ? 'repeat' : 'notifications',
    title: bill.title,
    detail: joinDetails(
      bill.template && t('shareBooks.template'),
      bill.reminder && t('shareBooks.reminder'),
      bill.reminder?.title !== bill.title && bill.reminder?.title,
      bill.amountMinor !== null && lira(bill.amountMinor)
    ),
  }));

  const plans = preview.plans.map(({ id, on, plan }): SharingSwitch => {
    const { icon, name } = categoryOf(plan.current.categoryId);
    return {
      id,
      on,
      icon,
      title: plan.current.note || name,
      detail: joinDetails(
        t('shareBooks.parts', { count: plan.count }),
        lira(plan.totalMinor),
        plan.parts[0].date < from && t('shareBooks.withEarlierParts')
      ),
    };
  });

  const properties = preview.properties.map(({ id, on, name, count }): SharingSwitch => ({
    id,
    on,
    icon: 'home',
    title: name,
    detail: t('ledger.count', { count }),
  }));

  const { limits, ...budgets } = preview.budgets;
  const allBudgets: SharingSwitch = {
    ...budgets,
    icon: 'speedometer',
    title: t('more.Budgets'),
    detail: [...new Set(limits.map(({ categoryId }) => categoryOf(categoryId).name))].join(', '),
  };

  const byTitle = (a: SharingSwitch, b: SharingSwitch) => compareTurkish(a.title, b.title);
  return [
    { title: t('shareBooks.bills'), switches: bills.sort(byTitle) },
    { title: t('shareBooks.plans'), switches: plans.sort(byTitle) },
    { title: t('shareBooks.properties'), switches: properties.sort(byTitle) },
    { title: t('shareBooks.limits'), switches: limits.length > 0 ? [allBudgets] : [] },
  ].filter(({ switches }) => switches.length > 0);
}
