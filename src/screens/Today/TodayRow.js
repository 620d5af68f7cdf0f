import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { preventBreakInTime } from '../../components/note/lineBreaks';
import { NOTEBOOK_ICONS } from '../../components/notebook/notebookIcons';
import { describeRepeatRule } from '../../components/reminder/describeRepeatRule';
import { ReminderRow } from '../../components/reminder/ReminderRow';
import { useAppTheme } from '../../context/AppearanceContext';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SnoozeButton } from './SnoozeButton';

/** "3:00 PM" under Today, "Fri, 9:00 AM" within a week, and otherwise with the day in full. */
function formatDueTime(dueAt, { section, now, formatter }) {
  if (section === 'today') {
    return formatter.formatTime(dueAt);
  }
  const dayCount = differenceInCalendarDays(dueAt, now);
  return dayCount > 1 && dayCount < 7
    ? `${formatter.formatWeekday(dueAt)}, ${formatter.formatTime(dueAt)}`
    : formatter.formatDayAndTime(dueAt, now);
}

/** @param {{reminder: object, section: 'overdue'|'today'|'upcoming'}} props */
export function TodayRow({ reminder, section }) {
  const { colors, hues } = useAppTheme();
  const formatter = useFormatter();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { title, dueAt, notebook, repeatRule } = reminder;
  const dueText = formatDueTime(dueAt, { section, now, formatter });
  const repeatText = repeatRule && describeRepeatRule(repeatRule, formatter);

  return (
    <ReminderRow
      reminder={reminder}
      dueText={repeatText ? `${dueText}, ${repeatText}` : dueText}
      trailing={section !== 'upcoming' && <SnoozeButton reminder={reminder} />}
      contentStyle={styles.content}
    >
      <AppText variant="label" numberOfLines={isLargeText ? 4 : 2}>
        {title}
      </AppText>
      <View style={styles.details}>
        <AppText
          variant="footnote"
          weight="medium"
          color={section === 'overdue' ? 'danger' : 'textSecondary'}
        >
          {preventBreakInTime(dueText)}
        </AppText>
        <Detail
          icon={NOTEBOOK_ICONS[notebook.icon]}
          iconColor={hues[notebook.hue].foreground}
          text={notebook.name}
          numberOfLines={1}
        />
        {repeatText && (
          <Detail
            icon={Repeat}
            iconColor={colors.textSecondary}
            text={repeatText}
          />
        )}
      </View>
    </ReminderRow>
  );
}

function Detail({ icon: Glyph, iconColor, text, numberOfLines }) {
  return (
    <View style={styles.detail}>
      <View aria-hidden>
        <Glyph color={iconColor} size={14} />
      </View>
      <AppText
        variant="footnote"
        weight="medium"
        color="textSecondary"
        numberOfLines={numberOfLines}
        style={styles.detailText}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: 2,
    minHeight: 68,
    paddingVertical: 12,
    paddingRight: 8,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  detail: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  detailText: { flexShrink: 1 },
});
