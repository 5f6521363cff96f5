import type { Scope } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { BudgetClash } from '../../services/household/householdQueries';
import { ask } from '../../stores/question';
import { useCategories } from '../categories/useCategories';
import { useAction } from '../useAction';
import { useDates } from '../useDates';
import { useMoney } from '../useMoney';

const CLASHES_NAMED = 5;

export function useCloseHousehold() {
  const { t } = useTranslation();
  const { household } = useServices();
  const { categoryOf } = useCategories();
  const { run } = useAction();
  const dates = useDates();
  const money = useMoney();

  const nameClash = ({ own, sharedMinor }: BudgetClash) =>
    t('household.budgetClash', {
      category: categoryOf(own.categoryId).name,
      month: dates.month(own.period),
      shared: money.lira(sharedMinor),
      personal: money.lira(own.limitMinor),
    });

  function askToClose(clashes: BudgetClash[]): Promise<Scope | null> {
    const title = t('household.closeTitle');
    const text = t('household.closeText');
    if (clashes.length === 0) {
      const label = t('household.close');
      return ask({ title, text, answers: [{ label, danger: true, value: 'personal' }] });
    }
    const others = clashes.length - CLASHES_NAMED;
    const lines: string[] = clashes.slice(0, CLASHES_NAMED).map(nameClash);
    if (others > 0) lines.push(t('household.moreClashes', { count: others }));
    return ask({
      title,
      text: [`${text} ${t('household.whichBudgets')}`, ...lines].join('\n\n'),
      answers: (['household', 'personal'] as const).map(value => ({
        label: t(`household.closeKeeping.${value}`),
        danger: true,
        value,
      })),
    });
  }

  return () =>
    run(async () => {
      const keep = await askToClose(await household.budgetClashes());
      if (keep) await household.close(keep);
    });
}
