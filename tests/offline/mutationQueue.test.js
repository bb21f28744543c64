import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from '../../src/api/client';
import { createServerClock } from '../../src/api/serverClock';
import { applyPendingMutations } from '../../src/offline/applyPendingMutations';
import { createMutationQueue } from '../../src/offline/mutationQueue';
import { PARKING_RECORD } from '../../src/offline/parkingRecord';
import { openStorage } from '../../src/offline/storage';
import { buildResponses, buildStay, getTimestamp, PANDA } from '../stays/records';
import { createRefusal, installFakeApi } from '../support/fakeApi';

const CREATE_CAR = { type: 'createCar', carId: 'panda', car: PANDA };
const CREATE_STAY = { type: 'createStay', stayId: 'stay', stay: buildStay({ spaceId: null }) };
const EXTEND_STAY = { type: 'extendStay', stayId: 'stay', plannedEndAt: getTimestamp('16:00') };
const END_STAY = { type: 'endStay', stayId: 'stay', endedAt: getTimestamp('15:30') };
const REFUSAL = createRefusal(410, 'car_deleted', 'This car was deleted.');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens the queue as a launch does. A route missing from `responses` is unreachable. */
async function openQueue(responses = {}) {
  const requests = installFakeApi(responses);
  const api = createApiClient({
    clock: createServerClock(),
    isOnline: () => true,
    getToken: () => 'token',
    onUnauthorized: () => {},
  });
  const storage = await openStorage('user/a');
  const queue = createMutationQueue({ api, storage });
  const getState = () => storage.getValue(PARKING_RECORD);

  return {
    queue,
    getState,
    getRoutes: () => requests.map(({ route }) => route),
    getView: () => applyPendingMutations(getState().snapshot, getState().mutations),
    async send(...mutations) {
      for (const mutation of mutations) {
        await queue.enqueue(mutation);
        await queue.flush();
      }
    },
  };
}

test('stores a write before sending it', async () => {
  let storedJson;
  const { send } = await openQueue({
    'POST /cars': async () => {
      storedJson = await AsyncStorage.getItem('cedo/user/a/parking');
      return PANDA;
    },
  });

  await send(CREATE_CAR);

  expect(JSON.parse(storedJson).value.mutations).toEqual([CREATE_CAR]);
});

test('replays offline writes in order, once each, after a restart', async () => {
  await (await openQueue()).send(CREATE_CAR, CREATE_STAY, EXTEND_STAY, END_STAY);
  const { queue, getRoutes } = await openQueue({
    'POST /cars': PANDA,
    'POST /stays': buildStay(),
    'POST /stays/stay/extend': buildStay(),
    'POST /stays/stay/end': buildStay(),
  });

  await Promise.all([queue.flush(), queue.flush()]);

  expect(getRoutes()).toEqual([
    'POST /cars',
    'POST /stays',
    'POST /stays/stay/extend',
    'POST /stays/stay/end',
  ]);
});

test('keeps an acknowledged stay across an offline restart', async () => {
  await (await openQueue({ 'POST /stays': buildStay() })).send(CREATE_STAY);

  const { getState } = await openQueue();

  expect(getState()).toMatchObject({ mutations: [], snapshot: { stays: [{ spaceId: 'space' }] } });
});

test('keeps the writes when the stored snapshot is invalid', async () => {
  const value = { snapshot: { cars: 7 }, mutations: [CREATE_CAR] };
  await AsyncStorage.setItem('cedo/user/a/parking', JSON.stringify({ version: 1, value }));

  expect((await openQueue()).getView().cars).toEqual([PANDA]);
});

describe('retries', () => {
  test.each([401, 408, 429, 500])('keeps a write that got status %i', async (status) => {
    const { send, getState } = await openQueue({ 'POST /cars': createRefusal(status, 'a', 'b') });

    await send(CREATE_CAR);

    expect(getState().mutations).toEqual([CREATE_CAR]);
  });

  test('doubles the delay up to one minute', async () => {
    const attemptSeconds = [];
    const startTime = Date.now();
    const { queue } = await openQueue({
      'POST /cars': () => {
        attemptSeconds.push((Date.now() - startTime) / 1000);
        return createRefusal(503, 'unavailable', 'Try later.');
      },
    });
    queue.resume();

    await queue.enqueue(CREATE_CAR);
    await jest.advanceTimersByTimeAsync(183_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  test('leaves no timer once paused', async () => {
    const { queue, send } = await openQueue();
    queue.resume();
    await send(CREATE_CAR);

    queue.pause();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('refusals', () => {
  test('drops a refused car, reports the reason and continues', async () => {
    const { queue, send, getView } = await openQueue({
      'POST /cars': REFUSAL,
      'POST /stays': buildStay(),
    });
    const onRefusal = jest.fn();
    queue.subscribeToRefusals(onRefusal);

    await send(CREATE_CAR, CREATE_STAY);

    expect(onRefusal.mock.calls).toMatchObject([[{ message: 'This car was deleted.' }]]);
    expect(getView()).toMatchObject({ cars: [], stays: [{ spaceId: 'space' }] });
  });

  test('keeps a refused stay through a refresh, with the reason', async () => {
    const { queue, send, getView } = await openQueue({
      ...buildResponses(),
      'POST /stays': REFUSAL,
    });
    await send(CREATE_STAY);

    await queue.refreshSnapshot();

    expect(getView().stays).toMatchObject([{ refusal: { message: 'This car was deleted.' } }]);
  });

  test('applies later changes to a refused stay without sending them', async () => {
    const { send, getView, getRoutes } = await openQueue({ 'POST /stays': REFUSAL });

    await send(CREATE_STAY, EXTEND_STAY, END_STAY);

    expect(getRoutes()).toEqual(['POST /stays']);
    expect(getView().stays).toMatchObject([
      { plannedEndAt: getTimestamp('16:00'), endedAt: getTimestamp('15:30') },
    ]);
  });

  test('still sends the departure of a stay whose extension was refused', async () => {
    const { send, getRoutes } = await openQueue({
      'POST /stays': buildStay(),
      'POST /stays/stay/extend': REFUSAL,
    });

    await send(CREATE_STAY, EXTEND_STAY, END_STAY);

    expect(getRoutes().at(-1)).toBe('POST /stays/stay/end');
  });
});

describe('refreshSnapshot', () => {
  test('keeps an unsynced stay when the list of the server is empty', async () => {
    const { queue, send, getView } = await openQueue(buildResponses());
    await send(CREATE_STAY);

    await queue.refreshSnapshot();

    expect(getView().stays).toMatchObject([{ id: 'stay' }]);
  });

  test('discards a list that predates an acknowledged write', async () => {
    const staleList = Promise.withResolvers();
    const { queue, send, getView } = await openQueue({
      ...buildResponses(),
      'GET /cars': jest.fn(() => ({ items: [PANDA] })).mockReturnValueOnce(staleList.promise),
      'POST /cars': PANDA,
    });
    const refresh = queue.refreshSnapshot();
    await send(CREATE_CAR);

    staleList.resolve({ items: [] });
    await refresh;

    expect(getView().cars).toEqual([PANDA]);
  });

  test('keeps the pin of an open stay whose position the server has erased', async () => {
    const { queue, send, getView } = await openQueue({
      ...buildResponses({ stays: [buildStay({ lat: null, lng: null, street: null })] }),
      'POST /stays': buildStay(),
    });
    await send(CREATE_STAY);

    await queue.refreshSnapshot();

    expect(getView().stays).toMatchObject([{ lat: 45.477, lng: 9.2085, street: 'Via Omboni' }]);
  });
});

describe('waitForStaySync', () => {
  test('resolves once the stay is acknowledged', async () => {
    const { queue, getState } = await openQueue({ 'POST /stays': buildStay() });
    await queue.enqueue(CREATE_STAY);

    await queue.waitForStaySync('stay');

    expect(getState().mutations).toEqual([]);
  });

  test('rejects when the server is unreachable', async () => {
    const { queue } = await openQueue();
    await queue.enqueue(CREATE_STAY);

    await expect(queue.waitForStaySync('stay')).rejects.toHaveProperty('code', 'network_error');
  });

  test('rejects with the reason of a refusal', async () => {
    const { queue } = await openQueue({ 'POST /stays': REFUSAL });
    await queue.enqueue(CREATE_STAY);

    await expect(queue.waitForStaySync('stay')).rejects.toThrow('This car was deleted.');
  });
});
