const DELIVERY_INTERVAL_MS = 1000;

const ACTION_LABELS = {
  press: 'Tap notification',
  done: 'Done',
  snooze: 'Snooze',
};

/**
 * Also starts delivering due notifications to the panel's log.
 *
 * @returns {import('../renderPanel').Control[]}
 */
export function createReminderControls({ notifier, appState }) {
  // The panel's clock buttons report a return to the foreground.
  appState.onForeground(notifier.deliverDue);
  setInterval(notifier.deliverDue, DELIVERY_INTERVAL_MS);

  const createSystemSetting = (label, setValue) => ({
    label,
    value: true,
    apply(value) {
      setValue(value);
      appState.setState('active');
    },
  });

  async function pressLatestNotification(type) {
    const notification = (await notifier.listDelivered()).at(-1);
    if (!notification) {
      throw new Error(
        'No notification has been delivered. Set a reminder and advance the clock.',
      );
    }
    await notifier.pressNotification(notification.id, type);
  }

  return [
    createSystemSetting('Notifications allowed', notifier.setAllowed),
    createSystemSetting('Exact alarms allowed', notifier.setExactAlarmsAllowed),
    ...Object.entries(ACTION_LABELS).map(([type, label]) => ({
      label,
      apply: () => pressLatestNotification(type),
    })),
  ];
}
