import { useMemo } from 'react';

import { useUserData } from '../context/UserDataContext';
import { useParking } from './useParking';

/** The active and expired stays, the earliest planned end first. */
export function useOpenStays() {
  const { stays, isLoading, error, refetch } = useParking();
  const openStays = useMemo(
    () =>
      stays
        .filter(({ endedAt }) => !endedAt)
        .sort((first, second) => Date.parse(first.plannedEndAt) - Date.parse(second.plannedEndAt)),
    [stays],
  );
  return { stays: openStays, isLoading, error, refetch };
}

/** @returns {import('./useParking').LocalStay | undefined} An open or recently ended stay. */
export function useStay(stayId) {
  return useParking().stays.find(({ id }) => id === stayId);
}

/** @returns {Set<string>} The ids of the spaces that the driver shares or has recently left. */
export function useOwnSpaceIds() {
  const { stays } = useParking();
  return useMemo(() => new Set(stays.map(({ spaceId }) => spaceId).filter(Boolean)), [stays]);
}

/** @returns {(stayId: string) => Promise<void>} Rejects with an ApiError if the stay cannot sync. */
export function useWaitForStaySync() {
  return useUserData().queue.waitForStaySync;
}
