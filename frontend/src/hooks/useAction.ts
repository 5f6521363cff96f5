import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Undo } from '../services/database/database';
import { confirm } from '../stores/question';
import { guardLastTap, lastTappedControl } from '../stores/tapGuard';
import { showEarlierUndo, showToast, showUndoToast, type ToastContent } from '../stores/toast';
import { useProblemWords } from './useProblemWords';

/** Runs what a tap starts, and puts any failure in words in a toast. */
export function useAction() {
  const { t } = useTranslation();
  const wordProblem = useProblemWords();
  const [running] = useState(() => new Set<unknown>());
  const [busy, setBusy] = useState(false);

  /** A control whose work is still running starts no more. Any other control does. */
  function run(work: () => Promise<unknown>, control = lastTappedControl()) {
    if (running.has(control)) return;
    running.add(control);
    setBusy(true);
    work()
      .catch((error: unknown) => showToast({ text: wordProblem(error) }))
      .finally(() => {
        running.delete(control);
        setBusy(running.size > 0);
      });
  }

  const runIfSure = (question: Parameters<typeof confirm>[0], work: () => Promise<unknown>) =>
    run(async () => {
      if (await confirm(question)) await work();
    });

  /** For what has moved a row. `text` names what it acted on. */
  function offerUndo(text: string, undo: Undo, more: ToastContent['actions'] = []) {
    function onPress() {
      showEarlierUndo();
      run(undo, undo);
    }
    guardLastTap();
    showUndoToast({ text, actions: [...more, { label: t('common.undo'), onPress }] });
  }

  return { run, runIfSure, busy, offerUndo };
}
