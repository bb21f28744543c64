import { useMemo } from 'react';

import { useServerClock } from '../context/ApiContext';
import { useUserData } from '../context/UserDataContext';

/**
 * Each action resolves once it is stored on the phone; the queue sends it. Times are epoch
 * milliseconds on the server's clock.
 */
export function useStayActions() {
  const { queue } = useUserData();
  const clock = useServerClock();

  return useMemo(
    () => ({
      /** `address` is shown until the server's arrives. */
      createStay({ id, carId, position, address, startTime, plannedEndTime, shared }) {
        const stay = {
          id,
          carId,
          lat: position.lat,
          lng: position.lng,
          street: address?.street ?? null,
          city: address?.city ?? null,
          startAt: formatTimestamp(startTime),
          plannedEndAt: formatTimestamp(plannedEndTime),
          endedAt: null,
          shared,
          spaceId: null,
          refusal: null,
        };
        return queue.enqueue({ type: 'createStay', stayId: id, stay });
      },

      extendStay: (stayId, plannedEndTime) =>
        queue.enqueue({
          type: 'extendStay',
          stayId,
          plannedEndAt: formatTimestamp(plannedEndTime),
        }),

      endStay: (stayId) =>
        queue.enqueue({ type: 'endStay', stayId, endedAt: formatTimestamp(clock.getNow()) }),

      deleteStay: (stayId) => queue.enqueue({ type: 'deleteStay', stayId }),
    }),
    [queue, clock],
  );
}

function formatTimestamp(time) {
  return new Date(time).toISOString();
}
