import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
import { KEEP_SCROLL_OFFSET } from '../../theme/layout';
import { createTodayItems } from './createTodayItems';
import { NothingDueCard } from './NothingDueCard';
import { NotificationWarning } from './NotificationWarning';
import { TodayRow } from './TodayRow';

const SECTION_LABELS = {
  overdue: { label: 'Overdue', color: 'danger' },
  today: { label: 'Today' },
  upcoming: { label: 'Upcoming' },
};

const getItemKey = item => item.key;
const getItemType = item => item.type;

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
  if (query.data.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <NotificationWarning />
        <EmptyState
          icon={Check}
          title="Nothing due today"
          message="Say a time in any note, like “call the plumber at 3”, and it shows up here."
          action={{ label: 'Add a note', icon: Mic, onPress: onAddNote }}
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={createTodayItems(query.data, now)}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={NotificationWarning}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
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
    <CardSegment
      isFirst={item.isFirst}
      isLast={item.isLast}
      dividerInset={REMINDER_TEXT_INSET}
    >
      <TodayRow reminder={item.reminder} section={item.section} />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  emptyContent: { flexGrow: 1, paddingBottom: 48 },
  firstLabel: { paddingTop: 8 },
});
