import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getCreditEntries } from '../api/creditEntries';
import { useApi } from '../context/ApiContext';
import { PERSISTED_QUERY } from '../offline/queryClient';
import { upsertPagedItem, usePagedQuery } from './usePagedQuery';
import { useSocketEvent } from './useSocket';

const CREDIT_ENTRIES_QUERY_KEY = ['creditEntries'];

function keepFirstPage(list) {
  return list && { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) };
}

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

  // Every loaded page is stored and refetched, so the older ones are dropped on leaving the screen.
  useFocusEffect(
    useCallback(
      () => () => queryClient.setQueryData(CREDIT_ENTRIES_QUERY_KEY, keepFirstPage),
      [queryClient],
    ),
  );

  return entries;
}
