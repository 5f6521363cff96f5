import {
  type Day,
  type Flow,
  periodOf,
  scopeSchema,
  statusOn,
  transactionSchema,
} from '@evcek/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { showToast } from '../../stores/toast';
import { amountText, chosenCategory, typedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useDates } from '../useDates';
import { usePeriod } from '../usePeriod';
import { useScope } from '../useScope';
import { useAskReach } from './useRowActions';

const formSchema = transactionSchema
  .pick({ type: true, date: true, status: true })
  .extend({
    amountMinor: typedAmount,
    note: transactionSchema.shape.note.unwrap(),
    categoryId: chosenCategory,
    scope: scopeSchema,
    instalments: z.int(),
  })
  .refine(({ amountMinor, instalments }) => amountMinor >= instalments, {
    path: ['amountMinor'],
    error: 'instalments.tooSmall',
  });

export interface FormSubject {
  /** The row being edited. */
  row?: LedgerRow;
  /** The row that a new one is a copy of. */
  original?: LedgerRow;
  type?: Flow;
  date?: Day;
}

export function useTransactionForm({ row, original, type = 'expense', ...subject }: FormSubject) {
  const { t } = useTranslation();
  const { transactions, instalments: plans } = useServices();
  const dates = useDates();
  const shown = usePeriod();
  const { formScope } = useScope();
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
    schema: formSchema,
    initial: {
      type: source?.type ?? type,
      amountMinor: amountText(source?.amountMinor),
      categoryId: source?.categoryId ?? null,
      note: source?.note ?? '',
      scope: source?.scope ?? formScope,
      date: firstDate,
      status: row?.status ?? statusOn(firstDate, dates.today),
      instalments: 1,
    },
    async save({ instalments, ...entry }) {
      if (row) {
        const reach = await askReach(row, 'edit');
        if (!reach) return false;
        await transactions.update(row, entry, reach);
      } else if (instalments > 1) {
        await plans.add(entry, { count: instalments });
      } else {
        await transactions.add([entry]);
      }
      pointTo(entry.date);
    },
  });

  return {
    ...form,
    typeChanged() {
      form.setValue('categoryId', null);
      form.setValue('instalments', 1);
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
