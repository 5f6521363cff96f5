/** What other features do to plans, inside their own writes. */
import {
  type Day,
  type KindInput,
  type PlanTerms,
  type Scope,
  splitPurchase,
  transactionSchema,
} from '@evcek/core';
import type { RecordWriter } from '../database/recordWriter';
import { selectPartsToPay } from './instalmentQueries';

/** The same on every phone, so that two corrections of one plan make each new part once. */
export const partId = (planId: string, number: number) => `${planId}:${number}`;

/** Adds a plan's rows and returns them. The purchase holds the plan's total, and its first row's date. */
export async function addPlan(
  writer: RecordWriter,
  purchase: KindInput['transaction'] & { scope: Scope },
  terms: PlanTerms & { planId: string },
  today: Day
) {
  const rows = splitPurchase(transactionSchema.parse(purchase), terms, today).map(part => ({
    ...part,
    id: partId(terms.planId, part.instalment.number),
    scope: purchase.scope,
  }));
  await writer.putMany('transaction', rows);
  return rows;
}

/** Pays each part that pays itself and whose day has come. Every phone writes the same. */
export async function payDueInstalments(writer: RecordWriter, today: Day) {
  const due = await selectPartsToPay(writer, today);
  await writer.patchMany(
    'transaction',
    due.map(row => [
      row,
      { status: 'realised', realisedAt: row.date, realisedBy: row.createdBy ?? undefined },
    ]),
    { automatic: true }
  );
}
