import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useUserData } from '../context/UserDataContext';
import { applyPendingMutations } from '../offline/applyPendingMutations';
import { PARKING_RECORD } from '../offline/parkingRecord';
import { useStoredValue } from './useStoredValue';

export const PARKING_QUERY_KEY = ['parking'];

/**
 * @typedef {import('../offline/parkingRecord').StoredStay
 *   & { car: import('../api/cars').Car | null, isPending: boolean }} LocalStay `car` is null once
 *   it is deleted.
 */

/**
 * The cars and the open and recent stays, including the writes that the server has not received.
 * `isLoading` and `error` are set only while the phone has nothing to show.
 */
export function useParking(queryOptions) {
  const { queue } = useUserData();
  const [{ snapshot, mutations }] = useStoredValue(PARKING_RECORD);
  const { cars, stays } = useMemo(() => joinRecords(snapshot, mutations), [snapshot, mutations]);

  // The query decides when to fetch; the records are stored with the queue.
  const query = useQuery({
    queryKey: PARKING_QUERY_KEY,
    queryFn: ({ signal }) => queue.refreshSnapshot({ signal }).then(() => null),
    refetchOnMount: false,
    retryOnMount: false,
    ...queryOptions,
  });
  const isKnown = snapshot.isFetched || cars.length > 0;
  const error = isKnown ? null : query.error;

  return { cars, stays, isLoading: !isKnown && !error, error, refetch: query.refetch };
}

function joinRecords(snapshot, mutations) {
  const { cars, stays } = applyPendingMutations(snapshot, mutations);
  const joinedStays = stays.map((stay) => ({
    ...stay,
    car: cars.find(({ id }) => id === stay.carId) ?? null,
    isPending: mutations.some(({ stayId }) => stayId === stay.id),
  }));
  return { cars, stays: joinedStays };
}
