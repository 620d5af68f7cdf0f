import { createFakeNotifier } from '../../test/createFakeNotifier';
import { createDeviceLog } from './createDeviceLog';
import { createFakeAppState } from './createFakeAppState';
import { createFakeArchive } from './createFakeArchive';
import { createFakeBackgroundTask } from './createFakeBackgroundTask';
import { createFakeCalendar } from './createFakeCalendar';
import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeDateTimePicker } from './createFakeDateTimePicker';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeDownloader } from './createFakeDownloader';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeKeepAwake } from './createFakeKeepAwake';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeKeychain } from './createFakeKeychain';
import { createFakeLinking } from './createFakeLinking';
import { createFakeLocale } from './createFakeLocale';
import { createFakeMicrophonePermission } from './createFakeMicrophonePermission';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { createFakeRecorder } from './createFakeRecorder';
import { createFakeScreenReader } from './createFakeScreenReader';
import { createFakeSpeechEngine } from './createFakeSpeechEngine';
import { createFakeSqlite } from './createFakeSqlite';
import { createFakeTextToSpeech } from './createFakeTextToSpeech';
import { createWriteFaults } from './createWriteFaults';

/**
 * What a fake phone keeps across restarts.
 *
 * @typedef {object} FakeStorage
 * @property {object} database A sql.js database.
 * @property {Map<string, string>} items Key-value store contents.
 * @property {Map<string, Uint8Array|'directory'>} files
 * @property {(part: 'database'|'items'|'files') => Promise<void>} [onChange]
 */

/**
 * Stand-ins for every adapter in `createNativeAdapters`, plus the `deviceLog`
 * and `writeFaults` that they share.
 *
 * @param {{storage: FakeStorage, fixedTime?: number, region?: object, storageDirectory?: string}} options
 */
export function createFakeAdapters({
  storage,
  fixedTime,
  region,
  storageDirectory,
}) {
  const deviceLog = createDeviceLog();
  const writeFaults = createWriteFaults();
  const device = {
    deviceLog,
    writeFaults,
    appState: createFakeAppState(),
    clock: createFakeClock(fixedTime),
    connectivity: createFakeConnectivity(),
    fileSystem: createFakeFileSystem({
      entries: storage.files,
      writeFaults,
      storageDirectory,
      onChange: () => storage.onChange?.('files'),
    }),
    keyValueStore: createFakeKeyValueStore({
      items: storage.items,
      writeFaults,
      onChange: () => storage.onChange?.('items'),
    }),
  };

  return {
    ...device,
    clipboard: { copyText: text => deviceLog.record('copyText', text) },
    haptics: { trigger: type => deviceLog.record('haptic', type) },
    logger: { logError: error => deviceLog.record('error', error) },
    share: { shareText: async text => deviceLog.record('shareText', text) },
    systemAppearance: {
      setAppearance: appearance => deviceLog.record('appearance', appearance),
    },
    linking: createFakeLinking(device),
    locale: createFakeLocale(region),
    sqlite: createFakeSqlite({
      database: storage.database,
      writeFaults,
      onCommit: () => storage.onChange?.('database'),
    }),
    archive: createFakeArchive(device),
    backgroundTask: createFakeBackgroundTask(device),
    calendar: createFakeCalendar(device),
    dateTimePicker: createFakeDateTimePicker(),
    documentPicker: createFakeDocumentPicker(device),
    downloader: createFakeDownloader(device),
    keepAwake: createFakeKeepAwake(),
    keychain: createFakeKeychain(),
    microphonePermission: createFakeMicrophonePermission(device),
    notifier: createFakeNotifier(device),
    photoPicker: createFakePhotoPicker(device),
    recorder: createFakeRecorder(),
    screenReader: createFakeScreenReader(device),
    speechEngine: createFakeSpeechEngine(),
    textToSpeech: createFakeTextToSpeech(device),
  };
}
