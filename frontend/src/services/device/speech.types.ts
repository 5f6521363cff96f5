export type SpeechTrouble = 'denied' | 'unavailable' | 'silent';

export interface Listening {
  /** A tag such as tr-TR. */
  language: string;
  /** Called with all that has been heard so far. */
  onHeard: (text: string) => void;
  /** Closes the microphone. The last words may still arrive after it. */
  signal: AbortSignal;
}

export interface Speech {
  /** Listens until the speaker pauses. Resolves with what went wrong, if anything did. */
  listen(listening: Listening): Promise<SpeechTrouble | null>;
}
