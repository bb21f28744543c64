import { useCarParks } from '../../hooks/useGeodata';
import { getDistanceMeters } from '../../utils/distance';

/** The server sorts from the rounded `area`, and the rows show distances from `position`. */
export function useNearestCarParks(position, area) {
  return [...useCarParks(area)].sort(
    (first, second) => getDistanceMeters(position, first) - getDistanceMeters(position, second),
  );
}
