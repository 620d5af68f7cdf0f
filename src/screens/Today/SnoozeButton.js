import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { Fragment, useRef, useState } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/common/Divider';
import { IconButton } from '../../components/common/IconButton';
import { MenuRow } from '../../components/common/MenuRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useUndoToast } from '../../components/reminder/useUndoToast';
import { useNow } from '../../context/NowContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { getSnoozedSchedule } from '../../services/reminders/getSnoozedSchedule';
import { Popover } from './Popover';

const DURATIONS = [
  { duration: 'hour', label: '1 hour', icon: Clock },
  { duration: 'tomorrow', label: 'Tomorrow', icon: Sunrise },
];

/** The menu's choices. The first one that reaches the next repeat says so, and is the last. */
function listOptions(reminder, now, { formatTime }) {
  const options = [];
  for (const option of DURATIONS) {
    const { dueAt, state } = getSnoozedSchedule(reminder, option.duration, now);
    const timedOption = { ...option, dueAt, detail: formatTime(dueAt) };
    if (state !== 'snoozed') {
      return [
        ...options,
        { ...timedOption, label: 'Next repeat', icon: Repeat },
      ];
    }
    options.push(timedOption);
  }
  return options;
}

/** The alarm clock of a row, and the menu that it opens. */
export function SnoozeButton({ reminder }) {
  const styles = useStyles(buildStyles);
  const { reminders, haptics } = useServices();
  const formatter = useFormatter();
  const now = useNow();
  const showUndoToast = useUndoToast(reminder);
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  const snoozeAction = useAction(async ({ duration, dueAt }) => {
    closeMenu();
    await reminders.snoozeReminder(reminder.id, duration);
    haptics.trigger('selection');
    showUndoToast(
      `Snoozed: ${formatter.formatDayAndTime(dueAt, now)}`,
      AlarmClock,
    );
  });

  return (
    <View ref={anchorRef} collapsable={false} style={styles.anchor}>
      <IconButton
        icon={AlarmClock}
        iconSize={20}
        color={isOpen ? 'primary' : 'textSecondary'}
        accessibilityLabel={`Snooze, ${reminder.title}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={isOpen && styles.openButton}
      />
      {isOpen && (
        <Popover anchorRef={anchorRef} onClose={closeMenu}>
          <SectionLabel label="Snooze" style={styles.label} />
          {listOptions(reminder, now, formatter).map((option, index) => (
            <Fragment key={option.duration}>
              {index > 0 && <Divider inset={48} />}
              <MenuRow {...option} onPress={() => snoozeAction.run(option)} />
            </Fragment>
          ))}
        </Popover>
      )}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  anchor: { marginRight: 8 },
  openButton: { backgroundColor: colors.primaryTint },
  label: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 4 },
});
