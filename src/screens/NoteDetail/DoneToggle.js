import { AppText } from '../../components/common/AppText';
import { Checkbox } from '../../components/common/Checkbox';
import { Touchable } from '../../components/common/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '../../theme/layout';

/** Marks a to-do done together with its reminders, or reopens it. */
export function DoneToggle({ note }) {
  const styles = useStyles(buildStyles);
  const { notes, haptics } = useServices();
  const toggle = useAction(async () => {
    await notes.setNoteDone(note.id, !note.isDone);
    haptics.trigger('light');
  });

  return (
    <Touchable
      role="checkbox"
      accessibilityLabel="Mark as done"
      aria-checked={note.isDone}
      onPress={toggle.run}
      style={styles.toggle}
    >
      <Checkbox isChecked={note.isDone} isRound />
      <AppText variant="label">{note.isDone ? 'Done' : 'Mark as done'}</AppText>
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
});
