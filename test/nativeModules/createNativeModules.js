import { randomBytes } from 'node:crypto';
import { createNativeFileSystemModule } from './createNativeFileSystemModule';
import { createNativeNotifeeModule } from './createNativeNotifeeModule';
import { createNativeSqliteModule } from './createNativeSqliteModule';
import { createNativeWhisperModule } from './createNativeWhisperModule';

/** NativeEventEmitter requires these of a module that sends events. */
const EMITTER_METHODS = { addListener() {}, removeListeners() {} };

function createNativeAsyncStorageModule(keyValueStore) {
  return {
    async multiGet([key], callback) {
      callback(null, [[key, await keyValueStore.getItem(key)]]);
    },
    async multiSet([[key, value]], callback) {
      await keyValueStore.setItem(key, value);
      callback(null);
    },
  };
}

/**
 * The native halves of the device libraries, by their names in `NativeModules`.
 * The phone is online, and has granted every permission.
 *
 * @param {{fileSystem: object, keyValueStore: object}} storage From `createTestAdapters`.
 */
export async function createNativeModules({ fileSystem, keyValueStore }) {
  const RNFSManager = createNativeFileSystemModule(fileSystem);
  await fileSystem.createDirectory(RNFSManager.RNFSCachesDirectoryPath);

  return {
    SQLite: await createNativeSqliteModule(),
    RNFSManager: { ...RNFSManager, ...EMITTER_METHODS },
    RNCAsyncStorage: createNativeAsyncStorageModule(keyValueStore),
    NotifeeApiModule: { ...createNativeNotifeeModule(), ...EMITTER_METHODS },
    RNWhisper: createNativeWhisperModule(),
    RNLiveAudioStream: {
      init: jest.fn(async () => null),
      start: jest.fn(async () => null),
      stop: jest.fn(async () => null),
      ...EMITTER_METHODS,
    },
    RNCNetInfo: {
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
      ...EMITTER_METHODS,
    },
    RNLocalize: {
      getCountry: () => 'US',
      getCurrencies: () => ['USD'],
      getTimeZone: () => 'America/New_York',
      uses24HourClock: () => false,
    },
    RNGetRandomValues: {
      getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
    },
    RNPermissions: { check: jest.fn(async () => 'granted') },
    RNHapticFeedback: { trigger() {} },
    ReactNativeKCKeepAwake: { activate() {}, deactivate() {} },

    // These libraries require their module as they load, and a capture does not call it.
    RNShare: { getConstants: () => ({}) },
    TextToSpeech: EMITTER_METHODS,
    RNCClipboard: EMITTER_METHODS,
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCImageCropPicker: {},
    RNDocumentPicker: {},
    RNKeychainManager: {},
  };
}
