import i18n from '../locales';

/** @typedef {{ lat: number, lng: number }} Position */

const EARTH_RADIUS_METERS = 6371008.8;
const WALKING_METERS_PER_MINUTE = 80;
// A route along streets is about a quarter longer than the straight line.
const STREET_DETOUR_FACTOR = 1.25;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance between two positions, by the haversine formula. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Returns the initial bearing in [0, 360), clockwise from north. */
export function getBearingDegrees(from, to) {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lngDelta = convertToRadians(to.lng - from.lng);
  const radians = Math.atan2(
    Math.sin(lngDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta),
  );
  return ((radians * 180) / Math.PI + 360) % 360;
}

/** Returns the whole minutes, at least 1, to walk a straight-line distance along streets. */
export function getWalkingMinutes(meters) {
  return Math.max(1, Math.ceil((meters * STREET_DETOUR_FACTOR) / WALKING_METERS_PER_MINUTE));
}

/** "8 m", "240 m", "1.4 km" or "12 km", with a no-break space. */
export function formatDistance(meters) {
  const roundedMeters = meters < 100 ? Math.round(meters) : Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) {
    return `${roundedMeters}\u00A0m`;
  }
  const maximumFractionDigits = roundedMeters < 10000 ? 1 : 0;
  return `${(roundedMeters / 1000).toLocaleString(i18n.language, { maximumFractionDigits })}\u00A0km`;
}

/** "north-east" */
export function formatDirection(bearingDegrees) {
  const index = Math.round(bearingDegrees / 45) % COMPASS_POINTS.length;
  return i18n.t(`common.directions.${COMPASS_POINTS[index]}`);
}
