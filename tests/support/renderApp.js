import { act, cleanup, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { storeSession } from '../../dev/signIn';
import App from '../../src/App';
import { startNetworkProxy } from './networkProxy';
import { advanceServerClock, getServer } from './server';

const appStateListeners = new Set();
let proxies = [];

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  await cleanup();
  await Promise.all(proxies.map((proxy) => proxy.stop()));
  proxies = [];
});

function setAppState(state) {
  AppState.currentState = state;
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/**
 * Renders the whole app on a fake phone, against the test file's server.
 *
 * @param {object} [options]
 * @param {{ email: string }} [options.account] Opens the app signed in; see `createAccount`.
 * @param {object} [options.deviceState] See `dev/fakes/deviceState.js`.
 * @param {object} [options.adapters] Adapters that replace the fake phone's.
 */
export async function renderApp({ account, deviceState, adapters } = {}) {
  const device = { ...createFakeDevice(deviceState), ...adapters };
  const proxy = await startNetworkProxy(getServer().port);
  proxies.push(proxy);
  if (account) await storeSession({ apiUrl: proxy.url, device, email: account.email });
  proxy.setReachable(device.getState().isOnline);

  const launch = () => render(<App device={device} apiUrl={proxy.url} />);
  const setDeviceState = (changes) => act(async () => device.setState(changes));
  await launch();

  return {
    device,
    user: userEvent.setup(),
    setDeviceState,
    setAppState,

    /** Airplane mode: the phone knows that it is offline. */
    setOnline(isOnline) {
      proxy.setReachable(isOnline);
      return setDeviceState({ isOnline });
    },

    /** An outage: the phone has a connection, but the server does not answer. */
    setServerReachable: proxy.setReachable,

    /** Advances the server's and the phone's clocks, and delivers the notifications due. */
    advanceClock: (seconds) =>
      act(() =>
        proxy.holdTrafficUntil(advanceServerClock(seconds).then(device.deliverDueNotifications)),
      ),

    /** Kills the app and launches it again with the same storage, calling `whileClosed` between. */
    async restart(whileClosed) {
      await screen.unmount();
      await whileClosed?.();
      await launch();
    },
  };
}
