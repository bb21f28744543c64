import { useQuery } from '@tanstack/react-query';

import { registerPushToken } from '../../api/account';
import { useApi, useServerClock } from '../../context/ApiContext';
import { useDevice } from '../../context/DeviceContext';
import { useUserData } from '../../context/UserDataContext';
import { claimBackupPush } from '../../offline/reconcileReminders';
import { useSocketEvent } from '../useSocket';
import { useReminderPermissions } from './useReminderPermissions';

/**
 * Registers the phone's push token, and shows the server's backup push unless the local reminder
 * was shown. `onBlockedPush` receives a push that cannot be shown as a notification. Call it once.
 */
export function useBackupPush({ onBlockedPush }) {
  const api = useApi();
  const clock = useServerClock();
  const { notifications } = useDevice();
  const { storage } = useUserData();
  const isGranted = useReminderPermissions().status === 'granted';

  // A query, so that a failed registration is repeated on foreground and on reconnection.
  useQuery({
    queryKey: ['pushTokenRegistration'],
    async queryFn() {
      const pushToken = await notifications.getPushToken();
      if (pushToken) {
        await registerPushToken(api, pushToken);
      }
      return null;
    },
    enabled: isGranted,
    staleTime: Infinity,
  });

  useSocketEvent('push', async ({ title, body, at }) => {
    if (!(await claimBackupPush(Date.parse(at), { notifications, clock, storage }))) {
      return;
    }
    if (isGranted) {
      await notifications.present({ id: `push/${at}`, title, body });
    } else {
      onBlockedPush({ title, body });
    }
  });
}
