import type { Period } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import type { LedgerPage } from '../../services/ledger/ledgerQueries';
import type { LedgerSearch } from '../../services/ledger/ledgerService';
import { useLive, useLivePages } from '../useLive';
import { useScope } from '../useScope';

/** One month in the scope on show. */
export const useMonthFilter = (period: Period) => ({
  scope: useScope().scope,
  from: period,
  to: period,
});

/** A search also matches category names, which follow the language. */
const useKey = (filter: LedgerSearch) => [filter, useTranslation().i18n.language];

export const useTotals = (filter: LedgerSearch) =>
  useLive(['totals', useKey(filter)], ['transaction', 'category'], ({ ledger }) =>
    ledger.totals(filter)
  );

export const useLedgerPages = (filter: LedgerSearch) =>
  useLivePages<LedgerPage>(
    ['rows', useKey(filter)],
    ['transaction', 'category'],
    ({ ledger }, after) => ledger.page(filter, { after })
  );

export const useLedgerYears = () =>
  useLive(['years'], ['transaction'], ({ ledger }) => ledger.years()).data ?? [];

/** A row as a form opens it, read once, with its category unless that is archived. */
export const useTransaction = (id?: string) =>
  useLive(['transaction', id], [], async ({ transactions, categories }) => {
    const row = id ? await transactions.find(id) : null;
    if (!row) return null;
    const usable = (await categories.list()).find(
      one => one.ids.includes(row.categoryId) && !one.archived
    );
    return { row, usableCategoryId: usable?.id };
  });
