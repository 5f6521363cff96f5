import { LIRA, parseAmount, periodOf } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/joinDetails';
import { BILL_TABLES } from '../../services/bills/billQueries';
import type { Expected } from '../../services/bills/expected';
import { entryAsPayment, mayBeEntry } from '../../services/bills/offer';
import { ask } from '../../stores/question';
import { useCategories } from '../categories/useCategories';
import { amountText } from '../form/typedFields';
import type { TransactionForm } from '../ledger/useTransactionForm';
import { useAction } from '../useAction';
import { useDates } from '../useDates';
import { useLive } from '../useLive';
import { useMoney } from '../useMoney';
import { usePay } from './usePayRow';

const MOST_OFFERED = 8;

/** Offers to pay what the month expects in a new entry's category, so that a salary counts once. */
export function useAwaitedOffer(form: TransactionForm) {
  const { t } = useTranslation();
  const money = useMoney();
  const dates = useDates();
  const { categoryOf } = useCategories();
  const { run } = useAction();
  const pay = usePay();
  const [type, categoryId, date, status, instalments, typed] = useWatch({
    control: form.control,
    name: ['type', 'categoryId', 'date', 'status', 'instalments', 'amountMinor'],
  });
  const period = periodOf(date);
  const { data = [] } = useLive(
    ['awaited', categoryId, period],
    BILL_TABLES,
    async ({ outlook }) => (categoryId ? outlook.awaited(period, categoryId) : [])
  );
  const entry = { type, status, instalments, amountMinor: parseAmount(typed).value };
  const offered = data.filter(item => mayBeEntry(item, entry)).slice(0, MOST_OFFERED);
  if (!categoryId || offered.length === 0) return null;

  const only = offered.length === 1 ? offered[0] : undefined;
  const nameOf = ({ title, amountMinor, scope, row, ...item }: Expected) =>
    joinDetails(
      title || categoryOf(categoryId).name,
      row?.instalment &&
        t('instalments.position', { number: row.instalment.number, total: row.instalment.count }),
      item.date < period && dates.month(periodOf(item.date)),
      amountMinor !== null && money.lira(amountMinor),
      scope === 'household' && t('scope.household')
    );

  async function accept() {
    const answers = offered.map(value => ({ value, label: nameOf(value) }));
    const chosen = only ?? (await ask({ title: t('bills.whichAwaited'), answers }));
    if (!chosen) return;
    if (typed === '') {
      form.setValue('currency', LIRA);
      form.setValue('amountMinor', amountText(chosen.amountMinor));
    }
    await form.handleSubmit(async values => {
      if (await pay(chosen, entryAsPayment(values, chosen))) form.close();
    })();
  }

  return {
    text: only ? t('bills.awaitedOne', { name: nameOf(only) }) : t('bills.awaitedSeveral'),
    action: { label: t(`ledger.tick.${type}`), onPress: () => run(accept) },
  };
}
