// Starts the dev server and one Expo server, for both a phone and the browser preview.
import { globSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

const ALL_INTERFACES = '0.0.0.0';
const LOOPBACK_ADDRESS = '127.0.0.1';

/** Prefers the ranges of home and office networks to those of container bridges and VPNs. */
function findLanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const findByPrefix = (prefix) => addresses.find((address) => address.startsWith(prefix));
  return findByPrefix('192.168.') ?? findByPrefix('10.') ?? addresses[0] ?? LOOPBACK_ADDRESS;
}

/** Builds an offline tile archive, unless one exists or MAP_DATA_DIR holds no extract. */
function startTileBuild(mapDataDirectory) {
  const [extractName] = globSync('*.pmtiles', { cwd: mapDataDirectory });
  if (!extractName || globSync('assets/tiles/*.json').length > 0) return null;

  const { commands, result } = concurrently([
    {
      name: 'tiles',
      command: 'nice node scripts/tiles/build.mjs "$EXTRACT_PATH"',
      env: { EXTRACT_PATH: path.join(mapDataDirectory, extractName) },
    },
  ]);
  // The build prints its own error, and the app works without an archive.
  result.catch(() => {});
  return commands[0];
}

const {
  HOST = ALL_INTERFACES,
  PORT = '8000',
  EXPO_PORT = '8081',
  LAN_ADDRESS = HOST === ALL_INTERFACES ? findLanAddress() : HOST,
  MAP_DATA_DIR = '../shared/map-data',
} = process.env;
const apiUrl = `http://${LAN_ADDRESS}:${PORT}`;
const mapDataDirectory = path.resolve(MAP_DATA_DIR);
const expoHost = HOST === LOOPBACK_ADDRESS ? 'localhost' : 'lan';

console.log(`Browser preview: http://localhost:${EXPO_PORT}\nAPI for phones:  ${apiUrl}`);

const tileBuild = startTileBuild(mapDataDirectory);
const { commands, result } = concurrently(
  [
    {
      name: 'server',
      command: 'exec poetry -C server run python -m dev serve --reload',
      env: { HOST, PORT, MAP_DATA_DIR: mapDataDirectory, PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'app',
      command: `exec expo start dev --host ${expoHost} --port ${EXPO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS },
      // Expo prints its QR code and reads keys only on a terminal.
      raw: true,
    },
  ],
  { successCondition: 'first' },
);

for (const command of commands) {
  // Each command stops its own children, which the default `kill` would signal a second time.
  command.kill = (signal) => command.process?.kill(signal);
  command.close.subscribe(() => commands.forEach((other) => other.kill()));
}

await result.catch(() => {
  process.exitCode = 1;
});
tileBuild?.kill();
