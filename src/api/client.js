import { create, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';

import i18n from '../locales';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Request configuration that turns off the repetition after a timeout. */
export const NO_RETRY = { 'axios-retry': { retries: 0 } };

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/**
 * @typedef {import('axios').AxiosInstance} ApiClient
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('./serverClock').ServerClock} options.clock
 * @param {() => boolean} options.isOnline
 * @param {() => string | null} options.getToken
 * @param {() => void} options.onUnauthorized
 * @returns {ApiClient}
 */
export function createApiClient({ apiUrl, clock, isOnline, getToken, onUnauthorized }) {
  const api = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  function synchronizeClock({ headers, config }) {
    clock.synchronize({ serverTime: Date.parse(headers['x-server-time']), sentAt: config.sentAt });
  }

  api.interceptors.request.use((config) => {
    if (!isOnline()) {
      throw new ApiError({ code: 'network_error' });
    }
    const token = getToken();
    if (token) {
      config.headers.set('Authorization', `Bearer ${token}`);
    }
    config.headers.set('Accept-Language', i18n.language);
    config.sentAt = Date.now();
    return config;
  });

  axiosRetry(api, { retries: 1, retryCondition: isTimeout, shouldResetTimeout: true });

  api.interceptors.response.use(
    (response) => {
      synchronizeClock(response);
      return response;
    },
    (error) => {
      if (!isAxiosError(error)) {
        throw error;
      }
      if (error.response) {
        synchronizeClock(error.response);
      }
      if (error.response?.status === 401) {
        onUnauthorized();
      }
      throw convertError(error);
    },
  );

  return api;
}

function isTimeout(error) {
  return TIMEOUT_CODES.includes(error.code);
}

// The axios error is not kept as a cause: it holds the request, with the token and any card number.
function convertError(error) {
  if (!error.response) {
    const code = isTimeout(error) ? 'timeout' : 'network_error';
    return new ApiError({ code, detail: error.message });
  }
  const { status, data, headers } = error.response;
  // A body in another shape comes from a proxy, not from the API.
  const { code, message, detail } = data?.code && data?.message ? data : { code: 'server_error' };
  const retryAfterSeconds = Number(headers['retry-after']) || null;
  return new ApiError({ code, message, detail, status, retryAfterSeconds });
}
