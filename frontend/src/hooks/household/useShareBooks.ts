import { type Period, periodOf } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { SharingChoice } from '../../services/household/sharedBooksService';
import { useTotals } from '../ledger/useLedger';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { useLive } from '../useLive';
import { useGoBack } from '../useNavigate';

export function useShareBooks() {
  const { t } = useTranslation();
  const { sharedBooks } = useServices();
  const { run, busy, offerUndo } = useAction();
  const goBack = useGoBack();
  const thisMonth = periodOf(useToday());
  const [choice, setChoice] = useState<SharingChoice>({
    from: thisMonth,
    recurring: true,
    budgets: true,
  });

  const { from } = choice;
  const filter = { scope: 'personal', from } as const;
  const transactions = useTotals(filter).data?.count ?? 0;
  const counts = useLive(['sharingPreview', from], ['template', 'reminder', 'budget'], () =>
    sharedBooks.preview(from)
  ).data;
  const extras = (['recurring', 'budgets'] as const)
    .map(name => ({
      name,
      count: counts?.[name] ?? 0,
      on: choice[name],
      onChange: (on: boolean) => setChoice({ ...choice, [name]: on }),
    }))
    .filter(({ count }) => count > 0);

  return {
    filter,
    extras,
    busy,
    ready: counts !== undefined && (transactions > 0 || extras.some(({ on }) => on)),
    /** No later than this month, or the household would expect templates that are already paid. */
    setFrom: (period: Period) =>
      setChoice({ ...choice, from: period < thisMonth ? period : thisMonth }),
    share: () =>
      run(async () => {
        offerUndo(t('shareBooks.done'), await sharedBooks.share(choice));
        goBack();
      }),
  };
}
