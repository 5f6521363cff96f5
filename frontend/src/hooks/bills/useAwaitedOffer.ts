import { periodOf } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { joinDetails } from '../../i18n/joinDetails';
import type { AwaitedEntry } from '../../services/bills/outlookService';
import { ask } from '../../stores/question';
import { amountText } from '../form/typedFields';
import { useAction } from '../useAction';
import { useLive } from '../useLive';
import { useMoney } from '../useMoney';
import { useCategories } from '../categories/useCategories';
import { PAYMENT_TABLES } from './useOutlook';
import { usePaidToast } from './usePayRow';
import type { TransactionForm } from '../ledger/useTransactionForm';

/** Offers to settle what the month expects in a new entry's category, so that a salary counts once. */
export function useAwaitedOffer(form: TransactionForm) {
  const { t } = useTranslation();
  const { transactions } = useServices();
  const money = useMoney();
  const { categoryOf } = useCategories();
  const { run } = useAction();
  const announcePaid = usePaidToast();
  const [type, categoryId, date, status] = useWatch({
    control: form.control,
    name: ['type', 'categoryId', 'date', 'status'],
  });
  const period = periodOf(date);
  const { data = [] } = useLive(
    ['awaited', categoryId, period],
    PAYMENT_TABLES,
    async ({ outlook }) => (categoryId ? outlook.awaited(period, categoryId) : [])
  );
  if (!categoryId || status === 'planned' || data.length === 0) return null;

  const only = data.length === 1 ? data[0] : undefined;
  const nameOf = ({ note, amountMinor, scope }: AwaitedEntry) =>
    joinDetails(
      note || categoryOf(categoryId).name,
      amountMinor !== null && money.lira(amountMinor),
      scope === 'household' && t('scope.household')
    );

  async function settle() {
    const answers = data.map(value => ({ value, label: nameOf(value) }));
    const chosen = only ?? (await ask({ title: t('ledger.whichAwaited'), answers }));
    if (!chosen) return;
    if (form.getValues('amountMinor') === '')
      form.setValue('amountMinor', amountText(chosen.amountMinor));
    await form.handleSubmit(async entry => {
      announcePaid({ ...entry, id: chosen.id }, await transactions.enterAs(chosen, entry));
      form.close();
    })();
  }

  return {
    text: only ? t('ledger.awaitedOne', { name: nameOf(only) }) : t('ledger.awaitedSeveral'),
    action: { label: t(`ledger.tick.${type}`), onPress: () => run(settle) },
  };
}
