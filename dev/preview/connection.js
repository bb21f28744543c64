import axios, { AxiosError } from 'axios';

/**
 * Cuts the app's HTTP requests and its socket while the fake phone is offline. Socket.IO and axios
 * look these globals up when a client is created. It also records the address that asks for a
 * sign-in code, whose mailbox the controls then show.
 *
 * @param {() => Promise<void>} waitUntilReady Holds traffic back while the clocks disagree.
 */
export function interceptConnections({ device, apiUrl, waitUntilReady }) {
  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = async (config) => {
    await waitUntilReady();
    if (!device.getState().isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (config.url === '/auth/request-code') {
      device.setState({ signInEmail: JSON.parse(config.data).email });
    }
    return sendRequest(config).finally(waitUntilReady);
  };

  const apiHost = new URL(apiUrl).host;
  window.WebSocket = class extends window.WebSocket {
    constructor(url, protocols) {
      super(url, protocols);
      if (new URL(url).host !== apiHost) return;
      const closeIfOffline = () => device.getState().isOnline || this.close();
      this.addEventListener('open', closeIfOffline);
      this.addEventListener('close', device.subscribeToState(closeIfOffline));
    }
  };
}
