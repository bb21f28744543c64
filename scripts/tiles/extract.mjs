import { openAsBlob } from 'node:fs';
import { FileSource, PMTiles, TileType } from 'pmtiles';

/** Opens a Protomaps extract, which is read by ranges and never loaded whole. */
export async function openExtract(extractPath) {
  let archive;
  let header;
  try {
    archive = new PMTiles(new FileSource(new File([await openAsBlob(extractPath)], extractPath)));
    header = await archive.getHeader();
  } catch (cause) {
    throw new Error(`"${extractPath}" is not a readable PMTiles file: ${cause.message}`, { cause });
  }
  if (header.tileType !== TileType.Mvt) {
    throw new Error(`"${extractPath}" must hold vector tiles, got ${TileType[header.tileType]}`);
  }
  return {
    bounds: {
      west: header.minLon,
      south: header.minLat,
      east: header.maxLon,
      north: header.maxLat,
    },
    maxZoom: header.maxZoom,
    async readTileAsBase64(z, x, y) {
      const tile = await archive.getZxy(z, x, y);
      return tile && Buffer.from(tile.data).toString('base64');
    },
  };
}
