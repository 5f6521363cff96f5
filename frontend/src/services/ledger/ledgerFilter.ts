import {
  foldText,
  parseAmount,
  type Period,
  type ScopeFilter,
  type TransactionStatus,
  type TransactionType,
} from '@evcek/core';
import type { SqlValue } from '../database/sqlDriver';

export interface LedgerFilter {
  scope?: ScopeFilter;
  /** The first and last month, both included. */
  from?: Period;
  to?: Period;
  /** Expenses come with the refunds that lower them. */
  type?: TransactionType;
  status?: TransactionStatus;
  categoryId?: string;
  cardId?: string;
  propertyId?: string;
}

export interface Condition {
  sql: string;
  values: SqlValue[];
}

export const where = (sql: string, ...values: SqlValue[]): Condition => ({ sql, values });

function join(operator: string, candidates: (Condition | false | '' | undefined)[]): Condition {
  const parts = candidates.filter(part => typeof part === 'object');
  const sql = parts.map(part => part.sql).join(operator) || 'TRUE';
  return { sql: `(${sql})`, values: parts.flatMap(part => part.values) };
}

export const allOf = (...parts: Parameters<typeof join>[1]) => join(' AND ', parts);
const anyOf = (...parts: Parameters<typeof join>[1]) => join(' OR ', parts);

/** The filter as SQL over `ledger` (by `date`) or `monthTotals` (by `period`). */
export const filterCondition = (filter: LedgerFilter, time: 'date' | 'period') =>
  allOf(
    filter.from && where(`${time} >= ?`, filter.from),
    filter.to && where(`${time} <= ?`, `${filter.to}-31`),
    filter.scope && filter.scope !== 'all' && where('scope = ?', filter.scope),
    filter.type === 'expense'
      ? where("type <> 'income'")
      : filter.type && where('type = ?', filter.type),
    // Written out, since SQLite picks the index of planned rows only for a literal.
    filter.status &&
      where(filter.status === 'planned' ? "status = 'planned'" : "status = 'realised'"),
    filter.categoryId && where('categoryId = ?', filter.categoryId),
    filter.cardId && where('cardId = ?', filter.cardId),
    filter.propertyId && where('propertyId = ?', filter.propertyId)
  );

/** Rows with every word in their note or category, or with that amount: "912" also finds 912,40. */
export function searchCondition(text: string, categories: readonly { id: string; name: string }[]) {
  const names = categories.map(({ id, name }) => ({ id, folded: foldText(name) }));
  const words = foldText(text)
    .split(' ')
    .map(word => {
      const ids = names.filter(({ folded }) => folded.includes(word)).map(({ id }) => id);
      return anyOf(
        where('instr(folded, ?)', word),
        ids.length > 0 && where(`categoryId IN (${ids.map(() => '?').join()})`, ...ids)
      );
    });
  const { value: minor } = parseAmount(text);
  const anyKurus = /[.,]\d{1,2}(\D|$)/.test(text) ? 0 : 99;
  return anyOf(
    allOf(...words),
    minor !== undefined && where('amountMinor BETWEEN ? AND ?', minor, minor + anyKurus)
  );
}
