import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ListItem,
  QueryPlaceholder,
  SectionLabel,
  StackScreen,
  useStackListStyle,
} from '../../components';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSearchPosition } from '../../hooks/useSearchPosition';
import { useNearbySpaces } from '../../hooks/useSpaces';
import { spacing } from '../../theme';
import NearestCarParks from './NearestCarParks';
import SpaceRow from './SpaceRow';
import StaleSpacesBanner from './StaleSpacesBanner';

const CAR_PARK_COUNT = 3;

export default function SpaceListScreen({ navigation }) {
  const { t } = useTranslation();
  const listStyle = useStackListStyle();
  const { position, area, fix } = useSearchPosition();
  const { spaces, now, isLoading, error, refetch } = useNearbySpaces(position);
  const refreshProps = usePullToRefresh(refetch);

  if (isLoading || error) {
    return (
      <StackScreen title={t('spaces.list.title')}>
        <QueryPlaceholder error={error} onRetry={refetch} rowCount={5} />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('spaces.list.title')} scroll={false}>
      {/* Rows leave this list at any time, and FlashList throws on a removed row's late layout. */}
      <FlatList
        data={spaces}
        {...refreshProps}
        contentContainerStyle={listStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <StaleSpacesBanner position={position} />
            {spaces.length > 0 && (
              <SectionLabel>
                {t(fix ? 'spaces.list.nearYou' : 'spaces.list.nearCenter')}
              </SectionLabel>
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <ListItem isFirst={index === 0} isLast={index === spaces.length - 1}>
            <SpaceRow
              space={item}
              now={now}
              onPress={() => navigation.navigate('SpaceDetail', { spaceId: item.id })}
            />
          </ListItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('spaces.empty.title')}
            message={t('spaces.empty.message')}
            actionLabel={t('spaces.empty.invite')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Wallet' })}
            style={styles.empty}
          />
        }
        ListFooterComponent={
          <NearestCarParks
            position={position}
            area={area}
            maxCount={CAR_PARK_COUNT}
            style={styles.carParks}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingVertical: 8 },
  empty: { paddingTop: 0, paddingBottom: 8 },
  carParks: { marginTop: 16 },
});
