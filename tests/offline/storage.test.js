import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import {
  createQueryClient,
  DURABLE_QUERY,
  PERSISTED_QUERY,
  persistQueries,
} from '../../src/offline/queryClient';
import { clearStorage, openStorage } from '../../src/offline/storage';

const COUNT_RECORD = { name: 'count', schema: v.number(), defaultValue: 0 };

async function readCount(scope) {
  return (await openStorage(scope)).getValue(COUNT_RECORD);
}

test('a value survives a restart', async () => {
  await (await openStorage('user/a')).setValue(COUNT_RECORD, 3);

  expect(await readCount('user/a')).toBe(3);
});

test.each([
  ['truncated JSON', '{"version":1,"val'],
  ['another format version', '{"version":2,"value":3}'],
  ['a value of the wrong type', '{"version":1,"value":"3"}'],
])('%s reads as the default value', async (_name, json) => {
  await AsyncStorage.setItem('cedo/user/a/count', json);

  expect(await readCount('user/a')).toBe(0);
});

test('clearing a scope leaves one whose name starts alike', async () => {
  await (await openStorage('user/a')).setValue(COUNT_RECORD, 3);
  await (await openStorage('user/ab')).setValue(COUNT_RECORD, 4);

  await clearStorage('user/a');

  expect([await readCount('user/a'), await readCount('user/ab')]).toEqual([0, 4]);
});

test('concurrent updates each see the previous one', async () => {
  const storage = await openStorage('user/a');

  await Promise.all([1, 2, 3].map(() => storage.updateValue(COUNT_RECORD, (count) => count + 1)));

  expect(await readCount('user/a')).toBe(3);
});

test('a failed write rejects, is not visible, and does not block the next', async () => {
  const storage = await openStorage('user/a');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(storage.setValue(COUNT_RECORD, 5)).rejects.toThrow('disk full');
  await storage.updateValue(COUNT_RECORD, (count) => count + 1);

  expect(storage.getValue(COUNT_RECORD)).toBe(1);
});

test('a closed storage writes nothing', async () => {
  const storage = await openStorage('user/a');
  await storage.close();

  await storage.setValue(COUNT_RECORD, 5);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('query cache', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function openQueryClient() {
    const queryClient = createQueryClient();
    await persistQueries(queryClient, await openStorage('user/a'));
    return queryClient;
  }

  async function restartApp() {
    await jest.advanceTimersByTimeAsync(2000);
    return openQueryClient();
  }

  test('stores only the queries that opt in', async () => {
    const queryClient = await openQueryClient();
    await queryClient.fetchQuery({ queryKey: ['spaces'], queryFn: () => 1, ...PERSISTED_QUERY });
    await queryClient.fetchQuery({ queryKey: ['cards'], queryFn: () => 2 });

    const restoredClient = await restartApp();

    expect(restoredClient.getQueriesData({})).toEqual([[['spaces'], 1]]);
  });

  test('stores a durable query without waiting for the throttle', async () => {
    const queryClient = await openQueryClient();
    const query = { queryKey: ['redemptions'], ...DURABLE_QUERY };
    await queryClient.fetchQuery({ ...query, queryFn: () => 1 });
    await jest.advanceTimersByTimeAsync(10);

    queryClient.setQueryData(['redemptions'], 2);
    await jest.advanceTimersByTimeAsync(10);

    expect((await openQueryClient()).getQueryData(['redemptions'])).toBe(2);
  });

  test('writes nothing when a query that is not stored changes', async () => {
    const queryClient = await openQueryClient();

    queryClient.setQueryData(['fix'], { lat: 45.477, lng: 9.2085 });
    await jest.advanceTimersByTimeAsync(2000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('stores the first 4 pages of a list', async () => {
    const queryClient = await openQueryClient();
    await queryClient.fetchInfiniteQuery({
      queryKey: ['creditEntries'],
      queryFn: ({ pageParam }) => pageParam,
      initialPageParam: 1,
      getNextPageParam: (page) => page + 1,
      pages: 10,
      ...PERSISTED_QUERY,
    });

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryData(['creditEntries']).pages).toEqual([1, 2, 3, 4]);
  });

  test('keeps the data of a query whose refetch failed', async () => {
    const queryClient = await openQueryClient();
    const query = { queryKey: ['spaces'], ...PERSISTED_QUERY };
    await queryClient.fetchQuery({ ...query, queryFn: () => 1 });
    await queryClient.prefetchQuery({ ...query, queryFn: () => Promise.reject(new Error()) });

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryState(['spaces'])).toMatchObject({ data: 1, error: null });
  });
});
