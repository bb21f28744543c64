import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useNow } from '../../hooks/useNow';
import { useStoredValue } from '../../hooks/useStoredValue';
import { PARKING_RECORD } from '../../offline/parkingRecord';
import { isSessionRunning } from '../../utils/payments';
import { formatTimePhrase } from '../../utils/stays';

// Online, the write is usually acknowledged within this time, and the warning would only flash.
const SYNC_GRACE_PERIOD_MS = 3000;

/** Warns that the driver has closed a paid stay on the phone, and the server does not know yet. */
export default function UnsentStopBanner({ openStays }) {
  const [{ snapshot }] = useStoredValue(PARKING_RECORD);
  const session = snapshot.stays.find(
    ({ id, endedAt, payment }) =>
      !endedAt && payment?.state === 'running' && !openStays.some((stay) => stay.id === id),
  )?.payment;
  return session && <RunningSessionBanner key={session.id} session={session} />;
}

function RunningSessionBanner({ session }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow();
  const [mountTime] = useState(now);
  const isSyncLate = !isOnline || now - mountTime >= SYNC_GRACE_PERIOD_MS;

  return (
    isSyncLate &&
    isSessionRunning(session, now) && (
      <Banner
        tone="warning"
        title={t('payments.warnings.unsentStopTitle')}
        message={t('payments.warnings.unsentStop', {
          at: formatTimePhrase('at', session.paidUntil, now),
        })}
        floating
      />
    )
  );
}
