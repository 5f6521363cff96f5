import { requireOptionalNativeModule } from 'expo';
import { dictate } from './dictation';
import type { Speech } from './speech.types';

export const speech: Speech = {
  async listen(listening) {
    // Expo Go lacks the native module, and there the import itself would end the app.
    if (!requireOptionalNativeModule('ExpoSpeechRecognition')) return 'unavailable';
    const { ExpoSpeechRecognitionModule: recogniser } = await import('expo-speech-recognition');
    if (!recogniser.isRecognitionAvailable()) return 'unavailable';
    const { granted } = await recogniser.requestPermissionsAsync();
    return granted ? dictate(recogniser, listening) : 'denied';
  },
};
