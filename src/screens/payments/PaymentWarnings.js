import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useNow } from '../../hooks/useNow';
import { usePaymentChoices } from '../../hooks/usePaymentChoices';
import { useFailedSession } from '../../hooks/usePaymentSessions';
import { useOpenStays } from '../../hooks/useStays';
import { useStoredValue } from '../../hooks/useStoredValue';
import { PARKING_RECORD } from '../../offline/parkingRecord';
import { formatMoney } from '../../utils/money';
import { isPayingForOtherPlate, isSessionRunning } from '../../utils/payments';
import { formatPlate } from '../../utils/plates';
import { formatTimePhrase } from '../../utils/stays';
import { MINUTE_MS } from '../../utils/time';
import UnpaidTimeBanner from './UnpaidTimeBanner';

export function StayPaymentWarnings({ stay }) {
  const { needsWarning } = usePaymentChoices();
  const failedSession = useFailedSession(stay.id);
  return (
    <>
      {failedSession && <FailedChargeBanner session={failedSession} />}
      {isPayingForOtherPlate(stay) && <OtherPlateBanner session={stay.payment} />}
      {needsWarning(stay) && <UnpaidTimeBanner stay={stay} />}
    </>
  );
}

/** At most one banner of each kind, so that the map stays visible. */
export function MapPaymentWarnings() {
  const isOnline = useIsOnline();
  const { stays } = useOpenStays();
  const { needsWarning } = usePaymentChoices();
  const failedSession = useFailedSession();
  const unpaidStay = stays.find(needsWarning);
  const otherPlateStay = stays.find(isPayingForOtherPlate);
  return (
    <>
      {failedSession && <FailedChargeBanner session={failedSession} floating />}
      {otherPlateStay && <OtherPlateBanner session={otherPlateStay.payment} floating />}
      {unpaidStay && <UnpaidTimeBanner stay={unpaidStay} floating />}
      {!isOnline && <UnsentStopBanner openStays={stays} />}
    </>
  );
}

function FailedChargeBanner({ session, floating }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      title={t('payments.warnings.failedTitle', { amount: formatMoney(session.amountCents) })}
      message={t('payments.warnings.failed', { plate: formatPlate(session.plate) })}
      actionLabel={t('payments.warnings.pay')}
      onAction={() => navigation.navigate('Payment', { sessionId: session.id })}
      floating={floating}
    />
  );
}

function OtherPlateBanner({ session, floating }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      title={t('payments.warnings.otherPlateTitle', { plate: formatPlate(session.plate) })}
      message={t('payments.warnings.otherPlate')}
      actionLabel={t('payments.warnings.open')}
      onAction={() => navigation.navigate('Payment', { sessionId: session.id })}
      floating={floating}
    />
  );
}

/** The driver has closed a paid stay on the phone, and the server does not know yet. */
function UnsentStopBanner({ openStays }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const [{ snapshot }] = useStoredValue(PARKING_RECORD);
  const session = snapshot.stays.find(
    ({ id, payment }) =>
      isSessionRunning(payment, now) && !openStays.some((stay) => stay.id === id),
  )?.payment;

  return (
    session && (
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
