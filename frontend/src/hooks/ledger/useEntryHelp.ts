import {
  flowOf,
  instalmentAmounts,
  isInScope,
  periodOf,
  remainingOf,
  signedAmount,
  type Transaction,
} from '@evcek/core';
import { useWatch } from 'react-hook-form';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { useLive } from '../useLive';
import { useScope } from '../useScope';
import { useCategories } from '../categories/useCategories';
import { typedMoneySchema } from './entrySchema';
import { useTotals } from './useLedger';
import type { TransactionForm } from './useTransactionForm';

const SHORTEST_PREFIX = 2;

/** The amount in lira, once what is typed can be read. */
export const useTypedMoney = (control: TransactionForm['control']) =>
  typedMoneySchema.safeParse(useWatch({ control })).data;

/** What Kalan will be in the entry's month once it is saved. */
export function useRemainingAfter({ control }: TransactionForm, row?: LedgerRow) {
  const [type, date, status, entryScope, firstNumber] = useWatch({
    control,
    name: ['type', 'date', 'status', 'scope', 'firstNumber'],
  });
  const period = periodOf(date);
  const scope = useScope().scope === 'all' ? 'all' : entryScope;
  const totals = useTotals({ scope, from: period, to: period }).data;
  const money = useTypedMoney(control);
  if (!totals || !money) return undefined;

  const effect = (entry: Pick<Transaction, 'type' | 'amountMinor' | 'date' | 'status'>) =>
    entry.status === 'realised' && periodOf(entry.date) === period ? signedAmount(entry) : 0;
  const { first, each } = instalmentAmounts(money.amountMinor, money.instalments);
  const amountMinor = firstNumber === 1 ? first : each;
  const replaced = row && isInScope(row, scope) ? effect(row) : 0;
  return remainingOf(totals) - replaced + effect({ type, amountMinor, date, status });
}

export function useNoteSuggestions({ control, setValue }: TransactionForm, row?: LedgerRow) {
  const [type, note] = useWatch({ control, name: ['type', 'note'] });
  const categories = useCategories().data;
  const asking = note.trim().length >= SHORTEST_PREFIX && note !== row?.note;
  const { data = [] } = useLive(['notes', type, asking && note], [], async ({ ledger }) =>
    asking ? ledger.suggestNotes(note, flowOf(type)) : []
  );

  return {
    suggestions: data.filter(earlier => earlier.note !== note),
    take({ note, categoryId }: LedgerRow) {
      setValue('note', note, { shouldDirty: true });
      const usable = categories?.some(({ ids, archived }) => ids.includes(categoryId) && !archived);
      if (usable) setValue('categoryId', categoryId, { shouldValidate: true });
    },
  };
}
