import notifee from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';
import { backgroundTask } from './backgroundTask';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    createChannel: jest.fn(async channel => channel.id),
    displayNotification: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

const IS_ANDROID = Platform.OS === 'android';
/** `ServiceInfo.FOREGROUND_SERVICE_TYPE_DATA_SYNC`, the type in the manifest. */
const DATA_SYNC_SERVICE_TYPE = 1;

const startTask = () => backgroundTask.start({ title: 'Downloading' });

afterEach(async () => {
  await backgroundTask.stop();
  jest.clearAllMocks();
  notifee.displayNotification.mockReset();
});

test('only Android prevents suspension', () => {
  expect(backgroundTask.preventsSuspension).toBe(IS_ANDROID);
});

test('two starts show one valid dataSync service notification, on Android only', async () => {
  await startTask();
  await startTask();

  const notifications = notifee.displayNotification.mock.calls.map(
    ([notification]) => validateNotification(notification),
  );
  const expectedNotification = {
    title: 'Downloading',
    android: {
      channelId: 'downloads',
      asForegroundService: true,
      foregroundServiceTypes: [DATA_SYNC_SERVICE_TYPE],
    },
  };
  expect(notifications).toMatchObject(IS_ANDROID ? [expectedNotification] : []);
});

test('the headless task stays pending on Android until stop', async () => {
  backgroundTask.register();
  const [runHeadlessTask] = notifee.registerForegroundService.mock.lastCall;
  const onComplete = jest.fn();
  await startTask();

  const headlessTask = runHeadlessTask().then(onComplete);
  await new Promise(setImmediate);
  expect(onComplete).toHaveBeenCalledTimes(IS_ANDROID ? 0 : 1);

  await backgroundTask.stop();
  await headlessTask;
  expect(onComplete).toHaveBeenCalledTimes(1);
});

test('stop ends the foreground service only while it runs', async () => {
  await startTask();

  await backgroundTask.stop();
  await backgroundTask.stop();

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(
    IS_ANDROID ? 1 : 0,
  );
});

test('a refused start can be repeated', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));
  await Promise.allSettled([startTask()]);

  await startTask();

  expect(notifee.displayNotification).toHaveBeenCalledTimes(IS_ANDROID ? 2 : 0);
});
