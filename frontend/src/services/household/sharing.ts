/** What "Kayıtları ortak yap" would move, worked out the same way for the preview and the move. */
import { type Day, firstDayOf, nextDueOf, type Period } from '@evcek/core';
import { selectBills } from '../bills/billQueries';
import { movingHistory } from '../bills/followChange';
import type { Sql } from '../database/sqlDriver';
import { selectRecentPlans } from '../instalments/instalmentQueries';
import { selectProperties } from '../portfolio/portfolioQueries';
import { countRowsByProperty, selectShareableBudgets, sharedRowsCondition } from './sharingQueries';

const BUDGETS = 'budgets';

export interface SharingChoice {
  from: Period;
  /** The switches that the user has set, by the id of a bill, plan or property, or `BUDGETS`. */
  switched?: Partial<Record<string, boolean>>;
}

export async function selectSharing(
  sql: Sql,
  { from, switched = {} }: SharingChoice,
  { userId, today }: { userId: string; today: Day }
) {
  const owned = await selectProperties(sql, userId);
  /** A title or a note can give a private property away, so what belongs to one starts left out. */
  const choice = (id: string, propertyId?: string) => ({
    id,
    on: switched[id] ?? !owned.some(one => one.id === propertyId && isPrivate(one)),
  });

  const bills = (await selectBills(sql))
    .filter(bill => bill.scope === 'personal')
    .filter(bill => bill.template ?? nextDueOf({ ...bill, active: true }, today))
    .map(bill => ({
      ...choice(bill.id, bill.propertyId),
      bill,
      start: movingHistory(bill, today, from).start,
    }));

  const plans = (await selectRecentPlans(sql, firstDayOf(from)))
    .filter(({ current }) => current.scope === 'personal')
    .map(plan => ({ ...choice(plan.id, plan.current.propertyId), plan }));

  const counts = await countRowsByProperty(sql, { from, bills });
  const properties = owned
    .filter(property => isPrivate(property) && counts.has(property.id))
    .map(({ id, name }) => ({ ...choice(id, id), name, count: counts.get(id) ?? 0 }));

  return {
    bills,
    plans,
    properties,
    budgets: { ...choice(BUDGETS), limits: await selectShareableBudgets(sql, from) },
    rows: sharedRowsCondition({ from, bills, plans, properties }),
  };
}

const isPrivate = ({ scope, shared }: { scope: string; shared: boolean }) =>
  scope === 'personal' && !shared;
