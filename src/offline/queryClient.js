import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import * as v from 'valibot';

/** Spread into a query's options to store its data on the phone. The keys must be a bounded set. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

/** Like PERSISTED_QUERY, but stored at once: a throttled save is lost if the app is killed. */
export const DURABLE_QUERY = { ...PERSISTED_QUERY, meta: { isPersisted: true, isDurable: true } };

// Android cannot read back a stored value above 2 MB, and the app would then fail at every launch.
const MAX_STORED_PAGE_COUNT = 4;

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
    serialize: serializeClient,
    deserialize: (client) => client,
  });
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });

  // persistQueryClientSubscribe saves on a change to any query, which includes every position fix.
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !query.meta?.isPersisted) {
      return;
    }
    const clientState = dehydrate(queryClient, DEHYDRATE_OPTIONS);
    const client = { buster: '', timestamp: Date.now(), clientState };
    persister.persistClient(client);
    if (query.meta.isDurable) {
      // The throttled save is the retry.
      storage.setValue(QUERY_CACHE_RECORD, serializeClient(client)).catch(() => {});
    }
  });
}

// An ApiError does not survive JSON, and it describes a request of a previous launch.
function serializeClient(client) {
  const queries = client.clientState.queries.map(({ state, ...query }) => ({
    ...query,
    state: {
      ...state,
      data: keepFirstPages(state.data, MAX_STORED_PAGE_COUNT),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return { ...client, clientState: { queries } };
}

/** Truncates the data of a paged query. Any other value is returned unchanged. */
export function keepFirstPages(data, pageCount) {
  return data?.pages
    ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
    : data;
}
