import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  extendPaymentSession,
  retryPaymentSession,
  startPaymentSession,
  stopPaymentSession,
} from '../api/payments';
import { useApi } from '../context/ApiContext';
import { useUserData } from '../context/UserDataContext';
import { PARKING_RECORD } from '../offline/parkingRecord';
import { PARKING_QUERY_KEY } from './useParking';
import { getSessionQueryKey, invalidatePayments } from './usePaymentSessions';
import { useWaitForStaySync } from './useStays';

const EXTENSION_MUTATION_KEY = ['extendPayment'];

export function useStartPayment() {
  const waitForStaySync = useWaitForStaySync();
  return useSessionMutation(async (api, { stayId, ...request }) => {
    await waitForStaySync(stayId);
    return startPaymentSession(api, stayId, request);
  });
}

export function useExtendPayment() {
  const waitForStaySync = useWaitForStaySync();
  return useSessionMutation(async (api, { session, ...request }) => {
    await waitForStaySync(session.stayId);
    return extendPaymentSession(api, session, request);
  }, EXTENSION_MUTATION_KEY);
}

export function useIsExtendingPayment(stayId) {
  const predicate = ({ state }) => state.variables.session.stayId === stayId;
  return useIsMutating({ mutationKey: EXTENSION_MUTATION_KEY, predicate }) > 0;
}

export function useStopPayment() {
  return useSessionMutation(stopPaymentSession);
}

export function useRetryPayment() {
  return useSessionMutation((api, { sessionId, cardId }) =>
    retryPaymentSession(api, sessionId, cardId),
  );
}

function useSessionMutation(sendRequest, mutationKey) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { storage } = useUserData();

  return useMutation({
    mutationKey,
    mutationFn: (variables) => sendRequest(api, variables),
    // The stay takes the reply at once: if the refetch failed, a stopped stay would look paid.
    async onSuccess(session) {
      const queryKey = getSessionQueryKey(session.id);
      await queryClient.cancelQueries({ queryKey });
      await queryClient.cancelQueries({ queryKey: PARKING_QUERY_KEY });
      queryClient.setQueryData(queryKey, session);
      await storage.updateValue(PARKING_RECORD, (record) => applySession(record, session));
    },
    // A request that timed out may still have succeeded.
    onSettled: () => invalidatePayments(queryClient),
  });
}

function applySession({ snapshot, mutations }, session) {
  const isLatestOf = ({ id, payment }) =>
    id === session.stayId &&
    (!payment || Date.parse(payment.startedAt) <= Date.parse(session.startedAt));
  const stays = snapshot.stays.map((stay) =>
    isLatestOf(stay) ? { ...stay, payment: session } : stay,
  );
  return { snapshot: { ...snapshot, stays }, mutations };
}
