import { codeIn, emailSchema, SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isProblem } from '../../services/problem';
import { showToast } from '../../stores/toast';
import { useEntryForm } from '../form/useEntryForm';
import { useAction } from '../useAction';
import { useSession } from './useSession';

export type OnCode = (email: string, code: string) => Promise<void>;

const typedCode = z
  .string()
  .transform(text => codeIn(text, SIGN_IN_CODE_LENGTH))
  .pipe(signInCodeSchema);

export function useEmailForm(email: string, onSent: (email: string) => void) {
  const session = useSession();
  const form = useEntryForm({
    schema: z.object({ email: emailSchema }),
    initial: { email },
    async save(values) {
      try {
        await session.requestCode(values.email);
        onSent(values.email);
      } catch (error) {
        if (!isProblem(error, 'addressRefused')) throw error;
        form.setError('email', { message: 'problems.addressRefused' });
      }
    },
  });
  return form;
}

export function useCodeForm(email: string, onCode: OnCode) {
  const { t } = useTranslation();
  const session = useSession();
  const { run } = useAction();
  const form = useEntryForm({
    schema: z.object({ code: typedCode }),
    initial: { code: '' },
    save: ({ code }) => onCode(email, code),
  });
  const sendAgain = () =>
    run(async () => {
      await session.requestCode(email);
      form.reset();
      showToast({ text: t('signIn.sentAgain') });
    });
  return { form, sendAgain };
}
