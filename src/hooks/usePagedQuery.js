import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * A list that the API serves as `{ items, nextCursor }` pages. `error` is set only while there is
 * nothing to show.
 *
 * @param {(page: { cursor: string | null, signal: AbortSignal }) => Promise<object>} fetchPage
 */
export function usePagedQuery(queryKey, fetchPage, queryOptions) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptions,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  return {
    items,
    isLoading: query.isPending || (query.isPlaceholderData && items.length === 0),
    error: pages ? null : query.error,
    refetch: query.refetch,
    isFetchingNextPage: query.isFetchingNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,

    fetchNextPage() {
      if (query.hasNextPage) {
        query.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}

/**
 * Replaces `item` in a newest-first list, or prepends it. The refetch that follows discards any
 * older response that is still in flight.
 */
export function upsertPagedItem(queryClient, queryKey, item) {
  const emptyList = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };
  queryClient.setQueryData(queryKey, (list = emptyList) => {
    const isNew = !list.pages.some(({ items }) => items.some(({ id }) => id === item.id));
    const pages = list.pages.map((page, index) => {
      const items = page.items.map((other) => (other.id === item.id ? item : other));
      return { ...page, items: isNew && index === 0 ? [item, ...items] : items };
    });
    return { ...list, pages };
  });
  queryClient.invalidateQueries({ queryKey });
}
