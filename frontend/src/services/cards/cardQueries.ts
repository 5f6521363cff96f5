import {
  type Charge,
  comparePlain,
  compareTurkish,
  type Day,
  type Period,
  periodOf,
  sumOf,
} from '@evcek/core';
import { selectLive, type Stored, type StoredColumns, toStored } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { NET_AMOUNT } from '../ledger/ledgerQueries';

export type StoredCard = Stored<'card'>;

export interface StoredBook {
  card: StoredCard;
  corrections: Stored<'statement'>[];
  /** Oldest first. */
  payments: Stored<'cardPayment'>[];
}

const OF_CARD = "data ->> 'cardId' = ?";

/** `cardTakes` as SQL over the totals. Its values are the card's id and scope. */
const ON_CARD = "cardId = ? AND scope IN (?, 'household')";

/** By name. */
export const selectCards = async (sql: Sql) =>
  (await selectLive(sql, 'card')).sort((a, b) => compareTurkish(a.name, b.name));

export async function selectBooks(sql: Sql, cards: readonly StoredCard[]): Promise<StoredBook[]> {
  if (cards.length === 0) return [];
  const ids = cards.map(({ id }) => id);
  const ofCards = `data ->> 'cardId' IN (${ids.map(() => '?').join()})`;
  const corrections = await selectLive(sql, 'statement', ofCards, ids);
  const payments = await selectLive(sql, 'cardPayment', ofCards, ids);
  payments.sort((a, b) => comparePlain(a.realisedAt, b.realisedAt));
  return cards.map(card => {
    const belongs = ({ cardId, scope }: Stored<'statement' | 'cardPayment'>) =>
      cardId === card.id && scope === card.scope;
    return { card, corrections: corrections.filter(belongs), payments: payments.filter(belongs) };
  });
}

export async function selectBook(sql: Sql, card: StoredCard): Promise<StoredBook> {
  const [book] = await selectBooks(sql, [card]);
  return book ?? { card, corrections: [], payments: [] };
}

const leftBetween = ({ leftCharges = [] }: StoredCard, from: Day, to: Day) =>
  leftCharges.filter(({ date }) => date >= from && date <= to);

/** A card's charges from one day to another, a line for each day. */
export async function selectCharges(sql: Sql, card: StoredCard, from: Day, to: Day) {
  const days = await sql.query<{ date: Day; status: string; amountMinor: number }>(
    `SELECT date, status, ${NET_AMOUNT} AS amountMinor FROM cardDays
     WHERE ${ON_CARD} AND date BETWEEN ? AND ?`,
    [card.id, card.scope, from, to]
  );
  return days
    .map(({ status, ...day }): Charge => ({ ...day, planned: status === 'planned' }))
    .concat(leftBetween(card, from, to));
}

/** Their sum: whole months, less the days of the first and last month that lie outside. */
export async function selectChargeSum(sql: Sql, card: StoredCard, from: Day, to: Day) {
  if (from > to) return 0;
  const sum = (table: string, span: string) =>
    `(SELECT coalesce(SUM(${NET_AMOUNT}), 0) FROM ${table} WHERE ${ON_CARD} AND ${span})`;
  const [first, last, on] = [periodOf(from), periodOf(to), [card.id, card.scope]];
  const [row] = await sql.query<{ amountMinor: number }>(
    `SELECT ${sum('cardMonths', 'period BETWEEN ? AND ?')}
       - ${sum('cardDays', 'date > ? AND date < ?')}
       - ${sum('cardDays', 'date > ? AND date <= ?')} AS amountMinor`,
    [...on, first, last, ...on, first, from, ...on, to, `${last}-31`]
  );
  return (row?.amountMinor ?? 0) + sumOf(leftBetween(card, from, to), one => one.amountMinor);
}

/** The first and last day with a charge. */
export async function selectChargedDays(sql: Sql, card: StoredCard): Promise<Day[]> {
  const end = (order: string) =>
    `SELECT * FROM (SELECT date FROM cardDays WHERE ${ON_CARD} AND amountMinor <> 0
     ORDER BY date ${order} LIMIT 1)`;
  const on = [card.id, card.scope];
  const rows = await sql.query<{ date: Day }>(`${end('ASC')} UNION ${end('DESC')}`, [...on, ...on]);
  const left = card.leftCharges ?? [];
  return [...rows, ...left.slice(0, 1), ...left.slice(-1)].map(({ date }) => date);
}

/** The cards whose rows, statements or payments changed since this was last called. */
export const takeChangedCards = (sql: Sql) =>
  sql.query<{ cardId: string; since: Period }>('DELETE FROM changedCards RETURNING cardId, since');

/** The rows that stand for a card's unentered spending, from one statement on. */
export async function selectUnentered(sql: Sql, cardId: string, from: Period) {
  const rows = await sql.query<StoredColumns>(
    `SELECT id, scope, createdBy, data FROM records INDEXED BY records_unentered
     WHERE kind = 'transaction' AND ${OF_CARD} AND data ->> 'statementPeriod' >= ?`,
    [cardId, from]
  );
  return rows.map(toStored<'transaction'>);
}

const ENTERED_ROWS = `ledger CROSS JOIN records USING (seq, scope)
  WHERE cardId = ? AND data ->> 'statementPeriod' IS NULL`;

export async function selectCardRows(sql: Sql, cardId: string) {
  const rows = await sql.query<StoredColumns>(
    `SELECT id, scope, createdBy, data FROM ${ENTERED_ROWS}`,
    [cardId]
  );
  return rows.map(toStored<'transaction'>);
}

/** What a card's shared rows come to on each day. */
export async function selectSharedCharges(sql: Sql, cardId: string) {
  const days = await sql.query<{ date: Day; status: string; amountMinor: number; rowId: string }>(
    `SELECT date, status, SUM(${NET_AMOUNT}) AS amountMinor, min(id) AS rowId FROM ${ENTERED_ROWS}
       AND scope = 'household' AND type <> 'income' GROUP BY date, status`,
    [cardId]
  );
  return days.map(({ status, ...day }) => ({ ...day, planned: status === 'planned' }));
}

/** Those of these rows that the phone holds, or knows that its household deleted. */
export async function selectHeldIds(sql: Sql, ids: readonly string[]) {
  const rows = await sql.query<{ id: string }>(
    `SELECT id FROM records WHERE kind = 'transaction' AND id IN (SELECT value FROM json_each(?))
       AND (data IS NOT NULL OR scope = 'household')`,
    [JSON.stringify(ids)]
  );
  return new Set(rows.map(({ id }) => id));
}

export const countCardRows = (sql: Sql, cardId: string) =>
  sql.query<Pick<StoredColumns, 'scope' | 'createdBy'> & { count: number }>(
    `SELECT scope, createdBy, COUNT(*) AS count FROM ${ENTERED_ROWS} GROUP BY 1, 2`,
    [cardId]
  );

export const selectCardBills = <K extends 'template' | 'reminder'>(
  sql: Sql,
  kind: K,
  cardId: string
) => selectLive(sql, kind, OF_CARD, [cardId]);
