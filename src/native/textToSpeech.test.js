import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { setImmediate } from 'timers/promises';

const nativeModule = {
  getInitStatus: jest.fn(),
  voices: jest.fn(),
  setDefaultLanguage: jest.fn(),
  setDefaultVoice: jest.fn(),
  setDucking: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
  addListener() {},
  removeListeners() {},
};
NativeModules.TextToSpeech = nativeModule;
const { textToSpeech } = require('./textToSpeech');

const emitEvent = name => DeviceEventEmitter.emit(name, { utteranceId: '1' });
const getState = promise =>
  Promise.race([promise.then(() => 'resolved'), setImmediate('pending')]);

jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

test.each([
  ['en-GB', 'en-GB'],
  ['en-DE', 'en-US'],
])(
  'for %s, selectOfflineVoice selects %s',
  async (languageTag, expectedTag) => {
    nativeModule.voices.mockResolvedValue(
      ['de-DE', 'en-AU', 'en-GB', 'en-US'].map(language => ({
        id: `${language}-local`,
        language,
      })),
    );

    await textToSpeech.selectOfflineVoice(languageTag);

    const [method, expectedArgument] = Platform.select({
      ios: [nativeModule.setDefaultLanguage, expectedTag],
      android: [nativeModule.setDefaultVoice, `${expectedTag}-local`],
    });
    expect(method).toHaveBeenCalledWith(expectedArgument);
  },
);

test.each([
  { language: 'en-US', networkConnectionRequired: true },
  { language: 'en-US', notInstalled: true },
  { language: 'de-DE' },
])('selectOfflineVoice refuses the voice %j', async voice => {
  nativeModule.voices.mockResolvedValue([voice]);

  expect(await textToSpeech.selectOfflineVoice('en-US')).toBe(false);
});

test('speak resolves on the finish event', async () => {
  const speaking = textToSpeech.speak('Filed to Car.');
  expect(await getState(speaking)).toBe('pending');

  emitEvent('tts-finish');

  expect(await getState(speaking)).toBe('resolved');
});

test('speak turns ducking on, which lets other audio resume afterwards', async () => {
  const speaking = textToSpeech.speak('Filed to Car.');
  emitEvent('tts-finish');
  await speaking;

  expect(nativeModule.setDucking).toHaveBeenCalledWith(true);
});

test('speak rejects when the native call does', async () => {
  nativeModule.speak.mockRejectedValueOnce(
    new Error('failed to request audio focus'),
  );

  await expect(textToSpeech.speak('Filed to Car.')).rejects.toThrow(
    'audio focus',
  );
});

test('stop waits for the cancel event', async () => {
  textToSpeech.speak('Filed to Car.');
  const stopping = textToSpeech.stop();
  expect(await getState(stopping)).toBe('pending');

  emitEvent('tts-cancel');

  expect(await getState(stopping)).toBe('resolved');
});

test('stop resolves after a timeout when no event comes', async () => {
  textToSpeech.speak('Filed to Car.');
  const stopping = textToSpeech.stop();

  jest.advanceTimersByTime(300);

  expect(await getState(stopping)).toBe('resolved');
});

test('stop makes no native call while nothing is spoken', async () => {
  await textToSpeech.stop();

  expect(nativeModule.stop).not.toHaveBeenCalled();
});
