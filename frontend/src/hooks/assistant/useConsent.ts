import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { ask } from '../../stores/question';
import { useAction } from '../useAction';
import { useLive } from '../useLive';

/** Whether questions may go to an outside model. Consent is given only after reading what is sent. */
export function useConsent() {
  const { t } = useTranslation();
  const { assistant } = useServices();
  const { run, runIfSure } = useAction();
  const wording = { title: t('assistant.consent.title'), text: t('assistant.consent.text') };

  return {
    state: useLive(['modelConsent'], ['chat'], assistant.consent).data ?? 'unasked',

    /** Says whether the user chose either way. */
    async request() {
      const choice = await ask({
        ...wording,
        answers: [
          { label: t('assistant.consent.give'), value: 'given' },
          { label: t('assistant.consent.refuse'), value: 'refused' },
        ],
      });
      if (choice) await assistant.setConsent(choice);
      return choice !== null;
    },

    switchTo: (on: boolean) =>
      on
        ? runIfSure({ ...wording, label: t('assistant.consent.allow') }, () =>
            assistant.setConsent('given')
          )
        : run(() => assistant.setConsent('refused')),
  };
}
