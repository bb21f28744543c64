import i18n from '../../src/locales';
import { buildPaidStayReminders } from '../../src/utils/paymentReminders';
import { formatClockTime } from '../../src/utils/time';
import { buildStay, getTimestamp, PANDA } from '../stays/records';
import { buildSession } from './records';

function buildRemindersUntil(plannedEnd) {
  const stay = buildStay({
    car: PANDA,
    payment: buildSession(),
    plannedEndAt: getTimestamp(plannedEnd),
  });
  return buildPaidStayReminders(stay, { leadMinutes: 10, t: i18n.t });
}

test('the reminder of a paid stay says when the payment stops', () => {
  expect(buildRemindersUntil('15:00')[0].body).toMatch(/Your payment stops by itself at 15:00\.$/);
});

test('a stay that outlasts its payment is reminded by the earlier time too', () => {
  const reminders = buildRemindersUntil('16:00');

  expect(reminders.map(({ time, title }) => [formatClockTime(time), title])).toEqual([
    ['14:50', 'Paid only until 15:00'],
    ['15:00', 'Your payment has stopped'],
    ['15:50', 'Parking ends at 16:00'],
    ['16:00', 'Your parking time is up'],
    ['16:10', 'You’re 10 minutes over'],
  ]);
});
