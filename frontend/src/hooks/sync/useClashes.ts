import { KIND_NAMES } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { Undo } from '../../services/database/database';
import type { ClashEntry } from '../../services/sync/clashService';
import { useAction } from '../useAction';
import { useLive } from '../useLive';

/** An entry shows its row as it is now, so a change of any kind can alter or close it. */
export const useClashes = () =>
  useLive(['clashes'], ['clashes', ...KIND_NAMES], ({ clashes }) => clashes.list());

export function useClashActions() {
  const { t } = useTranslation();
  const { clashes } = useServices();
  const { run, offerUndo } = useAction();
  const act = (text: string, work: () => Promise<Undo>) =>
    run(async () => offerUndo(text, await work()));

  return {
    takeLoser: ({ seq }: ClashEntry, name: string) =>
      act(t('clashes.used', { name }), () => clashes.takeLoser(seq)),
    keepOnlyPayment: ({ seq }: ClashEntry, paymentId: string, name: string) =>
      act(t('clashes.used', { name }), () => clashes.keepOnlyPayment(seq, paymentId)),
    dismiss: (entries: ClashEntry[]) =>
      act(t('clashes.dismissed', { count: entries.length }), () =>
        clashes.dismiss(entries.map(entry => entry.seq))
      ),
  };
}
