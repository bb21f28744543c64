import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getCreditEntries } from '../api/creditEntries';
import { useApi } from '../context/ApiContext';
import { keepFirstPages, PERSISTED_QUERY } from '../offline/queryClient';
import { upsertPagedItem, usePagedQuery } from './usePagedQuery';
import { useSocketEvent } from './useSocket';

const CREDIT_ENTRIES_QUERY_KEY = ['creditEntries'];

/** The live ledger, newest first. */
export function useCreditEntries() {
  const api = useApi();
  const queryClient = useQueryClient();
  const entries = usePagedQuery(
    CREDIT_ENTRIES_QUERY_KEY,
    (page) => getCreditEntries(api, page),
    PERSISTED_QUERY,
  );

  useSocketEvent('connect', () => entries.refetch());
  useSocketEvent('credits_changed', ({ entry }) =>
    upsertPagedItem(queryClient, CREDIT_ENTRIES_QUERY_KEY, entry),
  );

  // Every loaded page is refetched, so the older ones are dropped on leaving the screen.
  useFocusEffect(
    useCallback(
      () => () =>
        queryClient.setQueryData(CREDIT_ENTRIES_QUERY_KEY, (list) => keepFirstPages(list, 1)),
      [queryClient],
    ),
  );

  return entries;
}
