import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { getSpaceMarkerImage } from '../../theme/markerImages';
import { getSpaceStatus, getSpaceStreet, MAX_MINUTES_LEFT } from '../../utils/spaces';

const UNRELIABLE_OPACITY = 0.6;
// The other spaces are between the car parks, at 0, and this; the sooner free, the higher.
const SELECTED_Z_INDEX = MAX_MINUTES_LEFT + 2;
const RENDERED_FIELDS = [
  'id',
  'lat',
  'lng',
  'street',
  'minutesLeft',
  'departureConfirmed',
  'reportedOccupied',
  'isOwn',
];

function SpaceMarker({ space, isSelected = false, isStale = false, onPress }) {
  const { t } = useTranslation();
  const { Marker } = useDevice().map;
  const label = t(space.isOwn ? 'spaces.ownMarker' : 'spaces.marker', {
    status: getSpaceStatus(space, t),
    street: getSpaceStreet(space, t),
  });
  return (
    <Marker
      position={space}
      image={getSpaceMarkerImage({ ...space, isSelected })}
      opacity={isStale || space.reportedOccupied ? UNRELIABLE_OPACITY : 1}
      zIndex={isSelected ? SELECTED_Z_INDEX : MAX_MINUTES_LEFT - space.minutesLeft + 1}
      accessibilityLabel={label}
      onPress={onPress && (() => onPress(space.id))}
    />
  );
}

// Every event and tick derives new space objects, so they are compared by value.
function arePropsEqual(previous, next) {
  return (
    ['isSelected', 'isStale', 'onPress'].every((name) => previous[name] === next[name]) &&
    RENDERED_FIELDS.every((name) => previous.space[name] === next.space[name])
  );
}

export default memo(SpaceMarker, arePropsEqual);
