import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useNearbySpaces } from '../../hooks/useSpaces';
import { formatDistance, getDistanceMeters } from '../../utils/distance';
import {
  getSpaceStreet,
  getSpaceTone,
  MAX_MINUTES_LEFT,
  SOON_FREE_MINUTES,
} from '../../utils/spaces';
import { useNearestCarParks } from './useNearestCarParks';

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

/** One row on the spaces that other drivers share nearby. It opens their list. `compact` omits the subtitle. */
export default function SpaceSummaryRow({ position, area, compact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spaces, isLoading, error } = useNearbySpaces(position);
  const [nearestCarPark] = useNearestCarParks(position, area);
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
        subtitle={!compact && t('spaces.summary.parkingStillWorks')}
      />
    );
  }
  const description =
    otherSpaces.length > 0
      ? describeSpaces(otherSpaces, t)
      : describeAlternative(nearestCarPark, position, t);
  return (
    <ListRow
      {...description}
      subtitle={!compact && description.subtitle}
      subtitleLineCount={2}
      onPress={() => navigation.navigate('SpaceList')}
    />
  );
}
