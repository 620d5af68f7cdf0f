import { useScrollToTop } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { CardSegment } from '../../components/common/CardSegment';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionLabel } from '../../components/common/SectionLabel';
import { REMINDER_TEXT_INSET } from '../../components/reminder/ReminderRow';
import { useNow } from '../../context/NowContext';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { exitTransition, layoutTransition } from '../../theme/motion';
import { createTodayItems } from './createTodayItems';
import { NothingDueCard } from './NothingDueCard';
import { NotificationWarning } from './NotificationWarning';
import { TodayRow } from './TodayRow';

const SECTION_LABELS = {
  overdue: { label: 'Overdue', color: 'danger' },
  today: { label: 'Today' },
  upcoming: { label: 'Upcoming' },
};

/** Screen heights of rows that stay mounted. The default of 21 would render 250 rows after each Done. */
const WINDOW_SIZE_SCREENS = 5;

export function TodayScreen({ navigation }) {
  const { formatLongWeekdayDate } = useFormatter();
  const now = useNow();
  return (
    <Screen>
      <ScreenHeader
        overline={formatLongWeekdayDate(now)}
        title="Your"
        accent="day"
      />
      <ReminderList now={now} onAddNote={() => navigation.navigate('Home')} />
    </Screen>
  );
}

function ReminderList({ now, onAddNote }) {
  const { reminders } = useServices();
  const query = usePagedQuery(['reminders'], reminders.listReminders);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  if (!query.data) {
    return <LoadingState isError={query.isError} onRetry={query.refetch} />;
  }
  // FlashList does not support layout transitions.
  return (
    <Animated.FlatList
      ref={listRef}
      data={createTodayItems(query.data, now)}
      renderItem={renderItem}
      itemLayoutAnimation={layoutTransition}
      windowSize={WINDOW_SIZE_SCREENS}
      // Android would otherwise detach clipped rows, which may be in a transition.
      removeClippedSubviews={false}
      ListHeaderComponent={NotificationWarning}
      ListEmptyComponent={
        <EmptyState
          icon={Check}
          title="Nothing due today"
          message="Say a time in any note, like “call the plumber at 3”, and it shows up here."
          action={{ label: 'Add a note', icon: Mic, onPress: onAddNote }}
        />
      }
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
    />
  );
}

function renderItem({ item, index }) {
  if (item.type === 'nothingDue') {
    return <NothingDueCard />;
  }
  if (item.type === 'label') {
    return (
      <SectionLabel
        {...SECTION_LABELS[item.section]}
        style={index === 0 && styles.firstLabel}
      />
    );
  }
  return (
    <Animated.View exiting={exitTransition}>
      <CardSegment
        isFirst={item.isFirst}
        isLast={item.isLast}
        dividerInset={REMINDER_TEXT_INSET}
      >
        <TodayRow reminder={item.reminder} section={item.section} />
      </CardSegment>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 48 },
  firstLabel: { paddingTop: 8 },
});
