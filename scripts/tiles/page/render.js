// Runs in Chromium, after protomaps-leaflet and style.js. build.mjs exposes `readVectorTile` and
// `saveRasterTile`.
const TILE_SIZE_POINTS = 256;
const STROKE_OVERFLOW_POINTS = 24;
const WEBP_QUALITY = 0.78;

async function getZxy(z, x, y) {
  const base64 = await globalThis.readVectorTile(z, x, y);
  return base64 && { data: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer };
}

function getPointBounds({ minX, minY, maxX, maxY }, margin) {
  return {
    minX: minX * TILE_SIZE_POINTS - margin,
    minY: minY * TILE_SIZE_POINTS - margin,
    maxX: (maxX + 1) * TILE_SIZE_POINTS - 1 + margin,
    maxY: (maxY + 1) * TILE_SIZE_POINTS - 1 + margin,
  };
}

globalThis.renderTileRange = async ({ tileRange, maxDataZoom, tileSize }) => {
  const { Labeler, paint, sourcesToViews } = globalThis.protomapsL;
  const { backgroundColor, paintRules, labelRules } = globalThis.tileStyle;
  const { zoom } = tileRange;
  const view = sourcesToViews({ url: { getZxy }, maxDataZoom }).get('');
  const canvas = Object.assign(document.createElement('canvas'), {
    width: tileSize,
    height: tileSize,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.scale(tileSize / TILE_SIZE_POINTS, tileSize / TILE_SIZE_POINTS);

  // The whole zoom level is laid out first, so that no label is cut at a tile's edge.
  const labeler = new Labeler(zoom, context, labelRules, Infinity);
  labeler.add(new Map([['', await view.getBbox(zoom, getPointBounds(tileRange, 0))]]));

  for (let x = tileRange.minX; x <= tileRange.maxX; x += 1) {
    for (let y = tileRange.minY; y <= tileRange.maxY; y += 1) {
      const dataTiles = new Map([['', [await view.getDisplayTile({ z: zoom, x, y })]]]);
      const bounds = getPointBounds({ minX: x, minY: y, maxX: x, maxY: y }, STROKE_OVERFLOW_POINTS);
      const origin = { x: x * TILE_SIZE_POINTS, y: y * TILE_SIZE_POINTS };
      context.fillStyle = backgroundColor;
      context.fillRect(0, 0, TILE_SIZE_POINTS, TILE_SIZE_POINTS);
      paint(context, zoom, dataTiles, labeler.index, paintRules, bounds, origin, false);
      const [, base64] = canvas.toDataURL('image/webp', WEBP_QUALITY).split(',');
      await globalThis.saveRasterTile(`${zoom}/${x}/${y}`, base64);
    }
  }
};
