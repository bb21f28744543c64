const TILE_SIZE_PT = 256;
// The offline tiles end at zoom 16, and blur when they are enlarged further than this.
const MAX_FIT_ZOOM = 16.5;
// Room for a marker, which is drawn above its position.
const FIT_MARGIN_PT = 64;

export const DEFAULT_ZOOM = 16;

function getLatitudeScale(lat) {
  return Math.cos((lat * Math.PI) / 180);
}

/** The region that an area of `size` points shows. Apple Maps takes no zoom level. */
export function toRegion({ center, zoom }, size) {
  const degreesPerPoint = 360 / (TILE_SIZE_PT * 2 ** zoom);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: size.height * degreesPerPoint * getLatitudeScale(center.lat),
    longitudeDelta: size.width * degreesPerPoint,
  };
}

/** The zoom level at which `width` points span `longitudeDelta` degrees. */
export function getZoom(longitudeDelta, width) {
  return Math.log2((360 * width) / (TILE_SIZE_PT * longitudeDelta));
}

/** The centre and zoom that show every position in an area of `size` points. */
export function getFittingCamera(positions, size) {
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const subtractMargins = (length) => Math.max(length - 2 * FIT_MARGIN_PT, length / 4);
  const zoom = Math.min(
    getZoom(east - west, subtractMargins(size.width)),
    getZoom((north - south) / getLatitudeScale(center.lat), subtractMargins(size.height)),
    MAX_FIT_ZOOM,
  );
  return { center, zoom };
}

export function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}
