import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { SEARCH_PAGE_SIZE } from '../../services/search/createSearchService';

const isFullPage = page => page.results.length === SEARCH_PAGE_SIZE;

const joinPages = ({ pages }) => ({
  query: pages[0].query,
  results: pages.flatMap(page => page.results),
  isPartial: isFullPage(pages.at(-1)),
});

/**
 * Searches page by page. `data` is `{query, results, isPartial}`, and stays that
 * of the previous query until the new one has loaded. Each query has its own key,
 * so a slow one never replaces a later one.
 */
export function useSearchResults({ query, notebookId }) {
  const { search } = useServices();
  return useInfiniteQuery({
    queryKey: ['searchResults', query, notebookId],
    queryFn: async ({ pageParam: offset }) => ({
      query,
      results: await search.searchNotes({ query, notebookId, offset }),
    }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      isFullPage(page) ? pages.length * SEARCH_PAGE_SIZE : null,
    select: joinPages,
    placeholderData: keepPreviousData,
  });
}
