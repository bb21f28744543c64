import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { usePaymentChoices } from '../../hooks/usePaymentChoices';
import { useFailedSession } from '../../hooks/usePaymentSessions';
import { useOpenStays } from '../../hooks/useStays';
import { formatMoney } from '../../utils/money';
import { isPayingForOtherPlate } from '../../utils/payments';
import { formatPlate } from '../../utils/plates';
import OtherPlateBanner from './OtherPlateBanner';
import UnpaidTimeBanner from './UnpaidTimeBanner';
import UnsentStopBanner from './UnsentStopBanner';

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
      <UnsentStopBanner openStays={stays} />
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
