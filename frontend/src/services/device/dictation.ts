import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition';
import type { Listening, SpeechTrouble } from './speech.types';

const TROUBLES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechTrouble>> = {
  'not-allowed': 'denied',
  'no-speech': 'silent',
  'speech-timeout': 'silent',
};

/** One turn of listening, the same on a phone and in a browser. */
export function dictate(
  recogniser: typeof ExpoSpeechRecognitionModule,
  { language, onHeard, signal }: Listening
) {
  return new Promise<SpeechTrouble | null>(resolve => {
    if (signal.aborted) {
      resolve(null);
      return;
    }
    const stop = () => recogniser.stop();
    const subscriptions = [
      recogniser.addListener('result', ({ results: [best] }) => {
        if (best?.transcript) onHeard(best.transcript);
      }),
      // iOS does not follow every error with an end.
      recogniser.addListener('error', ({ error }) => finish(TROUBLES[error] ?? 'unavailable')),
      recogniser.addListener('end', () => finish(null)),
    ];

    function finish(trouble: SpeechTrouble | null) {
      for (const subscription of subscriptions) subscription.remove();
      signal.removeEventListener('abort', stop);
      resolve(signal.aborted ? null : trouble);
    }

    signal.addEventListener('abort', stop);
    recogniser.start({ lang: language, interimResults: true });
  });
}
