import {
  instalmentAmounts,
  isInScope,
  parseAmount,
  periodOf,
  remainingOf,
  signedAmount,
  type Transaction,
} from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useServices } from '../../context/services';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { amountText } from '../form/typedFields';
import { useAction } from '../useAction';
import { useLive } from '../useLive';
import { useScope } from '../useScope';
import { useCategories } from './useCategories';
import { useTotals } from './useLedger';
import { useSettledToast } from './useRowActions';
import type { TransactionForm } from './useTransactionForm';

const SHORTEST_PREFIX = 2;
const MOST_MATCHES = 3;

/** What Kalan will be in the entry's month once it is saved. */
export function useRemainingAfter({ control }: TransactionForm, row?: LedgerRow) {
  const [type, typed, date, status, entryScope, instalments] = useWatch({
    control,
    name: ['type', 'amountMinor', 'date', 'status', 'scope', 'instalments'],
  });
  const period = periodOf(date);
  const scope = useScope().scope === 'all' ? 'all' : entryScope;
  const totals = useTotals({ scope, from: period, to: period }).data;
  const total = parseAmount(typed).value;
  if (!totals || total === undefined) return undefined;

  const effect = (entry: Pick<Transaction, 'type' | 'amountMinor' | 'date' | 'status'>) =>
    entry.status === 'realised' && periodOf(entry.date) === period ? signedAmount(entry) : 0;
  const amountMinor = instalmentAmounts(total, instalments).first;
  const replaced = row && isInScope(row, scope) ? effect(row) : 0;
  return remainingOf(totals) - replaced + effect({ type, amountMinor, date, status });
}

/** Rows still planned in a new entry's month and category, which it may really be the payment of. */
export function usePlannedMatches(form: TransactionForm) {
  const { transactions } = useServices();
  const { run } = useAction();
  const announceSettled = useSettledToast();
  const [type, categoryId, date, status] = useWatch({
    control: form.control,
    name: ['type', 'categoryId', 'date', 'status'],
  });
  const period = periodOf(date);

  const { data } = useLive(
    ['plannedMatches', type, categoryId, period],
    ['transaction'],
    async ({ ledger }) => {
      if (!categoryId) return [];
      const filter = { type, categoryId, status: 'planned', from: period, to: period } as const;
      return (await ledger.page(filter, { size: MOST_MATCHES, oldestFirst: true })).rows;
    }
  );

  const settle = (planned: LedgerRow) =>
    run(async () => {
      if (form.getValues('amountMinor') === '')
        form.setValue('amountMinor', amountText(planned.amountMinor));
      await form.handleSubmit(async ({ amountMinor, note }) => {
        const undo = await transactions.settle(planned.id, {
          date,
          amountMinor,
          note: note || planned.note,
        });
        announceSettled({ ...planned, amountMinor }, undo);
        form.close();
      })();
    });

  return { matches: status === 'realised' ? (data ?? []) : [], settle };
}

export function useNoteSuggestions({ control, setValue }: TransactionForm, row?: LedgerRow) {
  const [type, note] = useWatch({ control, name: ['type', 'note'] });
  const categories = useCategories().data;
  const asking = note.trim().length >= SHORTEST_PREFIX && note !== row?.note;
  const { data = [] } = useLive(['notes', type, asking && note], [], async ({ ledger }) =>
    asking ? ledger.suggestNotes(note, type) : []
  );

  return {
    suggestions: data.filter(earlier => earlier.note !== note),
    take({ note, categoryId }: LedgerRow) {
      setValue('note', note, { shouldDirty: true });
      const usable = categories?.some(({ id, archived }) => id === categoryId && !archived);
      if (usable) setValue('categoryId', categoryId, { shouldValidate: true });
    },
  };
}
