import { formatDistance, getDistanceMeters } from '../../utils/distance';

/** Returns the StatStrip item for the distance to `target`, or null with no search position. */
export function getDistanceFigure({ position, fix }, target, t) {
  return (
    position && {
      value: formatDistance(getDistanceMeters(position, target)),
      label: t(fix ? 'map.distance' : 'map.distanceFromCenter'),
    }
  );
}
