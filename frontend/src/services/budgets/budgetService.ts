import {
  addMonths,
  type Budget,
  derivedIds,
  fullestFirst,
  type Period,
  type Scope,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { findLive, selectLive, type Stored } from '../database/records';
import type { RecordKey } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import type { LedgerServices } from '../ledger';
import { Problem } from '../problem';

export type TrackedBudget = Stored<'budget'> & { spentMinor: number };
type ScopedBudget = Budget & { scope: Scope };

const withId = (budget: ScopedBudget) => ({
  ...budget,
  id: derivedIds.budget(budget.categoryId, budget.period),
});

const isSameRow = (a: RecordKey, b?: RecordKey) => a.id === b?.id && a.scope === b.scope;

const selectMonth = (sql: Sql, period: Period) =>
  selectLive(sql, 'budget', "data ->> 'period' = ? ORDER BY id, scope", [period]);

export function createBudgetService(
  { database, user }: ServiceContext,
  { ledger, categories }: LedgerServices
) {
  const find = (id: string, scope?: Scope) =>
    database.read(sql => findLive(sql, 'budget', id, scope));

  const archivedIds = async () =>
    (await categories.list()).filter(category => category.archived).map(({ id }) => id);

  async function selectCarriable(sql: Sql, period: Period, archived: string[]) {
    const started = (await selectMonth(sql, period)).map(budget => budget.scope);
    return (await selectMonth(sql, addMonths(period, -1)))
      .filter(({ scope, categoryId }) => !started.includes(scope) && !archived.includes(categoryId))
      .map(budget => withId({ ...budget, period }));
  }

  return {
    find,

    /** The fullest first. Each counts the paid expenses of its own scope. */
    async list(period: Period): Promise<TrackedBudget[]> {
      const paidIn = (scope: Scope) =>
        ledger.categorySums({
          scope,
          from: period,
          to: period,
          type: 'expense',
          status: 'realised',
        });
      const [budgets, personal, household] = await Promise.all([
        database.read(sql => selectMonth(sql, period)),
        paidIn('personal'),
        paidIn('household'),
      ]);
      const paid = { personal, household };
      return budgets
        .map(budget => {
          const sum = paid[budget.scope].find(({ categoryId }) => categoryId === budget.categoryId);
          return { ...budget, spentMinor: sum?.amountMinor ?? 0 };
        })
        .sort(fullestFirst);
    },

    /** Whether saving would write over a limit other than the one being edited. */
    async wouldReplace(budget: ScopedBudget, edited?: RecordKey) {
      const row = withId(budget);
      return !isSameRow(row, edited) && (await find(row.id, row.scope)) !== null;
    },

    /** Another category or scope makes it another row, so the edited one goes. */
    save: (budget: ScopedBudget, edited?: Stored<'budget'>) =>
      database.write(async writer => {
        const row = withId(budget);
        const unshared = edited?.scope === 'household' && row.scope === 'personal';
        if (unshared && edited.createdBy !== user.getState().id) throw new Problem('notCreator');
        if (edited && !isSameRow(row, edited)) await writer.remove('budget', edited);
        await writer.put('budget', row);
      }),

    remove: (key: RecordKey) => database.writeUndoable(writer => writer.remove('budget', key)),

    /** How many of last month's limits are on offer: those of a scope that has none this month. */
    async countCarriable(period: Period) {
      const archived = await archivedIds();
      return (await database.read(sql => selectCarriable(sql, period, archived))).length;
    },

    /** The copies yield, so a limit that another phone has already set for the month stays. */
    async carryOver(period: Period) {
      const archived = await archivedIds();
      return database.writeUndoable(async writer =>
        writer.putMany('budget', await selectCarriable(writer, period, archived), {
          automatic: true,
        })
      );
    },
  };
}
