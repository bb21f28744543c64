import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { defaults as axiosDefaults } from 'axios';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

Object.assign(axiosDefaults, { adapter: 'http', proxy: false });

configure({ asyncUtilTimeout: 20_000 });

// A query's garbage collection timer would keep the process alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // Responses, socket events and timers update the app at any time, so they cannot be in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});
