import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';

/** Categories with a personal and a different shared limit in one month, the latest month first. */
export async function selectBudgetClashes(sql: Sql) {
  const budgets = await selectLive(sql, 'budget', "TRUE ORDER BY data ->> 'period' DESC, id");
  const personal = new Map(
    budgets.filter(({ scope }) => scope === 'personal').map(budget => [budget.id, budget])
  );
  return budgets.flatMap(({ id, limitMinor: sharedMinor }) => {
    const own = personal.get(id);
    return own && own.limitMinor !== sharedMinor ? [{ own, sharedMinor }] : [];
  });
}

export type BudgetClash = Awaited<ReturnType<typeof selectBudgetClashes>>[number];
