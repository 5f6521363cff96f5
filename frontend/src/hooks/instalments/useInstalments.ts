import { instalmentAmounts, MAX_INSTALMENTS, MIN_INSTALMENTS } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import type { StoredPlan } from '../../services/instalments/instalmentQueries';
import { amountText, typedAmount, typedCount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useRowTitle } from '../ledger/useRowTitle';
import { useAction } from '../useAction';
import { useLive } from '../useLive';
import { useMoney } from '../useMoney';

export const usePlans = () =>
  useLive(['plans'], ['transaction'], ({ instalments }) => instalments.list());

export const usePlan = (id = '') =>
  useLive(['plan', id], ['transaction'], ({ instalments }) => instalments.find(id));

/** ₺1.111,12 + 8 × ₺1.111,11 */
export function useSplitWords() {
  const { lira } = useMoney();
  return (totalMinor: number, count: number) => {
    const { first, each } = instalmentAmounts(totalMinor, count);
    return first === each
      ? `${count} × ${lira(each)}`
      : `${lira(first)} + ${count - 1} × ${lira(each)}`;
  };
}

export function usePlanActions({ id, unpaid, leftMinor, current }: StoredPlan) {
  const { t } = useTranslation();
  const { instalments } = useServices();
  const { run, runIfSure, offerUndo } = useAction();
  const words = {
    title: useRowTitle()(current),
    count: unpaid.length,
    amount: useMoney().lira(leftMinor),
  };

  const ending = (way: 'payOff' | 'cancel') => () =>
    runIfSure(
      {
        title: t(`plans.${way}.title`),
        text: t(`plans.${way}.text`, words),
        label: t(`plans.${way}.label`),
        danger: way === 'cancel',
      },
      async () => offerUndo(t(`plans.${way}.done`, words), await instalments[way](id))
    );

  return {
    setAutoPay: (on: boolean) => run(() => instalments.setAutoPay(id, on)),
    payOff: ending('payOff'),
    cancel: ending('cancel'),
  };
}

export const planFormSchema = z.object({
  totalMinor: typedAmount,
  count: typedCount(MIN_INSTALMENTS, MAX_INSTALMENTS, 'plans.countRange'),
});

export function usePlanForm(plan: StoredPlan) {
  const { instalments } = useServices();
  const opened = useOpened(plan);
  return useFormScreen({
    schema: planFormSchema,
    initial: { totalMinor: amountText(opened.totalMinor), count: String(opened.count) },
    save: typed => instalments.correct(opened, typed),
  });
}
