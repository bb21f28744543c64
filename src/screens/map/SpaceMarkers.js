import { useIsOnline } from '../../hooks/useConnectivity';
import { useNearbySpaces } from '../../hooks/useSpaces';
import SpaceMarker from './SpaceMarker';

/**
 * The spaces near `position`, except `hiddenSpaceIds`, which have another marker. `onPress` takes
 * the space's id and must be memoized.
 */
export default function SpaceMarkers({ position, hiddenSpaceIds, onPress }) {
  const isOnline = useIsOnline();
  const { spaces } = useNearbySpaces(position);

  // Ordered by id, because the native map removes and adds a marker that moves among its siblings.
  return spaces
    .filter(({ id }) => !hiddenSpaceIds.includes(id))
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((space) => (
      <SpaceMarker key={space.id} space={space} isStale={!isOnline} onPress={onPress} />
    ));
}
