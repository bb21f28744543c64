import { AxiosError } from 'axios';

import { verifyCode } from '../../src/api/auth';
import { createApiClient } from '../../src/api/client';
import { createServerClock } from '../../src/api/serverClock';

const TIMEOUT = Symbol('timeout');

/** A client whose requests get `outcomes` in turn: a response, or TIMEOUT. */
function createClient(outcomes, options) {
  const clock = createServerClock();
  const onUnauthorized = jest.fn();
  const api = createApiClient({
    apiUrl: 'http://127.0.0.1:0',
    clock,
    isOnline: () => true,
    getToken: () => 'secret',
    onUnauthorized,
    ...options,
  });
  const requests = [];
  api.defaults.adapter = async (config) => {
    const outcome = outcomes[requests.length];
    requests.push(config);
    if (outcome === TIMEOUT) {
      throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
    }
    const response = { status: 200, data: {}, headers: {}, config, ...outcome };
    if (response.status >= 400) {
      throw new AxiosError('failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
  return { api, clock, onUnauthorized, requests };
}

function buildErrorResponse(status, headers = {}) {
  return { status, headers, data: { code: 'own_space', message: 'This is your space.' } };
}

test('sends the token and the language', async () => {
  const { api, requests } = createClient([{}]);

  await api.get('/me');

  expect(requests[0].headers).toMatchObject({
    Authorization: 'Bearer secret',
    'Accept-Language': 'en',
  });
});

test('repeats a call that timed out, with the full 15 s', async () => {
  const { api, requests } = createClient([TIMEOUT, {}]);

  await api.post('/stays', {});

  expect(requests.map(({ timeout }) => timeout)).toEqual([15_000, 15_000]);
});

test('reports the second timeout', async () => {
  const { api, requests } = createClient([TIMEOUT, TIMEOUT, {}]);

  await expect(api.get('/me')).rejects.toMatchObject({ name: 'ApiError', code: 'timeout' });
  expect(requests).toHaveLength(2);
});

test('never repeats a verify call', async () => {
  const { api, requests } = createClient([TIMEOUT, {}]);

  await expect(verifyCode(api, { email: 'a@example.com', code: '012345' })).rejects.toThrow();
  expect(requests).toHaveLength(1);
});

test('fails without a request while the phone is offline', async () => {
  const { api, requests } = createClient([{}], { isOnline: () => false });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error', status: null });
  expect(requests).toEqual([]);
});

test('passes on the code and the message of a refusal', async () => {
  const { api } = createClient([buildErrorResponse(403)]);

  await expect(api.get('/me')).rejects.toMatchObject({
    code: 'own_space',
    message: 'This is your space.',
  });
});

test.each([
  [400, true],
  [401, false],
  [408, false],
  [410, true],
  [429, false],
  [500, false],
])('status %i has isRefusal %s', async (status, isRefusal) => {
  const { api } = createClient([buildErrorResponse(status)]);

  await expect(api.get('/me')).rejects.toHaveProperty('isRefusal', isRefusal);
});

test('does not take the error page of a proxy for a refusal', async () => {
  const { api } = createClient([{ status: 403, data: '<html>Log in to the Wi-Fi</html>' }]);

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'server_error', isRefusal: false });
});

test('reads Retry-After', async () => {
  const { api } = createClient([buildErrorResponse(429, { 'retry-after': '90' })]);

  await expect(api.get('/me')).rejects.toHaveProperty('retryAfterSeconds', 90);
});

test('calls onUnauthorized on a 401', async () => {
  const { api, onUnauthorized } = createClient([buildErrorResponse(401)]);

  await expect(api.get('/me')).rejects.toThrow();
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('keeps the request body and the token out of an error', async () => {
  const { api } = createClient([buildErrorResponse(422)]);

  const error = await api.post('/cards', { number: '4242' }).catch((rejection) => rejection);

  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toMatch(/4242|secret/);
});

describe('server clock', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') }));
  afterEach(() => jest.useRealTimers());

  test('follows X-Server-Time', async () => {
    const { api, clock } = createClient([{ headers: { 'x-server-time': '2027-03-10T12:07:00Z' } }]);

    await api.get('/me');

    expect(new Date(clock.getNow()).toISOString()).toBe('2027-03-10T12:07:00.000Z');
  });

  test('keeps its offset when a response has no time', async () => {
    const { api, clock } = createClient([{}]);

    await api.get('/me');

    expect(clock.getOffsetMs()).toBe(0);
  });

  test('ignores a difference that a slow response explains', () => {
    const clock = createServerClock();

    clock.synchronize({ sentAt: Date.now() - 10_000, serverTime: Date.now() - 9900 });

    expect(clock.getOffsetMs()).toBe(0);
  });
});
