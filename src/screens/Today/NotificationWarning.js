import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/common/Notice';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { SCREEN_MARGIN } from '../../theme/layout';

const WARNINGS = {
  notificationsOff: {
    icon: BellOff,
    title: 'Notifications are off',
    message: 'Reminders won’t alert you.',
    actionLabel: 'Open Settings',
    runAction: ({ notifier }) => notifier.openNotificationSettings(),
  },
  exactAlarmsOff: {
    icon: AlarmClockOff,
    title: 'Reminders may be late',
    message: 'Allow “Alarms & reminders”.',
    actionLabel: 'Open Settings',
    runAction: ({ notifier }) => notifier.openAlarmSettings(),
  },
  schedulingFailed: {
    icon: TriangleAlert,
    title: 'Some alerts aren’t set',
    message: 'Your reminders are saved.',
    actionLabel: 'Try again',
    runAction: ({ reminders }) => reminders.rescheduleNotifications(),
  },
};

/** Says why reminders may not alert on time, and offers the fix. Renders nothing when they will. */
export function NotificationWarning() {
  const services = useServices();
  const warning = useStore(
    services.reminders.store,
    state => WARNINGS[state.warning],
  );
  const { run } = useAction(() => warning.runAction(services), {
    failureMessage: 'That didn’t work. Try again.',
  });
  if (!warning) {
    return null;
  }
  return (
    <Notice
      icon={warning.icon}
      title={warning.title}
      message={warning.message}
      action={{ label: warning.actionLabel, onPress: run }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 2, marginBottom: 12, marginHorizontal: SCREEN_MARGIN },
});
