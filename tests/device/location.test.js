import * as Location from 'expo-location';

import { location } from '../../src/device/location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const NOW = Date.parse('2027-03-10T09:00:00Z');

function createReading({ ageMs = 0, accuracy = 8 } = {}) {
  return { coords: { latitude: 45.477, longitude: 9.2085, accuracy }, timestamp: NOW - ageMs };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  Object.values(Location).forEach((value) => value.mockReset?.());
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

describe('getPermission', () => {
  test.each([
    ['precise', { granted: true, ios: { accuracy: 'full' } }, 'granted', true],
    ['reduced on iOS', { granted: true, ios: { accuracy: 'reduced' } }, 'granted', false],
    ['coarse on Android', { granted: true, android: { accuracy: 'coarse' } }, 'granted', false],
    ['refused once', { granted: false, canAskAgain: true }, 'undetermined', false],
    ['refused permanently', { granted: false, canAskAgain: false }, 'denied', false],
  ])('reports a permission that is %s', async (_name, response, status, isPrecise) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.getPermission()).toEqual({ status, isPrecise });
  });
});

describe('getCurrentFix', () => {
  test('returns the current position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(createReading());

    expect(await location.getCurrentFix()).toEqual({
      lat: 45.477,
      lng: 9.2085,
      accuracyMeters: 8,
      timestamp: NOW,
    });
  });

  test('uses a recent cached fix without starting a request', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createReading({ ageMs: 2000 }));

    await location.getCurrentFix();

    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('treats an unknown accuracy as the worst', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(createReading({ accuracy: null }));

    expect((await location.getCurrentFix()).accuracyMeters).toBe(Infinity);
  });

  test('discards a fix older than 60 seconds', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(createReading({ ageMs: 60_001 }));

    expect(await location.getCurrentFix()).toBeNull();
  });

  test('returns null when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

    expect(await location.getCurrentFix()).toBeNull();
  });

  test('answers both callers after 10 seconds when the request never settles', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const fixes = Promise.all([location.getCurrentFix(), location.getCurrentFix()]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await fixes).toEqual([null, null]);
  });

  test('shares one request between concurrent callers', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(createReading());

    await Promise.all([location.getCurrentFix(), location.getCurrentFix()]);

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  });

  test('starts a new request after a timeout', async () => {
    Location.getCurrentPositionAsync
      .mockReturnValueOnce(new Promise(() => {}))
      .mockResolvedValue(createReading());
    location.getCurrentFix();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await location.getCurrentFix()).toMatchObject({ lat: 45.477 });
  });
});

describe('watchFix', () => {
  test('skips a stale reading', () => {
    Location.watchPositionAsync.mockResolvedValue({ remove() {} });
    const listener = jest.fn();
    location.watchFix(listener);

    Location.watchPositionAsync.mock.lastCall[1](createReading({ ageMs: 120_000 }));

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops a subscription that starts after it was cancelled', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    location.watchFix(() => {})();
    await jest.advanceTimersByTimeAsync(0);

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['true north', { trueHeading: 93, magHeading: 90 }, 93],
  ['magnetic north until true north is known', { trueHeading: -1, magHeading: 90 }, 90],
])('watchHeading measures from %s', (_name, reading, expectedDegrees) => {
  Location.watchHeadingAsync.mockResolvedValue({ remove() {} });
  const listener = jest.fn();
  location.watchHeading(listener);

  Location.watchHeadingAsync.mock.lastCall[0](reading);

  expect(listener).toHaveBeenCalledWith(expectedDegrees);
});
