import * as v from 'valibot';

import { REMINDER_CATEGORY_ID } from '../utils/reminders';

const MAX_REMINDED_TIME_COUNT = 100;
const SAME_REMINDER_TOLERANCE_MS = 2000;

/** The times of the first reminders that this phone has scheduled or shown. */
const REMINDED_TIMES_RECORD = {
  name: 'remindedTimes',
  schema: v.array(v.number()),
  defaultValue: [],
};

/**
 * @typedef {object} ReminderServices
 * @property {import('../context/DeviceContext').NotificationsAdapter} notifications
 * @property {import('../api/serverClock').ServerClock} clock
 * @property {import('./storage').Storage} storage
 */

/**
 * Makes the phone's notifications match `reminders`. Running it twice changes nothing.
 *
 * @param {import('../utils/reminders').Reminder[]} reminders
 * @param {ReminderServices} services
 */
export async function reconcileReminders(reminders, { notifications, clock, storage }) {
  const [scheduled, presented, permission, isExact] = await Promise.all([
    notifications.getScheduled(),
    notifications.getPresented(),
    notifications.getPermission(),
    notifications.canScheduleExactAlarms(),
  ]);
  // The session ended during the reads: scheduling now would outlive the sign-out.
  if (storage.isClosed()) {
    return;
  }

  const isObsolete = ({ id, data }) =>
    data?.stayId && !reminders.some((reminder) => reminder.id === id);
  const upcomingReminders =
    permission === 'granted' ? reminders.filter(({ time }) => time > clock.getNow()) : [];
  const missingNotifications = upcomingReminders
    .map((reminder) => toNotification(reminder, { clock, isExact }))
    .filter((expected) => !scheduled.some((actual) => isSameNotification(actual, expected)));

  await Promise.all([
    ...scheduled.filter(isObsolete).map(({ id }) => notifications.cancel(id)),
    ...presented.filter(isObsolete).map(({ id }) => notifications.dismiss(id)),
    ...missingNotifications.map((notification) => notifications.schedule(notification)),
  ]);
  const firstReminders = upcomingReminders.filter(({ kind }) => kind === 'lead');
  await addRemindedTimes(
    storage,
    firstReminders.map(({ time }) => time),
  );
}

/**
 * Decides whether the backup push for the reminder at `time` is shown: not if the local reminder or
 * an earlier push was. A local reminder that the system is delivering late is cancelled instead.
 *
 * @param {number} time
 * @param {ReminderServices} services
 * @returns {Promise<boolean>}
 */
export async function claimBackupPush(time, { notifications, clock, storage }) {
  const lateNotifications = (await notifications.getScheduled()).filter(
    ({ data }) => isSameTime(data?.time, time) && data.time <= clock.getNow(),
  );
  await Promise.all(lateNotifications.map(({ id }) => notifications.cancel(id)));
  const isFirstDelivery = await addRemindedTimes(storage, [time]);
  return isFirstDelivery || lateNotifications.length > 0;
}

function toNotification({ id, time, stayId, title, body }, { clock, isExact }) {
  const at = time - clock.getOffsetMs();
  return { id, at, title, body, categoryId: REMINDER_CATEGORY_ID, data: { stayId, time, isExact } };
}

// An alarm set before Android allowed exact ones stays inexact until it is set again.
function isSameNotification(actual, expected) {
  return (
    ['id', 'at', 'title', 'body'].every((field) => actual[field] === expected[field]) &&
    actual.data.isExact === expected.data.isExact
  );
}

function isSameTime(time, otherTime) {
  return Math.abs(time - otherTime) <= SAME_REMINDER_TOLERANCE_MS;
}

/** Resolves to whether any of `times` was new. */
async function addRemindedTimes(storage, times) {
  let hasNewTimes = false;
  await storage.updateValue(REMINDED_TIMES_RECORD, (knownTimes) => {
    const newTimes = times.filter((time) => !knownTimes.some((known) => isSameTime(known, time)));
    hasNewTimes = newTimes.length > 0;
    return hasNewTimes ? [...knownTimes, ...newTimes].slice(-MAX_REMINDED_TIME_COUNT) : knownTimes;
  });
  return hasNewTimes;
}
