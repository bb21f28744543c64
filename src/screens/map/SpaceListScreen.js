import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  ListItem,
  SectionLabel,
  SkeletonList,
  StackScreen,
} from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useSearchPosition } from '../../hooks/useSearchPosition';
import { useNearbySpaces } from '../../hooks/useSpaces';
import { spacing } from '../../theme';
import NearestCarParks from './NearestCarParks';
import SpaceRow from './SpaceRow';
import StaleSpacesBanner from './StaleSpacesBanner';

const CAR_PARK_COUNT = 3;

export default function SpaceListScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { position, area, fix } = useSearchPosition();
  const { spaces, now, isLoading, error, refetch } = useNearbySpaces(position);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshSpaces() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  if (isLoading || error) {
    return (
      <StackScreen title={t('spaces.list.title')}>
        {error ? (
          <ErrorState isOffline={!isOnline} message={error.message} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={5} />
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('spaces.list.title')} scroll={false}>
      <FlashList
        data={spaces}
        keyExtractor={({ id }) => id}
        refreshing={isRefreshing}
        onRefresh={refreshSpaces}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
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
  list: { paddingHorizontal: spacing.screenGutter, paddingBottom: 16 },
  header: { gap: spacing.gap, paddingVertical: 8 },
  empty: { paddingTop: 0, paddingBottom: 8 },
  carParks: { marginTop: 16 },
});
