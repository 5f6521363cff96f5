import { type Bill, type BillLink, type Period, reminderBill, templateBill } from '@evcek/core';
import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { allOf, type Condition, where } from '../ledger/ledgerFilter';
import { selectRows } from '../ledger/ledgerQueries';

/** The tables that a bill's state is read from. */
export const BILL_TABLES = ['transaction', 'template', 'reminder', 'skip'] as const;

const LINKED = 'billPeriod IS NOT NULL';
const WHOLE_PAYMENT = "status = 'realised' AND partOf IS NULL";

/** Pairs the halves. A second reminder on a template, made on another phone, is the same bill. */
export async function selectPairs(sql: Sql) {
  const templates = new Map((await selectLive(sql, 'template')).map(one => [one.id, one]));
  const byTemplate = new Map<unknown, Bill>();
  const byReminder = new Map<unknown, Bill>();
  for (const reminder of await selectLive(
    sql,
    'reminder',
    "TRUE ORDER BY data ->> 'dueDate', id"
  )) {
    const id = reminder.linkedTemplateId;
    const bill = byTemplate.get(id) ?? reminderBill(reminder, templates.get(id ?? ''));
    if (id) byTemplate.set(id, bill);
    byReminder.set(reminder.id, bill);
  }
  for (const [id, template] of templates)
    if (!byTemplate.has(id)) byTemplate.set(id, templateBill(template));

  return {
    bills: [...new Set([...byTemplate.values(), ...byReminder.values()])],
    /** A row from the time when two bills were linked still pays both. */
    billsOf: ({ templateId, reminderId }: BillLink) =>
      [...new Set([byTemplate.get(templateId), byReminder.get(reminderId)])].flatMap(
        bill => bill ?? []
      ),
  };
}

type Pairs = Awaited<ReturnType<typeof selectPairs>>;

async function addHistory(sql: Sql, { billsOf }: Pairs, rows: Condition) {
  const paid = await sql.query<BillLink & { periods: string }>(
    `SELECT templateId, reminderId, group_concat(billPeriod) AS periods FROM ledger
     WHERE ${LINKED} AND ${WHOLE_PAYMENT} GROUP BY templateId, reminderId`
  );
  for (const link of paid)
    for (const { paidMonths } of billsOf(link))
      for (const period of link.periods.split(',')) paidMonths.add(period);

  for (const row of await selectRows(sql, allOf(where(LINKED), rows)))
    for (const bill of billsOf(row)) bill.rows.push(row);
  for (const skip of await selectLive(sql, 'skip'))
    for (const bill of billsOf(skip)) bill.skips.push(skip);
}

/** Every bill. Of the months paid in full, only `shown` comes with its rows. */
export async function selectBills(sql: Sql, shown: Period = ''): Promise<Bill[]> {
  const pairs = await selectPairs(sql);
  if (pairs.bills.length > 0)
    await addHistory(sql, pairs, where(`(billPeriod = ? OR NOT (${WHOLE_PAYMENT}))`, shown));
  return pairs.bills;
}

/** One bill, with all its rows. */
export async function findBill(sql: Sql, link: BillLink): Promise<Bill | null> {
  if (!link.templateId && !link.reminderId) return null;
  const pairs = await selectPairs(sql);
  const [bill] = pairs.billsOf(link);
  if (!bill) return null;
  const { templateId = null, reminderId = null } = bill;
  await addHistory(sql, pairs, where('(templateId = ? OR reminderId = ?)', templateId, reminderId));
  return bill;
}

export const selectActiveTemplates = (sql: Sql) => selectLive(sql, 'template', "data ->> 'active'");
