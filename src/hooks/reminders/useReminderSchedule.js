import { useEffect, useEffectEvent, useMemo, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../context/ApiContext';
import { useDevice } from '../../context/DeviceContext';
import { useUserData } from '../../context/UserDataContext';
import { reconcileReminders } from '../../offline/reconcileReminders';
import { buildPaidStayReminders } from '../../utils/paymentReminders';
import {
  buildReminders,
  REMINDER_CATEGORY_ID,
  REMINDER_EXTENSION_MINUTES,
} from '../../utils/reminders';
import { useAccount } from '../useAccount';
import { useIsForeground } from '../useConnectivity';
import { useOpenStays } from '../useStays';
import { useReminderPermissions } from './useReminderPermissions';

/** Keeps the local notifications synchronized with the open stays. Call it once. */
export function useReminderSchedule({ onError }) {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { storage } = useUserData();
  const clock = useServerClock();
  const { stays, isLoading, error } = useOpenStays();
  const leadMinutes = useAccount().reminderLeadMin;
  const { status, canScheduleExactAlarms } = useReminderPermissions();
  const isForeground = useIsForeground();
  const clockOffsetMs = useSyncExternalStore(clock.subscribe, clock.getOffsetMs);
  const lastRun = useRef(Promise.resolve());

  const reminders = useMemo(
    () =>
      stays.flatMap((stay) =>
        stay.payment?.state === 'running'
          ? buildPaidStayReminders(stay, { leadMinutes, t })
          : buildReminders(stay, { leadMinutes, t }),
      ),
    [stays, leadMinutes, t],
  );

  // Runs are chained: two at once would each act on an outdated list of notifications.
  const runInSequence = useEffectEvent((task) => {
    lastRun.current = lastRun.current.then(task).catch(onError);
  });

  useEffect(() => {
    runInSequence(() => notifications.configure(getNotificationOptions(t)));
  }, [notifications, t]);

  const areStaysKnown = !isLoading && !error;
  useEffect(() => {
    if (areStaysKnown) {
      runInSequence(() => reconcileReminders(reminders, { notifications, clock, storage }));
    }
  }, [
    reminders,
    areStaysKnown,
    status,
    canScheduleExactAlarms,
    isForeground,
    clockOffsetMs,
    notifications,
    clock,
    storage,
  ]);
}

function getNotificationOptions(t) {
  const actions = [
    { id: 'extend', title: t('reminders.actions.extend', { minutes: REMINDER_EXTENSION_MINUTES }) },
    { id: 'leave', title: t('stays.leave') },
  ];
  return {
    channelName: t('reminders.channelName'),
    categories: [{ id: REMINDER_CATEGORY_ID, actions }],
  };
}
