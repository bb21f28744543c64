import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  EmptyState,
  ErrorState,
  IconButton,
  ListItem,
  ListRow,
  SectionLabel,
  SkeletonList,
  StackScreen,
} from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useNow } from '../../hooks/useNow';
import { useStayHistory } from '../../hooks/useStayHistory';
import { spacing } from '../../theme';
import { getStayLabel } from '../../utils/stays';
import { formatClockTime, formatDay, formatDuration, MINUTE_MS } from '../../utils/time';
import { useStayCommands } from './useStayCommands';

export default function StayHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const history = useStayHistory();
  const title = t('stays.history.title');

  if (history.stays.length > 0) {
    return (
      <StackScreen title={title} scroll={false}>
        <HistoryList history={history} isOnline={isOnline} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title}>
      {history.isLoading && <SkeletonList rowCount={6} />}
      {history.error && (
        <ErrorState
          message={history.error.message}
          isOffline={!isOnline}
          onRetry={history.refetch}
        />
      )}
      {!history.isLoading && !history.error && (
        <EmptyState
          icon="time-outline"
          title={t('stays.history.emptyTitle')}
          message={t('stays.history.emptyMessage')}
          actionLabel={t('stays.backToMap')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Map' })}
        />
      )}
    </StackScreen>
  );
}

function HistoryList({ history, isOnline }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const { deleteStay } = useStayCommands();
  const { stays, isFetchingNextPage, nextPageError, fetchNextPage } = history;

  function renderStay({ item: stay, index }) {
    const startsOtherDay = (other) => !other || !isSameDay(other.startAt, stay.startAt);
    const isFirstOfDay = startsOtherDay(stays[index - 1]);
    return (
      <>
        {isFirstOfDay && (
          <SectionLabel style={styles.day}>{formatDay(stay.startAt, now)}</SectionLabel>
        )}
        <ListItem isFirst={isFirstOfDay} isLast={startsOtherDay(stays[index + 1])}>
          <HistoryRow stay={stay} onDelete={() => deleteStay(stay)} />
        </ListItem>
      </>
    );
  }

  return (
    <FlashList
      data={stays}
      keyExtractor={({ id }) => id}
      renderItem={renderStay}
      onEndReached={fetchNextPage}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        isOnline ? null : <Banner tone="offline" message={t('stays.history.offline')} />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {isFetchingNextPage && <SkeletonList rowCount={2} />}
          {nextPageError && !isFetchingNextPage && (
            <Banner
              tone="danger"
              message={nextPageError.message}
              actionLabel={t('common.retry')}
              onAction={fetchNextPage}
            />
          )}
        </View>
      }
    />
  );
}

function HistoryRow({ stay, onDelete }) {
  const { t } = useTranslation();
  const minutes = (Date.parse(stay.endedAt) - Date.parse(stay.startAt)) / MINUTE_MS;
  const startClockTime = formatClockTime(stay.startAt);
  const details = [stay.car?.nickname, startClockTime, formatDuration(Math.max(1, minutes))];
  return (
    <ListRow
      icon={stay.shared ? 'people-outline' : 'car-outline'}
      title={getStayLabel(stay, t)}
      subtitle={details.filter(Boolean).join(' · ')}
      right={
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="textSecondary"
          label={t('stays.history.delete', { time: startClockTime })}
          onPress={onDelete}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenGutter },
  day: { marginTop: 16, marginBottom: 8 },
  footer: { paddingVertical: spacing.gap },
});
