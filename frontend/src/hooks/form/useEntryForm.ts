import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAction } from '../useAction';
import { useProblemWords } from '../useProblemWords';

export interface Submission {
  submit: () => void;
  saving: boolean;
  /** Why the last save did not go through. What was typed is still there. */
  failure: string | undefined;
}

export interface EntryFormOptions<Values extends FieldValues, Saved> {
  schema: z.ZodType<Saved, Values>;
  initial: NoInfer<Values>;
  /** Resolving to `false` means that nothing was saved, as when the user backs out of a question. */
  save: (values: NoInfer<Saved>) => Promise<unknown>;
}

/** A form checked by a schema. A double tap saves once. */
export function useEntryForm<Values extends FieldValues, Saved extends FieldValues>({
  schema,
  initial,
  save,
}: EntryFormOptions<Values, Saved>) {
  const { t } = useTranslation();
  const wordProblem = useProblemWords();
  const { run, busy } = useAction();
  const [failure, setFailure] = useState<string>();
  const form = useForm<Values, unknown, Saved>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });

  const submit = () =>
    run(async () => {
      setFailure(undefined);
      await form
        .handleSubmit(values => save(values))()
        .catch((error: unknown) => setFailure(wordProblem(error, t('common.saveFailed'))));
    }, form.control);

  return { ...form, submit, saving: busy, failure };
}
