import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as v from 'valibot';

import { getSpace, reportSpaceOccupied, startEnRoute, stopEnRoute, takeSpace } from '../api/spaces';
import { useApi, useServerClock } from '../context/ApiContext';
import { getMinutesLeft, isSpaceAvailable, removeSpace, upsertSpace } from '../utils/spaces';
import { useIsForeground } from './useConnectivity';
import { useNow } from './useNow';
import { useSocketEvent } from './useSocket';
import { SPACE_REFETCH_INTERVAL_MS, SPACE_TICK_INTERVAL_MS, SPACES_QUERY_KEY } from './useSpaces';
import { useOwnSpaceIds } from './useStays';
import { useStoredValue } from './useStoredValue';

const EN_ROUTE_DURATION_MS = 10 * 60_000;
const GONE_ERROR_CODES = ['space_not_found', 'space_taken'];

// The server's count is anonymous, so only the phone knows whether it includes this driver.
const EN_ROUTE_RECORD = {
  name: 'enRoute',
  schema: v.nullable(v.object({ spaceId: v.string(), expiresAt: v.number() })),
  defaultValue: null,
};

function getSpaceQueryKey(spaceId) {
  return ['space', spaceId];
}

/** Writes a space to its own query and to the list. A gone space keeps its last known fields. */
function useSpaceCache(spaceId) {
  const queryClient = useQueryClient();
  const queryKey = getSpaceQueryKey(spaceId);
  const patchList = (patch) =>
    queryClient.setQueryData(SPACES_QUERY_KEY, (spaces) => spaces && patch(spaces));

  function writeEntry(entry) {
    // A response to an earlier request must not replace this entry.
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, entry);
  }

  return {
    storeSpace(space) {
      writeEntry({ space, isRemoved: false });
      patchList((spaces) => upsertSpace(spaces, space));
    },
    markRemoved() {
      writeEntry({ space: queryClient.getQueryData(queryKey)?.space ?? null, isRemoved: true });
      patchList((spaces) => removeSpace(spaces, spaceId));
    },
  };
}

/** One space, kept current by the socket and read again when the app returns to the foreground. */
export function useSpace(spaceId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { storeSpace, markRemoved } = useSpaceCache(spaceId);
  const isForeground = useIsForeground();
  const now = useNow(SPACE_TICK_INTERVAL_MS);
  const isOwn = useOwnSpaceIds().has(spaceId);
  const [enRoute] = useStoredValue(EN_ROUTE_RECORD);
  const queryKey = getSpaceQueryKey(spaceId);

  const { data, error, refetch } = useQuery({
    queryKey,
    async queryFn() {
      try {
        return { space: await getSpace(api, spaceId), isRemoved: false };
      } catch (requestError) {
        if (!GONE_ERROR_CODES.includes(requestError.code)) {
          throw requestError;
        }
        return { space: queryClient.getQueryData(queryKey)?.space ?? null, isRemoved: true };
      }
    },
    initialData() {
      const space = queryClient.getQueryData(SPACES_QUERY_KEY)?.find(({ id }) => id === spaceId);
      return space && { space, isRemoved: false };
    },
    refetchInterval: isForeground && SPACE_REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
  useSocketEvent('connect', () => refetch());
  useSocketEvent('space_updated', (space) => space.id === spaceId && storeSpace(space));
  useSocketEvent('space_removed', ({ id }) => id === spaceId && markRemoved());

  const isEnRoute = enRoute?.spaceId === spaceId && now < enRoute.expiresAt;
  return {
    space: data?.space && {
      ...data.space,
      isOwn,
      isEnRoute,
      minutesLeft: getMinutesLeft(data.space, now),
      otherSeekerCount: Math.max(data.space.enRouteCount - (isEnRoute ? 1 : 0), 0),
    },
    isGone: Boolean(data) && (data.isRemoved || !isSpaceAvailable(data.space, now)),
    now,
    error,
    refetch,
  };
}

/** The seeker's mutations. A refusal because the space is gone also removes it from the cache. */
export function useSpaceActions(spaceId) {
  const api = useApi();
  const clock = useServerClock();
  const { storeSpace, markRemoved } = useSpaceCache(spaceId);
  const [, setEnRoute] = useStoredValue(EN_ROUTE_RECORD);
  const onError = ({ code }) => GONE_ERROR_CODES.includes(code) && markRemoved();
  const clearEnRoute = () =>
    setEnRoute((current) => (current?.spaceId === spaceId ? null : current));

  return {
    take: useMutation({
      mutationFn: (fix) => takeSpace(api, spaceId, fix),
      onSuccess: storeSpace,
      onError,
    }),
    reportOccupied: useMutation({
      mutationFn: () => reportSpaceOccupied(api, spaceId),
      onSuccess(space) {
        storeSpace(space);
        return clearEnRoute();
      },
      onError,
    }),
    startEnRoute: useMutation({
      mutationFn: () => startEnRoute(api, spaceId),
      async onSuccess(space) {
        await setEnRoute({ spaceId, expiresAt: clock.getNow() + EN_ROUTE_DURATION_MS });
        storeSpace(space);
      },
      onError,
    }),
    stopEnRoute: useMutation({
      mutationFn: () => stopEnRoute(api, spaceId),
      onSuccess: clearEnRoute,
    }),
  };
}
