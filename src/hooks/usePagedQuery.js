import { useInfiniteQuery } from '@tanstack/react-query';

const flattenPages = data => data.pages.flatMap(page => page.items);

/**
 * Loads a list page by page. `data` holds the items loaded so far; pass
 * `loadNextPage` to the list's `onEndReached`.
 *
 * @param {unknown[]} queryKey
 * @param {(cursor: ?object) => Promise<{items: object[], nextCursor: ?object}>} loadPage
 */
export function usePagedQuery(queryKey, loadPage) {
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => loadPage(pageParam),
      initialPageParam: null,
      getNextPageParam: page => page.nextCursor,
      select: flattenPages,
    });

  function loadNextPage() {
    if (hasNextPage) {
      fetchNextPage({ cancelRefetch: false });
    }
  }

  return { data, isError, refetch, hasNextPage, loadNextPage };
}
