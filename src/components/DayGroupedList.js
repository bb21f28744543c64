import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useConnectivity';
import { useNow } from '../hooks/useNow';
import { spacing } from '../theme';
import { formatDay, MINUTE_MS } from '../utils/time';
import Banner from './Banner';
import ListItem from './ListItem';
import SectionLabel from './SectionLabel';
import SkeletonList from './SkeletonList';

// FlashList would otherwise keep a newly prepended row out of view.
const NO_SCROLL_ANCHOR = { disabled: true };

/**
 * A virtualized, paged list of rows under a heading for each day. It fills a StackScreen.
 *
 * @param {object} props
 * @param {object} props.paging `isFetchingNextPage`, `nextPageError` and `fetchNextPage`.
 */
export default function DayGroupedList({ items, getTime, renderRow, paging, offlineMessage }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const { isFetchingNextPage, nextPageError, fetchNextPage } = paging;

  function renderItem({ item, index }) {
    const isOnOtherDay = (other) => !other || !isSameDay(getTime(other), getTime(item));
    const isFirstOfDay = isOnOtherDay(items[index - 1]);
    return (
      <>
        {isFirstOfDay && (
          <SectionLabel style={styles.day}>{formatDay(getTime(item), now)}</SectionLabel>
        )}
        <ListItem isFirst={isFirstOfDay} isLast={isOnOtherDay(items[index + 1])}>
          {renderRow(item)}
        </ListItem>
      </>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onEndReached={fetchNextPage}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
      ListHeaderComponent={isOnline ? null : <Banner tone="offline" message={offlineMessage} />}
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenGutter },
  day: { marginTop: 16, marginBottom: 8 },
  footer: { paddingVertical: spacing.gap },
});
