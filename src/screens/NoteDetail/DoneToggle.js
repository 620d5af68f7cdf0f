import { AppText } from '../../components/common/AppText';
import { Checkbox } from '../../components/common/Checkbox';
import { Touchable } from '../../components/common/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '../../theme/layout';
import { isOpenReminder } from '../../utils/reminderState';

/** Unlike the reminder's own Done, this ends a repeat, so the label says so. */
function getLabel({ reminders }) {
  const hasActiveRepeat = reminders.some(
    reminder => reminder.repeatRule && isOpenReminder(reminder),
  );
  return hasActiveRepeat ? 'Finish and stop repeating' : 'Mark as done';
}

/** Marks a to-do done together with its reminders, or reopens it. */
export function DoneToggle({ note }) {
  const styles = useStyles(buildStyles);
  const { notes, haptics } = useServices();
  const toggle = useAction(async () => {
    await notes.setNoteDone(note.id, !note.isDone);
    haptics.trigger('light');
  });
  const label = getLabel(note);

  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={label}
      aria-checked={note.isDone}
      onPress={toggle.run}
      style={styles.toggle}
    >
      <Checkbox isChecked={note.isDone} isRound />
      <AppText variant="label" style={styles.label}>
        {note.isDone ? 'Done' : label}
      </AppText>
    </Touchable>
  );
}

const buildStyles = ({ colors }) => ({
  toggle: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 14,
    paddingLeft: 11,
    paddingRight: 16,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
