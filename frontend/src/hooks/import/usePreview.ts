import type { Choices, Format, Item, LineChoice } from '@evcek/core/src/rules/import';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { guardLastTap } from '../../stores/tapGuard';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useAction } from '../useAction';
import { useProblemWords } from '../useProblemWords';
import type { FinishedImport, ImportDraft } from './useImport';

/** The user's changes to a preview, and saving it. */
export function usePreview(opened: ImportDraft, onClose: (finished?: FinishedImport) => void) {
  const { t } = useTranslation();
  const { run } = useAction();
  const wordProblem = useProblemWords();
  const { importer, cards } = opened;
  const [choices, setChoices] = useState(opened.choices);
  const [{ file, preview }, setShown] = useState({ file: opened.file, preview: opened.preview });
  const [saving, setSaving] = useState<{ done?: number }>();
  const [failure, setFailure] = useState<string>();
  /** A large file takes a while to read again, and what is tapped meanwhile must wait for it. */
  const latestFile = useRef(Promise.resolve(file));

  const isOfCard = file.layouts.some(({ source }) => source === 'card');
  const edited = Object.keys({ ...choices.lines, ...choices.categories }).length > 0;
  const leave = useDiscardGuard(edited && !saving);

  function choose(changes: Partial<Choices>) {
    if (saving) return;
    const next = { ...choices, ...changes };
    setChoices(next);
    setFailure(undefined);
    run(async () => {
      const read = await latestFile.current;
      setShown({ file: read, preview: await importer.preview(read, next) });
    }, next);
  }

  async function save() {
    if (isOfCard && cards.length > 0 && choices.cardId === undefined) {
      setFailure(t('importing.cardNeeded'));
      return;
    }
    setSaving({});
    try {
      const saved = await importer.save(await latestFile.current, choices, done =>
        setSaving({ done })
      );
      // Dosya seç takes this button's place.
      guardLastTap();
      onClose({ ...saved, period: preview.months[0]?.period });
    } catch (error) {
      setSaving(undefined);
      setFailure(wordProblem(error, t('common.saveFailed')));
    }
  }

  return {
    file,
    choices,
    preview,
    cards,
    isOfCard,
    saving,
    failure,
    choose,
    chooseLine: ({ index }: Item, choice: LineChoice) =>
      choose({ lines: { ...choices.lines, [index]: { ...choices.lines[index], ...choice } } }),
    chooseCategory: ({ like = '' }: Item, id: string) =>
      choose({ categories: { ...choices.categories, [like]: id } }),
    correct(key: string, format: Partial<Format> | null) {
      const before = latestFile.current;
      latestFile.current = importer.correct(file, key, format).catch((error: unknown) => {
        setFailure(wordProblem(error));
        return before;
      });
      // Other columns give other lines, which the choices made so far would not fit.
      choose(!format || format.roles ? { lines: {} } : {});
    },
    save: () => run(save),
    cancel: () => leave(() => onClose()),
  };
}

export type PreviewState = ReturnType<typeof usePreview>;
