import { RefreshControl, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useConnectivity';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useTabContentStyle } from '../hooks/useTabScreenInsets';
import { spacing, useTheme } from '../theme';
import Banner from './Banner';
import NextPageStatus from './NextPageStatus';
import QueryPlaceholder from './QueryPlaceholder';
import VirtualList from './VirtualList';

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
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const contentStyle = useTabContentStyle();
  const refreshProps = usePullToRefresh(list.refetch);

  return (
    <VirtualList
      data={list.items}
      renderItem={renderItem}
      onEndReached={list.fetchNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={contentStyle}
      refreshControl={
        <RefreshControl
          {...refreshProps}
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
      ListEmptyComponent={
        list.isLoading || list.error ? (
          <QueryPlaceholder
            error={list.error}
            onRetry={list.refetch}
            rowCount={4}
            rowHeight={rowHeight}
          />
        ) : (
          emptyState
        )
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <NextPageStatus paging={list} rowHeight={rowHeight} />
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
