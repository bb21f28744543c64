import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { PARKING_RECORD } from '../../src/offline/parkingRecord';
import { openSessionStore } from '../../src/offline/sessionStore';
import { PANDA } from '../stays/records';
import { createRefusal, installFakeApi } from '../support/fakeApi';

const UNAUTHORIZED = createRefusal(401, 'unauthorized', 'Sign in again.');
const REMINDER = { id: 'reminder', at: Infinity, data: { stayId: 'stay' } };

let device;
let responses;
let requests;

beforeEach(() => {
  device = createFakeDevice({ scheduledNotifications: [REMINDER], photoIds: ['photo'] });
  let tokenCount = 0;
  responses = {
    'POST /auth/verify': ({ body: { email } }) => ({
      token: `token-${++tokenCount}`,
      user: { id: email.split('@')[0], email, reminderLeadMin: 10 },
    }),
    'GET /me': {},
  };
  requests = installFakeApi(responses);
});

const launchApp = () => openSessionStore({ apiUrl: 'http://127.0.0.1:0', device });
const signIn = (store, email = 'anna@example.com') => store.signIn({ email, code: '012345' });
const getMutations = (store) => store.getSession().storage.getValue(PARKING_RECORD).mutations;

async function launchWithUnsyncedCar() {
  const store = await launchApp();
  await signIn(store);
  await store.getSession().queue.enqueue({ type: 'createCar', carId: 'panda', car: PANDA });
  await store.getSession().queue.flush();
  return store;
}

async function expireToken(store) {
  responses['GET /me'] = UNAUTHORIZED;
  await expect(store.getSession().api.get('/me')).rejects.toHaveProperty('status', 401);
}

async function expectEmptyPhone() {
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toMatch(/anna|Panda/);
  const { secureItems, scheduledNotifications, photoIds } = device.getState();
  expect([secureItems, scheduledNotifications, photoIds]).toEqual([{}, [], []]);
}

describe('launch', () => {
  test('restores the session with no request', async () => {
    await signIn(await launchApp());
    requests.length = 0;

    const store = await launchApp();

    expect([store.getSession().token, requests]).toEqual(['token-1', []]);
  });

  test('is signed out when the keychain has outlived a reinstall', async () => {
    await signIn(await launchApp());
    await AsyncStorage.clear();

    expect((await launchApp()).getSession().token).toBeUndefined();
  });

  test('is signed out, with the data kept, when the token cannot be decrypted', async () => {
    await launchWithUnsyncedCar();
    device.setState({ secureItems: {} });

    const store = await launchApp();

    expect(store.getSession().expiredEmail).toBe('anna@example.com');
    await signIn(store);
    expect(getMutations(store)).toHaveLength(1);
  });

  test('restores the last known clock offset', async () => {
    const store = await launchApp();
    store.clock.synchronize({ sentAt: Date.now(), serverTime: Date.now() + 600_000 });
    await store.deviceStorage.close();

    expect((await launchApp()).clock.getOffsetMs()).toBeCloseTo(600_000, -4);
  });
});

describe('a 401', () => {
  test('signs out and keeps the reminder', async () => {
    const store = await launchWithUnsyncedCar();

    await expireToken(store);

    expect(store.getSession().token).toBeUndefined();
    expect(device.getState().scheduledNotifications).toEqual([REMINDER]);
  });

  test('keeps the queue for the same account', async () => {
    const store = await launchWithUnsyncedCar();
    await expireToken(store);

    await signIn(store);

    expect(getMutations(store)).toMatchObject([{ type: 'createCar' }]);
  });

  test('leaves nothing for another account', async () => {
    const store = await launchWithUnsyncedCar();
    await expireToken(store);

    await signIn(store, 'bruno@example.com');

    expect(await AsyncStorage.getAllKeys()).toEqual(['cedo/device/owner']);
    expect(device.getState()).toMatchObject({ scheduledNotifications: [], photoIds: [] });
  });

  test('of a previous token does not end the new session', async () => {
    const store = await launchWithUnsyncedCar();
    const previousApi = store.getSession().api;
    await expireToken(store);
    await signIn(store);

    await expect(previousApi.get('/me')).rejects.toThrow();

    expect(store.getSession().token).toBe('token-2');
  });
});

test('sign-out clears the phone although the server is unreachable', async () => {
  const store = await launchWithUnsyncedCar();

  await store.signOut();

  expect(requests.at(-1).route).toBe('POST /auth/sign-out');
  await expectEmptyPhone();
});

describe('deleteAccount', () => {
  test('clears the phone', async () => {
    const store = await launchWithUnsyncedCar();
    responses['DELETE /me'] = '';

    await store.deleteAccount();

    await expectEmptyPhone();
  });

  test('clears the phone when the reply is lost and the retry gets a 401', async () => {
    const store = await launchWithUnsyncedCar();
    await expect(store.deleteAccount()).rejects.toHaveProperty('code', 'network_error');
    responses['DELETE /me'] = UNAUTHORIZED;

    await store.deleteAccount();

    await expectEmptyPhone();
  });

  test('clears the phone when the reply is lost and the next launch gets a 401', async () => {
    await expect((await launchWithUnsyncedCar()).deleteAccount()).rejects.toThrow();
    const store = await launchApp();

    await expireToken(store);
    await signIn(store);

    expect(getMutations(store)).toEqual([]);
  });

  test('does not take an already expired token for a deletion', async () => {
    const store = await launchWithUnsyncedCar();
    responses['GET /me'] = UNAUTHORIZED;

    await expect(store.deleteAccount()).rejects.toHaveProperty('status', 401);

    expect(store.getSession().expiredEmail).toBe('anna@example.com');
  });

  test('keeps the session when the server refuses', async () => {
    const store = await launchWithUnsyncedCar();
    responses['DELETE /me'] = createRefusal(409, 'conflict', 'Not now.');

    await expect(store.deleteAccount()).rejects.toThrow('Not now.');

    expect(store.getSession().token).toBe('token-1');
  });
});
