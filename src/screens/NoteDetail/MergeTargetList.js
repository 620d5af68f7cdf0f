import { FlashList } from '@shopify/flash-list';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Layers from 'lucide-react-native/icons/layers';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { CardSegment } from '../../components/common/CardSegment';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { TouchableRow } from '../../components/common/TouchableRow';
import { MergeCount } from '../../components/note/MergeCount';
import { NotebookBadge } from '../../components/notebook/NotebookBadge';
import { useNow } from '../../context/NowContext';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { KEEP_SCROLL_OFFSET, SCREEN_MARGIN } from '../../theme/layout';

const NO_NOTES = {
  icon: Layers,
  title: 'No other notes yet',
  message: 'Once you have another note, you can merge this one into it.',
};
const NO_MATCHES = {
  icon: SearchX,
  title: 'No notes found',
  message: 'Try another word.',
};

/** The newest notes, or those that match `searchText`, without the note `excludedNoteId`. */
export function MergeTargetList({ searchText, excludedNoteId, onSelect }) {
  const { notes, search } = useServices();
  const isSearching = searchText !== '';
  const recentQuery = usePagedQuery(['mergeTargets'], cursor =>
    notes.listNotes({ cursor }),
  );
  const searchQuery = useQuery({
    queryKey: ['mergeTargets', searchText],
    queryFn: () => search.searchNotes({ query: searchText }),
    select: results => results.map(result => result.note),
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });
  const query = isSearching ? searchQuery : recentQuery;

  if (!query.data) {
    return <LoadingState isError={query.isError} onRetry={query.refetch} />;
  }
  const targets = query.data.filter(note => note.id !== excludedNoteId);
  return (
    <FlashList
      data={targets}
      keyExtractor={note => note.id}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === targets.length - 1}
          dividerInset={62}
        >
          <MergeTargetRow note={item} onPress={() => onSelect(item)} />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState {...(isSearching ? NO_MATCHES : NO_NOTES)} />
      }
      onEndReached={isSearching ? undefined : recentQuery.loadNextPage}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function MergeTargetRow({ note, onPress }) {
  const now = useNow();
  const { formatDay } = useFormatter();
  const details = [note.notebook.name, formatDay(note.lastCapturedAt, now)];
  return (
    <TouchableRow
      accessibilityLabel={[note.title, ...details].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <NotebookBadge notebook={note.notebook} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {note.title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      </View>
      <MergeCount utteranceCount={note.utteranceCount} />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_MARGIN },
  row: { paddingHorizontal: 12, paddingVertical: 10 },
  text: { flex: 1 },
});
