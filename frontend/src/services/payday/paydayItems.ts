import {
  addMonths,
  cardDebtOf,
  cardOf,
  type Day,
  hasClosed,
  openPeriodOf,
  type Period,
  signedAmount,
  sumOf,
} from '@evcek/core';
import type { BillsOutlook, Expected } from '../bills/expected';
import type { StoredBook } from '../cards/cardQueries';
import { type DueStatement, dueStatementsOf, selectStatements } from '../cards/statements';
import type { Sql } from '../database/sqlDriver';
import { selectTotals } from '../ledger/ledgerQueries';
import { isOnAnothersCard, type Wallet } from './atHand';
import { selectUnpaidOnCards } from './paydayQueries';

/** Something that falls before payday. `amountMinor` is signed. */
export type PaydayItem = { id: string; date: Day; amountMinor: number; line: PaydayLine } & (
  { expected: Expected } | { expected?: undefined; statement: DueStatement }
);

/** `uncounted` holds overdue income and whatever has no amount yet. */
export type PaydayLine = 'overdue' | 'due' | 'statements' | 'income' | 'uncounted';

/** Either member may have to pay a shared bill, but shared income comes to whoever entered it. */
export const concerns = (wallet: Wallet, item: Expected) =>
  wallet.whose === 'ours' ||
  item.scope === 'personal' ||
  (item.type === 'expense' || item.cardId
    ? !isOnAnothersCard(wallet, item)
    : (item.occurrence?.bill ?? item).createdBy === wallet.userId);

export function expectedItem(expected: Expected, today: Day): PaydayItem {
  const { id, date, type, amountMinor } = expected;
  const late = date < today;
  if (amountMinor === null || (late && type !== 'expense'))
    return { id, date, amountMinor: 0, line: 'uncounted', expected };
  const line = type !== 'expense' ? 'income' : late ? 'overdue' : 'due';
  return { id, date, amountMinor: signedAmount({ type, amountMinor }), line, expected };
}

function statementItem(statement: DueStatement): PaydayItem {
  const { id, date, amountMinor } = statement;
  return amountMinor === null
    ? { id, date, amountMinor: 0, line: 'uncounted', statement }
    : { id, date, amountMinor: -amountMinor, line: 'statements', statement };
}

/** A card's statements that are due before payday, with the bills that they will hold by then. */
export async function selectCardOutlook(
  sql: Sql,
  book: StoredBook,
  bills: readonly Expected[],
  { today, payday }: { today: Day; payday: Day }
) {
  const open = openPeriodOf(book, today);
  const expected = bills
    .filter(bill => !bill.row && cardOf(bill, [book.card]))
    .map(({ date, amountMinor }) => ({ date, amountMinor: amountMinor ?? 0, planned: true }));
  const span = { from: addMonths(open, -1), to: addMonths(open, 1), expected };
  const run = await selectStatements(sql, book, span, today);
  const due = dueStatementsOf(book, run, today).filter(({ date }) => date < payday);
  // What is only planned is no debt yet, though a statement before payday will ask for it.
  const debtDue = sumOf(run, one =>
    one.dueDate < payday ? Math.max(0, one.dueMinor - (hasClosed(one) ? 0 : one.plannedMinor)) : 0
  );
  return {
    items: due.map(statementItem),
    laterMinor: Math.max(0, cardDebtOf(run).debtMinor - debtDue),
  };
}

/** What is overdue from before a month, and not on a card. It is read from totals, however much it is. */
export async function selectLongOverdue(
  sql: Sql,
  wallet: Wallet,
  { dormant }: BillsOutlook,
  before: Period
) {
  const isOnACard = (row: Parameters<typeof cardOf>[0]) =>
    cardOf(row, wallet.cards) ?? (wallet.whose === 'mine' && isOnAnothersCard(wallet, row));
  const planned = { type: 'expense', status: 'planned', to: addMonths(before, -1) } as const;
  const leftOut = [
    ...(await selectUnpaidOnCards(sql, before)).filter(isOnACard),
    ...[...dormant.values()].filter(
      row => row.type === 'expense' && row.date < before && !isOnACard(row)
    ),
  ];
  return (
    (await selectTotals(sql, planned)).expense.planned - sumOf(leftOut, row => row.amountMinor)
  );
}
