import { useTranslation } from 'react-i18next';

import { Banner, Button, ListGroup, ListRow, SectionLabel, StackScreen } from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useStopPayment } from '../../hooks/usePaymentActions';
import { useStay } from '../../hooks/useStays';
import { formatCardLabel } from '../../utils/cards';
import { formatMoney } from '../../utils/money';
import { isMaxStayReached, isPayingForOtherPlate } from '../../utils/payments';
import { formatTimePhrase } from '../../utils/stays';
import OtherPlateBanner from './OtherPlateBanner';
import SessionSummary from './SessionSummary';
import { AutomaticStopRow, CommissionRow, ZoneRow } from './TariffRows';

export default function RunningPayment({ session, now, isStale, onRefresh }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const stop = useStopPayment();
  const car = useStay(session.stayId)?.car;
  const stopTitle =
    session.amountCents > 0 && isOnline && !isStale
      ? t('payments.running.stopAndPay', { amount: formatMoney(session.amountCents) })
      : t('payments.running.stop');

  return (
    <StackScreen
      title={t('payments.title')}
      footer={
        <>
          {isOnline && stop.error && (
            <Banner
              tone="danger"
              title={t('payments.running.notStopped')}
              message={stop.error.message}
            />
          )}
          <Button
            title={stopTitle}
            disabled={!isOnline}
            loading={stop.isPending}
            onPress={() => stop.mutate(session.id)}
          />
        </>
      }
    >
      {isPayingForOtherPlate({ payment: session, car }) && (
        <OtherPlateBanner session={session} hasAction={false} />
      )}
      {!isOnline && (
        <Banner
          tone="offline"
          message={t('payments.running.offline', {
            until: formatTimePhrase('until', session.paidUntil, now),
          })}
        />
      )}
      {isOnline && isStale && (
        <Banner
          tone="warning"
          message={t('payments.running.stale')}
          actionLabel={t('common.retry')}
          onAction={onRefresh}
        />
      )}
      <SessionSummary session={session} status="running" />

      <SectionLabel>{t('payments.sections.tariff')}</SectionLabel>
      <ListGroup>
        <ZoneRow zone={session} />
        <CommissionRow />
        <AutomaticStopRow
          paidUntil={session.paidUntil}
          isMaxStay={isMaxStayReached(session, now)}
          now={now}
        />
      </ListGroup>

      <SectionLabel>{t('payments.sections.card')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="card-outline"
          title={formatCardLabel(session.cardBrand, session.cardLastFour)}
          subtitle={t('payments.running.chargedOnce')}
        />
      </ListGroup>
    </StackScreen>
  );
}
