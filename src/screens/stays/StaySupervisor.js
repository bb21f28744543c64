import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useUserData } from '../../context/UserDataContext';
import { useBackupPush } from '../../hooks/reminders/useBackupPush';
import { useReminderResponses } from '../../hooks/reminders/useReminderResponses';
import { useReminderSchedule } from '../../hooks/reminders/useReminderSchedule';
import { useAccountSync } from '../../hooks/useAccountSync';
import { usePaymentSync } from '../../hooks/usePaymentSessions';
import { useStayNoteCleanup } from '../../hooks/useStayNotes';
import { useOpenStays } from '../../hooks/useStays';
import { REMINDER_EXTENSION_MINUTES } from '../../utils/reminders';
import { useStayCommands } from './useStayCommands';

/** Runs what a signed-in session needs whichever screen is open. Render it once. */
export default function StaySupervisor() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { queue } = useUserData();
  const { stays } = useOpenStays();
  const { extendStayBy, leaveStay } = useStayCommands();

  useAccountSync();
  usePaymentSync();
  useStayNoteCleanup();

  useReminderSchedule({
    onError: () => showToast({ message: t('reminders.schedulingFailed'), tone: 'danger' }),
  });

  useBackupPush({
    onBlockedPush: ({ title }) => showToast({ message: title, tone: 'warning', icon: 'alarm' }),
  });

  useReminderResponses(({ actionId, data }) => {
    // A backup push names no stay; it is about the one that ends first.
    const stay = data?.stayId ? stays.find(({ id }) => id === data.stayId) : stays[0];
    if (!stay) {
      showToast({ message: t('stays.ended.title'), tone: 'info' });
    } else if (actionId === 'leave') {
      leaveStay(stay);
    } else {
      navigation.navigate('ActiveStay', { stayId: stay.id });
      if (actionId === 'extend') {
        extendStayBy(stay, REMINDER_EXTENSION_MINUTES);
      }
    }
  });

  useEffect(
    () =>
      queue.subscribeToRefusals(({ message }) =>
        showToast({ message: t('stays.refused.toast', { reason: message }), tone: 'danger' }),
      ),
    [queue, showToast, t],
  );

  return null;
}
