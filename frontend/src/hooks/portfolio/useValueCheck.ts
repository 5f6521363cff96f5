import { isSurprising } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../stores/question';
import { useMoney } from '../useMoney';

/** Whether to go on with a property's new value. One that looks like a slip is asked about. */
export function useValueCheck() {
  const { t } = useTranslation();
  const money = useMoney();
  return async (typedMinor: number, earlierMinor: number) =>
    !isSurprising(typedMinor, earlierMinor) ||
    confirm({
      title: t('valuation.surprising'),
      text: t('valuation.surprisingText', {
        earlier: money.lira(earlierMinor),
        typed: money.lira(typedMinor),
      }),
      label: t('valuation.saveAnyway'),
    });
}
