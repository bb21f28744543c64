import '@expo/metro-runtime';
import 'leaflet/dist/leaflet.css';
import './controls/controls.css';
import './map/map.css';
import './preview.css';

import { registerRootComponent } from 'expo';

import ControlDrawer from './controls/ControlDrawer';
import { createPreview } from './createPreview';
import StatusBar from './StatusBar';
import Workbench from './Workbench';

const MIN_WORKBENCH_WIDTH_PX = 820;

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

const query = new URLSearchParams(window.location.search);
const hasControls = query.get('controls') !== 'off';
// The /dev routes answer only on loopback, so the preview uses it in place of the LAN address.
const apiPort = query.get('apiPort') ?? new URL(process.env.EXPO_PUBLIC_API_URL).port;
const apiUrl = `http://${window.location.hostname}:${Number(apiPort)}`;

registerRootComponent(
  hasControls && window.innerWidth >= MIN_WORKBENCH_WIDTH_PX
    ? Workbench
    : createPhoneRoot({ hasControls, apiUrl }),
);
