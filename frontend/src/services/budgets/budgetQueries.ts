import type { Period, Scope } from '@evcek/core';
import { selectMainIds } from '../categories/categoryQueries';
import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';

/** A month's budgets, each with the id that its category counts under. A category's own comes first. */
export async function selectBudgets(sql: Sql, period: Period) {
  const mainIdOf = await selectMainIds(sql);
  const budgets = await selectLive(sql, 'budget', "data ->> 'period' = ? ORDER BY id, scope", [
    period,
  ]);
  return budgets
    .map(budget => ({ budget, mainId: mainIdOf(budget.categoryId) }))
    .sort(
      (a, b) => Number(b.mainId === b.budget.categoryId) - Number(a.mainId === a.budget.categoryId)
    );
}

/** The latest month before `period` in which the scope has a budget. */
export async function selectLastBudgeted(sql: Sql, period: Period, scope: Scope) {
  const [found] = await sql.query<{ period: Period | null }>(
    `SELECT max(data ->> 'period') AS period FROM records
     WHERE kind = 'budget' AND scope = ? AND data ->> 'period' < ?`,
    [scope, period]
  );
  return found?.period ?? null;
}
