import {
  type Budget,
  derivedIds,
  fullestFirst,
  type Period,
  type Scope,
  scopeSchema,
} from '@evcek/core';
import { selectCategories, selectMainIds } from '../categories/categoryQueries';
import type { ServiceContext } from '../context';
import { findLive, type Stored } from '../database/records';
import type { RecordKey } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { selectCategorySums } from '../ledger/ledgerQueries';
import { Problem } from '../problem';
import { selectBudgets, selectLastBudgeted } from './budgetQueries';

export type TrackedBudget = Stored<'budget'> & { spentMinor: number };
type ScopedBudget = Budget & { scope: Scope };

const withId = (budget: ScopedBudget) => ({
  ...budget,
  id: derivedIds.budget(budget.categoryId, budget.period),
});

const isSameRow = (a: RecordKey, b?: RecordKey) => a.id === b?.id && a.scope === b.scope;

/** One limit for each category and scope, though categories that became one may each have had one. */
async function selectShown(sql: Sql, period: Period, scope: Scope) {
  const all = (await selectBudgets(sql, period)).filter(({ budget }) => budget.scope === scope);
  return all.filter(one => all.find(other => other.mainId === one.mainId) === one);
}

/** Every limit that the month holds for this category and scope. */
async function selectRivals(sql: Sql, { categoryId, period, scope }: ScopedBudget) {
  const wanted = (await selectMainIds(sql))(categoryId);
  return (await selectBudgets(sql, period)).flatMap(({ budget, mainId }) =>
    mainId === wanted && budget.scope === scope ? budget : []
  );
}

/** The limits of the last month that had any, where this month lacks them. */
async function selectCarriable(sql: Sql, period: Period) {
  const archived = (await selectCategories(sql)).flatMap(one => (one.archived ? one.id : []));
  const limits: Stored<'budget'>[] = [];
  for (const scope of scopeSchema.options) {
    const last = await selectLastBudgeted(sql, period, scope);
    const left = [...archived, ...(await selectShown(sql, period, scope)).map(one => one.mainId)];
    for (const { budget, mainId } of last ? await selectShown(sql, last, scope) : [])
      if (!left.includes(mainId)) limits.push(budget);
  }
  return limits;
}

export function createBudgetService({ database, user }: ServiceContext) {
  return {
    find: (id: string, scope?: Scope) => database.read(sql => findLive(sql, 'budget', id, scope)),

    /** The fullest first. Each counts the paid expenses of its own scope, less their refunds. */
    list: (period: Period) =>
      database.read(async sql => {
        const tracked: (TrackedBudget & { mainId: string })[] = [];
        for (const scope of scopeSchema.options) {
          const shown = await selectShown(sql, period, scope);
          if (shown.length === 0) continue;
          const paid = await selectCategorySums(sql, {
            scope,
            from: period,
            to: period,
            type: 'expense',
            status: 'realised',
          });
          for (const { budget, mainId } of shown) {
            const spentMinor = paid.find(sum => sum.categoryId === mainId)?.amountMinor ?? 0;
            tracked.push({ ...budget, mainId, spentMinor });
          }
        }
        return tracked.sort(fullestFirst);
      }),

    /** Whether saving would write over a limit other than the one being edited. */
    async wouldReplace(budget: ScopedBudget, opened?: RecordKey) {
      const rivals = await database.read(sql => selectRivals(sql, budget));
      return rivals.length > 0 && !rivals.some(rival => isSameRow(rival, opened));
    },

    /** Another category or scope makes it another row, so the one that was opened goes. */
    save: (budget: ScopedBudget, opened?: Stored<'budget'>) =>
      database.writeUndoable(async writer => {
        const row = withId(budget);
        if (opened && isSameRow(row, opened))
          return writer.patch('budget', opened, { limitMinor: row.limitMinor });
        const unshared = opened?.scope === 'household' && row.scope === 'personal';
        const { id, householdId } = user.getState();
        if (unshared && householdId && opened.createdBy !== id) throw new Problem('notCreator');
        const replaced = (await selectRivals(writer, budget)).filter(one => !isSameRow(one, row));
        await writer.removeMany('budget', opened ? [opened, ...replaced] : replaced);
        await writer.put('budget', row);
      }),

    remove: (budget: ScopedBudget) =>
      database.writeUndoable(async writer =>
        writer.removeMany('budget', await selectRivals(writer, budget))
      ),

    carriable: (period: Period) => database.read(sql => selectCarriable(sql, period)),

    /** The copies give way, so a limit that another phone has already set for the month stays. */
    carryOver: (period: Period) =>
      database.writeUndoable(async writer => {
        const copies = (await selectCarriable(writer, period)).map(one =>
          withId({ ...one, period })
        );
        await writer.putMany('budget', copies, { automatic: true });
      }),
  };
}
