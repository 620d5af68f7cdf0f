import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/common/LoadingState';
import { useServices } from '../../context/ServicesContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  CARD_GAP,
  KEEP_SCROLL_OFFSET,
  SCREEN_MARGIN,
} from '../../theme/layout';
import { HomeEmptyState } from './HomeEmptyState';
import { NoteCard } from './NoteCard';
import { TodaySummary } from './TodaySummary';
import { VoiceModelNotice } from './VoiceModelNotice';

const getNoteKey = note => note.id;

/** All notes, newest first, in two columns below the Today strip. `bottomInset` is the height of what floats over it. */
export function NoteGrid({ highlightedNoteId, bottomInset, onScroll }) {
  const { notes } = useServices();
  const columnCount = useIsLargeText() ? 1 : 2;
  const query = usePagedQuery(['notes'], cursor => notes.listNotes({ cursor }));
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    if (highlightedNoteId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: true });
    }
  }, [highlightedNoteId]);

  if (!query.data) {
    return <LoadingState isError={query.isError} onRetry={query.refetch} />;
  }
  return (
    <FlashList
      ref={listRef}
      masonry
      numColumns={columnCount}
      data={query.data}
      keyExtractor={getNoteKey}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <NoteCard
            note={item}
            isHighlighted={item.id === highlightedNoteId}
            isFullWidth={columnCount === 1}
          />
        </View>
      )}
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={<HomeEmptyState style={styles.cell} />}
      onScroll={onScroll}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  );
}

function ListHeader() {
  return (
    <>
      <VoiceModelNotice style={styles.headerCard} />
      <TodaySummary style={styles.headerCard} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN - CARD_GAP / 2,
    paddingTop: 2,
  },
  cell: { paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
  headerCard: { marginHorizontal: CARD_GAP / 2, marginBottom: CARD_GAP },
});
