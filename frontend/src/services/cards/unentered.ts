import {
  addMonths,
  comparePlain,
  type Day,
  MAX_AMOUNT_MINOR,
  type Period,
  statementIds,
} from '@evcek/core';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { selectUnentered, takeChangedCards } from './cardQueries';
import { findBook, selectStatements } from './statements';

const AUTOMATIC = { automatic: true };

/** One expense for each statement whose bank total is above what was entered. */
async function wantedRows(sql: Sql, cardId: string, since: Period, today: Day) {
  const book = await findBook(sql, cardId);
  const billed = (book?.corrections ?? [])
    .filter(({ period, bankTotalMinor }) => period >= since && bankTotalMinor !== undefined)
    .map(({ period }) => period)
    .sort(comparePlain);
  const [from, to] = [billed[0], billed[billed.length - 1]];
  if (!book || !from || !to) return [];
  return (await selectStatements(sql, book, { from, to }, today))
    .filter(({ differenceMinor }) => differenceMinor > 0)
    .map(({ period, closingDate, differenceMinor }) => ({
      id: statementIds.unentered(cardId, period),
      scope: book.card.scope,
      type: 'expense' as const,
      status: 'realised' as const,
      amountMinor: Math.min(differenceMinor, MAX_AMOUNT_MINOR),
      date: closingDate,
      cardId,
      statementPeriod: period,
    }));
}

/**
 * Brings "Girilmemiş kart harcaması" up to date. It runs before every commit, so the row is never
 * seen beside the purchase that replaces it. Each phone works it out from the same records.
 */
export async function keepUnentered(writer: RecordWriter, today: Day, note: () => string) {
  for (const { cardId, since } of await takeChangedCards(writer)) {
    // A closing that the bank moved can hold the first days of the next month.
    const from = addMonths(since, -1);
    const wanted = await wantedRows(writer, cardId, from, today);
    // A first pull can bring a household's card before the user's record names that household.
    if (wanted[0]?.scope === 'household' && !writer.user.householdId) continue;
    const held = await selectUnentered(writer, cardId, from);
    const heldAs = ({ id, scope }: (typeof wanted)[number]) =>
      held.find(row => row.id === id && row.scope === scope);
    const kept = wanted.map(heldAs);

    const spare = held.filter(row => !kept.includes(row));
    await writer.removeMany('transaction', spare, AUTOMATIC);
    await writer.patchMany(
      'transaction',
      wanted.flatMap((row, index) => (kept[index] ? [[kept[index], row]] : [])),
      AUTOMATIC
    );
    await writer.putMany(
      'transaction',
      wanted
        .filter(row => !heldAs(row))
        .map(row => ({ ...row, categoryId: 'otherExpense', note: note() })),
      AUTOMATIC
    );
  }
}
