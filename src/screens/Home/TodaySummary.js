import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { LinkButton } from '../../components/common/LinkButton';
import { preventLineBreaks } from '../../components/note/lineBreaks';
import {
  REMINDER_TEXT_INSET,
  ReminderRow,
} from '../../components/reminder/ReminderRow';
import { useNow } from '../../context/NowContext';
import { useDueSummary } from '../../hooks/useDueSummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { layoutTransition } from '../../theme/motion';

/** The first reminders that are overdue or due today. Renders nothing when there are none. */
export function TodaySummary({ style }) {
  const navigation = useNavigation();
  const { count, reminders } = useDueSummary();
  if (count === 0) {
    return null;
  }
  return (
    <Card style={style}>
      <View style={styles.header}>
        <AppText
          variant="overline"
          color="textSecondary"
          role="heading"
          style={styles.heading}
        >
          Today · {preventLineBreaks(`${count} to do`)}
        </AppText>
        <LinkButton
          label="See all"
          trailingIcon={ChevronRight}
          onPress={() => navigation.navigate('Today')}
        />
      </View>
      {reminders.map((reminder, index) => (
        <Animated.View key={reminder.id} layout={layoutTransition}>
          {index > 0 && <Divider inset={REMINDER_TEXT_INSET} />}
          <SummaryRow reminder={reminder} />
        </Animated.View>
      ))}
    </Card>
  );
}

function SummaryRow({ reminder }) {
  const { formatTime } = useFormatter();
  const isLargeText = useIsLargeText();
  const isOverdue = reminder.dueAt < useNow();
  const dueText = isOverdue ? 'Overdue' : formatTime(reminder.dueAt);
  return (
    <ReminderRow
      reminder={reminder}
      dueText={dueText}
      contentStyle={[styles.content, !isLargeText && styles.sideBySide]}
    >
      <AppText
        weight="medium"
        numberOfLines={isLargeText ? 2 : 1}
        style={!isLargeText && styles.title}
      >
        {reminder.title}
      </AppText>
      <AppText
        variant="footnote"
        weight="medium"
        color={isOverdue ? 'danger' : 'textSecondary'}
      >
        {dueText}
      </AppText>
    </ReminderRow>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: 12,
  },
  heading: { flex: 1, paddingVertical: 8 },
  title: { flex: 1 },
  content: { paddingVertical: 8, paddingRight: 16 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
