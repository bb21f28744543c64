import { useCallback, useSyncExternalStore } from 'react';

import { useUserData } from '../context/UserDataContext';

/**
 * Like `useState`, for a value that the phone stores for the signed-in account. The setter takes a
 * value or an updater function, and resolves once the value is stored.
 *
 * @param {import('../offline/storage').StorageRecord} record A module constant.
 */
export function useStoredValue(record) {
  const { storage } = useUserData();
  const value = useSyncExternalStore(storage.subscribe, () => storage.getValue(record));
  const setValue = useCallback(
    (next) => storage.updateValue(record, typeof next === 'function' ? next : () => next),
    [storage, record],
  );
  return [value, setValue];
}
