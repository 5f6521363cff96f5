import {
  addMonths,
  type Category,
  compareTurkish,
  type DefaultCategoryId,
  type Flow,
  flowSchema,
  foldText,
  isDefaultCategoryId,
  keepPlaces,
  periodOf,
  sumOf,
} from '@evcek/core';
import { z } from 'zod';
import type { ServiceContext } from '../context';
import { defineFact } from '../database/facts';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { selectCategorySums } from '../ledger/ledgerQueries';
import { Problem } from '../problem';
import { isInUse, selectCategories, selectCopies, selectIdsOf } from './categoryQueries';

const HABIT_MONTHS = 6;
const GRID_SIZE = 7;
/** What leads until the user's own habits show. */
const STARTERS: DefaultCategoryId[] = [
  'salary',
  'groceries',
  'food',
  'transport',
  'bills',
  'health',
  'rent',
  'dues',
];

const gridPlaces = defineFact('categoryGrid', z.record(flowSchema, z.array(z.string())), {
  income: [],
  expense: [],
});

/** What the category form holds. */
export type CategoryValues = Pick<Category, 'type' | 'icon' | 'archived'> & {
  id: string;
  name: string;
};

export interface NamedCategory extends CategoryValues {
  /** All the ids that count as this category. A row may have any of them. */
  ids: string[];
}

export function createCategoryService({ database, clock, i18n }: ServiceContext) {
  const defaultName = (id: string) =>
    isDefaultCategoryId(id) ? i18n.t(`defaultCategories.${id}`) : null;

  const selectAll = async (sql: Sql): Promise<NamedCategory[]> =>
    (await selectCategories(sql))
      .map(category => ({ ...category, name: category.name ?? defaultName(category.id) ?? '' }))
      .sort((a, b) => compareTurkish(a.name, b.name));

  /** A default that keeps its name stores none, and so follows the language. */
  const storedAs = (id: string, { name, type, icon, archived }: CategoryValues) => ({
    name: name === defaultName(id) ? null : name,
    type,
    icon,
    archived,
  });

  /** Changes every copy of the category and of its namesakes, so that they stay one. */
  async function change(
    writer: RecordWriter,
    opened: CategoryValues,
    values: CategoryValues,
    merge?: { mergedInto: string }
  ) {
    for (const id of await selectIdsOf(writer, opened.id)) {
      const [before, after] = [storedAs(id, opened), { ...storedAs(id, values), ...merge }];
      const copies = await selectCopies(writer, [id]);
      if (copies.length === 0) await writer.put('category', { ...after, id, scope: 'personal' });
      for (const copy of copies)
        if (id === opened.id || !copy.mergedInto)
          await writer.patch('category', { ...copy, ...before }, after);
    }
  }

  async function selectGrid(sql: Sql) {
    const to = periodOf(clock.today());
    const sums = await selectCategorySums(sql, { from: addMonths(to, -HABIT_MONTHS), to });
    const [all, held] = [await selectAll(sql), await gridPlaces.read(sql)];
    const head = (id: string) => [...STARTERS].reverse().findIndex(starter => starter === id);
    function placesOf(type: Flow) {
      const ranked = all
        .filter(category => category.type === type && !category.archived)
        .map(({ id }) => ({
          id,
          uses: sumOf(sums, sum => (sum.categoryId === id ? sum.count : 0)),
        }))
        .sort((a, b) => b.uses - a.uses || head(b.id) - head(a.id));
      return keepPlaces(held[type], ranked, GRID_SIZE);
    }
    return { held, grid: { income: placesOf('income'), expense: placesOf('expense') } };
  }

  return {
    /** In Turkish order, archived ones included. */
    list: () => database.read(selectAll),
    selectAll,

    /** The ids that a form offers at one tap, for each type. */
    async grid() {
      const { held, grid } = await database.read(selectGrid);
      if (JSON.stringify(grid) !== JSON.stringify(held))
        // The form waits for neither a slow disk nor a full one. At worst the places are forgotten.
        void database.write(writer => gridPlaces.write(writer, grid)).catch(() => undefined);
      return grid;
    },

    /** `opened` is the category as its form first showed it. */
    save: (values: CategoryValues, opened?: CategoryValues) =>
      database.write(async writer => {
        const { id, type, name } = values;
        const all = await selectAll(writer);
        const before = opened ?? all.find(other => other.ids.includes(id));
        const isNamesake = (other: NamedCategory) =>
          !other.ids.includes(id) && other.type === type && foldText(other.name) === foldText(name);
        if (before?.name !== name && all.some(isNamesake)) throw new Problem('categoryExists');

        if (before) await change(writer, before, values);
        else await writer.put('category', { ...storedAs(id, values), id, scope: 'personal' });
      }),

    /** From now on its rows, bills and budgets count under the other category. */
    merge: (category: CategoryValues, mergedInto: string) =>
      database.writeUndoable(writer => change(writer, category, category, { mergedInto })),

    /** A shared one may be in use on a phone that has not synced yet, so it is only archived. */
    standing: (id: string) =>
      database.read(async sql => {
        const ids = await selectIdsOf(sql, id);
        const shared = (await selectCopies(sql, ids)).some(copy => copy.scope === 'household');
        return {
          shared,
          canDelete: !ids.some(isDefaultCategoryId) && !shared && !(await isInUse(sql, ids)),
        };
      }),

    remove: (id: string) =>
      database.writeUndoable(async writer => {
        const ids = await selectIdsOf(writer, id);
        if (await isInUse(writer, ids)) throw new Problem('categoryInUse');
        await writer.removeMany(
          'category',
          ids.map(one => ({ id: one, scope: 'personal' }))
        );
      }),
  };
}

export type CategoryService = ReturnType<typeof createCategoryService>;
