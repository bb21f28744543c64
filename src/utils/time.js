import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';

import i18n from '../locales';

/** @typedef {Date | number | string} Time A Date, epoch milliseconds or an ISO 8601 string. */

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

const DATE_LOCALES = { en: enUS, it };

// parseISO reads a date without a time as local midnight; the Date constructor reads it as UTC.
function parseTime(time) {
  return typeof time === 'string' ? parseISO(time) : new Date(time);
}

function formatTime(time, pattern) {
  return format(parseTime(time), pattern, { locale: DATE_LOCALES[i18n.language] });
}

function getDayOffset(time, now) {
  return differenceInCalendarDays(parseTime(time), parseTime(now));
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** "15:32" */
export function formatClockTime(time) {
  return formatTime(time, 'HH:mm');
}

/** "15:32" on the day of `now`; otherwise "yesterday 14:05", "tomorrow 09:00" or "3 Mar 14:05". */
export function formatDayTime(time, now) {
  const clockTime = formatClockTime(time);
  switch (getDayOffset(time, now)) {
    case 0:
      return clockTime;
    case -1:
      return i18n.t('common.time.yesterdayAt', { time: clockTime });
    case 1:
      return i18n.t('common.time.tomorrowAt', { time: clockTime });
    default:
      return formatTime(time, 'd MMM HH:mm');
  }
}

/** "31 March", with the year when it differs from that of `now`. */
export function formatDate(time, now) {
  return formatTime(time, isSameYear(parseTime(time), parseTime(now)) ? 'd MMMM' : 'd MMMM yyyy');
}

/** "Today", "Yesterday" or the date. */
export function formatDay(time, now) {
  switch (getDayOffset(time, now)) {
    case 0:
      return i18n.t('common.time.today');
    case -1:
      return i18n.t('common.time.yesterday');
    default:
      return formatDate(time, now);
  }
}

/** "3 Mar 2027, 14:05" */
export function formatDateTime(time) {
  return formatTime(time, 'd MMM yyyy, HH:mm');
}

/** "40 min", "2 h" or "1 h 5 min", with a no-break space before each unit. */
export function formatDuration(totalMinutes) {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) {
    return `${minutes}\u00A0min`;
  }
  return minutes === 0 ? `${hours}\u00A0h` : `${hours}\u00A0h ${minutes}\u00A0min`;
}

/** "42:51" up to and including one hour, then "1:30:00". The sign of `durationMs` is dropped. */
export function formatCountdown(durationMs) {
  const totalSeconds = Math.abs(Math.ceil(durationMs / SECOND_MS));
  const totalMinutes = Math.floor(totalSeconds / 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  if (totalSeconds <= HOUR_MS / SECOND_MS) {
    return `${padTwoDigits(totalMinutes)}:${seconds}`;
  }
  return `${Math.floor(totalMinutes / 60)}:${padTwoDigits(totalMinutes % 60)}:${seconds}`;
}

/** "just now" or "2 min ago" */
export function formatAge(time, now) {
  const minutes = Math.floor((parseTime(now) - parseTime(time)) / MINUTE_MS);
  return minutes < 1
    ? i18n.t('common.time.justNow')
    : i18n.t('common.time.ago', { duration: formatDuration(minutes) });
}

/** Returns the minutes from `now` to `time`, rounded up; zero or less once `time` has passed. */
export function getMinutesUntil(time, now) {
  return Math.ceil((parseTime(time) - parseTime(now)) / MINUTE_MS);
}
