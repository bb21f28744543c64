import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, QueryPlaceholder, StackScreen } from '../../components';
import DayGroupedList from '../../components/DayGroupedList';
import { useNow } from '../../hooks/useNow';
import { useReceipts } from '../../hooks/usePaymentSessions';
import { formatMoney } from '../../utils/money';
import { getSessionStatus, getZoneLabel } from '../../utils/payments';
import { formatPlate } from '../../utils/plates';
import { formatClockTime, MINUTE_MS } from '../../utils/time';
import { STATUS_STYLES } from './sessionStatus';

export default function ReceiptsScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const receipts = useReceipts();
  const title = t('settings.receipts');

  if (receipts.items.length > 0) {
    return (
      <StackScreen title={title} scroll={false}>
        <DayGroupedList
          items={receipts.items}
          getTime={({ startedAt }) => startedAt}
          renderRow={(session) => (
            <ReceiptRow
              session={session}
              status={getSessionStatus(session, now)}
              onPress={() => navigation.navigate('Payment', { sessionId: session.id })}
            />
          )}
          paging={receipts}
          offlineMessage={t('payments.receipts.offline')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title}>
      {receipts.isLoading || receipts.error ? (
        <QueryPlaceholder error={receipts.error} onRetry={receipts.refetch} rowCount={6} />
      ) : (
        <EmptyState
          icon="receipt-outline"
          title={t('payments.receipts.emptyTitle')}
          message={t('payments.receipts.emptyMessage')}
          actionLabel={t('stays.backToMap')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Map' })}
        />
      )}
    </StackScreen>
  );
}

function ReceiptRow({ session, status, onPress }) {
  const { t } = useTranslation();
  const isSettled = status === 'paid' || status === 'free';
  const detail = isSettled
    ? [session.startedAt, session.paidUntil].map(formatClockTime).join('–')
    : t(`payments.status.${status}`);
  return (
    <ListRow
      {...(isSettled ? { icon: 'receipt-outline' } : STATUS_STYLES[status])}
      title={`${session.cityName} · ${getZoneLabel(session, t)}`}
      subtitle={`${formatPlate(session.plate)} · ${detail}`}
      value={formatMoney(session.amountCents)}
      valueColor={status === 'failed' ? 'danger' : undefined}
      onPress={onPress}
    />
  );
}
