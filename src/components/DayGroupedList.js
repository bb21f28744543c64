import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useConnectivity';
import { useNow } from '../hooks/useNow';
import { spacing } from '../theme';
import { MINUTE_MS } from '../utils/time';
import Banner from './Banner';
import DayGroupedItem from './DayGroupedItem';
import NextPageStatus from './NextPageStatus';
import { useStackListStyle } from './StackScreen';
import VirtualList from './VirtualList';

/**
 * A virtualized, paged list of rows under a heading for each day. It fills a StackScreen.
 *
 * @param {object} props
 * @param {object} props.paging The result of `usePagedQuery`.
 */
export default function DayGroupedList({ items, getTime, renderRow, paging, offlineMessage }) {
  const isOnline = useIsOnline();
  const listStyle = useStackListStyle();
  const now = useNow(MINUTE_MS);

  return (
    <VirtualList
      data={items}
      renderItem={({ item, index }) => (
        <DayGroupedItem items={items} index={index} getTime={getTime} now={now}>
          {renderRow(item)}
        </DayGroupedItem>
      )}
      onEndReached={paging.fetchNextPage}
      contentContainerStyle={listStyle}
      ListHeaderComponent={
        isOnline ? null : <Banner tone="offline" message={offlineMessage} style={styles.banner} />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <NextPageStatus paging={paging} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.gap },
  footer: { paddingTop: spacing.gap },
});
