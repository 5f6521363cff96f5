import type { Flow, Period } from '@evcek/core';
import { BILL_TABLES } from '../../services/bills/billQueries';
import { DUE_TABLES } from '../../services/bills/outlookService';
import { useToday } from '../useDates';
import { useDeferredRead, useLive } from '../useLive';
import { useScope } from '../useScope';

export function useEstimate(period: Period) {
  const { scope } = useScope();
  return useLive(['estimate', period, scope, useToday()], BILL_TABLES, ({ outlook }) =>
    outlook.estimate(period, scope)
  );
}

/** Due payments, or expected income. */
export function useDueLines(type: Flow, period: Period, limit: number) {
  const { scope } = useScope();
  return useDeferredRead(
    useLive(['due', type, period, scope, limit, useToday()], DUE_TABLES, ({ outlook }) =>
      outlook[type === 'income' ? 'expectedIncome' : 'duePayments'](period, scope, limit)
    )
  );
}

export function useWaitingTemplates(period: Period) {
  const { scope } = useScope();
  const live = useLive(['waiting', period, scope, useToday()], BILL_TABLES, ({ outlook }) =>
    outlook.waitingTemplates(period, scope)
  );
  return live.data ?? [];
}
