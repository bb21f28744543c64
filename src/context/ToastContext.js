import * as Haptics from 'expo-haptics';
import { createContext, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 4000;

const HAPTIC_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  danger: Haptics.NotificationFeedbackType.Error,
};

const ShowToastContext = createContext(null);
const VisibleToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback(({ message, tone = 'success', icon }) => {
    setToast({ message, tone, icon });
    AccessibilityInfo.announceForAccessibility(message);
    if (tone in HAPTIC_TYPES) {
      Haptics.notificationAsync(HAPTIC_TYPES[tone]);
    }
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}

/**
 * Returns the function that shows a toast in place of the visible one.
 *
 * @returns {(toast: { message: string, tone?: 'success' | 'info' | 'warning' | 'danger', icon?: string }) => void}
 */
export function useToast() {
  return use(ShowToastContext);
}

export function useVisibleToast() {
  return use(VisibleToastContext);
}
