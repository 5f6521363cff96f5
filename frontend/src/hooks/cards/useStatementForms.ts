import {
  addMonths,
  closingDateOf,
  type Day,
  daySchema,
  firstDueDayAfter,
  hasClosed,
  parseDebt,
  writeTypedAmount,
} from '@evcek/core';
import { z } from 'zod';
import { useServices } from '../../context/services';
import type { StatementSheet } from '../../services/cards/statementService';
import type { Corrections } from '../../services/cards/statementWrites';
import { amountText, orEmpty, typedAmount, typedField } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useToday } from '../useDates';

export const optionalTypedDebt = typedField(orEmpty(parseDebt), 'validation.amount');

/** Unlike an empty field, a zero is an answer. */
export const debtText = (minor?: number) => (minor === undefined ? '' : writeTypedAmount(minor));

/** The bank's total and the dates. */
export function useStatementForm(sheet: StatementSheet) {
  const { statements } = useServices();
  const today = useToday();
  const { book, statement } = useOpened(sheet);
  const { period, closingDate, dueDate } = statement;
  const closingOf = (months: number) => closingDateOf(book, addMonths(period, months));

  const form = useFormScreen({
    schema: z
      .object({ bankTotalMinor: optionalTypedDebt, closingDate: daySchema, dueDate: daySchema })
      .refine(one => one.closingDate > closingOf(-1) && one.closingDate < closingOf(1), {
        path: ['closingDate'],
        error: 'statements.wrong.closingDate',
      })
      .refine(one => one.dueDate > one.closingDate, {
        path: ['dueDate'],
        error: 'statements.wrong.dueDate',
      })
      .refine(one => one.bankTotalMinor === null || one.closingDate <= today, {
        path: ['closingDate'],
        error: 'statements.wrong.notClosed',
      }),
    initial: { bankTotalMinor: debtText(statement.bankTotalMinor), closingDate, dueDate },
    async save({ bankTotalMinor, ...days }) {
      const changes = Object.entries({
        ...days,
        bankTotalMinor: bankTotalMinor ?? undefined,
      }).filter(([field, value]) => value !== statement[field as keyof Corrections]);
      if (changes.length > 0)
        await statements.correct({ cardId: book.card.id, period }, Object.fromEntries(changes));
    },
  });

  return {
    ...form,
    /** A due date that the closing has passed moves on with it. */
    closingChanged(day: Day) {
      if (form.getValues('dueDate') <= day)
        form.setValue('dueDate', firstDueDayAfter(day, book.card.dueDay));
    },
  };
}

export function useStatementPaymentForm(sheet: StatementSheet) {
  const { statements } = useServices();
  const today = useToday();
  const { book, statement } = useOpened(sheet);
  const { period, state, dueDate } = statement;
  // With nothing paid and a later statement out, the payment was most likely made and not marked.
  const forgotten = state === 'carried' && statement.paidMinor === 0 && dueDate < today;

  return useFormScreen({
    schema: z.object({
      amountMinor: typedAmount,
      date: daySchema.refine(
        day => !hasClosed(statement) || day >= statement.closingDate,
        'statements.wrong.paidBeforeClosing'
      ),
    }),
    initial: {
      amountMinor: amountText(Math.max(0, statement.owedMinor)),
      date: forgotten ? dueDate : today,
    },
    save: payment => statements.pay({ cardId: book.card.id, period }, payment),
  });
}
