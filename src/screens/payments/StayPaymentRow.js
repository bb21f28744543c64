import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useNow } from '../../hooks/useNow';
import { usePaymentSession } from '../../hooks/usePaymentSessions';
import { usePaymentZones } from '../../hooks/usePaymentZones';
import { formatHourlyRate, formatMoney } from '../../utils/money';
import { formatZoneOffer, getSessionStatus, getZoneLabel } from '../../utils/payments';
import { getStayPosition } from '../../utils/stays';
import { formatDayTime } from '../../utils/time';
import OfflinePaymentRow from './OfflinePaymentRow';
import SessionRefresher from './SessionRefresher';
import { STATUS_INTERVAL_MS } from './sessionStatus';

/** The payment state of an open stay, or the offer to pay for it. */
export default function StayPaymentRow({ stay }) {
  const now = useNow(STATUS_INTERVAL_MS);
  return stay.payment ? <SessionRow stay={stay} now={now} /> : <OfferRow stay={stay} now={now} />;
}

function OfferRow({ stay, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: zones } = usePaymentZones(getStayPosition(stay));

  if (zones?.length === 0) {
    return null;
  }
  if (!isOnline) {
    return <OfflinePaymentRow />;
  }
  const isExpired = Date.parse(stay.plannedEndAt) <= now;
  return (
    zones && (
      <ListRow
        icon="card-outline"
        title={t('payments.title')}
        subtitle={isExpired ? t('payments.offer.addTime') : formatZoneOffer(zones, now, t)}
        value={t('payments.stay.notPaid')}
        valueColor="textSecondary"
        onPress={
          isExpired ? undefined : () => navigation.navigate('ConfirmPayment', { stayId: stay.id })
        }
      />
    )
  );
}

function SessionRow({ stay, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, error, refetch } = usePaymentSession(stay.payment.id);
  const status = getSessionStatus(session, now);
  const isRunning = status === 'running';
  const isAmountStale = session.state === 'running' && (Boolean(error) || !isRunning);
  const zone = getZoneLabel(session, t);

  const details = isRunning
    ? {
        tone: 'success',
        title: t('payments.stay.running'),
        subtitle: `${zone} · ${formatHourlyRate(session.ratePerHourCents)}`,
      }
    : {
        tone: status === 'failed' ? 'danger' : 'neutral',
        title: t('payments.stay.stopped'),
        subtitle: `${formatDayTime(session.paidUntil, now)} · ${t(`payments.status.${status}`)}`,
      };

  return (
    <>
      {session.state === 'running' && <SessionRefresher session={session} onStale={refetch} />}
      <ListRow
        icon="card-outline"
        {...details}
        value={isAmountStale ? undefined : formatMoney(session.amountCents)}
        valueColor={status === 'failed' ? 'danger' : undefined}
        onPress={() => navigation.navigate('Payment', { sessionId: session.id })}
      />
    </>
  );
}
