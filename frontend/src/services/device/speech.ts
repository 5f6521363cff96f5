import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { dictate } from './dictation';
import type { Speech } from './speech.types';

export const speech: Speech = {
  async listen(listening) {
    // Expo Go lacks the native module, and there the import itself would end the app.
    if (!requireOptionalNativeModule('ExpoSpeechRecognition')) return 'unavailable';
    const { ExpoSpeechRecognitionModule: recogniser } = await import('expo-speech-recognition');
    if (!recogniser.isRecognitionAvailable()) return 'unavailable';
    const { granted } = await recogniser.requestPermissionsAsync();
    if (!granted) return 'denied';

    const trouble = await dictate(recogniser, listening);
    try {
      // The library never gives the audio session back, so other apps' sound would stay paused.
      if (Platform.OS === 'ios')
        recogniser.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch (error) {
      // iOS throws if the microphone is still closing, which is no reason to lose the question.
      console.warn(error);
    }
    return trouble;
  },
};
