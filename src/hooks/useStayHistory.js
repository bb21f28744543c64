import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getEndedStays } from '../api/stays';
import { useApi } from '../context/ApiContext';
import { PARKING_RECORD } from '../offline/parkingRecord';
import { PARKING_QUERY_KEY, useParking } from './useParking';
import { useStoredValue } from './useStoredValue';

/** The ended stays, newest first. The phone holds the first page, so that one shows offline too. */
export function useStayHistory() {
  const api = useApi();
  const { cars, stays: localStays, isLoading, error, refetch } = useParking();
  const [{ mutations }] = useStoredValue(PARKING_RECORD);

  const query = useInfiniteQuery({
    queryKey: [...PARKING_QUERY_KEY, 'history'],
    queryFn: ({ pageParam, signal }) => getEndedStays(api, { cursor: pageParam, signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 0,
  });

  const pages = query.data?.pages;
  const stays = useMemo(() => {
    const overriddenIds = new Set([
      ...localStays.map(({ id }) => id),
      ...mutations.map(({ stayId }) => stayId),
    ]);
    const olderStays = (pages ?? [])
      .flatMap(({ items }) => items)
      .filter(({ id }) => !overriddenIds.has(id))
      .map((stay) => ({ ...stay, car: cars.find(({ id }) => id === stay.carId) ?? null }));
    return [...localStays.filter(({ endedAt }) => endedAt), ...olderStays].sort(
      (first, second) => Date.parse(second.startAt) - Date.parse(first.startAt),
    );
  }, [cars, localStays, mutations, pages]);

  return {
    stays,
    isLoading,
    error,
    refetch,
    isFetchingNextPage: query.isFetchingNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,

    fetchNextPage() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
