import { useState } from 'react';
import { useAppServices } from '../../context/services';
import type { ServerSession } from '../../services/session/accountGateway';
import { useAction } from '../useAction';

type Step = { name: 'intro' | 'code' | 'done' } | { name: 'confirm'; session: ServerSession };

/** Deletes an account on the strength of a mailed code. Nothing is downloaded or kept. */
export function useDeletionByMail() {
  const { gateway } = useAppServices();
  const { run, busy } = useAction();
  const [step, setStep] = useState<Step>({ name: 'intro' });

  return {
    step,
    busy,
    begin: () => setStep({ name: 'code' }),
    enterCode: async (email: string, code: string) =>
      setStep({ name: 'confirm', session: await gateway.openSession(email, code) }),
    cancel: () => {
      if (step.name === 'confirm') gateway.closeSession(step.session);
      setStep({ name: 'intro' });
    },
    confirm: (session: ServerSession) =>
      run(async () => {
        await gateway.deleteAccount(session);
        setStep({ name: 'done' });
      }),
  };
}
