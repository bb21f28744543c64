import { useQuery } from '@tanstack/react-query';

import { getPaymentZones, getQuote } from '../api/payments';
import { useApi, useServerClock } from '../context/ApiContext';
import { getPlannedEndTime } from '../utils/stays';
import { MINUTE_MS } from '../utils/time';
import { useIsForeground } from './useConnectivity';

// Free hours and costs depend on the time.
function useMinuteInterval() {
  return useIsForeground() && MINUTE_MS;
}

/** The zones in which a car at `position` can pay. `position` may be null. */
export function usePaymentZones(position, accuracyMeters = 0) {
  const api = useApi();
  return useQuery({
    queryKey: ['paymentZones', position?.lat, position?.lng, accuracyMeters],
    queryFn: () => getPaymentZones(api, position, accuracyMeters),
    enabled: Boolean(position),
    staleTime: MINUTE_MS,
    refetchInterval: useMinuteInterval(),
  });
}

/**
 * The server's price for paying from now on. `isLimited` says that the maximum stay cuts it short.
 *
 * @param {{ minutes: number } | { endTime: number }} duration
 */
export function useQuote(zoneId, duration, stayId) {
  const api = useApi();
  const clock = useServerClock();
  return useQuery({
    queryKey: ['quote', zoneId, duration, stayId],
    async queryFn() {
      const endTime = new Date(getPlannedEndTime(duration, clock.getNow()));
      const quote = await getQuote(api, zoneId, { endAt: endTime.toISOString(), stayId });
      return { ...quote, isLimited: new Date(quote.paidUntil) < endTime };
    },
    enabled: Boolean(zoneId),
    gcTime: 0,
    refetchInterval: useMinuteInterval(),
  });
}
