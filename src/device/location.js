import * as Location from 'expo-location';

import { toPermissionStatus } from './permissions';

const FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 60_000;
// A cached fix this recent and this accurate is where the car has just stopped.
const CACHED_FIX_OPTIONS = { maxAge: 5_000, requiredAccuracy: 20 };
// Android's dialog about location services would reappear on every return to the foreground.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
const WATCH_OPTIONS = { ...FIX_OPTIONS, distanceInterval: 3, timeInterval: 2_000 };

let pendingFixRequest = null;

function toLocationPermission(response) {
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return { status: toPermissionStatus(response), isPrecise: response.granted && !isApproximate };
}

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy ?? Infinity,
    timestamp,
  };
}

function isFresh({ timestamp }) {
  return Date.now() - timestamp <= MAX_FIX_AGE_MS;
}

async function readFix() {
  const reading =
    (await Location.getLastKnownPositionAsync(CACHED_FIX_OPTIONS)) ??
    (await Location.getCurrentPositionAsync(FIX_OPTIONS));
  return isFresh(reading) ? toFix(reading) : null;
}

async function readFixWithTimeout() {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
  });
  const fix = await Promise.race([readFix().catch(() => null), timeout]);
  clearTimeout(timer);
  return fix;
}

/** The library subscribes asynchronously, and rejects without permission or a sensor. */
function toUnsubscribe(subscriptionPromise) {
  const settled = subscriptionPromise.catch(() => null);
  return () => {
    settled.then((subscription) => subscription?.remove());
  };
}

export const location = {
  async getPermission() {
    return toLocationPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return toLocationPermission(await Location.requestForegroundPermissionsAsync());
  },

  getCurrentFix() {
    pendingFixRequest ??= readFixWithTimeout().finally(() => {
      pendingFixRequest = null;
    });
    return pendingFixRequest;
  },

  watchFix(listener) {
    return toUnsubscribe(
      Location.watchPositionAsync(WATCH_OPTIONS, (reading) => {
        // The first reading may come from the system's cache.
        if (isFresh(reading)) listener(toFix(reading));
      }),
    );
  },

  watchHeading(listener) {
    return toUnsubscribe(
      // trueHeading is -1 until the system has a position.
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        listener(trueHeading >= 0 ? trueHeading : magHeading),
      ),
    );
  },
};
