import type { Period } from '@evcek/core';
import { useToday } from '../useDates';
import { useLive, useDeferredRead } from '../useLive';
import { useScope } from '../useScope';

export const PAYMENT_TABLES = ['transaction', 'template', 'reminder'] as const;

export function useEstimate(period: Period) {
  const { scope } = useScope();
  return useLive(['estimate', period, scope, useToday()], PAYMENT_TABLES, ({ outlook }) =>
    outlook.estimate(period, scope)
  );
}

export function useDuePayments(period: Period, limit: number) {
  const { scope } = useScope();
  return useDeferredRead(
    useLive(['due', period, scope, limit, useToday()], PAYMENT_TABLES, ({ outlook }) =>
      outlook.duePayments(period, scope, limit)
    )
  );
}

export function useExpectedIncome(period: Period, limit: number) {
  const { scope } = useScope();
  return useDeferredRead(
    useLive(['expected', period, scope, limit, useToday()], ['transaction'], ({ outlook }) =>
      outlook.expectedIncome(period, scope, limit)
    )
  );
}
