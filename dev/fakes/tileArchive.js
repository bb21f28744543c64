import { unzipSync } from 'fflate';
import { listBundledArchives } from '../../src/device/tileArchiveAssets';

async function loadTileSet({ manifest, asset }) {
  const response = await fetch(asset.uri);
  const tiles = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const urls = new Map(
    Object.entries(tiles).map(([tilePath, image]) => [
      tilePath,
      URL.createObjectURL(new Blob([image], { type: 'image/webp' })),
    ]),
  );
  return { ...manifest, getTileUrl: ({ z, x, y }) => urls.get(`${z}/${x}/${y}`) };
}

let tileSetsPromise;

/** Serves the bundled archives from memory, because a browser has no directory to extract to. */
export const previewTileArchive = {
  loadTileSets() {
    tileSetsPromise ??= Promise.all(listBundledArchives().map(loadTileSet));
    return tileSetsPromise;
  },
};

export function createFakeTileArchive(tileSets = []) {
  return { loadTileSets: async () => tileSets };
}
