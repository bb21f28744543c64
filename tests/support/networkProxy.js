import { once } from 'node:events';
import net from 'node:net';

/** A TCP proxy between one phone and the API, which cuts HTTP requests and sockets alike. */
export async function startNetworkProxy(apiPort) {
  const phoneSockets = new Set();
  let isReachable = true;
  let resumption = Promise.resolve();

  const listener = net.createServer((phoneSocket) => {
    if (!isReachable) {
      phoneSocket.destroy();
      return;
    }
    const apiSocket = net.connect(apiPort, '127.0.0.1');
    phoneSockets.add(phoneSocket);
    apiSocket.on('data', (chunk) => resumption.then(() => phoneSocket.write(chunk)));
    apiSocket.on('end', () => resumption.then(() => phoneSocket.end()));
    apiSocket.on('error', () => phoneSocket.destroy());
    phoneSocket.on('error', () => apiSocket.destroy());
    phoneSocket.on('data', (chunk) => resumption.then(() => apiSocket.write(chunk)));
    phoneSocket.on('close', () => {
      phoneSockets.delete(phoneSocket);
      apiSocket.destroy();
    });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function setReachable(value) {
    isReachable = value;
    if (!isReachable) phoneSockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    setReachable,

    /** Holds requests and responses back until `promise` settles. */
    holdTrafficUntil(promise) {
      resumption = Promise.allSettled([promise]);
      return promise;
    },

    async stop() {
      setReachable(false);
      await once(listener.close(), 'close');
    },
  };
}
