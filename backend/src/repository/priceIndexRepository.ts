import type { IndexMonth, Period } from '@evcek/core';
import type { Db } from './tables';

export function createPriceIndexRepository(db: Db) {
  return {
    /** Oldest first. */
    all: (): Promise<IndexMonth[]> =>
      db.selectFrom('priceIndex').select(['period', 'index']).orderBy('period').execute(),

    /** A month that the operator typed is replaced only by another typed one. */
    async save(month: IndexMonth, { typed }: { typed: boolean }): Promise<void> {
      await db
        .insertInto('priceIndex')
        .values({ ...month, typed })
        .onConflict(conflict =>
          conflict
            .column('period')
            .doUpdateSet({ index: month.index, typed })
            .where('priceIndex.typed', 'in', [false, typed])
        )
        .execute();
    },

    /** Says whether the month was there. */
    async remove(period: Period): Promise<boolean> {
      const removed = await db
        .deleteFrom('priceIndex')
        .where('period', '=', period)
        .returning('period')
        .execute();
      return removed.length > 0;
    },
  };
}
