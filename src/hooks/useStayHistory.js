import { useMemo, useState } from 'react';

import { getEndedStays } from '../api/stays';
import { useApi } from '../context/ApiContext';
import { PARKING_RECORD } from '../offline/parkingRecord';
import { usePagedQuery } from './usePagedQuery';
import { PARKING_QUERY_KEY, useParking } from './useParking';
import { useStoredValue } from './useStoredValue';

const HISTORY_QUERY_KEY = [...PARKING_QUERY_KEY, 'history'];

/** The ended stays, newest first. The phone holds the first page, so that one shows offline too. */
export function useStayHistory() {
  const api = useApi();
  const { cars, stays: localStays, isLoading, error, refetch } = useParking();
  const deletedIds = useDeletedStayIds();
  const { items, ...paging } = usePagedQuery(
    HISTORY_QUERY_KEY,
    (page) => getEndedStays(api, page),
    { gcTime: 0 },
  );

  const stays = useMemo(() => {
    const overriddenIds = new Set([...localStays.map(({ id }) => id), ...deletedIds]);
    const olderStays = items
      .filter(({ id }) => !overriddenIds.has(id))
      .map((stay) => ({ ...stay, car: cars.find(({ id }) => id === stay.carId) ?? null }));
    return [...localStays.filter(({ endedAt }) => endedAt), ...olderStays].sort(
      (first, second) => Date.parse(second.startAt) - Date.parse(first.startAt),
    );
  }, [cars, localStays, deletedIds, items]);

  return { ...paging, stays, isLoading, error, refetch };
}

/** An id remains after its deletion leaves the queue, because the fetched pages still hold it. */
function useDeletedStayIds() {
  const [{ mutations }] = useStoredValue(PARKING_RECORD);
  const [deletedIds, setDeletedIds] = useState([]);
  const newIds = mutations
    .filter(({ type, stayId }) => type === 'deleteStay' && !deletedIds.includes(stayId))
    .map(({ stayId }) => stayId);
  if (newIds.length > 0) {
    setDeletedIds([...deletedIds, ...newIds]);
  }
  return deletedIds;
}
