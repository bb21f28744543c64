import { useTranslation } from 'react-i18next';

import { QueryPlaceholder, Skeleton, StackScreen } from '../../components';
import { useNow } from '../../hooks/useNow';
import { usePaymentSession } from '../../hooks/usePaymentSessions';
import { radii } from '../../theme';
import { getSessionStatus } from '../../utils/payments';
import Receipt from './Receipt';
import RunningPayment from './RunningPayment';
import SessionRefresher from './SessionRefresher';
import { STATUS_INTERVAL_MS } from './sessionStatus';

/** A session while it runs, and its receipt afterwards. */
export default function PaymentScreen({ route }) {
  const { t } = useTranslation();
  const now = useNow(STATUS_INTERVAL_MS);
  const { session, error, refetch } = usePaymentSession(route.params.sessionId);

  if (!session) {
    return (
      <StackScreen title={t('payments.title')}>
        {!error && <Skeleton height={186} radius={radii.card} />}
        <QueryPlaceholder error={error} onRetry={refetch} />
      </StackScreen>
    );
  }
  const status = getSessionStatus(session, now);
  return (
    <>
      {session.state === 'running' && <SessionRefresher session={session} onStale={refetch} />}
      {status === 'running' ? (
        <RunningPayment session={session} now={now} isStale={Boolean(error)} onRefresh={refetch} />
      ) : (
        <Receipt session={session} status={status} now={now} />
      )}
    </>
  );
}
