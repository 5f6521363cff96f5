import { daySchema, nextDueOf, occurrenceIn, type Period } from '@evcek/core';
import { z } from 'zod';
import { type Expected, expectedOccurrence } from '../../services/bills/expected';
import { fallbackCategory } from '../../services/bills/payments';
import { amountText, chosenCategory, typedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useToday } from '../useDates';
import { useLive } from '../useLive';
import { usePay } from './usePayRow';

/** What a bill owes for a month, or else for its oldest unpaid one. */
export function usePaymentSubject(id?: string, period?: Period) {
  const today = useToday();
  return useLive(['payment', id, period], [], async ({ bills }) => {
    const bill = await bills.find({ templateId: id, reminderId: id });
    const occurrence = bill && (period ? occurrenceIn(bill, period) : nextDueOf(bill, today));
    return occurrence ? expectedOccurrence(occurrence) : null;
  });
}

export function usePaymentForm(item: Expected) {
  const pay = usePay();
  return useFormScreen({
    schema: z.object({ amountMinor: typedAmount, categoryId: chosenCategory, date: daySchema }),
    initial: {
      amountMinor: amountText(item.amountMinor),
      categoryId: item.categoryId ?? fallbackCategory(item),
      date: useToday(),
    },
    save: payment => pay(item, payment),
  });
}
