import { KIND_NAMES } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { UnsentEntry } from '../../services/sync/unsentService';
import { confirm } from '../../stores/question';
import { showToast } from '../../stores/toast';
import { useAction } from '../useAction';
import { useLive } from '../useLive';

export const useUnsent = () =>
  useLive(['unsent'], ['unsent', ...KIND_NAMES], ({ unsent }) => unsent.list());

export const useUnsentCount = () =>
  useLive(['unsentCount'], ['unsent'], ({ unsent }) => unsent.count()).data ?? 0;

export function useUnsentActions() {
  const { t } = useTranslation();
  const { unsent } = useServices();
  const { run } = useAction();

  return {
    keep: (entries: UnsentEntry[]) =>
      run(async () => {
        await unsent.keepAsPersonal(entries.map(entry => entry.seq));
        showToast({ text: t('unsent.kept') });
      }),

    discard: (entries: UnsentEntry[]) =>
      run(async () => {
        const sure = await confirm({
          title: t('unsent.discardTitle', { count: entries.length }),
          text: t('common.noWayBack'),
          label: t('common.delete'),
          danger: true,
        });
        if (sure) await unsent.discard(entries.map(entry => entry.seq));
      }),
  };
}
