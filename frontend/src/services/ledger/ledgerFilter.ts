import {
  periodOf,
  type ScopeFilter,
  type TransactionStatus,
  type TransactionType,
} from '@evcek/core';
import type { SqlValue } from '../database/sqlDriver';

export interface LedgerFilter {
  scope?: ScopeFilter;
  /** The first and last month or day, both included. */
  from?: string;
  to?: string;
  /** Expenses come with the refunds that lower them. */
  type?: TransactionType;
  status?: TransactionStatus;
  categoryId?: string;
  cardId?: string;
  propertyId?: string;
  withoutProperty?: true;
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
export const anyOf = (...parts: Parameters<typeof join>[1]) => join(' OR ', parts);

export const inCategories = (ids: readonly string[]) =>
  ids.length > 0 && where(`categoryId IN (${ids.map(() => '?').join()})`, ...ids);

const isDay = (limit = '') => limit !== periodOf(limit);

/** Whether the filter asks for more than the month totals know. */
export const needsRows = ({ from, to, cardId, propertyId, withoutProperty }: LedgerFilter) =>
  isDay(from) || isDay(to) || Boolean(cardId ?? propertyId ?? withoutProperty);

/** The filter as SQL over `ledger` (by `date`) or `monthTotals` (by `period`). */
export const filterCondition = (
  filter: LedgerFilter,
  time: 'date' | 'period',
  categoryIds = filter.categoryId ? [filter.categoryId] : []
) =>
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
    inCategories(categoryIds),
    filter.cardId && where('cardId = ?', filter.cardId),
    filter.propertyId && where('propertyId = ?', filter.propertyId),
    filter.withoutProperty && where('propertyId IS NULL')
  );
