import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserData } from '../context/UserDataContext';
import { ACCOUNT_QUERY_KEY, useAccount, useUpdateAccount } from './useAccount';
import { useIsForeground, useIsOnline } from './useConnectivity';
import { PARKING_QUERY_KEY, useParking } from './useParking';
import { useSocketEvent } from './useSocket';

const PARKING_RETRY_INTERVAL_MS = 5000;

/** Keeps the account, the cars and the stays synchronized with the server. Call it once. */
export function useAccountSync() {
  const queryClient = useQueryClient();
  const { queue } = useUserData();

  function refetchRecords() {
    queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    queryClient.invalidateQueries({ queryKey: PARKING_QUERY_KEY });
  }

  useSocketEvent('account_changed', refetchRecords);

  useSocketEvent('connect', () => {
    queue.flush();
    refetchRecords();
  });

  // The server closes the socket of a revoked token; the request then gets the 401.
  useSocketEvent('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    }
  });

  useSocketEvent('credits_changed', ({ creditBalance, shareCreditsToday }) => {
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, (user) => ({
      ...user,
      creditBalance,
      shareCreditsToday,
    }));
  });

  useParkingRetry();
  useLocaleSync();
}

// The socket can remain connected while a request fails, and no event would then repeat it.
function useParkingRetry() {
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useParking({
    refetchInterval: ({ state }) =>
      isForeground && isOnline && state.status === 'error' && PARKING_RETRY_INTERVAL_MS,
  });
}

// The server writes the backup push in the account's locale. A change of `user.locale` is not a
// trigger, or two phones in different languages would overwrite each other in an infinite loop.
function useLocaleSync() {
  const { language } = useTranslation().i18n;
  const user = useAccount();
  const { mutate: updateAccount } = useUpdateAccount();
  const isOnline = useIsOnline();

  const sendLocale = useEffectEvent((locale) => {
    if (user.locale !== locale) {
      updateAccount({ locale });
    }
  });

  useEffect(() => {
    if (isOnline) {
      sendLocale(language);
    }
  }, [isOnline, language]);
}
