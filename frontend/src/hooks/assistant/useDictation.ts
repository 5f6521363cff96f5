import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { SpeechTrouble } from '../../services/device/speech.types';

/** The microphone. It closes when the speaker pauses, on `stop` and on leaving the screen. */
export function useDictation() {
  const { t } = useTranslation();
  const { assistant } = useServices();
  const [state, setState] = useState<'listening' | SpeechTrouble | null>(null);
  const turn = useRef<AbortController>(null);
  const stop = () => turn.current?.abort();

  useEffect(() => stop, []);

  async function listen(onHeard: (text: string) => void) {
    const own = new AbortController();
    turn.current = own;
    setState('listening');
    const trouble = await assistant
      .listen({
        language: t('assistant.speechLanguage'),
        signal: own.signal,
        onHeard(text) {
          if (turn.current === own) onHeard(text);
        },
      })
      .catch(() => 'unavailable' as const);
    if (turn.current === own) setState(trouble);
  }

  return {
    listening: state === 'listening',
    trouble: state === 'listening' ? null : state,
    listen,
    stop,
    /** Stops, and drops any words still on their way. */
    dismiss() {
      stop();
      turn.current = null;
      setState(null);
    },
  };
}
