import { flowOf } from '@evcek/core';
import { selectCategories } from '../categories/categoryQueries';
import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import type { LedgerRow } from './ledgerQueries';

/** One field to set on several rows. `undefined` takes a card or a property off. */
export type RowChange = Partial<Pick<LedgerRow, 'categoryId' | 'scope' | 'cardId' | 'propertyId'>>;

/** Tells whether a row can take the change. */
export async function selectFitTest(sql: Sql, change: RowChange, userId: string) {
  const category = (await selectCategories(sql)).find(({ id }) => id === change.categoryId);
  const cards = await selectLive(sql, 'card');
  const visible = new Set([...cards, ...(await selectLive(sql, 'holding'))].map(({ id }) => id));
  return (row: LedgerRow) => {
    // A link to another member's own card or property is theirs to change.
    const links = (['cardId', 'propertyId'] as const).flatMap(field =>
      field in change ? (row[field] ?? []) : []
    );
    if (row.scope === 'household' && row.createdBy !== userId && links.some(id => !visible.has(id)))
      return false;
    const { scope, cardId } = { ...row, ...change };
    if (category) return category.type === flowOf(row.type);
    if (change.cardId && row.type === 'income') return false;
    if (scope === 'household') return true;
    const onSharedCard = cards.some(card => card.id === cardId && card.scope === 'household');
    return !onSharedCard && (row.scope === 'personal' || row.createdBy === userId);
  };
}
