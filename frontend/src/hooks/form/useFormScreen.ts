import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Undo } from '../../services/database/database';
import { confirm } from '../../stores/question';
import { putToastAside } from '../../stores/toast';
import { useAction } from '../useAction';
import { useGoBack, useStack } from '../useNavigate';
import { type EntryFormOptions, useEntryForm } from './useEntryForm';

/** A form that is a route. It closes once saved, and asks before anything typed is dropped. */
export function useFormScreen<Values extends FieldValues, Saved extends FieldValues>({
  save,
  ...options
}: EntryFormOptions<Values, Saved>) {
  const { t } = useTranslation();
  const stack = useStack();
  const goBack = useGoBack();
  const { run, offerUndo } = useAction();
  const [closing, setClosing] = useState(false);
  /** The screen still takes taps while it slides away. */
  const finished = useRef(false);

  function close() {
    finished.current = true;
    setClosing(true);
  }

  const form = useEntryForm<Values, Saved>({
    ...options,
    async save(values) {
      if (!finished.current && (await save(values)) !== false) close();
    },
  });

  usePreventRemove(form.formState.isDirty && !closing, ({ data }) => {
    const question = { title: t('common.discardTitle'), text: t('common.discardText') };
    void confirm({ ...question, label: t('common.discard'), danger: true }).then(sure => {
      if (sure) stack.dispatch(data.action);
    });
  });

  // An earlier toast would lie over the fields.
  useEffect(putToastAside, []);

  useEffect(() => {
    if (closing) goBack();
  }, [closing, goBack]);

  return {
    ...form,
    /** Leaves without a question. */
    close,
    /** Deletes the form's record, offers undo in a toast with this text, and leaves. */
    closeAfter: (remove: () => Promise<Undo>, text: string) =>
      run(async () => {
        offerUndo(text, await remove());
        close();
      }),
  };
}
