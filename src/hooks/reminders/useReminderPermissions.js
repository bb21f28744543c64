import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useDevice } from '../../context/DeviceContext';

/** What the system allows. Both values are undefined until read, and are re-read on foreground. */
export function useReminderPermissions() {
  const { notifications } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: ['reminderPermissions'],
    queryFn: async () => ({
      status: await notifications.getPermission(),
      canScheduleExactAlarms: await notifications.canScheduleExactAlarms(),
    }),
  });

  /** Shows the system prompt, unless the driver has already answered it. */
  async function requestNotifications() {
    if (data?.status === 'undetermined') {
      await notifications.requestPermission();
      await refetch();
    }
  }

  return {
    status: data?.status,
    canScheduleExactAlarms: data?.canScheduleExactAlarms,
    requestNotifications,

    enableNotifications: () =>
      data?.status === 'denied' ? Linking.openSettings() : requestNotifications(),

    async enableExactAlarms() {
      await notifications.requestExactAlarms();
      await refetch();
    },
  };
}
