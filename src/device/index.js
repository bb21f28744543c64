import { location } from './location';
import MapView from './map/MapView';
import Marker from './map/Marker';
import Route from './map/Route';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { tileArchive } from './tileArchive';
import TimePicker from './TimePicker';

/** @type {import('../context/DeviceContext').Device} */
export const nativeDevice = {
  map: { MapView, Marker, Route },
  location,
  notifications,
  secureStorage,
  photos,
  sharing,
  network,
  TimePicker,
  tileArchive,
};
