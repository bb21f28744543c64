import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { formatDistance } from '../../utils/distance';
import { getSpaceStatus, getSpaceStreet, getSpaceTone } from '../../utils/spaces';
import { formatAge, MINUTE_MS } from '../../utils/time';

function getIcon({ minutesLeft, departureConfirmed }) {
  if (minutesLeft > 0) {
    return 'time-outline';
  }
  return departureConfirmed ? 'checkmark-circle' : 'checkmark-circle-outline';
}

/** @param {object} props `space` is an item of `useNearbySpaces`. */
export default function SpaceRow({ space, now, onPress }) {
  const { t } = useTranslation();
  const details = [
    space.isOwn && t('spaces.own'),
    getSpaceStatus(space, t),
    now - Date.parse(space.freeAt) >= MINUTE_MS && formatAge(space.freeAt, now),
    space.reportedOccupied && t('spaces.reportedShort'),
  ];
  return (
    <ListRow
      icon={getIcon(space)}
      tone={space.isOwn ? 'primary' : getSpaceTone(space)}
      title={getSpaceStreet(space, t)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatDistance(space.distanceMeters)}
      onPress={onPress}
    />
  );
}
