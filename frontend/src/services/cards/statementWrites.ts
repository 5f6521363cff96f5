import {
  type Author,
  type Day,
  endOf,
  type Period,
  periodPaidOn,
  type StatementCorrection,
  statementIds,
} from '@evcek/core';
import type { RecordWriter } from '../database/recordWriter';
import { requireBook, type StatementKey } from './statements';

export type Corrections = Omit<StatementCorrection, keyof StatementKey>;

/** Sets the fields that are given. `undefined` takes a correction back. */
export async function correctStatement(
  writer: RecordWriter,
  { cardId, period }: StatementKey,
  values: Corrections
) {
  const { card, corrections } = await requireBook(writer, cardId);
  const held = corrections.find(correction => correction.period === period);
  if (held) return writer.patch('statement', held, values);
  const id = statementIds.correction(cardId, period);
  return writer.put('statement', { ...values, id, scope: card.scope, cardId, period });
}

export interface StatementPayment {
  id: string;
  cardId: string;
  period?: Period;
  amountMinor: number;
  date: Day;
}

/** Like a row, a payment dated before today had moved the money by the end of its day. */
export async function payStatement(
  writer: RecordWriter,
  payment: StatementPayment,
  { userId, moment }: Author
) {
  const book = await requireBook(writer, payment.cardId);
  await writer.put('cardPayment', {
    ...payment,
    scope: book.card.scope,
    period: periodPaidOn(book, payment.date, payment.period),
    realisedAt: moment < endOf(payment.date) ? moment : endOf(payment.date),
    realisedBy: userId,
  });
}
