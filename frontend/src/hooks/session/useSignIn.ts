import { emailSchema, signInCodeSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../../stores/toast';
import { useEntryForm } from '../form/useEntryForm';
import { useAction } from '../useAction';
import { useSession } from './useSession';

export function useEmailForm(email: string, onSent: (email: string) => void) {
  const session = useSession();
  return useEntryForm({
    schema: z.object({ email: emailSchema }),
    initial: { email },
    async save(values) {
      await session.requestCode(values.email);
      onSent(values.email);
    },
  });
}

export function useCodeForm(email: string) {
  const { t } = useTranslation();
  const session = useSession();
  const { run } = useAction();
  const form = useEntryForm({
    schema: z.object({ code: signInCodeSchema }),
    initial: { code: '' },
    save: ({ code }) => session.signIn(email, code),
  });
  const sendAgain = () =>
    run(async () => {
      await session.requestCode(email);
      form.reset();
      showToast({ text: t('signIn.sentAgain') });
    });
  return { form, sendAgain };
}
