import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useNow } from '../../hooks/useNow';
import { useQuote } from '../../hooks/usePaymentZones';
import { formatMoney } from '../../utils/money';
import { formatZoneOffer } from '../../utils/payments';
import { formatTimePhrase } from '../../utils/stays';
import { MINUTE_MS } from '../../utils/time';
import OfflinePaymentRow from './OfflinePaymentRow';

/** @param {object} props `choice` comes from usePayByPhoneChoice. */
export default function PayByPhoneSwitch({ choice: { zones, isOn, setIsOn }, duration }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const { data: quote } = useQuote(zones?.length === 1 ? zones[0].id : undefined, duration);

  if (!zones?.length) {
    return !zones && !isOnline && <OfflinePaymentRow />;
  }

  function getCostText() {
    if (!isOnline) {
      return t('payments.offer.offline');
    }
    if (!quote) {
      return t('payments.offer.noCommission');
    }
    const amount = formatMoney(quote.amountCents);
    return quote.isLimited
      ? t('payments.offer.limitedCost', {
          amount,
          until: formatTimePhrase('until', quote.paidUntil, now),
        })
      : t('payments.offer.cost', { amount });
  }

  return (
    <SwitchRow
      icon="card-outline"
      title={t('payments.title')}
      subtitle={`${formatZoneOffer(zones, now, t)}\n${getCostText()}`}
      value={isOn}
      onValueChange={setIsOn}
    />
  );
}
