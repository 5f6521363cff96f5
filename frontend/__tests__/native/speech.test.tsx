import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { speech } from '../../src/services/device/speech';

const events = new EventEmitter();
const mockRecogniser = {
  isRecognitionAvailable: () => true,
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  start: jest.fn(),
  setAudioSessionActiveIOS: jest.fn(),
  addListener(name: string, listener: () => void) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
jest.mock('expo', () => ({ requireOptionalNativeModule: () => mockRecogniser }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: mockRecogniser }));

const listen = () =>
  speech.listen({ language: 'tr-TR', onHeard: jest.fn(), signal: new AbortController().signal });

beforeEach(() => jest.clearAllMocks());

test.each([
  ['end', null],
  ['error', 'silent'],
])('fault, voice: after an %s, iOS gives the sound back to other apps', async (event, trouble) => {
  mockRecogniser.start.mockImplementationOnce(() => events.emit(event, { error: 'no-speech' }));
  expect(await listen()).toBe(trouble);
  expect(mockRecogniser.setAudioSessionActiveIOS.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[false, { notifyOthersOnDeactivation: true }]] : []
  );
});

test('a refused microphone is never opened', async () => {
  mockRecogniser.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await listen()).toBe('denied');
  expect(mockRecogniser.start).not.toHaveBeenCalled();
});
