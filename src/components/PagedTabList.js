import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useConnectivity';
import { useTabContentStyle } from '../hooks/useTabScreenInsets';
import { spacing, useTheme } from '../theme';
import Banner from './Banner';
import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

// FlashList would otherwise keep a newly prepended row out of view.
const NO_SCROLL_ANCHOR = { disabled: true };

/**
 * A virtualized list that fills a tab, with its loading, error and offline states.
 *
 * @param {object} props
 * @param {object} props.list The result of `usePagedQuery`.
 * @param {string} props.offlineMessage Shown above the cached items while offline.
 * @param {number} [props.rowHeight] The height of a skeleton row.
 */
export default function PagedTabList({
  list,
  renderItem,
  header,
  footer,
  emptyState,
  offlineMessage,
  rowHeight,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const contentStyle = useTabContentStyle();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  }

  function renderPlaceholder() {
    if (list.isLoading) {
      return <SkeletonList rowCount={4} rowHeight={rowHeight} />;
    }
    if (list.error) {
      const message = isOnline ? list.error.message : undefined;
      return <ErrorState message={message} isOffline={!isOnline} onRetry={list.refetch} />;
    }
    return emptyState;
  }

  return (
    <FlashList
      data={list.items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onEndReached={list.fetchNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={contentStyle}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          progressViewOffset={contentStyle.paddingTop}
          tintColor={colors.primary}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {!isOnline && list.items.length > 0 && <Banner tone="offline" message={offlineMessage} />}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.footer}>
          {list.isFetchingNextPage && <SkeletonList rowCount={1} rowHeight={rowHeight} />}
          {list.nextPageError && !list.isFetchingNextPage && (
            <Banner
              tone="danger"
              message={list.nextPageError.message}
              actionLabel={t('common.retry')}
              onAction={list.fetchNextPage}
            />
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  footer: { gap: spacing.gap, paddingTop: spacing.gap },
});
