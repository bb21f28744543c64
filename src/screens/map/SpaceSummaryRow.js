import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useCarParks } from '../../hooks/useGeodata';
import { useNearbySpaces } from '../../hooks/useSpaces';
import { formatDistance, getDistanceMeters } from '../../utils/distance';
import {
  getSpaceStreet,
  getSpaceTone,
  MAX_MINUTES_LEFT,
  SOON_FREE_MINUTES,
} from '../../utils/spaces';

function describeSpaces(spaces, t) {
  const soonFreeSpaces = spaces.filter(({ minutesLeft }) => minutesLeft <= SOON_FREE_MINUTES);
  const isSoon = soonFreeSpaces.length > 0;
  const countedSpaces = isSoon ? soonFreeSpaces : spaces;
  const [nearest] = countedSpaces;
  return {
    icon: isSoon ? 'checkmark-circle' : 'time',
    tone: getSpaceTone(nearest),
    title: t('spaces.summary.count', {
      count: countedSpaces.length,
      minutes: isSoon ? SOON_FREE_MINUTES : MAX_MINUTES_LEFT,
    }),
    subtitle: t('spaces.summary.nearest', {
      street: getSpaceStreet(nearest, t),
      distance: formatDistance(nearest.distanceMeters),
    }),
  };
}

function describeAlternative(carPark, position, t) {
  return {
    icon: 'search',
    title: t('spaces.empty.title'),
    subtitle: carPark
      ? t('spaces.summary.carPark', {
          name: carPark.name,
          distance: formatDistance(getDistanceMeters(position, carPark)),
        })
      : t('spaces.summary.beFirst'),
  };
}

/** One row on the spaces that other drivers share nearby. It opens their list. */
export default function SpaceSummaryRow({ position, area }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spaces, isLoading, error } = useNearbySpaces(position);
  const [nearestCarPark] = useCarParks(area);
  const otherSpaces = spaces.filter(({ isOwn }) => !isOwn);

  if (isLoading) {
    return <ListRow icon="search" title={t('spaces.summary.loading')} loading />;
  }
  if (error) {
    return (
      <ListRow
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('spaces.summary.unavailable')}
        subtitle={t('spaces.summary.parkingStillWorks')}
      />
    );
  }
  const description =
    otherSpaces.length > 0
      ? describeSpaces(otherSpaces, t)
      : describeAlternative(nearestCarPark, position, t);
  return <ListRow {...description} onPress={() => navigation.navigate('SpaceList')} />;
}
