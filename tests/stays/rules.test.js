import i18n from '../../src/locales';
import {
  formatTimePhrase,
  getDefaultCar,
  getDurationError,
  getExtendedEndTime,
  getExtensionError,
  getNextClockTime,
} from '../../src/utils/stays';
import { buildStay, getTime, getTimestamp, GOLF, PANDA } from './records';

const MINUTE_MS = 60_000;

describe('getNextClockTime', () => {
  test('is today for a later time', () => {
    expect(getNextClockTime({ hours: 15, minutes: 30 }, getTime('14:00:20'))).toBe(
      getTime('15:30'),
    );
  });

  test('is tomorrow for an earlier time', () => {
    const time = getNextClockTime({ hours: 8, minutes: 0 }, getTime('22:00'));

    expect(new Date(time).toISOString()).toBe('2027-03-11T07:00:00.000Z');
  });

  test('keeps the clock time across the start of daylight saving', () => {
    const time = getNextClockTime({ hours: 8, minutes: 0 }, Date.parse('2027-03-27T21:00:00Z'));

    expect(new Date(time).toISOString()).toBe('2027-03-28T06:00:00.000Z');
  });
});

test.each([
  [5 * MINUTE_MS - 1, 'tooShort'],
  [5 * MINUTE_MS, null],
  [1440 * MINUTE_MS, null],
  [1440 * MINUTE_MS + 1, 'tooLong'],
])('a duration of %i ms has the error %s', (durationMs, error) => {
  expect(getDurationError(0, durationMs)).toBe(error);
});

describe('an extension', () => {
  test('adds to the planned end', () => {
    expect(getExtendedEndTime(buildStay(), 30, getTime('14:20'))).toBe(getTime('15:30'));
  });

  test('adds to now once the planned end has passed', () => {
    expect(getExtendedEndTime(buildStay(), 30, getTime('15:20'))).toBe(getTime('15:50'));
  });

  test('stops at 24 hours from the start', () => {
    const stay = buildStay({ startAt: '2027-03-09T14:10:00Z' });

    expect(getExtendedEndTime(stay, 30, getTime('14:20'))).toBe(getTime('15:10'));
  });

  test('is too long for a stay that is already at the limit', () => {
    const stay = buildStay({ startAt: '2027-03-09T14:00:00Z' });

    expect(getExtensionError(stay, getTime('15:00'), getTime('14:20'))).toBe('tooLong');
  });

  test('must be later than the planned end', () => {
    expect(getExtensionError(buildStay(), getTime('14:45'), getTime('14:20'))).toBe('notLater');
  });
});

describe('getDefaultCar', () => {
  const earlierPandaStay = buildStay({
    startAt: getTimestamp('09:00'),
    endedAt: getTimestamp('10:00'),
  });

  test('is the last used car', () => {
    const golfStay = buildStay({ carId: 'golf', endedAt: getTimestamp('15:00') });

    expect(getDefaultCar([PANDA, GOLF], [earlierPandaStay, golfStay])).toBe(GOLF);
  });

  test('skips a car that is parked', () => {
    expect(getDefaultCar([GOLF, PANDA], [earlierPandaStay, buildStay({ carId: 'golf' })])).toBe(
      PANDA,
    );
  });
});

test('an Italian phrase changes its preposition before a day', async () => {
  await i18n.changeLanguage('it');
  const phrases = [getTime('15:00'), Date.parse('2027-03-11T08:00:00Z')].map((time) =>
    formatTimePhrase('until', time, getTime('14:00')),
  );
  await i18n.changeLanguage('en');

  expect(phrases).toEqual(['fino alle 15:00', 'fino a domani 09:00']);
});
