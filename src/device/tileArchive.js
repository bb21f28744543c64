import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { listBundledArchives } from './tileArchiveAssets';

/**
 * Tiles are written to a temporary directory, which is renamed when it is complete: Android's map
 * crashes on a partly written tile.
 */
async function extractArchive(asset, rootDirectory, id) {
  const partialDirectory = new Directory(rootDirectory, `${id}.partial`);
  const { localUri } = await asset.downloadAsync();
  // The entries are stored, not deflated, so this only copies bytes.
  const tiles = unzipSync(await new File(localUri).bytes());
  for (const [tilePath, image] of Object.entries(tiles)) {
    const file = new File(partialDirectory, tilePath);
    file.create({ intermediates: true });
    await file.write(image);
  }
  partialDirectory.rename(id);
}

/** Removes interrupted extractions and the archives of earlier app versions. */
function deleteUnusedDirectories(rootDirectory, ids) {
  for (const entry of rootDirectory.list()) {
    if (!ids.includes(entry.name)) {
      entry.delete();
    }
  }
}

async function extractTileSets() {
  const archives = listBundledArchives();
  // The cache directory is not backed up. If the system clears it, the next launch extracts again.
  const rootDirectory = new Directory(Paths.cache, 'tiles');
  rootDirectory.create({ idempotent: true });
  deleteUnusedDirectories(
    rootDirectory,
    archives.map(({ manifest }) => manifest.id),
  );

  const tileSets = [];
  for (const { manifest, asset } of archives) {
    const directory = new Directory(rootDirectory, manifest.id);
    if (!directory.exists) {
      await extractArchive(asset, rootDirectory, manifest.id);
    }
    const path = decodeURI(directory.uri).replace(/^file:\/\/|\/$/g, '');
    tileSets.push({ ...manifest, directory: path });
  }
  return tileSets;
}

let pendingTileSets = null;

export const tileArchive = {
  /**
   * Resolves to the `OfflineTiles` of each bundled archive, with its `bounds`. Concurrent callers
   * share one extraction, because a second one would delete the first's partial directory.
   */
  loadTileSets() {
    pendingTileSets ??= extractTileSets().finally(() => (pendingTileSets = null));
    return pendingTileSets;
  },
};
