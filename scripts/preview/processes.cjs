const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const axios = require('axios');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const START_TIMEOUT_MS = 110_000;
const POLL_INTERVAL_MS = 100;

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

function isAnswering(url) {
  return axios.get(url, { proxy: false }).then(
    () => true,
    () => false,
  );
}

/** Starts a server process and resolves to its `stop` function once `readyUrl` answers. */
async function startServerProcess({ command, args, env, readyUrl }) {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, env: { ...process.env, ...env } });
  let output = '';
  let hasExited = false;
  const appendOutput = (chunk) => (output += chunk);
  child.stdout.on('data', appendOutput);
  child.stderr.on('data', appendOutput);
  const exit = once(child, 'exit')
    .catch(appendOutput)
    .then(() => (hasExited = true));

  async function stop() {
    child.kill();
    await exit;
  }

  const deadline = performance.now() + START_TIMEOUT_MS;
  while (!(await isAnswering(readyUrl))) {
    if (hasExited || performance.now() > deadline) {
      await stop();
      throw new Error(`"${command} ${args.join(' ')}" did not start:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return stop;
}

/** Starts the dev server with its own database, Redis keys and clock, which `stop` removes. */
async function startTemporaryApi() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const stop = await startServerProcess({
    command: 'poetry',
    args: '-C server run python -m dev serve --temporary --no-traffic --no-worker'.split(' '),
    // Parallel test files each start a server, and PostgreSQL accepts 100 connections by default.
    env: { HOST: '127.0.0.1', PORT: String(port), DATABASE_POOL_SIZE: '3' },
    readyUrl: `${url}/health`,
  });
  return { url, port, stop };
}

/** Starts an Expo server for the browser preview. `openPreview` tells the page the API's port. */
async function startPreviewServer() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const stop = await startServerProcess({
    command: process.execPath,
    args: [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', String(port)],
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    readyUrl: `${url}/status`,
  });
  return { url, stop };
}

module.exports = { startPreviewServer, startTemporaryApi };
