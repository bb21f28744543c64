import { Directory, File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';
import { tileArchive } from '../../src/device/tileArchive';
import { listBundledArchives } from '../../src/device/tileArchiveAssets';

// Only Metro implements `require.context`.
jest.mock('../../src/device/tileArchiveAssets');

const TILES = { '16/1/2': Uint8Array.of(1, 2), '16/1/3': Uint8Array.of(3, 4) };

async function bundleArchive(id) {
  const file = new File(Paths.cache, `${id}.zip`);
  await file.write(zipSync(TILES, { level: 0 }));
  const asset = { downloadAsync: jest.fn(async () => ({ localUri: file.uri })) };
  listBundledArchives.mockReturnValue([{ manifest: { id, maxZoom: 16 }, asset }]);
  return asset;
}

function listExtractedIds() {
  return new Directory(Paths.cache, 'tiles').list().map((entry) => entry.name);
}

async function readTile({ directory }, tilePath) {
  return [...(await new File(`file://${directory}/${tilePath}`).bytes())];
}

async function interruptExtraction() {
  const write = jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('disk full'));
  await expect(tileArchive.loadTileSets()).rejects.toThrow('disk full');
  write.mockRestore();
}

afterEach(() => new Directory(Paths.cache, 'tiles').delete());

test('has no tile sets when no archive is bundled', async () => {
  listBundledArchives.mockReturnValue([]);

  expect(await tileArchive.loadTileSets()).toEqual([]);
});

test('extracts an archive to z/x/y files under a plain path', async () => {
  await bundleArchive('milano-1');

  const [tileSet] = await tileArchive.loadTileSets();

  expect(tileSet.directory).toMatch(/^\/.*\/tiles\/milano-1$/);
  expect(await readTile(tileSet, '16/1/3')).toEqual([3, 4]);
});

test('extracts an archive once', async () => {
  const asset = await bundleArchive('milano-1');

  await tileArchive.loadTileSets();
  await tileArchive.loadTileSets();

  expect(asset.downloadAsync).toHaveBeenCalledTimes(1);
});

test('shares one extraction between concurrent callers', async () => {
  const asset = await bundleArchive('milano-1');

  await Promise.all([tileArchive.loadTileSets(), tileArchive.loadTileSets()]);

  expect(asset.downloadAsync).toHaveBeenCalledTimes(1);
});

test('extracts again after an interruption', async () => {
  await bundleArchive('milano-1');
  await interruptExtraction();

  const [tileSet] = await tileArchive.loadTileSets();

  expect(await readTile(tileSet, '16/1/2')).toEqual([1, 2]);
  expect(listExtractedIds()).toEqual(['milano-1']);
});

test('deletes the tiles of a replaced archive', async () => {
  await bundleArchive('milano-1');
  await tileArchive.loadTileSets();
  await bundleArchive('milano-2');

  await tileArchive.loadTileSets();

  expect(listExtractedIds()).toEqual(['milano-2']);
});
