import {
  addDays,
  addMonths,
  type Allowance,
  allowanceOf,
  cardOf,
  type Day,
  dayOfMonthOf,
  foldText,
  nextPayOf,
  PAY_CATEGORIES,
  PAYDAY_HORIZON_DAYS,
  paydayOf,
  periodOf,
  remainingOf,
  sumOf,
} from '@evcek/core';
import { z } from 'zod';
import { selectBills } from '../bills/billQueries';
import { billsOutlook, byDate, type Expected, selectPlanned } from '../bills/expected';
import { selectBooks } from '../cards/cardQueries';
import { selectMainIds } from '../categories/categoryQueries';
import type { ServiceContext } from '../context';
import { defineFact } from '../database/facts';
import type { Sql } from '../database/sqlDriver';
import { selectTotals } from '../ledger/ledgerQueries';
import { type AtHandSheet, findWallet, selectSheet, type Wallet } from './atHand';
import {
  concerns,
  expectedItem,
  type PaydayItem,
  selectCardOutlook,
  selectLongOverdue,
} from './paydayItems';
import { wasEverTyped } from './paydayQueries';

const offerDeclined = defineFact('atHandDeclined', z.boolean(), false);

export interface UntilPayday extends Allowance {
  atHand: AtHandSheet;
  payday: Day;
  /** The pay that sets payday, if one is expected. */
  pay: Expected | undefined;
  /** By date. */
  items: PaydayItem[];
  /** Unpaid rows from before last month. They count, but are not among the items. */
  longOverdueMinor: number;
  /** Card debt that falls due on or after payday. */
  laterDebtMinor: number;
}

/** What is expected until the latest possible payday, with the planned rows dated `from` or later. */
async function selectAhead(sql: Sql, from: string, today: Day) {
  const through = addDays(today, PAYDAY_HORIZON_DAYS);
  const bills = billsOutlook(await selectBills(sql), today, periodOf(through));
  const rows = await selectPlanned(sql, bills, { from, through });
  return { bills, ahead: [...rows, ...bills.withNoRow] };
}

async function findPay(sql: Sql, expected: readonly Expected[], today: Day) {
  const mainIdOf = await selectMainIds(sql);
  const payIds = PAY_CATEGORIES.map(mainIdOf);
  const pays = expected
    .filter(({ categoryId }) => payIds.includes(mainIdOf(categoryId ?? '')))
    .map(item => ({
      ...item,
      amountMinor: item.amountMinor ?? 0,
      series: item.occurrence?.bill.id ?? `${dayOfMonthOf(item.date)} ${foldText(item.title)}`,
    }));
  return nextPayOf(pays, today);
}

async function selectUntilPayday(sql: Sql, wallet: Wallet, today: Day): Promise<UntilPayday> {
  const lastMonth = addMonths(periodOf(today), -1);
  const { bills, ahead } = await selectAhead(sql, lastMonth, today);
  const expected = ahead.filter(item => concerns(wallet, item));
  const pay = await findPay(sql, expected, today);
  const payday = paydayOf(pay, today);

  const cards = [];
  for (const book of await selectBooks(sql, wallet.cards))
    cards.push(await selectCardOutlook(sql, book, expected, { today, payday }));
  const items = expected
    .filter(item => item.date < payday && !cardOf(item, wallet.cards))
    .map(item => expectedItem(item, today))
    .concat(cards.flatMap(card => card.items))
    .sort(byDate);
  const longOverdueMinor = await selectLongOverdue(sql, wallet, bills, lastMonth);
  const movements = [...items, { date: today, amountMinor: -longOverdueMinor }];
  const atHand = await selectSheet(sql, wallet, today);
  return {
    ...allowanceOf(atHand.totalMinor, movements, { today, payday }),
    atHand,
    payday,
    pay,
    items,
    longOverdueMinor,
    laterDebtMinor: sumOf(cards, ({ laterMinor }) => laterMinor),
  };
}

/** How much can be spent until payday. */
export function createPaydayService({ database, clock, user }: ServiceContext) {
  return {
    /** `null` until Eldeki para has been typed. */
    outlook: () =>
      database.read(async sql => {
        const wallet = await findWallet(sql, user.getState());
        return wallet && selectUntilPayday(sql, wallet, clock.today());
      }),

    /** Eldeki para is offered when it helps: Kalan is below zero, and pay is on its way. */
    isOffered: () =>
      database.read(async sql => {
        if ((await wasEverTyped(sql)) || (await offerDeclined.read(sql))) return false;
        const today = clock.today();
        const month = await selectTotals(sql, { from: periodOf(today), to: periodOf(today) });
        if (remainingOf(month) >= 0) return false;
        const { ahead } = await selectAhead(sql, today, today);
        return (await findPay(sql, ahead, today)) !== undefined;
      }),

    declineOffer: () =>
      database.write(async writer => {
        await offerDeclined.write(writer, true);
        writer.touch('facts');
      }),
  };
}
