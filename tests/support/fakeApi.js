import { AxiosError, defaults as axiosDefaults } from 'axios';

const REFUSAL = Symbol('refusal');

afterEach(() => {
  axiosDefaults.adapter = 'http';
});

/** A response in the API's error shape, for `installFakeApi`. */
export function createRefusal(status, code, message) {
  return { [REFUSAL]: true, status, data: { code, message, detail: null } };
}

/**
 * Answers the requests of axios clients created from now on, and returns the list that records them.
 *
 * @param {object} responses Maps `'GET /cars'` to a body, or to a function of the request that
 *   returns one. A request with no entry fails as if the server were unreachable.
 */
export function installFakeApi(responses) {
  const requests = [];

  axiosDefaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = { route, params: config.params, body: config.data && JSON.parse(config.data) };
    requests.push(request);
    if (!(route in responses)) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const entry = responses[route];
    const result = typeof entry === 'function' ? await entry(request) : entry;
    const headers = { 'x-server-time': new Date().toISOString() };
    if (result?.[REFUSAL]) {
      const response = { status: result.status, data: result.data, headers, config };
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return { status: 200, data: result, headers, config };
  };

  return requests;
}
