import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getPaymentSession, getPaymentSessions } from '../api/payments';
import { useApi } from '../context/ApiContext';
import { PERSISTED_QUERY } from '../offline/queryClient';
import { useIsForeground } from './useConnectivity';
import { usePagedQuery } from './usePagedQuery';
import { PARKING_QUERY_KEY, useParking } from './useParking';
import { useSocketEvent } from './useSocket';

const PENDING_CHARGE_POLL_INTERVAL_MS = 10_000;

const SESSIONS_QUERY_KEY = ['paymentSessions'];
const RECEIPTS_QUERY_KEY = [...SESSIONS_QUERY_KEY, 'receipts'];
const FAILED_SESSIONS_QUERY_KEY = [...SESSIONS_QUERY_KEY, 'failed'];

export function getSessionQueryKey(sessionId) {
  return [...SESSIONS_QUERY_KEY, 'detail', sessionId];
}

/** Refetches the sessions, and the stays, each of which holds its latest session. */
export function invalidatePayments(queryClient) {
  queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY });
  queryClient.invalidateQueries({ queryKey: PARKING_QUERY_KEY });
}

/** Keeps the sessions synchronized with the server. Call it once. */
export function usePaymentSync() {
  const queryClient = useQueryClient();
  useSocketEvent('payment_session_updated', () => invalidatePayments(queryClient));
  useSocketEvent('connect', () => queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY }));
}

/** Until the server answers, `session` is the copy that the phone has stored, if any. */
export function usePaymentSession(sessionId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const { stays } = useParking();
  const { data, error, refetch } = useQuery({
    queryKey: getSessionQueryKey(sessionId),
    queryFn: () => getPaymentSession(api, sessionId),
    refetchInterval: ({ state }) =>
      isForeground && Boolean(state.data?.chargePending) && PENDING_CHARGE_POLL_INTERVAL_MS,
    gcTime: 0,
  });

  const findStoredSession = () =>
    [
      ...stays.map(({ payment }) => payment),
      ...(queryClient.getQueryData(FAILED_SESSIONS_QUERY_KEY)?.items ?? []),
      ...(queryClient.getQueryData(RECEIPTS_QUERY_KEY)?.pages.flatMap(({ items }) => items) ?? []),
    ].find((session) => session?.id === sessionId);

  return { session: data ?? findStoredSession(), error, refetch };
}

/** Every session, newest first. They are stored, so that a receipt can be shown offline. */
export function useReceipts() {
  const api = useApi();
  const fetchPage = ({ cursor }) => getPaymentSessions(api, { cursor });
  return usePagedQuery(RECEIPTS_QUERY_KEY, fetchPage, PERSISTED_QUERY);
}

/** A session whose charge was declined: of `stayId`, or else of any stay, deleted ones included. */
export function useFailedSession(stayId) {
  const api = useApi();
  const { stays } = useParking();
  const { data } = useQuery({
    queryKey: FAILED_SESSIONS_QUERY_KEY,
    queryFn: () => getPaymentSessions(api, { state: 'failed' }),
    ...PERSISTED_QUERY,
  });
  // Either source may be the first to learn of a failure.
  const stayPayments = stays.map(({ payment }) => payment);
  return [...(data?.items ?? []), ...stayPayments].find(
    (session) => session?.state === 'failed' && (!stayId || session.stayId === stayId),
  );
}
