import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Undo } from '../../services/database/database';
import { putToastAside } from '../../stores/toast';
import { useAction } from '../useAction';
import { useGoBack } from '../useNavigate';
import { useDiscardGuard } from './useDiscardGuard';
import { type EntryFormOptions, useEntryForm } from './useEntryForm';

/** A form that is a route. It closes once saved, and asks before anything typed is dropped. */
export function useFormScreen<Values extends FieldValues, Saved extends FieldValues>({
  save,
  ...options
}: EntryFormOptions<Values, Saved>) {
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

  useDiscardGuard(form.formState.isDirty && !closing);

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
