import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useIsOnline } from '../../hooks/useConnectivity';
import { useNearbySpaces } from '../../hooks/useSpaces';
import SpaceMarker from './SpaceMarker';

/** The spaces near `position`, except those of the open `stays`, which have a car's pin. */
export default function SpaceMarkers({ position, stays }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { spaces } = useNearbySpaces(position);
  const openSpace = useCallback(
    (spaceId) => navigation.navigate('SpaceDetail', { spaceId }),
    [navigation],
  );

  return (
    spaces
      .filter(({ id }) => stays.every(({ spaceId }) => spaceId !== id))
      // A stable order: the native map removes and adds a marker whose index changes.
      .sort((first, second) => (first.id < second.id ? -1 : 1))
      .map((space) => (
        <SpaceMarker key={space.id} space={space} isStale={!isOnline} onPress={openSpace} />
      ))
  );
}
