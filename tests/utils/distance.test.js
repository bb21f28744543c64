import i18n from '../../src/locales';
import {
  formatDirection,
  formatDistance,
  getBearingDegrees,
  getDistanceMeters,
  getWalkingMinutes,
} from '../../src/utils/distance';

const ORIGIN = { lat: 45, lng: 9 };

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [{ lat: 45, lng: 9 }, 0],
  [{ lat: 45.01, lng: 9 }, 1112],
  [{ lat: 45, lng: 9.01 }, 786],
])('getDistanceMeters to %j is %d', (position, expected) => {
  expect(getDistanceMeters(ORIGIN, position)).toBeCloseTo(expected, 0);
});

test.each([
  [{ lat: 45.01, lng: 9 }, 0],
  [{ lat: 45, lng: 9.01 }, 90],
  [{ lat: 44.99, lng: 9 }, 180],
  [{ lat: 45, lng: 8.99 }, 270],
])('getBearingDegrees to %j is %d', (position, expected) => {
  expect(getBearingDegrees(ORIGIN, position)).toBeCloseTo(expected, 1);
});

test.each([
  [0, 1],
  [180, 3],
  [640, 10],
])('getWalkingMinutes for %d m is %d', (meters, expected) => {
  expect(getWalkingMinutes(meters)).toBe(expected);
});

test.each([
  [8.4, '8\u00A0m'],
  [243, '240\u00A0m'],
  [996, '1\u00A0km'],
  [1420, '1.4\u00A0km'],
  [12400, '12\u00A0km'],
])('formatDistance shows %d as "%s"', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test('formatDistance uses a decimal comma in Italian', async () => {
  await i18n.changeLanguage('it');

  expect(formatDistance(1420)).toBe('1,4\u00A0km');
});

test.each([
  [40, 'north-east'],
  [350, 'north'],
])('formatDirection shows %d degrees as "%s"', (degrees, expected) => {
  expect(formatDirection(degrees)).toBe(expected);
});
