import { type Category, DEFAULT_CATEGORIES, foldText, groupCategories } from '@evcek/core';
import { catalogues } from '../../i18n';
import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';

/** In every language, so that the same categories are one on each phone. */
const DEFAULT_BY_NAME = new Map(
  Object.values(catalogues).flatMap(({ defaultCategories }) =>
    Object.entries(defaultCategories).map(([id, name]) => [foldText(name), id] as const)
  )
);

const DEFAULTS = Object.entries(DEFAULT_CATEGORIES).map(([id, category]) => ({
  ...category,
  id,
  name: null,
  archived: false,
}));

/** The categories as the user sees them. Of one held in both spaces, the later copy counts. */
export async function selectCategories(sql: Sql) {
  const stored = await selectLive(sql, 'category', 'TRUE ORDER BY stamp');
  const byId = new Map<string, Category & { id: string }>();
  for (const category of [...DEFAULTS, ...stored]) byId.set(category.id, category);
  return groupCategories([...byId.values()], DEFAULT_BY_NAME);
}

/** Gives the id that a row's category counts under. */
export async function selectMainIds(sql: Sql) {
  const joined = (await selectCategories(sql)).filter(({ ids }) => ids.length > 1);
  const mainIds = new Map(joined.flatMap(({ id, ids }) => ids.map(one => [one, id] as const)));
  return (id: string) => mainIds.get(id) ?? id;
}

/** Every id that counts as this category. */
export const selectIdsOf = async (sql: Sql, id: string) =>
  (await selectCategories(sql)).find(({ ids }) => ids.includes(id))?.ids ?? [id];

const LISTED = 'IN (SELECT value FROM json_each(?))';

export const selectCopies = (sql: Sql, ids: readonly string[]) =>
  selectLive(sql, 'category', `id ${LISTED}`, [JSON.stringify(ids)]);

export async function isInUse(sql: Sql, ids: readonly string[]) {
  const uses = await sql.query(
    `SELECT 1 FROM monthTotals WHERE categoryId ${LISTED} UNION ALL
     SELECT 1 FROM records WHERE kind IN ('template', 'reminder', 'budget')
       AND data ->> 'categoryId' ${LISTED}
     LIMIT 1`,
    [JSON.stringify(ids), JSON.stringify(ids)]
  );
  return uses.length > 0;
}
