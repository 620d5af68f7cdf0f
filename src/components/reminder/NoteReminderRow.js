import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Checkbox } from '../common/Checkbox';
import { IconBadge } from '../common/IconBadge';
import { Touchable } from '../common/Touchable';
import { preventBreakInTime, preventLineBreaks } from '../note/lineBreaks';
import { NoteDetailRow } from '../note/NoteDetailRow';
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
    : [status || 'Reminder', isDayRelative && preventLineBreaks(date)];
  return parts.filter(Boolean).join(' · ');
}

/** A reminder in a note's card. It has a Done toggle, and opens its own edit sheet. */
export function NoteReminderRow({ reminder }) {
  const styles = useStyles(buildStyles);
  const formatter = useFormatter();
  const now = useNow();
  const { isChecked, toggleDone } = useReminderCompletion(reminder);
  const [isEditing, setIsEditing] = useState(false);

  const isOverdue = reminder.state !== 'done' && reminder.dueAt < now;
  const dueText = formatter.formatDayAndTime(reminder.dueAt, now);
  const statusText = describeStatus(reminder, { isOverdue, formatter, now });

  return (
    <>
      <NoteDetailRow
        accessibilityLabel={`Edit reminder, ${dueText}`}
        accessibilityHint={statusText}
        onPress={() => setIsEditing(true)}
        badge={
          <IconBadge
            icon={reminder.repeatRule ? Repeat : Bell}
            hue={isOverdue ? 'danger' : 'primary'}
          />
        }
        control={
          <Touchable
            role="checkbox"
            accessibilityLabel={`Done, ${dueText}`}
            aria-checked={isChecked}
            onPress={toggleDone}
            style={styles.doneButton}
          >
            <Checkbox isRound isChecked={isChecked} />
            <AppText variant="label">Done</AppText>
          </Touchable>
        }
      >
        <AppText
          variant="cardTitle"
          color={isChecked ? 'textSecondary' : 'textPrimary'}
          style={isChecked && styles.struckThrough}
        >
          {preventBreakInTime(dueText)}
        </AppText>
        <AppText
          variant="footnote"
          color={isOverdue ? 'danger' : 'textSecondary'}
        >
          {statusText}
        </AppText>
      </NoteDetailRow>
      {isEditing && (
        <ReminderSheet
          noteId={reminder.noteId}
          reminder={reminder}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const buildStyles = ({ colors }) => ({
  struckThrough: { textDecorationLine: 'line-through' },
  doneButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: radii.smallButton,
    backgroundColor: colors.surfaceMuted,
  },
});
