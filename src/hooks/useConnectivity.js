import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether the phone has a connection. The API may still be unreachable. */
export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
