import {
  addMonths,
  type Card,
  cardFromReminder,
  closingDateOf,
  comparePlain,
  looksLikeStatement,
  monthsBetween,
  nextDueOf,
  periodsFrom,
  type Scope,
  statementDueDate,
  sumOf,
} from '@evcek/core';
import { findBill, selectBills } from '../bills/billQueries';
import { removeBill } from '../bills/billWrites';
import type { ServiceContext } from '../context';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import {
  countCardRows,
  selectCardBills,
  selectCardRows,
  selectCards,
  type StoredBook,
  type StoredCard,
} from './cardQueries';
import { findBook, requireBook } from './statements';
import { correctStatement } from './statementWrites';

export type CardValues = Pick<Card, 'name' | 'closingDay' | 'dueDay'> &
  Partial<Card> & { scope: Scope };

export interface CardUse {
  card: StoredCard;
  rows: number;
  personalRows: number;
  /** The names of the personal bills that are paid with it. While it has any, it stays personal. */
  personalBills: string[];
  /** Another member's records cannot leave the household, so such a card stays shared. */
  usedByOthers: boolean;
}

/** New days are for what is ahead. Statements that were billed or paid keep the dates they had. */
async function keepPastDates(writer: RecordWriter, book: StoredBook) {
  const billed = book.corrections.filter(({ bankTotalMinor }) => bankTotalMinor !== undefined);
  const paid = book.payments.filter(({ period, date }) => date >= closingDateOf(book, period));
  const periods = [...billed, ...paid].map(({ period }) => period).sort(comparePlain);
  const [first, last] = [periods[0], periods[periods.length - 1]];
  if (!first || !last) return;
  for (const period of periodsFrom(addMonths(first, -1), monthsBetween(first, last) + 2)) {
    await correctStatement(
      writer,
      { cardId: book.card.id, period },
      { closingDate: closingDateOf(book, period), dueDate: statementDueDate(book, period) }
    );
  }
}

/** Statements and payments live in their card's space, and a shared card has only shared rows. */
async function moveWithCard(writer: RecordWriter, book: StoredBook, scope: Scope) {
  await writer.patchMany(
    'statement',
    book.corrections.map(row => [row, { scope }])
  );
  await writer.patchMany(
    'cardPayment',
    book.payments.map(row => [row, { scope }])
  );
  if (scope === 'personal') return;
  const rows = await selectCardRows(writer, book.card.id);
  await writer.patchMany(
    'transaction',
    rows.map(row => [row, { scope }])
  );
}

async function selectUse(sql: Sql, { card, corrections, payments }: StoredBook): Promise<CardUse> {
  const groups = await countCardRows(sql, card.id);
  const bills = [
    ...(await selectCardBills(sql, 'template', card.id)),
    ...(await selectCardBills(sql, 'reminder', card.id)),
  ];
  const isPersonal = ({ scope }: { scope: Scope }) => scope === 'personal';
  const byOthers = [...groups, ...bills, ...corrections, ...payments].some(
    ({ createdBy }) => createdBy !== card.createdBy
  );
  return {
    card,
    rows: sumOf(groups, ({ count }) => count),
    personalRows: sumOf(groups.filter(isPersonal), ({ count }) => count),
    personalBills: [...new Set(bills.filter(isPersonal).map(({ title }) => title))],
    usedByOthers: byOthers && !isPersonal(card),
  };
}

export function createCardService({ database, clock, newId }: ServiceContext) {
  return {
    choices: async () => ({ cards: await database.read(selectCards) }),

    use: (id: string) =>
      database.read(async sql => {
        const book = await findBook(sql, id);
        return book && selectUse(sql, book);
      }),

    /** The card that a statement reminder would become. */
    draftFrom: (reminderId: string) =>
      database.read(async (sql): Promise<CardValues | null> => {
        const bill = await findBill(sql, { reminderId });
        if (!bill?.reminder) return null;
        const { dueDate, leadDays } = bill.reminder;
        const next = nextDueOf(bill, clock.today()) ?? { date: dueDate, owedMinor: null };
        return { ...cardFromReminder(bill, next, clock.today()), leadDays, scope: bill.scope };
      }),

    /** The reminders that seem to stand for a card's statement. */
    statementReminders: () =>
      database.read(async sql =>
        (await selectBills(sql)).filter(looksLikeStatement).flatMap(bill => bill.reminder ?? [])
      ),

    /** A reminder that the card replaces is deleted. What was paid on it stays. */
    add: (values: CardValues, replacedReminderId?: string) =>
      database.write(async writer => {
        const id = newId();
        await writer.put('card', { ...values, id });
        const replaced = await findBill(writer, { reminderId: replacedReminderId });
        if (replaced) await removeBill(writer, replaced);
        return id;
      }),

    update: (opened: StoredCard, values: CardValues) =>
      database.write(async writer => {
        if (values.closingDay !== opened.closingDay || values.dueDay !== opened.dueDay)
          await keepPastDates(writer, await requireBook(writer, opened.id));
        const book = await requireBook(writer, opened.id);
        await writer.patch('card', opened, values);
        if (values.scope !== opened.scope) await moveWithCard(writer, book, values.scope);
      }),

    /** Its rows and bills stay, and no longer name a card. */
    remove: (id: string) =>
      database.writeUndoable(async writer => {
        const { card, corrections, payments } = await requireBook(writer, id);
        const noCard = { cardId: undefined };
        const rows = await selectCardRows(writer, id);
        await writer.patchMany(
          'transaction',
          rows.map(row => [row, noCard])
        );
        for (const kind of ['template', 'reminder'] as const) {
          const bills = await selectCardBills(writer, kind, id);
          await writer.patchMany(
            kind,
            bills.map(bill => [bill, noCard])
          );
        }
        await writer.removeMany('statement', corrections);
        await writer.removeMany('cardPayment', payments);
        await writer.remove('card', card);
      }),
  };
}
