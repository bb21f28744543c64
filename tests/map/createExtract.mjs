import { zxyToTileId } from 'pmtiles';

const HEADER_BYTE_COUNT = 127;

function encodeVarint(value) {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

function encodeField(fieldNumber, bytes) {
  return [fieldNumber * 8 + 2, ...encodeVarint(bytes.length), ...bytes];
}

/** A vector tile whose `water` layer is one polygon over the whole 4096-unit extent. */
function encodeWaterTile() {
  const geometry = [9, 0, 0, 26, 8192, 0, 0, 8192, 8191, 0, 15].flatMap(encodeVarint);
  const polygonType = [0x18, 3];
  const feature = [...polygonType, ...encodeField(4, geometry)];
  const version = [0x78, 2];
  return encodeField(3, [
    ...version,
    ...encodeField(1, Buffer.from('water')),
    ...encodeField(2, feature),
  ]);
}

/** Returns an uncompressed PMTiles 3 file in which only `waterTile` has data. */
export function createExtract({ bounds, waterTile: { z, x, y } }) {
  const tile = encodeWaterTile();
  const directory = [1, zxyToTileId(z, x, y), 1, tile.length, 1].flatMap(encodeVarint);
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('PMTiles\x03');
  header.writeUInt32LE(HEADER_BYTE_COUNT, 8);
  header.writeUInt32LE(directory.length, 16);
  header.writeUInt32LE(HEADER_BYTE_COUNT + directory.length, 56);
  header.writeUInt32LE(tile.length, 64);
  // Clustered, no directory compression, no tile compression, MVT, minimum and maximum zoom.
  header.set([1, 1, 1, 1, z, z], 96);
  bounds.forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + index * 4));
  return Buffer.concat([header, Buffer.from(directory), Buffer.from(tile)]);
}
