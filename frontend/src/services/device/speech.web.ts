import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { dictate } from './dictation';
import type { Speech } from './speech.types';

/** A browser asks for the microphone by itself, and reports a refusal as an error. */
export const speech: Speech = {
  listen: async listening =>
    recogniser.isRecognitionAvailable() ? dictate(recogniser, listening) : 'unavailable',
};
