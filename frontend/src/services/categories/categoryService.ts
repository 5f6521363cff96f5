import {
  addMonths,
  type Category,
  compareTurkish,
  DEFAULT_CATEGORIES,
  foldText,
  isDefaultCategoryId,
  periodOf,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import { selectCategorySums } from '../ledger/ledgerQueries';

const HABIT_MONTHS = 6;

export interface NamedCategory extends Category {
  id: string;
  name: string;
}

export function createCategoryService({ database, clock, i18n }: ServiceContext) {
  const defaultName = (id: string) =>
    isDefaultCategoryId(id) ? i18n.t(`defaultCategories.${id}`) : null;

  /** The defaults and the stored ones. Of a category held in both spaces, the later copy counts. */
  async function selectAll(sql: Sql): Promise<NamedCategory[]> {
    const byId = new Map<string, Category>();
    for (const [id, category] of Object.entries(DEFAULT_CATEGORIES)) {
      byId.set(id, { ...category, name: null, archived: false });
    }
    for (const stored of await selectLive(sql, 'category', 'TRUE ORDER BY stamp'))
      byId.set(stored.id, stored);
    return Array.from(byId, ([id, { name, type, icon, archived }]) => ({
      id,
      name: name ?? defaultName(id) ?? '',
      type,
      icon,
      archived,
    })).sort((a, b) => compareTurkish(a.name, b.name));
  }

  async function isInUse(sql: Sql, id: string) {
    const uses = await sql.query(
      `SELECT 1 FROM monthTotals WHERE categoryId = ? UNION ALL
       SELECT 1 FROM records WHERE kind IN ('template', 'reminder', 'budget') AND data ->> 'categoryId' = ?
       LIMIT 1`,
      [id, id]
    );
    return uses.length > 0;
  }

  const copiesOf = (sql: Sql, id: string) => selectLive(sql, 'category', 'id = ?', [id]);

  return {
    /** In Turkish order, archived ones included. */
    list: () => database.read(selectAll),
    selectAll,

    /** How many rows each category has had lately, by id. */
    async recentUse() {
      const to = periodOf(clock.today());
      const sums = await database.read(sql =>
        selectCategorySums(sql, { from: addMonths(to, -HABIT_MONTHS), to })
      );
      const uses = new Map<string, number>();
      for (const { categoryId, count } of sums)
        uses.set(categoryId, (uses.get(categoryId) ?? 0) + count);
      return uses;
    },

    save: (category: NamedCategory) =>
      database.write(async writer => {
        const { id, type } = category;
        const isTwin = (other: NamedCategory) =>
          other.id !== id &&
          other.type === type &&
          foldText(other.name) === foldText(category.name);
        const all = await selectAll(writer);
        const renamed = all.find(other => other.id === id)?.name !== category.name;
        if (renamed && all.some(isTwin)) throw new Problem('categoryExists');

        const name = category.name === defaultName(id) ? null : category.name;
        const copies = await copiesOf(writer, id);
        const scopes = copies.length > 0 ? copies.map(copy => copy.scope) : ['personal' as const];
        await writer.putMany(
          'category',
          scopes.map(scope => ({ ...category, name, scope }))
        );
      }),

    /** A shared one may be in use on a phone that has not synced yet, so it is only archived. */
    canDelete: (id: string) =>
      database.read(async sql => {
        const shared = (await copiesOf(sql, id)).some(copy => copy.scope === 'household');
        return !isDefaultCategoryId(id) && !shared && !(await isInUse(sql, id));
      }),

    remove: (id: string) =>
      database.writeUndoable(async writer => {
        if (await isInUse(writer, id)) throw new Problem('categoryInUse');
        await writer.remove('category', { id, scope: 'personal' });
      }),
  };
}

export type CategoryService = ReturnType<typeof createCategoryService>;
