import type { Period } from '@evcek/core';
import type { Choices } from '@evcek/core/src/rules/import';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { StoredCard } from '../../services/cards/cardQueries';
import type { Importer, OpenedFile, Preview } from '../../services/import/importer';
import type { PastImport } from '../../services/import/importQueries';
import {
  MAX_FILE_MEGABYTES,
  MAX_ROWS,
  MAX_UNPACKED_MEGABYTES,
  Refusal,
} from '../../services/import/refusal';
import { showToast } from '../../stores/toast';
import { useRestore } from '../export/useRestore';
import { useAction } from '../useAction';
import { useLive } from '../useLive';

const LIMITS = { megabytes: MAX_FILE_MEGABYTES, unpacked: MAX_UNPACKED_MEGABYTES, rows: MAX_ROWS };

/** A file between being read and being saved. */
export interface ImportDraft {
  importer: Importer;
  file: OpenedFile;
  choices: Choices;
  preview: Preview;
  cards: StoredCard[];
}

export type FinishedImport = PastImport & { period?: Period };

/** Picking a file, and what became of the last one. */
export function useImport() {
  const { t } = useTranslation();
  const { imports, backups, cards } = useServices();
  const { run, runIfSure } = useAction();
  const restore = useRestore();
  const past = useLive(['pastImports'], ['importLine', 'transaction'], () => imports.past());
  const [reading, setReading] = useState(false);
  const [undone, setUndone] = useState<number>();
  const [outcome, setOutcome] = useState<{
    draft?: ImportDraft;
    refusal?: string;
    finished?: FinishedImport;
  }>({});

  // Fetched while the user looks for the file. A failure shows once they have picked it.
  useEffect(() => void imports.load().catch(() => undefined), [imports]);

  async function pick() {
    const picked = await imports.pick();
    if (!picked) return;
    setOutcome({});
    setReading(true);
    try {
      if (await backups.recognises(picked)) {
        restore.open(picked);
        return;
      }
      const [file, importer] = [await imports.open(picked), await imports.load()];
      const choices = await importer.firstChoices(file);
      const preview = await importer.preview(file, choices);
      const offered = (await cards.choices()).cards.filter(({ archived }) => !archived);
      setOutcome({ draft: { importer, file, choices, preview, cards: offered } });
    } catch (error) {
      const cause = error instanceof Refusal ? error.reason : 'unopened';
      if (cause === 'unopened') console.warn(error);
      setOutcome({ refusal: t(`importing.refused.${cause}`, LIMITS) });
    } finally {
      setReading(false);
    }
  }

  const undo = ({ id }: PastImport) =>
    runIfSure(
      {
        title: t('importing.undoTitle'),
        text: t('importing.undoText'),
        label: t('common.undo'),
        danger: true,
      },
      async () => {
        await imports.undo(id, setUndone).finally(() => setUndone(undefined));
        setOutcome(({ draft }) => ({ draft }));
        showToast({ text: t('importing.undone') });
      }
    );

  return {
    ...outcome,
    past,
    restore,
    reading,
    /** From 0 to 1, while a large import is being undone. */
    undone,
    undo,
    pick: () => run(pick),
    close: (finished?: FinishedImport) => setOutcome({ finished }),
  };
}
