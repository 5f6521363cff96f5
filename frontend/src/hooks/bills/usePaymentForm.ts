import { daySchema } from '@evcek/core';
import { z } from 'zod';
import { useServices } from '../../context/services';
import type { Occurrence } from '../../services/bills/occurrences';
import { amountText, chosenCategory, typedAmount } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { usePaidToast } from './usePayRow';
import { useToday } from '../useDates';
import { useLive } from '../useLive';

/** The occurrence that `paymentId` pays, or else the reminder's next. */
export const useOccurrence = (reminderId?: string, paymentId?: string) =>
  useLive(['occurrence', reminderId, paymentId], [], async ({ reminders }) => {
    const next = (await reminders.list()).find(({ id }) => id === reminderId)?.next;
    return next ? { ...next, paymentId: paymentId ?? next.paymentId } : null;
  });

export function usePaymentForm(occurrence: Occurrence) {
  const { reminders } = useServices();
  const announcePaid = usePaidToast();
  return useFormScreen({
    schema: z.object({ amountMinor: typedAmount, categoryId: chosenCategory, date: daySchema }),
    initial: {
      amountMinor: amountText(occurrence.amountMinor),
      categoryId: occurrence.categoryId ?? 'bills',
      date: useToday(),
    },
    async save(payment) {
      announcePaid(
        { ...payment, id: occurrence.paymentId, type: 'expense' },
        await reminders.markPaid(occurrence, payment)
      );
    },
  });
}
