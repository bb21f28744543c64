import NetInfo from '@react-native-community/netinfo';

import { network } from '../../src/device/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function collectReports(connectionStates) {
  const reports = [];
  network.subscribe((isOnline) => reports.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach((isConnected) => emitState({ isConnected }));
  return reports;
}

test('reports each change of connection once', () => {
  expect(collectReports([true, true, false, false, true])).toEqual([true, false, true]);
});

test('treats an unknown state as online', () => {
  expect(collectReports([null])).toEqual([true]);
});

test("turns off the library's requests to a third party", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
