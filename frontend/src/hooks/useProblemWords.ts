import { useTranslation } from 'react-i18next';
import { Problem } from '../services/problem';

/** Puts a failure in the user's words. `otherwise` is for one with no known cause. */
export function useProblemWords() {
  const { t } = useTranslation();
  return (error: unknown, otherwise: string = t('common.failed')): string =>
    error instanceof Problem ? t(`problems.${error.code}`) : otherwise;
}
