import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';

import i18n from '../locales';
import { formatDayTime, HOUR_MS, MINUTE_MS } from './time';

const MIN_STAY_DURATION_MS = 5 * MINUTE_MS;
const MAX_STAY_DURATION_MS = 24 * HOUR_MS;

/** How long before the planned end other drivers can see a shared space. */
export const SPACE_VISIBILITY_LEAD_MS = 30 * MINUTE_MS;

/** Within this distance a fix cannot tell the driver from the car. */
export const ARRIVAL_DISTANCE_METERS = 15;

const MAX_CLOCK_ERROR_MS = 5000;
const ENDING_SOON_MS = 10 * MINUTE_MS;

export function getStayLabel(stay, t) {
  return stay.street ?? t('stays.unknownStreet');
}

export function getCarLabel(stay, t) {
  return stay.car?.nickname ?? t('stays.unknownCar');
}

/** Null for a stay of more than 30 days ago that was not parked from this phone. */
export function getStayPosition({ lat, lng }) {
  return lat === null ? null : { lat, lng };
}

/** The theme colour of a countdown that is ending or over; otherwise undefined. */
export function getCountdownColor(remainingMs) {
  if (remainingMs <= 0) {
    return 'danger';
  }
  return remainingMs <= ENDING_SOON_MS ? 'warning' : undefined;
}

/**
 * "until 15:32" or "until tomorrow 09:00". Italian uses another preposition before a day.
 *
 * @param {'at' | 'by' | 'from' | 'until'} preposition
 */
export function formatTimePhrase(preposition, time, now) {
  const day = isSameDay(time, now) ? 'today' : 'otherDay';
  return i18n.t(`stays.time.${preposition}.${day}`, { time: formatDayTime(time, now) });
}

/** @param {{ minutes: number } | { endTime: number }} duration A quick option or a custom end. */
export function getPlannedEndTime(duration, now) {
  return duration.endTime ?? now + duration.minutes * MINUTE_MS;
}

/** The first time after `now` at which a clock in the phone's zone shows `hours`:`minutes`. */
export function getNextClockTime({ hours, minutes }, now) {
  const clockTime = { hours, minutes, seconds: 0, milliseconds: 0 };
  const today = set(now, clockTime).getTime();
  return today > now ? today : set(addDays(now, 1), clockTime).getTime();
}

/**
 * The server shifts a stay whose start is in its future, which would turn a chosen 15:30 into
 * 15:29:59. A stay with a custom end therefore starts earlier than the clock offset can be wrong.
 */
export function getStartTime(duration, now) {
  return duration.endTime
    ? Math.max(now - MAX_CLOCK_ERROR_MS, duration.endTime - MAX_STAY_DURATION_MS)
    : now;
}

function getLatestEndTime(stay) {
  return Date.parse(stay.startAt) + MAX_STAY_DURATION_MS;
}

/** An extension adds to the planned end, or to `now` if that has passed, up to the limit. */
export function getExtendedEndTime(stay, minutes, now) {
  const baseTime = Math.max(Date.parse(stay.plannedEndAt), now);
  return Math.min(baseTime + minutes * MINUTE_MS, getLatestEndTime(stay));
}

/** @returns {'tooShort' | 'tooLong' | null} */
export function getDurationError(startTime, plannedEndTime) {
  if (plannedEndTime - startTime < MIN_STAY_DURATION_MS) {
    return 'tooShort';
  }
  return plannedEndTime - startTime > MAX_STAY_DURATION_MS ? 'tooLong' : null;
}

/** @returns {'tooLong' | 'notLater' | null} */
export function getExtensionError(stay, plannedEndTime, now) {
  const currentEndTime = Math.max(Date.parse(stay.plannedEndAt), now);
  const latestEndTime = getLatestEndTime(stay);
  if (plannedEndTime > latestEndTime || currentEndTime >= latestEndTime) {
    return 'tooLong';
  }
  return plannedEndTime <= currentEndTime ? 'notLater' : null;
}

/** The last used car that is not parked; if every car is parked, the last used one. */
export function getDefaultCar(cars, stays) {
  const getCarStays = (car) => stays.filter(({ carId }) => carId === car.id);
  const getLastStartTime = (car) =>
    Math.max(0, ...getCarStays(car).map(({ startAt }) => Date.parse(startAt)));
  const carsByLastUse = [...cars].sort((a, b) => getLastStartTime(b) - getLastStartTime(a));
  const isAvailable = (car) => getCarStays(car).every(({ endedAt }) => endedAt);
  return carsByLastUse.find(isAvailable) ?? carsByLastUse[0];
}
