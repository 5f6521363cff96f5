import type { Bill } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/joinDetails';
import { useCategories } from '../categories/useCategories';
import { usePropertyName } from '../property/useProperties';
import { useDates } from '../useDates';

/** How a bill is shown, on its cards, its page and its rows. */
export function useBillWords() {
  const { t } = useTranslation();
  const dates = useDates();
  const { categoryOf } = useCategories();
  const propertyName = usePropertyName();
  const belongsTo = ({ scope, propertyId }: Bill) =>
    joinDetails(propertyName(propertyId), scope === 'household' && t('scope.household'));

  return {
    belongsTo,
    title: ({ reminder, title }: Bill) => reminder?.title ?? title,
    icon: ({ categoryId }: Bill) => (categoryId ? categoryOf(categoryId).icon : 'notifications'),
    terms: (bill: Bill) =>
      joinDetails(
        bill.repeat === 'monthly' && bill.template
          ? t('templates.day', { day: bill.dayOfMonth })
          : bill.repeat !== 'none' && t(`reminders.repeats.${bill.repeat}`),
        bill.lastPeriod && `${t('bills.lastMonth')}: ${dates.shortMonth(bill.lastPeriod)}`,
        bill.autoPayFrom && t('bills.autoPay'),
        belongsTo(bill)
      ),
  };
}
