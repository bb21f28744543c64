import '@expo/metro-runtime';
import './controls/controls.css';
import './map/leaflet.css';
import './map/map.css';
import './preview.css';

import { registerRootComponent } from 'expo';

import ControlDrawer from './controls/ControlDrawer';
import { createPreview } from './createPreview';
import StatusBar from './StatusBar';
import Workbench from './Workbench';

const MIN_WORKBENCH_WIDTH_PX = 820;

// The app animates on the phone's native driver, and react-native-web warns that it has none.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('`useNativeDriver`')) printWarning(message, ...details);
};

function createPhoneRoot({ hasControls, apiUrl }) {
  const preview = createPreview(apiUrl);
  window.cedoPreview = preview;
  // Socket.IO must find the intercepted WebSocket when its module loads.
  const App = require('../../src/App').default;

  return function Phone() {
    return (
      <>
        <App device={preview.device} apiUrl={apiUrl} />
        <StatusBar />
        {hasControls && <ControlDrawer preview={preview} />}
      </>
    );
  };
}

/** Navigation rewrites the URL, so a query parameter is remembered for reloads. */
function getOption(name) {
  const value = new URLSearchParams(window.location.search).get(name);
  if (value) sessionStorage.setItem(name, value);
  return sessionStorage.getItem(name);
}

const isInWorkbench = window.parent !== window;
const hasControls = !isInWorkbench && getOption('controls') !== 'off';
// The /dev routes answer only on loopback, so the preview uses it in place of the LAN address.
const apiPort = getOption('apiPort') ?? new URL(process.env.EXPO_PUBLIC_API_URL).port;
const apiUrl = `http://${window.location.hostname}:${Number(apiPort)}`;

registerRootComponent(
  hasControls && window.innerWidth >= MIN_WORKBENCH_WIDTH_PX
    ? Workbench
    : createPhoneRoot({ hasControls, apiUrl }),
);
