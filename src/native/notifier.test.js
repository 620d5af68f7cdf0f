import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { notifier } from './notifier';

// Only the native module is replaced, so Notifee's own validation runs.
jest.mock('@notifee/react-native', () => {
  const methodNames = [
    'addListener',
    'removeListeners',
    'createChannel',
    'createTriggerNotification',
    'getDisplayedNotifications',
    'getInitialNotification',
    'getNotificationSettings',
    'isChannelBlocked',
    'openNotificationSettings',
    'setNotificationCategories',
  ];
  require('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    ...Object.fromEntries(
      methodNames.map(name => [name, jest.fn(async () => {})]),
    ),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const DUE_AT = Date.parse('2100-01-01T09:00');
const REMINDER = { id: 'r@1', data: { kind: 'reminder', title: 'Vet' } };
const DOWNLOAD = { id: 'download' };

async function scheduleReminder({ title = 'Vet', isExact = true } = {}) {
  await notifier.schedule('r@1', DUE_AT, title, { body: title, isExact });
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function setSystemSettings({
  status = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
  isChannelBlocked = false,
}) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: status,
    android: { alarm },
  });
  nativeModule.isChannelBlocked.mockResolvedValue(isChannelBlocked);
}

test('text is escaped only where it is rendered as HTML', async () => {
  const { notification } = await scheduleReminder({ title: 'R&D <draft>' });

  const expectedText = Platform.select({
    android: 'R&amp;D &lt;draft&gt;',
    ios: 'R&D <draft>',
  });
  expect(notification).toMatchObject({
    title: expectedText,
    body: expectedText,
  });
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
])(
  'authorization status %s gives isAllowed %s',
  async (statusName, isAllowed) => {
    setSystemSettings({ status: AuthorizationStatus[statusName] });

    expect(await notifier.permission()).toEqual({ isAllowed, isExact: true });
  },
);

test('the tray listing leaves out the download notification', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    { notification: DOWNLOAD },
    { notification: REMINDER },
  ]);

  expect(await notifier.listDelivered()).toEqual([{ id: 'r@1', title: 'Vet' }]);
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('%s', methodName => {
  async function forwardEvent(type, detail) {
    const subscribe = jest.spyOn(notifee, methodName);
    const handler = jest.fn();
    notifier.setEventHandler(handler);
    await subscribe.mock.lastCall[0]({ type, detail });
    return handler.mock.calls.flat();
  }

  test.each([
    ['DELIVERED', undefined, 'delivered'],
    ['PRESS', { id: 'default' }, 'press'],
    ['ACTION_PRESS', { id: 'snooze' }, 'snooze'],
  ])('forwards %s of a reminder', async (typeName, pressAction, type) => {
    const events = await forwardEvent(EventType[typeName], {
      notification: REMINDER,
      pressAction,
    });

    expect(events).toEqual([{ type, id: 'r@1' }]);
  });

  test.each([
    ['PRESS', DOWNLOAD],
    ['TRIGGER_NOTIFICATION_CREATED', REMINDER],
    ['APP_BLOCKED', undefined],
  ])('ignores %s of %j', async (typeName, notification) => {
    expect(await forwardEvent(EventType[typeName], { notification })).toEqual(
      [],
    );
  });
});

if (Platform.OS === 'android') {
  test('the channel of a reminder has a sound', async () => {
    const { notification } = await scheduleReminder();

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: notification.android.channelId,
        sound: 'default',
      }),
    );
  });

  test('a tap launches the app, and the actions do not', async () => {
    const { android } = (await scheduleReminder()).notification;

    expect(android.pressAction.launchActivity).toBe('default');
    expect(android.actions.map(action => action.pressAction)).toEqual([
      { id: 'done' },
      { id: 'snooze' },
    ]);
  });

  test.each([
    [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('isExact %s uses the alarm type %s', async (isExact, typeName) => {
    const { trigger } = await scheduleReminder({ isExact });

    expect(trigger).toMatchObject({
      timestamp: DUE_AT,
      alarmManager: { type: AlarmType[typeName] },
    });
  });

  test.each([
    [{ isChannelBlocked: true }, { isAllowed: false }],
    [{ alarm: AndroidNotificationSetting.DISABLED }, { isExact: false }],
  ])('system settings %j give permission %j', async (settings, expected) => {
    setSystemSettings(settings);

    expect(await notifier.permission()).toMatchObject(expected);
  });

  test.each([
    ['app', { status: AuthorizationStatus.DENIED }, null],
    ['channel', { isChannelBlocked: true }, 'reminders'],
  ])('a blocked %s opens its own settings', async (_, settings, channelId) => {
    setSystemSettings(settings);

    await notifier.openNotificationSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenLastCalledWith(
      channelId,
    );
  });

  test.each([
    [{ notification: REMINDER }, 'r@1'],
    [{ notification: DOWNLOAD }, null],
    [null, null],
  ])(
    'initial notification %j gives launch id %s',
    async (launch, expectedId) => {
      nativeModule.getInitialNotification.mockResolvedValue(launch);

      expect(await notifier.getLaunchNotificationId()).toBe(expectedId);
    },
  );
} else {
  test('a reminder has a sound', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.ios.sound).toBe('default');
  });

  test('the category of a reminder has Done and Snooze', async () => {
    const { notification } = await scheduleReminder();

    expect(
      nativeModule.setNotificationCategories.mock.lastCall[0],
    ).toMatchObject([
      {
        id: notification.ios.categoryId,
        actions: [{ id: 'done' }, { id: 'snooze' }],
      },
    ]);
  });

  test('the notification settings are the settings of the app', async () => {
    await notifier.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
}
