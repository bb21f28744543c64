import i18n from '../../src/locales';
import {
  formatAge,
  formatCountdown,
  formatDate,
  formatDateTime,
  formatDay,
  formatDayTime,
  formatDuration,
  getMinutesUntil,
} from '../../src/utils/time';

const NOW = '2027-03-10T14:32:00+01:00';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['2027-03-10T14:32:00Z', '15:32'],
  ['2027-03-09T14:05:00+01:00', 'yesterday 14:05'],
  ['2027-03-11T00:00:00+01:00', 'tomorrow 00:00'],
  ['2027-03-03T14:05:00+01:00', '3 Mar 14:05'],
])('formatDayTime shows %s as "%s"', (time, expected) => {
  expect(formatDayTime(time, NOW)).toBe(expected);
});

test('formatDayTime names the day in Italian', async () => {
  await i18n.changeLanguage('it');

  expect(formatDayTime('2027-03-09T14:05:00+01:00', NOW)).toBe('ieri 14:05');
});

test.each([
  ['2027-03-10T00:00:00+01:00', 'Today'],
  ['2027-03-09T23:59:00+01:00', 'Yesterday'],
  ['2027-03-03T12:00:00+01:00', '3 March'],
  ['2026-12-31T12:00:00+01:00', '31 December 2026'],
])('formatDay shows %s as "%s"', (time, expected) => {
  expect(formatDay(time, NOW)).toBe(expected);
});

test('formatDate shows a date without a time with the Italian month name', async () => {
  await i18n.changeLanguage('it');

  expect(formatDate('2027-03-31', NOW)).toBe('31 marzo');
});

test('formatDateTime includes the year', () => {
  expect(formatDateTime(NOW)).toBe('10 Mar 2027, 14:32');
});

test.each([
  [40, '40\u00A0min'],
  [59.7, '1\u00A0h'],
  [65, '1\u00A0h 5\u00A0min'],
  [120, '2\u00A0h'],
])('formatDuration shows %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [1, '00:01'],
  [2_571_000, '42:51'],
  [3_600_000, '60:00'],
  [3_601_000, '1:00:01'],
  [-65_000, '01:05'],
])('formatCountdown shows %d ms as "%s"', (durationMs, expected) => {
  expect(formatCountdown(durationMs)).toBe(expected);
});

test.each([
  ['2027-03-10T14:31:01+01:00', 'just now'],
  ['2027-03-10T14:33:00+01:00', 'just now'],
  ['2027-03-10T14:29:30+01:00', '2\u00A0min ago'],
])('formatAge shows %s as "%s"', (time, expected) => {
  expect(formatAge(time, NOW)).toBe(expected);
});

test('getMinutesUntil rounds up', () => {
  expect(getMinutesUntil('2027-03-10T14:35:01+01:00', NOW)).toBe(4);
});

test('getMinutesUntil counts elapsed time across a daylight saving change', () => {
  expect(getMinutesUntil('2027-03-28T03:30:00+02:00', '2027-03-28T01:30:00+01:00')).toBe(60);
});
