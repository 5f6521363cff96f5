import { type Period, periodOf } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { BILL_TABLES } from '../../services/bills/billQueries';
import type { SharingChoice } from '../../services/household/sharing';
import type { LedgerPage } from '../../services/ledger/ledgerQueries';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { useLive, useLivePages } from '../useLive';
import { useGoBack } from '../useNavigate';
import { useSharingSwitches } from './useSharingSwitches';

const TABLES = [...BILL_TABLES, 'budget', 'holding'] as const;

export function useShareBooks() {
  const { t } = useTranslation();
  const { sharedBooks } = useServices();
  const { run, busy, offerUndo } = useAction();
  const goBack = useGoBack();
  const thisMonth = periodOf(useToday());
  const [choice, setChoice] = useState<SharingChoice>({ from: thisMonth });

  const preview = useLive(['sharingPreview', choice], TABLES, () => sharedBooks.preview(choice));
  const pages = useLivePages<LedgerPage>(['sharingRows', choice], TABLES, (_, after) =>
    sharedBooks.page(choice, after)
  );
  const groups = useSharingSwitches(preview.data, choice.from);
  const count = preview.data?.count ?? 0;

  return {
    from: choice.from,
    groups,
    count,
    pages,
    busy,
    ready: count > 0 || groups.some(({ switches }) => switches.some(({ on }) => on)),
    /** No later than this month, or the household would expect templates that are already paid. */
    setFrom: (period: Period) =>
      setChoice({ ...choice, from: period < thisMonth ? period : thisMonth }),
    setSwitch: (id: string, on: boolean) =>
      setChoice(({ from, switched }) => ({ from, switched: { ...switched, [id]: on } })),
    share: () =>
      run(async () => {
        offerUndo(t('shareBooks.done'), await sharedBooks.share(choice));
        goBack();
      }),
  };
}
