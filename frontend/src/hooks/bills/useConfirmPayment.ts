import { amountIn, occurrenceIn, sumOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { ask } from '../../stores/question';
import { useMoney } from '../useMoney';

/** Whether the rest is still owed after a payment. `null` if the user backs out. */
export function useAskRest() {
  const { t } = useTranslation();
  const money = useMoney();
  return async (dueMinor: number, paidMinor: number) =>
    paidMinor < dueMinor &&
    ask({
      title: t('bills.lessTitle'),
      text: t('bills.lessText', {
        due: money.lira(dueMinor),
        rest: money.lira(dueMinor - paidMinor),
      }),
      answers: [
        { value: false, label: t('bills.thatIsAll') },
        { value: true, label: t('bills.restLater') },
      ],
    });
}

/** For the edit form: a bill's row saved as paid with less than was due may be a part payment. */
export function useConfirmPayment() {
  const { bills } = useServices();
  const askRest = useAskRest();

  return async <Values extends Pick<LedgerRow, 'status' | 'amountMinor'>>(
    row: LedgerRow,
    values: Values
  ): Promise<(Values & Pick<LedgerRow, 'partOf'>) | null> => {
    const lowered = values.status === 'realised' && values.amountMinor < row.amountMinor;
    const bill = lowered && (await bills.find(row));
    if (!bill || !row.billPeriod) return values;

    const others = occurrenceIn(bill, row.billPeriod).payments.filter(({ id }) => id !== row.id);
    const paidMinor = sumOf(others, payment => payment.amountMinor);
    const usual = row.partOf ?? amountIn(bill, row.billPeriod) ?? 0;
    if (row.status === 'realised' && paidMinor + values.amountMinor >= usual) return values;

    const whole = row.partOf ?? paidMinor + row.amountMinor;
    const restOwed = await askRest(whole - paidMinor, values.amountMinor);
    if (restOwed === null) return null;
    if (restOwed) return { ...values, partOf: whole };
    return { ...values, partOf: paidMinor > 0 ? paidMinor + values.amountMinor : undefined };
  };
}
