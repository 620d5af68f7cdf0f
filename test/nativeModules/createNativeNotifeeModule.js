const AUTHORIZED = 1;
const ALARM_ENABLED = 1;

/** The native half of Notifee, with every permission granted. `triggers` holds what is scheduled, by id. */
export function createNativeNotifeeModule() {
  const triggers = new Map();

  return {
    triggers,
    createChannel: async () => {},
    setNotificationCategories: async () => {},
    isChannelBlocked: async () => false,
    getInitialNotification: async () => null,
    getDisplayedNotifications: async () => [],
    getTriggerNotificationIds: async () => [...triggers.keys()],

    getNotificationSettings: async () => ({
      authorizationStatus: AUTHORIZED,
      android: { alarm: ALARM_ENABLED },
    }),

    async createTriggerNotification(notification, trigger) {
      triggers.set(notification.id, { notification, trigger });
    },
  };
}
