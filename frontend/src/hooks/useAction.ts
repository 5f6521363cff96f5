import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Undo } from '../services/database/database';
import { confirm } from '../stores/question';
import { showToast, type ToastContent } from '../stores/toast';
import { useProblemWords } from './useProblemWords';

/** Runs what a tap starts: once at a time, and with any failure put in words in a toast. */
export function useAction() {
  const { t } = useTranslation();
  const wordProblem = useProblemWords();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(work: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    work()
      .catch((error: unknown) => showToast({ text: wordProblem(error) }))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  const runIfSure = (question: Parameters<typeof confirm>[0], work: () => Promise<unknown>) =>
    run(async () => {
      if (await confirm(question)) await work();
    });

  function offerUndo(text: string, undo: Undo, more: ToastContent['actions'] = []) {
    showToast({ text, actions: [...more, { label: t('common.undo'), onPress: () => run(undo) }] });
  }

  return { run, runIfSure, busy, offerUndo };
}
