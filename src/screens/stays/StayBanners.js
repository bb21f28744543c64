import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useReminderPermissions } from '../../hooks/reminders/useReminderPermissions';
import { useIsOnline } from '../../hooks/useConnectivity';

/** What the driver must know about an open stay, the most serious first. */
export default function StayBanners({ stay }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, canScheduleExactAlarms, enableNotifications, enableExactAlarms } =
    useReminderPermissions();

  return (
    <>
      {stay.refusal && (
        <Banner
          tone="danger"
          title={t('stays.refused.title')}
          message={t('stays.refused.message', { reason: stay.refusal.message })}
        />
      )}
      {status && status !== 'granted' && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message={t('reminders.notificationsOff')}
          actionLabel={t('reminders.turnOn')}
          onAction={enableNotifications}
        />
      )}
      {status === 'granted' && !canScheduleExactAlarms && (
        <Banner
          tone="warning"
          icon="alarm-outline"
          message={t('reminders.exactAlarmsOff')}
          actionLabel={t('reminders.allow')}
          onAction={enableExactAlarms}
        />
      )}
      {!isOnline && !stay.refusal && (
        <Banner
          tone="offline"
          message={stay.isPending ? t('stays.active.offlinePending') : t('stays.active.offline')}
        />
      )}
    </>
  );
}
