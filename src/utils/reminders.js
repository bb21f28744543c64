import { getCarLabel } from './stays';
import { formatClockTime, MINUTE_MS } from './time';

export const REMINDER_CATEGORY_ID = 'stayReminder';
export const REMINDER_EXTENSION_MINUTES = 30;

const OVERDUE_REMINDER_DELAY_MS = 10 * MINUTE_MS;

/**
 * @typedef {object} Reminder
 * @property {string} id Changes with the time, so that a moved reminder is another notification.
 * @property {'lead' | 'end' | 'overdue'} kind
 * @property {number} time Epoch milliseconds on the server's clock.
 * @property {string} stayId
 * @property {string} title
 * @property {string} body
 */

/** The lead time before the end, or halfway through a stay that is no longer than the lead time. */
export function getFirstReminderTime({ startTime, endTime, leadMinutes }) {
  const leadTime = endTime - leadMinutes * MINUTE_MS;
  return leadTime > startTime ? leadTime : Math.floor((startTime + endTime) / 2);
}

/** @returns {Reminder[]} The three reminders of an open stay, past ones included. */
export function buildReminders(stay, { leadMinutes, t }) {
  const startTime = Date.parse(stay.startAt);
  const endTime = Date.parse(stay.plannedEndAt);
  const timesByKind = {
    lead: getFirstReminderTime({ startTime, endTime, leadMinutes }),
    end: endTime,
    overdue: endTime + OVERDUE_REMINDER_DELAY_MS,
  };
  const subject = [getCarLabel(stay, t), stay.street].filter(Boolean).join(' · ');

  return Object.entries(timesByKind).map(([kind, time]) => ({
    id: `${stay.id}/${kind}/${time}`,
    kind,
    time,
    stayId: stay.id,
    title: t(`reminders.${kind}.title`, { time: formatClockTime(endTime) }),
    body: t(`reminders.${kind}.body`, { subject, time: formatClockTime(endTime) }),
  }));
}
