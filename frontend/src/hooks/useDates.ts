import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppServices } from '../context/services';
import { dateWords } from '../i18n/dateWords';

export const useToday = () => useStore(useAppServices().presence, presence => presence.today);

/** Today, and dates in the words of the app's language. */
export function useDates() {
  const { t } = useTranslation();
  const today = useToday();
  return useMemo(() => ({ today, ...dateWords(t, today) }), [t, today]);
}
