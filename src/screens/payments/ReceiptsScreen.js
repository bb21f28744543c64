import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  EmptyState,
  ListItem,
  ListRow,
  SectionLabel,
  SkeletonList,
  StackScreen,
} from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useNow } from '../../hooks/useNow';
import { useReceipts } from '../../hooks/usePaymentSessions';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { getSessionStatus, getZoneLabel } from '../../utils/payments';
import { formatPlate } from '../../utils/plates';
import { formatClockTime, formatDay, MINUTE_MS } from '../../utils/time';
import QueryPlaceholder from './QueryPlaceholder';
import { STATUS_STYLES } from './sessionStatus';

export default function ReceiptsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useReceipts();
  const title = t('settings.receipts');

  if (query.data?.length > 0) {
    return (
      <StackScreen title={title} scroll={false}>
        <ReceiptList
          query={query}
          onOpen={(sessionId) => navigation.navigate('Payment', { sessionId })}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title}>
      {query.data ? (
        <EmptyState
          icon="receipt-outline"
          title={t('payments.receipts.emptyTitle')}
          message={t('payments.receipts.emptyMessage')}
          actionLabel={t('stays.backToMap')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Map' })}
        />
      ) : (
        <QueryPlaceholder error={query.error} onRetry={query.refetch} rowCount={6} />
      )}
    </StackScreen>
  );
}

function ReceiptList({ query, onOpen }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const { data: sessions, error, hasNextPage, isFetching, isFetchNextPageError } = query;

  function renderSession({ item: session, index }) {
    const startsOtherDay = (other) => !other || !isSameDay(other.startedAt, session.startedAt);
    const isFirstOfDay = startsOtherDay(sessions[index - 1]);
    return (
      <>
        {isFirstOfDay && (
          <SectionLabel style={styles.day}>{formatDay(session.startedAt, now)}</SectionLabel>
        )}
        <ListItem isFirst={isFirstOfDay} isLast={startsOtherDay(sessions[index + 1])}>
          <ReceiptRow session={session} now={now} onPress={() => onOpen(session.id)} />
        </ListItem>
      </>
    );
  }

  const renderError = (onRetry) => (
    <Banner
      tone="danger"
      message={error.message}
      actionLabel={t('common.retry')}
      onAction={() => onRetry()}
    />
  );

  return (
    <FlashList
      data={sessions}
      keyExtractor={({ id }) => id}
      renderItem={renderSession}
      onEndReached={() => hasNextPage && !isFetching && query.fetchNextPage()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {!isOnline && <Banner tone="offline" message={t('payments.receipts.offline')} />}
          {isOnline && query.isRefetchError && renderError(query.refetch)}
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <SkeletonList rowCount={2} />}
          {isFetchNextPageError && !isFetching && renderError(query.fetchNextPage)}
        </View>
      }
    />
  );
}

function ReceiptRow({ session, now, onPress }) {
  const { t } = useTranslation();
  const status = getSessionStatus(session, now);
  const isSettled = status === 'paid' || status === 'free';
  const times = [session.startedAt, session.paidUntil].map(formatClockTime).join('–');
  return (
    <ListRow
      {...(isSettled ? { icon: 'receipt-outline' } : STATUS_STYLES[status])}
      title={`${session.cityName} · ${getZoneLabel(session, t)}`}
      subtitle={`${formatPlate(session.plate)} · ${isSettled ? times : t(`payments.status.${status}`)}`}
      value={formatMoney(session.amountCents)}
      valueColor={status === 'failed' ? 'danger' : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenGutter },
  day: { marginTop: 16, marginBottom: 8 },
  footer: { paddingVertical: spacing.gap },
});
