import {
  addMonths,
  cardDebtOf,
  type CardStatement,
  comparePlain,
  countedPayments,
  type Day,
  freePaymentId,
  momentAt,
  openingPeriodOf,
  openPeriodOf,
  statementIds,
  statementPeriodOn,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import type { RecordKey } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import {
  selectBooks,
  selectCards,
  selectChargedDays,
  type StoredBook,
  type StoredCard,
} from './cardQueries';
import {
  type DueStatement,
  dueStatementsOf,
  findBook,
  requireBook,
  selectStatement,
  selectStatements,
  type StatementKey,
} from './statements';
import { type Corrections, correctStatement, payStatement } from './statementWrites';

export interface CardAccount extends ReturnType<typeof cardDebtOf> {
  card: StoredCard;
  /** Oldest first, up to the last that holds a row. */
  statements: CardStatement[];
  due: DueStatement[];
  hasOlder: boolean;
}

export interface StatementSheet {
  book: StoredBook;
  statement: CardStatement;
  /** The statement before, if nothing was paid on it and its debt came here. */
  unpaidBefore: CardStatement | undefined;
  payments: StoredBook['payments'];
}

async function selectAccount(sql: Sql, book: StoredBook, monthsBack: number, today: Day) {
  const open = openPeriodOf(book, today);
  const used = [
    addMonths(open, -1),
    open,
    ...(await selectChargedDays(sql, book.card)).map(day => statementPeriodOn(book, day)),
    ...[...book.corrections, ...book.payments].map(({ period }) => period),
  ].sort(comparePlain);
  const first = openingPeriodOf(book) ?? used[0] ?? open;
  const wanted = addMonths(open, -monthsBack);
  const run = { from: wanted > first ? wanted : first, to: used[used.length - 1] ?? open };
  const statements = await selectStatements(sql, book, run, today);
  return {
    card: book.card,
    statements,
    due: dueStatementsOf(book, statements, today),
    hasOlder: wanted > first,
    ...cardDebtOf(statements),
  } satisfies CardAccount;
}

/** What is owed on each card, statement by statement, and its payment. */
export function createStatementService({ database, clock, user, newId }: ServiceContext) {
  return {
    accounts: () =>
      database.read(async sql => {
        const accounts: CardAccount[] = [];
        for (const book of await selectBooks(sql, await selectCards(sql)))
          accounts.push(await selectAccount(sql, book, 1, clock.today()));
        return accounts;
      }),

    account: (cardId: string, monthsBack: number) =>
      database.read(async (sql): Promise<CardAccount | null> => {
        const book = await findBook(sql, cardId);
        return book && selectAccount(sql, book, monthsBack, clock.today());
      }),

    find: ({ cardId, period }: StatementKey) =>
      database.read(async (sql): Promise<StatementSheet | null> => {
        const book = await findBook(sql, cardId);
        if (!book) return null;
        const run = { from: addMonths(period, -1), to: period };
        const [before, statement] = await selectStatements(sql, book, run, clock.today());
        if (!before || !statement) return null;
        return {
          book,
          statement,
          unpaidBefore: before.state === 'carried' && before.paidMinor === 0 ? before : undefined,
          payments: countedPayments(book).filter(payment => payment.period === period),
        };
      }),

    correct: (key: StatementKey, values: Corrections) =>
      database.write(writer => correctStatement(writer, key, values)),

    /** Pays all that is owed today, unless told otherwise. */
    pay: ({ cardId, period }: StatementKey, actual: { amountMinor?: number; date?: Day } = {}) =>
      database.writeUndoable(async writer => {
        const book = await requireBook(writer, cardId);
        const { owedMinor } = await selectStatement(writer, book, period, clock.today());
        const { amountMinor = owedMinor, date = clock.today() } = actual;
        if (amountMinor <= 0) return;
        // Two members who each mark the same debt as paid mean one payment. Two parts are two.
        const wholeId = (nth: number) => statementIds.wholePayment(cardId, period, nth);
        const id = amountMinor === owedMinor ? freePaymentId(book.payments, wholeId) : newId();
        const author = { userId: user.getState().id, moment: momentAt(clock.now()) };
        await payStatement(writer, { id, cardId, period, amountMinor, date }, author);
      }),

    removePayment: (key: RecordKey) =>
      database.writeUndoable(writer => writer.remove('cardPayment', key)),
  };
}
