import { MAX_LEAD_DAYS } from '@evcek/core';
import { useTranslation } from 'react-i18next';

/** The label and options of a field for how many days ahead a notification comes. */
export function useLeadOptions() {
  const { t } = useTranslation();
  return {
    label: t('reminders.lead'),
    options: Array.from({ length: MAX_LEAD_DAYS + 1 }, (_, count) => ({
      value: count,
      label: count === 0 ? t('reminders.sameDay') : t('reminders.daysBefore', { count }),
    })),
  };
}
