import { getSignInCode, storeSession } from '../signIn';
import { getClockOffset, setClock, setClockOffset } from '../fakes/clock';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { previewTileArchive } from '../fakes/tileArchive';
import { interceptConnections } from './connection';
import { interceptExternalLinks } from './externalLinks';
import { emulateFontScale } from './fontScale';
import MapView from './map/MapView';
import Marker from './map/Marker';
import Route from './map/Route';

const STORAGE_KEY = 'preview.device';
const NOTIFICATION_POLL_INTERVAL_MS = 1000;
const FIRST_LAUNCH_STATE = {
  locationPermission: 'undetermined',
  notificationPermission: 'undetermined',
  cameraPermission: 'undetermined',
  clockOffsetMs: 0,
  fontScale: 1,
};

// react-native-web derives AppState from the document's visibility.
function setVisibility(value) {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  delete document.visibilityState;
}

function createPersistentDevice() {
  const device = createFakeDevice({
    ...FIRST_LAUNCH_STATE,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  });
  device.subscribeToState(() =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(device.getState())),
  );
  return { ...device, map: { MapView, Marker, Route }, tileArchive: previewTileArchive };
}

/** The fake phone and the dev server's controls, for the control panel and for Playwright. */
export function createPreview(apiUrl) {
  const device = createPersistentDevice();
  let clockChange = Promise.resolve();

  async function followServerClock(advanceSeconds) {
    const response = await fetch(`${apiUrl}/dev/clock`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ advanceSeconds }),
    });
    if (!response.ok) throw new Error(`POST /dev/clock answered ${response.status}`);
    setClock((await response.json()).now);
    device.setState({ clockOffsetMs: getClockOffset() });
    device.deliverDueNotifications();
  }

  setClockOffset(device.getState().clockOffsetMs);
  setInterval(device.deliverDueNotifications, NOTIFICATION_POLL_INTERVAL_MS);
  emulateFontScale(device);
  interceptExternalLinks(device);
  interceptConnections({ device, apiUrl, waitUntilReady: () => clockChange.catch(() => {}) });

  return {
    device,

    /** Changes the fake phone's state as a visit to its settings does. */
    changeSettings(changes) {
      setVisibility('hidden');
      device.setState(changes);
      setVisibility('visible');
    },

    /** Advances the server's clock, and sets the phone's clock to it. */
    advanceClock(seconds) {
      clockChange = followServerClock(seconds);
      return clockChange;
    },

    getSignInCode: (email) => getSignInCode(apiUrl, email),

    /** The app is signed in after the next reload. */
    storeSession: (email) => storeSession({ apiUrl, device, email }),

    reinstallApp() {
      localStorage.clear();
      window.location.reload();
    },
  };
}
