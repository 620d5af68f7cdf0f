import { Buffer } from 'node:buffer';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { createAudioSynthesizer } from '../../dev/fakes/createAudioSynthesizer';
import { splitIntoBuffers } from '../../dev/fakes/createFakeRecorder';
import { createTestAdapters } from '../helpers/createTestServices';
import { pressControl } from '../helpers/renderApp';
import { createNativeModules } from '../nativeModules/createNativeModules';

// The only JavaScript that is replaced: a release's URLs must not be requested from a test.
jest.mock('../../src/config/appConfig', () => ({
  appConfig: {
    ...jest.requireActual('../../src/config/appConfig').appConfig,
    voiceModel: { url: null, sizeBytes: 0, sha256: null },
    defaultOrganizerMode: 'device',
  },
}));

const MODEL_DIRECTORY = '/app/documents/voice-model';
const MODEL_CONTENTS = 'model';
const MODEL_PATH = `${MODEL_DIRECTORY}/1-${MODEL_CONTENTS.length}-${'a'.repeat(64)}.bin`;

const { createSpeech, createSilence } = createAudioSynthesizer();
const SPEECH = createSpeech(1000);
const ACTIVATION_EVENT = Platform.select({
  ios: 'accessibilityTap',
  android: 'accessibilityAction',
});

let Root;

// The entry runs once, and each test mounts it again, as Android does for a new activity.
beforeAll(async () => {
  const { fileSystem, keyValueStore } = await createTestAdapters();
  await fileSystem.createDirectory(MODEL_DIRECTORY);
  await fileSystem.writeFile(MODEL_PATH, MODEL_CONTENTS, 'utf8');
  await keyValueStore.setItem('settings', '{"hasCompletedFirstRun":true}');
  Object.assign(
    NativeModules,
    await createNativeModules({ fileSystem, keyValueStore }),
  );
  // As on a phone, so that ids depend on the entry's polyfill.
  delete global.crypto;
  global.RN$Bridgeless = true;

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Saykeep',
  );
  Root = getRootComponent();
});

function emitPcm(samples) {
  for (const { buffer } of splitIntoBuffers(samples)) {
    DeviceEventEmitter.emit('data', Buffer.from(buffer).toString('base64'));
  }
}

/** Opens the app and records `SPEECH`, which whisper transcribes as `text`. Resolves when the banner shows. */
async function recordNote(text) {
  const { RNLiveAudioStream, RNPermissions, RNWhisper } = NativeModules;
  RNPermissions.check.mockClear();
  RNLiveAudioStream.start.mockClear();
  RNWhisper.whisperTranscribeData.mockResolvedValue({ result: ` ${text}` });

  render(<Root />);
  await waitFor(() => expect(RNPermissions.check).toHaveBeenCalled());
  fireEvent(await screen.findByLabelText('Record a note'), ACTIVATION_EVENT);
  await waitFor(() => expect(RNLiveAudioStream.start).toHaveBeenCalled());
  [createSilence(300), SPEECH, createSilence(400)].forEach(emitPcm);
  await pressControl('Save');
  await screen.findByText(/^(Filed|Saved) to /);
}

test('a spoken note is filed, and the banner names its notebook', async () => {
  await recordNote('Buy milk, eggs and bread.');

  expect(screen.getByText('Filed to Shopping')).toBeOnTheScreen();
});

test('whisper loads the installed model file', async () => {
  await recordNote('Water the tomatoes.');

  expect(NativeModules.RNWhisper.whisperInitContext).toHaveBeenCalledWith(
    expect.any(Number),
    expect.objectContaining({ filePath: MODEL_PATH }),
  );
});

test('whisper receives the recorder’s PCM bytes unchanged', async () => {
  await recordNote('Taxi, 45 dollars.');

  const [, , audio] =
    NativeModules.RNWhisper.whisperTranscribeData.mock.lastCall;
  expect(Buffer.from(audio).includes(Buffer.from(SPEECH.buffer))).toBe(true);
});

test('a spoken time becomes a trigger that passes Notifee’s validation', async () => {
  const expectedTimestamp = addDays(Date.now(), 3).setHours(15, 0, 0, 0);

  await recordNote('Call the plumber in three days at 3 PM.');

  await waitFor(() =>
    expect([...NativeModules.NotifeeApiModule.triggers.values()]).toMatchObject(
      [
        {
          notification: { title: 'Call the plumber' },
          trigger: { timestamp: expectedTimestamp },
        },
      ],
    ),
  );
});
