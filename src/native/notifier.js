import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
/** Tells reminders from the app's other notifications, such as the model download's. */
const NOTIFICATION_KIND = 'reminder';

const ACTIONS = [
  { id: 'done', title: 'Done' },
  { id: 'snooze', title: 'Snooze 1 hour' },
];

const isReminder = notification =>
  notification?.data?.kind === NOTIFICATION_KIND;

/** Android renders a notification's text as HTML. */
const escapeText = text => (IS_ANDROID ? escapeHtml(text) : text);

/** Both calls are idempotent, and each does nothing on the other platform. */
async function registerChannelAndActions() {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    // A channel without a sound is silent.
    sound: 'default',
  });
  await notifee.setNotificationCategories([
    { id: CATEGORY_ID, actions: ACTIONS },
  ]);
}

function createNotification(id, title, body) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { kind: NOTIFICATION_KIND, title },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      showTimestamp: true,
      // Only the id 'default' launches the app.
      pressAction: { id: 'default' },
      actions: ACTIONS.map(action => ({
        title: action.title,
        pressAction: { id: action.id },
      })),
    },
    ios: { categoryId: CATEGORY_ID, sound: 'default' },
  };
}

function getEventType({ type, detail }) {
  const eventTypes = {
    [EventType.DELIVERED]: 'delivered',
    [EventType.PRESS]: 'press',
    [EventType.ACTION_PRESS]: detail.pressAction?.id,
  };
  return eventTypes[type];
}

let isRegistered = false;

/** Local notifications for reminders. */
export const notifier = {
  /** iOS runs no code when it delivers a notification to a closed app. */
  reportsBackgroundDelivery: IS_ANDROID,

  /** @returns {Promise<{isAllowed: boolean, isExact: boolean}>} */
  async permission() {
    const { authorizationStatus, android } =
      await notifee.getNotificationSettings();
    return {
      isAllowed:
        authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
        !(await notifee.isChannelBlocked(CHANNEL_ID)),
      isExact: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },

  requestPermission: () => notifee.requestPermission(),

  /**
   * Replaces any notification scheduled under `id`, and rejects a past `dueAt`. Pass
   * `isExact` from `permission()`: a forbidden exact alarm is dropped without an error.
   */
  async schedule(id, dueAt, title, { body, isExact }) {
    if (!isRegistered) {
      await registerChannelAndActions();
      isRegistered = true;
    }
    await notifee.createTriggerNotification(
      createNotification(id, title, body),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: dueAt,
        alarmManager: {
          type: isExact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  },

  /** Removes the notification from the schedule and from the tray. */
  cancel: id => notifee.cancelNotification(id),

  listScheduledIds: () => notifee.getTriggerNotificationIds(),

  /** @returns {Promise<{id: string, title: string}[]>} The reminders in the tray. */
  async listDelivered() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed
      .map(({ notification }) => notification)
      .filter(isReminder)
      .map(({ id, data }) => ({ id, title: data.title }));
  },

  /** The tapped notification that launched the app, or null. iOS sends a 'press' event instead. */
  async getLaunchNotificationId() {
    const launch = IS_ANDROID ? await notifee.getInitialNotification() : null;
    return isReminder(launch?.notification) ? launch.notification.id : null;
  },

  /**
   * Call once, at the entry's top level: Notifee keeps a single background handler.
   *
   * @param {(event: {type: 'delivered'|'press'|'done'|'snooze', id: string}) => Promise<void>} handler
   */
  setEventHandler(handler) {
    async function forwardEvent(event) {
      const { notification } = event.detail;
      const type = getEventType(event);
      if (type && isReminder(notification)) {
        await handler({ type, id: notification.id });
      }
    }
    notifee.onForegroundEvent(forwardEvent);
    notifee.onBackgroundEvent(forwardEvent);
  },

  /** Opens the screen with the switch that is off: the app's, or the channel's. */
  async openNotificationSettings() {
    if (!IS_ANDROID) {
      return Linking.openSettings();
    }
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isAppAllowed = authorizationStatus === AuthorizationStatus.AUTHORIZED;
    return notifee.openNotificationSettings(
      isAppAllowed ? CHANNEL_ID : undefined,
    );
  },

  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
