import L from 'leaflet';

const ArchiveLayer = L.TileLayer.extend({
  getTileUrl(coordinates) {
    return this.options.tileSet.getTileUrl(coordinates) ?? L.Util.emptyImageUrl;
  },
});

export function createArchiveLayer(tileSet) {
  const { south, west, north, east } = tileSet.bounds;
  return new ArchiveLayer('', {
    tileSet,
    bounds: L.latLngBounds([south, west], [north, east]),
    minZoom: tileSet.minZoom,
    maxZoom: 20,
    maxNativeZoom: tileSet.maxZoom,
    attribution: '© OpenStreetMap',
  });
}
