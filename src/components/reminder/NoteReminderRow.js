import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Checkbox } from '../common/Checkbox';
import { IconBadge } from '../common/IconBadge';
import { Touchable } from '../common/Touchable';
import { describeRepeatRule } from './describeRepeatRule';
import { ReminderSheet } from './ReminderSheet';
import { useReminderCompletion } from './useReminderCompletion';

/** "Reminder · Thu 14 Jan", "Overdue · Every day". */
function describeStatus(
  { dueAt, repeatRule, state },
  { isOverdue, formatter, now },
) {
  const status = (isOverdue && 'Overdue') || (state === 'snoozed' && 'Snoozed');
  const date = formatter.formatWeekdayDate(dueAt, now);
  const isDayRelative = formatter.formatDay(dueAt, now) !== date;
  const parts = repeatRule
    ? [status, describeRepeatRule(repeatRule, formatter)]
    : [status || 'Reminder', isDayRelative && date];
  return parts.filter(Boolean).join(' · ');
}

/** A reminder in a note's card. It has a Done toggle, and opens its own edit sheet. */
export function NoteReminderRow({ reminder }) {
  const styles = useStyles(buildStyles);
  const formatter = useFormatter();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { isChecked, toggle } = useReminderCompletion(reminder);
  const [isEditing, setIsEditing] = useState(false);

  const isOverdue = reminder.state !== 'done' && reminder.dueAt < now;
  const dueText = formatter.formatDayAndTime(reminder.dueAt, now);
  const statusText = describeStatus(reminder, { isOverdue, formatter, now });

  return (
    <View style={[styles.row, !isLargeText && styles.sideBySide]}>
      <Touchable
        accessibilityLabel={`Edit reminder, ${dueText}`}
        accessibilityHint={statusText}
        onPress={() => setIsEditing(true)}
        style={styles.summary}
      >
        <IconBadge
          icon={reminder.repeatRule ? Repeat : Bell}
          hue={isOverdue ? 'danger' : 'primary'}
        />
        <View style={styles.text}>
          <AppText
            variant="cardTitle"
            color={isChecked ? 'textSecondary' : 'textPrimary'}
            style={isChecked && styles.struckThrough}
          >
            {dueText}
          </AppText>
          <AppText
            variant="footnote"
            color={isOverdue ? 'danger' : 'textSecondary'}
          >
            {statusText}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        accessibilityLabel={`Done, ${dueText}`}
        aria-checked={isChecked}
        onPress={toggle}
        style={styles.doneButton}
      >
        <Checkbox isRound isChecked={isChecked} />
        <AppText variant="label">Done</AppText>
      </Touchable>
      {isEditing && (
        <ReminderSheet
          noteId={reminder.noteId}
          reminder={reminder}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  row: { gap: 8, minHeight: 68, padding: 12, paddingLeft: 14 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  doneButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: '34%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderRadius: radii.smallButton,
    backgroundColor: colors.surfaceMuted,
  },
});
