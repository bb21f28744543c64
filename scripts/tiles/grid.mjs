const METERS_PER_DEGREE = 111_195;
const DEFAULT_SIDE_METERS = 10_000;
const MAX_TILE_COUNT = 20_000;

function getTileX(lng, zoom) {
  return Math.floor(((lng + 180) / 360) * 2 ** zoom);
}

function getTileY(lat, zoom) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return Math.floor(((1 - mercatorY / Math.PI) / 2) * 2 ** zoom);
}

function getDefaultBounds({ west, south, east, north }) {
  const lat = (south + north) / 2;
  const lng = (west + east) / 2;
  const latOffset = DEFAULT_SIDE_METERS / 2 / METERS_PER_DEGREE;
  const lngOffset = latOffset / Math.cos((lat * Math.PI) / 180);
  return {
    west: lng - lngOffset,
    south: lat - latOffset,
    east: lng + lngOffset,
    north: lat + latOffset,
  };
}

/** Returns the requested bounds, or the default square, clipped to the extract. */
export function resolveBounds(extractBounds, requestedBounds = getDefaultBounds(extractBounds)) {
  const bounds = {
    west: Math.max(requestedBounds.west, extractBounds.west),
    south: Math.max(requestedBounds.south, extractBounds.south),
    east: Math.min(requestedBounds.east, extractBounds.east),
    north: Math.min(requestedBounds.north, extractBounds.north),
  };
  if (bounds.west >= bounds.east || bounds.south >= bounds.north) {
    throw new Error(
      `--bounds must overlap the extract (${Object.values(extractBounds)}), ` +
        `got ${Object.values(requestedBounds)}`,
    );
  }
  return bounds;
}

export function countTiles(tileRanges) {
  return tileRanges.reduce(
    (total, { minX, minY, maxX, maxY }) => total + (maxX - minX + 1) * (maxY - minY + 1),
    0,
  );
}

/** Returns, for each zoom level, the inclusive range of XYZ tiles that covers `bounds`. */
export function listTileRanges(bounds, minZoom, maxZoom) {
  const tileRanges = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom += 1) {
    tileRanges.push({
      zoom,
      minX: getTileX(bounds.west, zoom),
      minY: getTileY(bounds.north, zoom),
      maxX: getTileX(bounds.east, zoom),
      maxY: getTileY(bounds.south, zoom),
    });
  }
  const tileCount = countTiles(tileRanges);
  if (tileCount > MAX_TILE_COUNT) {
    throw new Error(
      `--bounds and --max-zoom must select at most ${MAX_TILE_COUNT} tiles, got ${tileCount}`,
    );
  }
  return tileRanges;
}
