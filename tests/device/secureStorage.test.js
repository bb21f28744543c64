import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../../src/device/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('keeps a value on this phone only', async () => {
  await secureStorage.setItem('sessionToken', 'abc');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'abc', {
    keychainAccessible: 1,
  });
});

test('returns a stored value', async () => {
  SecureStore.getItemAsync.mockResolvedValue('abc');

  expect(await secureStorage.getItem('sessionToken')).toBe('abc');
});

test('returns null when a value cannot be decrypted', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await secureStorage.getItem('sessionToken')).toBeNull();
});
