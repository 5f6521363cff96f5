import type { Transaction } from '@evcek/core';
import { useCategories } from '../categories/useCategories';

/** What a row is called: its note, or else its category. */
export function useRowTitle() {
  const { categoryOf } = useCategories();
  return ({ note, categoryId }: Pick<Transaction, 'note' | 'categoryId'>) =>
    note || categoryOf(categoryId).name;
}
