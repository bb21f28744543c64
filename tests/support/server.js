import { randomUUID } from 'node:crypto';

import { create } from 'axios';

import { setClock } from '../../dev/fakes/clock';
import { getSignInCode } from '../../dev/signIn';
import { startTemporaryApi } from '../../scripts/preview/processes.cjs';

export const START_POSITION = { lat: 45.477, lng: 9.2085 };

let server;
let accounts = [];

// Importing this module gives the test file its own server. Its clock starts at 10:00 tomorrow, so
// that no test depends on the hour at which it runs.
beforeAll(async () => {
  server = await startTemporaryApi();
  const startTime = new Date();
  startTime.setHours(24 + 10, 0, 0, 0);
  await advanceServerClock(Math.ceil((startTime - Date.now()) / 1000));
});

// A space left by one test would show on the map of the next.
afterEach(async () => {
  await Promise.allSettled(accounts.map(deleteStays));
  accounts = [];
});

afterAll(() => server?.stop());

async function deleteStays({ api }) {
  for (const state of ['open', 'ended']) {
    const { data } = await api.get('/stays', { params: { state } });
    for (const stay of data.items) await api.delete(`/stays/${stay.id}`);
  }
}

export function getServer() {
  return server;
}

export function createApi(token) {
  return create({ baseURL: server.url, headers: token && { Authorization: `Bearer ${token}` } });
}

/** Advances the server's clock, runs its periodic tasks, and sets `Date` to the new time. */
export async function advanceServerClock(seconds) {
  const { data } = await createApi().post('/dev/clock', { advanceSeconds: seconds });
  setClock(data.now);
}

export function getLatestCode(email) {
  return getSignInCode(server.url, email);
}

/** Signs up, or signs in to an existing `email`. `api` is an axios client for that account. */
export async function createAccount({ email = `${randomUUID()}@example.com`, inviteCode } = {}) {
  await createApi().post('/auth/request-code', { email });
  const code = await getLatestCode(email);
  const { data } = await createApi().post('/auth/verify', { email, code, inviteCode });
  const account = { email, ...data, api: createApi(data.token) };
  accounts.push(account);
  return account;
}

export async function createCar({ api }, fields) {
  const car = { id: randomUUID(), nickname: 'Panda', plate: 'AB123CD', ...fields };
  return (await api.post('/cars', car)).data;
}

/** Starts a shared stay now. Without `carId`, it creates a car first. */
export async function createStay(account, { minutes = 60, carId, ...fields } = {}) {
  const stay = {
    id: randomUUID(),
    carId: carId ?? (await createCar(account)).id,
    ...START_POSITION,
    startAt: new Date(),
    plannedEndAt: new Date(Date.now() + minutes * 60_000),
    shared: true,
    ...fields,
  };
  return (await account.api.post('/stays', stay)).data;
}

export async function endStay({ api }, stay) {
  return (await api.post(`/stays/${stay.id}/end`, { endedAt: new Date() })).data;
}
