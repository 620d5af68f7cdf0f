import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadingState } from '../../components/common/LoadingState';
import { SectionLabel } from '../../components/common/SectionLabel';
import { KEEP_SCROLL_OFFSET } from '../../theme/layout';
import { formatCount } from '../../utils/text';
import { NoResults } from './NoResults';
import { SearchResultCard } from './SearchResultCard';
import { SearchTips } from './SearchTips';
import { useSearchResults } from './useSearchResults';

const VOICE_BUTTON_CLEARANCE = 170;

/** The notes that match `query`, within `notebook` when it is given. */
export function SearchResults({ query, notebook, onSearchAll }) {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useSearchResults({ query, notebookId: notebook?.id });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (!data) {
    return <LoadingState isError={isError} onRetry={refetch} />;
  }
  const resultCount = data.results.length;
  return (
    <FlashList
      ref={listRef}
      data={data.results}
      keyExtractor={result => result.note.id}
      renderItem={({ item }) => <SearchResultCard result={item} />}
      ListHeaderComponent={
        resultCount > 0 ? (
          <SectionLabel
            label={
              data.isPartial
                ? `${resultCount}+ notes`
                : formatCount(resultCount, 'note')
            }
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
        paddingBottom: insets.bottom + VOICE_BUTTON_CLEARANCE,
      }}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingTop: 16 } });
