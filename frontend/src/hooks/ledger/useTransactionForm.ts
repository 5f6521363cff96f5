import {
  type Day,
  flowOf,
  LIRA,
  periodOf,
  statusOn,
  type TransactionType,
  writeTypedDecimal,
} from '@evcek/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { usePreferences } from '../../stores/preferences';
import { showToast } from '../../stores/toast';
import { useConfirmPayment } from '../bills/useConfirmPayment';
import { amountText } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useDates } from '../useDates';
import { usePeriod } from '../usePeriod';
import { useScope } from '../useScope';
import { entrySchema } from './entrySchema';
import { useAskReach } from './useRowActions';

export interface FormSubject {
  /** The row being edited. */
  row?: LedgerRow;
  /** The row that a new one is a copy or a refund of. */
  original?: LedgerRow;
  type?: TransactionType;
  date?: Day;
  /** What a new row starts with. */
  categoryId?: string;
  propertyId?: string;
}

export function useTransactionForm({ row, original, ...subject }: FormSubject) {
  const { t } = useTranslation();
  const { transactions, instalments: plans } = useServices();
  const dates = useDates();
  const shown = usePeriod();
  const { formScope } = useScope();
  const confirmPayment = useConfirmPayment();
  const askReach = useAskReach();
  const statusChosen = useRef(row !== undefined);
  const source = row ?? original;
  const firstDate = row?.date ?? subject.date ?? dates.today;

  /** A row saved outside the month on show would seem lost without a word. */
  function pointTo(date: Day) {
    const period = periodOf(date);
    if (period === shown.period || date === row?.date) return;
    showToast({
      text: t('ledger.savedIn', { month: dates.month(period) }),
      actions: [{ label: t('common.show'), onPress: () => shown.onChange(period) }],
    });
  }

  const form = useFormScreen({
    schema: entrySchema,
    initial: {
      type: subject.type ?? source?.type ?? 'expense',
      amountMinor: amountText((source?.foreign ?? source)?.amountMinor),
      currency: source?.foreign?.currency ?? LIRA,
      rate: writeTypedDecimal(source?.foreign?.rate),
      categoryId: row?.categoryId ?? subject.categoryId ?? null,
      cardId: source ? (source.cardId ?? null) : usePreferences.getState().formCardId,
      propertyId: source?.propertyId ?? subject.propertyId ?? null,
      note: source?.note ?? '',
      scope: source?.scope ?? formScope,
      date: firstDate,
      status: row?.status ?? statusOn(firstDate, dates.today),
      instalments: 1,
      firstNumber: 1,
      perPart: false,
      autoPay: true,
    },
    async save({ instalments, firstNumber, autoPay, ...entry }) {
      if (row) {
        const reach = await askReach(row, 'edit');
        const values = reach && (await confirmPayment(row, entry));
        if (!values) return false;
        await transactions.update(row, values, reach);
      } else if (instalments > 1) {
        await plans.add(entry, { count: instalments, firstNumber, autoPay });
      } else {
        await transactions.add([entry]);
      }
      pointTo(entry.date);
    },
  });

  function setInstalments(count: number) {
    form.setValue('instalments', count, { shouldDirty: true });
    if (form.getValues('firstNumber') > count) form.setValue('firstNumber', 1);
  }

  return {
    ...form,
    setInstalments,
    /** An expense and its refund share their categories. */
    typeChanged(type: TransactionType, before: TransactionType) {
      if (flowOf(type) !== flowOf(before)) form.setValue('categoryId', null);
      setInstalments(1);
    },
    statusChanged() {
      statusChosen.current = true;
    },
    /** A new row's status follows its date until the user picks one. */
    dateChanged(date: Day) {
      if (!statusChosen.current) form.setValue('status', statusOn(date, dates.today));
    },
  };
}

export type TransactionForm = ReturnType<typeof useTransactionForm>;
