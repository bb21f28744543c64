import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from '../../src/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('shares a value as a JSON file', async () => {
  await sharing.shareJsonFile('cedo-data.json', { cars: [] });

  expect(await getSharedFile().text()).toBe('{\n  "cars": []\n}');
});

test('replaces the file of an earlier export', async () => {
  await sharing.shareJsonFile('cedo-data.json', 'a long first export');
  await sharing.shareJsonFile('cedo-data.json', 'second');

  expect(await getSharedFile().text()).toBe('"second"');
});

test('removes the shared files', async () => {
  await sharing.shareJsonFile('cedo-data.json', { cars: [] });

  await sharing.removeSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
