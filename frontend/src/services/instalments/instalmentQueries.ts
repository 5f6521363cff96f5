import { type Day, type Instalment, isInstalment, type Plan, planOf } from '@evcek/core';
import type { Sql } from '../database/sqlDriver';
import { type Condition, where } from '../ledger/ledgerFilter';
import { type LedgerRow, selectRows } from '../ledger/ledgerQueries';

export type PlanRow = LedgerRow & Instalment;
export type StoredPlan = Plan<PlanRow>;

async function selectPlans(sql: Sql, condition: Condition): Promise<StoredPlan[]> {
  const rows = (await selectRows(sql, condition)).filter(isInstalment);
  const byPlan = new Map<string, [PlanRow, ...PlanRow[]]>();
  for (const row of rows.sort((a, b) => a.instalment.number - b.instalment.number)) {
    const parts = byPlan.get(row.instalment.planId);
    if (parts) parts.push(row);
    else byPlan.set(row.instalment.planId, [row]);
  }
  return Array.from(byPlan.values(), planOf);
}

export const selectPlan = async (sql: Sql, id: string) =>
  (await selectPlans(sql, where('planId = ?', id)))[0] ?? null;

const UNPAID = "status = 'planned' AND type = 'expense' AND +planId IS NOT NULL";

/** The plans with a part that is unpaid, or dated `since` or later. */
export const selectRecentPlans = (sql: Sql, since: Day) =>
  selectPlans(
    sql,
    where(
      `planId IN (SELECT planId FROM ledger WHERE ${UNPAID}
         UNION SELECT planId FROM ledger INDEXED BY ledger_plan WHERE planId IS NOT NULL AND date >= ?)`,
      since
    )
  );

export const selectPartsToPay = (sql: Sql, today: Day) =>
  selectRows(sql, where(`${UNPAID} AND date <= ?`, today)).then(rows =>
    rows.filter(row => row.autoPay)
  );
