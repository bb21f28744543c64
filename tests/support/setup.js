import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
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

beforeEach(() => AsyncStorage.clear());
