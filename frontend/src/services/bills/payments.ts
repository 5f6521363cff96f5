import {
  type Day,
  type Occurrence,
  occurrenceIn,
  restOf,
  rowOfBill,
  scopeSchema,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { findLive, heldCopies } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import type { LedgerRow } from '../ledger/ledgerQueries';
import { Problem } from '../problem';
import { findBill } from './billQueries';
import { type Expected, expectedOccurrence, expectedRow } from './expected';
import { skipOf, withdrawRows } from './skips';

export type BillContext = Pick<ServiceContext, 'clock' | 'newId' | 'user'>;

/** Names what is paid. An expected item and a planned row both fit. */
export type Payable = Pick<Expected, 'id'> &
  Partial<Pick<Expected, 'templateId' | 'reminderId' | 'billPeriod'>>;

type Differing = 'amountMinor' | 'categoryId' | 'note' | 'cardId' | 'propertyId' | 'foreign';

/** What turned out differently from what was expected. */
export interface Payment extends Partial<Pick<LedgerRow, Differing | 'realisedAt'>> {
  /** Today, unless given. */
  date?: Day;
  /** Where the amount is less than was due, the rest is still owed. */
  restOwed?: boolean;
}

export const fallbackCategory = ({ type }: Pick<Expected, 'type'>) =>
  type === 'income' ? 'otherIncome' : 'bills';

/** The planned rows of occurrences that have none. One with no amount takes `amountMinor`. */
export async function newRows(
  sql: Sql,
  occurrences: readonly Occurrence[],
  { newId }: BillContext,
  amountMinor = 0
): Promise<LedgerRow[]> {
  const rows = occurrences.map(({ bill, period, date, owedMinor }) => ({
    ...rowOfBill(bill, period),
    date,
    amountMinor: owedMinor ?? amountMinor,
    categoryId: bill.categoryId ?? fallbackCategory(bill),
    status: 'planned' as const,
    instalment: null,
    createdBy: null,
  }));
  const held = await heldCopies(
    sql,
    'transaction',
    rows.map(row => row.id)
  );
  // The last part of a payment holds the derived id, and stays when an earlier part is deleted.
  const isTaken = (id: string) => scopeSchema.options.some(scope => held(id, scope)?.data);
  return rows.map(row => (isTaken(row.id) ? { ...row, id: newId() } : row));
}

/** The item as it stands now. `null` once it is paid or gone. */
export async function findExpected(sql: Sql, item: Payable): Promise<Expected | null> {
  const bill = await findBill(sql, item);
  if (bill && item.billPeriod) {
    const occurrence = occurrenceIn(bill, item.billPeriod);
    return occurrence.state === 'paid' ? null : expectedOccurrence(occurrence);
  }
  const row = await findLive(sql, 'transaction', item.id);
  return row?.status === 'planned' ? expectedRow(row) : null;
}

/** Marks something expected as received or paid. Returns the id of the row that holds the payment. */
export async function payExpected(
  writer: RecordWriter,
  item: Payable,
  { restOwed, ...payment }: Payment,
  context: BillContext
): Promise<string> {
  const today = context.clock.today();
  const { date = today } = payment;
  if (date > today) throw new Problem('futurePayment');
  const expected = await findExpected(writer, item);
  if (!expected) {
    const paid = await findLive(writer, 'transaction', item.id);
    throw new Problem(paid || item.billPeriod ? 'alreadyPaid' : 'recordGone');
  }
  const { occurrence } = expected;
  const amountMinor = payment.amountMinor ?? expected.amountMinor ?? 0;
  const paid = { ...payment, amountMinor, date, status: 'realised' } as const;
  const [row = expected.row] =
    occurrence && !expected.row ? await newRows(writer, [occurrence], context, amountMinor) : [];
  if (!row) throw new Problem('recordGone');

  const rest = restOwed ? Math.max(0, row.amountMinor - amountMinor) : 0;
  if (occurrence && (rest > 0 || occurrence.paidMinor > 0)) {
    // A part has an id of its own, so two phones' parts add up. The last part takes the derived id.
    const id = restOwed ? context.newId() : row.id;
    const partOf = occurrence.paidMinor + amountMinor + rest;
    await writer.put('transaction', { ...row, ...restOf(row, occurrence), ...paid, id, partOf });
    if (restOwed) await withdrawRows(writer, [occurrence]);
    const { bill, period, payments } = occurrence;
    // The household cannot see a personal part, and would be left owing it.
    if (rest === 0 && bill.scope === 'household' && payments.some(one => one.scope === 'personal'))
      await writer.put('skip', skipOf(bill, { period }));
    return id;
  }
  // The planned row comes first, so that only what the person did counts as their change.
  if (!expected.row) await writer.put('transaction', row, { automatic: true });
  await writer.patch('transaction', row, paid);
  return row.id;
}
