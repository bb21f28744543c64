import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getSpaces } from '../api/spaces';
import { useApi } from '../context/ApiContext';
import { PERSISTED_QUERY } from '../offline/queryClient';
import { listNearbySpaces, removeSpace, upsertSpace } from '../utils/spaces';
import { useIsForeground } from './useConnectivity';
import { useNow } from './useNow';
import { useSocket } from './useSocket';
import { useOwnSpaceIds } from './useStays';

// The key holds no position: the phone stores one list, the latest.
export const SPACES_QUERY_KEY = ['spaces'];
export const SPACE_REFETCH_INTERVAL_MS = 60_000;
export const SPACE_TICK_INTERVAL_MS = 10_000;

/** Calls `listener` with a function that applies each socket event to a list of spaces. */
function subscribeToSpacePatches(socket, listener) {
  const handleUpdate = (space) => listener((spaces) => upsertSpace(spaces, space));
  const handleRemoval = ({ id }) => listener((spaces) => removeSpace(spaces, id));
  socket.on('space_updated', handleUpdate);
  socket.on('space_removed', handleRemoval);
  return () => {
    socket.off('space_updated', handleUpdate);
    socket.off('space_removed', handleRemoval);
  };
}

/** An event that arrives during the request can be newer than the response, so it is reapplied. */
async function fetchSpaces(api, socket, position) {
  const patches = [];
  const unsubscribe = subscribeToSpacePatches(socket, (patch) => patches.push(patch));
  try {
    const spaces = await getSpaces(api, position);
    return patches.reduce((patchedSpaces, patch) => patch(patchedSpaces), spaces);
  } finally {
    unsubscribe();
  }
}

export function useSpacesQuery(position, options) {
  const api = useApi();
  const socket = useSocket();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: SPACES_QUERY_KEY,
    queryFn: () => fetchSpaces(api, socket, position),
    enabled: position !== null,
    refetchOnMount: false,
    retryOnMount: false,
    ...options,
  });
}

/** Keeps the list of spaces current. The map, which stays mounted, is the only caller. */
export function useSpaceUpdates(position, area) {
  const queryClient = useQueryClient();
  const socket = useSocket();
  const isForeground = useIsForeground();
  const { refetch } = useSpacesQuery(position, {
    refetchInterval: isForeground && SPACE_REFETCH_INTERVAL_MS,
    notifyOnChangeProps: [],
  });

  useEffect(
    () =>
      subscribeToSpacePatches(socket, (patch) =>
        queryClient.setQueryData(SPACES_QUERY_KEY, (spaces) => spaces && patch(spaces)),
      ),
    [queryClient, socket],
  );

  useEffect(() => {
    if (!area) {
      return undefined;
    }
    async function restartFetch() {
      // Without this, `refetch` would join a first request that is for an earlier area.
      await queryClient.cancelQueries({ queryKey: SPACES_QUERY_KEY });
      await refetch();
    }
    // Fetching after the acknowledgement leaves no gap between the list and the events.
    const watchArea = () => socket.emit('watch_area', area, restartFetch);

    if (socket.connected) {
      watchArea();
    } else {
      restartFetch();
    }
    socket.on('connect', watchArea);
    return () => socket.off('connect', watchArea);
  }, [area, queryClient, refetch, socket]);
}

/**
 * The available spaces within 2 km of `position`, nearest first, each with its `distanceMeters`,
 * `minutesLeft` and `isOwn`. `error` is set only while nothing is cached.
 */
export function useNearbySpaces(position) {
  const { data, error, refetch } = useSpacesQuery(position);
  const now = useNow(SPACE_TICK_INTERVAL_MS);
  const ownSpaceIds = useOwnSpaceIds();
  const spaces = useMemo(
    () => (data && position ? listNearbySpaces(data, { position, now, ownSpaceIds }) : []),
    [data, position, now, ownSpaceIds],
  );
  return { spaces, now, isLoading: !data && !error, error: data ? null : error, refetch };
}
