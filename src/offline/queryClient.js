import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import * as v from 'valibot';

/** Spread into a query's options to store its data on the phone. The keys must be a bounded set. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

/** Like PERSISTED_QUERY, but stored at once: other saves are throttled, and lost if the app is killed. */
export const DURABLE_QUERY = { ...PERSISTED_QUERY, meta: { isPersisted: true, isDurable: true } };

const DEHYDRATE_OPTIONS = {
  shouldDehydrateMutation: () => false,
  // The default keeps only successful queries, so one failed refetch would erase the data.
  shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted && state.data !== undefined,
};

const QUERY_CACHE_RECORD = {
  name: 'queryCache',
  schema: v.nullable(
    v.looseObject({
      timestamp: v.number(),
      clientState: v.object({
        queries: v.array(
          v.looseObject({
            queryHash: v.string(),
            queryKey: v.array(v.unknown()),
            state: v.looseObject({ dataUpdatedAt: v.number() }),
          }),
        ),
      }),
    }),
  ),
  defaultValue: null,
};

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Offline calls fail instead of pausing, so screens can say why. The API client does retries.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      // Variables can hold a card number, so they are dropped with their last observer.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the persisted queries, then stores their changes. Returns an unsubscribe function. */
export async function persistQueries(queryClient, storage) {
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: () => storage.getValue(QUERY_CACHE_RECORD),
      setItem: (_key, client) => storage.setValue(QUERY_CACHE_RECORD, client),
      removeItem: () => storage.setValue(QUERY_CACHE_RECORD, null),
    },
    serialize: omitQueryErrors,
    deserialize: (client) => client,
  });
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  const stopThrottledSaves = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: DEHYDRATE_OPTIONS,
  });
  const stopDurableSaves = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && query.meta?.isDurable) {
      const clientState = dehydrate(queryClient, DEHYDRATE_OPTIONS);
      const client = omitQueryErrors({ buster: '', timestamp: Date.now(), clientState });
      // The throttled save that follows is the retry.
      storage.setValue(QUERY_CACHE_RECORD, client).catch(() => {});
    }
  });
  return () => {
    stopThrottledSaves();
    stopDurableSaves();
  };
}

// An ApiError does not survive JSON, and it describes a request of a previous launch.
function omitQueryErrors(client) {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return { ...client, clientState: { queries } };
}
