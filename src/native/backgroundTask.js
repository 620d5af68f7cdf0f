import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';

/** `{completion, complete}` while the foreground service runs. */
let runningTask = null;

function createTask() {
  let complete;
  const completion = new Promise(resolve => {
    complete = resolve;
  });
  return { completion, complete };
}

async function startForegroundService(title) {
  const channelId = await notifee.createChannel({
    id: 'downloads',
    name: 'Downloads',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'background-task',
    title,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
      smallIcon: 'ic_notification',
      progress: { indeterminate: true },
      ongoing: true,
      autoCancel: false,
      pressAction: { id: 'default' },
    },
  });
}

/** Keeps JavaScript running in the background, through an Android foreground service. It does nothing on iOS. */
export const backgroundTask = {
  preventsSuspension: IS_ANDROID,

  /** Call at the entry's top level. Timers run in the background while the returned promise is pending. */
  register() {
    notifee.registerForegroundService(async () => runningTask?.completion);
  },

  /** Call while the app is visible. It needs no notification permission, and does nothing when already running. */
  async start({ title }) {
    if (!IS_ANDROID || runningTask) {
      return;
    }
    runningTask = createTask();
    try {
      await startForegroundService(title);
    } catch (error) {
      runningTask = null;
      throw error;
    }
  },

  async stop() {
    if (runningTask) {
      runningTask.complete();
      runningTask = null;
      await notifee.stopForegroundService();
    }
  },
};
