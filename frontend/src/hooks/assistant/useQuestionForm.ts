import { MAX_QUESTION_LENGTH, requiredTextSchema } from '@evcek/core';
import { useState } from 'react';
import { z } from 'zod';
import { useServices } from '../../context/services';
import { isProblem } from '../../services/problem';
import { useEntryForm } from '../form/useEntryForm';
import { useAccount } from '../session/useAccount';
import { useScope } from '../useScope';
import { useConsent } from './useConsent';
import { useDictation } from './useDictation';

const formSchema = z.object({ question: requiredTextSchema(MAX_QUESTION_LENGTH) });

/** The question being typed or spoken. The field is emptied only once the reply is in. */
export function useQuestionForm(lastMessageId: number | undefined) {
  const { assistant } = useServices();
  const { isPremium } = useAccount();
  const { scope } = useScope();
  const dictation = useDictation();
  const consent = useConsent();
  const [pending, setPending] = useState<{ question: string; after?: number }>();
  const [refused, setRefused] = useState(false);
  // It stays on show until the thread holds it, or it would blink out in between.
  if (pending && pending.after !== lastMessageId) setPending(undefined);

  /** Only the server knows whether an outside model answers, so it says when consent is needed. */
  async function send(question: string) {
    try {
      await assistant.ask(question, scope);
      write('');
    } catch (error) {
      if (!isProblem(error, 'consentRequired')) throw error;
      if (await consent.request()) await send(question);
      else setPending(undefined);
    }
  }

  const form = useEntryForm({
    schema: formSchema,
    initial: { question: '' },
    async save({ question }) {
      dictation.dismiss();
      setRefused(false);
      setPending({ question, after: lastMessageId });
      try {
        await send(question);
      } catch (error) {
        setPending(undefined);
        if (!isProblem(error, 'questionLimit')) throw error;
        setRefused(true);
      }
    },
  });

  function write(question: string) {
    form.setValue('question', question);
  }

  return {
    ...form,
    dictation,
    /** The question whose reply is on its way. */
    pending: pending?.question,
    atLimit: refused && !isPremium,

    ask(question: string) {
      write(question);
      form.submit();
    },

    /** What is heard goes after what was already typed. */
    speak() {
      const typed = form.getValues('question').trim();
      void dictation.listen(heard => write(`${typed} ${heard}`.trim()));
    },
  };
}

export type QuestionForm = ReturnType<typeof useQuestionForm>;
