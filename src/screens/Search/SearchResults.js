import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { LoadingState } from '../../components/common/LoadingState';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { KEEP_SCROLL_OFFSET, SCREEN_MARGIN } from '../../theme/layout';
import { formatCount } from '../../utils/text';
import { NoResults } from './NoResults';
import { SearchResultCard } from './SearchResultCard';
import { SearchTips } from './SearchTips';
import { useSearchResults } from './useSearchResults';

function formatResultCount({ results, isPartial }) {
  return isPartial
    ? `${results.length}+ notes`
    : formatCount(results.length, 'note');
}

/** The notes that match `query`, within `notebook` when it is given. Controls cover the last `bottomInset` points. */
export function SearchResults({ query, notebook, bottomInset, onSearchAll }) {
  const listRef = useRef(null);
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useSearchResults({ query, notebookId: notebook?.id });
  useAnnouncement(data?.query && `${formatResultCount(data)} found`);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (!data) {
    return <LoadingState isError={isError} onRetry={refetch} />;
  }
  return (
    <FlashList
      ref={listRef}
      data={data.results}
      keyExtractor={result => result.note.id}
      renderItem={({ item }) => <SearchResultCard result={item} />}
      ListHeaderComponent={
        data.results.length > 0 ? (
          <SectionLabel
            label={formatResultCount(data)}
            detail="Best match first"
            style={styles.label}
          />
        ) : null
      }
      ListEmptyComponent={
        data.query === '' ? (
          <SearchTips />
        ) : (
          <NoResults
            query={data.query}
            notebook={notebook}
            onSearchAll={onSearchAll}
          />
        )
      }
      onEndReached={() =>
        hasNextPage && fetchNextPage({ cancelRefetch: false })
      }
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingBottom: bottomInset + SCREEN_MARGIN,
      }}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingTop: 16 } });
