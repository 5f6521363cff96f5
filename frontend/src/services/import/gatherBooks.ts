import {
  addDays,
  addMonths,
  addMonthsToDay,
  type Day,
  foldText,
  type ImportLine,
  isDefaultCategoryId,
  MAX_INSTALMENTS,
  periodOf,
} from '@evcek/core';
import {
  accountKeyOf,
  type Books,
  type Candidate,
  type CardState,
  type Choices,
  daysAround,
  DUE_DAYS,
  type KeyedLine,
  lineIdOf,
  PURCHASE_DAYS,
  TYPED_DAYS,
  wholePriceOf,
} from '@evcek/core/src/rules/import';
import { catalogues } from '../../i18n';
import { type Expected, selectExpected } from '../bills/expected';
import { selectBook, selectCards } from '../cards/cardQueries';
import { selectRun } from '../cards/statements';
import type { NamedCategory } from '../categories/categoryService';
import { batchesOf } from '../database/batches';
import type { Sql } from '../database/sqlDriver';
import { pace } from '../export/steps';
import type { LedgerRow } from '../ledger/ledgerQueries';
import { cardsByDigits } from './importFacts';
import * as queries from './importQueries';

export interface BooksRequest {
  lines: readonly KeyedLine[];
  choices: Choices;
  categories: readonly NamedCategory[];
  userId: string;
  today: Day;
}

interface Span {
  first: Day;
  last: Day;
  today: Day;
}

/** An instalment that is printed with its purchase's date belongs to a later month. */
function daysOf({ date, instalment, source }: KeyedLine) {
  if (!date) return [];
  return instalment && source !== 'app'
    ? [date, addMonthsToDay(date, instalment.number - 1)]
    : [date];
}

/** A part is printed with its purchase's date, or with its own. */
const purchaseDaysOf = ({ date, instalment }: KeyedLine) =>
  date && instalment ? [date, addMonthsToDay(date, 1 - instalment.number)] : [];

/** The whole liras that a part's purchase can have been typed with. */
function wholeLirasOf(line: KeyedLine) {
  const { least = 0, most = 0 } = wholePriceOf(line) ?? {};
  const first = Math.floor(least / 100);
  return Array.from({ length: Math.floor(most / 100) - first + 1 }, (_, step) => first + step);
}

const isOwedInFull = ({ occurrence, type, categoryId }: Expected) =>
  occurrence && (type === 'income' || categoryId === 'rent' || !!occurrence.bill.leaseStart);

async function selectLinesByRow(sql: Sql, rowIds: readonly string[]) {
  const linesOf = new Map<string, ImportLine[]>();
  const stepDone = pace(rowIds.length);
  for (const ids of batchesOf(rowIds)) {
    for (const line of await queries.selectLines(sql, 'rowId', ids))
      linesOf.set(line.rowId, [...(linesOf.get(line.rowId) ?? []), line]);
    await stepDone(ids.length);
  }
  return linesOf;
}

async function selectCandidates(
  sql: Sql,
  lines: readonly KeyedLine[],
  { first, last, today }: Span
) {
  const rows = new Map<string, LedgerRow>();
  const add = (found: LedgerRow[]) => found.forEach(row => rows.set(row.id, row));
  const stepDone = pace(lines.length);
  for (const batch of batchesOf(lines)) {
    const days = daysAround(batch.flatMap(daysOf), TYPED_DAYS);
    add(
      await queries.selectWithAmounts(
        sql,
        days,
        batch.map(line => line.amountMinor)
      )
    );
    const parts = batch.filter(wholePriceOf);
    if (parts.length > 0) {
      const near = daysAround(parts.flatMap(purchaseDaysOf), TYPED_DAYS);
      add(await queries.selectWithLiras(sql, near, parts.flatMap(wholeLirasOf)));
    }
    await stepDone(batch.length);
  }
  add(await queries.selectDueRows(sql, daysAround(lines.flatMap(daysOf), DUE_DAYS)));
  if (lines.some(line => line.instalment)) {
    const [from, to] = [
      addMonthsToDay(first, -MAX_INSTALMENTS),
      addMonthsToDay(last, MAX_INSTALMENTS),
    ];
    add(await queries.selectPlanRows(sql, from, to));
  }

  const expected = await selectExpected(sql, {
    today,
    from: addDays(first, -DUE_DAYS),
    through: addDays(last, DUE_DAYS),
    withArrears: true,
  });
  add(expected.flatMap(({ row, occurrence }) => (row && occurrence ? row : [])));
  const linesOf = await selectLinesByRow(sql, [...rows.keys()]);
  const payable = new Set(expected.map(item => item.row?.id));
  const owedInFull = new Set(expected.filter(isOwedInFull).map(({ id }) => id));
  return [
    ...Array.from(rows.values(), (row): Candidate => ({
      ...row,
      isRow: true,
      owedInFull: row.status === 'planned' && owedInFull.has(row.id),
      lines: linesOf.get(row.id),
      exactOnly:
        row.status === 'planned' ? !payable.has(row.id) : row.statementPeriod !== undefined,
    })),
    ...expected
      .filter(item => !item.row)
      .map(({ occurrence, title, ...item }): Candidate => ({
        ...item,
        note: title,
        status: 'planned',
        instalment: null,
        isRow: false,
        owedInFull: owedInFull.has(item.id),
      })),
  ];
}

async function selectCardStates(sql: Sql, { first, last }: Span) {
  const digits = Object.entries(await cardsByDigits.read(sql));
  const states: CardState[] = [];
  for (const card of await selectCards(sql)) {
    if (card.archived) continue;
    const book = await selectBook(sql, card);
    // A row is carried on until the next statement that has a bank total.
    const periods = [addMonths(periodOf(last), 1), ...book.corrections.map(({ period }) => period)];
    const run = await selectRun(sql, book, {
      from: addMonths(periodOf(first), -2),
      to: periods.reduce((latest, period) => (period > latest ? period : latest)),
    });
    const linesOf = await selectLinesByRow(
      sql,
      book.payments.map(({ id }) => id)
    );
    states.push({
      ...book,
      payments: book.payments.map(payment => ({ ...payment, lines: linesOf.get(payment.id) })),
      run,
      accountKeys: [
        ...digits.flatMap(([last4, id]) => (id === card.id ? accountKeyOf(last4) : [])),
        ...(await queries.selectCardAccounts(sql, card.id)),
      ],
    });
  }
  return states;
}

const namesOf = ({ name, ids }: NamedCategory) =>
  ids
    .filter(isDefaultCategoryId)
    .flatMap(id => Object.values(catalogues).map(words => words.defaultCategories[id]))
    .concat(name)
    .map(foldText);

/** Reads only what the lines can touch, so the work grows with the file and not with the ledger. */
export async function gatherBooks(sql: Sql, request: BooksRequest): Promise<Books> {
  const { choices, categories, today } = request;
  const lines = request.lines.map((line, index) => {
    const { date = line.date, amountMinor = line.amountMinor } = choices.lines[index] ?? {};
    return choices.lines[index] ? { ...line, date, amountMinor } : line;
  });
  const days = [...new Set(lines.flatMap(daysOf))].sort();
  const span = { first: days[0] ?? today, last: days.at(-1) ?? today, today };

  const stored: ImportLine[] = [];
  const rowStates: Books['rowStates'] = new Map();
  const stepDone = pace(lines.length);
  for (const batch of batchesOf(lines)) {
    const found = await queries.selectLines(
      sql,
      'key',
      batch.map(line => line.key)
    );
    const ids = [
      ...found.map(line => line.rowId),
      ...batch.map(line => lineIdOf(line, choices.cardId)),
    ];
    for (const { id, state } of await queries.selectRowStates(sql, ids)) rowStates.set(id, state);
    stored.push(...found);
    await stepDone(batch.length);
  }

  const offered = categories.filter(({ archived }) => !archived);
  const mainIds = new Map(offered.flatMap(({ id, ids }) => ids.map(one => [one, id] as const)));
  const habits = (await queries.selectHabits(sql, request.userId, span.last)).flatMap(habit => {
    const categoryId = mainIds.get(habit.categoryId);
    return categoryId ? { ...habit, categoryId } : [];
  });
  const paymentDays = lines.filter(line => line.kind === 'cardPayment').flatMap(daysOf);
  return {
    today,
    rowStates,
    habits,
    lines: stored,
    candidates: await selectCandidates(sql, lines, span),
    cards: choices.cardId || paymentDays[0] ? await selectCardStates(sql, span) : [],
    cardless: await queries.selectCardless(sql, daysAround(paymentDays, PURCHASE_DAYS, 0)),
    categories: categories.map(category => ({ ...category, names: namesOf(category) })),
  };
}
