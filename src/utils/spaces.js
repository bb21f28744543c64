import { getDistanceMeters } from './distance';
import { SPACE_VISIBILITY_LEAD_MS } from './stays';
import { getMinutesUntil, MINUTE_MS } from './time';

const SPACE_SEARCH_RADIUS_METERS = 2000;
export const SOON_FREE_MINUTES = 10;
export const MAX_MINUTES_LEFT = SPACE_VISIBILITY_LEAD_MS / MINUTE_MS;

const SPACE_LAPSE_DELAY_MS = 20 * MINUTE_MS;

/**
 * Returns the minutes until `space` is free, or 0 once it is. `now` can be a few seconds older than
 * the space, so the server's `free` wins and the result is capped.
 */
export function getMinutesLeft(space, now) {
  if (space.state === 'free') {
    return 0;
  }
  return Math.min(Math.max(getMinutesUntil(space.freeAt, now), 0), MAX_MINUTES_LEFT);
}

/** Whether `space` is neither taken nor lapsed, also when the server has not said so yet. */
export function isSpaceAvailable({ state, freeAt }, now) {
  return ['upcoming', 'free'].includes(state) && now < Date.parse(freeAt) + SPACE_LAPSE_DELAY_MS;
}

/** Returns the available `spaces` within the search radius of `position`, nearest first. */
export function listNearbySpaces(spaces, { position, now, ownSpaceIds }) {
  return spaces
    .filter((space) => isSpaceAvailable(space, now))
    .map((space) => ({
      ...space,
      distanceMeters: getDistanceMeters(position, space),
      minutesLeft: getMinutesLeft(space, now),
      isOwn: ownSpaceIds.has(space.id),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= SPACE_SEARCH_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function removeSpace(spaces, spaceId) {
  return spaces.filter(({ id }) => id !== spaceId);
}

export function upsertSpace(spaces, space) {
  return spaces.some(({ id }) => id === space.id)
    ? spaces.map((other) => (other.id === space.id ? space : other))
    : [...spaces, space];
}

export function getSpaceTone({ minutesLeft }) {
  return minutesLeft <= SOON_FREE_MINUTES ? 'success' : 'warning';
}

export function getSpaceStreet({ street }, t) {
  return street ?? t('spaces.unknownStreet');
}

/** "Free now", "Should be free" or "Free in 4 min" */
export function getSpaceStatus({ minutesLeft, departureConfirmed }, t) {
  if (minutesLeft > 0) {
    return t('spaces.freeIn', { minutes: minutesLeft });
  }
  return t(departureConfirmed ? 'spaces.freeNow' : 'spaces.shouldBeFree');
}
