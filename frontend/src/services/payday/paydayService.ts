import {
  addDays,
  addMonths,
  type Allowance,
  allowanceOf,
  cardDebtOf,
  cardOf,
  type Day,
  dayOfMonthOf,
  foldText,
  hasClosed,
  nextPayOf,
  openPeriodOf,
  PAY_CATEGORIES,
  PAYDAY_HORIZON_DAYS,
  paydayOf,
  periodOf,
  remainingOf,
  signedAmount,
  sumOf,
} from '@evcek/core';
import { z } from 'zod';
import { byDate, type Expected, selectExpected } from '../bills/expected';
import { selectBook, type StoredCard } from '../cards/cardQueries';
import { type DueStatement, dueStatementsOf, selectStatements } from '../cards/statements';
import type { ServiceContext } from '../context';
import { defineFact } from '../database/facts';
import type { Sql } from '../database/sqlDriver';
import { selectTotals } from '../ledger/ledgerQueries';
import { type AtHandSheet, findWallet, isOnAnothersCard, selectSheet, type Wallet } from './atHand';
import { wasEverTyped } from './paydayQueries';

const offerDeclined = defineFact('atHandDeclined', z.boolean(), false);

/** Something that falls before payday. `amountMinor` is signed. */
export type PaydayItem = { id: string; date: Day; amountMinor: number; line: PaydayLine } & (
  { expected: Expected } | { expected?: undefined; statement: DueStatement }
);

/** `uncounted` holds overdue income and whatever has no amount yet. */
export type PaydayLine = 'overdue' | 'due' | 'statements' | 'income' | 'uncounted';

export interface UntilPayday extends Allowance {
  atHand: AtHandSheet;
  payday: Day;
  /** The pay that sets payday, if one is expected. */
  pay: Expected | undefined;
  /** By date. */
  items: PaydayItem[];
  /** Card debt that falls due on or after payday. */
  laterDebtMinor: number;
}

const findPay = (expected: readonly Expected[], today: Day) =>
  nextPayOf(
    expected
      .filter(
        ({ type, categoryId }) => type === 'income' && PAY_CATEGORIES.includes(categoryId ?? '')
      )
      .map(item => ({
        ...item,
        amountMinor: item.amountMinor ?? 0,
        series: item.occurrence?.bill.id ?? `${dayOfMonthOf(item.date)} ${foldText(item.title)}`,
      })),
    today
  );

/** Either member may have to pay a shared bill, but shared income comes to whoever entered it. */
const concerns = (wallet: Wallet, item: Expected) =>
  wallet.whose === 'ours' ||
  item.scope === 'personal' ||
  (item.type === 'expense' || item.cardId
    ? !isOnAnothersCard(wallet, item)
    : (item.occurrence?.bill ?? item).createdBy === wallet.userId);

function expectedItem(expected: Expected, today: Day): PaydayItem {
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
async function selectCardOutlook(
  sql: Sql,
  card: StoredCard,
  bills: readonly Expected[],
  { today, payday }: { today: Day; payday: Day }
) {
  const book = await selectBook(sql, card);
  const open = openPeriodOf(book, today);
  const expected = bills
    .filter(bill => !bill.row && cardOf(bill, [card]))
    .map(({ date, amountMinor }) => ({ date, amountMinor: amountMinor ?? 0, planned: true }));
  const span = { from: addMonths(open, -1), to: addMonths(open, 1), expected };
  const run = await selectStatements(sql, book, span, today);
  const due = dueStatementsOf(book, run, today).filter(({ date }) => date < payday);
  // What is only planned is no debt yet, though a statement before payday will ask for it.
  const debtDue = sumOf(run, one =>
    one.dueDate < payday ? Math.max(0, one.dueMinor - (hasClosed(one) ? 0 : one.plannedMinor)) : 0
  );
  return { due, laterMinor: Math.max(0, cardDebtOf(run).debtMinor - debtDue) };
}

/** How much can be spent until payday. */
export function createPaydayService({ database, clock, user }: ServiceContext) {
  const selectAhead = (sql: Sql, today: Day) =>
    selectExpected(sql, { today, through: addDays(today, PAYDAY_HORIZON_DAYS) });

  return {
    /** `null` until Eldeki para has been typed. */
    outlook: () =>
      database.read(async (sql): Promise<UntilPayday | null> => {
        const wallet = await findWallet(sql, user.getState());
        if (!wallet) return null;
        const today = clock.today();
        const expected = (await selectAhead(sql, today)).filter(item => concerns(wallet, item));
        const pay = findPay(expected, today);
        const days = { today, payday: paydayOf(pay, today) };

        const cards = [];
        for (const card of wallet.cards)
          cards.push(await selectCardOutlook(sql, card, expected, days));
        const items = [
          ...expected
            .filter(item => item.date < days.payday && !cardOf(item, wallet.cards))
            .map(item => expectedItem(item, today)),
          ...cards.flatMap(({ due }) => due.map(statementItem)),
        ].sort(byDate);
        const atHand = await selectSheet(sql, wallet, today);
        return {
          ...allowanceOf(atHand.totalMinor, items, days),
          atHand,
          payday: days.payday,
          pay,
          items,
          laterDebtMinor: sumOf(cards, ({ laterMinor }) => laterMinor),
        };
      }),

    /** Eldeki para is offered when it helps: Kalan is below zero, and pay is on its way. */
    isOffered: () =>
      database.read(async sql => {
        if ((await wasEverTyped(sql)) || (await offerDeclined.read(sql))) return false;
        const today = clock.today();
        const month = await selectTotals(sql, { from: periodOf(today), to: periodOf(today) });
        return (
          remainingOf(month) < 0 && findPay(await selectAhead(sql, today), today) !== undefined
        );
      }),

    declineOffer: () =>
      database.write(async writer => {
        await offerDeclined.write(writer, true);
        writer.touch('facts');
      }),
  };
}
