import { appState } from './appState';
import { archive } from './archive';
import { backgroundTask } from './backgroundTask';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { dateTimePicker } from './dateTimePicker';
import { documentPicker } from './documentPicker';
import { downloader } from './downloader';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { keychain } from './keychain';
import { keyValueStore } from './keyValueStore';
import { linking } from './linking';
import { locale } from './locale';
import { microphonePermission } from './microphonePermission';
import { notifier } from './notifier';
import { photoPicker } from './photoPicker';
import { recorder } from './recorder';
import { screenReader } from './screenReader';
import { share } from './share';
import { speechEngine } from './speechEngine';
import { sqlite } from './sqlite';
import { systemAppearance } from './systemAppearance';
import { textToSpeech } from './textToSpeech';

/** Every device capability that the app uses. A dev entry passes stand-ins of the same shape. */
export function createNativeAdapters() {
  return {
    clock: { now: () => Date.now() },
    logger: { logError: error => console.error(error) },
    appState,
    archive,
    backgroundTask,
    calendar,
    clipboard,
    connectivity,
    dateTimePicker,
    documentPicker,
    downloader,
    fileSystem,
    haptics,
    keepAwake,
    keychain,
    keyValueStore,
    linking,
    locale,
    microphonePermission,
    notifier,
    photoPicker,
    recorder,
    screenReader,
    share,
    speechEngine,
    sqlite,
    systemAppearance,
    textToSpeech,
  };
}
