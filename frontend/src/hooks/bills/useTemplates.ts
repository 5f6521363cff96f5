import { isInScope, type Period, periodOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { canBecomeTemplate, isWaiting } from '../../services/bills/templateService';
import { showToast } from '../../stores/toast';
import { useAccount } from '../session/useAccount';
import { useAction } from '../useAction';
import { useDates } from '../useDates';
import { useLive } from '../useLive';
import { useStack } from '../useNavigate';
import { useScope } from '../useScope';

export const useTemplates = (period: Period) =>
  useLive(['templates', period], ['template', 'transaction'], ({ templates }) =>
    templates.list(period)
  );

/** The active templates in the scope on show that were never added to a month still ahead or under way. */
export function useWaitingTemplates(period: Period) {
  const { scope } = useScope();
  const templates = useTemplates(period).data ?? [];
  if (period < periodOf(useDates().today)) return [];
  return templates.filter(one => isWaiting(one) && isInScope(one, scope));
}

export function useTemplateActions() {
  const { t } = useTranslation();
  const { templates } = useServices();
  const dates = useDates();
  const account = useAccount();
  const stack = useStack();
  const { run } = useAction();

  return {
    canDrawFrom: (row: LedgerRow) => canBecomeTemplate(row, account.id),

    /** With no ids, adds every active template that the month lacks. */
    addToMonth: (period: Period, ids?: string[]) =>
      run(async () => {
        const count = await templates.addToMonth(period, ids);
        const month = dates.month(period);
        showToast({
          text:
            count > 0
              ? t('templates.applied', { month, count })
              : t('templates.nothingToAdd', { month }),
        });
      }),

    /** At the free limit the paywall comes first, so that nobody fills in a form for nothing. */
    create: (fromTransaction?: string) =>
      run(async () => {
        if (!(await templates.hasRoom())) stack.navigate('Paywall', { reason: 'templateLimit' });
        else if (fromTransaction) stack.replace('TemplateForm', { fromTransaction });
        else stack.navigate('TemplateForm');
      }),
  };
}
