import type { Period } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { BILL_TABLES } from '../../services/bills/billQueries';
import { canBecomeTemplate } from '../../services/bills/templateService';
import { showToast } from '../../stores/toast';
import { useAccount } from '../session/useAccount';
import { useAction } from '../useAction';
import { useDates } from '../useDates';
import { useLive } from '../useLive';
import { useStack } from '../useNavigate';
import { usePremiumGate } from '../usePremium';

export const useTemplates = (period: Period) =>
  useLive(['templates', period], BILL_TABLES, ({ templates }) => templates.list(period));

export function useTemplateActions() {
  const { t } = useTranslation();
  const { templates } = useServices();
  const dates = useDates();
  const account = useAccount();
  const stack = useStack();
  const withPremium = usePremiumGate();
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
        const open = () =>
          fromTransaction
            ? stack.replace('TemplateForm', { fromTransaction })
            : stack.navigate('TemplateForm');
        if (await templates.hasRoom()) open();
        else withPremium('templateLimit', open);
      }),
  };
}
